import { Stack, usePathname, useRouter, type NativeStackNavigationOptions } from 'expo-router';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { sheetOptions } from '../../design-system';
import { MEAL_REVIEW_ROUTE, useInitialMealDraftQuery } from '../../hooks/meals/useMealDraft';
import { ScreenStateProvider } from '../../providers/ScreenStateProvider';

/** A route's directory selects how it is presented. */
function getScreenOptions({ route }: { route: { name: string } }): NativeStackNavigationOptions {
  if (route.name.startsWith('(short-sheet)/')) return { headerShown: false, ...sheetOptions.short };
  if (route.name.startsWith('(tall-sheet)/')) return { headerShown: false, ...sheetOptions.tall };
  if (route.name.startsWith('(form)/')) return { headerShown: false, ...sheetOptions.form };
  return { headerShown: false };
}

/** Reopens Meal Review once, when the app was stopped in the middle of a meal. */
function MealDraftResumer(): null {
  const router = useRouter();
  const pathname = usePathname();
  const openMealReview = useEffectEvent(() => {
    if (pathname !== MEAL_REVIEW_ROUTE) router.push(MEAL_REVIEW_ROUTE);
  });
  useEffect(() => openMealReview(), []);
  return null;
}

export function DiaryLayout(): ReactElement | null {
  const { data: initialMealDraft = null, isPending } = useInitialMealDraftQuery();
  if (isPending) return null;

  return (
    <ScreenStateProvider initialMealDraft={initialMealDraft}>
      <Stack screenOptions={getScreenOptions} />
      {initialMealDraft && <MealDraftResumer />}
    </ScreenStateProvider>
  );
}
