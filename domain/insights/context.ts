import { addDays, addMonths, firstDayOf, isWithin, monthOf, type Day, type Month } from '../day';
import type { Account } from '../entities/account';
import type { Anchor } from '../entities/anchor';
import type { Budget } from '../entities/budget';
import type { Recurring } from '../entities/recurring';
import type { Reminder } from '../entities/reminder';
import type { StatementImport } from '../entities/statementImport';
import type { Transaction } from '../entities/transaction';
import { getImportPeriod } from '../imports/period';
import { balanceReader, newestAnchors, type Balances } from '../ledger/balances';
import { findCompleteMonths } from '../ledger/completeMonths';
import { dataThrough } from '../ledger/coverage';
import { flowReader, type Books } from '../ledger/totals';
import { compareText, groupBy, indexById } from '../lists';
import { HOME_CURRENCY } from '../money';
import { isActiveCharge, listRecurringCharges, type RecurringCharge } from '../recurring/charges';
import { detectSeries } from '../recurring/series';

const WINDOW_MONTH_COUNT = 6;
export const RECENT_DAYS = 90;

/** The first day whose rows the detectors need. */
export const getWindowStart = (today: Day): Day =>
  firstDayOf(addMonths(monthOf(today), -WINDOW_MONTH_COUNT));

export interface InsightSources extends Books {
  today: Day;
  /** `rows` holds every transaction from this day through `today`. */
  windowStart: Day;
  rows: readonly Transaction[];
  anchors: readonly Anchor[];
  budgets: readonly Budget[];
  imports: readonly StatementImport[];
  recurring: readonly Recurring[];
  reminders: readonly Reminder[];
}

/** The sources cut to the window, with what several detectors derive from them. */
export interface InsightContext extends InsightSources {
  /** Peso accounts that are not archived. */
  openAccounts: Account[];
  /** Spending rows in pesos, oldest first. */
  charges: Transaction[];
  refunds: Transaction[];
  rowsByMonth: Record<Month, Transaction[]>;
  /** Newest first. */
  completeMonths: Month[];
  /** `RECENT_DAYS` before the last day with data. Earlier events are not reported. */
  recentSince: Day;
  /** Valid only for an account in `anchorsByAccount`. */
  balances: Balances;
  anchorsByAccount: ReadonlyMap<string, Anchor>;
  /** Active, in pesos. */
  recurringCharges: RecurringCharge[];
}

export function buildContext(sources: InsightSources): InsightContext {
  const { accounts, today, windowStart } = sources;
  const window = { from: windowStart, to: today };
  const rows = sources.rows
    .filter(({ date }) => isWithin(date, window))
    .sort((a, b) => compareText(a.date, b.date) || compareText(a.id, b.id));
  const anchors = sources.anchors.filter(({ day }) => isWithin(day, window));
  const imports = sources.imports.filter(({ status }) => status === 'confirmed');

  const pesoAccounts = accounts.filter(({ currency }) => currency === HOME_CURRENCY);
  const pesoAccountsById = indexById(pesoAccounts);
  const pesoRows = rows.filter(({ accountId }) => pesoAccountsById.has(accountId));
  const rowsByFlow = groupBy(pesoRows, flowReader(sources));
  const rowsByMonth = Object.fromEntries(groupBy(pesoRows, ({ date }) => monthOf(date)));
  const lastDataDay = dataThrough([rows.slice(-1)], imports, today);

  return {
    ...sources,
    rows,
    anchors,
    imports,
    rowsByMonth,
    openAccounts: pesoAccounts.filter(({ archived }) => !archived),
    charges: rowsByFlow.get('spending') ?? [],
    refunds: rowsByFlow.get('refund') ?? [],
    completeMonths: findCompleteMonths(
      { accounts, imports, rowsByMonth, today },
      WINDOW_MONTH_COUNT,
    ).filter((month) => firstDayOf(month) >= windowStart),
    recentSince: addDays(lastDataDay ?? today, -RECENT_DAYS),
    balances: balanceReader(accounts, anchors)([rows]),
    anchorsByAccount: newestAnchors(anchors),
    recurringCharges: listRecurringCharges(detectSeries(pesoRows, sources), {
      accounts,
      answers: sources.recurring,
      imports,
      dataThrough: lastDataDay,
      today,
    }).filter(isActiveCharge),
  };
}

/** Whether a charge made on `day` in that account would be in `context.rows`. */
export function hasDataOn(context: InsightContext, accountId: string, day: Day): boolean {
  if (day < context.windowStart) return false;
  const periods = context.imports
    .filter((record) => record.accountId === accountId)
    .flatMap((record) => getImportPeriod(record) ?? []);
  return periods.length > 0
    ? periods.some((period) => isWithin(day, period))
    : context.rows.some((row) => row.accountId === accountId && row.date <= day);
}
