import { formatRelativeDate, toCalendarDate } from '../../domain/calendar';
import { useToday } from '../../providers/NowProvider';
import { useSettings } from '../useSettings';

/** Returns "Today", "16 Nov" and so on, or null before the first backup. */
export function useLastBackupText(): string | null {
  const today = useToday();
  const { lastBackupAt } = useSettings();
  return lastBackupAt === null ? null : formatRelativeDate(toCalendarDate(new Date(lastBackupAt)), today);
}
