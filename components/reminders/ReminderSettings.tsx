import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { Callout, ListCard, Section, SwitchRow, Tile } from '../../design-system';
import type { ReminderTimes } from '../../domain/protocol/reminders';
import { useReminderPermission } from '../../hooks/reminders/useReminderPermission';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import { useToday } from '../../providers/NowProvider';
import { useServices } from '../../providers/services';
import { DateTimeRow } from '../shared/DateTimeRow';

const REMINDER_OPTIONS = [
  {
    setting: 'doseReminderTime',
    title: 'Challenge dose',
    subtitle: 'On days when a dose is due',
    timeLabel: 'Dose time',
    icon: 'flag-outline',
    defaultTime: '09:00',
  },
  {
    setting: 'checkInReminderTime',
    title: 'Evening check-in',
    subtitle: 'Every day',
    timeLabel: 'Check-in time',
    icon: 'weather-night',
    defaultTime: '20:00',
  },
] as const;

export function ReminderSettings(): ReactElement {
  const { openSystemSettings } = useServices();
  const settings = useSettings();
  const today = useToday();
  const { mutate: updateSettings } = useUpdateSettings();
  const { isGranted, requestPermission } = useReminderPermission();
  const [wasRefused, setWasRefused] = useState(false);

  async function setReminderTime(setting: keyof ReminderTimes, time: string | null): Promise<void> {
    if (time === null || (await requestPermission())) updateSettings({ [setting]: time });
    else setWasRefused(true);
  }

  // A restored diary can have reminders on a phone that has never shown the prompt.
  async function allowNotifications(): Promise<void> {
    if (wasRefused || !(await requestPermission())) await openSystemSettings();
  }

  const hasReminder = REMINDER_OPTIONS.some(({ setting }) => settings[setting] !== null);
  return (
    <Section title="Reminders" footnote="Reminders come from this phone and never name a food or symptom.">
      <ListCard>
        {REMINDER_OPTIONS.map(({ setting, title, subtitle, timeLabel, icon, defaultTime }) => {
          const time = settings[setting];
          return [
            <SwitchRow
              key="switch"
              title={title}
              subtitle={subtitle}
              leading={<Tile icon={icon} />}
              isOn={time !== null}
              onChange={(isOn) => setReminderTime(setting, isOn ? defaultTime : null)}
            />,
            time !== null && (
              <DateTimeRow
                key="time"
                label={timeLabel}
                mode="time"
                value={parseISO(`${today}T${time}`)}
                valueText={time.replace(/^0/, '')}
                onChange={(date) => updateSettings({ [setting]: format(date, 'HH:mm') })}
              />
            ),
          ];
        })}
      </ListCard>
      {isGranted === false && (wasRefused || hasReminder) && (
        <Callout
          tone="neutral"
          icon="bell-off-outline"
          title="Notifications are off"
          message="Your phone does not allow notifications from Sixleaf, so reminders cannot appear."
          actions={[
            { label: wasRefused ? 'Open settings' : 'Allow notifications', onPress: allowNotifications },
          ]}
        />
      )}
    </Section>
  );
}
