import { between, desc, eq, inArray, isNotNull, type SQL } from 'drizzle-orm';
import type { DateRange } from '../../domain/calendar';
import type { Meal, MealItem } from '../../domain/meals/meal';
import type { Queries } from '../database';
import { mealItems, meals } from '../schema/meals';
import { toTimestampColumns } from '../timestamp-columns';

type ItemRow = [mealId: string, id: string, label: string, portionG: number, foodJson: string | null];

function toMealItem([, id, label, portionG, foodJson]: ItemRow): MealItem {
  return { id, label, portionG, food: foodJson === null ? null : JSON.parse(foodJson) };
}

/** Returns the meals that match `condition`, oldest first, each with its items in order. */
export async function listMealsWhere(queries: Queries, condition: SQL): Promise<Meal[]> {
  const mealRows = await queries
    .select()
    .from(meals)
    .where(condition)
    .orderBy(meals.epochMs, meals.createdAt);
  if (mealRows.length === 0) return [];

  const { mealId, id, label, portionG, food } = mealItems;
  // Raw rows, because drizzle's mapping of each cell takes a quarter of this function's time without a JIT.
  const itemRows = (await queries
    .select({ mealId, id, label, portionG, food })
    .from(mealItems)
    .where(inArray(mealId, queries.select({ id: meals.id }).from(meals).where(condition)))
    .orderBy(mealId, mealItems.position)
    .values()) as ItemRow[];
  const itemsByMealId = new Map<string, MealItem[]>(mealRows.map((row) => [row.id, []]));
  for (const row of itemRows) itemsByMealId.get(row[0])?.push(toMealItem(row));

  return mealRows.map(({ epochMs, utcOffsetMinutes, localDate, ...columns }) => ({
    ...columns,
    eatenAt: { epochMs, utcOffsetMinutes },
    items: itemsByMealId.get(columns.id) ?? [],
  }));
}

export function listMeals(queries: Queries, { startDate, endDate }: DateRange): Promise<Meal[]> {
  return listMealsWhere(queries, between(meals.localDate, startDate, endDate));
}

/** Returns the latest `mealCount` meals, oldest first. */
export function listLatestMeals(queries: Queries, mealCount: number): Promise<Meal[]> {
  const latestIds = queries
    .select({ id: meals.id })
    .from(meals)
    .orderBy(desc(meals.epochMs))
    .limit(mealCount);
  return listMealsWhere(queries, inArray(meals.id, latestIds));
}

export function listQueuedMeals(queries: Queries): Promise<Meal[]> {
  return listMealsWhere(queries, isNotNull(meals.queuedInput));
}

export async function findMeal(queries: Queries, mealId: string): Promise<Meal | null> {
  const [meal] = await listMealsWhere(queries, eq(meals.id, mealId));
  return meal ?? null;
}

/** Inserts the meal, or replaces the one with the same id, so that a repeated save stores one meal. */
export async function saveMeal(queries: Queries, { eatenAt, items, ...columns }: Meal): Promise<void> {
  const mealRow = { ...columns, ...toTimestampColumns(eatenAt) };
  await queries.insert(meals).values(mealRow).onConflictDoUpdate({ target: meals.id, set: mealRow });
  await queries.delete(mealItems).where(eq(mealItems.mealId, mealRow.id));
  if (items.length === 0) return;
  await queries
    .insert(mealItems)
    .values(items.map((item, position) => ({ ...item, mealId: mealRow.id, position })));
}

export async function deleteMeal(queries: Queries, mealId: string): Promise<void> {
  await queries.delete(meals).where(eq(meals.id, mealId));
}
