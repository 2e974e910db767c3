import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { useTheme } from '../theme/theme';
import type { ContentColor } from '../tokens/colors';
import { sizes } from '../tokens/components';
import { palette, spacing } from '../tokens/primitives';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  titleColor?: ContentColor;
  titleLineCount?: number;
  subtitle?: string;
  subtitleLineCount?: number;
  leading?: ReactNode;
  /** Shown at the end, inside the pressable area: a badge, a value or an icon. */
  trailing?: ReactNode;
  /** A separate control at the end, outside the pressable area. */
  accessory?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => void;
  /** A secondary action, which screen readers offer under `label`. */
  longPress?: { label: string; onLongPress: () => void };
  'aria-label'?: string;
}

export function ListRow(props: ListRowProps): ReactElement {
  const { title, subtitle, onPress, longPress } = props;
  const content = (
    <>
      {props.leading}
      <Column fill gap="xxs">
        <Text variant="bodyStrong" color={props.titleColor} numberOfLines={props.titleLineCount ?? 3}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="secondary" numberOfLines={props.subtitleLineCount}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {props.trailing}
      {props.hasChevron && <Icon name="chevron-right" size={20} color="secondary" />}
    </>
  );

  return (
    <Row gap="sm">
      {onPress ? (
        <Touchable
          aria-label={props['aria-label'] ?? (subtitle || props.trailing ? undefined : title)}
          onPress={() => onPress()}
          onLongPress={longPress?.onLongPress}
          accessibilityActions={longPress && [{ name: 'longpress', label: longPress.label }]}
          onAccessibilityAction={longPress?.onLongPress}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible style={styles.content}>
          {content}
        </View>
      )}
      {props.accessory}
    </Row>
  );
}

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({ isOn, onChange, isDisabled, ...rowProps }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      accessory={
        <Switch
          // Unlike View and Text, Switch does not translate `aria-label` for the native control.
          accessibilityLabel={rowProps.title}
          value={isOn}
          onValueChange={onChange}
          disabled={isDisabled}
          hitSlop={spacing.md}
          trackColor={{ false: colors.neutral.fill, true: colors.action.fill }}
          thumbColor={palette.paper[50]}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    minHeight: sizes.listRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm + spacing.xxs,
  },
});
