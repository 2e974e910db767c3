import * as HealthConnect from 'react-native-health-connect';
import { createHealthConnectSource } from './health-connect-source';
import type { HealthSource } from './health-source';

export function createDeviceHealthSource(): HealthSource {
  return createHealthConnectSource(HealthConnect);
}
