import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  type NotificationResponse,
  type NotificationTriggerInput,
} from 'expo-notifications';
import type { Reminder, ReminderKind } from '../../domain/protocol/reminders';
import type { ReminderServices } from './reminder-services';

const CHANNEL_ID = 'reminders';

/** Android 13 shows the permission prompt only after a channel exists. iOS ignores this call. */
async function createChannel(): Promise<void> {
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    importance: AndroidImportance.DEFAULT,
  });
}

function toTriggerInput(trigger: Reminder['trigger']): NotificationTriggerInput {
  const { DAILY, DATE } = SchedulableTriggerInputTypes;
  return trigger.type === 'daily'
    ? { type: DAILY, hour: trigger.hour, minute: trigger.minute, channelId: CHANNEL_ID }
    : { type: DATE, date: trigger.epochMs, channelId: CHANNEL_ID };
}

async function checkPermission(): Promise<boolean> {
  const { granted } = await getPermissionsAsync();
  return granted;
}

async function requestPermission(): Promise<boolean> {
  await createChannel();
  const { granted } = await requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true },
  });
  return granted;
}

async function replaceReminders(reminders: readonly Reminder[]): Promise<void> {
  await cancelAllScheduledNotificationsAsync();
  if (reminders.length > 0) await createChannel();
  for (const { kind, title, body, trigger } of reminders) {
    await scheduleNotificationAsync({
      content: { title, body, sound: true, data: { kind } },
      trigger: toTriggerInput(trigger),
    });
  }
}

async function cancelAllReminders(): Promise<void> {
  await cancelAllScheduledNotificationsAsync();
  await dismissAllNotificationsAsync();
}

function subscribeToPresses(listener: (kind: ReminderKind) => void): () => void {
  function handleResponse({ notification }: NotificationResponse): void {
    clearLastNotificationResponse();
    listener(notification.request.content.data?.kind === 'dose' ? 'dose' : 'checkIn');
  }

  const launchResponse = getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  const subscription = addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export function createDeviceReminderServices(): ReminderServices {
  return {
    reminders: {
      checkPermission,
      requestPermission,
      replaceReminders,
      cancelAllReminders,
      subscribeToPresses,
    },
  };
}
