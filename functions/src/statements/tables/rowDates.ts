import {
  DATE_COLUMN_FORMATS,
  getWordIndex,
  matchDate,
  type DateMatch,
  type PrintedDate,
} from '../text/dates';
import { hasAmountCell, measureOverlap, type Line, type Span } from '../text/line';
import type { TableHeader } from './header';

/** The dates that open a row. The span is that of the first. */
export interface RowDates extends Span {
  operation: PrintedDate;
  posting: PrintedDate | null;
  /** OCR read the dates with low confidence. */
  isUncertain: boolean;
  /** No other text shares their cell. */
  isCell: boolean;
  firstWord: number;
  lastWord: number;
}

const MIN_CERTAIN_CONFIDENCE = 0.9;
const WEEKDAY =
  /(lun(es)?|martes|mar(?=\.?,? \d\d?[-/ ](de |[a-z]{3}\b|\d))|mie(rcoles)?|jue(ves)?|vie(rnes)?|sab(ado)?|dom(ingo)?|(mon|tues?|wed(nes)?|thu(rs)?|fri|sat(ur)?|sun)(day)?)\.?,?\s/y;
const TIME = /,?[\st](- )?\d\d?:\d\d(:\d\d)?( ?(hrs?|h|[ap]\.? ?m)\b\.?)?/y;
const PERIOD_SEPARATOR = /\s(al?|hasta)\s/y;
/** Starts a day's heading, such as `Fecha: 03/03/2026`. */
const DATE_LABEL = /^fecha:? (?=[^\t]*$)/y;
const DAY_ONLY = /(0?[1-9]|[12]\d|3[01])(?=\s)(?! de \d)/y;

/** The offset after `pattern` if it matches at `offset`, and otherwise `offset`. */
function skipPattern(pattern: RegExp, text: string, offset: number): number {
  pattern.lastIndex = offset;
  return pattern.test(text) ? pattern.lastIndex : offset;
}

function matchDayOnly(folded: string, start: number): DateMatch | null {
  const end = skipPattern(DAY_ONLY, folded, start);
  const date = { day: Number(folded.slice(start, end)), month: null, year: null, isNumeric: false };
  return end > start ? { date, start, end } : null;
}

function startsPeriod(folded: string, { end }: DateMatch): boolean {
  const next = skipPattern(PERIOD_SEPARATOR, folded, end);
  return next > end && matchDate(folded, next) !== null;
}

function matchFirstDate(line: Line, offset: number, word: Span, header: TableHeader | null) {
  const column = header?.dateColumn;
  const isInColumn = column && measureOverlap(word, column) >= -line.size / 2;
  const afterLabel = isInColumn ? skipPattern(DATE_LABEL, line.folded, offset) : offset;
  const start = skipPattern(WEEKDAY, line.folded, afterLabel);
  const formats = isInColumn ? DATE_COLUMN_FORMATS : undefined;
  const match = matchDate(line.folded, start, formats) ?? matchDate(line.folded, offset, formats);
  if (!isInColumn) return match;
  const isDayColumn =
    /^d.a$/i.test(column.text) && !header.columns.some(({ text }) => /^mes$/i.test(text));
  // Beside a day column, a description such as "ABRIL GARCIA" is not the month.
  if (match && !(isDayColumn && line.folded.slice(start, match.end).includes('\t'))) return match;
  return isDayColumn || line.amounts.length > 0 ? matchDayOnly(line.folded, start) : null;
}

/** The dates in the table's date column, or at the start of the line where it has none. */
export function findRowDates(line: Line, header: TableHeader | null): RowDates | null {
  const { folded, words, size } = line;
  const column = header?.dateColumn;
  const maxLeft = column ? Math.min(column.right, column.left + size * 4) : line.left;
  let offset = 0;
  for (const [firstWord, word] of words.entries()) {
    if (word.left > maxLeft) break;
    const first = matchFirstDate(line, offset, word, header);
    offset += word.text.length + 1;
    if (!first) continue;
    const right = words[getWordIndex(folded, first.end)]?.right ?? word.right;
    const startsInsideCell = folded[first.start - 1] === ' ' && firstWord > 0;
    const isLeftOfColumn =
      column && (startsInsideCell ? word.right : right) < column.left - size * 2;
    // A row with its date further left belongs to a table that has no header of its own.
    const mayLackHeader = firstWord === 0 && hasAmountCell(line) && !header?.isPostingDateFirst;
    if (isLeftOfColumn && !mayLackHeader) continue;
    if (startsPeriod(folded, first)) return null;

    const firstEnd = skipPattern(TIME, folded, first.end);
    const next = matchDate(folded, firstEnd + 1);
    // A second date has the form of the first; "03/06" after a full date is an instalment counter.
    const hasSameForm =
      next?.date.isNumeric === first.date.isNumeric && !next.date.year === !first.date.year;
    const second = hasSameForm && first.date.month !== null ? next : null;
    const [operation, posting] =
      second && header?.isPostingDateFirst ? [second, first] : [first, second];
    return {
      operation: operation.date,
      posting: posting?.date ?? null,
      isUncertain: line.isRecognized && (word.confidence ?? 0) < MIN_CERTAIN_CONFIDENCE,
      isCell: folded[second?.end ?? firstEnd] !== ' ',
      left: word.left,
      right,
      firstWord,
      lastWord: getWordIndex(folded, second?.end ?? firstEnd),
    };
  }
  return null;
}
