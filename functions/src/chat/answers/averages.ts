import {
  daysBetween,
  firstDayOf,
  isWithin,
  monthOf,
  rangeOfMonth,
  type DayRange,
} from '@alcorte/domain/day';
import { findCompleteMonths } from '@alcorte/domain/ledger/completeMonths';
import { groupBy } from '@alcorte/domain/lists';
import { divide, multiply, sum } from '@alcorte/domain/money';
import { joinSentences, type Answer, type AnswerContext } from './context';
import { selectRows, type Selection } from './selection';
import { createAnswerLink, createTotalDetail } from './links';
import {
  formatPeriodLabel,
  formatRowCount,
  formatScope,
  formatTotalSentence,
  formatVerb,
} from './wording';

/** The complete months inside the selection's periods, oldest first: at most `query.limit`, the newest. */
export async function listCompleteMonths(
  { query, loadedRows }: Selection,
  context: AnswerContext,
): Promise<DayRange[]> {
  const rowsByMonth = Object.fromEntries(groupBy(loadedRows, ({ date }) => monthOf(date)));
  const imports = await context.source.readRecords('imports');
  return findCompleteMonths({ ...context, imports, rowsByMonth }, Infinity)
    .map(rangeOfMonth)
    .filter(({ from, to }) =>
      query.periods.some((period) => isWithin(from, period) && isWithin(to, period)),
    )
    .slice(0, query.limit)
    .reverse();
}

export function formatMonthCount(count: number, { translate }: AnswerContext): string {
  return count === 1
    ? translate('1 mes completo', '1 complete month')
    : translate(`${count} meses completos`, `${count} complete months`);
}

async function answerMonthlyAverage(selection: Selection, context: AnswerContext): Promise<Answer> {
  const { translate } = context;
  const { query, loadedRows, currency } = selection;
  const months = (await listCompleteMonths(selection, context)).map((period) => ({
    label: formatPeriodLabel(period, context),
    selection: selectRows({ ...query, periods: [period] }, loadedRows, context),
  }));
  if (months.length === 0) {
    const note = translate(
      'Aún no hay un mes completo para sacar un promedio.',
      'There is no complete month to average yet.',
    );
    return {
      text: joinSentences(note, formatTotalSentence(selection, context)),
      link: createAnswerLink(selection, context),
    };
  }
  const average = context.formatAmount(
    divide(sum(months.map((month) => month.selection.total)), months.length),
    currency,
  );
  const [verb, scope, monthCount] = [
    formatVerb(query, context),
    formatScope(selection, context),
    formatMonthCount(months.length, context),
  ];
  return {
    text: translate(
      `En promedio ${verb} ${average} al mes${scope}, en ${monthCount}.`,
      `On average ${verb} ${average} a month${scope}, over ${monthCount}.`,
    ),
    details: months.map((month) => createTotalDetail(month.label, month.selection, context)),
  };
}

/** Counts from the first month with data up to today, so that days without data lower no average. */
function countElapsedDays({ query, loadedRows }: Selection, { today }: AnswerContext): number {
  const { from = today, to = today } = query.periods[0] ?? {};
  const dataStart = firstDayOf(monthOf(loadedRows.at(-1)?.date ?? from));
  return Math.max(1, daysBetween(from > dataStart ? from : dataStart, to < today ? to : today) + 1);
}

export async function answerAverage(selection: Selection, context: AnswerContext): Promise<Answer> {
  const { translate, formatAmount } = context;
  const { query, rows, total, currency } = selection;
  if (query.averageUnit === 'month') return answerMonthlyAverage(selection, context);

  function formatAverage(): string {
    if (query.averageUnit === 'transaction') {
      return `${formatAmount(divide(total, rows.length), currency)} ${translate('por movimiento, en', 'per transaction, over')} ${formatRowCount(rows.length, context)}`;
    }
    const dayCount = countElapsedDays(selection, context);
    const isWeekly = query.averageUnit === 'week';
    const average = formatAmount(divide(multiply(total, isWeekly ? 7 : 1), dayCount), currency);
    return translate(
      `${average} por ${isWeekly ? 'semana' : 'día'}, en ${dayCount} días`,
      `${average} a ${isWeekly ? 'week' : 'day'}, over ${dayCount} days`,
    );
  }

  return {
    text: joinSentences(
      formatTotalSentence(selection, context),
      rows.length > 0 && `${translate('El promedio es', 'The average is')} ${formatAverage()}.`,
    ),
    link: createAnswerLink(selection, context),
  };
}
