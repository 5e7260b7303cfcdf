import { describe, expect, test } from 'vitest';
import { anAccount, aTransaction } from '../../dev/samples/records';
import { buildUserData } from '../../dev/samples/userData';
import { getExportRecords } from '../export/userData';
import { countRemainingDays } from './challenge';
import { mergeTotals, summarizeTotals } from './household';
import { extractCode } from './inviteCode';
import { computeAlertState, INITIAL_ALERT_STATE } from './sharedAlerts';

test.each([
  'k7m2qx',
  ' K7M 2QX\n',
  'k7m-2qx',
  '“K7M2QX”.',
  'K7M\u00a02QX\u200b',
  'Ｋ７Ｍ２ＱＸ',
  'Únete a mi reto y escribe el código K7M2QX ',
])('extractCode reads %j', (text) => {
  expect(extractCode(text, 6)).toBe('K7M2QX');
});

test.each(['', 'K7M2Q', 'K7M2 QXAB'])('extractCode finds no six-character code in %j', (text) => {
  expect(extractCode(text, 6)).toBeNull();
});

test.each([
  ['2026-03-30T12:00:00-06:00', 2],
  ['2026-03-31T23:59:59-06:00', 1],
  ['2026-04-01T00:00:00-06:00', 0],
  ['2026-05-01T00:00:00-06:00', 0],
])('at %s a challenge that ends on 31 March has %i days left', (time, expectedDays) => {
  const challenge = { endDate: '2026-03-31', timeZone: 'America/Mexico_City' };
  expect(countRemainingDays(challenge, Date.parse(time))).toBe(expectedDays);
});

describe('household totals', () => {
  const summarizeExpense = (amount, categoryId, currency = 'MXN') =>
    summarizeTotals([aTransaction({ date: '2026-03-01', amount, categoryId })], {
      accounts: [anAccount({ currency })],
      categories: [],
    });

  test('keep currencies separate', () => {
    const totals = mergeTotals([
      ...summarizeExpense('-1.00', 'food'),
      ...summarizeExpense('-2.00', 'food', 'USD'),
    ]);
    expect(totals).toMatchObject([
      { currency: 'MXN', spending: '1.00' },
      { currency: 'USD', spending: '2.00' },
    ]);
  });

  test('merge all custom categories into one', () => {
    const [{ categories }] = mergeTotals([
      ...summarizeExpense('-1.00', 'gifts'),
      ...summarizeExpense('-2.00', 'plants'),
    ]);
    expect(categories).toEqual([{ categoryId: 'custom', spent: '3.00', refunded: '0.00' }]);
  });
});

describe('a shared budget’s alert', () => {
  const computeState = (state, spent, today = '2026-03-20') =>
    computeAlertState(state, { month: '2026-03', limit: '100.00', spent }, today);
  const pendingState = computeState(INITIAL_ALERT_STATE, '80.00');

  test('stays pending until it is claimed', () => {
    expect(computeState(pendingState, '85.00').hasPendingAlert).toBe(true);
  });

  test('is withdrawn when spending falls below 80%', () => {
    expect(computeState(pendingState, '79.99')).toEqual(INITIAL_ALERT_STATE);
  });

  test('is not raised for a month that has ended', () => {
    expect(computeState(INITIAL_ALERT_STATE, '100.00', '2026-04-01').hasPendingAlert).toBe(false);
  });
});

describe('an export', () => {
  const otherUser = { userId: 'other', displayName: 'Beto', saved: '9.00' };
  const exportRecord = (collection, record) =>
    getExportRecords(buildUserData({ [collection]: [record] }), collection)[0];

  test('has the user’s family role, without the members or the code', () => {
    const membership = {
      id: 'family',
      role: 'owner',
      inviteCode: 'K7M2QXAB',
      members: [otherUser],
    };
    expect(exportRecord('familyMemberships', membership)).toEqual({ id: 'family', role: 'owner' });
  });

  test('has the user’s challenge savings, without the participants or the code', () => {
    const expected = { id: 'challenge', name: 'Oaxaca', saved: '1.00' };
    const membership = { ...expected, code: 'K7M2QX', participants: [otherUser] };
    expect(exportRecord('challengeMemberships', membership)).toEqual(expected);
  });
});
