import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button, Column, Text } from '../../design-system';
import type { FakeAlerts } from '../fakes/alerts';
import { PreviewDialog } from './PreviewDialog';

export function PreviewAlert({ alerts }: { alerts: FakeAlerts }): ReactElement | null {
  const alert = useStore(alerts.openAlertStore);
  if (!alert) return null;

  return (
    <PreviewDialog title={alert.title} onDismiss={() => alert.submitAnswer(false)}>
      <Text color="secondary">{alert.message}</Text>
      <Column gap="xs">
        <Button
          label={alert.confirmLabel}
          variant={alert.isDestructive ? 'destructive' : 'primary'}
          onPress={() => alert.submitAnswer(true)}
        />
        <Button
          label={alert.cancelLabel ?? 'Cancel'}
          variant="text"
          onPress={() => alert.submitAnswer(false)}
        />
      </Column>
    </PreviewDialog>
  );
}
