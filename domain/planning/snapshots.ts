import {
  addDays,
  addMonths,
  lastDayOf,
  monthOf,
  monthsThrough,
  type Day,
  type Month,
} from '../day';
import type { Account } from '../entities/account';
import { typedAnchor, type Anchor } from '../entities/anchor';
import type { Snapshot } from '../entities/snapshot';
import type { Transaction } from '../entities/transaction';
import { balanceReader, netWorthOf, newestAnchors, type Balances } from '../ledger/balances';
import { compareText } from '../lists';
import { subtract, ZERO, type Money } from '../money';

/** Bounds the history when a row has a mistyped year. */
const MAX_SNAPSHOT_COUNT = 120;

export interface SnapshotInput {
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

/** For each account with rows before its first anchor, derives the balance before those rows. */
function deriveOpeningAnchors(
  { accounts, anchors, rowsByMonth }: SnapshotInput,
  firstRowDays: ReadonlyMap<string, Day>,
): Anchor[] {
  const sortedAnchors = [...anchors].sort(
    (a, b) => compareText(a.day, b.day) || b.createdAt - a.createdAt,
  );
  const firstAnchors: Anchor[] = [];
  const zeroAnchors: Anchor[] = [];
  for (const [accountId, firstRowDay] of firstRowDays) {
    const firstAnchor = sortedAnchors.find((anchor) => anchor.accountId === accountId);
    if (!firstAnchor || firstAnchor.day <= firstRowDay) continue;
    firstAnchors.push(firstAnchor);
    zeroAnchors.push(createEndOfDayAnchor(accountId, addDays(firstRowDay, -1), ZERO));
  }
  // A statement can hold a row that is dated after its closing day.
  const rowGroups = Object.entries(rowsByMonth)
    .filter(([month]) => firstAnchors.some(({ day }) => month <= addMonths(monthOf(day), 1)))
    .map(([, rows]) => rows);
  // The true balance and the one that starts from zero differ by the opening balance.
  const fromFirstAnchor = balanceReader(accounts, firstAnchors)(rowGroups);
  const fromZero = balanceReader(accounts, zeroAnchors)(rowGroups);
  return zeroAnchors.map((anchor) => ({
    ...anchor,
    balance: subtract(
      getAmount(fromFirstAnchor, anchor.accountId),
      getAmount(fromZero, anchor.accountId),
    ),
  }));
}

/** Carries each month's closing balances into the next, so that every row is read once. */
function computeMonthEndBalances(
  input: SnapshotInput,
  months: readonly Month[],
  firstRowDays: ReadonlyMap<string, Day>,
): Map<Month, Balances> {
  const { accounts, rowsByMonth } = input;
  const anchors = [...input.anchors, ...deriveOpeningAnchors(input, firstRowDays)];
  const balancesByMonth = new Map<Month, Balances>();
  let carriedAnchors: Anchor[] = [];
  let previousMonth = '';
  for (const month of months) {
    const lastDay = lastDayOf(month);
    const rowGroups = Object.entries(rowsByMonth)
      .filter(([rowMonth]) => rowMonth > previousMonth && rowMonth <= month)
      .map(([, rows]) => rows);
    const balances = balanceReader(accounts, [...anchors, ...carriedAnchors], lastDay)(rowGroups);
    balancesByMonth.set(month, balances);
    carriedAnchors = accounts.map(({ id }) =>
      createEndOfDayAnchor(id, lastDay, getAmount(balances, id)),
    );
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

  return [...computeMonthEndBalances(input, months, firstRowDays)].map(([month, balances]) => {
    const { assets, liabilities } =
      month === currentMonth
        ? netWorthOf(accounts, currentBalances)
        : netWorthOf(listAccountsOpenOn(lastDayOf(month)), balances);
    return { id: month, month, assets, liabilities };
  });
}
