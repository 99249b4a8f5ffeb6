import { CameraView, type BarcodeSettings } from 'expo-camera';
import { useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

const SHOP_CODES: BarcodeSettings = { barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e'] };

interface BarcodeCameraProps {
  hasTorch: boolean;
  /** Must keep its identity: on the web the camera calls the first one that it was given. */
  onCode: (code: string) => void;
  onBroken: () => void;
}

export function BarcodeCamera({ hasTorch, onCode, onBroken }: BarcodeCameraProps): ReactNode {
  // A phone restarts its preview when the handler comes or goes, so it is always there and ignores early reads.
  const isReady = useRef(false);
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={hasTorch}
      barcodeScannerSettings={SHOP_CODES}
      onCameraReady={() => {
        isReady.current = true;
      }}
      onMountError={onBroken}
      onBarcodeScanned={({ data }) => isReady.current && onCode(data)}
    />
  );
}
