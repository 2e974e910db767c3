import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../tokens/primitives';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  /** A text button, badge or caption at the end of the line. */
  accessory?: ReactNode;
}

/** The small heading of a section or a card. */
export function SectionHeader({ title, accessory }: SectionHeaderProps): ReactElement {
  return (
    <Row gap="sm" justify="space-between">
      <Text role="heading" variant="captionStrong" color="secondary" style={styles.title}>
        {title}
      </Text>
      {accessory}
    </Row>
  );
}

interface SectionProps extends SectionHeaderProps {
  footnote?: string;
  children: ReactNode;
}

export function Section({ footnote, children, ...headerProps }: SectionProps): ReactElement {
  return (
    <Column gap="md" style={styles.section}>
      <SectionHeader {...headerProps} />
      {children}
      {footnote && (
        <Text variant="caption" color="secondary">
          {footnote}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ title: { flexShrink: 1 }, section: { marginTop: spacing.sm } });
