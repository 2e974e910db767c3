import type { ReactElement } from 'react';
import { Card, Text } from '../../design-system';

/** Stands in for a section's content, so that a clinician can tell "none" from "left out". */
export function EmptyCard({ message }: { message: string }): ReactElement {
  return (
    <Card>
      <Text variant="caption" color="secondary">
        {message}
      </Text>
    </Card>
  );
}
