import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { Callout } from '../../design-system';
import { capitalizeFirstLetter, formatCount } from '../../domain/format';
import { formatDateAndTime } from '../../domain/timestamp';
import { useDequeueMeal, useQueuedMealsQuery, type QueuedMeal } from '../../hooks/capture/useQueuedMeals';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useToday } from '../../providers/NowProvider';
import { useServices } from '../../providers/services';

const INPUT_NAMES = { photo: 'photo', text: 'description', barcode: 'barcode', url: 'recipe link' };

/** Offers to finish the oldest queued meal while the device is online. */
export function QueuedMealBanner(): ReactElement | null {
  const router = useRouter();
  const today = useToday();
  const { alerts } = useServices();
  const isOnline = useIsOnline();
  const { data: [queuedMeal, ...otherMeals] = [] } = useQueuedMealsQuery();
  const dequeueMeal = useDequeueMeal();
  if (!isOnline || !queuedMeal) return null;

  async function confirmDequeue({ meal, pendingInput }: QueuedMeal): Promise<void> {
    const inputOutcome =
      pendingInput.kind === 'photo' ? 'its photo is deleted' : 'you will not be asked again';
    const isConfirmed = await alerts.requestConfirmation({
      title: 'Leave this meal as it is?',
      message: `Unmatched items stay without an estimate, and ${inputOutcome}.`,
      confirmLabel: 'Leave as it is',
      isDestructive: pendingInput.kind === 'photo',
    });
    if (isConfirmed) dequeueMeal.mutate(meal);
  }

  const { meal, pendingInput } = queuedMeal;
  const otherMealsNote =
    otherMeals.length > 0 ? ` ${formatCount(otherMeals.length, 'more meal')} after this.` : '';
  return (
    <Callout
      icon="cloud-check-outline"
      title={`${capitalizeFirstLetter(meal.mealType)} is ready to finish`}
      message={`${formatDateAndTime(meal.eatenAt, today)}. Its ${INPUT_NAMES[pendingInput.kind]} was saved for later.${otherMealsNote}`}
      actions={[
        {
          label: 'Finish meal',
          onPress: () => router.push({ pathname: '/capture/finish', params: { mealId: meal.id } }),
        },
        { label: 'Leave as it is', onPress: () => void confirmDequeue(queuedMeal) },
      ]}
    />
  );
}
