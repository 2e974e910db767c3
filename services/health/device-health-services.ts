import { Directory, Paths } from 'expo-file-system';
import { systemClock } from '../clock';
import { openExpoConnection } from '../sqlite/expo-connection';
import { createDeviceHealthSource } from './device-health-source';
import { createHealthCache } from './health-cache';
import type { HealthServices } from './health-services';

export function createDeviceHealthServices(): HealthServices {
  const healthSource = createDeviceHealthSource();
  // Neither platform backs up the cache directory.
  const healthCache = createHealthCache(healthSource, systemClock, () =>
    openExpoConnection('health.db', new Directory(Paths.cache, 'SQLite').uri),
  );
  return { healthSource, healthCache };
}
