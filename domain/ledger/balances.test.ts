import { expect, test } from 'vitest';
import { anAccount, anAnchor, aTransaction } from '../../dev/samples/records';
import { balanceReader, netWorthOf } from './balances';
import { utilizationOf } from './utilization';

const accounts = [anAccount(), anAccount({ id: 'card', type: 'credit' })];
const anchors = [
  anAnchor({ day: '2026-03-31', balance: '5000.00', importId: 'march' }),
  anAnchor({ day: '2026-02-28', balance: '1.00', importId: 'february', createdAt: 99 }),
  anAnchor({ accountId: 'card', day: '2026-03-28', balance: '1200.00', importId: 'card' }),
];
const amounts = (rows, some = anchors) =>
  [...balanceReader(accounts, some)([rows]).values()].map(({ amount }) => amount);

test('only rows after the newest anchor move a balance', () => {
  const rows = [
    aTransaction({ date: '2026-03-31', amount: '-999.00' }),
    aTransaction({ date: '2026-04-01', amount: '-100.00' }),
    aTransaction({ date: '2026-04-01', amount: '-50.00', accountId: 'card' }),
  ];
  expect(amounts(rows)).toEqual(['4900.00', '1250.00']);
  expect(netWorthOf(accounts, balanceReader(accounts, anchors)([rows])).total).toBe('3650.00');
});

test('a card payment lowers the debt once, before and after its other half arrives', () => {
  const paid = aTransaction({
    date: '2026-04-10',
    amount: '-1200.00',
    categoryId: 'card-payment',
    counterAccountId: 'card',
  });
  const received = aTransaction({
    date: '2026-04-10',
    amount: '1200.00',
    accountId: 'card',
    pairId: paid.id,
  });
  expect(amounts([paid])).toEqual(['3800.00', '0.00']);
  expect(amounts([{ ...paid, pairId: received.id }, received])).toEqual(['3800.00', '0.00']);
});

test('payments to a card whose later statements are missing stop at zero debt', () => {
  const payments = ['2026-04-10', '2026-05-10'].map((date) =>
    aTransaction({
      date,
      amount: '-1200.00',
      categoryId: 'card-payment',
      counterAccountId: 'card',
    }),
  );
  expect(amounts(payments)).toEqual(['2600.00', '0.00']);
});

test('a payment on the card itself can leave a credit balance', () => {
  const payment = aTransaction({ date: '2026-04-10', amount: '1500.00', accountId: 'card' });
  expect(amounts([payment])[1]).toBe('-300.00');
});

test('moving an imported row past a later anchor leaves the balance unchanged', () => {
  const printed = { date: '2026-02-27', amount: '-100.00', text: 'OXXO' };
  const row = aTransaction({
    date: '2026-04-01',
    amount: '-100.00',
    importId: 'february',
    printed,
  });
  expect(amounts([row])[0]).toBe('5000.00');
});

test('a typed balance is moved by what is logged later that day', () => {
  const typed = anAnchor({ day: '2026-04-02', balance: '300.00', createdAt: 10 });
  const rows = [5, 15].map((createdAt) =>
    aTransaction({ date: '2026-04-02', amount: '-20.00', createdAt }),
  );
  expect(amounts(rows, [typed])[0]).toBe('280.00');
});

test('utilisation turns amber at 30% and red at 70%', () => {
  const levels = ['2999.99', '3000.00', '7000.00'].map((debt) => utilizationOf(debt, '10000.00'));
  expect(levels).toEqual([
    { percent: 29, level: 'low' },
    { percent: 30, level: 'raised' },
    { percent: 70, level: 'high' },
  ]);
  expect(utilizationOf('10.00', null)).toBeNull();
});
