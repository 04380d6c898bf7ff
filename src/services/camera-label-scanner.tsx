import { type BarcodeType, Camera, CameraView } from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { LabelScanner, LabelScannerPreviewProps } from './label-scanner';

// Retail symbologies are omitted: the 12 digits of a UPC on the box would parse as a MAC address.
const BARCODE_TYPES: BarcodeType[] = ['qr', 'datamatrix', 'code128', 'code39', 'code93', 'pdf417'];

function CameraPreview({ isTorchOn, onScan, onError }: LabelScannerPreviewProps): ReactElement {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: BARCODE_TYPES }}
      // On Android, `data` is ML Kit's display value, which drops the `WIFI:` structure; `raw` keeps it.
      onBarcodeScanned={({ raw, data }) => onScan(raw ?? data)}
      onMountError={onError}
    />
  );
}

export const cameraLabelScanner: LabelScanner = {
  async requestPermission() {
    const { granted } = await Camera.requestCameraPermissionsAsync();
    return granted;
  },
  Preview: CameraPreview,
};
