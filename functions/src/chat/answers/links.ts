import { isWithin } from '@alcorte/domain/day';
import type { ChatDetail, ChatLink } from '@alcorte/domain/entities/chatMessage';
import type { Transaction } from '@alcorte/domain/entities/transaction';
import { rowMatcher, type RowFilter } from '@alcorte/domain/ledger/filter';
import { abs } from '@alcorte/domain/money';
import type { AnswerContext } from './context';
import type { Selection } from './selection';
import { formatAccountNames, formatPeriodLabel, formatRowCount } from './wording';

/** Links to exactly the selected rows, with the shortest filter that matches no other row. */
function createRowsLink(
  { rows, loadedRows, query, currency }: Selection,
  title: string,
  context: AnswerContext,
): ChatLink {
  const listValues = (field: 'accountId' | 'categoryId' | 'merchantKey' | 'id') => [
    ...new Set(rows.map((row) => row[field])),
  ];
  const dates = rows.map(({ date }) => date).sort();
  const range = { from: dates[0] ?? context.today, to: dates.at(-1) ?? context.today };
  const { flow, minAmount, maxAmount, deductibleOnly } = query;
  const baseFilter: RowFilter = {
    ...range,
    currency,
    ...(flow && { flow }),
    ...(minAmount && { minAmount }),
    ...(maxAmount && { maxAmount }),
    ...(deductibleOnly && { deductible: true }),
  };
  const categoryFilter = { ...baseFilter, categoryIds: listValues('categoryId') };
  const accountFilter = { ...categoryFilter, accountIds: listValues('accountId') };
  const merchantFilter = { ...accountFilter, merchantKeys: listValues('merchantKey') };
  // Rows between two separate periods were not loaded, so no range filter can be verified.
  const isRangeLoaded = query.periods.some(
    (period) => isWithin(range.from, period) && isWithin(range.to, period),
  );
  const filter = [baseFilter, categoryFilter, accountFilter, merchantFilter].find((candidate) => {
    const matchesRow = rowMatcher(candidate, context);
    return (
      isRangeLoaded &&
      rows.length > 0 &&
      rows.every(matchesRow) &&
      loadedRows.filter(matchesRow).length === rows.length
    );
  });
  return { route: 'Rows', title, filter: filter ?? { ...range, ids: listValues('id') } };
}

export function createTotalDetail(
  label: string,
  selection: Selection,
  context: AnswerContext,
): ChatDetail {
  return {
    label,
    value: context.formatAmount(selection.total, selection.currency),
    note: formatRowCount(selection.rows.length, context),
    link: createRowsLink(selection, label, context),
  };
}

export function createRowDetail(
  row: Transaction,
  { query, currency }: Selection,
  context: AnswerContext,
): ChatDetail {
  return {
    label: row.description,
    value: context.formatAmount(query.flow ? abs(row.amount) : row.amount, currency),
    note: `${context.formatShortDate(row.date)} · ${formatAccountNames([row.accountId], context)}`,
    link: {
      route: 'Rows',
      title: row.description,
      filter: { from: row.date, to: row.date, ids: [row.id] },
    },
  };
}

/** The link of a whole answer, titled with its period. Null when there is no row to open. */
export function createAnswerLink(selection: Selection, context: AnswerContext) {
  const title = context.formatList(
    selection.query.periods.map((period) => formatPeriodLabel(period, context)),
  );
  return selection.rows.length > 0 ? createRowsLink(selection, title, context) : null;
}
