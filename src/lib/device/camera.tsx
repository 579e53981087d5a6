import { Camera as ExpoCamera, CameraView, type BarcodeSettings } from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getPermissionStatus } from './getPermissionStatus';
import type { Camera, QrScannerProps } from './Services';

const SCANNER_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr'] };

function QrScanner({ onScan }: QrScannerProps): ReactElement {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={({ data }) => onScan(data)}
    />
  );
}

export const camera: Camera = {
  getPermission: async () => getPermissionStatus(await ExpoCamera.getCameraPermissionsAsync()),
  requestPermission: async () => (await ExpoCamera.requestCameraPermissionsAsync()).granted,
  QrScanner,
};
