import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { CHALLENGE_PRESETS } from '../../constants/challenge-presets';
import { Badge, Button, ListCard, ListRow, Section, Text, Tile } from '../../design-system';
import { FRUCTAN_SOURCES } from '../../domain/protocol/challenge';
import { getPreset } from '../../domain/protocol/challenge-form';
import {
  appendToleratedDose,
  FRUCTAN_SOURCE_LABELS,
  getSubgroupTitle,
  OUTCOME_LABELS,
} from '../../domain/protocol/labels';
import { findActiveChallenge, type ChallengeProgress } from '../../domain/protocol/progress';
import { countTestedTargets, findResult } from '../../domain/protocol/results';
import type { Subgroup } from '../../domain/subgroups';
import { getNewChallengeRoute, getSubgroupRoute } from '../../hooks/protocol/routes';
import type { Protocol } from '../../hooks/protocol/useProtocol';
import { getChallengeBadge } from './badges';

const SUBGROUPS_IN_PLAN_ORDER = [...new Set(CHALLENGE_PRESETS.map(({ subgroup }) => subgroup))];

function describeFructanResults(challenges: readonly ChallengeProgress[]): string {
  const lines = FRUCTAN_SOURCES.flatMap((fructanSource) => {
    const result = findResult(challenges, { subgroup: 'fructan', fructanSource });
    return result
      ? [`${FRUCTAN_SOURCE_LABELS[fructanSource]}: ${OUTCOME_LABELS[result.outcome].toLowerCase()}`]
      : [];
  });
  if (lines.length === 0) return 'Wheat, garlic, onion, other';
  const untestedCount = FRUCTAN_SOURCES.length - lines.length;
  return (untestedCount > 0 ? [...lines, `${untestedCount} not tested`] : lines).join('\n');
}

/** `challenges` holds only those of `subgroup`. */
function SubgroupRow({
  subgroup,
  challenges,
}: {
  subgroup: Subgroup;
  challenges: ChallengeProgress[];
}): ReactElement {
  const router = useRouter();
  const isFructan = subgroup === 'fructan';
  const target = { subgroup, fructanSource: isFructan ? ('garlic' as const) : null };
  const activeChallenge = findActiveChallenge(challenges);
  // No single outcome stands for the four fructan sources.
  const challenge = isFructan
    ? activeChallenge
    : (activeChallenge ?? findResult(challenges, target) ?? challenges.at(-1));
  const foodText = challenge?.outcome
    ? appendToleratedDose(challenge.testFood, challenge)
    : challenge?.testFood;

  return (
    <ListRow
      title={getSubgroupTitle(subgroup)}
      subtitle={isFructan ? describeFructanResults(challenges) : (foodText ?? 'Not tested')}
      leading={<Tile emoji={getPreset(target).emoji} />}
      trailing={challenge && <Badge {...getChallengeBadge(challenge)} />}
      hasChevron={!challenge}
      onPress={() => router.push(getSubgroupRoute(subgroup))}
    />
  );
}

export function SubgroupList({ protocol: { challenges, openPhase } }: { protocol: Protocol }): ReactElement {
  const router = useRouter();
  const canOnlyPlan = openPhase?.kind === 'elimination';
  return (
    <Section
      title={openPhase?.kind === 'personalisation' ? 'Your results' : 'Challenges'}
      accessory={
        <Text variant="caption" color="secondary">
          {countTestedTargets(challenges)} of {CHALLENGE_PRESETS.length} done
        </Text>
      }
    >
      <ListCard>
        {SUBGROUPS_IN_PLAN_ORDER.map((subgroup) => (
          <SubgroupRow
            key={subgroup}
            subgroup={subgroup}
            challenges={challenges.filter((challenge) => challenge.subgroup === subgroup)}
          />
        ))}
      </ListCard>
      <Button
        label={canOnlyPlan ? 'Plan a challenge' : 'New challenge'}
        icon="plus"
        variant="secondary"
        onPress={() => router.push(getNewChallengeRoute())}
      />
    </Section>
  );
}
