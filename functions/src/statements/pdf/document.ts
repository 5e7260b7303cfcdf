import { ReadError } from '../readError';
import {
  countUnmappedCharacters,
  measureGraphics,
  readText,
  renderPage,
  type PageGraphics,
  type PageText,
  type RenderedPage,
} from './page';
import { loadPdfium, type Pdfium } from './pdfium';

const PASSWORD_ERROR = 4;

/** The reader's only view of PDFium: no handle or address leaves this directory. */
export interface PdfDocument {
  pageCount: number;
  readText(pageIndex: number): PageText;
  countUnmappedCharacters(pageIndex: number): number;
  measureGraphics(pageIndex: number): PageGraphics;
  renderPage(pageIndex: number, dpi: number): RenderedPage;
  close(): void;
}

/** The caller must `close` the document. */
export async function openPdf(bytes: Uint8Array, password = ''): Promise<PdfDocument> {
  const pdfium = await loadPdfium();
  const { api } = pdfium;
  const file = api.pdfium.wasmExports.malloc(bytes.length);
  api.pdfium.HEAPU8.set(bytes, file);
  const freeFile = () => {
    api.pdfium.HEAPU8.fill(0, file, file + bytes.length);
    api.pdfium.wasmExports.free(file);
  };

  // A file that needs no password opens even when the caller gives one.
  const document =
    api.FPDF_LoadMemDocument(file, bytes.length, '') ||
    api.FPDF_LoadMemDocument(file, bytes.length, password) ||
    // The password is often an RFC, which people also type in lower case or paste with spaces.
    api.FPDF_LoadMemDocument(file, bytes.length, password.replace(/\s/g, '').toUpperCase());
  if (!document) {
    const isLocked = api.FPDF_GetLastError() === PASSWORD_ERROR;
    freeFile();
    if (!isLocked) throw new ReadError('damaged');
    throw new ReadError(password ? 'wrong-password' : 'password');
  }

  function withPage<Result>(pageIndex: number, use: (pdfium: Pdfium, page: number) => Result) {
    const page = api.FPDF_LoadPage(document, pageIndex);
    if (!page) throw new ReadError('damaged');
    try {
      return use(pdfium, page);
    } finally {
      api.FPDF_ClosePage(page);
    }
  }

  return {
    pageCount: api.FPDF_GetPageCount(document),
    readText: (pageIndex) => withPage(pageIndex, readText),
    countUnmappedCharacters: (pageIndex) => withPage(pageIndex, countUnmappedCharacters),
    measureGraphics: (pageIndex) => withPage(pageIndex, measureGraphics),
    renderPage: (pageIndex, dpi) => withPage(pageIndex, (_, page) => renderPage(pdfium, page, dpi)),
    close() {
      api.FPDF_CloseDocument(document);
      freeFile();
    },
  };
}
