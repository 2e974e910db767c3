import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';
import { useIsFocused } from 'expo-router';
import type { Queries } from '../../db/database';
import { listMeals } from '../../db/repositories/meals';
import { listPhases } from '../../db/repositories/phases';
import { getLimits } from '../../db/repositories/settings';
import { listSymptoms } from '../../db/repositories/symptoms';
import { addCalendarDays, type DateRange } from '../../domain/calendar';
import type { HealthDay } from '../../domain/health/health-day';
import {
  createPatternReport,
  getTrailingRange,
  type PatternReport,
  type RangeDayCount,
} from '../../domain/patterns/report';
import { useToday } from '../../providers/NowProvider';
import { useServices } from '../../providers/services';
import { useHealthQuery } from '../health/useHealth';
import { queryKeys } from '../query-keys';
import { useDiaryQuery } from '../useDiary';

/** Time alone ends a day's 24 hours, so a report does not stay fresh. */
const STALE_TIME_MS = 5 * millisecondsInMinute;

async function loadPatternReport(
  queries: Queries,
  range: DateRange,
  healthDays: readonly HealthDay[],
  now: Date,
): Promise<PatternReport> {
  // After travel, a symptom that follows a meal can be dated on either side of the range.
  const symptomRange = {
    startDate: addCalendarDays(range.startDate, -1),
    endDate: addCalendarDays(range.endDate, 2),
  };
  const meals = await listMeals(queries, range);
  const symptoms = await listSymptoms(queries, symptomRange);
  const phases = await listPhases(queries);
  return createPatternReport({ range, meals, symptoms, phases, healthDays }, await getLimits(queries), now);
}

/** Loads and analyses only while the calling screen is focused. It does not wait for Health, which can be slow. */
export function usePatternReportQuery(dayCount: RangeDayCount): UseQueryResult<PatternReport> {
  const { clock } = useServices();
  const today = useToday();
  const isFocused = useIsFocused();
  const { data: health, dataUpdatedAt } = useHealthQuery();
  const healthDays = health?.days ?? [];
  const healthVersion = healthDays.length > 0 ? dataUpdatedAt : null;

  return useDiaryQuery(
    queryKeys.patterns('report', dayCount, today, healthVersion),
    (queries) => loadPatternReport(queries, getTrailingRange(today, dayCount), healthDays, clock.getNow()),
    {
      enabled: isFocused,
      staleTime: STALE_TIME_MS,
      placeholderData: keepPreviousData,
      structuralSharing: false,
    },
  );
}
