import type { ReactElement } from 'react';
import { Badge, Card, Column, Row, TallSheet, Text, TextCard, type BadgeProps } from '../../design-system';

const MEAL_LABELS: (BadgeProps & { meaning: string })[] = [
  { label: 'Low', tone: 'green', meaning: 'Every food has an estimate and is low at its portion.' },
  {
    label: 'Stacking',
    tone: 'amber',
    meaning:
      'No single food is over its cut-off, but this meal and the 3 hours before it reach 0.5 g without lactose, or 1 g of lactose.',
  },
  {
    label: 'Fructans',
    tone: 'red',
    icon: 'chevron-double-up',
    meaning:
      'A subgroup’s name means that a food is moderate (one arrow) or high (two arrows) in it. Moderate runs from the research cut-off to twice that, which is our own convention.',
  },
  {
    label: 'Not rated',
    tone: 'neutral',
    meaning: 'An item has no estimate, or its label lists an ingredient that may contain FODMAPs.',
  },
];

export function BudgetInformationSheet(): ReactElement {
  return (
    <TallSheet title="About budgets">
      <TextCard
        title="The budgets are cautious"
        paragraphs={[
          'Each bar adds up one subgroup over the day. It turns amber at 75% of its budget and red above 100%.',
          'The default budgets are research cut-offs for a single serving, so a careful day can still show red. Red is no reason to eat less. A dietitian can help you set budgets that suit you, in Settings.',
        ]}
      />
      <Card>
        <Text role="heading" variant="bodyStrong">
          Each meal has its own label
        </Text>
        {MEAL_LABELS.map(({ meaning, ...badge }) => (
          <Column key={badge.label} gap="xs">
            <Row>
              <Badge {...badge} />
            </Row>
            <Text color="secondary">{meaning}</Text>
          </Column>
        ))}
      </Card>
      <TextCard
        title="Unknown is not zero"
        paragraphs={[
          'An item without a full estimate is “not counted”. A total with a + after it could be higher.',
          'Every amount is an estimate. Real foods vary with ripeness, variety and cooking.',
        ]}
      />
    </TallSheet>
  );
}
