import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import {
  Badge,
  ListCard,
  ListRow,
  StateView,
  Tile,
  type BadgeProps,
  type IconName,
} from '../../design-system';
import { preventLineBreaks } from '../../domain/format';
import { labelMeal } from '../../domain/meals/label';
import type { Meal } from '../../domain/meals/meal';
import { getMealEmoji, getMealTypeLabel, summarizeItems } from '../../domain/meals/summary';
import { describeTimeSinceMeal } from '../../domain/symptoms/descriptions';
import { MAX_SEVERITY, SYMPTOM_LABELS, type Symptom } from '../../domain/symptoms/symptom';
import { formatTime } from '../../domain/timestamp';
import type { DiaryDay } from '../../hooks/useDiaryDay';
import { useToday } from '../../providers/NowProvider';
import { explainMealLabel, getMealBadge } from '../meal/MealLabel';

const SYMPTOM_ICONS: Record<Symptom['type'], IconName> = {
  bloating: 'chart-bubble',
  abdominal_pain: 'lightning-bolt-outline',
  gas: 'weather-windy',
  diarrhoea: 'waves',
  constipation: 'timer-sand',
  nausea: 'emoticon-sick-outline',
  other: 'dots-horizontal',
  none: 'check',
};

function MealRow({ meal, nearbyMeals }: { meal: Meal; nearbyMeals: Meal[] }): ReactElement {
  const router = useRouter();
  const label = labelMeal(meal, nearbyMeals);
  const badge: BadgeProps = meal.challengeDayId
    ? { label: 'Planned dose', tone: 'action' }
    : getMealBadge(label);
  const spokenLabel = badge.icon ? explainMealLabel(label) : badge.label;
  const title = getMealTypeLabel(meal.mealType);
  const subtitle = `${formatTime(meal.eatenAt)} · ${summarizeItems(meal.items)}`;
  return (
    <ListRow
      leading={<Tile emoji={getMealEmoji(meal.items)} />}
      title={title}
      subtitle={subtitle}
      subtitleLineCount={1}
      trailing={<Badge {...badge} />}
      aria-label={`${title}, ${subtitle}, ${spokenLabel}`}
      onPress={() => router.push(`/meal/${meal.id}`)}
    />
  );
}

function SymptomRow({ symptom, nearbyMeals }: { symptom: Symptom; nearbyMeals: Meal[] }): ReactElement {
  const router = useRouter();
  const details = [
    formatTime(symptom.occurredAt),
    symptom.type !== 'none' && describeTimeSinceMeal(symptom, nearbyMeals),
    symptom.stoolForm && preventLineBreaks(`stool form ${symptom.stoolForm}`),
  ];
  const title = SYMPTOM_LABELS[symptom.type];
  const subtitle = details.filter(Boolean).join(' · ');
  const severityText = `${symptom.severity} of ${MAX_SEVERITY}`;
  return (
    <ListRow
      leading={<Tile icon={SYMPTOM_ICONS[symptom.type]} color="symptom" />}
      title={title}
      subtitle={subtitle}
      trailing={<Badge label={severityText} tone="symptom" />}
      aria-label={`${title}, ${subtitle}, ${severityText}`}
      onPress={() => router.push({ pathname: '/symptom', params: { id: symptom.id } })}
    />
  );
}

/** The day's meals and symptoms in time order. */
export function DayEntries({ day: { date, meals, symptoms, nearbyMeals } }: { day: DiaryDay }): ReactElement {
  const today = useToday();
  const entries = [
    ...meals.map((meal) => ({
      epochMs: meal.eatenAt.epochMs,
      row: <MealRow key={meal.id} meal={meal} nearbyMeals={nearbyMeals} />,
    })),
    ...symptoms.map((symptom) => ({
      epochMs: symptom.occurredAt.epochMs,
      row: <SymptomRow key={symptom.id} symptom={symptom} nearbyMeals={nearbyMeals} />,
    })),
  ].sort((first, second) => first.epochMs - second.epochMs);

  if (entries.length === 0) {
    return (
      <StateView
        icon="silverware-fork-knife"
        title={date === today ? 'Nothing logged today.' : 'Nothing logged on this day.'}
        message="Meals and symptoms will appear here."
      />
    );
  }
  return <ListCard>{entries.map(({ row }) => row)}</ListCard>;
}
