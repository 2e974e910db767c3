import type { Meal } from '../../domain/meals/meal';
import { useServices } from '../../providers/services';

const FEEDBACK_BY_LEVEL = { amber: 'warning', red: 'error' } as const;

/** Returns a function that plays the haptic for a saved meal. A challenge dose is meant to exceed a budget. */
export function useMealFeedback(): (meal: Meal, reachedLevel: 'amber' | 'red' | null) => void {
  const { haptics } = useServices();
  return ({ challengeDayId }, reachedLevel) => {
    haptics.playFeedback(
      reachedLevel && challengeDayId === null ? FEEDBACK_BY_LEVEL[reachedLevel] : 'success',
    );
  };
}
