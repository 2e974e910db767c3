import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Button, Callout, Column, ListCard, Screen, SelectionCard, Text } from '../../design-system';
import { formatRelativeDate, parseCalendarDate, toCalendarDate } from '../../domain/calendar';
import { PHASE_DESCRIPTIONS, PHASE_KINDS, PHASE_LABELS, type PhaseKind } from '../../domain/protocol/phase';
import { useNow, useToday } from '../../providers/NowProvider';
import { DateTimeRow } from '../shared/DateTimeRow';

export function StartingPhaseScreen(): ReactElement {
  const router = useRouter();
  const now = useNow();
  const today = useToday();
  const [kind, setKind] = useState<PhaseKind>('elimination');
  const [startedAt, setStartedAt] = useState(today);

  return (
    <Screen
      title=""
      footer={
        <Button
          label="Continue"
          onPress={() => router.push({ pathname: '/welcome/health', params: { kind, startedAt } })}
        />
      }
    >
      <Column gap="xs">
        <Text role="heading" variant="title">
          Where are you starting?
        </Text>
        <Text color="secondary">You can change phase at any time.</Text>
      </Column>
      <Column role="radiogroup" aria-label="Starting phase" gap="sm">
        {PHASE_KINDS.map((option) => (
          <SelectionCard
            key={option}
            title={PHASE_LABELS[option]}
            description={PHASE_DESCRIPTIONS[option]}
            isSelected={option === kind}
            onPress={() => setKind(option)}
          />
        ))}
      </Column>
      <ListCard>
        <DateTimeRow
          label="Started"
          mode="date"
          value={parseCalendarDate(startedAt)}
          valueText={formatRelativeDate(startedAt, today)}
          maximumDate={now}
          onChange={(date) => setStartedAt(toCalendarDate(date < now ? date : now))}
        />
      </ListCard>
      <Callout
        icon="cellphone-lock"
        message="Your diary is left out of your phone’s cloud backup. To move it to a new phone, save a backup in Settings."
      />
    </Screen>
  );
}
