import { CameraView, useCameraPermissions, type BarcodeSettings } from 'expo-camera';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { NativeViews, QrCameraProps } from '@/adapters';

import { ignoreError } from './ignoreError';
import { lifecycle } from './lifecycle';
import { toPermissionStatus } from './permissionStatus';

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr'] };

export function QrCamera({ isTorchOn, onCodeScanned }: QrCameraProps): ReactElement {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={BARCODE_SETTINGS}
      // On Android, `data` is a display form that can omit part of the text.
      onBarcodeScanned={({ raw, data }) => onCodeScanned(raw ?? data)}
    />
  );
}

export const useCameraPermission: NativeViews['useCameraPermission'] = () => {
  const [response, requestResponse, refreshResponse] = useCameraPermissions();
  const status = response ? toPermissionStatus(response) : 'loading';

  // The user may have changed the permission in system settings.
  useEffect(
    () =>
      lifecycle.subscribe((isForeground) => {
        if (isForeground) refreshResponse().catch(ignoreError);
      }),
    [refreshResponse],
  );

  return {
    permission: status === 'denied' ? 'undetermined' : status,
    async requestPermission() {
      await requestResponse();
    },
  };
};
