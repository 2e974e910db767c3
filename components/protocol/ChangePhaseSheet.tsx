import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Button, Column, ListCard, SelectionCard, TallSheet, useGoBack } from '../../design-system';
import {
  formatRelativeDate,
  formatShortDate,
  parseCalendarDate,
  toCalendarDate,
  type CalendarDate,
} from '../../domain/calendar';
import { describeStartDateError } from '../../domain/protocol/descriptions';
import { getTargetLabel, toSentenceNoun } from '../../domain/protocol/labels';
import {
  getLatestStartDate,
  PHASE_DESCRIPTIONS,
  PHASE_KINDS,
  PHASE_LABELS,
  type PhaseKind,
} from '../../domain/protocol/phase';
import { findActiveChallenge } from '../../domain/protocol/progress';
import { PHASE_DATES_ROUTE } from '../../hooks/protocol/routes';
import { useStartPhase } from '../../hooks/protocol/usePhaseActions';
import { useProtocolQuery, type Protocol } from '../../hooks/protocol/useProtocol';
import type { ConfirmationRequest } from '../../services/alerts/alerts';
import { useServices } from '../../providers/services';
import { DateTimeRow } from '../shared/DateTimeRow';
import { QueryView } from '../shared/QueryView';

const TITLE = 'Change phase';

function createConfirmation(
  { openPhase, challenges, today }: Protocol,
  kind: PhaseKind,
  startedAt: CalendarDate,
): ConfirmationRequest {
  const activeChallenge = findActiveChallenge(challenges);
  const dateText = startedAt === today ? 'today' : `on ${formatShortDate(startedAt, today)}`;
  const sentences = [
    openPhase && `${PHASE_LABELS[openPhase.kind]} ends ${dateText}.`,
    activeChallenge && `Your ${toSentenceNoun(getTargetLabel(activeChallenge))} challenge will be stopped.`,
    'Everything you logged is kept.',
  ];
  return {
    title: activeChallenge
      ? `Stop the challenge and start ${PHASE_LABELS[kind]}?`
      : `Start ${PHASE_LABELS[kind]}?`,
    message: sentences.filter(Boolean).join(' '),
    confirmLabel: activeChallenge ? 'Stop and change phase' : 'Change phase',
  };
}

function ChangePhaseForm({ protocol }: { protocol: Protocol }): ReactElement {
  const params = useLocalSearchParams<{ kind?: string }>();
  const { alerts, haptics } = useServices();
  const router = useRouter();
  const goBack = useGoBack();
  const { mutate: startPhase, isPending } = useStartPhase();
  const { openPhase, today } = protocol;
  const latestDate = getLatestStartDate(openPhase, today);
  const [kind, setKind] = useState(
    PHASE_KINDS.find((option) => option === params.kind) ?? openPhase?.kind ?? 'elimination',
  );
  const [startedAt, setStartedAt] = useState(latestDate);
  const isChange = kind !== openPhase?.kind;
  const dateError = describeStartDateError(startedAt, { previousPhase: openPhase, latestDate, today });

  async function confirmChange(): Promise<void> {
    if (!(await alerts.requestConfirmation(createConfirmation(protocol, kind, startedAt)))) return;
    startPhase(
      { kind, startedAt },
      {
        onSuccess: () => {
          haptics.playFeedback('success');
          goBack();
        },
      },
    );
  }

  return (
    <TallSheet
      title={TITLE}
      footer={
        <Button
          label={isChange ? `Start ${PHASE_LABELS[kind]}` : 'Choose another phase'}
          isDisabled={!isChange || dateError !== undefined}
          isLoading={isPending}
          onPress={confirmChange}
        />
      }
    >
      <Column role="radiogroup" aria-label="Phase" gap="sm">
        {PHASE_KINDS.map((option) => (
          <SelectionCard
            key={option}
            title={option === openPhase?.kind ? `${PHASE_LABELS[option]} (current)` : PHASE_LABELS[option]}
            description={PHASE_DESCRIPTIONS[option]}
            isSelected={option === kind}
            onPress={() => setKind(option)}
          />
        ))}
      </Column>
      {isChange && (
        <ListCard>
          <DateTimeRow
            label="Start date"
            mode="date"
            value={parseCalendarDate(startedAt)}
            valueText={formatRelativeDate(startedAt, today)}
            maximumDate={parseCalendarDate(latestDate)}
            error={dateError}
            onChange={(date) => setStartedAt(toCalendarDate(date))}
          />
        </ListCard>
      )}
      {openPhase && (
        <Button label="Edit start dates" variant="text" onPress={() => router.push(PHASE_DATES_ROUTE)} />
      )}
    </TallSheet>
  );
}

/** Takes an optional `kind` to preselect. */
export function ChangePhaseSheet(): ReactElement {
  const protocolQuery = useProtocolQuery();
  if (protocolQuery.data) return <ChangePhaseForm protocol={protocolQuery.data} />;
  return (
    <TallSheet title={TITLE}>
      <QueryView query={protocolQuery}>{() => null}</QueryView>
    </TallSheet>
  );
}
