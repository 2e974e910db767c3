import { useRouter } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../theme/theme';
import { sizes } from '../tokens/components';
import { spacing } from '../tokens/primitives';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { ScreenBody, type ScreenBodyProps } from './ScreenBody';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TabScreenProps extends ScreenBodyProps {
  title: string;
  /** Buttons at the end of the header. */
  headerRight?: ReactNode;
  /** Content under the header that does not scroll. */
  subheader?: ReactNode;
}

/** The root screen of a tab, with a large title. */
export function TabScreen({ title, headerRight, subheader, ...bodyProps }: TabScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { backgroundColor: colors.page, paddingTop: insets.top }]}>
      <Row gap="sm" style={styles.tabHeader}>
        <Text role="heading" variant="title" numberOfLines={1} adjustsFontSizeToFit style={styles.tabTitle}>
          {title}
        </Text>
        {headerRight}
      </Row>
      {subheader && <View style={styles.subheader}>{subheader}</View>}
      <ScreenBody bottomInset={0} {...bodyProps} />
    </View>
  );
}

interface ScreenProps extends Omit<TabScreenProps, 'title'> {
  /** Without a title there is no header, and an empty title leaves only the back button. */
  title?: string;
  /** Replaces the back arrow with a word, such as "Cancel". */
  backLabel?: string;
  /** Replaces going back one route. */
  onBack?: () => void;
}

/** Returns a function that goes back, or home when the screen was opened by a link. */
export function useGoBack(): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace('/'));
}

/** A screen that is pushed over the tabs. */
export function Screen({
  title,
  backLabel,
  onBack,
  headerRight,
  subheader,
  ...bodyProps
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();
  const handleBack = onBack ?? goBack;

  return (
    <View style={[styles.screen, { backgroundColor: colors.page, paddingTop: insets.top }]}>
      {title !== undefined && (
        <Row style={styles.header}>
          <Row style={styles.headerSide}>
            {backLabel ? (
              <Touchable onPress={() => handleBack()} style={styles.backLabel}>
                <Text color="action" isCompact>
                  {backLabel}
                </Text>
              </Touchable>
            ) : (
              <IconButton icon="arrow-left" label="Back" onPress={handleBack} />
            )}
          </Row>
          <Text
            role={title ? 'heading' : undefined}
            variant="largeStrong"
            numberOfLines={1}
            isCompact
            style={styles.title}
          >
            {title}
          </Text>
          <Row justify="flex-end" style={styles.headerSide}>
            {headerRight}
          </Row>
        </Row>
      )}
      {subheader && <View style={styles.subheader}>{subheader}</View>}
      <ScreenBody bottomInset={insets.bottom} {...bodyProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  tabHeader: { minHeight: 60, paddingHorizontal: sizes.screenEdge, paddingTop: spacing.xs },
  tabTitle: { flexGrow: 1, flexShrink: 1 },
  header: { minHeight: 56, paddingHorizontal: spacing.sm },
  headerSide: { flexGrow: 1, flexBasis: 0, minWidth: sizes.touchTarget },
  backLabel: { paddingHorizontal: spacing.md },
  title: { flexShrink: 1 },
  subheader: { gap: spacing.md, paddingHorizontal: sizes.screenEdge, paddingBottom: spacing.sm },
});
