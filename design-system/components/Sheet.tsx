import type { NativeStackNavigationOptions } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes } from '../tokens/components';
import { radius, spacing } from '../tokens/primitives';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { useGoBack } from './Screen';
import { ScreenBody, type ScreenBodyProps } from './ScreenBody';
import { Text } from './Text';
import { ToastOutlet } from './Toast';

const sharedOptions: NativeStackNavigationOptions = {
  presentation: 'formSheet',
  sheetGrabberVisible: true,
  sheetCornerRadius: radius.sheet,
};

const shortOptions: NativeStackNavigationOptions = { ...sharedOptions, sheetAllowedDetents: 'fitToContents' };
/** A lower detent would rise with the keyboard, in addition to the footer's own movement. */
const tallOptions: NativeStackNavigationOptions = { ...sharedOptions, sheetAllowedDetents: [1] };
const fullScreenOptions: NativeStackNavigationOptions = {
  presentation: 'modal',
  animation: 'slide_from_bottom',
};

/** Android hides a swiped sheet before `usePreventRemove` runs, so a sheet with unsaved input is full screen. */
const isFormFullScreen = Platform.OS === 'android';

/** Route options. `short` is for a ShortSheet, `form` for a TallSheet with a discard guard, `tall` for the rest. */
export const sheetOptions: Record<'short' | 'tall' | 'form', NativeStackNavigationOptions> = {
  short: isFormFullScreen ? fullScreenOptions : shortOptions,
  tall: tallOptions,
  form: isFormFullScreen ? fullScreenOptions : tallOptions,
};

interface SheetProps extends ScreenBodyProps {
  title: string;
  /** Buttons before the close button. */
  headerRight?: ReactNode;
}

function SheetHeader({ title, headerRight }: Pick<SheetProps, 'title' | 'headerRight'>): ReactElement {
  const goBack = useGoBack();
  return (
    <Row style={styles.header}>
      <Text role="heading" variant="heading" numberOfLines={2} isCompact style={styles.fill}>
        {title}
      </Text>
      {headerRight}
      <IconButton icon="close" label="Close" color="secondary" onPress={goBack} />
    </Row>
  );
}

/** A form with one field. It is as tall as its content and does not scroll. */
export function ShortSheet({ children, footer, ...headerProps }: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      style={{ paddingTop: isFormFullScreen ? insets.top : 0, paddingBottom: spacing.md + insets.bottom }}
    >
      <SheetHeader {...headerProps} />
      <View>
        <Column gap="md" style={styles.shortContent}>
          {children}
        </Column>
        <ToastOutlet />
      </View>
      <Column gap="sm" style={styles.shortFooter}>
        {footer}
      </Column>
    </View>
  );
}

/** The content of a tall sheet route. Its own provider measures the safe area of the sheet, not the window. */
export function TallSheet({ children, footer, ...headerProps }: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <SafeAreaProvider>
      <SafeAreaView edges={['top']} style={styles.fill}>
        <SheetHeader {...headerProps} />
        <ScreenBody footer={footer} bottomInset={insets.bottom}>
          {children}
        </ScreenBody>
      </SafeAreaView>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    paddingLeft: sizes.screenEdge,
    paddingRight: spacing.sm,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
  },
  shortContent: { paddingHorizontal: sizes.screenEdge, paddingTop: spacing.xs, paddingBottom: spacing.lg },
  shortFooter: { paddingHorizontal: sizes.screenEdge },
});
