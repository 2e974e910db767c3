import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { max } from 'date-fns/max';
import { useCallback } from 'react';
import { getProtocolRecords, type ProtocolRecords } from '../../db/protocol-records';
import type { MealScope } from '../../db/repositories/challenges';
import { listMeals } from '../../db/repositories/meals';
import { listSymptoms } from '../../db/repositories/symptoms';
import { toCalendarDate, type CalendarDate, type DateRange } from '../../domain/calendar';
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
import { useNow, useToday } from '../../providers/NowProvider';
import { useServices } from '../../providers/services';
import { queryKeys } from '../query-keys';
import { useDiaryQuery } from '../useDiary';

export interface ProtocolStep {
  today: CalendarDate;
  phases: Phase[];
  /** Null before first run has started a phase. */
  openPhase: Phase | null;
  nextStep: NextStep | null;
}

export interface Protocol extends ProtocolStep {
  challenges: ChallengeProgress[];
  /** True when a dose eaten now would have `hasPriorSymptoms`. */
  hasRecentSymptoms: boolean;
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
function useDerivedProtocol(mealScope: MealScope): UseQueryResult<Protocol> {
  const { clock, database } = useServices();
  const now = useNow();
  return useQuery({
    queryKey: queryKeys.protocol('records', mealScope),
    queryFn: () => database.runQuery((queries) => getProtocolRecords(queries, clock.getNow(), mealScope)),
    // `now` can be a minute older than an entry that was just saved.
    select: useCallback(
      (records: ProtocolRecords) => deriveProtocol(records, max([now, records.loadedAt])),
      [now],
    ),
  });
}

export function useProtocolQuery(): UseQueryResult<Protocol> {
  return useDerivedProtocol('doseDays');
}

/** For Today and the reminders, which reload after every write. It reads a fifth of the meals. */
export function useNextStepQuery(): UseQueryResult<ProtocolStep> {
  return useDerivedProtocol('doses');
}

export function useWeekComparisonQuery(startedAt: CalendarDate): UseQueryResult<WeekComparison> {
  const today = useToday();
  return useDiaryQuery(queryKeys.protocol('weekComparison', startedAt, today), async (queries) => {
    const listEntries = async (range: DateRange): Promise<DiaryEntries> => ({
      meals: await listMeals(queries, range),
      symptoms: await listSymptoms(queries, range),
    });
    const recentRange = getRecentWeekRange(startedAt, today);
    return compareWeeks(
      await listEntries(getFirstWeekRange(startedAt)),
      recentRange && (await listEntries(recentRange)),
      today,
    );
  });
}
