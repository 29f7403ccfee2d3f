import { prepareZXingModule } from 'barcode-detector';
import { Asset } from 'expo-asset';
import readerWasm from 'zxing-wasm/reader/zxing_reader.wasm';

const OVERRIDES = { locateFile: () => Asset.fromModule(readerWasm).uri };

/** Left alone, expo-camera's reader would fetch its WebAssembly from a CDN. */
export function prepareBarcodeReader() {
  prepareZXingModule({ overrides: OVERRIDES });
}
