import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTheme } from '../theme/theme';
import { getContentColor, type ContentColor } from '../tokens/colors';
import { maxFontScale, textStyles, type TextVariant } from '../tokens/typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ContentColor;
  align?: 'center' | 'right';
  /** Limits scaling for text inside a control or chart that cannot grow with it. */
  isCompact?: boolean;
}

export function Text({
  variant = 'body',
  color = 'primary',
  align,
  isCompact = variant === 'display' || variant === 'title',
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={isCompact ? maxFontScale.control : maxFontScale.reading}
      style={[textStyles[variant], { color: getContentColor(colors, color), textAlign: align }, style]}
      {...props}
    />
  );
}
