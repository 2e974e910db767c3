import Constants from 'expo-constants';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { DISCLAIMER } from '../../constants/medical-advice';
import {
  Column,
  ListCard,
  ListRow,
  Mark,
  Section,
  SegmentedControl,
  spacing,
  TabScreen,
  Text,
  Tile,
  type IconName,
} from '../../design-system';
import { capitalizeFirstLetter } from '../../domain/format';
import { APPEARANCES } from '../../domain/settings';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import { BackupSettings } from '../backup/BackupSettings';
import { HealthSettings } from '../health/HealthSettings';
import { ReminderSettings } from '../reminders/ReminderSettings';

interface LinkRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  route: string;
  color?: 'red';
}

function LinkRow({ icon, route, color, ...text }: LinkRowProps): ReactElement {
  const router = useRouter();
  return (
    <ListRow
      {...text}
      hasChevron
      aria-label={text.title}
      titleColor={color}
      leading={<Tile icon={icon} color={color} />}
      onPress={() => router.push(route)}
    />
  );
}

export function SettingsScreen(): ReactElement {
  const { appearance } = useSettings();
  const updateSettings = useUpdateSettings();

  return (
    <TabScreen title="Settings">
      <ListCard>
        <LinkRow
          icon="tune-variant"
          title="Daily budgets"
          subtitle="The limit of each of the six bars"
          route="/budgets"
        />
        <LinkRow
          icon="food-apple-outline"
          title="My foods"
          subtitle="Your own recipes and values"
          route="/my-foods"
        />
        <LinkRow
          icon="star-outline"
          title="Your usual"
          subtitle="Pinned foods and saved meals"
          route="/your-usual"
        />
      </ListCard>
      <Section title="Appearance">
        <SegmentedControl
          label="Appearance"
          values={APPEARANCES}
          value={appearance}
          getLabel={capitalizeFirstLetter}
          onChange={(value) => updateSettings.mutate({ appearance: value })}
        />
      </Section>
      <ReminderSettings />
      <HealthSettings />
      <BackupSettings />
      <Section title="About" footnote={DISCLAIMER}>
        <ListCard>
          <LinkRow icon="stethoscope" title="When to see a doctor" route="/see-a-doctor" />
          <LinkRow icon="book-open-outline" title="Data sources" route="/data-sources" />
          <LinkRow icon="shield-lock-outline" title="Privacy" route="/privacy" />
        </ListCard>
      </Section>
      <ListCard>
        <LinkRow icon="trash-can-outline" title="Delete all data" route="/delete-all" color="red" />
      </ListCard>
      <Column align="center" gap="xs" style={{ paddingVertical: spacing.md }}>
        <Mark size={28} />
        <Text variant="caption" color="secondary">
          Sixleaf {Constants.expoConfig?.version}
        </Text>
      </Column>
    </TabScreen>
  );
}
