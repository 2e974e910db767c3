import { and, between, eq, inArray, isNotNull, sql } from 'drizzle-orm';
import type { CalendarDate } from '../../domain/calendar';
import type { Challenge, ChallengePlan, ChallengeStatus } from '../../domain/protocol/challenge';
import type { DiaryEntries } from '../../domain/protocol/progress';
import { ATTRIBUTION_WINDOW_MS } from '../../domain/symptoms/symptom';
import type { Queries } from '../database';
import { meals } from '../schema/meals';
import { challengeDays, challenges } from '../schema/protocol';
import { symptoms } from '../schema/symptoms';
import { listMealsWhere } from './meals';
import { listSymptomsWhere } from './symptoms';

/** Returns planned challenges first, then the rest in start order. */
export async function listChallenges(queries: Queries): Promise<Challenge[]> {
  const challengeRows = await queries
    .select()
    .from(challenges)
    .orderBy(challenges.startedAt, challenges.createdAt);
  const dayRows = await queries.select().from(challengeDays).orderBy(challengeDays.dayNumber);
  return challengeRows.map((row) => ({
    ...row,
    days: dayRows.filter(({ challengeId }) => challengeId === row.id).map(({ challengeId, ...day }) => day),
  }));
}

/** `doseDays` adds the other meals of each dose's date, which only the advice on other high foods reads. */
export type MealScope = 'doses' | 'doseDays';

/** Returns the entries that `calculateProgress` needs for every challenge. */
export async function listEntriesAroundDoses(queries: Queries, mealScope: MealScope): Promise<DiaryEntries> {
  const isDose = isNotNull(meals.challengeDayId);
  const doseIds = queries.select({ id: meals.id }).from(meals).where(isDose);
  const doseDates = queries.select({ localDate: meals.localDate }).from(meals).where(isDose);
  const isNearDose = between(
    symptoms.epochMs,
    sql`${meals.epochMs} - ${ATTRIBUTION_WINDOW_MS}`,
    sql`${meals.epochMs} + ${ATTRIBUTION_WINDOW_MS}`,
  );
  // CROSS JOIN makes SQLite loop over the few doses and search the symptom index for each.
  const symptomIds = queries
    .select({ id: symptoms.id })
    .from(meals)
    .crossJoin(symptoms)
    .where(and(isDose, isNearDose));
  return {
    meals: await listMealsWhere(
      queries,
      mealScope === 'doses' ? inArray(meals.id, doseIds) : inArray(meals.localDate, doseDates),
    ),
    symptoms: await listSymptomsWhere(queries, inArray(symptoms.id, symptomIds)),
  };
}

async function findStatus(queries: Queries, challengeId: string): Promise<ChallengeStatus | null> {
  const [row] = await queries
    .select({ status: challenges.status })
    .from(challenges)
    .where(eq(challenges.id, challengeId));
  return row?.status ?? null;
}

function assertStatus(status: ChallengeStatus | null, expected: readonly (ChallengeStatus | null)[]): void {
  if (!expected.includes(status)) {
    throw new RangeError(`challenge status must be ${expected.map(String).join(' or ')}, received ${status}`);
  }
}

/** Inserts a planned challenge, or replaces the planned one with the same id. */
export async function saveChallengePlan(queries: Queries, { days, ...plan }: ChallengePlan): Promise<void> {
  assertStatus(await findStatus(queries, plan.id), [null, 'planned']);
  await deleteChallenge(queries, plan.id);
  await queries.insert(challenges).values({ ...plan, status: 'planned', notes: '' });
  await queries.insert(challengeDays).values(days.map((day) => ({ ...day, challengeId: plan.id })));
}

/** Rejects while another challenge is active, through the `challenges_one_active` index. */
export async function startChallenge(
  queries: Queries,
  challengeId: string,
  startedAt: CalendarDate,
): Promise<void> {
  assertStatus(await findStatus(queries, challengeId), ['planned']);
  await queries.update(challenges).set({ status: 'active', startedAt }).where(eq(challenges.id, challengeId));
}

export async function stopChallenge(queries: Queries, challengeId: string): Promise<void> {
  assertStatus(await findStatus(queries, challengeId), ['active']);
  await queries.update(challenges).set({ status: 'stopped' }).where(eq(challenges.id, challengeId));
}

/** Completes an active challenge. A stopped or completed challenge keeps its status. */
export async function saveChallengeOutcome(
  queries: Queries,
  { id, outcome, notes }: Pick<Challenge, 'id' | 'outcome' | 'notes'>,
): Promise<void> {
  const status = await findStatus(queries, id);
  assertStatus(status, ['active', 'completed', 'stopped']);
  await queries
    .update(challenges)
    .set({ outcome, notes, status: status === 'stopped' ? 'stopped' : 'completed' })
    .where(eq(challenges.id, id));
}

/** Foreign keys delete the challenge's days and unlink their meals. */
export async function deleteChallenge(queries: Queries, challengeId: string): Promise<void> {
  await queries.delete(challenges).where(eq(challenges.id, challengeId));
}
