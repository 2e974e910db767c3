import { eq } from 'drizzle-orm';
import type { SavedMeal } from '../../domain/meals/meal';
import type { Queries } from '../database';
import { savedMeals } from '../schema/meals';

export function listSavedMeals(queries: Queries): Promise<SavedMeal[]> {
  return queries.select().from(savedMeals).orderBy(savedMeals.createdAt);
}

/** Inserts the saved meal, or replaces the one with the same id. */
export async function saveSavedMeal(queries: Queries, savedMeal: SavedMeal): Promise<void> {
  await queries
    .insert(savedMeals)
    .values(savedMeal)
    .onConflictDoUpdate({ target: savedMeals.id, set: savedMeal });
}

export async function deleteSavedMeal(queries: Queries, savedMealId: string): Promise<void> {
  await queries.delete(savedMeals).where(eq(savedMeals.id, savedMealId));
}
