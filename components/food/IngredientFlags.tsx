import type { ReactElement } from 'react';
import { Column, Icon, Row, Text } from '../../design-system';
import type { IngredientFlag } from '../../domain/foods/food';
import { SUBGROUP_LABELS } from '../../domain/subgroups';

const FLAG_LABELS: Record<IngredientFlag['subgroup'], string> = {
  ...SUBGROUP_LABELS,
  otherPolyol: 'Other polyols',
  uncertain: 'May hide onion or garlic',
};

/** The words on a product's label that signal FODMAPs, by subgroup. */
export function IngredientFlags({ flags }: { flags: readonly IngredientFlag[] }): ReactElement | null {
  if (flags.length === 0) return null;
  return (
    <Column gap="xs">
      {[...new Set(flags.map(({ subgroup }) => subgroup))].map((subgroup) => (
        <Row key={subgroup} gap="sm" align="flex-start">
          <Icon name="flag-variant-outline" size={16} color="amber" />
          <Text variant="caption" color="secondary" style={{ flex: 1 }}>
            <Text variant="captionStrong">{FLAG_LABELS[subgroup]}: </Text>
            {flags
              .filter((flag) => flag.subgroup === subgroup)
              .map(({ ingredient }) => ingredient)
              .join(', ')}
          </Text>
        </Row>
      ))}
    </Column>
  );
}
