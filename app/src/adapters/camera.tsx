import { Camera as ExpoCamera, CameraView } from 'expo-camera';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Camera, ViewfinderProps } from '../ports/camera';

export const camera: Camera = {
  getAccess: async () => (await ExpoCamera.getCameraPermissionsAsync()).status,
  askForAccess: async () => (await ExpoCamera.requestCameraPermissionsAsync()).status,
  Viewfinder,
};

function Viewfinder({ onScan, onFailure }: ViewfinderProps): ReactNode {
  return (
    <CameraView
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onFailure}
      style={StyleSheet.absoluteFill}
    />
  );
}
