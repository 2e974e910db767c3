import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import type { Queries } from '../../db/database';
import { listChallengeProgress } from '../../db/repositories/challenges';
import { listPhases } from '../../db/repositories/phases';
import { listSymptoms } from '../../db/repositories/symptoms';
import { addCalendarDays, toCalendarDate, type CalendarDate } from '../../domain/calendar';
import {
  compareWeeks,
  getFirstWeekRange,
  getRecentWeekRange,
  type WeekComparison,
} from '../../domain/protocol/elimination';
import { getNextStep, type NextStep } from '../../domain/protocol/next-step';
import type { Phase } from '../../domain/protocol/phase';
import { hasSymptomsBefore, type ChallengeProgress } from '../../domain/protocol/progress';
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

async function loadProtocol(queries: Queries, now: Date): Promise<Protocol> {
  const today = toCalendarDate(now);
  const phases = await listPhases(queries);
  const challenges = await listChallengeProgress(queries, now);
  const recentSymptoms = await listSymptoms(queries, {
    startDate: addCalendarDays(today, -2),
    endDate: today,
  });
  const openPhase = phases.at(-1) ?? null;
  return {
    today,
    phases,
    openPhase,
    nextStep: openPhase && getNextStep(openPhase, challenges, today),
    challenges,
    hasRecentSymptoms: hasSymptomsBefore(recentSymptoms, now.getTime() + 1),
  };
}

/** Reloads whenever `useNow` changes, because time alone turns a pending day into an ok one. */
export function useProtocolQuery(): UseQueryResult<Protocol> {
  const { clock } = useServices();
  const now = useNow();
  return useDiaryQuery(
    queryKeys.protocol('state', now.getTime()),
    (queries) => loadProtocol(queries, clock.getNow()),
    {
      placeholderData: keepPreviousData,
    },
  );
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
