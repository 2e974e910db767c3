import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, ProgressBar, Row, spacing, Text, Touchable } from '../../design-system';
import { getBudgetLevel, getBudgetPercent } from '../../domain/budget';
import { formatAmount } from '../../domain/format';
import type { Load } from '../../domain/meals/load';
import { SUBGROUP_LABELS, SUBGROUPS, type Subgroup, type SubgroupTotals } from '../../domain/subgroups';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';

const MAX_DISPLAYED_PERCENT = 999;

interface BudgetBarProps {
  subgroup: Subgroup;
  load: Load;
  limitG: number;
  onPress?: () => void;
}

export function BudgetBar({ subgroup, load, limitG, onPress }: BudgetBarProps): ReactElement {
  const loadG = load.loadG[subgroup];
  const isLowerBound = load.incompleteSubgroups.includes(subgroup);
  const level = getBudgetLevel(loadG, limitG);
  const percent = getBudgetPercent(loadG, limitG);
  const label = SUBGROUP_LABELS[subgroup];
  const description = `${label}: ${isLowerBound ? 'at least ' : ''}${formatAmount(loadG)} of ${limitG} g, ${percent}%, ${level}`;

  const content = (
    <Column gap="xs">
      <Row gap="xxs" justify="space-between">
        <Text variant="captionStrong" numberOfLines={1} isCompact style={styles.name}>
          {label}
        </Text>
        <Text variant="microStrong" color={level} isCompact>
          {percent > MAX_DISPLAYED_PERCENT ? `${Math.floor(percent / 100)}×` : `${percent}%`}
        </Text>
      </Row>
      <ProgressBar fraction={loadG / limitG} tone={level} />
      <Text variant="micro" color="secondary" isCompact>
        <Text variant="micro" isCompact>
          {formatAmount(loadG)}
          {isLowerBound && '+'}
        </Text>
        {` / ${limitG} g`}
      </Text>
    </Column>
  );

  return onPress ? (
    <Touchable aria-label={description} accessibilityHint="Shows the foods that contribute" onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={description}>
      {content}
    </View>
  );
}

interface BudgetGridProps {
  load: Load;
  limitsG: SubgroupTotals;
  onPressSubgroup?: (subgroup: Subgroup) => void;
}

export function BudgetGrid({ load, limitsG, onPressSubgroup }: BudgetGridProps): ReactElement {
  const cellWidth = useIsNarrowWindow() ? '50%' : '33.33%';
  return (
    <Row wrap style={styles.grid}>
      {SUBGROUPS.map((subgroup) => (
        <View key={subgroup} style={[styles.cell, { width: cellWidth }]}>
          <BudgetBar
            subgroup={subgroup}
            load={load}
            limitG={limitsG[subgroup]}
            onPress={onPressSubgroup && (() => onPressSubgroup(subgroup))}
          />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: -spacing.md / 2, rowGap: spacing.md },
  cell: { paddingHorizontal: spacing.md / 2 },
  name: { flexShrink: 1 },
});
