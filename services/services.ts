import type { ComponentType } from 'react';
import type { Database } from '../db/database';
import type { Appearance } from '../domain/settings';
import type { Alerts } from './alerts/alerts';
import type { BackupServices } from './backup/backup-services';
import type { CaptureServices } from './capture/capture-services';
import type { Clock } from './clock';
import type { DateTimeDialogProps } from './date-time-picker/date-time-dialog';
import type { Haptics } from './haptics/haptics';
import type { HealthServices } from './health/health-services';
import type { Network } from './network/network';
import type { PhotoStore } from './photos/photo-store';
import type { ReminderServices } from './reminders/reminder-services';

/** Everything outside the app's own code that a test or the preview must be able to replace. */
export interface Services extends CaptureServices, ReminderServices, HealthServices, BackupServices {
  database: Database;
  clock: Clock;
  generateId(): string;
  network: Network;
  alerts: Alerts;
  haptics: Haptics;
  photoStore: PhotoStore;
  DateTimeDialog: ComponentType<DateTimeDialogProps>;
  openSystemSettings(): Promise<void>;
  /** Makes the system's own alerts, pickers and sheets follow the app's appearance. */
  setSystemAppearance(appearance: Appearance): void;
}
