import { useState, type ReactElement } from 'react';
import { Button, ListCard, TallSheet, Text, useGoBack } from '../../design-system';
import { formatFullDate, parseCalendarDate, toCalendarDate, type CalendarDate } from '../../domain/calendar';
import { describeStartDateError } from '../../domain/protocol/descriptions';
import { getLatestStartDate, PHASE_LABELS, type Phase } from '../../domain/protocol/phase';
import { useMovePhaseStart } from '../../hooks/protocol/usePhaseActions';
import { useProtocolQuery } from '../../hooks/protocol/useProtocol';
import { DateTimeRow } from '../shared/DateTimeRow';
import { QueryView } from '../shared/QueryView';

interface StartDateRowProps {
  phase: Phase;
  previousPhase: Phase | null;
  today: CalendarDate;
}

function StartDateRow({ phase, previousPhase, today }: StartDateRowProps): ReactElement {
  const { mutate: movePhaseStart } = useMovePhaseStart();
  const [error, setError] = useState<string>();
  const latestDate = phase.endedAt ?? getLatestStartDate(phase, today);

  function changeStartDate(startedAt: CalendarDate): void {
    const message = describeStartDateError(startedAt, { previousPhase, latestDate, today });
    setError(message);
    if (!message) movePhaseStart({ id: phase.id, startedAt });
  }

  return (
    <DateTimeRow
      label={PHASE_LABELS[phase.kind]}
      mode="date"
      value={parseCalendarDate(phase.startedAt)}
      valueText={formatFullDate(phase.startedAt)}
      maximumDate={parseCalendarDate(latestDate)}
      error={error}
      onChange={(date) => changeStartDate(toCalendarDate(date))}
    />
  );
}

export function PhaseDatesSheet(): ReactElement {
  const goBack = useGoBack();
  const protocolQuery = useProtocolQuery();
  return (
    <TallSheet title="Start dates" footer={<Button label="Done" onPress={goBack} />}>
      <Text color="secondary">
        If you began a phase on another day, tap it to change the date. Each meal counts in the phase of its
        day.
      </Text>
      <QueryView query={protocolQuery}>
        {({ phases, today }) => (
          <ListCard>
            {phases.map((phase, index) => (
              <StartDateRow
                key={phase.id}
                phase={phase}
                previousPhase={phases[index - 1] ?? null}
                today={today}
              />
            ))}
          </ListCard>
        )}
      </QueryView>
    </TallSheet>
  );
}
