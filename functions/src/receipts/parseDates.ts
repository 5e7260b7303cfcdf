import { makeDay, type Day } from '@alcorte/domain/day';

export interface PrintedDate {
  /** The valid interpretations, most likely first. */
  interpretations: Day[];
  startIndex: number;
  endIndex: number;
}

/** Spanish and English names, with the digits that OCR substitutes for letters. */
const MONTH_PATTERNS = [
  'ene(?:ro)?|jan(?:uary)?',
  'feb(?:rero|ruary)?',
  'mar(?:zo|ch)?|mzo',
  'a[b8]r(?:il)?|apr(?:il)?',
  'mayo?',
  'jun(?:io|e)?',
  'ju[l1i](?:io|y)?',
  'ag[o0](?:sto)?|aug(?:ust)?',
  '[s5]ep(?:tiembre|tember|t)?',
  '[o0]ct(?:ubre|ober)?',
  'n[o0]v(?:iembre|ember)?',
  'd[i1l]c(?:iembre)?|dec(?:ember)?',
];
const MONTH_MATCHERS = MONTH_PATTERNS.map((pattern) => new RegExp(`^(?:${pattern})$`));

const DAY = String.raw`(?<day>\d{1,2})`;
const MONTH = String.raw`(?<month>\d{1,2})`;
const MONTH_NAME = `(?<month>${MONTH_PATTERNS.join('|')})`;
const FULL_YEAR = String.raw`(?<year>20\d\d)`;
const YEAR = String.raw`(?<year>20\d\d|\d\d)`;
const SEPARATOR = ' ?[-/.] ?';
const LOOSE_SEPARATOR = String.raw`[-/.,' ]{0,3}`;
/** A date may be fused with a time on either side, but with no other digit. */
const START = String.raw`(?:(?<!\d[-/.]?)|(?<=\d:\d\d-?))`;
const END = String.raw`(?:(?=\d\d?:[0-5]\d)|(?!\d|:\d\d(?!:)|[/.]\d\d(?!:)))`;

const DATE_PATTERNS = [
  `${START}${FULL_YEAR}${SEPARATOR}${MONTH}${SEPARATOR}${DAY}${END}`,
  `${START}${DAY}${SEPARATOR}${MONTH}${SEPARATOR}${YEAR}${END}`,
  `${START}${FULL_YEAR}${SEPARATOR}${MONTH_NAME}${LOOSE_SEPARATOR}${DAY}${END}`,
  `${START}${DAY}${LOOSE_SEPARATOR}${MONTH_NAME}${LOOSE_SEPARATOR}${YEAR}${END}(?!,? 20\\d\\d)`,
  `${START}${DAY} ?(?:de)? ?${MONTH_NAME}${LOOSE_SEPARATOR}(?:del?)? ?${FULL_YEAR}`,
  `${MONTH_NAME}${LOOSE_SEPARATOR}${DAY}(?:[-/,.' ]{1,2}| del? |(?=20\\d\\d))${YEAR}${END}`,
  // A full-width date is unambiguous even when fused with other digits or with one `/` misread.
  String.raw`(?<day>\d\d)/(?<month>\d\d)[/17 ]?${FULL_YEAR}`,
  String.raw`(?<day>\d\d)/(?<month>\d\d)/(?!20)(?<year>\d\d)(?= ?\d\d:?\d\d)`,
  String.raw`(?<!\d)(?<day>\d\d)[17 ]?(?<month>\d\d)/${FULL_YEAR}`,
  String.raw`(?<=fecha\W*)${FULL_YEAR}(?<month>\d\d)(?<day>\d\d)${END}`,
  String.raw`(?<=fecha\W*)(?<day>\d\d) ?(?<month>\d\d) ?${YEAR}${END}`,
].map((source) => new RegExp(source, 'g'));

/** Corrects digits that no date can contain: OCR reads a slashed zero as 6, 8 or 9. */
export function repairDateDigits(line: string): string {
  return line
    .replace(/(?<=\d\d?[-/]\w{2,3}[-/])2 ?[0689] ?([12]) ?(\d)(?![:.]\d|\d(?!\d?:))/g, '20$1$2')
    .replace(/(?<!\d)[689](?=\d\/\w{2,3}\/\d\d)|(?<=\d\d\/)[689](?=\d\/\d\d)/g, '0');
}

function listInterpretations(match: RegExpExecArray): Day[] {
  const { day = '', month = '', year = '' } = match.groups ?? {};
  const fullYear = Number(year.padStart(4, '20'));
  const namedMonth = MONTH_MATCHERS.findIndex((matcher) => matcher.test(month)) + 1;
  const interpretations = [makeDay(fullYear, namedMonth || Number(month), Number(day))];
  // Some point-of-sale systems keep the US order.
  const isYearFirst = match[0].startsWith(String(fullYear));
  if (!namedMonth && !isYearFirst)
    interpretations.push(makeDay(fullYear, Number(day), Number(month)));
  return interpretations.filter((date) => date !== null);
}

/** Returns the dates in a normalized `line`, left to right. Earlier patterns take precedence. */
export function parseDates(line: string): PrintedDate[] {
  const dates: PrintedDate[] = [];
  for (const match of DATE_PATTERNS.flatMap((pattern) => [...line.matchAll(pattern)])) {
    const [startIndex, endIndex] = [match.index, match.index + match[0].length];
    const interpretations = listInterpretations(match);
    const hasOverlap = dates.some(
      (date) => startIndex < date.endIndex && date.startIndex < endIndex,
    );
    if (interpretations.length > 0 && !hasOverlap)
      dates.push({ interpretations, startIndex, endIndex });
  }
  return dates.sort((a, b) => a.startIndex - b.startIndex);
}
