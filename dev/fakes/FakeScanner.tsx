import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, Row, spacing } from '../../design-system';
import type { ScannerProps } from '../../services/scanner/scanner';
import { SAMPLE_PRODUCTS } from './products';

/** Offers sample codes to tap in place of a camera preview. */
export function FakeScanner({ isTorchOn, onScan }: ScannerProps): ReactElement {
  return (
    <View style={[styles.preview, isTorchOn && styles.litPreview]}>
      <Row gap="sm" justify="center" wrap>
        {SAMPLE_PRODUCTS.map(({ label, barcode }) => (
          <Chip
            key={barcode}
            label={label}
            aria-label={`Scan sample: ${label}`}
            onPress={() => onScan({ barcode, barcodeType: 'ean13' })}
          />
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    ...StyleSheet.absoluteFill,
    padding: spacing.md,
    backgroundColor: '#2B2A26',
  },
  litPreview: { backgroundColor: '#5C584D' },
});
