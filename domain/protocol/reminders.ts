import { parseISO } from 'date-fns/parseISO';
import { addCalendarDays, listDates, type CalendarDate } from '../calendar';
import type { Settings } from '../settings';

/** A dose reminder ends after this many days without the app being opened. */
const DOSE_REMINDER_DAY_COUNT = 3;

export type ReminderKind = 'dose' | 'checkIn';
export type ReminderTimes = Pick<Settings, 'doseReminderTime' | 'checkInReminderTime'>;

export interface Reminder {
  kind: ReminderKind;
  /** `title` and `body` appear on the lock screen, so they name no symptom, food or diet. */
  title: string;
  body: string;
  trigger: { type: 'daily'; hour: number; minute: number } | { type: 'date'; epochMs: number };
}

function listDoseReminders(time: string, dueDate: CalendarDate, now: Date): Reminder[] {
  return listDates({ startDate: dueDate, endDate: addCalendarDays(dueDate, DOSE_REMINDER_DAY_COUNT - 1) })
    .map((date) => parseISO(`${date}T${time}`).getTime())
    .filter((epochMs) => epochMs > now.getTime())
    .map((epochMs) => ({
      kind: 'dose',
      title: 'Today’s step',
      body: 'It’s ready when you are.',
      trigger: { type: 'date', epochMs },
    }));
}

function createCheckInReminder(time: string): Reminder {
  return {
    kind: 'checkIn',
    title: 'Check-in',
    body: 'Anything to add to today’s diary?',
    trigger: { type: 'daily', hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)) },
  };
}

/** Returns everything that should be scheduled. `doseDueDate` is null when the next step is not a dose. */
export function planReminders(
  { doseReminderTime, checkInReminderTime }: ReminderTimes,
  doseDueDate: CalendarDate | null,
  now: Date,
): Reminder[] {
  return [
    ...(doseReminderTime && doseDueDate ? listDoseReminders(doseReminderTime, doseDueDate, now) : []),
    ...(checkInReminderTime ? [createCheckInReminder(checkInReminderTime)] : []),
  ];
}
