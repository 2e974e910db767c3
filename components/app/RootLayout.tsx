import { Stack } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useReminderSync } from '../../hooks/reminders/useReminderSync';
import { useSettingsQuery } from '../../hooks/useSettings';
import { useStorageMaintenance } from '../../hooks/useStorageMaintenance';
import { useServices } from '../../providers/services';
import { AppShell } from './AppShell';
import { DatabaseErrorScreen } from './RecoveryScreens';

function RootNavigator({ hasAcceptedDisclaimer }: { hasAcceptedDisclaimer: boolean }): ReactElement {
  useStorageMaintenance();
  useReminderSync();
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={hasAcceptedDisclaimer} redirectTo="welcome">
        <Stack.Screen name="(diary)" />
      </Stack.Protected>
      <Stack.Protected guard={!hasAcceptedDisclaimer} redirectTo="(diary)">
        <Stack.Screen name="welcome" />
      </Stack.Protected>
    </Stack>
  );
}

export function RootLayout(): ReactElement | null {
  const { setSystemAppearance } = useServices();
  const { data: settings, isFetched, refetch } = useSettingsQuery();
  const appearance = settings?.appearance ?? 'system';
  useEffect(() => setSystemAppearance(appearance), [setSystemAppearance, appearance]);

  if (!isFetched) return null;

  return (
    <AppShell appearance={appearance}>
      {settings ? (
        <RootNavigator hasAcceptedDisclaimer={settings.disclaimerAcceptedAt !== null} />
      ) : (
        <DatabaseErrorScreen onRetry={refetch} />
      )}
    </AppShell>
  );
}
