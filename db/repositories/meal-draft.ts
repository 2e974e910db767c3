import type { MealDraft } from '../../domain/meals/draft';
import type { Queries } from '../database';
import { mealDrafts } from '../schema/meals';

const DRAFT_ROW_ID = 1;

export async function findMealDraft(queries: Queries): Promise<MealDraft | null> {
  const [row] = await queries.select().from(mealDrafts);
  return row?.draft ?? null;
}

export async function saveMealDraft(queries: Queries, draft: MealDraft): Promise<void> {
  await queries
    .insert(mealDrafts)
    .values({ id: DRAFT_ROW_ID, draft })
    .onConflictDoUpdate({ target: mealDrafts.id, set: { draft } });
}

export async function deleteMealDraft(queries: Queries): Promise<void> {
  await queries.delete(mealDrafts);
}
