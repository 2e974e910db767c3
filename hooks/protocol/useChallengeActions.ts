import type { UseMutationResult } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import {
  deleteChallenge,
  saveChallengeOutcome,
  saveChallengePlan,
  startChallenge,
  stopChallenge,
} from '../../db/repositories/challenges';
import { listPhases, startPhase } from '../../db/repositories/phases';
import { toCalendarDate } from '../../domain/calendar';
import { createDraftItem } from '../../domain/meals/draft';
import type { Challenge, ChallengeDay, ChallengePlan } from '../../domain/protocol/challenge';
import { getLatestStartDate } from '../../domain/protocol/phase';
import type { ChallengeProgress } from '../../domain/protocol/progress';
import { createTimestamp } from '../../domain/timestamp';
import { useServices } from '../../providers/services';
import { useCreateMealDraft, useOpenMealReview } from '../meals/useMealDraft';
import { useDiaryMutation } from '../useDiary';
import { getOutcomeRoute } from './routes';

export function usePlanChallenge(): UseMutationResult<void, Error, ChallengePlan> {
  return useDiaryMutation(saveChallengePlan);
}

/** Saves the plan and starts it today. During elimination, it also starts reintroduction. */
export function useStartChallenge(): UseMutationResult<void, Error, ChallengePlan> {
  const { clock, generateId } = useServices();
  return useDiaryMutation(async (queries, plan) => {
    const today = toCalendarDate(clock.getNow());
    const openPhase = (await listPhases(queries)).at(-1);
    if (openPhase?.kind === 'elimination') {
      const startedAt = getLatestStartDate(openPhase, today);
      await startPhase(queries, { id: generateId(), kind: 'reintroduction', startedAt });
    }
    await saveChallengePlan(queries, plan);
    await startChallenge(queries, plan.id, today);
  });
}

/** Returns a function that confirms, stops the challenge and, if a dose was logged, asks for the outcome. */
export function useStopChallenge(): (challenge: ChallengeProgress) => Promise<void> {
  const { alerts } = useServices();
  const router = useRouter();
  const { mutateAsync } = useDiaryMutation(stopChallenge);
  return async (challenge) => {
    const isConfirmed = await alerts.requestConfirmation({
      title: 'Stop this challenge?',
      message: 'The days you logged are kept, and you can repeat the challenge later.',
      confirmLabel: 'Stop challenge',
      cancelLabel: 'Keep going',
    });
    if (!isConfirmed) return;
    const hasDose = challenge.days.some(({ dose }) => dose !== null);
    // Stopping unmounts the caller, which would drop a `mutate` callback. `useDiaryMutation` shows a failure.
    const [{ status }] = await Promise.allSettled([mutateAsync(challenge.id)]);
    if (status === 'fulfilled' && hasDose) router.push(getOutcomeRoute(challenge.id));
  };
}

export function useSaveOutcome(): UseMutationResult<
  void,
  Error,
  Pick<Challenge, 'id' | 'outcome' | 'notes'>
> {
  return useDiaryMutation(saveChallengeOutcome);
}

export function useDeleteChallenge(): UseMutationResult<void, Error, string> {
  return useDiaryMutation(deleteChallenge);
}

/** Returns a function that opens Meal Review with the day's dose, linked to that day and timed now. */
export function useLogDose(): (challenge: Challenge, day: ChallengeDay) => void {
  const { clock } = useServices();
  const createMealDraft = useCreateMealDraft();
  const openMealReview = useOpenMealReview();
  return ({ testFood, food }, day) => {
    const draft = createMealDraft({
      items: [],
      eatenAt: createTimestamp(clock.getNow()),
      challengeDayId: day.id,
      hasChanges: false,
    });
    openMealReview({
      ...draft,
      items: [createDraftItem(day.id, { label: testFood, food, portionG: day.plannedDoseG })],
    });
  };
}
