import { MAX_OCR_PAGES } from '@alcorte/domain/entities/statement';
import { OCR_DPI, recognizePage } from '../../ocr/recognizePage';
import { rankVerdict } from '../check/reconcile';
import { interpretLines, isBankDocument, isMatch, type Interpretation } from '../interpretLines';
import type { Layout } from '../layouts/layout';
import { countBy, maxBy } from '../numbers';
import type { PdfDocument } from '../pdf/document';
import type { PageText } from '../pdf/page';
import { ReadError } from '../readError';
import { buildLines } from '../text/buildLines';
import { measureOverlap, type Word } from '../text/line';
import { repairLetters } from './repairLetters';
import { isLegible, selectOcrPages } from './selectOcrPages';

/** A file whose first pages show nothing of a bank is refused without reading the rest. */
const MAX_UNRELATED_PAGES = 3;
const MIN_TABLE_ROWS = 5;

async function recognizeWords(pdf: PdfDocument, pageIndex: number): Promise<Word[]> {
  const { image, scale } = pdf.renderPage(pageIndex, OCR_DPI);
  return (await recognizePage(image)).map(({ text, confidence, left, right, top, bottom }) => ({
    text: repairLetters(text),
    confidence,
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

/** Two pages with no row after a table of some length: only legal text is left. */
function isPastTables({ document, main }: Interpretation, pageIndex: number): boolean {
  const lastRowPage = document.tables.at(-1)?.body.at(-1)?.line.page ?? Infinity;
  return (main?.rows.length ?? 0) >= MIN_TABLE_ROWS && pageIndex >= lastRowPage + 2;
}

const scoreInterpretation = ({ main }: Interpretation) =>
  main ? rankVerdict(main.verdict) * 1e6 + countBy(main.rows, ({ cents }) => cents) : -1;

/**
 * Reads by OCR the pages that draw more than their text layer holds, in order, and stops once the
 * check passes. Returns `fromText` when OCR does no better.
 */
export async function retryWithOcr(
  pdf: PdfDocument,
  pages: PageText[],
  fromText: Interpretation,
  layouts: readonly Layout[],
): Promise<Interpretation> {
  const pending = selectOcrPages(pdf, pages, fromText.document);
  if (pending.length > MAX_OCR_PAGES && !fromText.main) throw new ReadError('too-many-pages');
  if (pending.length > MAX_OCR_PAGES || pending.length === 0) return fromText;

  // OCR either supplements a valid text layer or replaces a corrupt one.
  const visibleWords = pages.map(({ words, isHidden }) => (isHidden ? [] : words));
  const filledPages = visibleWords.map((words, pageIndex) => buildLines(pageIndex, words));
  const replacedPages = [...filledPages];
  let best: Interpretation = { ...fromText, main: null };
  for (const [position, pageIndex] of pending.entries()) {
    const recognized = await recognizeWords(pdf, pageIndex);
    const words = visibleWords[pageIndex] ?? [];
    const legibleWords = isLegible(words) ? words : [];
    filledPages[pageIndex] = buildLines(
      pageIndex,
      legibleWords,
      omitCoveredWords(recognized, legibleWords),
    );
    replacedPages[pageIndex] = buildLines(pageIndex, [], recognized);
    const supplementedResult = interpretLines(filledPages.flat(), layouts);
    best =
      maxBy(
        [supplementedResult, interpretLines(replacedPages.flat(), layouts), best],
        scoreInterpretation,
      ) ?? best;
    if (isMatch(best) && hasTableEnded(best, pageIndex)) break;
    if (isPastTables(best, pageIndex)) break;
    const isUnrelated = !best.main && !isBankDocument(supplementedResult.document);
    if (isUnrelated && position + 1 >= MAX_UNRELATED_PAGES) break;
  }
  const candidates = pages.some(({ isHidden }) => isHidden) ? [best, fromText] : [fromText, best];
  return maxBy(candidates, scoreInterpretation) ?? best;
}
