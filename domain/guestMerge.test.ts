import { expect, test } from 'vitest';
import { anAccount, anAnchor, aTransaction } from '../dev/samples/records';
import { patch, put } from './changes';
import { COLLECTION_NAMES } from './collections';
import { newImport } from './entities/statementImport';
import { mergeGuestRecords } from './guestMerge';

const EMPTY = Object.fromEntries(COLLECTION_NAMES.map((name) => [name, []]));
const mergeRecords = (guest, member) =>
  mergeGuestRecords({ ...EMPTY, ...guest }, { ...EMPTY, ...member });

/** One confirmed statement with one row. Every record's id is `id`. */
function buildStatement(id, { month = '2026-03', account = {}, row = {} } = {}) {
  const printed = { date: `${month}-10`, amount: '-80.00', text: 'OXXO' };
  const links = { id, accountId: id, importId: id };
  return {
    accounts: [anAccount({ id, bank: 'bbva', last4s: ['7310'], ...account })],
    imports: [
      newImport({
        id,
        accountId: id,
        status: 'confirmed',
        fileName: 'a.pdf',
        digest: month,
        periodStart: `${month}-01`,
        periodEnd: `${month}-28`,
        createdAt: 0,
      }),
    ],
    anchors: [anAnchor({ ...links, day: `${month}-28`, balance: '100.00' })],
    transactions: [
      aTransaction({
        ...links,
        date: printed.date,
        amount: printed.amount,
        source: 'statement',
        printed,
        ...row,
      }),
    ],
  };
}

test('a new account receives every record unchanged', () => {
  const guest = buildStatement('guest');
  const expected = Object.entries(guest).map(([name, [record]]) => put(name, record));
  expect(new Set(mergeRecords(guest, {}))).toEqual(new Set(expected));
});

test('a statement that the member already has adds nothing', () => {
  expect(mergeRecords(buildStatement('guest'), buildStatement('member'))).toEqual([]);
});

test('the same file is recognised when it prints no account number', () => {
  const options = { account: { last4s: [] } };
  expect(mergeRecords(buildStatement('guest', options), buildStatement('member', options))).toEqual(
    [],
  );
});

test('the guest’s note and photo move to the member’s copy of a row', () => {
  const row = { note: 'Tacos', receiptPath: 'media/a.jpg' };
  expect(mergeRecords(buildStatement('guest', { row }), buildStatement('member'))).toEqual([
    patch('transactions', 'member', row),
  ]);
});

test('different notes on the same row are both kept', () => {
  const guest = buildStatement('guest', { row: { note: 'Tacos' } });
  const member = buildStatement('member', { row: { note: 'Con Beto' } });
  expect(mergeRecords(guest, member)).toEqual([
    patch('transactions', 'member', { note: 'Con Beto\nTacos' }),
  ]);
});

/** Merges a guest's statement into an account that has a receipt of the same amount on `date`. */
function mergeOverReceipt(date) {
  const receipt = aTransaction({ id: 'receipt', accountId: 'member', date, amount: '-80.00' });
  const member = { accounts: buildStatement('member').accounts, transactions: [receipt] };
  return mergeRecords(buildStatement('guest'), member).filter(
    ({ collection }) => collection === 'transactions',
  );
}

test('a statement line that the member logged as a receipt is linked, not added again', () => {
  expect(mergeOverReceipt('2026-03-09')).toMatchObject([
    { op: 'patch', id: 'receipt', fields: { importId: 'guest' } },
  ]);
});

test('a receipt two days from a statement line is a separate charge', () => {
  expect(mergeOverReceipt('2026-03-08')).toMatchObject([{ op: 'put', id: 'guest' }]);
});

test('another month of the same bank account joins the member’s account', () => {
  const changes = mergeRecords(
    buildStatement('guest', { month: '2026-04' }),
    buildStatement('member'),
  );
  expect(changes.map(({ collection, fields }) => [collection, fields.accountId])).toEqual([
    ['anchors', 'member'],
    ['transactions', 'member'],
    ['imports', 'member'],
  ]);
});

test('an account with other last digits stays separate', () => {
  const guest = buildStatement('guest', { month: '2026-04', account: { last4s: ['0001'] } });
  expect(mergeRecords(guest, buildStatement('member'))).toContainEqual(
    put('accounts', guest.accounts[0]),
  );
});

test('a row that the member excluded from the same statement stays out', () => {
  expect(
    mergeRecords(buildStatement('guest'), { ...buildStatement('member'), transactions: [] }),
  ).toEqual([]);
});

test('a row paired with a dropped duplicate is kept, unpaired', () => {
  const guest = buildStatement('guest');
  const pairedRow = aTransaction({ accountId: 'cash', date: '2026-03-10', amount: '80.00' });
  guest.transactions.push({ ...pairedRow, pairId: 'guest', counterAccountId: 'guest' });
  expect(mergeRecords(guest, buildStatement('member'))).toEqual([put('transactions', pairedRow)]);
});

test('the member’s record wins over the guest’s with the same derived id', () => {
  const buildBudgets = (limit) => ({ budgets: [{ id: '2026-03-groceries', limit }] });
  expect(mergeRecords(buildBudgets('1.00'), buildBudgets('2.00'))).toEqual([]);
});
