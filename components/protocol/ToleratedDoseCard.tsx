import type { ReactElement } from 'react';
import { Card, Column, Row, SectionHeader, Text } from '../../design-system';
import { formatAmount } from '../../domain/format';
import { roundTo } from '../../domain/numbers';
import type { Challenge } from '../../domain/protocol/challenge';
import { toSentenceNoun } from '../../domain/protocol/labels';
import type { Dose } from '../../domain/protocol/progress';
import { getSubgroupNoun } from '../../domain/subgroups';

interface ToleratedDoseCardProps {
  challenge: Challenge;
  dose: Dose | null;
}

export function ToleratedDoseCard({ challenge, dose }: ToleratedDoseCardProps): ReactElement {
  const subgroupNoun = getSubgroupNoun(challenge.subgroup);
  return (
    <Card gap="xs">
      <SectionHeader title="Largest tolerated dose" />
      {dose ? (
        <Column accessible>
          <Row gap="xs" align="baseline" wrap>
            <Text variant="display">{roundTo(dose.eatenG, 1)}</Text>
            <Text color="secondary">g {toSentenceNoun(challenge.testFood)}</Text>
          </Row>
          <Text variant="caption" color="secondary">
            {dose.amountG === null
              ? `No estimate of its ${subgroupNoun}`
              : `About ${formatAmount(dose.amountG)} g ${subgroupNoun}`}
          </Text>
        </Column>
      ) : (
        <Text>None recorded in this challenge.</Text>
      )}
    </Card>
  );
}
