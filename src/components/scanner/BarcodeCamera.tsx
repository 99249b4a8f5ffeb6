import { CameraView, type BarcodeSettings } from 'expo-camera';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useFramedCodes } from '@/src/hooks/useFramedCodes';

const SHOP_CODES: BarcodeSettings = { barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e'] };
/**
 * A Pro iPhone cannot focus nearer than about 20 cm, and a little zoom makes the shopper hold it farther away.
 * iOS raises its largest zoom to this power: 16× gives 1.4×, and 128× gives 1.8×.
 */
const ZOOM = Platform.OS === 'ios' ? 0.12 : 0;

interface BarcodeCameraProps {
  hasTorch: boolean;
  /** Must keep its identity: on the web the camera calls the first one that it was given. */
  onCode: (code: string) => void;
  onBroken: () => void;
}

export function BarcodeCamera({ hasTorch, onCode, onBroken }: BarcodeCameraProps): ReactNode {
  const handlers = useFramedCodes(onCode);
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      zoom={ZOOM}
      enableTorch={hasTorch}
      barcodeScannerSettings={SHOP_CODES}
      onMountError={onBroken}
      {...handlers}
    />
  );
}
