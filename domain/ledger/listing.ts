import type { Account } from '../entities/account';
import type { Transaction } from '../entities/transaction';
import { compareText } from '../lists';
import { HOME_CURRENCY, sum, type Money } from '../money';
import { createSearch } from '../search';
import { rowMatcher, type RowFilter } from './filter';
import type { Books } from './totals';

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

export const narrows = (filter: RowFilter): boolean =>
  Object.values(filter).some((value) => value !== undefined);

function totalsByCurrency(rows: readonly Transaction[], accounts: readonly Account[]) {
  const byCurrency = new Map(currenciesOf(accounts).map((currency) => [currency, [] as Money[]]));
  const byAccount = new Map(accounts.map(({ id, currency }) => [id, byCurrency.get(currency)]));
  rows.forEach((row) => byAccount.get(row.accountId)?.push(row.amount));
  return [...byCurrency]
    .filter(([, amounts]) => amounts.length > 0)
    .map(([currency, amounts]) => ({ currency, amount: sum(amounts) }));
}

/** Lists the rows that pass every filter and hold the query. `prepare` reads a month in advance. */
export function createLister() {
  const { find, prepare } = createSearch<Transaction>(
    (row) => `${row.description}\n${row.note}\n${row.printed?.text ?? ''}\n${row.amount}`,
  );

  function list(
    groups: readonly (readonly Transaction[])[],
    books: Books,
    filters: readonly RowFilter[],
    query: string,
  ): Listing {
    const rows = filters
      .filter(narrows)
      .reduce((kept, filter) => kept.filter(rowMatcher(filter, books)), find(groups, query));
    return { rows, totals: totalsByCurrency(rows, books.accounts) };
  }

  return { list, prepare };
}
