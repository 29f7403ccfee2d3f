/** Android and iOS read barcodes themselves. */
export function prepareBarcodeReader() {}
