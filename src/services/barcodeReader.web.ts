import { prepareZXingModule } from 'barcode-detector';
import readerAddress from 'zxing-wasm/reader/zxing_reader.wasm';

/** Left alone, the reader would fetch its WebAssembly from a third party. */
export function prepareBarcodeReader(): void {
  prepareZXingModule({ overrides: { locateFile: () => readerAddress } });
}
