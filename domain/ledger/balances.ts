import type { Day } from '../day';
import { holdsDebt, type Account } from '../entities/account';
import type { Anchor } from '../entities/anchor';
import type { Transaction } from '../entities/transaction';
import { groupBy } from '../lists';
import { add, HOME_CURRENCY, max, min, negate, subtract, sum, ZERO, type Money } from '../money';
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
  /** Derived from another account's row, while this account's own row is missing. */
  isInferred: boolean;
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

function isAfterAnchor(anchor: Anchor | undefined, row: Transaction): boolean {
  if (!anchor) return true;
  // The anchor already includes a row printed on or before its day, even if `row.date` was edited.
  if (row.printed && row.printed.date <= anchor.day) return false;
  if (anchor.importId !== null) return row.date > anchor.day && row.importId !== anchor.importId;
  if (row.date !== anchor.day) return row.date > anchor.day;
  // A typed figure has an instant, so what the user logs later that day moves it.
  return row.source !== 'statement' && row.createdAt > anchor.createdAt;
}

const latest = (days: Day[]) => days.reduce((a, b) => (a > b ? a : b), '');

const sumAmounts = (movements: readonly Movement[] = []) =>
  sum(movements.map(({ amount }) => amount));

/** Reduces `movements` to at most two per account: its own and its inferred ones. */
function subtotalMovements(movements: readonly Movement[]): Movement[] {
  return [...groupBy(movements, ({ accountId }) => accountId)].flatMap(([accountId, ofAccount]) =>
    [...groupBy(ofAccount, ({ isInferred }) => isInferred)].map(([isInferred, group]) => ({
      accountId,
      isInferred,
      amount: sumAmounts(group),
      date: latest(group.map(({ date }) => date)),
    })),
  );
}

function applyMovements(account: Account, anchorBalance: Money, movements: Movement[]): Money {
  if (!holdsDebt(account)) return add(anchorBalance, sumAmounts(movements));
  const byInferred = groupBy(movements, ({ isInferred }) => isInferred);
  const debt = subtract(anchorBalance, sumAmounts(byInferred.get(false)));
  // Inferred payments beyond `debt` paid for purchases that were never imported: they are no asset.
  return subtract(debt, min(sumAmounts(byInferred.get(true)), max(debt, ZERO)));
}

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

  function listMovements(rows: readonly Transaction[]): Movement[] {
    const movements: Movement[] = [];
    for (const row of rows) {
      const { accountId, amount, date } = row;
      if (until && date > until) continue;
      if (isAfterAnchor(newest.get(accountId), row)) {
        movements.push({ accountId, amount, date, isInferred: false });
      }
      if (row.pairId !== null) continue;
      const targetId =
        row.categoryId === 'cash' ? resolveCashAccountId(accountId, date) : row.counterAccountId;
      if (targetId && isAfterAnchor(newest.get(targetId), row)) {
        movements.push({ accountId: targetId, amount: negate(amount), date, isInferred: true });
      }
    }
    return movements;
  }

  return (groups: readonly (readonly Transaction[])[]): Balances => {
    const movements = groups.flatMap((rows) => {
      const subtotals = subtotalCache.get(rows) ?? subtotalMovements(listMovements(rows));
      subtotalCache.set(rows, subtotals);
      return subtotals;
    });
    const byAccount = groupBy(movements, ({ accountId }) => accountId);
    return new Map(
      accounts.map((account) => {
        const anchor = newest.get(account.id);
        const accountMovements = byAccount.get(account.id) ?? [];
        const amount = applyMovements(account, anchor?.balance ?? ZERO, accountMovements);
        const asOf =
          latest([anchor?.day ?? '', ...accountMovements.map(({ date }) => date)]) || null;
        return [account.id, { amount, asOf }];
      }),
    );
  };
}

interface NetWorth {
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
