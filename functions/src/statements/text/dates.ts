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

const allowOcrLookalikes = (pattern: string) =>
  pattern.replace(/[il]/g, '[il1]').replace(/o/g, '[o0]');

const MONTH_NAMES = [
  'enero|ene|january|jan',
  'febrero|february|feb',
  'marzo|march|mar|mzo',
  'abril|abr|april|apr',
  'mayo|may',
  'junio|june|jun',
  'julio|july|jul',
  'agosto|ago|august|aug',
  'sep?tiembre|september|sept|sep|set',
  'octubre|october|oct',
  'noviembre|november|nov',
  'diciembre|dic|december|dec',
].map(allowOcrLookalikes);
const MONTH_PATTERNS = MONTH_NAMES.map((names) => new RegExp(`^(?:${names})$`));
export const MONTH = `(?:${MONTH_NAMES.join('|')})`;

const YEAR = '(?:19|20)\\d\\d';
const LONG_YEAR = `(?:[-/.]|,? ?| del? ?| [-/] )(?<year>${YEAR})`;
// After a space, two digits that a month or a counter follows begin the next field.
const SHORT_YEAR = `(?:[-/.']?| (?!\\d\\d(?:[-/]| (?:de|${MONTH})\\b)))(?<shortYear>\\d\\d)`;
const END = '(?:(?=t\\d\\d:)|(?![a-z\\d]|[.,:]\\d))';

const compileFormat = (format: string) => new RegExp(format + END, 'y');

const FORMATS = [
  `(?<year>${YEAR})[-/.](?<month>\\d\\d|${MONTH})[-/.](?<day>\\d\\d)`,
  `(?<day>\\d\\d?)(?:[-/.]| [-/] |\\s?(?:de\\s?)?)(?<month>${MONTH})\\.?(?:${LONG_YEAR}|${SHORT_YEAR})?`,
  `(?<day>\\d\\d?)(?<separator>[-/.]| / )(?<month>\\d\\d?)\\k<separator>(?:(?<year>${YEAR})|(?<shortYear>\\d\\d))`,
  `(?<day>\\d\\d?)(?<separator>[-/])(?<month>\\d\\d)(?![-/]\\d)`,
  `(?<month>${MONTH})\\.?[-/\\s]?(?<day>\\d\\d?)(?:(?:[-/]|, ?| | del? )(?<year>${YEAR})|[-/](?<shortYear>\\d\\d))?`,
].map(compileFormat);

/** Adds the forms that are dates only under a date heading. */
export const DATE_COLUMN_FORMATS = [
  ...FORMATS,
  ...[
    `(?<year>${YEAR})(?<month>\\d\\d)(?<day>\\d\\d)`,
    `(?<day>\\d\\d)(?<separator> ?)(?<month>\\d\\d)\\k<separator>(?<year>${YEAR})`,
    '(?<day>\\d\\d?)(?<separator>[-/.])(?<month>\\d\\d?)(?=\\t)',
  ].map(compileFormat),
];

const DATE_START = new RegExp(`(?<![a-z\\d])(?:\\d|${MONTH})|(?<=del|al)\\d`, 'g');

export const parseMonth = (text: string): number =>
  Number(text) || MONTH_PATTERNS.findIndex((pattern) => pattern.test(text)) + 1;

/** The date that starts exactly at `start` in folded text. */
export function matchDate(folded: string, start: number, formats = FORMATS): DateMatch | null {
  for (const format of formats) {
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

/** Reads `25/03/07` year first. */
export function swapDayAndYear(date: PrintedDate): PrintedDate {
  return date.year ? { ...date, day: date.year % 100, year: 2000 + date.day } : date;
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
