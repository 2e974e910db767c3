import type { ReactElement } from 'react';
import { Button, Screen, StateView } from '../../design-system';
import { describeSaveError } from '../../domain/backup/backup-error';

interface SaveErrorScreenProps {
  title: string;
  heading: string;
  error: unknown;
  onRetry: () => void;
}

export function SaveErrorScreen({ title, heading, error, onRetry }: SaveErrorScreenProps): ReactElement {
  return (
    <Screen title={title} footer={<Button label="Try again" onPress={onRetry} />}>
      <StateView icon="alert-circle-outline" title={heading} message={describeSaveError(error)} />
    </Screen>
  );
}
