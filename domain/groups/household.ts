import { z } from 'zod';
import { isSystemCategory } from '../categories';
import type { Account } from '../entities/account';
import * as field from '../entities/fields';
import { netWorthOf, type Balances } from '../ledger/balances';
import { totalsOf, type Books, type CategoryTotal, type CountedRow } from '../ledger/totals';
import { groupBy } from '../lists';
import { compare, sum } from '../money';

/** Replaces the id of every user-defined category, whose name is private. */
export const CUSTOM_CATEGORIES_ID = 'custom';

export const currencyBalanceSchema = z.object({
  currency: field.currency,
  assets: field.money,
  liabilities: field.money,
  total: field.money,
});
type CurrencyBalance = z.infer<typeof currencyBalanceSchema>;

export const currencyTotalsSchema = z.object({
  currency: field.currency,
  income: field.money,
  spending: field.money,
  categories: z.array(
    z.object({ categoryId: field.id, spent: field.money, refunded: field.money }),
  ),
});
export type CurrencyTotals = z.infer<typeof currencyTotalsSchema>;

const listCurrencies = (accounts: readonly Account[]) => [
  ...new Set(accounts.map(({ currency }) => currency)),
];

function mergeCategoryTotals(categories: readonly CategoryTotal[]): CategoryTotal[] {
  const groups = groupBy(categories, ({ categoryId }) =>
    isSystemCategory(categoryId) ? categoryId : CUSTOM_CATEGORIES_ID,
  );
  return [...groups]
    .map(([categoryId, group]) => ({
      categoryId,
      spent: sum(group.map(({ spent }) => spent)),
      refunded: sum(group.map(({ refunded }) => refunded)),
    }))
    .sort((a, b) => compare(b.spent, a.spent));
}

/** Returns one member's dashboard totals for `rows`, in each currency of their accounts. */
export function summarizeTotals(rows: readonly CountedRow[], books: Books): CurrencyTotals[] {
  return listCurrencies(books.accounts).map((currency) => {
    const { income, spending, categories } = totalsOf(rows, books, currency);
    return { currency, income, spending, categories: mergeCategoryTotals(categories) };
  });
}

/** Returns one member's dashboard balance in each currency of their non-archived accounts. */
export function summarizeBalances(
  accounts: readonly Account[],
  balances: Balances,
): CurrencyBalance[] {
  return listCurrencies(accounts.filter(({ archived }) => !archived)).map((currency) => ({
    currency,
    ...netWorthOf(accounts, balances, currency),
  }));
}

export function mergeTotals(memberTotals: readonly CurrencyTotals[]): CurrencyTotals[] {
  return [...groupBy(memberTotals, ({ currency }) => currency)].map(([currency, group]) => ({
    currency,
    income: sum(group.map(({ income }) => income)),
    spending: sum(group.map(({ spending }) => spending)),
    categories: mergeCategoryTotals(group.flatMap(({ categories }) => categories)),
  }));
}

export function mergeBalances(memberBalances: readonly CurrencyBalance[]): CurrencyBalance[] {
  return [...groupBy(memberBalances, ({ currency }) => currency)].map(([currency, group]) => ({
    currency,
    assets: sum(group.map(({ assets }) => assets)),
    liabilities: sum(group.map(({ liabilities }) => liabilities)),
    total: sum(group.map(({ total }) => total)),
  }));
}
