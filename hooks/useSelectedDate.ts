import type { CalendarDate } from '../domain/calendar';
import { useToday } from '../providers/NowProvider';
import { useScreenState, useScreenStore } from '../providers/ScreenStateProvider';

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
