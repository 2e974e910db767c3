import type { HealthCache } from './health-cache';
import type { HealthSource } from './health-source';

export interface HealthServices {
  healthSource: HealthSource;
  healthCache: HealthCache;
}
