import type { CalendarDate } from '../calendar';
import type { HealthType } from '../settings';

/** One day's value of a type: hours of sleep, HRV in ms, minutes of exercise, or 1 for menstrual flow. */
export interface DailyValue {
  date: CalendarDate;
  value: number;
}

/** A null field has no data, which is never the same as 0. */
export interface HealthDay {
  date: CalendarDate;
  /** The sleep that ended on `date`. */
  sleepHours: number | null;
  hrvMs: number | null;
  exerciseMin: number | null;
  cyclePhase: 'period' | 'betweenPeriods' | null;
}

export const HEALTH_FIELDS = {
  sleep: 'sleepHours',
  hrv: 'hrvMs',
  exercise: 'exerciseMin',
  cycle: 'cyclePhase',
} as const satisfies Record<HealthType, keyof HealthDay>;

export const HEALTH_TYPE_LABELS: Record<HealthType, string> = {
  sleep: 'Sleep',
  hrv: 'HRV',
  exercise: 'Exercise',
  cycle: 'Cycle',
};

/** `deniedOrEmpty` is an empty read on a platform that hides denials. `failed` is a read that rejected. */
export type HealthStatus =
  'connected' | 'empty' | 'deniedOrEmpty' | 'denied' | 'notRequested' | 'unavailable' | 'failed';

export interface HealthContext {
  /** Has an entry for each type that is turned on. */
  statuses: Partial<Record<HealthType, HealthStatus>>;
  /** Oldest first. Days without any value are omitted. */
  days: HealthDay[];
}
