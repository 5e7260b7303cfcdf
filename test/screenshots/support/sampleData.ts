import { newBudget } from '@alcorte/domain/budgets/planning';
import { put, type Change } from '@alcorte/domain/changes';
import { addDays, addMonths, dayInMonth, monthOf, type Day } from '@alcorte/domain/day';
import { categoryRule } from '@alcorte/domain/entities/category';
import { SAMPLE_CARD_ANCHOR } from '../../../dev/samples/bills';
import { buildReadyUpload, buildStatement, buildStatementRow } from '../../../dev/samples/imports';
import { changesOf, sampleLedger } from '../../../dev/samples/ledger';
import { anAccount, anAnchor, aTransaction } from '../../../dev/samples/records';
import { buildMonthImport } from '../../../dev/samples/steadyLedger';
import { openAsGuest } from '../../browser/support/app';

/** A guest's clock is set to this day, so their screenshots are the same on every run. */
export const GUEST_TODAY = '2026-03-16';
export const LARGE_AMOUNT = '12345678.90';
export const LONG_NAME = 'María Guadalupe Fernández de la Garza y Villaseñor';
const LONG_MERCHANT = 'Distribuidora de Materiales para Construcción del Sureste';
const LONG_CATEGORY = 'Remodelación de la casa de los abuelos en Cuernavaca';
const BUDGET_LIMITS = {
  groceries: '6000.00',
  food: '1100.00',
  shopping: '4000.00',
  transport: '800.00',
  fuel: '1500.00',
};

export async function openWithGuestClock(page, changes: Change[] = []): Promise<void> {
  await page.clock.setSystemTime(`${GUEST_TODAY}T12:00:00-06:00`);
  await openAsGuest(page, changes);
  await page.getByRole('tablist').waitFor({ timeout: 60_000 });
}

/** Five months of two accounts, with budgets, a goal and a gap in the imported statements. */
export function buildTypicalData(today: Day, seed = 1): Change[] {
  const month = monthOf(today);
  const goal = { name: 'Fondo de emergencia', target: '60000.00', saved: '21500.00' };
  return [
    ...changesOf(sampleLedger({ today, seed })),
    ...Object.entries(BUDGET_LIMITS).map(([categoryId, limit]) =>
      put('budgets', newBudget(month, categoryId, limit)),
    ),
    ...[-1, -2, -4].map((offset) =>
      put('imports', {
        ...buildMonthImport('debit', addMonths(month, offset)),
        fileName: 'Estado de cuenta.pdf',
        rowCount: 24,
        createdAt: Date.parse(today),
      }),
    ),
    put('goals', { id: 'goal', ...goal, deadline: addDays(today, 365), createdAt: 0 }),
  ];
}

/** Long names and LARGE_AMOUNT in every kind of record. */
export function buildExtremeData(today: Day): Change[] {
  const month = monthOf(today);
  const closingDay = dayInMonth(addMonths(month, -1), 28);
  const amount = `-${LARGE_AMOUNT}`;
  const charge = { date: today, amount, description: LONG_MERCHANT, categoryId: 'custom' };
  const accounts = [
    anAccount({ name: `Nómina de ${LONG_NAME}`, last4s: ['7310'] }),
    anAccount({
      id: 'card',
      name: 'Tarjeta Platinum Internacional adicional de Guadalupe',
      type: 'credit',
      creditLimit: '13000000.00',
      statementDay: 28,
      dueDay: 18,
    }),
    anAccount({ id: 'dollars', name: 'Ahorro en dólares', type: 'savings', currency: 'USD' }),
    anAccount({ id: 'archived', name: 'Cartera', type: 'cash', archived: true }),
  ];
  const anchors = [
    anAnchor({ day: closingDay, balance: LARGE_AMOUNT }),
    anAnchor({ day: closingDay, balance: LARGE_AMOUNT, accountId: 'dollars' }),
    {
      ...SAMPLE_CARD_ANCHOR,
      day: closingDay,
      balance: LARGE_AMOUNT,
      dueDate: addDays(today, 2),
      noInterestPayment: LARGE_AMOUNT,
    },
  ];
  const transactions = [
    ...[90, 60, 30].map((daysAgo) =>
      aTransaction({ ...charge, date: addDays(today, -daysAgo), amount: '-11500000.00' }),
    ),
    aTransaction({
      ...charge,
      source: 'statement',
      printed: { text: `${LONG_MERCHANT.toUpperCase()} SA DE CV`, date: today, amount },
      note: 'Anticipo',
      deductible: true,
    }),
    aTransaction({
      date: today,
      amount: LARGE_AMOUNT,
      description: 'Nómina',
      categoryId: 'salary',
    }),
    aTransaction({ date: today, amount, description: 'Amazon', accountId: 'dollars' }),
    aTransaction({
      date: today,
      amount: '-850.00',
      description: `Dra. ${LONG_NAME}`,
      categoryId: 'health',
    }),
    aTransaction({
      date: today,
      amount: '-340.00',
      description: 'Cinépolis',
      categoryId: 'entertainment',
    }),
    aTransaction({
      date: today,
      amount: '120.00',
      description: 'Cinépolis',
      categoryId: 'entertainment',
    }),
  ];
  return [
    put('categories', { id: 'custom', name: LONG_CATEGORY, kind: 'expense', icon: 'tag-outline' }),
    ...changesOf({ accounts, anchors, transactions }),
    put(
      'categoryRules',
      categoryRule({ merchantKey: 'distribuidora', merchant: LONG_MERCHANT, categoryId: 'custom' }),
    ),
    put('budgets', {
      ...newBudget(month, 'custom', '10000000.00'),
      alerted80: true,
      alerted100: true,
    }),
    put('goals', {
      id: 'goal',
      name: LONG_CATEGORY,
      target: LARGE_AMOUNT,
      saved: '2345678.90',
      deadline: addDays(today, 90),
      createdAt: 0,
    }),
  ];
}

