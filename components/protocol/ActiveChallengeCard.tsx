import { useRouter } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { Button, Column, Row } from '../../design-system';
import type { CalendarDate } from '../../domain/calendar';
import { formatResultTime } from '../../domain/protocol/descriptions';
import type { ActiveChallengeStep } from '../../domain/protocol/next-step';
import { findNextDay } from '../../domain/protocol/progress';
import { getOutcomeRoute } from '../../hooks/protocol/routes';
import { useLogDose, useStopChallenge } from '../../hooks/protocol/useChallengeActions';
import { useToday } from '../../providers/NowProvider';
import { useServices } from '../../providers/services';
import { ChallengeDays } from './ChallengeDays';
import { StepCard } from './StepCard';

function getAdvice(step: ActiveChallengeStep, today: CalendarDate): string | null {
  if (step.kind === 'recordOutcome') return 'All three days have a result.';
  if (step.kind === 'considerStopping') {
    return 'Symptoms reached 4 or more after a dose. The usual advice is to stop here and let them settle.';
  }
  const pendingDay = step.challenge.days.findLast(({ dose, result }) => dose && result === 'pending');
  if (!pendingDay?.dose) return null;
  const resultText = `Day ${pendingDay.dayNumber}’s result is due ${formatResultTime(pendingDay.dose, today)}.`;
  const isDoseDue = step.kind === 'logDose' && step.dueDate <= today;
  return isDoseDue ? `${resultText} Take the next dose after that to keep the two days apart.` : resultText;
}

function StepActions({ step }: { step: ActiveChallengeStep }): ReactElement {
  const { clock } = useServices();
  const router = useRouter();
  const today = useToday();
  const logDose = useLogDose();
  const stopChallenge = useStopChallenge();
  const { challenge } = step;
  const nextDay = findNextDay(challenge);

  if (step.kind === 'recordOutcome') {
    return <Button label="Record outcome" onPress={() => router.push(getOutcomeRoute(challenge.id))} />;
  }

  const stopButton = (
    <Button
      label="Stop"
      aria-label="Stop challenge"
      variant="secondary"
      onPress={() => stopChallenge(challenge)}
    />
  );
  if (step.kind === 'logDose' && step.dueDate <= today) {
    return (
      <Row gap="sm">
        <Button fill label="Log today’s dose" onPress={() => logDose(challenge, step.day)} />
        {stopButton}
      </Row>
    );
  }

  const logSymptom = (): void =>
    router.push({ pathname: '/symptom', params: { at: clock.getNow().getTime() } });
  return (
    <Column gap="xs">
      {step.kind === 'considerStopping' ? (
        <Button label="Stop challenge" onPress={() => stopChallenge(challenge)} />
      ) : (
        <Row gap="sm">
          <Button fill label="Log symptom" onPress={logSymptom} />
          {stopButton}
        </Row>
      )}
      {nextDay && (
        <Button
          variant="text"
          label={`Log day ${nextDay.dayNumber} now`}
          onPress={() => logDose(challenge, nextDay)}
        />
      )}
    </Column>
  );
}

interface ActiveChallengeCardProps {
  step: ActiveChallengeStep;
  accessory?: ReactNode;
}

export function ActiveChallengeCard({ step, accessory }: ActiveChallengeCardProps): ReactElement {
  const today = useToday();
  return (
    <StepCard step={step} message={getAdvice(step, today)} accessory={accessory}>
      <Column gap="xs">
        <ChallengeDays challenge={step.challenge} />
        <StepActions step={step} />
      </Column>
    </StepCard>
  );
}
