import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/theme';
import type { ContentColor } from '../tokens/colors';
import { sizes } from '../tokens/components';
import { radius } from '../tokens/primitives';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type TileProps = { color?: ContentColor } & ({ icon: IconName } | { emoji: string } | { text: string });

/** The decorative square at the start of a row. */
export function Tile({ color, ...content }: TileProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: colors.page }]}>
      {'icon' in content && <Icon name={content.icon} color={color} />}
      {'emoji' in content && (
        <Text variant="heading" allowFontScaling={false}>
          {content.emoji}
        </Text>
      )}
      {'text' in content && (
        <Text variant="bodyStrong" color={color} isCompact>
          {content.text}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.tile,
    height: sizes.tile,
    borderRadius: radius.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
