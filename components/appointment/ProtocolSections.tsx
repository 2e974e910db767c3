import type { ReactElement } from 'react';
import { Badge, Column, ListCard, Row, Section, spacing, Text } from '../../design-system';
import { formatShortDate, toCalendarDate } from '../../domain/calendar';
import { formatPortion, preventLineBreaks } from '../../domain/format';
import { appendToleratedDose, getSubgroupTitle, getTargetLabel } from '../../domain/protocol/labels';
import type { ChallengeProgress, DayProgress } from '../../domain/protocol/progress';
import type { ToleranceNote } from '../../domain/protocol/tolerance-note';
import { useProtocolQuery } from '../../hooks/protocol/useProtocol';
import { useToleranceNotesQuery } from '../../hooks/protocol/useToleranceNotes';
import { useToday } from '../../providers/NowProvider';
import { getChallengeBadge } from '../protocol/badges';
import { QueryView } from '../shared/QueryView';
import { EmptyCard } from './EmptyCard';

const rowStyle = { paddingVertical: spacing.md };

/** Formats as "125 g, 250 g · worst 1, 5". */
function describeDoses(days: readonly DayProgress[]): string {
  const eatenDays = days.flatMap(({ dose, result }) => (dose?.eatenG ? [{ ...dose, result }] : []));
  if (eatenDays.length === 0) return 'No dose logged';
  const weights = eatenDays.map(({ eatenG }) => formatPortion(eatenG));
  const severities = eatenDays.map(({ maxSeverity, result }) =>
    result === 'pending' ? 'pending' : (maxSeverity ?? 'none'),
  );
  return `${weights.join(', ')} · worst ${severities.join(', ')}`;
}

function ChallengeRow({ challenge }: { challenge: ChallengeProgress }): ReactElement {
  const today = useToday();
  const { startedAt, days, notes } = challenge;
  return (
    <Column accessible gap="xxs" style={rowStyle}>
      <Row gap="sm">
        <Text variant="bodyStrong" style={{ flex: 1 }}>
          {getTargetLabel(challenge)}
        </Text>
        <Badge {...getChallengeBadge(challenge)} />
      </Row>
      <Text variant="caption">
        {appendToleratedDose(challenge.testFood, challenge)}
        {startedAt && ` · ${preventLineBreaks(formatShortDate(startedAt, today))}`}
      </Text>
      <Text variant="caption" color="secondary">
        {describeDoses(days)}
        {notes && `\n${notes}`}
      </Text>
    </Column>
  );
}

function ChallengeResults({ challenges }: { challenges: readonly ChallengeProgress[] }): ReactElement {
  const startedChallenges = challenges.filter(({ status }) => status !== 'planned');
  if (startedChallenges.length === 0) return <EmptyCard message="None started yet." />;
  return (
    <>
      <ListCard>
        {startedChallenges.map((challenge) => (
          <ChallengeRow key={challenge.id} challenge={challenge} />
        ))}
      </ListCard>
      <Text variant="caption" color="secondary">
        Doses as eaten, then the worst severity logged within 24 hours of each.
      </Text>
    </>
  );
}

function NoteList({ notes }: { notes: readonly ToleranceNote[] }): ReactElement {
  const today = useToday();
  if (notes.length === 0) return <EmptyCard message="None written yet." />;
  return (
    <ListCard>
      {notes.map(({ id, subgroup, text, createdAt }) => (
        <Column key={id} accessible gap="xxs" style={rowStyle}>
          <Text variant="captionStrong" color="secondary">
            {subgroup && `${getSubgroupTitle(subgroup)} · `}
            {formatShortDate(toCalendarDate(new Date(createdAt)), today)}
          </Text>
          <Text variant="caption">{text}</Text>
        </Column>
      ))}
    </ListCard>
  );
}

export function ChallengesSection(): ReactElement {
  const protocolQuery = useProtocolQuery();
  return (
    <Section title="All challenges">
      <QueryView query={protocolQuery}>
        {({ challenges }) => <ChallengeResults challenges={challenges} />}
      </QueryView>
    </Section>
  );
}

export function NotesSection(): ReactElement {
  const notesQuery = useToleranceNotesQuery();
  return (
    <Section title="Tolerance notes">
      <QueryView query={notesQuery}>{(notes) => <NoteList notes={notes} />}</QueryView>
    </Section>
  );
}
