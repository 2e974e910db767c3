import type { CalendarDate } from '../domain/calendar';
import { createTimestamp, createTimestampOnDate, type Timestamp } from '../domain/timestamp';
import { useToday } from '../providers/NowProvider';
import { useScreenState, useScreenStore } from '../providers/ScreenStateProvider';
import { useServices } from '../providers/services';

/** The day in view on Today, which new entries go to. It returns to today when a new day begins. */
export function useSelectedDate(): CalendarDate {
  const today = useToday();
  const daySelection = useScreenState((state) => state.daySelection);
  return daySelection?.selectedOnDate === today ? daySelection.date : today;
}

/** Returns a function that puts a day in view. A future day selects today. */
export function useSelectDate(): (date: CalendarDate) => void {
  const today = useToday();
  const store = useScreenStore();
  return (date) => store.setState({ daySelection: date < today ? { date, selectedOnDate: today } : null });
}

/** Returns a function that gives the time of a new entry: now, or this time of day on the past day in view. */
export function useEntryTimeGetter(): () => Timestamp {
  const { clock } = useServices();
  const today = useToday();
  const date = useSelectedDate();
  // Just after midnight `today` can be a minute behind the clock, so it is not used as the entry's date.
  return () =>
    date === today ? createTimestamp(clock.getNow()) : createTimestampOnDate(date, clock.getNow());
}
