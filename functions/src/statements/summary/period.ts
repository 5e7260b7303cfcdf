import { daysBetween, makeDay, monthOf, rangeOfMonth, type Day } from '@alcorte/domain/day';
import { maxBy } from '../numbers';
import {
  findDates,
  getWordIndex,
  MONTH,
  parseMonth,
  resolveDate,
  resolveNearestDate,
  swapDayAndMonth,
  type DateMatch,
  type PrintedDate,
} from '../text/dates';
import { toLabel, type Line } from '../text/line';
import { filterByLabel, findLabels, type Labelled } from './labels';

export interface StatementDates {
  periodStart: Day | null;
  periodEnd: Day | null;
  dueDate: Day | null;
  /** The day on which the file was issued or downloaded. */
  issueDate: Day | null;
  /** `periodEnd`, `issueDate` or else the first full date. Rows take their year from it. */
  reference: Day | null;
}

interface LabelledDate extends Labelled, DateMatch {}

const MAX_PERIOD_DAYS = 370;
const QUARTER_DAYS = 92;
const MAX_SCANNED_LINES = 150;
const RANGE_SEPARATOR = /^[\s,]*(al?|hasta|y|to|through|-|\/)( el)?:?\s*$/;
const DAY_ONLY_START = /(?:^|[\s:])(\d\d?)\s?(?:al?|-)\s?$/;
const MAX_DAYS_TO_PAY = 62;
const START_LABEL = /^(periodo)?(del|desde|(fecha)?(de)?(inicio|inicial)(del?periodo)?|from)$/;
const END_LABEL =
  /^((fecha|dia)?(de)?(corte|cierre)(al)?|al|hasta|(fecha)?(de)?(fin|final)(del?periodo)?|estadodecuentaal|(closing|statement)date)$/;
const DUE_LABEL =
  /fechalimite|limitedepago|^fechadepago$|pag(a|ar|ue)(antesdel?|hastael)|^(fechade)?vencimiento$|^vence(el)?$|duedate/;
const ISSUE_LABEL = /^fecha(yhora)?de(emision|consulta|impresion|generacion|descarga)$/;
const WHOLE_MONTH = new RegExp(
  `(?:periodo|mes|estado de cuenta|correspondiente a)(?: de)?[:\\s-]+(${MONTH})\\.?(?: del?)?[ /-](20\\d\\d)`,
);

function findLabelledDates(lines: readonly Line[]): LabelledDate[] {
  return lines.flatMap((line, index) =>
    findDates(line.folded).flatMap((match) => {
      const first = line.words[getWordIndex(line.folded, match.start)];
      const last = line.words[getWordIndex(line.folded, match.end)];
      if (!first || !last) return [];
      const isRowDate = match.start < 12 && line.amounts.length > 0 && index > 40;
      const span = { left: first.left, right: last.right };
      const labels = isRowDate ? [] : findLabels(lines, index, span).map(toLabel);
      return { ...match, line, labels };
    }),
  );
}

function resolveRange(start: PrintedDate, end: PrintedDate, reference: Day | null) {
  const to = resolveNearestDate(end, reference);
  const from = to && resolveDate({ ...start, month: start.month ?? end.month }, to);
  if (!from || !to) return null;
  const dayCount = daysBetween(from, to);
  return dayCount > 0 && dayCount <= MAX_PERIOD_DAYS ? { from, to, dayCount } : null;
}

/** Day first, unless that spans many months and month first spans one: `12/04/2025 - 01/03/2026`. */
function resolveRangeInEitherOrder(start: PrintedDate, end: PrintedDate, reference: Day | null) {
  const dayFirst = resolveRange(start, end, reference);
  const monthFirst = resolveRange(swapDayAndMonth(start), swapDayAndMonth(end), reference);
  if (!dayFirst || !monthFirst) return dayFirst ?? monthFirst;
  const isOneMonth = monthFirst.dayCount >= 27 && monthFirst.dayCount <= 31;
  return isOneMonth && dayFirst.dayCount > QUARTER_DAYS ? monthFirst : dayFirst;
}

function findRange(dates: LabelledDate[], reference: Day | null, closingDate: Day | null) {
  const ranges = dates.flatMap(({ line, date: end, start: offset, labels }, index) => {
    const previous = dates[index - 1];
    const followsDate =
      previous?.line === line && RANGE_SEPARATOR.test(line.folded.slice(previous.end, offset));
    const day = Number(DAY_ONLY_START.exec(line.folded.slice(0, offset))?.[1]);
    if (!followsDate && !day) return [];
    const start = followsDate ? previous.date : { ...end, day };
    const range = resolveRangeInEitherOrder(start, end, reference);
    const context = [line.folded, ...labels].join(' ');
    if (!range || /vigen|valid[ao]|promoci/.test(line.folded)) return [];
    return { ...range, isLabelled: context.includes('period') };
  });
  return maxBy(ranges, ({ isLabelled, to }) => Number(isLabelled) + Number(to === closingDate));
}

function findWholeMonth(lines: readonly Line[]) {
  for (const { folded } of lines) {
    const [, month, year] = WHOLE_MONTH.exec(folded) ?? [];
    const firstDay = month && makeDay(Number(year), parseMonth(month), 1);
    if (firstDay) return rangeOfMonth(monthOf(firstDay));
  }
  return undefined;
}

function readDates(lines: readonly Line[]): StatementDates {
  const dates = findLabelledDates(lines);
  const wholeMonth = findWholeMonth(lines);
  const firstFullDate =
    dates.map(({ date }) => resolveDate(date, null)).find(Boolean) ?? wholeMonth?.to ?? null;
  const listDays = (label: RegExp, reference: Day | null) =>
    filterByLabel(dates, label)
      .flatMap(({ date }) => [date, swapDayAndMonth(date)])
      .flatMap((date) => resolveNearestDate(date, reference) ?? []);

  const closingDate = listDays(END_LABEL, firstFullDate)[0] ?? null;
  const isWholeMonth = !closingDate || closingDate === wholeMonth?.to;
  const range =
    findRange(dates, closingDate ?? firstFullDate, closingDate) ??
    (isWholeMonth ? wholeMonth : undefined);
  const periodEnd = range?.to ?? closingDate;
  const periodStart = range?.from ?? listDays(START_LABEL, periodEnd)[0];
  const issueDate = listDays(ISSUE_LABEL, null)[0] ?? null;
  const reference = periodEnd ?? issueDate ?? firstFullDate;
  const isSoonAfterPeriod = (day: Day) =>
    !periodEnd || (day >= periodEnd && daysBetween(periodEnd, day) <= MAX_DAYS_TO_PAY);
  return {
    periodStart: periodStart && periodEnd && periodStart < periodEnd ? periodStart : null,
    periodEnd,
    dueDate: listDays(DUE_LABEL, reference).find(isSoonAfterPeriod) ?? null,
    issueDate,
    reference,
  };
}

/** Reads the opening lines, and goes further only when they give no period. */
export function findStatementDates(lines: readonly Line[]): StatementDates {
  const dates = readDates(lines.slice(0, MAX_SCANNED_LINES));
  return dates.periodEnd ? dates : readDates(lines.slice(0, MAX_SCANNED_LINES * 10));
}
