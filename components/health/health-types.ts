import type { IconName } from '../../design-system';
import type { HealthType } from '../../domain/settings';

export const HEALTH_TYPE_DETAILS: Record<HealthType, { icon: IconName; description: string }> = {
  sleep: { icon: 'bed-outline', description: 'Hours each night' },
  hrv: { icon: 'heart-pulse', description: 'Heart rate variability' },
  exercise: { icon: 'run', description: 'Minutes each day' },
  cycle: { icon: 'calendar-sync-outline', description: 'Period days' },
};
