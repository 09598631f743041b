import { CameraView, type BarcodeSettings } from 'expo-camera';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

// Other retail formats are read too, so that the app can say that they are not ISBNs.
const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ['ean13', 'ean8', 'upc_a'] };

export interface BarcodeScannerProps {
  isTorchOn: boolean;
  /** Called repeatedly while a barcode is in view. */
  onScan: (code: string) => void;
  onFailure: () => void;
}

/** A camera preview that fills its parent. Mount it only with the camera permission. */
export function BarcodeCamera({ isTorchOn, onScan, onFailure }: BarcodeScannerProps): ReactElement {
  // In a browser, expo-camera keeps calling the first `onBarcodeScanned` that it received.
  const onScanRef = useRef(onScan);
  useEffect(() => {
    onScanRef.current = onScan;
  });
  return (
    <CameraView
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={({ data }) => onScanRef.current(data)}
      onMountError={onFailure}
      style={StyleSheet.absoluteFill}
    />
  );
}
