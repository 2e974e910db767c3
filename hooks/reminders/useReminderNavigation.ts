import { useRouter } from 'expo-router';
import { useEffect } from 'react';
import { useServices } from '../../providers/services';
import { PROTOCOL_ROUTE } from '../protocol/routes';

/** Opens the tab that a pressed reminder is about. Mount it once, where the tabs exist. */
export function useReminderNavigation(): void {
  const { reminders } = useServices();
  const router = useRouter();
  useEffect(
    () =>
      reminders.subscribeToPresses((kind) => {
        const route = kind === 'dose' ? PROTOCOL_ROUTE : '/';
        // From a screen above the tabs, `navigate` would push a second copy of them.
        if (router.canDismiss()) router.dismissTo(route);
        else router.navigate(route);
      }),
    [reminders, router],
  );
}
