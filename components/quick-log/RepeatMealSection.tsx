import type { ReactElement } from 'react';
import { Icon, ListCard, ListRow, Section, Tile } from '../../design-system';
import { formatRelativeDate } from '../../domain/calendar';
import { listRepeatableMeals } from '../../domain/meals/history';
import type { Meal } from '../../domain/meals/meal';
import { getMealEmoji, summarizeItems } from '../../domain/meals/summary';
import { getCalendarDate } from '../../domain/timestamp';
import { useQuickLog, useReviewPortions } from '../../hooks/meals/useQuickLog';
import { useReturnToDay } from '../../hooks/useReturnToDay';
import { useSelectedDate } from '../../hooks/useSelectedDate';
import { useToday } from '../../providers/NowProvider';

const REPEATABLE_MEAL_COUNT = 6;

export function RepeatMealSection({ latestMeals }: { latestMeals: Meal[] }): ReactElement | null {
  const today = useToday();
  const selectedDate = useSelectedDate();
  const returnToDay = useReturnToDay();
  const quickLog = useQuickLog();
  const reviewPortions = useReviewPortions();
  const meals = listRepeatableMeals(latestMeals).slice(0, REPEATABLE_MEAL_COUNT);
  if (meals.length === 0) return null;

  function repeatMeal({ items }: Meal): void {
    if (quickLog.isPending) return;
    quickLog.mutate(
      { description: summarizeItems(items), portions: items, isSeparateMeal: true },
      { onSuccess: () => returnToDay(selectedDate) },
    );
  }

  return (
    <Section title="Eat again">
      <ListCard>
        {meals.map((meal) => (
          <ListRow
            key={meal.id}
            leading={<Tile emoji={getMealEmoji(meal.items)} />}
            title={summarizeItems(meal.items)}
            titleLineCount={2}
            subtitle={`${formatRelativeDate(getCalendarDate(meal.eatenAt), today)} · ${meal.mealType}`}
            trailing={<Icon name="plus-circle-outline" color="action" />}
            aria-label={`Eat again: ${summarizeItems(meal.items)}`}
            onPress={() => repeatMeal(meal)}
            longPress={{
              label: 'Adjust first',
              onLongPress: () => reviewPortions.mutate({ portions: meal.items }),
            }}
          />
        ))}
      </ListCard>
    </Section>
  );
}
