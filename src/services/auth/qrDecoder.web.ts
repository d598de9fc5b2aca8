// ─── qrDecoder.web ───────────────────────────────────────────────────────────
// Configures expo-camera's decoder with the bundled WebAssembly file. By default it loads that file from a CDN.

import { Asset } from 'expo-asset';
import readerAssetId from 'zxing-wasm/reader/zxing_reader.wasm';

const overrides = { locateFile: (): string => Asset.fromModule(readerAssetId).uri };

export async function prepareQrDecoder(): Promise<void> {
  const { prepareZXingModule, purgeZXingModule } = await import('barcode-detector');
  await prepareZXingModule({ overrides, fireImmediately: true }).catch((error: unknown) => {
    // The library caches a failed load, which would fail every retry.
    purgeZXingModule();
    throw error;
  });
}
