import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';
import { useIsFocused } from 'expo-router';
import { getPatternReport } from '../../db/pattern-report';
import { getTrailingRange, type PatternReport, type RangeDayCount } from '../../domain/patterns/report';
import { useToday } from '../../providers/NowProvider';
import { useServices } from '../../providers/services';
import { useHealthQuery } from '../health/useHealth';
import { queryKeys } from '../query-keys';
import { useDiaryQuery } from '../useDiary';

/** Time alone ends a day's 24 hours, so a report does not stay fresh. */
const STALE_TIME_MS = 5 * millisecondsInMinute;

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
    (queries) => getPatternReport(queries, getTrailingRange(today, dayCount), healthDays, clock.getNow()),
    {
      enabled: isFocused,
      staleTime: STALE_TIME_MS,
      placeholderData: keepPreviousData,
      structuralSharing: false,
    },
  );
}
