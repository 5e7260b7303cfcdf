import { groupCells, hasAmountCell, measureLeading, type Line, type Span } from '../text/line';
import type { RowDates } from './rowDates';

// Distances between baselines, in type heights.
const TIGHT_LEADING = 1.7;
const UNALIGNED_LEADING = 1.9;
const TITLE_LEADING = 2.6;
const MAX_TEXT_LEADING = 4;
const MAX_ROW_LEADING = 5.5;

const MIN_PARAGRAPH_LENGTH = 70;
const MAX_WORD_GAP = 1.2;

const getCentre = ({ left, right }: Span) => (left + right) / 2;

const isParagraph = ({ folded, words, size }: Line) =>
  folded.length >= MIN_PARAGRAPH_LENGTH &&
  words.every(({ left }, index) => left - (words[index - 1]?.right ?? left) < size * MAX_WORD_GAP);

const isCentredUnder = (above: Line, line: Line) =>
  groupCells(above.words, above.size).some(
    (cell) => /\p{L}{4}/u.test(cell.text) && Math.abs(getCentre(cell) - getCentre(line)) < 1,
  );

/** `above` holds the text and the amount of a row whose date stands alone on `dateLine`. */
export const isRowAboveDate = (above: Line, dateLine: Line): boolean =>
  hasAmountCell(above) &&
  !dateLine.folded.includes('\t') &&
  Math.abs(above.left - dateLine.left) < 1.5 &&
  measureLeading(above, dateLine) < TIGHT_LEADING;

/** The geometry of an open table's lines, which tells whether an undated line continues it. */
export class ContinuationTracker {
  lastLine: Line | null = null;
  /** The last row has its date and no amount yet. */
  awaitsAmount = false;
  private dateSpan: Span | null = null;
  private tableLeft = Infinity;
  /** Where the table's text cells start, rounded to points. */
  private readonly textLefts = new Set<number>();

  addLine(line: Line, dates: RowDates | null): void {
    this.lastLine = line;
    this.dateSpan = dates ?? this.dateSpan;
    this.tableLeft = Math.min(this.tableLeft, line.left);
    this.awaitsAmount = (this.awaitsAmount || dates !== null) && !hasAmountCell(line);
    const firstText = dates?.firstWord === 0 ? dates.lastWord + 1 : 0;
    // A folio or a code can stand between the date and the description.
    const firstLetters = line.words.findIndex(
      ({ text }, index) => index >= firstText && /\p{L}\P{N}/u.test(text),
    );
    for (const word of [line.words[firstText], dates && line.words[firstLetters]]) {
      if (word) this.textLefts.add(Math.round(word.left));
    }
  }

  isAligned({ left, isRecognized }: Line): boolean {
    const tolerance = isRecognized ? 4 : 1;
    for (let offset = -tolerance; offset <= tolerance; offset++) {
      if (this.textLefts.has(Math.round(left) + offset)) return true;
    }
    return false;
  }

  /** The line is on the last line's page, further below it than one row is from the next. */
  isDistant(line: Line): boolean {
    return (
      this.lastLine?.page === line.page && measureLeading(this.lastLine, line) > MAX_ROW_LEADING
    );
  }

  /** The line sits where a description would, so its words can't make it a title. */
  isInsideRow(line: Line, followsHeader: boolean): boolean {
    if (!this.lastLine || !this.isAligned(line)) return false;
    return followsHeader || measureLeading(this.lastLine, line) < TITLE_LEADING;
  }

  /** `isInterrupted` says that other text lies between the table's last line and this one. */
  isContinuation(line: Line, isInterrupted: boolean): boolean {
    const { lastLine, dateSpan } = this;
    const isIndented = !dateSpan || line.left > getCentre(dateSpan);
    // Where the description is the first column, a paragraph after the table is aligned with it.
    if (!isIndented && isParagraph(line)) return false;
    if (lastLine?.page !== line.page) return this.isAligned(line) || line.folded === 'cr';
    if (isInterrupted) return this.awaitsAmount && this.isAligned(line);
    const leading = measureLeading(lastLine, line);
    const isAligned = this.isAligned(line) || (isIndented && isCentredUnder(lastLine, line));
    if (hasAmountCell(line) && (isIndented || isAligned)) return leading < MAX_ROW_LEADING;
    if (isIndented) return leading < (isAligned ? MAX_TEXT_LEADING : UNALIGNED_LEADING);
    // A row whose date can't be read starts with a digit, and a summary's line with its label.
    const mayBeRow = this.awaitsAmount || (hasAmountCell(line) && /^\S*\d/.test(line.folded));
    if (isAligned || mayBeRow) return leading < MAX_TEXT_LEADING;
    // A time or a year can wrap under the date.
    return /^\d/.test(line.folded) && this.areTightlyStacked([line]);
  }

  /** `lines` follow the last line with no gap, and none starts left of the table. */
  areTightlyStacked(lines: readonly Line[]): boolean {
    return lines.every((line, index) => {
      const above = lines[index - 1] ?? this.lastLine;
      return (
        above && measureLeading(above, line) < TIGHT_LEADING && line.left > this.tableLeft - 1.5
      );
    });
  }

  /** With no date heading, only its position tells that a date is part of a description. */
  isDateInDescription(line: Line): boolean {
    return this.isAligned(line) && line.left > (this.dateSpan?.left ?? Infinity) + line.size;
  }
}
