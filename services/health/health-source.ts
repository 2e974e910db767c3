import type { DateRange } from '../../domain/calendar';
import type { DailyValue } from '../../domain/health/health-day';
import type { HealthType } from '../../domain/settings';

/** `undisclosed` means that the user has answered, and that the platform does not reveal the answer. */
export type HealthAccess = 'granted' | 'undisclosed' | 'denied' | 'notRequested' | 'unavailable';

/** Read-only access to the platform's health store. */
export interface HealthSource {
  /** The store's name as users know it. */
  name: string;
  /** Tells users where to change the app's permissions. */
  permissionHint: string;
  getAccess(type: HealthType): Promise<HealthAccess>;
  /** Shows the platform's permission prompt. Resolves whatever the user chooses. */
  requestAccess(types: readonly HealthType[]): Promise<void>;
  /** Requires `granted` or `undisclosed` access. Omits days without data, and may include days near `range`. */
  readDailyValues(type: HealthType, range: DateRange): Promise<DailyValue[]>;
  openPermissions(): Promise<void>;
}
