import type { Reminder, ReminderKind } from '../../domain/protocol/reminders';
import type { ReminderScheduler } from '../../services/reminders/reminder-services';
import type { FakeControls } from './controls';

interface FakeReminderScheduler extends ReminderScheduler {
  listScheduledReminders(): readonly Reminder[];
  pressReminder(kind: ReminderKind): void;
}

/** Keeps the schedule in memory and delivers nothing. */
export function createFakeReminderServices(controls: FakeControls): { reminders: FakeReminderScheduler } {
  const listeners = new Set<(kind: ReminderKind) => void>();
  let scheduledReminders: readonly Reminder[] = [];

  async function checkPermission(): Promise<boolean> {
    return !controls.getState().isPermissionDenied;
  }

  return {
    reminders: {
      checkPermission,
      requestPermission: checkPermission,
      async replaceReminders(reminders) {
        scheduledReminders = reminders;
      },
      async cancelAllReminders() {
        scheduledReminders = [];
      },
      subscribeToPresses(listener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
      listScheduledReminders: () => scheduledReminders,
      pressReminder: (kind) => listeners.forEach((listener) => listener(kind)),
    },
  };
}
