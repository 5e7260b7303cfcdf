import { daysBetween, isWithin, type DayRange } from '@alcorte/domain/day';
import type { Transaction } from '@alcorte/domain/entities/transaction';
import { rowMatcher } from '@alcorte/domain/ledger/filter';
import { totalsOf } from '@alcorte/domain/ledger/totals';
import { compareText, indexById } from '@alcorte/domain/lists';
import { abs, HOME_CURRENCY, isNegative, sum, type Money } from '@alcorte/domain/money';
import { buildTaxReport } from '@alcorte/domain/planning/taxReport';
import { getUnitPeriod } from '../parsing/calendarUnits';
import { listCategoryIds, type Period, type Query } from '../query';
import type { AnswerContext } from './context';
import { filterBySubject } from './subjects';

/** The two rows of one transfer are posted within this many days of each other. */
const MAX_TRANSFER_DAYS = 5;

export interface Selection {
  query: Query;
  /** Newest first. */
  rows: Transaction[];
  /** Every row that was read, of which `rows` is a subset. */
  loadedRows: readonly Transaction[];
  total: Money;
  currency: string;
}

/** Defaults to this month or, as on the dashboard, the latest month with rows. Deductions are yearly. */
export function resolvePeriods(query: Query, { latestDay, today }: AnswerContext): Period[] {
  if (query.periods.length > 0) return query.periods;
  const isYearly = query.deductibleOnly === true || query.dimension === 'month';
  return [getUnitPeriod(isYearly ? 'year' : 'month', latestDay ?? today)];
}

/** Newest first. */
export async function readRows(
  ranges: readonly DayRange[],
  { source }: AnswerContext,
): Promise<Transaction[]> {
  const rowLists = await Promise.all(ranges.map((range) => source.readTransactions(range)));
  return [...indexById(rowLists.flat()).values()].sort(
    (a, b) => compareText(b.date, a.date) || b.createdAt - a.createdAt,
  );
}

/** The currency that the named accounts share, or else pesos. */
function chooseCurrency({ accountGroups }: Query, { accounts }: AnswerContext): string {
  const namedAccounts = accounts.filter(({ id }) => accountGroups.flat().includes(id));
  const [currency = HOME_CURRENCY, otherCurrency] = new Set(
    namedAccounts.map((account) => account.currency),
  );
  return otherCurrency ? HOME_CURRENCY : currency;
}

/** Keeps one row of each transfer that appears in both accounts. */
function deduplicateTransfers(rows: readonly Transaction[]): Transaction[] {
  const unmatchedOutgoing = new Set(rows.filter(({ amount }) => isNegative(amount)));
  return rows.filter((row) => {
    if (isNegative(row.amount)) return true;
    const outgoing = [...unmatchedOutgoing].find(
      ({ id, amount, date }) =>
        id === row.pairId ||
        (abs(amount) === row.amount && Math.abs(daysBetween(date, row.date)) <= MAX_TRANSFER_DAYS),
    );
    return !(outgoing && unmatchedOutgoing.delete(outgoing));
  });
}

/** A withdrawal is spending or a transfer, depending on whether the user keeps a cash account. */
export const isWithdrawalQuery = ({ subjects, flow }: Query) =>
  flow === 'spending' && listCategoryIds(subjects).join() === 'cash' && subjects.length === 1;

function filterByAccount(
  rows: Transaction[],
  query: Query,
  { accounts }: AnswerContext,
): Transaction[] {
  const accountIds = query.accountGroups.flat();
  if (accountIds.length === 0) return rows;
  if (query.flow !== 'transfer')
    return rows.filter(({ accountId }) => accountIds.includes(accountId));
  const cardIds = accounts.filter(({ type }) => type === 'credit').map(({ id }) => id);
  const namesEveryCard = cardIds.length > 0 && cardIds.every((id) => accountIds.includes(id));
  return rows.filter(
    ({ accountId, counterAccountId, categoryId }) =>
      accountIds.includes(accountId) ||
      accountIds.includes(counterAccountId ?? '') ||
      (namesEveryCard && categoryId === 'card-payment'),
  );
}

function computeTotal(
  rows: readonly Transaction[],
  query: Query,
  currency: string,
  context: AnswerContext,
): Money {
  if (query.deductibleOnly && currency === HOME_CURRENCY)
    return buildTaxReport(rows, context.accounts).total;
  if (query.flow === undefined) return sum(rows.map(({ amount }) => amount));
  if (query.flow === 'transfer' || isWithdrawalQuery(query))
    return sum(rows.map(({ amount }) => abs(amount)));
  const { spending, income, refunds } = totalsOf(rows, context, currency);
  return { spending, income, refund: refunds }[query.flow];
}

export function selectRows(
  query: Query,
  loadedRows: readonly Transaction[],
  context: AnswerContext,
  currency = chooseCurrency(query, context),
): Selection {
  const { periods, subjects, exclusions, minAmount, maxAmount, deductibleOnly } = query;
  const isWithdrawal = isWithdrawalQuery(query);
  const flow = isWithdrawal || deductibleOnly ? undefined : query.flow;
  const matchesFilter = rowMatcher(
    { flow, currency, minAmount, maxAmount, deductible: deductibleOnly || undefined },
    context,
  );
  const includedRows = new Set(subjects.flatMap((subject) => filterBySubject(loadedRows, subject)));
  const excludedRows = new Set(
    exclusions.flatMap((subject) => filterBySubject(loadedRows, subject)),
  );
  const matches = loadedRows.filter(
    (row) =>
      periods.some((period) => isWithin(row.date, period)) &&
      (subjects.length === 0 || includedRows.has(row)) &&
      !excludedRows.has(row) &&
      (!query.instalmentsOnly || row.instalment !== null) &&
      (!isWithdrawal || isNegative(row.amount)) &&
      matchesFilter(row),
  );
  const accountRows = filterByAccount(matches, query, context);
  const rows = flow === 'transfer' ? deduplicateTransfers(accountRows) : accountRows;
  return { query, rows, loadedRows, currency, total: computeTotal(rows, query, currency, context) };
}

export function narrowSelection(
  selection: Selection,
  rows: Transaction[],
  context: AnswerContext,
): Selection {
  return {
    ...selection,
    rows,
    total: computeTotal(rows, selection.query, selection.currency, context),
  };
}
