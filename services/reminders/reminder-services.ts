import type { Reminder, ReminderKind } from '../../domain/protocol/reminders';

export type ReminderPermission = 'granted' | 'denied' | 'undetermined';

/** Local notifications. Nothing here registers with a push service. */
export interface ReminderScheduler {
  getPermission(): Promise<ReminderPermission>;
  /** Shows the system prompt, if the system still allows it. */
  requestPermission(): Promise<ReminderPermission>;
  /** Cancels the scheduled reminders and schedules `reminders`. Calls must not overlap. */
  replaceReminders(reminders: readonly Reminder[]): Promise<void>;
  /** Cancels the scheduled reminders and removes delivered ones from the notification list. */
  cancelAllReminders(): Promise<void>;
  /** Reports each pressed reminder, including one that launched the app. Returns the unsubscribe function. */
  subscribeToPresses(listener: (kind: ReminderKind) => void): () => void;
}

export interface ReminderServices {
  reminders: ReminderScheduler;
}
