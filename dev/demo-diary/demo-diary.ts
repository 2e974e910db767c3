import { parseISO } from 'date-fns/parseISO';
import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import { deleteAllRows } from '../../db/backup/diary-pages';
import type { Database, Queries } from '../../db/database';
import { saveMeal } from '../../db/repositories/meals';
import { saveSavedMeal } from '../../db/repositories/saved-meals';
import { updateSettings } from '../../db/repositories/settings';
import { saveSymptom } from '../../db/repositories/symptoms';
import { addCalendarDays, listDates, toCalendarDate, type CalendarDate } from '../../domain/calendar';
import { findBuiltinFood } from '../../domain/foods/catalog';
import { createEmptyMeal, createFoodPortion } from '../../domain/meals/draft';
import type { FoodPortion, MealType } from '../../domain/meals/meal';
import { clampNumber } from '../../domain/numbers';
import { HEALTH_TYPES } from '../../domain/settings';
import { createTimestamp, type Timestamp } from '../../domain/timestamp';
import { writeProtocolDay, type DemoDose } from './demo-challenges';
import { EVERYDAY_DISHES, FRUCTAN_DINNERS, HARMLESS_SNACKS, type Dish } from './menu';

export interface DemoDiaryOptions {
  now: Date;
  /** The length of the diary, today included. 0 completes first run and logs nothing. */
  dayCount?: number;
  seed?: number;
}

/** Today is then the second day of the last challenge. */
const DEFAULT_DAY_COUNT = 93;
const FRUCTAN_SEVERITY_EFFECT = 3;

interface DayContext {
  queries: Queries;
  date: CalendarDate;
  now: Date;
  /** Returns a number from 0 up to 1. */
  getRandom: () => number;
}

function createPortions(dish: Dish): FoodPortion[] {
  return Object.entries(dish).map(([foodId, portionG]) => {
    const food = findBuiltinFood(foodId);
    if (!food) throw new RangeError(`foodId must be a built-in food, received ${foodId}`);
    return createFoodPortion(food, portionG);
  });
}

function pickRandom<Option>({ getRandom }: DayContext, options: readonly Option[]): Option {
  return options[Math.floor(getRandom() * options.length)] as Option;
}

/** Returns a time within the first 45 minutes of `hour`, or null if that is still in the future. */
function pickTime(context: DayContext, hour: string): Timestamp | null {
  const time = parseISO(`${context.date}T${hour}:${pickRandom(context, ['05', '15', '30', '40'])}`);
  return time <= context.now ? createTimestamp(time) : null;
}

async function writeMeal(
  context: DayContext,
  hour: string,
  mealType: MealType,
  dish: Dish,
  challengeDayId: string | null = null,
): Promise<void> {
  const eatenAt = pickTime(context, hour);
  if (!eatenAt) return;
  const id = `demo-meal-${context.date}-${hour}`;
  const items = createPortions(dish).map((portion, index) => ({ ...portion, id: `${id}-${index}` }));
  await saveMeal(context.queries, {
    ...createEmptyMeal(id, eatenAt, new Date(eatenAt.epochMs)),
    mealType,
    items,
    challengeDayId,
  });
}

async function writeSymptom(context: DayContext, hour: string, severity: number): Promise<void> {
  const occurredAt = pickTime(context, hour);
  if (!occurredAt) return;
  await saveSymptom(context.queries, {
    id: `demo-symptom-${context.date}-${hour}`,
    occurredAt,
    type:
      severity === 0
        ? 'none'
        : pickRandom(context, ['bloating', 'bloating', 'gas', 'abdominal_pain'] as const),
    severity,
    stoolForm: pickRandom(context, severity >= 4 ? [5, 6, 6, null] : [2, 3, 4, 4, null, null]),
    notes: '',
  });
}

async function writeDay(context: DayContext, dayIndex: number, dose: DemoDose | null): Promise<void> {
  const { getRandom } = context;
  const isToday = context.date === toCalendarDate(context.now);
  const hasFructanDinner = !dose && getRandom() < 0.3;
  const snacks = !dose && getRandom() < 0.3 ? HARMLESS_SNACKS : EVERYDAY_DISHES.snack;

  await writeMeal(context, '07', 'breakfast', pickRandom(context, EVERYDAY_DISHES.breakfast));
  // Today's dose is left for the person trying the demo.
  if (dose && !isToday) await writeMeal(context, '10', 'snack', dose.dish, dose.challengeDayId);
  await writeMeal(context, '12', 'lunch', pickRandom(context, EVERYDAY_DISHES.lunch));
  if (getRandom() < 0.7) await writeMeal(context, '16', 'snack', pickRandom(context, snacks));
  await writeMeal(
    context,
    '19',
    'dinner',
    pickRandom(context, hasFructanDinner ? FRUCTAN_DINNERS : EVERYDAY_DISHES.dinner),
  );

  const baselineSeverity = Math.max(3 - dayIndex / 5, 0) + getRandom() * 3.4;
  const effect = hasFructanDinner || dose?.hasSymptoms ? FRUCTAN_SEVERITY_EFFECT : 0;
  const minimumSeverity = dose?.hasSymptoms ? 5 : 0;
  await writeSymptom(context, '21', clampNumber(Math.round(baselineSeverity + effect), minimumSeverity, 10));
  if (isToday) await writeSymptom(context, '15', 2);
}

/** Replaces the diary with that of an invented person who reacts to fructans. A seed gives the same diary. */
export function replaceWithDemoDiary(
  database: Database,
  { now, dayCount = DEFAULT_DAY_COUNT, seed = 8 }: DemoDiaryOptions,
): Promise<void> {
  const generator = xoroshiro128plus(seed);
  const getRandom = (): number => uniformFloat64(generator);
  const today = toCalendarDate(now);

  return database.runTransaction(async (queries) => {
    await deleteAllRows(queries);
    await updateSettings(queries, { disclaimerAcceptedAt: now.getTime() });
    if (dayCount === 0) {
      await writeProtocolDay(queries, 0, today);
      return;
    }

    await updateSettings(queries, { healthEnabled: true, healthTypes: [...HEALTH_TYPES] });
    const items = createPortions(EVERYDAY_DISHES.breakfast[0] ?? {});
    await saveSavedMeal(queries, {
      id: 'demo-saved-meal',
      name: 'Usual breakfast',
      items,
      createdAt: now.getTime(),
    });
    const dates = listDates({ startDate: addCalendarDays(today, 1 - dayCount), endDate: today });
    for (const [dayIndex, date] of dates.entries()) {
      await writeDay(
        { queries, date, now, getRandom },
        dayIndex,
        await writeProtocolDay(queries, dayIndex, date),
      );
    }
  });
}
