export type ReminderKind = 'dose' | 'checkIn';

export interface Reminder {
  kind: ReminderKind;
  /** `title` and `body` appear on the lock screen, so they name no symptom, food or diet. */
  title: string;
  body: string;
  trigger: { type: 'daily'; hour: number; minute: number } | { type: 'date'; epochMs: number };
}
