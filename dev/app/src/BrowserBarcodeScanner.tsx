import {
  BarcodeCamera,
  type BarcodeScannerProps,
} from '@derkenar/app/src/services/platform/BarcodeCamera';
import { Asset } from 'expo-asset';
import { lazy, Suspense, type ReactElement } from 'react';
import decoderModule from 'zxing-wasm/reader/zxing_reader.wasm';

const PreparedCamera = lazy(async () => {
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(decoderModule).uri } });
  return { default: BarcodeCamera };
});

/** The app's scanner with a local decoder, which expo-camera would otherwise fetch from a CDN. */
export function BrowserBarcodeScanner(props: BarcodeScannerProps): ReactElement {
  return (
    <Suspense>
      <PreparedCamera {...props} />
    </Suspense>
  );
}
