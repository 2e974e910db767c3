import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useTheme } from '../theme/theme';
import type { Tone } from '../tokens/colors';
import { sizes } from '../tokens/components';
import { durationMs, radius } from '../tokens/primitives';

interface ProgressBarProps {
  /** From 0 to 1. A larger value fills the bar. */
  fraction: number;
  tone?: Tone;
}

/** Decorative: the text beside it gives the value. Reanimated skips the motion under Reduce Motion. */
export function ProgressBar({ fraction, tone = 'action' }: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const percent = Math.min(fraction, 1) * 100;
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, { duration: durationMs.long }),
  }));
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors.track }]}>
      <Animated.View style={[styles.fill, { backgroundColor: colors[tone].fill }, widthStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: sizes.progressBar, borderRadius: radius.pill, overflow: 'hidden' },
  fill: { height: sizes.progressBar, minWidth: sizes.progressBar, borderRadius: radius.pill },
});
