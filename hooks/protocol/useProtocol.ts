import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { max } from 'date-fns';
import { useCallback } from 'react';
import type { Queries } from '../../db/database';
import { listChallenges, listEntriesAroundDoses } from '../../db/repositories/challenges';
import { listPhases } from '../../db/repositories/phases';
import { listSymptoms } from '../../db/repositories/symptoms';
import { addCalendarDays, toCalendarDate, type CalendarDate } from '../../domain/calendar';
import type { Challenge } from '../../domain/protocol/challenge';
import {
  compareWeeks,
  getFirstWeekRange,
  getRecentWeekRange,
  type WeekComparison,
} from '../../domain/protocol/elimination';
import { getNextStep, type NextStep } from '../../domain/protocol/next-step';
import type { Phase } from '../../domain/protocol/phase';
import {
  calculateProgress,
  hasSymptomsBefore,
  type ChallengeProgress,
  type DiaryEntries,
} from '../../domain/protocol/progress';
import type { Symptom } from '../../domain/symptoms/symptom';
import { useNow, useToday } from '../../providers/NowProvider';
import { useServices } from '../../providers/services';
import { queryKeys } from '../query-keys';
import { useDiaryQuery } from '../useDiary';

export interface Protocol {
  today: CalendarDate;
  phases: Phase[];
  /** Null before first run has started a phase. */
  openPhase: Phase | null;
  nextStep: NextStep | null;
  challenges: ChallengeProgress[];
  /** True when a dose eaten now would have `hasPriorSymptoms`. */
  hasRecentSymptoms: boolean;
}

interface ProtocolRecords {
  loadedAt: Date;
  phases: Phase[];
  challenges: Challenge[];
  doseEntries: DiaryEntries;
  recentSymptoms: Symptom[];
}

async function loadRecords(queries: Queries, now: Date): Promise<ProtocolRecords> {
  const today = toCalendarDate(now);
  const recentRange = { startDate: addCalendarDays(today, -2), endDate: addCalendarDays(today, 1) };
  return {
    loadedAt: now,
    phases: await listPhases(queries),
    challenges: await listChallenges(queries),
    doseEntries: await listEntriesAroundDoses(queries),
    recentSymptoms: await listSymptoms(queries, recentRange),
  };
}

function deriveProtocol({ phases, ...records }: ProtocolRecords, now: Date): Protocol {
  const today = toCalendarDate(now);
  const openPhase = phases.at(-1) ?? null;
  const challenges = records.challenges.map((challenge) =>
    calculateProgress(challenge, records.doseEntries, now),
  );
  return {
    today,
    phases,
    openPhase,
    nextStep: openPhase && getNextStep(openPhase, challenges, today),
    challenges,
    hasRecentSymptoms: hasSymptomsBefore(records.recentSymptoms, now.getTime() + 1),
  };
}

/** Derives the results again whenever `useNow` changes, because time alone turns a pending day into an ok one. */
export function useProtocolQuery(): UseQueryResult<Protocol> {
  const { clock, database } = useServices();
  const now = useNow();
  return useQuery({
    queryKey: queryKeys.protocol('records'),
    queryFn: () => database.runQuery((queries) => loadRecords(queries, clock.getNow())),
    // `now` can be a minute older than an entry that was just saved.
    select: useCallback(
      (records: ProtocolRecords) => deriveProtocol(records, max([now, records.loadedAt])),
      [now],
    ),
  });
}

export function useWeekComparisonQuery(startedAt: CalendarDate): UseQueryResult<WeekComparison> {
  const today = useToday();
  return useDiaryQuery(queryKeys.protocol('weekComparison', startedAt, today), async (queries) => {
    const recentRange = getRecentWeekRange(startedAt, today);
    return compareWeeks(
      await listSymptoms(queries, getFirstWeekRange(startedAt)),
      recentRange && (await listSymptoms(queries, recentRange)),
    );
  });
}
