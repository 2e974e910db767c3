import type { HealthSource } from './health-source';

/** Metro resolves this module to its `.ios.ts` or `.android.ts` file. */
export function createDeviceHealthSource(): HealthSource;
