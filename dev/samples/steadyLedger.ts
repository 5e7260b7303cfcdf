import { put, type Change } from '@alcorte/domain/changes';
import {
  addMonths,
  dayInMonth,
  lastDayOf,
  monthOf,
  rangeOfMonth,
  type Month,
} from '@alcorte/domain/day';
import { newImport, type StatementImport } from '@alcorte/domain/entities/statementImport';
import type { Transaction } from '@alcorte/domain/entities/transaction';
import { groupBy } from '@alcorte/domain/lists';
import { changesOf, sampleLedger, type SampleLedger } from './ledger';
import { anAnchor } from './records';

interface StatementMonth extends SampleLedger {
  month: Month;
  imports: StatementImport[];
}

/** A confirmed statement that covers one calendar month. */
export function buildMonthImport(accountId: string, month: Month): StatementImport {
  const { from, to } = rangeOfMonth(month);
  return newImport({
    id: `${accountId}-${month}`,
    status: 'confirmed',
    accountId,
    fileName: 'estado.pdf',
    periodStart: from,
    periodEnd: to,
    createdAt: 0,
  });
}

/**
 * The debit and card statements of an invented person whose habits and prices never change, oldest
 * first. Purchases are random, so a month's totals vary by chance alone.
 */
export function buildSteadyMonths(options: {
  lastMonth: Month;
  monthCount: number;
  rowsPerMonth: number;
  seed: number;
}): StatementMonth[] {
  const { lastMonth, monthCount, rowsPerMonth, seed } = options;
  const { accounts, transactions } = sampleLedger({
    today: lastDayOf(lastMonth),
    months: monthCount,
    rows: monthCount * rowsPerMonth,
    seed,
  });
  return [...groupBy(transactions, ({ date }) => monthOf(date))].map(([month, rows]) => {
    const buildAnchorFields = (accountId: string) => ({
      id: `${accountId}-${month}`,
      importId: `${accountId}-${month}`,
      accountId,
      day: lastDayOf(month),
    });
    return {
      month,
      accounts,
      imports: accounts.map(({ id }) => buildMonthImport(id, month)),
      transactions: rows.map((row): Transaction => ({
        ...row,
        source: 'statement',
        importId: `${row.accountId}-${month}`,
      })),
      anchors: [
        anAnchor({ ...buildAnchorFields('debit'), balance: '30000.00' }),
        anAnchor({
          ...buildAnchorFields('card'),
          balance: '12000.00',
          noInterestPayment: '12000.00',
          dueDate: dayInMonth(addMonths(month, 1), 18),
        }),
      ],
    };
  });
}

export const buildMonthChanges = (statementMonth: StatementMonth): Change[] => [
  ...changesOf(statementMonth),
  ...statementMonth.imports.map((record) => put('imports', record)),
];
