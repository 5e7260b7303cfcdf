import { monthOf } from '../day';
import type { Account } from '../entities/account';
import type { Transaction } from '../entities/transaction';
import { compareText } from '../lists';
import { HOME_CURRENCY, sumCentavos, toCentavos, type Money } from '../money';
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

/** A row with its amount parsed, because parsing would dominate the total on each keystroke. */
interface Entry {
  row: Transaction;
  /** The row's index in its group. */
  index: number;
  centavos: number;
}

const entryCache = new WeakMap<readonly Transaction[], Entry[]>();

function getEntries(group: readonly Transaction[]): Entry[] {
  const entries =
    entryCache.get(group) ??
    group.map((row, index) => ({ row, index, centavos: toCentavos(row.amount) }));
  entryCache.set(group, entries);
  return entries;
}

function buildListing(entryGroups: Entry[][], accounts: readonly Account[]): Listing {
  const byCurrency = new Map(currenciesOf(accounts).map((currency) => [currency, [] as number[]]));
  const byAccount = new Map(accounts.map(({ id, currency }) => [id, byCurrency.get(currency)]));
  const rows: Transaction[] = [];
  for (const entries of entryGroups) {
    for (const { row, centavos } of entries) {
      rows.push(row);
      byAccount.get(row.accountId)?.push(centavos);
    }
  }
  const totals = [...byCurrency]
    .filter(([, amounts]) => amounts.length > 0)
    .map(([currency, amounts]) => ({ currency, amount: sumCentavos(amounts) }));
  return { rows, totals };
}

/**
 * `applyFilters` evaluates the filters once and returns a function that searches the remaining
 * rows, so a keystroke costs only the search. `indexGroup` builds one month's index in advance.
 */
export function createLister() {
  const search = createSearch<Transaction>(
    (row) => `${row.description}\n${row.note}\n${row.printed?.text ?? ''}\n${row.amount}`,
  );

  function applyFilters(allGroups: RowGroups, books: Books, filters: readonly RowFilter[]) {
    const activeFilters = filters.filter(isFilterActive);
    const matchers = activeFilters.map((filter) => rowMatcher(filter, books));
    const groups = activeFilters.reduce(filterGroupsByDate, allGroups);
    const filteredGroups = groups.map((group) => ({
      group,
      entries: matchers.reduce(
        (entries, matchesRow) => entries.filter(({ row }) => matchesRow(row)),
        getEntries(group),
      ),
    }));

    return function searchRows(query: string): Listing {
      const getPredicate = search.compileQuery(groups, query);
      const matches = filteredGroups.map(({ group, entries }) => {
        const matchesQuery = getPredicate(group);
        return entries.filter((entry) => matchesQuery(entry.index));
      });
      return buildListing(matches, books.accounts);
    };
  }

  return { applyFilters, indexGroup: search.prepare };
}
