import createIconSet from '@expo/vector-icons/createIconSet';
import type { ReactElement } from 'react';
import { useTheme } from '../theme/theme';
import { getContentColor, type ContentColor } from '../tokens/colors';
import { ICON_CODE_POINTS } from '../tokens/icons';

const MaterialIcon = createIconSet(
  ICON_CODE_POINTS,
  'material-design-icons',
  require('@mdi/font/fonts/materialdesignicons-webfont.ttf'),
);

export type IconName = keyof typeof ICON_CODE_POINTS;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ContentColor;
}

/** Decorative: the control or text beside it carries the meaning for screen readers. */
export function Icon({ name, size = 22, color = 'primary' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <MaterialIcon aria-hidden name={name} size={size} color={getContentColor(colors, color)} />;
}
