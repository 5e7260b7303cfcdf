import type { WrappedPdfiumModule } from '@embedpdf/pdfium';
import type { PageImage } from '../../ocr/recognizePage';
import { ReadError } from '../readError';
import type { Word } from '../text/line';
import { extractWords, type Box, type TextLayer } from './words';

const PASSWORD_ERROR = 4;
const IMAGE_OBJECT = 3;
const FORM_OBJECT = 5;
const WHITE = 0xffffffff;
const MAX_RENDER_PIXELS = 6_000_000;
const SCRATCH_BYTES = 16;

export interface PdfDocument {
  pageCount: number;
  readWords(pageIndex: number): Word[];
  /** How many objects the page draws, how many are images, and the share of it that they cover. */
  measureGraphics(pageIndex: number): { objectCount: number; imageCount: number; coverage: number };
  /** `scale` is in pixels a point. */
  renderPage(pageIndex: number, dpi: number): { image: PageImage; scale: number };
  close(): void;
}

/** The package omits Emscripten's heap views from its types. */
type Pdfium = WrappedPdfiumModule & {
  pdfium: { HEAPU8: Uint8Array; HEAPF32: Float32Array; HEAPF64: Float64Array };
};

let pdfiumPromise: Promise<Pdfium> | undefined;

async function loadPdfium(): Promise<Pdfium> {
  const { init } = await import('@embedpdf/pdfium');
  const api = await init({});
  api.PDFiumExt_Init();
  return api as Pdfium;
}

/** A WebAssembly trap leaves the heap in an unknown state, so the next file gets a new instance. */
export function discardPdfium(): void {
  pdfiumPromise = undefined;
}

/** The only module that calls PDFium's C API. The caller must `close` the document. */
export async function openPdf(bytes: Uint8Array, password = ''): Promise<PdfDocument> {
  const api = await (pdfiumPromise ??= loadPdfium());
  const runtime = api.pdfium;
  // One allocation holds the out-parameters of every call, then the file.
  const scratch = runtime.wasmExports.malloc(SCRATCH_BYTES + bytes.length);
  const file = scratch + SCRATCH_BYTES;
  runtime.HEAPU8.set(bytes, file);
  const freeFile = () => {
    runtime.HEAPU8.fill(0, file, file + bytes.length);
    runtime.wasmExports.free(scratch);
  };

  const document = api.FPDF_LoadMemDocument(file, bytes.length, password);
  if (!document) {
    const isLocked = api.FPDF_GetLastError() === PASSWORD_ERROR;
    freeFile();
    if (!isLocked) throw new ReadError('damaged');
    throw new ReadError(password ? 'wrong-password' : 'password');
  }

  const readFloat = (index: number) => runtime.HEAPF32[scratch / 4 + index] ?? 0;
  const readDouble = (index: number) => runtime.HEAPF64[scratch / 8 + index] ?? 0;
  const readBox = (): Box => ({
    left: readFloat(0),
    top: readFloat(1),
    right: readFloat(2),
    bottom: readFloat(3),
  });

  function withPage<Result>(pageIndex: number, use: (page: number) => Result): Result {
    const page = api.FPDF_LoadPage(document, pageIndex);
    if (!page) throw new ReadError('damaged');
    try {
      return use(page);
    } finally {
      api.FPDF_ClosePage(page);
    }
  }

  function createTextLayer(page: number, textPage: number): TextLayer {
    const codes = new Uint16Array(Math.max(0, api.FPDFText_CountChars(textPage)));
    for (let index = 0; index < codes.length; index++) {
      codes[index] = api.FPDFText_GetUnicode(textPage, index);
    }
    api.FPDF_GetPageBoundingBox(page, scratch);
    return {
      codes,
      cropBox: readBox(),
      getAngle: (index) => api.FPDFText_GetCharAngle(textPage, index),
      getBox(index) {
        api.FPDFText_GetLooseCharBox(textPage, index, scratch);
        return readBox();
      },
      getOrigin(index) {
        api.FPDFText_GetCharOrigin(textPage, index, scratch, scratch + 8);
        return { x: readDouble(0), y: readDouble(1) };
      },
    };
  }

  function readWords(page: number): Word[] {
    const textPage = api.FPDFText_LoadPage(page);
    try {
      return extractWords(createTextLayer(page, textPage));
    } finally {
      api.FPDFText_ClosePage(textPage);
    }
  }

  function measureGraphics(page: number) {
    const objectCount = api.FPDFPage_CountObjects(page);
    let imageCount = 0;
    let imageArea = 0;
    for (let index = 0; index < objectCount; index++) {
      const object = api.FPDFPage_GetObject(page, index);
      if (![IMAGE_OBJECT, FORM_OBJECT].includes(api.FPDFPageObj_GetType(object))) continue;
      api.FPDFPageObj_GetBounds(object, scratch, scratch + 12, scratch + 8, scratch + 4);
      const { left, top, right, bottom } = readBox();
      imageCount++;
      imageArea += (right - left) * (top - bottom);
    }
    const pageArea = api.FPDF_GetPageWidthF(page) * api.FPDF_GetPageHeightF(page);
    return { objectCount, imageCount, coverage: imageArea / pageArea };
  }

  function renderPage(page: number, dpi: number) {
    const [pageWidth, pageHeight] = [api.FPDF_GetPageWidthF(page), api.FPDF_GetPageHeightF(page)];
    const scale = Math.min(dpi / 72, Math.sqrt(MAX_RENDER_PIXELS / (pageWidth * pageHeight)));
    const [width, height] = [Math.ceil(pageWidth * scale), Math.ceil(pageHeight * scale)];
    const bitmap = api.FPDFBitmap_Create(width, height, 0);
    if (!bitmap) throw new ReadError('damaged');
    try {
      api.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, WHITE);
      api.FPDF_RenderPageBitmap(bitmap, page, 0, 0, width, height, 0, 0);
      const pixels = api.FPDFBitmap_GetBuffer(bitmap);
      const data = runtime.HEAPU8.slice(pixels, pixels + width * height * 4);
      return { image: { data, width, height, channels: 4 as const }, scale };
    } finally {
      api.FPDFBitmap_Destroy(bitmap);
    }
  }

  return {
    pageCount: api.FPDF_GetPageCount(document),
    readWords: (pageIndex) => withPage(pageIndex, readWords),
    measureGraphics: (pageIndex) => withPage(pageIndex, measureGraphics),
    renderPage: (pageIndex, dpi) => withPage(pageIndex, (page) => renderPage(page, dpi)),
    close() {
      api.FPDF_CloseDocument(document);
      freeFile();
    },
  };
}
