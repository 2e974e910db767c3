import * as HealthKit from '@kingstinct/react-native-healthkit';
import { openURL } from 'expo-linking';
import type { HealthSource } from './health-source';
import { createHealthKitSource } from './healthkit-source';

export function createDeviceHealthSource(): HealthSource {
  return createHealthKitSource(HealthKit, openURL);
}
