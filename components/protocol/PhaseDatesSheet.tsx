import type { ReactElement } from 'react';
import { Button, ListCard, TallSheet, Text, useGoBack } from '../../design-system';
import { formatCalendarDate, parseCalendarDate, toCalendarDate } from '../../domain/calendar';
import { getLatestStartDate, PHASE_LABELS } from '../../domain/protocol/phase';
import { useMovePhaseStart } from '../../hooks/protocol/usePhaseActions';
import { useProtocolQuery } from '../../hooks/protocol/useProtocol';
import { DateTimeRow } from '../shared/DateTimeRow';
import { QueryView } from '../shared/QueryView';

export function PhaseDatesSheet(): ReactElement {
  const goBack = useGoBack();
  const protocolQuery = useProtocolQuery();
  const { mutate: movePhaseStart } = useMovePhaseStart();

  return (
    <TallSheet title="Start dates" footer={<Button label="Done" onPress={goBack} />}>
      <Text color="secondary">
        If you began a phase on another day, tap it to change the date. Each meal counts in the phase of its
        day.
      </Text>
      <QueryView query={protocolQuery}>
        {({ phases, today }) => (
          <ListCard>
            {phases.map((phase, index) => {
              const previousPhase = phases[index - 1];
              return (
                <DateTimeRow
                  key={phase.id}
                  label={PHASE_LABELS[phase.kind]}
                  mode="date"
                  value={parseCalendarDate(phase.startedAt)}
                  valueText={formatCalendarDate(phase.startedAt, 'd MMMM yyyy')}
                  minimumDate={previousPhase && parseCalendarDate(previousPhase.startedAt)}
                  maximumDate={parseCalendarDate(phase.endedAt ?? getLatestStartDate(phase, today))}
                  onChange={(date) => movePhaseStart({ id: phase.id, startedAt: toCalendarDate(date) })}
                />
              );
            })}
          </ListCard>
        )}
      </QueryView>
    </TallSheet>
  );
}
