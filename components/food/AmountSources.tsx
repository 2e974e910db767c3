import type { ReactElement } from 'react';
import { ListCard, ListRow, Section, Text } from '../../design-system';
import type { Food, FoodSnapshot, Provenance } from '../../domain/foods/food';
import { calculatePortionAmounts } from '../../domain/foods/portion';
import { formatAmount, formatPortion } from '../../domain/format';
import { SUBGROUP_LABELS, SUBGROUPS } from '../../domain/subgroups';

/** `entered` and `unknown` have no label, because their source text already says the same. */
const BASIS_LABELS: Partial<Record<Provenance['basis'], string>> = {
  measured: 'Measured',
  calculated: 'Calculated',
  absent: 'Absent',
  estimated: 'Estimated',
  label: 'From the label',
};

function describeProvenance({ basis, source }: Provenance): string {
  const basisLabel = BASIS_LABELS[basis];
  return basisLabel ? `${basisLabel} · ${source}` : source;
}

interface AmountSourcesProps {
  food: FoodSnapshot;
  portionG: number;
  /** Undefined when the food has changed or been deleted since these values were logged. */
  provenance: Food['provenance'] | undefined;
}

export function AmountSources({ food, portionG, provenance }: AmountSourcesProps): ReactElement {
  const amountsG = calculatePortionAmounts(food, portionG);
  return (
    <Section
      title={`In ${formatPortion(portionG)}`}
      footnote="Low is below the research cut-off for one serving. Moderate runs to twice that, which is our own convention."
    >
      <ListCard>
        {SUBGROUPS.map((subgroup) => {
          const amountG = amountsG[subgroup];
          const origin = provenance?.[subgroup];
          return (
            <ListRow
              key={subgroup}
              title={SUBGROUP_LABELS[subgroup]}
              subtitle={origin ? describeProvenance(origin) : 'As it was when you logged it'}
              trailing={
                <Text variant="bodyStrong" color={amountG ? 'primary' : 'secondary'}>
                  {amountG === null ? 'Unknown' : `${formatAmount(amountG)} g`}
                </Text>
              }
            />
          );
        })}
      </ListCard>
    </Section>
  );
}
