import { CameraView, type BarcodeSettings } from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ScannerProps } from './scanner';

const FOOD_BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e'] };

export function ExpoScanner({ isTorchOn, onScan, onError }: ScannerProps): ReactElement {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={FOOD_BARCODE_SETTINGS}
      onBarcodeScanned={({ data, type }) => onScan({ barcode: data, barcodeType: type })}
      onMountError={onError}
    />
  );
}
