import type { Day } from '../day';
import { holdsDebt, type Account } from '../entities/account';
import type { Anchor } from '../entities/anchor';
import type { Transaction } from '../entities/transaction';
import { groupBy } from '../lists';
import { add, HOME_CURRENCY, negate, subtract, sum, ZERO, type Money } from '../money';
import { createCashAccountResolver } from './cashAccounts';

export interface Balance {
  /** Debt is positive on a card or a loan. */
  amount: Money;
  /** The day of the newest anchor or row behind it. */
  asOf: Day | null;
}
/** By account id. */
export type Balances = ReadonlyMap<string, Balance>;

interface Movement {
  accountId: string;
  amount: Money;
  date: Day;
}

/** Each account's newest anchor, up to the day `until` when it is given. */
export function newestAnchors(anchors: readonly Anchor[], until?: Day): Map<string, Anchor> {
  const newest = new Map<string, Anchor>();
  for (const anchor of anchors) {
    if (until && anchor.day > until) continue;
    const best = newest.get(anchor.accountId);
    if (
      !best ||
      anchor.day > best.day ||
      (anchor.day === best.day && anchor.createdAt > best.createdAt)
    ) {
      newest.set(anchor.accountId, anchor);
    }
  }
  return newest;
}

function isAfter(anchor: Anchor | undefined, row: Transaction): boolean {
  if (!anchor) return true;
  if (anchor.importId !== null) return row.date > anchor.day && row.importId !== anchor.importId;
  if (row.date !== anchor.day) return row.date > anchor.day;
  // A typed figure has an instant, so what the user logs later that day moves it.
  return row.source !== 'statement' && row.createdAt > anchor.createdAt;
}

const latest = (days: Day[]) => days.reduce((a, b) => (a > b ? a : b), '');

/**
 * Returns a function that computes each account's balance: its newest anchor plus later rows.
 * Rows are passed in groups (one per month), and each group's subtotal is cached by identity.
 */
export function balanceReader(
  accounts: readonly Account[],
  anchors: readonly Anchor[],
  until?: Day,
) {
  const newest = newestAnchors(anchors, until);
  const resolveCashAccountId = createCashAccountResolver(accounts);
  const subtotalCache = new WeakMap<readonly Transaction[], Movement[]>();

  function netMovements(rows: readonly Transaction[]): Movement[] {
    const movements: Movement[] = [];
    for (const row of rows) {
      if (until && row.date > until) continue;
      if (isAfter(newest.get(row.accountId), row)) movements.push(row);
      if (row.pairId !== null) continue;
      const accountId =
        row.categoryId === 'cash'
          ? resolveCashAccountId(row.accountId, row.date)
          : row.counterAccountId;
      if (accountId && isAfter(newest.get(accountId), row)) {
        movements.push({ accountId, amount: negate(row.amount), date: row.date });
      }
    }
    return [...groupBy(movements, ({ accountId }) => accountId)].map(
      ([accountId, accountMovements]) => ({
        accountId,
        amount: sum(accountMovements.map(({ amount }) => amount)),
        date: latest(accountMovements.map(({ date }) => date)),
      }),
    );
  }

  return (groups: readonly (readonly Transaction[])[]): Balances => {
    const movements = groups.flatMap((rows) => {
      const net = subtotalCache.get(rows) ?? netMovements(rows);
      subtotalCache.set(rows, net);
      return net;
    });
    const byAccount = groupBy(movements, ({ accountId }) => accountId);
    return new Map(
      accounts.map((account) => {
        const anchor = newest.get(account.id);
        const accountMovements = byAccount.get(account.id) ?? [];
        const netAmount = sum(accountMovements.map(({ amount }) => amount));
        const amount = (holdsDebt(account) ? subtract : add)(anchor?.balance ?? ZERO, netAmount);
        const asOf =
          latest([anchor?.day ?? '', ...accountMovements.map(({ date }) => date)]) || null;
        return [account.id, { amount, asOf }];
      }),
    );
  };
}

export interface NetWorth {
  assets: Money;
  liabilities: Money;
  total: Money;
}

/** Assets less card and loan debt, over the accounts in one currency that are not archived. */
export function netWorthOf(
  accounts: readonly Account[],
  balances: Balances,
  currency = HOME_CURRENCY,
): NetWorth {
  const open = accounts.filter((account) => !account.archived && account.currency === currency);
  const total = (some: Account[]) => sum(some.map(({ id }) => balances.get(id)?.amount ?? ZERO));
  const assets = total(open.filter((account) => !holdsDebt(account)));
  const liabilities = total(open.filter(holdsDebt));
  return { assets, liabilities, total: subtract(assets, liabilities) };
}

/** The newest day behind the balances of these accounts. */
export function asOfDay(accounts: readonly Account[], balances: Balances): Day | null {
  return latest(accounts.map(({ id }) => balances.get(id)?.asOf ?? '')) || null;
}
