import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { CHALLENGE_PRESETS, type ChallengePreset } from '../../constants/challenge-presets';
import { Badge, Button, ListCard, ListRow, Screen, Section, Text, Tile } from '../../design-system';
import { formatShortDate } from '../../domain/calendar';
import { isSameTarget } from '../../domain/protocol/challenge';
import { appendToleratedDose, FRUCTAN_SOURCE_LABELS, getSubgroupTitle } from '../../domain/protocol/labels';
import type { ChallengeProgress } from '../../domain/protocol/progress';
import { subgroupSchema, type Subgroup } from '../../domain/subgroups';
import { getChallengeRoute, getNewChallengeRoute } from '../../hooks/protocol/routes';
import { useProtocolQuery, type Protocol } from '../../hooks/protocol/useProtocol';
import { useToday } from '../../providers/NowProvider';
import { MissingRecordView } from '../shared/MissingRecordView';
import { QueryView } from '../shared/QueryView';
import { getChallengeBadge } from './badges';
import { BudgetOffers } from './BudgetOffers';
import { ToleranceNotes } from './ToleranceNotes';

const SUBGROUP_INTRODUCTIONS: Record<Subgroup, string> = {
  fructose: 'Fructose beyond a food’s glucose, as in mango, apples and honey.',
  lactose: 'The sugar in milk, yoghurt and soft cheese.',
  fructan:
    'Tolerance often differs from one source to another, so each has its own challenge. They share one budget, which can be raised once you have tolerated some of all four.',
  gos: 'Galacto-oligosaccharides, found in beans, lentils and some nuts.',
  sorbitol: 'A sugar alcohol in stone fruit, apples, pears and sugar-free sweets.',
  mannitol: 'A sugar alcohol in celery, mushrooms and cauliflower.',
};

function formatDoseSequence(dosesG: readonly number[]): string {
  return `${dosesG.join(', ')} g`;
}

function ChallengeRow({ challenge }: { challenge: ChallengeProgress }): ReactElement {
  const router = useRouter();
  const today = useToday();
  const { id, testFood, food, startedAt, days, outcome } = challenge;
  const summary = startedAt
    ? formatShortDate(startedAt, today)
    : formatDoseSequence(days.map((day) => day.plannedDoseG));
  return (
    <ListRow
      title={testFood}
      subtitle={outcome ? appendToleratedDose(summary, challenge) : summary}
      leading={food ? <Tile emoji={food.emoji} /> : <Tile icon="silverware-fork-knife" />}
      trailing={<Badge {...getChallengeBadge(challenge)} />}
      onPress={() => router.push(getChallengeRoute(id))}
    />
  );
}

function TargetSection({
  preset,
  challenges,
}: {
  preset: ChallengePreset;
  challenges: ChallengeProgress[];
}): ReactElement {
  const router = useRouter();
  const attempts = challenges.filter((challenge) => isSameTarget(challenge, preset)).reverse();
  return (
    <Section title={preset.fructanSource ? FRUCTAN_SOURCE_LABELS[preset.fructanSource] : 'Challenges'}>
      <ListCard>
        {attempts.map((challenge) => (
          <ChallengeRow key={challenge.id} challenge={challenge} />
        ))}
        {attempts.length === 0 && (
          <ListRow
            title={preset.testFood}
            subtitle={`Suggested · ${formatDoseSequence(preset.dosesG)}`}
            leading={<Tile emoji={preset.emoji} />}
            hasChevron
            onPress={() => router.push(getNewChallengeRoute(preset))}
          />
        )}
      </ListCard>
    </Section>
  );
}

function SubgroupDetails({ subgroup, protocol }: { subgroup: Subgroup; protocol: Protocol }): ReactElement {
  const challenges = protocol.challenges.filter((challenge) => challenge.subgroup === subgroup);
  const isPersonalising = protocol.openPhase?.kind === 'personalisation';
  return (
    <>
      <Text color="secondary">{SUBGROUP_INTRODUCTIONS[subgroup]}</Text>
      {CHALLENGE_PRESETS.filter((preset) => preset.subgroup === subgroup).map((preset) => (
        <TargetSection key={preset.foodId} preset={preset} challenges={challenges} />
      ))}
      <BudgetOffers
        challenges={challenges}
        footnote={
          isPersonalising
            ? undefined
            : 'The usual advice is to keep tolerated foods out until all your challenges are done.'
        }
      />
      <ToleranceNotes subgroup={subgroup} />
    </>
  );
}

export function SubgroupScreen(): ReactElement {
  const router = useRouter();
  const protocolQuery = useProtocolQuery();
  const { data: subgroup } = subgroupSchema.safeParse(useLocalSearchParams().subgroup);
  if (!subgroup) {
    return (
      <Screen title="Challenges">
        <MissingRecordView icon="flag-outline" title="There is no such subgroup" />
      </Screen>
    );
  }

  return (
    <Screen
      title={getSubgroupTitle(subgroup)}
      footer={
        <Button
          label="New challenge"
          icon="plus"
          onPress={() => router.push(getNewChallengeRoute({ subgroup }))}
        />
      }
    >
      <QueryView query={protocolQuery}>
        {(protocol) => <SubgroupDetails subgroup={subgroup} protocol={protocol} />}
      </QueryView>
    </Screen>
  );
}
