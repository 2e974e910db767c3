import { useIsFocused } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useTheme } from '../theme/theme';
import { sizes } from '../tokens/components';
import { spacing } from '../tokens/primitives';
import { ToastOutlet } from './Toast';

export interface ScreenBodyProps {
  children: ReactNode;
  /** The main action. It stays at the bottom, above the keyboard and the safe area. */
  footer?: ReactNode;
}

/** The scrolling content, toast and footer that screens and tall sheets share. */
export function ScreenBody({
  children,
  footer,
  bottomInset,
}: ScreenBodyProps & { bottomInset: number }): ReactElement {
  const { colors } = useTheme();
  const isFocused = useIsFocused();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <>
      <KeyboardAwareScrollView
        enabled={isFocused}
        bottomOffset={footerHeight + spacing.xxxl}
        tabIndex={0}
        nestedScrollEnabled
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={[styles.content, { paddingBottom: spacing.lg + (footer ? 0 : bottomInset) }]}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView enabled={isFocused} offset={{ opened: bottomInset }}>
        <View style={!footer && { bottom: bottomInset }}>
          <ToastOutlet />
        </View>
        {footer ? (
          <View
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height - bottomInset)}
            style={[styles.footer, { backgroundColor: colors.page, paddingBottom: spacing.md + bottomInset }]}
          >
            {footer}
          </View>
        ) : null}
      </KeyboardStickyView>
    </>
  );
}

const styles = StyleSheet.create({
  scroller: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: sizes.screenEdge, paddingTop: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: sizes.screenEdge, paddingTop: spacing.sm },
});
