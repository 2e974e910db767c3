import { useRouter, type ErrorBoundaryProps } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Button, sizes, StateView } from '../../design-system';
import { AppShell } from './AppShell';

/** A full-screen state that needs no navigator, because the navigator may be what failed. */
function RecoveryView(props: ComponentProps<typeof StateView>): ReactElement {
  return (
    <ScrollView contentContainerStyle={{ flexGrow: 1, padding: sizes.screenEdge }}>
      <StateView {...props} />
    </ScrollView>
  );
}

export function DatabaseErrorScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  return (
    <RecoveryView
      icon="database-alert-outline"
      title="Your diary could not be opened"
      message="Nothing in it has been changed or deleted. Check that your phone has free space and that Sixleaf is up to date, then try again."
    >
      <Button label="Try again" onPress={onRetry} />
    </RecoveryView>
  );
}

export function RenderErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <AppShell appearance="system">
      <RecoveryView
        icon="alert-circle-outline"
        title="Something went wrong"
        message="This screen could not be shown. Everything that you saved is safe."
      >
        <Button label="Try again" onPress={retry} />
      </RecoveryView>
    </AppShell>
  );
}

export function NotFoundScreen(): ReactElement {
  const router = useRouter();
  return (
    <RecoveryView
      icon="link-variant-off"
      title="Page not found"
      message="That link leads nowhere in Sixleaf."
    >
      <Button label="Go to Today" onPress={() => router.replace('/')} />
    </RecoveryView>
  );
}
