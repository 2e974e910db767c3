import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { getDiaryDay, type DiaryDay } from '../db/diary-day';
import type { CalendarDate } from '../domain/calendar';
import { queryKeys } from './query-keys';
import { useDiaryQuery } from './useDiary';

export type { DiaryDay };

/** The previous day stays on screen for the moment that the next one takes to load. */
export function useDiaryDayQuery(date: CalendarDate): UseQueryResult<DiaryDay> {
  return useDiaryQuery(queryKeys.day(date), (queries) => getDiaryDay(queries, date), {
    placeholderData: keepPreviousData,
  });
}
