import * as Notifications from 'expo-notifications';
import { createDeviceReminderServices } from './device-reminder-services';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DAILY: 'daily', DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const { reminders } = createDeviceReminderServices();
const DOSE_REMINDER = {
  kind: 'dose',
  title: 'Title',
  body: 'Body',
  trigger: { type: 'date', epochMs: 1000 },
};

beforeEach(() => jest.clearAllMocks());

test('replaceReminders cancels before it schedules', async () => {
  await reminders.replaceReminders([DOSE_REMINDER]);
  expect(Notifications.cancelAllScheduledNotificationsAsync.mock.invocationCallOrder[0]).toBeLessThan(
    Notifications.scheduleNotificationAsync.mock.invocationCallOrder[0],
  );
});

test('replaceReminders maps both trigger types', async () => {
  await reminders.replaceReminders([
    DOSE_REMINDER,
    { ...DOSE_REMINDER, trigger: { type: 'daily', hour: 20, minute: 5 } },
  ]);
  expect(Notifications.scheduleNotificationAsync.mock.calls.map(([{ trigger }]) => trigger)).toEqual([
    { type: 'date', date: 1000, channelId: 'reminders' },
    { type: 'daily', hour: 20, minute: 5, channelId: 'reminders' },
  ]);
});

test('subscribeToPresses reports the reminder that launched the app', () => {
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content: { data: { kind: 'dose' } } } },
  });
  const listener = jest.fn();
  reminders.subscribeToPresses(listener);
  expect(listener).toHaveBeenCalledWith('dose');
});
