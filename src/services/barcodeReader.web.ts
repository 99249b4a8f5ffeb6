import { prepareZXingModule } from 'barcode-detector';
import type { BarcodePoint } from 'expo-camera';
import readerAddress from 'zxing-wasm/reader/zxing_reader.wasm';

/** Left alone, the reader would fetch its WebAssembly from a third party. */
export function prepareBarcodeReader(): void {
  prepareZXingModule({ overrides: { locateFile: () => readerAddress } });
}

/** expo-camera scales a point by the wrong sides here, and forgets that the picture is cropped to fill the view. */
export function placeInView({ x, y }: BarcodePoint): BarcodePoint {
  const video = document.querySelector('video');
  // A last read can arrive after the camera is gone.
  if (!video) return { x: 0, y: 0 };
  const { videoWidth, videoHeight, clientWidth, clientHeight } = video;
  const inPicture = { x: (x * videoWidth) / clientHeight, y: (y * clientWidth) / videoHeight };
  const scale = Math.max(clientWidth / videoWidth, clientHeight / videoHeight);
  return {
    x: 0.5 + ((inPicture.x - videoWidth / 2) * scale) / clientWidth,
    y: 0.5 + ((inPicture.y - videoHeight / 2) * scale) / clientHeight,
  };
}
