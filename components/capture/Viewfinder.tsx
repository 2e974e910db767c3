import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Column, IconButton, radius, Row, spacing, Text, ThemeProvider, useTheme } from '../../design-system';
import { useServices } from '../../providers/services';
import type { ScannerProps } from '../../services/scanner/scanner';

const FRAME_CORNERS_PATH =
  'M2 38V20A18 18 0 0 1 20 2H38 M202 2H220A18 18 0 0 1 238 20V38 M238 112V130A18 18 0 0 1 220 148H202 M38 148H20A18 18 0 0 1 2 130V112';

type ViewfinderProps = Omit<ScannerProps, 'isTorchOn'>;

function ViewfinderContent(scannerProps: ViewfinderProps): ReactElement {
  const { Scanner } = useServices();
  const { colors } = useTheme();
  const [isTorchOn, setIsTorchOn] = useState(false);

  return (
    <View style={[styles.viewfinder, { backgroundColor: colors.page }]}>
      <Scanner isTorchOn={isTorchOn} {...scannerProps} />
      <Column aria-hidden fill align="center" justify="center" style={styles.frame}>
        <Svg width={240} height={150}>
          <Path
            d={FRAME_CORNERS_PATH}
            fill="none"
            stroke={colors.text}
            strokeWidth={4}
            strokeLinecap="round"
          />
        </Svg>
      </Column>
      <Row gap="sm" style={[styles.bar, { backgroundColor: colors.scrim }]}>
        <Text variant="captionStrong" style={styles.hint}>
          Point at a barcode
        </Text>
        <IconButton
          icon={isTorchOn ? 'flashlight-off' : 'flashlight'}
          label={isTorchOn ? 'Turn torch off' : 'Turn torch on'}
          background="card"
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </Row>
    </View>
  );
}

/** The camera preview with its frame and torch. Controls over a camera image are dark in both appearances. */
export function Viewfinder(props: ViewfinderProps): ReactElement {
  return (
    <ThemeProvider scheme="dark">
      <ViewfinderContent {...props} />
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  viewfinder: { flexGrow: 1, minHeight: 300, borderRadius: radius.card, overflow: 'hidden' },
  frame: { pointerEvents: 'none', paddingTop: spacing.xxxl + spacing.xxl },
  bar: { margin: spacing.md, padding: spacing.xs, paddingLeft: spacing.lg, borderRadius: radius.sheet },
  hint: { flex: 1 },
});
