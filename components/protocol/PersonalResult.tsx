import type { ReactElement } from 'react';
import { Badge, Card, SectionHeader, Text } from '../../design-system';
import type { FoodSnapshot } from '../../domain/foods/food';
import { formatDoseWithAmount } from '../../domain/protocol/descriptions';
import { getTargetLabel, toSentenceNoun } from '../../domain/protocol/labels';
import { findResultForFood } from '../../domain/protocol/food-results';
import type { Subgroup } from '../../domain/subgroups';
import { useProtocolQuery } from '../../hooks/protocol/useProtocol';
import { getChallengeBadge } from './badges';

interface PersonalResultProps {
  food: FoodSnapshot;
  /** The subgroup that limits the food's portion. */
  subgroup: Subgroup;
}

/** Renders nothing unless the user has a challenge result that applies to `food`. */
export function PersonalResult({ food, subgroup }: PersonalResultProps): ReactElement | null {
  const { data: protocol } = useProtocolQuery();
  const result = protocol && findResultForFood(protocol.challenges, food, subgroup);
  if (!result) return null;

  return (
    <Card gap="xs">
      <SectionHeader
        title={`Your result for ${toSentenceNoun(getTargetLabel(result))}`}
        accessory={<Badge {...getChallengeBadge(result)} />}
      />
      <Text variant="caption">
        {result.toleratedDose
          ? `You tolerated up to ${formatDoseWithAmount(result.toleratedDose, result)}.`
          : `You tested ${toSentenceNoun(result.testFood)}, and no tolerated dose was recorded.`}
      </Text>
    </Card>
  );
}
