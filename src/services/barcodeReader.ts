/** A phone's camera reads barcodes by itself. Only the web has a reader to prepare. */
export function prepareBarcodeReader(): void {}
