import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../providers/services';
import { queryKeys } from '../query-keys';

interface ReminderPermission {
  /** Undefined until the first check finishes. */
  isGranted: boolean | undefined;
  requestPermission(): Promise<boolean>;
}

/** Checks again when the app returns to the foreground, since the permission changes in system settings. */
export function useReminderPermission(): ReminderPermission {
  const { reminders } = useServices();
  const { data: isGranted, refetch } = useQuery({
    queryKey: queryKeys.reminders('permission'),
    queryFn: () => reminders.checkPermission(),
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => void refetch());
    return () => subscription.remove();
  }, [refetch]);

  async function requestPermission(): Promise<boolean> {
    const isNowGranted = await reminders.requestPermission();
    await refetch();
    return isNowGranted;
  }

  return { isGranted, requestPermission };
}
