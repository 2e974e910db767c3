import type { ReactElement } from 'react';
import type { Tone } from '../tokens/colors';
import { spacing } from '../tokens/primitives';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { TextButton, type TextButtonProps } from './TextButton';

interface CalloutProps {
  message: string;
  title?: string;
  icon?: IconName;
  tone?: Tone;
  actions?: TextButtonProps[];
}

/** A tinted note, with optional links. */
export function Callout({ message, title, icon, tone = 'action', actions }: CalloutProps): ReactElement {
  return (
    <Card tone={tone}>
      <Row gap="md" align="flex-start">
        {icon && <Icon name={icon} size={20} color={tone} />}
        <Column fill gap="xs">
          {title && <Text variant="bodyStrong">{title}</Text>}
          <Text variant="caption">{message}</Text>
          {actions && (
            <Row gap="xxl" wrap style={{ marginTop: spacing.xs }}>
              {actions.map((action) => (
                <TextButton key={action.label} {...action} />
              ))}
            </Row>
          )}
        </Column>
      </Row>
    </Card>
  );
}
