import { monthsThrough } from '@alcorte/domain/day';
import { getWindowStart } from '@alcorte/domain/insights/context';
import { detectInsights } from '@alcorte/domain/insights/detectInsights';
import { anAccount, aTransaction } from '../../dev/samples/records';
import { buildMonthImport } from '../../dev/samples/steadyLedger';

export const DEBIT = anAccount();
export const CARD = anAccount({
  id: 'card',
  name: 'BBVA Crédito',
  type: 'credit',
  creditLimit: '40000.00',
});

export function buildSources({ today = '2026-05-15', ...fields }) {
  return {
    today,
    windowStart: getWindowStart(today),
    accounts: [DEBIT, CARD],
    anchors: [],
    budgets: [],
    categories: [],
    imports: [],
    recurring: [],
    reminders: [],
    rows: [],
    ...fields,
  };
}

/** Returns a function that runs every detector and keeps the findings of `kind`. */
export const createDetector = (kind) => (fields) =>
  detectInsights(buildSources(fields)).filter(({ facts }) => facts.kind === kind);

export const buildCardRow = (date, amount, fields = {}) =>
  aTransaction({
    date,
    amount,
    accountId: 'card',
    source: 'statement',
    importId: `card-${date.slice(0, 7)}`,
    ...fields,
  });

export const buildImports = (accountId, firstMonth, lastMonth) =>
  monthsThrough(firstMonth, lastMonth).map((month) => buildMonthImport(accountId, month));
