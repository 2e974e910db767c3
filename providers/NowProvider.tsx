import { millisecondsInMinute } from 'date-fns/constants';
import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { toCalendarDate, type CalendarDate } from '../domain/calendar';
import { useServices } from './services';

const NowContext = createContext(new Date(0));
const TodayContext = createContext<CalendarDate>('');

/** Reads the clock every minute and whenever the app returns to the foreground. */
export function NowProvider({ children }: { children: ReactNode }): ReactElement {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.getNow());

  useEffect(() => {
    const updateNow = (): void => setNow(clock.getNow());
    const intervalId = setInterval(updateNow, millisecondsInMinute);
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearInterval(intervalId);
      subscription.remove();
    };
  }, [clock]);

  return (
    <NowContext value={now}>
      <TodayContext value={toCalendarDate(now)}>{children}</TodayContext>
    </NowContext>
  );
}

/** The time for display, up to a minute old. Event handlers read `clock.getNow()` instead. */
export function useNow(): Date {
  return use(NowContext);
}

export function useToday(): CalendarDate {
  return use(TodayContext);
}
