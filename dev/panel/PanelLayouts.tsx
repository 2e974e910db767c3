import { useState, type ReactElement, type ReactNode } from 'react';
import { Button, Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { radius, spacing } from '../../design-system';
import { DevPanel, type DevPanelProps } from './DevPanel';

const PHONE_SIZE = { width: 390, height: 844 };
const MIN_WINDOW_WIDTH_FOR_PANEL = 800;

interface PanelLayoutProps extends DevPanelProps {
  children: ReactNode;
}

/** In a wide window the panel stands beside a phone-sized app. In a narrow one the app has the window. */
export function BrowserPanelLayout({ children, ...panelProps }: PanelLayoutProps): ReactElement {
  const hasPanel = useWindowDimensions().width >= MIN_WINDOW_WIDTH_FOR_PANEL;
  return (
    <View style={[styles.fill, hasPanel && styles.wideLayout]}>
      <View style={hasPanel ? styles.frame : styles.fill}>{children}</View>
      {hasPanel && (
        <View style={[styles.frame, styles.panelFrame]}>
          <DevPanel {...panelProps} />
        </View>
      )}
    </View>
  );
}

/** On a phone the panel opens from a bar above the app. */
export function PhonePanelLayout({ children, ...panelProps }: PanelLayoutProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <SafeAreaProvider>
      <SafeAreaView edges={['top']} style={styles.bar}>
        <Button title="Development panel" onPress={() => setIsOpen(true)} />
      </SafeAreaView>
      {children}
      <Modal visible={isOpen} presentationStyle="pageSheet" onRequestClose={() => setIsOpen(false)}>
        <SafeAreaProvider>
          <SafeAreaView style={styles.fill}>
            <DevPanel {...panelProps} onClose={() => setIsOpen(false)} />
          </SafeAreaView>
        </SafeAreaProvider>
      </Modal>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  wideLayout: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxl,
    padding: spacing.lg,
    backgroundColor: '#8C887C',
  },
  frame: { ...PHONE_SIZE, maxHeight: '100%', borderRadius: radius.sheet, overflow: 'hidden' },
  bar: { backgroundColor: '#D9D5C9' },
  panelFrame: { width: 320, height: 'auto' },
});
