import { kindOfCategory } from '../categories';
import type { Account } from '../entities/account';
import type { Category } from '../entities/category';
import type { Transaction } from '../entities/transaction';
import { groupBy, indexById } from '../lists';
import { abs, compare, HOME_CURRENCY, isNegative, sum, type Money } from '../money';
import { createCashAccountResolver } from './cashAccounts';

/** What a row means for the totals. Refunds and transfers are neither spending nor income. */
export const FLOWS = ['spending', 'income', 'refund', 'transfer'] as const;
export type Flow = (typeof FLOWS)[number];

export interface Books {
  accounts: readonly Account[];
  /** The user's own categories. */
  categories: readonly Category[];
}

export type CountedRow = Pick<Transaction, 'accountId' | 'categoryId' | 'amount' | 'date'>;

export interface CategoryTotal {
  categoryId: string;
  spent: Money;
  refunded: Money;
}

export interface Totals {
  income: Money;
  spending: Money;
  refunds: Money;
  /** Largest spending first. */
  categories: CategoryTotal[];
}

export function flowReader({ accounts, categories }: Books): (row: CountedRow) => Flow {
  const resolveCashAccountId = createCashAccountResolver(accounts);
  return ({ accountId, categoryId, amount, date }) => {
    if (categoryId === 'cash' && resolveCashAccountId(accountId, date)) return 'transfer';
    const kind = kindOfCategory(categoryId, categories);
    if (kind !== 'expense') return kind;
    return isNegative(amount) ? 'spending' : 'refund';
  };
}

/** The one source of spending and income, for every screen and for the server. */
export function totalsOf(
  rows: readonly CountedRow[],
  books: Books,
  currency = HOME_CURRENCY,
): Totals {
  const accounts = indexById(books.accounts);
  const inCurrency = rows.filter((row) => accounts.get(row.accountId)?.currency === currency);
  const flows = groupBy(inCurrency, flowReader(books));
  const total = (some: CountedRow[] = []) => sum(some.map((row) => row.amount));

  const charges = groupBy(flows.get('spending') ?? [], (row) => row.categoryId);
  const refunds = groupBy(flows.get('refund') ?? [], (row) => row.categoryId);
  const categories = [...new Set([...charges.keys(), ...refunds.keys()])]
    .map((categoryId) => ({
      categoryId,
      spent: abs(total(charges.get(categoryId))),
      refunded: total(refunds.get(categoryId)),
    }))
    .sort((a, b) => compare(b.spent, a.spent));

  return {
    income: total(flows.get('income')),
    spending: sum(categories.map(({ spent }) => spent)),
    refunds: sum(categories.map(({ refunded }) => refunded)),
    categories,
  };
}
