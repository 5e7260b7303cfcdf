import type { WrappedPdfiumModule } from '@embedpdf/pdfium';
import type { Box } from './words';

/** Called for every character or word, where the package's `cwrap` costs more than the call. */
interface CharacterExports {
  FPDFText_GetUnicode(textPage: number, index: number): number;
  FPDFText_GetCharAngle(textPage: number, index: number): number;
  FPDFText_GetLooseCharBox(textPage: number, index: number, box: number): number;
  FPDFText_GetCharOrigin(textPage: number, index: number, x: number, y: number): number;
}

/** The package's types omit Emscripten's heap views, and all of `wasmExports` but two. */
type Api = WrappedPdfiumModule & {
  pdfium: {
    HEAPU8: Uint8Array;
    HEAPF32: Float32Array;
    HEAPF64: Float64Array;
    wasmExports: CharacterExports;
  };
};

export interface Pdfium {
  api: Api;
  /** The address of 16 bytes that receive the out-parameters of any one call. */
  scratch: number;
  /** `scratch` as four floats. */
  readBox: () => Box;
  /** `scratch` as two doubles. */
  readPoint: () => { x: number; y: number };
}

async function createPdfium(): Promise<Pdfium> {
  const { init } = await import('@embedpdf/pdfium');
  const api = (await init({})) as Api;
  api.PDFiumExt_Init();
  const scratch = api.pdfium.wasmExports.malloc(16);
  // The heap views are replaced whenever memory grows, so they are never kept.
  const readFloat = (index: number) => api.pdfium.HEAPF32[scratch / 4 + index] ?? 0;
  const readDouble = (index: number) => api.pdfium.HEAPF64[scratch / 8 + index] ?? 0;
  return {
    api,
    scratch,
    readBox: () => ({
      left: readFloat(0),
      top: readFloat(1),
      right: readFloat(2),
      bottom: readFloat(3),
    }),
    readPoint: () => ({ x: readDouble(0), y: readDouble(1) }),
  };
}

let instance: Promise<Pdfium> | undefined;

export const loadPdfium = (): Promise<Pdfium> => (instance ??= createPdfium());

/** A WebAssembly trap leaves the heap in an unknown state, so the next file gets a new instance. */
export function discardPdfium(): void {
  instance = undefined;
}
