import type { StatementDocument } from '../analyzeDocument';
import { countBy } from '../numbers';
import type { PdfDocument } from '../pdf/document';
import type { PageText } from '../pdf/page';
import type { Word } from '../text/line';

const COMMON_WORD =
  /^(de|del|la|el|en|por|que|al|the|of|fecha|saldo|total|pago|cuenta|[$+-]*[\d,]+\.\d\d)$/i;
const MIN_COMMON_WORD_SHARE = 0.04;
/** The minimum word count for measuring legibility. */
const MIN_TEXT_WORDS = 40;
/** Letters drawn as images or outlines take many objects; a logo takes a few. */
const MIN_LETTER_IMAGES = 8;
const MIN_OUTLINE_OBJECTS = 100;
const MIN_SCAN_COVERAGE = 0.3;
const MIN_UNMAPPED_CHARACTERS = 200;

export const isLegible = (words: Word[]): boolean =>
  countBy(words, ({ text }) => COMMON_WORD.test(text)) > words.length * MIN_COMMON_WORD_SHARE;

/** The indexes of the pages that may show rows or figures that their text layer lacks. */
export function selectOcrPages(
  pdf: PdfDocument,
  pages: PageText[],
  { tables }: StatementDocument,
): number[] {
  const rows = tables.flatMap(({ body }) => body).filter(({ dates }) => dates);
  const rowPages = new Set(rows.map(({ line }) => line.page));
  // A row with only two dates has its other cells drawn as graphics, outside the text layer.
  const blankRows = rows.filter(
    ({ line, dates }) => dates?.posting && dates.lastWord === line.words.length - 1,
  );

  const isScan = countBy(pages, ({ words }) => words.length === 0) > 1;

  function needsOcr({ words, isHidden }: PageText, pageIndex: number): boolean {
    const hasText = words.length >= MIN_TEXT_WORDS;
    const hasRows = rowPages.has(pageIndex);
    if (isHidden || blankRows.some(({ line }) => line.page === pageIndex)) return true;
    if (hasText && !hasRows && !isLegible(words)) return true;
    const { objectCount, imageCount, coverage } = pdf.measureGraphics(pageIndex);
    if (hasRows) return imageCount >= MIN_LETTER_IMAGES || (isScan && coverage > MIN_SCAN_COVERAGE);
    if (hasText)
      return pdf.countUnmappedCharacters(pageIndex) >= MIN_UNMAPPED_CHARACTERS && rows.length === 0;
    return (
      imageCount >= MIN_LETTER_IMAGES ||
      coverage > MIN_SCAN_COVERAGE ||
      objectCount >= MIN_OUTLINE_OBJECTS
    );
  }
  return pages.flatMap((page, pageIndex) => (needsOcr(page, pageIndex) ? pageIndex : []));
}
