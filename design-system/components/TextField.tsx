import { useEffect, type ReactElement } from 'react';
import {
  AccessibilityInfo,
  StyleSheet,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';
import { useTheme } from '../theme/theme';
import { sizes } from '../tokens/components';
import { radius, spacing } from '../tokens/primitives';
import { maxFontScale, textStyles, type TextVariant } from '../tokens/typography';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface TextInputProps extends NativeTextInputProps {
  /** The name that screen readers announce. */
  label: string;
  variant?: TextVariant;
}

/** A themed input without a frame or a visible label, for use inside a row or a pill. */
export function TextInput({ label, variant = 'body', style, ...props }: TextInputProps): ReactElement {
  const { colors, scheme } = useTheme();
  // A line height misaligns single-line inputs on iOS.
  const { fontSize, fontWeight } = textStyles[variant];
  return (
    <NativeTextInput
      aria-label={label}
      placeholderTextColor={colors.secondaryText}
      selectionColor={colors.action.fill}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={props.multiline ? maxFontScale.reading : maxFontScale.control}
      style={[styles.input, { fontSize, fontWeight, color: colors.text }, style]}
      {...props}
    />
  );
}

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  // VoiceOver and TalkBack do not announce a view because it has the alert role.
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <Text role="alert" variant="captionStrong" color="red">
      {message}
    </Text>
  );
}

interface TextFieldProps extends TextInputProps {
  error?: string;
  hint?: string;
  /** A unit shown after the text. */
  suffix?: string;
}

export function TextField({ error, hint, suffix, style, ...props }: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  const frameColors = { backgroundColor: colors.track, borderColor: error ? colors.red.fill : colors.track };
  return (
    <Column gap="xs">
      <Text variant="captionStrong" color="secondary">
        {props.label}
      </Text>
      <Row gap="xs" style={[styles.frame, frameColors]}>
        <TextInput {...props} style={[styles.fill, props.multiline && styles.multiline, style]} />
        {suffix && <Text color="secondary">{suffix}</Text>}
      </Row>
      <FieldError message={error} />
      {hint && !error && (
        <Text variant="caption" color="secondary">
          {hint}
        </Text>
      )}
    </Column>
  );
}

interface SearchFieldProps extends TextInputProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Row gap="sm" style={[styles.searchFrame, { backgroundColor: colors.track }]}>
      <Icon name="magnify" color="secondary" />
      <TextInput
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        {...props}
        style={styles.fill}
      />
      {props.value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          color="secondary"
          onPress={() => props.onChangeText('')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: sizes.touchTarget, minWidth: 0, padding: 0, outlineWidth: 0, outlineStyle: 'solid' },
  fill: { flex: 1 },
  multiline: { minHeight: 2 * sizes.field, paddingVertical: spacing.md, verticalAlign: 'top' },
  frame: { minHeight: sizes.field, borderRadius: radius.md, borderWidth: 1, paddingHorizontal: spacing.lg },
  searchFrame: {
    minHeight: sizes.field,
    borderRadius: radius.pill,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
});
