import type { ReactElement, ReactNode } from 'react';
import { Modal, StyleSheet, useColorScheme, View } from 'react-native';
import { Card, spacing, Text, ThemeProvider, useTheme } from '../../design-system';

interface PreviewDialogProps {
  title: string;
  onDismiss: () => void;
  children: ReactNode;
}

function DialogModal({ title, onDismiss, children }: PreviewDialogProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Modal transparent aria-label={title} onRequestClose={onDismiss}>
      <View style={[styles.scrim, { backgroundColor: colors.scrim }]}>
        <Card style={styles.dialog}>
          <Text variant="largeStrong">{title}</Text>
          {children}
        </Card>
      </View>
    </Modal>
  );
}

/** Stands in for a system dialog, which a browser does not have. */
export function PreviewDialog(props: PreviewDialogProps): ReactElement {
  return (
    <ThemeProvider scheme={useColorScheme() === 'dark' ? 'dark' : 'light'}>
      <DialogModal {...props} />
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  dialog: { width: '100%', maxWidth: 330, paddingVertical: spacing.xl },
});
