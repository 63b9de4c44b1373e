import { BarcodeDetector, prepareZXingModule } from 'barcode-detector/ponyfill';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';

export type CodeReader = (video: HTMLVideoElement) => Promise<string | null>;

// Without this the library fetches its WebAssembly from a CDN.
const overrides = { locateFile: (): string => wasmUrl };

export async function openCodeReader(): Promise<CodeReader> {
  await prepareZXingModule({ overrides, fireImmediately: true });
  const detector = new BarcodeDetector({
    // Plain "code_39" guesses at the extended set, and reads a serial's "/A" as "!".
    formats: ['qr_code', 'data_matrix', 'code_128', 'code_39_standard'],
  });
  return async video => {
    if (video.readyState < video.HAVE_CURRENT_DATA) {
      return null;
    }
    const [code] = await detector.detect(video);
    return code?.rawValue ?? null;
  };
}
