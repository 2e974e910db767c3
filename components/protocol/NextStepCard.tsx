import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, TextButton } from '../../design-system';
import { WASHOUT_DAY_COUNT, type NextStep } from '../../domain/protocol/next-step';
import type { Phase } from '../../domain/protocol/phase';
import {
  getChallengeRoute,
  getChangePhaseRoute,
  getStartStepRoute,
  getToleranceNoteRoute,
} from '../../hooks/protocol/routes';
import { ActiveChallengeCard } from './ActiveChallengeCard';
import { EliminationCards } from './EliminationCards';
import { StepCard } from './StepCard';

export function NextStepCard({ step, openPhase }: { step: NextStep; openPhase: Phase }): ReactElement {
  const router = useRouter();

  switch (step.kind) {
    case 'continueElimination':
    case 'reviewElimination':
      return <EliminationCards step={step} startedAt={openPhase.startedAt} />;
    case 'startChallenge': {
      const message = step.resumeDate
        ? `${WASHOUT_DAY_COUNT} days of low-FODMAP meals between challenges keep their results apart.`
        : 'Eat one test food on three days, a little more each time. Keep your other meals low in FODMAPs.';
      return (
        <StepCard step={step} message={message}>
          <Button
            label={step.resumeDate ? 'See the next challenge' : 'Start challenge'}
            variant={step.resumeDate ? 'secondary' : 'primary'}
            onPress={() => router.push(getStartStepRoute(step))}
          />
        </StepCard>
      );
    }
    case 'startPersonalisation':
      return (
        <StepCard
          step={step}
          message="All nine challenges have a result. Now you can bring back the foods that suit you."
        >
          <Button
            label="Start personalisation"
            onPress={() => router.push(getChangePhaseRoute('personalisation'))}
          />
        </StepCard>
      );
    case 'keepNotes':
      return (
        <StepCard
          step={step}
          message="Bring back the foods you tolerated and note how they go. Tolerance can change, so the others are worth testing again later."
        >
          <Button label="Add a tolerance note" onPress={() => router.push(getToleranceNoteRoute({}))} />
        </StepCard>
      );
    default: {
      const openDetails = (): void => router.push(getChallengeRoute(step.challenge.id));
      return (
        <ActiveChallengeCard step={step} accessory={<TextButton label="Details" onPress={openDetails} />} />
      );
    }
  }
}
