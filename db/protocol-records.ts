import { addCalendarDays, toCalendarDate } from '../domain/calendar';
import type { Challenge } from '../domain/protocol/challenge';
import type { Phase } from '../domain/protocol/phase';
import type { DiaryEntries } from '../domain/protocol/progress';
import type { Symptom } from '../domain/symptoms/symptom';
import type { Queries } from './database';
import { listChallenges, listEntriesAroundDoses, type MealScope } from './repositories/challenges';
import { listPhases } from './repositories/phases';
import { listSymptoms } from './repositories/symptoms';

export interface ProtocolRecords {
  loadedAt: Date;
  phases: Phase[];
  challenges: Challenge[];
  doseEntries: DiaryEntries;
  recentSymptoms: Symptom[];
}

export async function getProtocolRecords(
  queries: Queries,
  now: Date,
  mealScope: MealScope,
): Promise<ProtocolRecords> {
  const today = toCalendarDate(now);
  const recentRange = { startDate: addCalendarDays(today, -2), endDate: addCalendarDays(today, 1) };
  return {
    loadedAt: now,
    phases: await listPhases(queries),
    challenges: await listChallenges(queries),
    doseEntries: await listEntriesAroundDoses(queries, mealScope),
    recentSymptoms: await listSymptoms(queries, recentRange),
  };
}
