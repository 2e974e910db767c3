import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, useTheme } from '../../design-system';

export function MealPhoto({ uri }: { uri: string }): ReactElement {
  const { colors } = useTheme();
  // A disk cache would keep a copy of the photo after the meal is deleted.
  return (
    <Image
      source={{ uri }}
      accessible
      accessibilityLabel="Photo of the meal"
      cachePolicy="none"
      style={[styles.photo, { backgroundColor: colors.track }]}
    />
  );
}

const styles = StyleSheet.create({ photo: { aspectRatio: 16 / 9, borderRadius: radius.card } });
