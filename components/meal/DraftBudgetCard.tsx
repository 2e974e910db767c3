import type { ReactElement } from 'react';
import { formatRelativeDate } from '../../domain/calendar';
import { listValidItems, type MealDraft } from '../../domain/meals/draft';
import { labelMeal } from '../../domain/meals/label';
import { calculateMealsLoad } from '../../domain/meals/load';
import { getCalendarDate } from '../../domain/timestamp';
import { useDiaryDayQuery } from '../../hooks/useDiaryDay';
import { useToday } from '../../providers/NowProvider';
import { BudgetCard } from '../budget/BudgetCard';
import { QueryView } from '../shared/QueryView';
import { MealLabelNote } from './MealLabel';

/** The day's bars as they will be once the draft is saved. */
export function DraftBudgetCard({ draft }: { draft: MealDraft }): ReactElement {
  const today = useToday();
  const date = getCalendarDate(draft.eatenAt);
  const dayQuery = useDiaryDayQuery(date);
  const meal = { ...draft, items: listValidItems(draft.items) };
  const hasValidItems = meal.items.length > 0 && meal.items.length === draft.items.length;

  return (
    <QueryView query={dayQuery}>
      {(day) => (
        <BudgetCard
          title={`${formatRelativeDate(date, today)}, with this meal`}
          load={calculateMealsLoad([meal, ...day.meals.filter(({ id }) => id !== meal.id)])}
          limitsG={day.limitsG}
        >
          {hasValidItems && <MealLabelNote label={labelMeal(meal, day.nearbyMeals)} />}
        </BudgetCard>
      )}
    </QueryView>
  );
}
