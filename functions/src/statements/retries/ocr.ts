import { MAX_OCR_PAGES } from '@alcorte/domain/entities/statement';
import { OCR_DPI, recognizePage } from '../../ocr/recognizePage';
import { rankVerdict } from '../check/reconcile';
import { interpretLines, isBankDocument, isMatch, type Interpretation } from '../interpretLines';
import type { Layout } from '../layouts/layout';
import { countBy, maxBy } from '../numbers';
import type { PdfDocument } from '../pdf/document';
import { ReadError } from '../readError';
import { buildLines } from '../text/buildLines';
import { measureOverlap, type Word } from '../text/line';

const COMMON_WORD =
  /^(de|del|la|el|en|por|que|al|the|of|fecha|saldo|total|pago|cuenta|\$?[\d,]+\.\d\d)$/i;
const MIN_COMMON_WORD_SHARE = 0.04;
const MIN_TEXT_WORDS = 25;
/** Letters drawn as images or outlines take many objects; a logo takes a few. */
const MIN_LETTER_IMAGES = 8;
const MIN_OUTLINE_OBJECTS = 100;
const MIN_SCAN_COVERAGE = 0.3;
/** A file whose first pages show nothing of a bank is refused without reading the rest. */
const MAX_UNRELATED_PAGES = 3;

const isLegible = (words: Word[]) =>
  countBy(words, ({ text }) => COMMON_WORD.test(text)) > words.length * MIN_COMMON_WORD_SHARE;

/** Pages with a row that has dates and nothing else: its text is drawn, not written. */
function findPagesWithBlankRows({ document }: Interpretation): Set<number> {
  const blankRows = document.tables
    .flatMap(({ body }) => body)
    .filter(({ line, dates }) => dates?.posting && dates.lastWord === line.words.length - 1);
  return new Set(blankRows.map(({ line }) => line.page));
}

function hasUnreadContent(pdf: PdfDocument, pageIndex: number, words: Word[]): boolean {
  if (words.length >= MIN_TEXT_WORDS && !isLegible(words)) return true;
  const { objectCount, imageCount, coverage } = pdf.measureGraphics(pageIndex);
  if (imageCount >= MIN_LETTER_IMAGES || coverage > MIN_SCAN_COVERAGE) return true;
  return words.length < MIN_TEXT_WORDS && objectCount >= MIN_OUTLINE_OBJECTS;
}

async function recognizeWords(pdf: PdfDocument, pageIndex: number): Promise<Word[]> {
  const { image, scale } = pdf.renderPage(pageIndex, OCR_DPI);
  return (await recognizePage(image)).map(({ text, left, right, top, bottom }) => ({
    text,
    left: left / scale,
    right: right / scale,
    y: (top + (bottom - top) * 0.8) / scale,
    size: (bottom - top) / scale,
  }));
}

function omitCoveredWords(recognized: Word[], textWords: Word[]): Word[] {
  const isCovered = (word: Word) =>
    textWords.some(
      (text) => Math.abs(text.y - word.y) < text.size * 0.6 && measureOverlap(text, word) > 0,
    );
  return recognized.filter((word) => !isCovered(word));
}

/** The last row's details can run on to the next page, unless a total follows it. */
function hasTableEnded({ document, main }: Interpretation, pageIndex: number): boolean {
  const lastLine = main?.tables.at(-1)?.body.at(-1)?.line;
  if (lastLine?.page !== pageIndex) return true;
  return document.figures.some(({ line }) => line.page === pageIndex && line.y > lastLine.y);
}

const scoreInterpretation = ({ main }: Interpretation) =>
  main ? rankVerdict(main.verdict) * 1e6 + countBy(main.rows, ({ cents }) => cents) : -1;

/**
 * Reads by OCR the pages that draw more than their text layer holds, in order, and stops once the
 * check passes. Returns `fromText` when OCR does no better.
 */
export async function retryWithOcr(
  pdf: PdfDocument,
  textPages: Word[][],
  fromText: Interpretation,
  layouts: readonly Layout[],
): Promise<Interpretation> {
  const pagesWithBlankRows = findPagesWithBlankRows(fromText);
  const pending = [...textPages.entries()].filter(
    ([pageIndex, words]) =>
      pagesWithBlankRows.has(pageIndex) || hasUnreadContent(pdf, pageIndex, words),
  );
  if (pending.length > MAX_OCR_PAGES && !fromText.main) throw new ReadError('too-many-pages');
  if (pending.length > MAX_OCR_PAGES || pending.length === 0) return fromText;

  // OCR either fills the holes of a sound text layer or replaces a faulty one.
  const filledPages = textPages.map((words, pageIndex) => buildLines(pageIndex, words));
  const replacedPages = [...filledPages];
  let best = fromText;
  for (const [position, [pageIndex, words]] of pending.entries()) {
    const recognized = await recognizeWords(pdf, pageIndex);
    const kept = isLegible(words) ? words : [];
    filledPages[pageIndex] = buildLines(pageIndex, kept, omitCoveredWords(recognized, kept));
    replacedPages[pageIndex] = buildLines(pageIndex, [], recognized);
    const filled = interpretLines(filledPages.flat(), layouts);
    const replaced = interpretLines(replacedPages.flat(), layouts);
    best = maxBy([fromText, filled, replaced, best], scoreInterpretation) ?? best;
    if (isMatch(best) && hasTableEnded(best, pageIndex)) break;
    if (position + 1 >= MAX_UNRELATED_PAGES && !best.main && !isBankDocument(filled.document))
      break;
  }
  return best;
}
