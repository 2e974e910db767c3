import { randomUUID } from 'expo-crypto';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';
import { createLazyDatabase } from '../db/lazy-database';
import { systemAlerts } from '../services/alerts/system-alerts';
import { setSystemAppearance } from '../services/appearance';
import { systemClock } from '../services/clock';
import { SystemDateTimeDialog } from '../services/date-time-picker/system-date-time-dialog';
import { expoHaptics } from '../services/haptics/expo-haptics';
import type { Services } from '../services/services';
import { openExpoConnection } from '../services/sqlite/expo-connection';
import { createDevCaptureServices } from './capture-services';
import type { FakeAlerts } from './fakes/alerts';
import { createFakeBackupServices } from './fakes/backup';
import type { FakeControls } from './fakes/controls';
import { createFakeHealthServices } from './fakes/health';
import { createFakeNetwork } from './fakes/network';
import { createFakePhotoStore } from './fakes/photo-store';
import { createFakeReminderServices } from './fakes/reminders';
import { applyStorageMode } from './fakes/storage';
import { PreviewDateTimeDialog } from './preview/PreviewDateTimeDialog';

type SystemServices = Pick<
  Services,
  'alerts' | 'DateTimeDialog' | 'photoStore' | 'openSystemSettings' | 'setSystemAppearance'
>;

function createPhoneSystemServices(): SystemServices {
  return {
    alerts: systemAlerts,
    DateTimeDialog: SystemDateTimeDialog,
    photoStore: createFakePhotoStore(),
    openSystemSettings: openSettings,
    setSystemAppearance,
  };
}

function createBrowserSystemServices(controls: FakeControls, alerts: FakeAlerts): SystemServices {
  return {
    alerts,
    DateTimeDialog: PreviewDateTimeDialog,
    photoStore: createFakePhotoStore(localStorage),
    async openSystemSettings() {
      const isAllowed = await alerts.requestConfirmation({
        title: 'System settings',
        message: 'On a phone, this opens the permissions of Sixleaf.',
        confirmLabel: 'Allow everything',
      });
      if (isAllowed) controls.setState({ isPermissionDenied: false });
    },
    setSystemAppearance: () => undefined,
  };
}

export function createDevServices(controls: FakeControls, previewAlerts: FakeAlerts): Services {
  const clock = systemClock;
  return {
    database: createLazyDatabase(async () =>
      applyStorageMode(await openExpoConnection('diary.db'), controls),
    ),
    clock,
    generateId: randomUUID,
    network: createFakeNetwork(controls),
    haptics: expoHaptics,
    ...(Platform.OS === 'web'
      ? createBrowserSystemServices(controls, previewAlerts)
      : createPhoneSystemServices()),
    ...createDevCaptureServices(controls),
    ...createFakeReminderServices(controls),
    ...createFakeHealthServices(controls, { clock, openConnection: () => openExpoConnection(':memory:') }),
    ...createFakeBackupServices(controls),
  };
}
