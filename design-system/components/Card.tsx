import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useTheme } from '../theme/theme';
import type { Tone } from '../tokens/colors';
import { radius, spacing, type SpacingName } from '../tokens/primitives';

interface CardProps extends ViewProps {
  tone?: Tone;
  gap?: SpacingName;
}

export function Card({ tone, gap = 'md', style, ...props }: CardProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = tone ? colors[tone].tint : colors.card;
  return <View style={[styles.card, { backgroundColor, gap: spacing[gap] }, style]} {...props} />;
}

function Divider(): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.divider, { backgroundColor: colors.track }]} />;
}

/** Puts a divider between its children. */
export function DividedList({ children }: { children: ReactNode }): ReactElement {
  return (
    <View>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

/** A card of rows. */
export function ListCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card style={styles.listCard}>
      <DividedList>{children}</DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, paddingHorizontal: spacing.xl, paddingVertical: spacing.lg },
  listCard: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xxs },
  divider: { height: 1 },
});
