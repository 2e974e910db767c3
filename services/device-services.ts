import { randomUUID } from 'expo-crypto';
import { openSettings } from 'expo-linking';
import { createLazyDatabase } from '../db/lazy-database';
import { systemAlerts } from './alerts/system-alerts';
import { setSystemAppearance } from './appearance';
import { createDeviceBackupServices } from './backup/device-backup-services';
import { createDeviceCaptureServices } from './capture/device-capture-services';
import { systemClock } from './clock';
import { SystemDateTimeDialog } from './date-time-picker/system-date-time-dialog';
import { expoHaptics } from './haptics/expo-haptics';
import { createDeviceHealthServices } from './health/device-health-services';
import { expoNetwork } from './network/expo-network';
import { filePhotoStore } from './photos/file-photo-store';
import { createDeviceReminderServices } from './reminders/device-reminder-services';
import type { Services } from './services';
import { openExpoConnection } from './sqlite/expo-connection';

export function createDeviceServices(): Services {
  return {
    database: createLazyDatabase(() => openExpoConnection('diary.db')),
    clock: systemClock,
    generateId: randomUUID,
    network: expoNetwork,
    alerts: systemAlerts,
    haptics: expoHaptics,
    photoStore: filePhotoStore,
    DateTimeDialog: SystemDateTimeDialog,
    openSystemSettings: openSettings,
    setSystemAppearance,
    ...createDeviceCaptureServices(),
    ...createDeviceReminderServices(),
    ...createDeviceHealthServices(),
    ...createDeviceBackupServices(),
  };
}
