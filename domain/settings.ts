import { z } from 'zod';

export const HEALTH_TYPES = ['sleep', 'hrv', 'exercise', 'cycle'] as const;
export type HealthType = (typeof HEALTH_TYPES)[number];

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

/** `HH:mm` in the device's time zone, or null when the reminder is off. */
const reminderTimeSchema = z.iso.time({ precision: -1 }).nullable();
/** Epoch milliseconds, or null when it has not happened. */
const eventTimeSchema = z.int().nullable();

export const settingsSchema = z.object({
  disclaimerAcceptedAt: eventTimeSchema,
  appearance: z.enum(APPEARANCES),
  healthEnabled: z.boolean(),
  healthTypes: z.array(z.enum(HEALTH_TYPES)),
  photoUploadAcceptedAt: eventTimeSchema,
  networkSpeechAcceptedAt: eventTimeSchema,
  doseReminderTime: reminderTimeSchema,
  checkInReminderTime: reminderTimeSchema,
  lastBackupAt: eventTimeSchema,
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  disclaimerAcceptedAt: null,
  appearance: 'system',
  healthEnabled: false,
  healthTypes: [],
  photoUploadAcceptedAt: null,
  networkSpeechAcceptedAt: null,
  doseReminderTime: null,
  checkInReminderTime: null,
  lastBackupAt: null,
};
