import type { PageImage } from '../../ocr/recognizePage';
import { ReadError } from '../readError';
import type { Word } from '../text/line';
import type { Pdfium } from './pdfium';
import { extractWords } from './words';

export interface PageText {
  words: Word[];
  /** The text is invisible: a scanner's OCR layer over an image. */
  isHidden: boolean;
}

export interface PageGraphics {
  objectCount: number;
  imageCount: number;
  /** The share of the page that images, or forms that may hold them, cover. */
  coverage: number;
}

export interface RenderedPage {
  image: PageImage;
  /** Pixels per point. */
  scale: number;
}

const IMAGE_OBJECT = 3;
const FORM_OBJECT = 5;
const INVISIBLE_TEXT = 3;
const WHITE = 0xffffffff;
const MAX_RENDER_PIXELS = 6_000_000;
/** Several times what a page of small print holds. */
const MAX_PAGE_CHARACTERS = 60_000;

function withTextPage<Result>(
  { api }: Pdfium,
  page: number,
  use: (textPage: number, characterCount: number) => Result,
): Result {
  const textPage = api.FPDFText_LoadPage(page);
  if (!textPage) throw new ReadError('damaged');
  try {
    const characterCount = api.FPDFText_CountChars(textPage);
    if (characterCount > MAX_PAGE_CHARACTERS) throw new ReadError('too-many-pages');
    return use(textPage, characterCount);
  } finally {
    api.FPDFText_ClosePage(textPage);
  }
}

function isInvisible({ api, scratch }: Pdfium, textPage: number, index: number): boolean {
  const renderMode = api.FPDFTextObj_GetTextRenderMode(api.FPDFText_GetTextObject(textPage, index));
  const alpha = scratch + 12;
  const hasColour = api.FPDFText_GetFillColor(textPage, index, scratch, scratch, scratch, alpha);
  return renderMode === INVISIBLE_TEXT || (hasColour && api.pdfium.HEAPU8[alpha] === 0);
}

export function readText(pdfium: Pdfium, page: number): PageText {
  const { api, scratch, readBox, readPoint } = pdfium;
  const { wasmExports } = api.pdfium;
  return withTextPage(pdfium, page, (textPage, characterCount) => {
    const codes = new Uint16Array(characterCount);
    for (let index = 0; index < characterCount; index++) {
      codes[index] = wasmExports.FPDFText_GetUnicode(textPage, index);
    }
    api.FPDF_GetPageBoundingBox(page, scratch);
    const words = extractWords({
      codes,
      cropBox: readBox(),
      getAngle: (index) => wasmExports.FPDFText_GetCharAngle(textPage, index),
      getBox(index) {
        wasmExports.FPDFText_GetLooseCharBox(textPage, index, scratch);
        return readBox();
      },
      getOrigin(index) {
        wasmExports.FPDFText_GetCharOrigin(textPage, index, scratch, scratch + 8);
        return readPoint();
      },
    });
    const middle = codes.findIndex((code, index) => index >= characterCount / 2 && code > 0x20);
    return { words, isHidden: middle >= 0 && isInvisible(pdfium, textPage, middle) };
  });
}

/** Counts the characters in fonts that have no glyph-to-Unicode mapping. */
export function countUnmappedCharacters(pdfium: Pdfium, page: number): number {
  return withTextPage(pdfium, page, (textPage, characterCount) => {
    let count = 0;
    for (let index = 0; index < characterCount; index++) {
      if (pdfium.api.FPDFText_HasUnicodeMapError(textPage, index) === 1) count++;
    }
    return count;
  });
}

export function measureGraphics({ api, scratch, readBox }: Pdfium, page: number): PageGraphics {
  const objectCount = api.FPDFPage_CountObjects(page);
  let imageCount = 0;
  let coveredArea = 0;
  for (let index = 0; index < objectCount; index++) {
    const object = api.FPDFPage_GetObject(page, index);
    const type = api.FPDFPageObj_GetType(object);
    if (type === IMAGE_OBJECT) imageCount++;
    else if (type !== FORM_OBJECT) continue;
    api.FPDFPageObj_GetBounds(object, scratch, scratch + 12, scratch + 8, scratch + 4);
    const { left, top, right, bottom } = readBox();
    coveredArea += (right - left) * (top - bottom);
  }
  const pageArea = api.FPDF_GetPageWidthF(page) * api.FPDF_GetPageHeightF(page);
  return { objectCount, imageCount, coverage: coveredArea / pageArea };
}

export function renderPage({ api }: Pdfium, page: number, dpi: number): RenderedPage {
  const [pageWidth, pageHeight] = [api.FPDF_GetPageWidthF(page), api.FPDF_GetPageHeightF(page)];
  const scale = Math.min(dpi / 72, Math.sqrt(MAX_RENDER_PIXELS / (pageWidth * pageHeight)));
  const [width, height] = [Math.ceil(pageWidth * scale), Math.ceil(pageHeight * scale)];
  const bitmap = api.FPDFBitmap_Create(width, height, 0);
  if (!bitmap) throw new ReadError('damaged');
  try {
    api.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, WHITE);
    api.FPDF_RenderPageBitmap(bitmap, page, 0, 0, width, height, 0, 0);
    const pixels = api.FPDFBitmap_GetBuffer(bitmap);
    const data = api.pdfium.HEAPU8.slice(pixels, pixels + width * height * 4);
    return { image: { data, width, height, channels: 4 }, scale };
  } finally {
    api.FPDFBitmap_Destroy(bitmap);
  }
}
