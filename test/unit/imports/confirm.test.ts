import { put } from '@alcorte/domain/changes';
import { buildConfirmChanges, findMonthWithMostRows } from '@alcorte/domain/imports/confirm';
import { expect, test } from 'vitest';
import { buildReadyUpload, buildStatement, buildStatementRow } from '../../../dev/samples/imports';
import { anAccount } from '../../../dev/samples/records';
import { openImportDriver } from '../../support/importDriver';

const CARD = {
  accountType: 'credit',
  last4: '4821',
  creditLimit: '60000.00',
  dueDate: '2026-06-20',
};
const APRIL = {
  periodStart: '2026-04-01',
  periodEnd: '2026-04-30',
  rows: [buildStatementRow('2026-04-10', 'SORIANA', '-300.00')],
};

test('creates the card from the statement’s header', async () => {
  const driver = await openImportDriver();
  await driver.importStatement(CARD);
  expect(driver.getLedger().accounts).toMatchObject([
    {
      name: 'BBVA Crédito',
      type: 'credit',
      last4s: ['4821'],
      creditLimit: '60000.00',
      statementDay: 31,
      dueDay: 20,
    },
  ]);
});

test('stores the closing balance and the amounts to pay in an anchor', async () => {
  const driver = await openImportDriver();
  const payments = { noInterestPayment: '4200.00', minimumPayment: '750.00' };
  await driver.importStatement({ ...CARD, ...payments });
  expect(driver.getLedger().anchors).toMatchObject([
    { day: '2026-05-31', balance: '5000.00', dueDate: '2026-06-20', ...payments },
  ]);
});

test('saves neither excluded nor deleted rows', async () => {
  const driver = await openImportDriver();
  const rows = ['-1.00', '-20.00', '-300.00'].map((amount) =>
    buildStatementRow('2026-05-03', 'OXXO', amount),
  );
  await driver.importStatement(
    { rows },
    { edits: { 0: { included: false }, 1: { deleted: true } } },
  );
  expect(driver.getTotals('2026-05').spending).toBe('300.00');
});

test('records the amount by which the rows differ from the bank’s balance', async () => {
  const driver = await openImportDriver();
  const gap = { amount: '-310.00', nearRow: 0 };
  expect((await driver.importStatement({ check: 'differs', gap })).gapAmount).toBe('-310.00');
});

test('confirming a second time changes nothing', async () => {
  const driver = await openImportDriver();
  const review = driver.reviewStatement({});
  await driver.confirmReview(review);
  expect(buildConfirmChanges(review, driver.getLedger())).toEqual([]);
});

test('an older statement changes neither the balance nor the credit limit', async () => {
  const driver = await openImportDriver();
  const { accountId } = await driver.importStatement(CARD);
  await driver.importStatement({
    ...CARD,
    ...APRIL,
    closingBalance: '1.00',
    creditLimit: '100.00',
  });
  expect(driver.getBalance(accountId)).toBe('5000.00');
  expect(driver.getLedger().accounts).toMatchObject([{ creditLimit: '60000.00' }]);
});

test.each([
  ['includes', '10000.00'],
  ['omits', '1000.00'],
])(
  'an instalment is spending and the rest is debt, when the closing balance %s it',
  async (_, closingBalance) => {
    const driver = await openImportDriver();
    const instalment = { number: 3, total: 12 };
    const { accountId } = await driver.importStatement({
      ...CARD,
      openingBalance: '0.00',
      closingBalance,
      noInterestPayment: '1000.00',
      plans: [
        {
          ...instalment,
          description: 'LIVERPOOL',
          originalAmount: '12000.00',
          pending: '9000.00',
          monthlyPayment: '1000.00',
        },
      ],
      rows: [buildStatementRow('2026-05-09', 'LIVERPOOL', '-1000.00', { instalment })],
    });
    expect(driver.getTotals('2026-05').spending).toBe('1000.00');
    expect(driver.getBalance(accountId)).toBe('10000.00');
  },
);

test('a replaced card’s digits join its account', async () => {
  const driver = await openImportDriver();
  const { accountId } = await driver.importStatement({ ...CARD, ...APRIL });
  await driver.importStatement(
    { ...CARD, last4: '9902' },
    { target: { accountId }, joinDigits: true },
  );
  expect(driver.getLedger().accounts).toMatchObject([{ last4s: ['4821', '9902'] }]);
});

test('a second card of the same bank gets its own account and a distinct name', async () => {
  const driver = await openImportDriver();
  await driver.importStatement(CARD);
  await driver.importStatement({ ...CARD, last4: '9902' });
  expect(driver.getLedger().accounts.map(({ name }) => name)).toEqual([
    'BBVA Crédito',
    'BBVA Crédito 9902',
  ]);
});

test('an account created by hand for the same bank is matched and takes the digits', async () => {
  const driver = await openImportDriver([put('accounts', anAccount({ name: 'Nómina' }))]);
  await driver.importStatement({});
  expect(driver.getLedger().accounts).toMatchObject([
    { name: 'Nómina', bank: 'bbva', last4s: ['7310'] },
  ]);
});

test('a card statement saved to a debit account sets no anchor', async () => {
  const driver = await openImportDriver([put('accounts', anAccount())]);
  await driver.importStatement(CARD, { target: { accountId: 'debit' } });
  expect(driver.getLedger().anchors).toEqual([]);
});

test('a file with a savings pocket stays open until both accounts are confirmed', async () => {
  const upload = buildReadyUpload({ otherAccounts: [buildStatement({ title: 'APARTADO' })] });
  const driver = await openImportDriver([put('uploads', upload)]);
  await driver.confirmReview(driver.reviewUpload(upload));
  expect(driver.getLedger().uploads).toHaveLength(1);
  await driver.confirmReview(driver.reviewUpload(upload));
  expect(driver.getLedger()).toMatchObject({
    uploads: [],
    accounts: [{ name: 'BBVA Débito' }, { name: 'BBVA Apartado', type: 'savings' }],
  });
});

test.each([
  ['DETALLE DE LA CUENTA: AHORRO FLEXIBLE #****5984', 'BBVA Ahorro flexible'],
  ['Detalle de movimientos', 'BBVA Débito 5984'],
])('a second account titled %s is named %s', async (title, expected) => {
  const upload = buildReadyUpload({ otherAccounts: [buildStatement({ title, last4: '5984' })] });
  const driver = await openImportDriver();
  await driver.confirmReview(driver.reviewUpload(upload));
  expect(driver.reviewUpload(upload).account.name).toBe(expected);
});

test('selecting the savings pocket on Upload does not send the main account’s rows to it', async () => {
  const statement = { otherAccounts: [buildStatement({ title: 'APARTADO' })] };
  const upload = buildReadyUpload(statement);
  const driver = await openImportDriver();
  const main = await driver.confirmReview(driver.reviewUpload(upload));
  const pocket = await driver.confirmReview(driver.reviewUpload(upload));
  const nextUpload = buildReadyUpload(statement, { accountId: pocket.accountId });
  expect(driver.reviewUpload(nextUpload).account.id).toBe(main.accountId);
});

test('the dashboard opens on the month with most rows', () => {
  const rows = ['2026-04-29', '2026-05-02', '2026-05-20'].map((date) => ({ date }));
  expect(findMonthWithMostRows(rows)).toBe('2026-05');
});
