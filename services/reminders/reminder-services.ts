import type { Reminder, ReminderKind } from '../../domain/protocol/reminders';

/** Local notifications. Nothing here registers with a push service. */
export interface ReminderScheduler {
  checkPermission(): Promise<boolean>;
  /** Shows the system prompt, if the system still allows it. Resolves to true when granted. */
  requestPermission(): Promise<boolean>;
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
