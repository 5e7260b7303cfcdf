import { describe, expect, it } from 'vitest';
import { createBillSources, SAMPLE_CARD, SAMPLE_CARD_ANCHOR } from '../../dev/samples/bills';
import { aTransaction } from '../../dev/samples/records';
import { rangeOfMonth } from '../day';
import { reminderOf } from '../entities/reminder';
import { billsDue } from './bills';

const listBills = (month, fields) => billsDue(rangeOfMonth(month), createBillSources(fields));

const createPayment = (amount, fields = {}) =>
  aTransaction({
    accountId: 'card',
    categoryId: 'card-payment',
    date: '2026-03-28',
    amount,
    ...fields,
  });

describe('due dates', () => {
  it.each(['2026-01-31', '2026-02-28', '2028-02-29', '2026-03-31', '2026-04-30'])(
    'maps due day 31 to %s',
    (dueDate) => {
      const fields = { accounts: [{ ...SAMPLE_CARD, dueDay: 31 }], anchors: [] };
      expect(listBills(dueDate.slice(0, 7), fields)).toMatchObject([{ dueDate, estimated: true }]);
    },
  );

  it('replaces the estimate with the printed date', () => {
    expect(listBills('2026-04')).toMatchObject([
      { dueDate: '2026-04-02', payableUntil: '2026-04-06', estimated: false, amount: '4150.40' },
    ]);
  });

  it('drops an estimate when the printed date is in the adjacent month', () => {
    expect(listBills('2026-03', { accounts: [{ ...SAMPLE_CARD, dueDay: 31 }] })).toEqual([]);
  });

  it('gives no amount for a cycle without a statement', () => {
    expect(listBills('2026-05')).toMatchObject([{ dueDate: '2026-05-03', amount: null }]);
  });

  it('lists no bill for an archived card', () => {
    expect(listBills('2026-04', { accounts: [{ ...SAMPLE_CARD, archived: true }] })).toEqual([]);
  });

  it('subtracts pending instalments when the statement prints no payment', () => {
    const anchors = [{ ...SAMPLE_CARD_ANCHOR, noInterestPayment: null }];
    expect(listBills('2026-04', { anchors })[0].amount).toBe('4150.40');
  });
});

describe('payments', () => {
  it('settles the bill with a full payment', () => {
    expect(listBills('2026-04', { rows: [createPayment('4150.40')] })[0].status).toBe('paid');
  });

  it('keeps the bill open after a partial payment', () => {
    expect(listBills('2026-04', { rows: [createPayment('520.00')] })).toMatchObject([
      { status: 'open', remaining: '3630.40' },
    ]);
  });

  it('counts a payment seen only on the debit account', () => {
    const rows = [createPayment('-4150.40', { accountId: 'debit', counterAccountId: 'card' })];
    expect(listBills('2026-04', { rows })[0].status).toBe('paid');
  });

  it('counts a paired payment once', () => {
    const rows = [
      createPayment('-2100.00', {
        id: 'out',
        pairId: 'in',
        accountId: 'debit',
        counterAccountId: 'card',
      }),
      createPayment('2100.00', { id: 'in', pairId: 'out', counterAccountId: 'debit' }),
    ];
    expect(listBills('2026-04', { rows })[0].paid).toBe('2100.00');
  });

  it('ignores a payment that the statement already includes', () => {
    const rows = [createPayment('4150.40', { date: '2026-03-13' })];
    expect(listBills('2026-04', { rows })[0].status).toBe('open');
  });

  it('does not carry a payment over to the next bill', () => {
    expect(listBills('2026-05', { rows: [createPayment('4150.40')] })[0].status).toBe('open');
  });

  it('keeps a paid mark when the statement corrects the estimated date', () => {
    const reminders = [{ ...reminderOf([], 'card', 'due'), markedPaid: ['2026-04-03'] }];
    expect(listBills('2026-04', { reminders })[0].status).toBe('marked');
  });
});
