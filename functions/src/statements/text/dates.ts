import { addDays, makeDay, yearOf, type Day } from '@alcorte/domain/day';

/** A date as printed, which may lack its year or its month. */
export interface PrintedDate {
  day: number;
  month: number | null;
  year: number | null;
  /** Day and month are both numbers, read day first, so they could be the other way round. */
  isNumeric: boolean;
}

export interface DateMatch {
  date: PrintedDate;
  /** Character offsets in the text. `end` is exclusive. */
  start: number;
  end: number;
}

/** Spanish and English, with the digits that OCR puts for O and I. */
const MONTH_NAMES = [
  'enero|ene|january|jan',
  'febrero|february|feb',
  'marzo|march|mar|mzo',
  'abril|abr|april|apr',
  'mayo|may',
  'junio|june|jun',
  'julio|july|ju[l1i]',
  'agosto|ag[o0]|august|aug',
  'sep?tiembre|september|sept|sep|set',
  'octubre|october|[o0]ct',
  'noviembre|november|n[o0]v',
  'diciembre|d[i1l]c|december|dec',
];
const MONTH_PATTERNS = MONTH_NAMES.map((names) => new RegExp(`^(?:${names})$`));
export const MONTH = `(?:${MONTH_NAMES.join('|')})`;

const YEAR = '(?:19|20)\\d\\d';
const LONG_YEAR = `(?:[-/.]|,? ?| del? ?| [-/] )(?<year>${YEAR})`;
// After a space, two digits that a month or a counter follows begin the next field.
const SHORT_YEAR = `(?:[-/.']?| (?!\\d\\d(?:[-/]| (?:de|${MONTH})\\b)))(?<shortYear>\\d\\d)`;
const END = '(?![a-z\\d]|[.,:]\\d)';

const FORMATS = [
  `(?<year>${YEAR})[-/.](?<month>\\d\\d|${MONTH})[-/.](?<day>\\d\\d)`,
  `(?<day>\\d\\d?)(?:[-/.]| [-/] |\\s?(?:de\\s?)?)(?<month>${MONTH})\\.?(?:${LONG_YEAR}|${SHORT_YEAR})?`,
  `(?<day>\\d\\d?)(?<separator>[-/.]| / )(?<month>\\d\\d?)\\k<separator>(?:(?<year>${YEAR})|(?<shortYear>\\d\\d))`,
  `(?<day>\\d\\d?)(?<separator>[-/])(?<month>\\d\\d)(?![-/]\\d)`,
  `(?<month>${MONTH})\\.?[-/\\s]?(?<day>\\d\\d?)(?:(?:[-/]|, ?| | del? )(?<year>${YEAR})|[-/](?<shortYear>\\d\\d))?`,
].map((format) => new RegExp(format + END, 'y'));

const DATE_START = new RegExp(`(?<![a-z\\d])(?:\\d|${MONTH})|(?<=del|al)\\d`, 'g');

export const parseMonth = (text: string): number =>
  Number(text) || MONTH_PATTERNS.findIndex((pattern) => pattern.test(text)) + 1;

/** The date that starts exactly at `start` in folded text. */
export function matchDate(folded: string, start: number): DateMatch | null {
  for (const format of FORMATS) {
    format.lastIndex = start;
    const groups = format.exec(folded)?.groups;
    if (!groups) continue;
    const [day, month] = [Number(groups.day), parseMonth(groups.month ?? '')];
    if (Math.min(day, month) < 1 || Math.min(day, month) > 12 || Math.max(day, month) > 31)
      continue;
    const year = Number(groups.year) || 2000 + Number(groups.shortYear) || null;
    const date = { day, month, year, isNumeric: groups.separator !== undefined };
    return { date, start, end: format.lastIndex };
  }
  return null;
}

export function findDates(folded: string): DateMatch[] {
  const matches: DateMatch[] = [];
  for (const { index } of folded.matchAll(DATE_START)) {
    const match = index >= (matches.at(-1)?.end ?? 0) && matchDate(folded, index);
    if (match) matches.push(match);
  }
  return matches;
}

export function swapDayAndMonth(date: PrintedDate): PrintedDate {
  return date.isNumeric && date.month ? { ...date, day: date.month, month: date.day } : date;
}

/** A date with no year takes the latest year that keeps it on or before `latest`. */
export function resolveDate({ day, month, year }: PrintedDate, latest: Day | null): Day | null {
  if (month === null) return null;
  if (year !== null) return makeDay(year, month, day);
  if (latest === null) return null;
  const sameYear = makeDay(yearOf(latest), month, day);
  return sameYear && sameYear <= latest ? sameYear : makeDay(yearOf(latest) - 1, month, day);
}

/** A date with no year takes the year that puts it nearest to `reference`. */
export function resolveNearestDate(date: PrintedDate, reference: Day | null): Day | null {
  return resolveDate(date, reference && addDays(reference, 182));
}

/** The index of the word at a character offset of a line's folded text. */
export function getWordIndex(folded: string, offset: number): number {
  let wordIndex = 0;
  for (let index = 0; index < offset; index++) {
    if (folded[index] === ' ' || folded[index] === '\t') wordIndex++;
  }
  return wordIndex;
}
