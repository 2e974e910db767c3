import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { planReminders, type Reminder } from '../../domain/protocol/reminders';
import { useNow } from '../../providers/NowProvider';
import { useServices } from '../../providers/services';
import { useShowToast } from '../../providers/ToastProvider';
import { useNextStepQuery } from '../protocol/useProtocol';
import { useSettingsQuery } from '../useSettings';
import { useReminderPermission } from './useReminderPermission';

/** Keeps the scheduled reminders in step with the settings and the next dose. Mount it once, at the root. */
export function useReminderSync(): void {
  const { clock, reminders } = useServices();
  const showToast = useShowToast();
  const { data: settings } = useSettingsQuery();
  const { data: protocol } = useNextStepQuery();
  const { isGranted } = useReminderPermission();
  const timeZoneOffset = useNow().getTimezoneOffset();

  const { mutate: replaceReminders } = useMutation({
    mutationFn: (plan: Reminder[]) => reminders.replaceReminders(plan),
    // Mutations of one scope run in series.
    scope: { id: 'reminders' },
    onError: () => showToast({ message: 'Reminders could not be updated. Try setting them again.' }),
  });

  const isLoaded = settings !== undefined && protocol !== undefined && isGranted !== undefined;
  const doseDueDate = protocol?.nextStep?.kind === 'logDose' ? protocol.nextStep.dueDate : null;

  // `timeZoneOffset` is a dependency because dose reminders are scheduled as instants.
  useEffect(() => {
    if (!isLoaded) return;
    replaceReminders(isGranted ? planReminders(settings, doseDueDate, clock.getNow()) : []);
  }, [isLoaded, isGranted, settings, doseDueDate, timeZoneOffset, clock, replaceReminders]);
}
