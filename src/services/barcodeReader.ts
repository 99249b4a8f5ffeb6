import type { BarcodePoint, BarcodeSize } from 'expo-camera';

/** A phone's camera reads barcodes by itself. Only the web has a reader to prepare. */
export function prepareBarcodeReader(): void {}

/** A point that the camera reports, as shares of its view's width and height. */
export function placeInView({ x, y }: BarcodePoint, view: BarcodeSize): BarcodePoint {
  return { x: x / view.width, y: y / view.height };
}
