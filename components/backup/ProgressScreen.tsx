import type { ReactElement } from 'react';
import { Button, Card, Column, ProgressBar, Screen, Text } from '../../design-system';

interface ProgressScreenProps {
  title: string;
  /** What is happening, such as "Saving your backup". */
  label: string;
  percent: number;
  onCancel: () => void;
}

export function ProgressScreen({ title, label, percent, onCancel }: ProgressScreenProps): ReactElement {
  return (
    <Screen title={title} footer={<Button label="Cancel" variant="secondary" onPress={onCancel} />}>
      <Column fill justify="center">
        <Card
          accessible
          role="progressbar"
          aria-label={label}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
        >
          <Column>
            <Text variant="captionStrong" color="secondary">
              {label}
            </Text>
            <Text variant="display">{percent}%</Text>
          </Column>
          <ProgressBar fraction={percent / 100} />
          <Text variant="caption" color="secondary">
            Keep Sixleaf open until this finishes.
          </Text>
        </Card>
      </Column>
    </Screen>
  );
}
