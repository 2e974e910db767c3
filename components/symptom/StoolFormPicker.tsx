import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { radius, Row, Section, spacing, Text, Touchable, useTheme } from '../../design-system';
import { STOOL_FORM_DESCRIPTIONS } from '../../domain/symptoms/descriptions';

/** One drawing per form on a 32 by 20 canvas: a filled shape, lines cut out of it, or lines alone. */
const DRAWINGS: { fill?: string; cuts?: string; stroke?: string }[] = [
  {
    fill: 'M2 13a3 3 0 1 0 6 0a3 3 0 1 0-6 0M12 7a3.2 3.2 0 1 0 6.4 0a3.2 3.2 0 1 0-6.4 0M23 12a3 3 0 1 0 6 0a3 3 0 1 0-6 0',
  },
  {
    fill: 'M6 6a4 4 0 0 1 6 0a4 4 0 0 1 7 0a4 4 0 0 1 7 0a4 4 0 0 1 0 8a4 4 0 0 1-6 0a4 4 0 0 1-7 0a4 4 0 0 1-7 0a4 4 0 0 1 0-8',
  },
  { fill: 'M7 5h18a5 5 0 0 1 0 10H7a5 5 0 0 1 0-10', cuts: 'M10 4l1.5 5M16 16l1-5M22 4l-1 5' },
  { fill: 'M5.5 6.5h21a3.5 3.5 0 0 1 0 7h-21a3.5 3.5 0 0 1 0-7' },
  { fill: 'M2 8a6 3.6 0 1 0 12 0a6 3.6 0 1 0-12 0M17 12.5a6.5 3.6 0 1 0 13 0a6.5 3.6 0 1 0-13 0' },
  { fill: 'M3 15c-2-3 1-5 4-5c0-4 4-5 6-3c2-4 7-3 8 1c4-1 5 2 5 3c4 0 5 4 2 5c-8 1.5-19 1.5-25-1' },
  { stroke: 'M3 7q4.3-4 8.7 0t8.6 0t8.7 0M3 14q4.3-4 8.7 0t8.6 0t8.7 0' },
];

interface StoolFormPickerProps {
  value: number | null;
  onChange: (stoolForm: number | null) => void;
}

export function StoolFormPicker({ value, onChange }: StoolFormPickerProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Section
      title="Stool form (optional)"
      footnote={value === null ? undefined : `${value}: ${STOOL_FORM_DESCRIPTIONS[value - 1]}`}
    >
      <Row role="radiogroup" aria-label="Stool form" gap="xs" wrap>
        {DRAWINGS.map(({ fill, cuts, stroke }, index) => {
          const stoolForm = index + 1;
          const isSelected = stoolForm === value;
          const backgroundColor = isSelected ? colors.action.tint : colors.card;
          const drawingColor = isSelected ? colors.action.fill : colors.secondaryText;
          return (
            <Touchable
              key={stoolForm}
              role="radio"
              aria-checked={isSelected}
              aria-label={`Stool form ${stoolForm}: ${STOOL_FORM_DESCRIPTIONS[index]}`}
              onPress={() => onChange(isSelected ? null : stoolForm)}
              style={[
                styles.option,
                { backgroundColor, borderColor: isSelected ? drawingColor : backgroundColor },
              ]}
            >
              <Svg aria-hidden width={32} height={20} viewBox="0 0 32 20">
                {fill && <Path d={fill} fill={drawingColor} />}
                {cuts && <Path d={cuts} stroke={backgroundColor} strokeWidth={1.4} />}
                {stroke && (
                  <Path d={stroke} stroke={drawingColor} strokeWidth={2} strokeLinecap="round" fill="none" />
                )}
              </Svg>
              <Text variant="micro" color={isSelected ? 'action' : 'secondary'} isCompact>
                {stoolForm}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    maxWidth: 56,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
    borderWidth: 1,
  },
});
