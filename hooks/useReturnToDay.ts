import { useRouter } from 'expo-router';
import type { CalendarDate } from '../domain/calendar';
import { useSelectDate } from './useSelectedDate';

/** Returns a function that closes every screen over the tabs and shows `date` on Today. */
export function useReturnToDay(): (date: CalendarDate) => void {
  const router = useRouter();
  const selectDate = useSelectDate();
  return (date) => {
    selectDate(date);
    router.dismissTo('/');
  };
}
