import { DEFAULT_SETTINGS } from '../settings';
import { planReminders } from './reminders';

const DOSE_ONLY = { doseReminderTime: '09:00', checkInReminderTime: null };

function listInstants(reminders) {
  return reminders.map(({ trigger }) => new Date(trigger.epochMs).toISOString());
}

beforeEach(() => setTimeZone('Europe/Berlin'));

test('the default settings schedule nothing', () => {
  expect(planReminders(DEFAULT_SETTINGS, '2026-06-15', new Date('2026-06-15T05:00Z'))).toEqual([]);
});

test('the check-in repeats daily at the chosen time', () => {
  const [reminder] = planReminders(
    { doseReminderTime: null, checkInReminderTime: '20:05' },
    null,
    new Date(0),
  );
  expect(reminder.trigger).toEqual({ type: 'daily', hour: 20, minute: 5 });
});

test('no dose reminder is scheduled without a due dose', () => {
  expect(planReminders(DOSE_ONLY, null, new Date('2026-06-15T05:00Z'))).toEqual([]);
});

test('a dose time that has passed today is omitted', () => {
  expect(listInstants(planReminders(DOSE_ONLY, '2026-06-15', new Date('2026-06-15T10:00Z')))).toEqual([
    '2026-06-16T07:00:00.000Z',
    '2026-06-17T07:00:00.000Z',
  ]);
});

test('dose reminders keep their local time across a daylight saving change', () => {
  expect(listInstants(planReminders(DOSE_ONLY, '2026-03-28', new Date('2026-03-27T10:00Z')))).toEqual([
    '2026-03-28T08:00:00.000Z',
    '2026-03-29T07:00:00.000Z',
    '2026-03-30T07:00:00.000Z',
  ]);
});
