import type { BarcodeBounds, BarcodeSize, CameraViewProps } from 'expo-camera';
import { useRef } from 'react';
import { FRAME } from '@/constants/scanner';
import { placeInView } from '@/src/services/barcodeReader';

type CameraHandlers = Pick<CameraViewProps, 'onLayout' | 'onCameraReady' | 'onBarcodeScanned'>;

/** The middle decides, since iOS reports only the thin line along which it read the code. */
function isInFrame({ origin, size }: BarcodeBounds, view: BarcodeSize): boolean {
  // A camera that does not say where it read must still be able to scan.
  if (size.width === 0 && size.height === 0) return true;
  const { x, y } = placeInView({ x: origin.x + size.width / 2, y: origin.y + size.height / 2 }, view);
  return Math.abs(x - 0.5) <= FRAME.width / 2 && y >= FRAME.top && y <= FRAME.top + FRAME.height;
}

/** A camera reads its whole picture. These handlers pass on only the codes inside the frame. */
export function useFramedCodes(onCode: (code: string) => void): CameraHandlers {
  const view = useRef<BarcodeSize>({ width: 0, height: 0 });
  // A phone restarts its preview when the handler comes or goes, so it is always there and ignores early reads.
  const isReady = useRef(false);
  return {
    onLayout: ({ nativeEvent }) => {
      view.current = nativeEvent.layout;
    },
    onCameraReady: () => {
      isReady.current = true;
    },
    onBarcodeScanned: ({ data, bounds }) => {
      if (isReady.current && isInFrame(bounds, view.current)) onCode(data);
    },
  };
}
