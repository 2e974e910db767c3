import * as Notifications from 'expo-notifications';
import type { Reminder, ReminderKind } from '../../domain/protocol/reminders';
import type { ReminderServices } from './reminder-services';

const CHANNEL_ID = 'reminders';

/** Android 13 shows the permission prompt only after a channel exists. iOS ignores this call. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

function toTriggerInput(trigger: Reminder['trigger']): Notifications.NotificationTriggerInput {
  const { DAILY, DATE } = Notifications.SchedulableTriggerInputTypes;
  return trigger.type === 'daily'
    ? { type: DAILY, hour: trigger.hour, minute: trigger.minute, channelId: CHANNEL_ID }
    : { type: DATE, date: trigger.epochMs, channelId: CHANNEL_ID };
}

async function checkPermission(): Promise<boolean> {
  const { granted } = await Notifications.getPermissionsAsync();
  return granted;
}

async function requestPermission(): Promise<boolean> {
  await createChannel();
  const { granted } = await Notifications.requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true },
  });
  return granted;
}

async function replaceReminders(reminders: readonly Reminder[]): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  if (reminders.length > 0) await createChannel();
  for (const { kind, title, body, trigger } of reminders) {
    await Notifications.scheduleNotificationAsync({
      content: { title, body, sound: true, data: { kind } },
      trigger: toTriggerInput(trigger),
    });
  }
}

async function cancelAllReminders(): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
}

function subscribeToPresses(listener: (kind: ReminderKind) => void): () => void {
  function handleResponse({ notification }: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    listener(notification.request.content.data?.kind === 'dose' ? 'dose' : 'checkIn');
  }

  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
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
