import {
  daysBetween,
  firstDayOf,
  lastDayOf,
  monthOf,
  yearOf,
  type DayRange,
} from '@alcorte/domain/day';
import { formatMonth, formatRange } from '@alcorte/domain/dayText';
import { add, subtract } from '@alcorte/domain/money';
import { capitalize } from '@alcorte/domain/text';
import { EARLIEST_DAY } from '../parsing/calendarUnits';
import { listCategoryIds, type Query } from '../query';
import type { AnswerContext } from './context';
import { isWithdrawalQuery, type Selection } from './selection';
import { formatSubject } from './subjects';

/** A shorter gap after the newest row is normal, and is not reported as missing data. */
const MAX_DAYS_WITHOUT_ROWS = 3;

const isWholeMonth = ({ from, to }: DayRange) =>
  from === firstDayOf(monthOf(from)) && to === lastDayOf(monthOf(from));
const isWholeYear = ({ from, to }: DayRange) =>
  from === `${yearOf(from)}-01-01` && to === `${yearOf(from)}-12-31`;

const isCardPayment = ({ subjects }: Query) => listCategoryIds(subjects).join() === 'card-payment';

/** For a title or a label: "Noviembre 2026". */
export function formatPeriodLabel(range: DayRange, context: AnswerContext): string {
  if (isWholeMonth(range)) return formatMonth(monthOf(range.from), context.language);
  if (isWholeYear(range)) return String(yearOf(range.from));
  if (range.from === EARLIEST_DAY) return capitalize(formatPeriod(range, context));
  return range.from === range.to
    ? context.formatDate(range.from)
    : formatRange(range, context.language);
}

/** For a sentence: "en noviembre de 2026". */
function formatPeriod(range: DayRange, { translate, formatDate, language }: AnswerContext): string {
  const [from, to, year] = [formatDate(range.from), formatDate(range.to), yearOf(range.from)];
  const start = year === yearOf(range.to) ? from.replace(/(?: de|,) \d{4}$/, '') : from;
  const month = formatMonth(monthOf(range.from), language, 'name');
  if (isWholeMonth(range)) return translate(`en ${month} de ${year}`, `in ${month} ${year}`);
  if (isWholeYear(range)) return translate(`en ${year}`, `in ${year}`);
  if (range.from === EARLIEST_DAY) return translate(`hasta el ${to}`, `up to ${to}`);
  return from === to
    ? translate(`el ${from}`, `on ${from}`)
    : translate(`del ${start} al ${to}`, `from ${start} to ${to}`);
}

/** The opening of a sentence: "En octubre de 2026 y en noviembre de 2026". */
export function formatOpening({ periods }: Pick<Query, 'periods'>, context: AnswerContext): string {
  return capitalize(context.formatList(periods.map((period) => formatPeriod(period, context))));
}

export function formatAccountNames(
  accountIds: readonly string[],
  { accounts, formatList }: AnswerContext,
): string {
  return formatList(accounts.filter(({ id }) => accountIds.includes(id)).map(({ name }) => name));
}

function formatBounds(
  { minAmount, maxAmount }: Query,
  { translate, formatAmount }: AnswerContext,
): string[] {
  const lowerBound = minAmount?.endsWith('.01')
    ? `${translate('de más de', 'over')} ${formatAmount(subtract(minAmount, '0.01'))}`
    : minAmount && `${translate('desde', 'from')} ${formatAmount(minAmount)}`;
  const upperBound = maxAmount?.endsWith('.99')
    ? `${translate('de menos de', 'under')} ${formatAmount(add(maxAmount, '0.01'))}`
    : maxAmount && `${translate('hasta', 'up to')} ${formatAmount(maxAmount)}`;
  const bounds = [lowerBound, upperBound].filter(Boolean).join(' ');
  return bounds ? [`${translate('solo montos', 'only amounts')} ${bounds}`] : [];
}

/** Every filter of the selection, with a leading space: " en Comida con Nu, sin Rappi". */
export function formatScope(
  { query, rows, loadedRows }: Selection,
  context: AnswerContext,
): string {
  const { translate, formatList } = context;
  const isInflow = query.flow === 'income' || query.flow === 'refund';
  const subjects = formatList(
    query.subjects.map((subject) => formatSubject(subject, rows, context)),
  );
  const exclusions = formatList(
    query.exclusions.map((subject) => formatSubject(subject, loadedRows, context)),
  );
  const accounts = formatAccountNames(query.accountGroups.flat(), context);
  const subjectPreposition = isInflow ? translate('de', 'from') : translate('en', 'on');
  const accountPreposition =
    query.flow === 'spending' ? translate('con', 'with') : translate('en', 'in');
  const qualifiers = [
    exclusions && `${translate('sin contar', 'not counting')} ${exclusions}`,
    ...formatBounds(query, context),
    query.deductibleOnly &&
      translate('solo lo marcado como deducible', 'only what is marked deductible'),
    query.instalmentsOnly && translate('solo mensualidades', 'only installments'),
  ].filter(Boolean);
  return [
    isCardPayment(query)
      ? translate(' a tus tarjetas', ' to your cards')
      : subjects && ` ${subjectPreposition} ${subjects}`,
    accounts &&
      (query.flow === 'transfer' ? ` (${accounts})` : ` ${accountPreposition} ${accounts}`),
    qualifiers.length > 0 ? ` (${qualifiers.join('; ')})` : '',
  ].join('');
}

export function formatVerb(query: Query, { translate }: AnswerContext): string {
  const { flow } = query;
  if (isWithdrawalQuery(query)) return translate('retiraste', 'you withdrew');
  if (isCardPayment(query)) return translate('pagaste', 'you paid');
  if (flow === 'income') return translate('recibiste', 'you received');
  if (flow === 'refund') return translate('te reembolsaron', 'you were refunded');
  return flow === 'transfer'
    ? translate('moviste', 'you moved')
    : translate('gastaste', 'you spent');
}

export function formatRowCount(count: number, { translate }: AnswerContext): string {
  return `${count.toLocaleString('en-US')} ${translate('movimiento', 'transaction')}${count === 1 ? '' : 's'}`;
}

/** "En noviembre de 2026 gastaste $3,412.50 en Comida." */
export function formatTotalSentence(selection: Selection, context: AnswerContext): string {
  const { query, total, currency } = selection;
  return `${formatOpening(query, context)} ${formatVerb(query, context)} ${context.formatAmount(total, currency)}${formatScope(selection, context)}.`;
}

/** Says where the data ends, so that a missing statement never looks like low spending. */
export function formatCoverageNote(
  periods: readonly DayRange[],
  context: AnswerContext,
): string | null {
  const { latestDay, today, translate, formatDate } = context;
  if (
    !latestDay ||
    periods.every(
      ({ to }) => daysBetween(latestDay, to < today ? to : today) <= MAX_DAYS_WITHOUT_ROWS,
    )
  )
    return null;
  return translate(
    `Tus movimientos llegan hasta el ${formatDate(latestDay)}.`,
    `Your transactions go up to ${formatDate(latestDay)}.`,
  );
}
