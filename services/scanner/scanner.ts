import type { BarcodeInput } from '../../domain/products/barcode';

/** A scanner is a camera preview that fills its parent. It needs the camera permission. */
export interface ScannerProps {
  isTorchOn: boolean;
  /** Called repeatedly while a code is in view. */
  onScan: (input: BarcodeInput) => void;
  /** Called when the camera cannot start. */
  onError: () => void;
}
