import { addMonths, lastDayOf, monthOf, monthsThrough, type Day, type Month } from '../day';
import type { Account } from '../entities/account';
import { typedAnchor, type Anchor } from '../entities/anchor';
import type { Snapshot } from '../entities/snapshot';
import type { Transaction } from '../entities/transaction';
import {
  balanceReader,
  netWorthOf,
  newestAnchors,
  type Balance,
  type Balances,
} from '../ledger/balances';
import { add, subtract, ZERO, type Money } from '../money';

/** Bounds the history when a row has a mistyped year. */
const MAX_SNAPSHOT_COUNT = 120;

interface SnapshotInput {
  accounts: readonly Account[];
  anchors: readonly Anchor[];
  rowsByMonth: Readonly<Record<Month, readonly Transaction[]>>;
  currentBalances: Balances;
  today: Day;
}

const getAmount = (balances: Balances, accountId: string): Money =>
  balances.get(accountId)?.amount ?? ZERO;

/** An anchor that includes every row dated `day` or earlier. */
const createEndOfDayAnchor = (accountId: string, day: Day, balance: Money): Anchor =>
  typedAnchor({ id: accountId, accountId, day, balance, createdAt: Number.MAX_SAFE_INTEGER });

function findFirstRowDays(rowGroups: readonly (readonly Transaction[])[]): Map<string, Day> {
  const firstDays = new Map<string, Day>();
  for (const rows of rowGroups) {
    for (const { accountId, date } of rows) {
      if (date <= (firstDays.get(accountId) ?? date)) firstDays.set(accountId, date);
    }
  }
  return firstDays;
}

/**
 * Carries each month's closing balances into the next, so that a row is read about once. An account
 * starts from zero, and its first anchor corrects the months before it.
 */
function computeMonthEndBalances(
  { accounts, anchors, rowsByMonth }: SnapshotInput,
  months: readonly Month[],
): Map<Month, Balances> {
  const balancesByMonth = new Map<Month, Map<string, Balance>>();
  let carriedAnchors: Anchor[] = [];
  let previousAnchors = new Map<string, Anchor>();
  let previousMonth = '';
  for (const month of months) {
    const lastDay = lastDayOf(month);
    const rowGroups = Object.entries(rowsByMonth)
      .filter(([rowMonth]) => rowMonth > previousMonth && rowMonth <= month)
      .map(([, rows]) => rows);
    const balances = balanceReader(accounts, [...anchors, ...carriedAnchors], lastDay)(rowGroups);
    const readUnanchoredBalances = balanceReader(accounts, carriedAnchors, lastDay);
    const currentAnchors = newestAnchors(anchors, lastDay);
    for (const accountId of currentAnchors.keys()) {
      if (previousAnchors.has(accountId)) continue;
      const openingBalance = subtract(
        getAmount(balances, accountId),
        getAmount(readUnanchoredBalances(rowGroups), accountId),
      );
      for (const earlierBalances of balancesByMonth.values()) {
        const amount = add(getAmount(earlierBalances, accountId), openingBalance);
        earlierBalances.set(accountId, { amount, asOf: null });
      }
    }
    balancesByMonth.set(month, new Map(balances));
    carriedAnchors = accounts.map(({ id }) =>
      createEndOfDayAnchor(id, lastDay, getAmount(balances, id)),
    );
    previousAnchors = currentAnchors;
    previousMonth = month;
  }
  return balancesByMonth;
}

/** Net worth at the end of each month since the first data, oldest first. The last one is today's. */
export function computeSnapshots(input: SnapshotInput): Snapshot[] {
  const { accounts, anchors, rowsByMonth, currentBalances, today } = input;
  const currentMonth = monthOf(today);
  const dataMonths = [...Object.keys(rowsByMonth), ...anchors.map(({ day }) => monthOf(day))];
  const months = monthsThrough(
    addMonths(currentMonth, 1 - MAX_SNAPSHOT_COUNT),
    currentMonth,
  ).filter((month) => dataMonths.some((dataMonth) => dataMonth <= month));
  const firstRowDays = findFirstRowDays(Object.values(rowsByMonth));

  /** An account counts from its first row or anchor and, if archived, until its last. */
  function listAccountsOpenOn(day: Day): Account[] {
    const anchorsByAccount = newestAnchors(anchors, day);
    return accounts
      .filter(({ id }) => anchorsByAccount.has(id) || (firstRowDays.get(id) ?? today) <= day)
      .filter(({ id, archived }) => !archived || (currentBalances.get(id)?.asOf ?? '') >= day)
      .map((account) => ({ ...account, archived: false }));
  }

  return [...computeMonthEndBalances(input, months)].map(([month, balances]) => {
    const { assets, liabilities } =
      month === currentMonth
        ? netWorthOf(accounts, currentBalances)
        : netWorthOf(listAccountsOpenOn(lastDayOf(month)), balances);
    return { id: month, month, assets, liabilities };
  });
}
