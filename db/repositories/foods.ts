import { desc, eq, inArray } from 'drizzle-orm';
import { findBuiltinFood } from '../../domain/foods/catalog';
import type { Food } from '../../domain/foods/food';
import type { Queries } from '../database';
import { pinnedFoods, storedFoods } from '../schema/foods';

export type StoredFood = Omit<typeof storedFoods.$inferInsert, 'id' | 'source'>;

const storedFoodColumns = {
  food: storedFoods.food,
  ingredients: storedFoods.ingredients,
  batchWeightG: storedFoods.batchWeightG,
  updatedAt: storedFoods.updatedAt,
};

export async function findStoredFood(queries: Queries, foodId: string): Promise<StoredFood | null> {
  const [row] = await queries.select(storedFoodColumns).from(storedFoods).where(eq(storedFoods.id, foodId));
  return row ?? null;
}

/** Returns the built-in or stored food for each id, in order. An id without a food is skipped. */
export async function listFoodsById(queries: Queries, foodIds: readonly string[]): Promise<Food[]> {
  const rows = await queries
    .select({ food: storedFoods.food })
    .from(storedFoods)
    .where(
      inArray(
        storedFoods.id,
        foodIds.filter((id) => !findBuiltinFood(id)),
      ),
    );
  return foodIds.flatMap((id) => findBuiltinFood(id) ?? rows.find(({ food }) => food.id === id)?.food ?? []);
}

/** Returns the user's own foods, most recently changed first. */
export async function listCustomFoods(queries: Queries): Promise<Food[]> {
  const rows = await queries
    .select({ food: storedFoods.food })
    .from(storedFoods)
    .where(eq(storedFoods.source, 'custom'))
    .orderBy(desc(storedFoods.updatedAt));
  return rows.map(({ food }) => food);
}

/** Inserts the food, or replaces the one with the same id. */
export async function saveStoredFood(queries: Queries, storedFood: StoredFood): Promise<void> {
  const row = { ...storedFood, id: storedFood.food.id, source: storedFood.food.source };
  await queries.insert(storedFoods).values(row).onConflictDoUpdate({ target: storedFoods.id, set: row });
}

export async function deleteStoredFood(queries: Queries, foodId: string): Promise<void> {
  await queries.delete(storedFoods).where(eq(storedFoods.id, foodId));
  await unpinFood(queries, foodId);
}

export async function listPinnedFoodIds(queries: Queries): Promise<string[]> {
  const rows = await queries.select().from(pinnedFoods).orderBy(pinnedFoods.pinnedAt);
  return rows.map(({ foodId }) => foodId);
}

export async function pinFood(queries: Queries, foodId: string, pinnedAt: number): Promise<void> {
  await queries.insert(pinnedFoods).values({ foodId, pinnedAt }).onConflictDoNothing();
}

export async function unpinFood(queries: Queries, foodId: string): Promise<void> {
  await queries.delete(pinnedFoods).where(eq(pinnedFoods.foodId, foodId));
}
