import { CameraView, type BarcodeSettings } from 'expo-camera';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

const SHOP_CODES: BarcodeSettings = { barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e'] };

interface BarcodeCameraProps {
  hasTorch: boolean;
  /** Must keep its identity: on the web the camera calls the first one that it was given. */
  onCode: (code: string) => void;
  onBroken: () => void;
}

export function BarcodeCamera({ hasTorch, onCode, onBroken }: BarcodeCameraProps): ReactNode {
  const [isReady, setIsReady] = useState(false);
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={hasTorch}
      barcodeScannerSettings={SHOP_CODES}
      onCameraReady={() => setIsReady(true)}
      onMountError={onBroken}
      onBarcodeScanned={isReady ? ({ data }) => onCode(data) : undefined}
    />
  );
}
