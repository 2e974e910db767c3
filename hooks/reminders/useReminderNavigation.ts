import { useRouter } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import type { ReminderKind } from '../../domain/protocol/reminders';
import { useToday } from '../../providers/NowProvider';
import { useServices } from '../../providers/services';
import { PROTOCOL_ROUTE } from '../protocol/routes';
import { useSelectDate } from '../useSelectedDate';

/** Opens the tab that a pressed reminder is about, on today. Mount it once, where the tabs exist. */
export function useReminderNavigation(): void {
  const { reminders } = useServices();
  const router = useRouter();
  const today = useToday();
  const selectDate = useSelectDate();
  const openTab = useEffectEvent((kind: ReminderKind) => {
    const route = kind === 'dose' ? PROTOCOL_ROUTE : '/';
    selectDate(today);
    // From a screen above the tabs, `navigate` would push a second copy of them.
    if (router.canDismiss()) router.dismissTo(route);
    else router.navigate(route);
  });
  useEffect(() => reminders.subscribeToPresses((kind) => openTab(kind)), [reminders]);
}
