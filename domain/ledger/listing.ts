import { monthOf } from '../day';
import type { Account } from '../entities/account';
import type { Transaction } from '../entities/transaction';
import { compareText } from '../lists';
import { HOME_CURRENCY, sum, type Money } from '../money';
import { createSearch } from '../search';
import { rowMatcher, type RowFilter } from './filter';
import type { Books } from './totals';

/** One array of rows per month. Months and rows are sorted newest first. */
type RowGroups = readonly (readonly Transaction[])[];

export interface Listing {
  rows: readonly Transaction[];
  /** The signed sum of the rows in each of their currencies. */
  totals: { currency: string; amount: Money }[];
}

/** Pesos first, then the others by their code. */
export function currenciesOf(accounts: readonly Account[]): string[] {
  const rank = (currency: string) => (currency === HOME_CURRENCY ? '' : currency);
  return [...new Set(accounts.map(({ currency }) => currency))].sort((a, b) =>
    compareText(rank(a), rank(b)),
  );
}

export const isFilterActive = (filter: RowFilter): boolean =>
  Object.values(filter).some((value) => value !== undefined);

/** Drops the months that lie outside the filter's date range. */
export function filterGroupsByDate(groups: RowGroups, { from, to }: RowFilter): RowGroups {
  return groups.filter(([firstRow]) => {
    const month = monthOf(firstRow?.date ?? '');
    return (!from || month >= monthOf(from)) && (!to || month <= monthOf(to));
  });
}

/** Returns the account's newest rows, at most `limit`, without scanning older months. */
export function findLatestRows(groups: RowGroups, accountId: string, limit: number): Transaction[] {
  let rows: Transaction[] = [];
  for (const group of groups) {
    rows = rows.concat(group.filter((row) => row.accountId === accountId));
    if (rows.length >= limit) break;
  }
  return rows.slice(0, limit);
}

function sumByCurrency(rows: readonly Transaction[], accounts: readonly Account[]) {
  const byCurrency = new Map(currenciesOf(accounts).map((currency) => [currency, [] as Money[]]));
  const byAccount = new Map(accounts.map(({ id, currency }) => [id, byCurrency.get(currency)]));
  rows.forEach((row) => byAccount.get(row.accountId)?.push(row.amount));
  return [...byCurrency]
    .filter(([, amounts]) => amounts.length > 0)
    .map(([currency, amounts]) => ({ currency, amount: sum(amounts) }));
}

/**
 * `listRows` returns the rows that match `query` and every filter. `indexGroup` builds one month's
 * search index ahead of the first query.
 */
export function createLister() {
  const search = createSearch<Transaction>(
    (row) => `${row.description}\n${row.note}\n${row.printed?.text ?? ''}\n${row.amount}`,
  );

  function listRows(
    groups: RowGroups,
    books: Books,
    filters: readonly RowFilter[],
    query: string,
  ): Listing {
    const activeFilters = filters.filter(isFilterActive);
    let rows = search.find(activeFilters.reduce(filterGroupsByDate, groups), query);
    for (const filter of activeFilters) rows = rows.filter(rowMatcher(filter, books));
    return { rows, totals: sumByCurrency(rows, books.accounts) };
  }

  return { listRows, indexGroup: search.prepare };
}