const CARD_STATEMENT = {
  accountType: 'credit',
  last4: '4821',
  periodStart: '2026-02-14',
  periodEnd: '2026-03-13',
  dueDate: '2026-04-02',
} as const;

const CARD_ROWS = [
  buildStatementRow('2026-03-07', 'OXXO SAN ANGEL', '-85.50', { suggestedCategoryId: 'groceries' }),
  buildStatementRow('2026-03-07', 'COMERCIAL RIMEX', '-640.00', {
    suggestedCategoryId: 'other',
    confidence: 0.3,
  }),
  buildStatementRow('2026-03-07', 'STARBUCKS REFORMA', '-250.00', { suggestedCategoryId: 'food' }),
  buildStatementRow('2026-03-09', 'LIVERPOOL', '-1000.00', {
    instalment: { number: 3, total: 12 },
  }),
  buildStatementRow('2026-03-09', 'BMOVIL.PAGO TDC', '8200.00', {
    suggestedCategoryId: 'card-payment',
  }),
  buildStatementRow('2026-03-09', 'UBER TRIP', '-132.40', { suggestedCategoryId: 'transport' }),
  buildStatementRow('2026-03-09', 'FARMACIAS GUADALAJARA', '-318.90', {
    suggestedCategoryId: 'health',
  }),
];

/** One upload in each state of Review. An upload's id is the last segment of its path. */
export const UPLOAD_CHANGES = {
  matching: [
    put(
      'transactions',
      aTransaction({
        date: '2026-03-06',
        amount: '-250.00',
        description: 'Starbucks',
        categoryId: 'food',
        accountId: 'card',
        source: 'receipt',
      }),
    ),
    put(
      'uploads',
      buildReadyUpload(
        { ...CARD_STATEMENT, rows: CARD_ROWS },
        { id: 'matching', fileName: 'Marzo 2026.pdf' },
      ),
    ),
  ],
  differing: [
    put(
      'uploads',
      buildReadyUpload(
        {
          ...CARD_STATEMENT,
          last4: '9035',
          check: 'differs',
          gap: { amount: `-${LARGE_AMOUNT}`, nearRow: 0 },
          rows: [
            buildStatementRow('2026-03-02', LONG_MERCHANT.toUpperCase(), `-${LARGE_AMOUNT}`),
            buildStatementRow('2026-03-03', 'BMOVIL.PAGO TDC', LARGE_AMOUNT, {
              suggestedCategoryId: 'card-payment',
              doubt: 'amount',
            }),
          ],
          otherAccounts: [buildStatement({ title: 'APARTADO' })],
        },
        { id: 'differing', fileName: `Estado de cuenta de ${LONG_NAME}.pdf` },
      ),
    ),
  ],
};
