import { describe, expect, test } from 'vitest';
import { repairAmounts } from './repairAmounts';
import { createRow } from './row';

/** Each pair is an amount and its balance, in an account that goes from 1000 to 400 centavos. */
function buildRepairedRows(...pairs) {
  const rows = pairs.map(([cents, balance]) =>
    createRow({ date: '2026-03-01', cells: [], cents, balance }),
  );
  repairAmounts(rows, { openings: [1000], closings: [400], factor: 1 });
  return rows;
}

describe('repairAmounts', () => {
  test('corrects and flags an amount with one wrong digit', () => {
    expect(buildRepairedRows([-100, 900], [-280, 700], [-300, 400])[1]).toMatchObject({
      cents: -200,
      doubt: 'amount',
    });
  });

  test('fills in an amount that was not read', () => {
    expect(buildRepairedRows([-100, 900], [-200, 700], [0, 400])[2].cents).toBe(-300);
  });

  test('corrects a misread balance and keeps the amount', () => {
    expect(buildRepairedRows([-100, 900], [-200, 100], [-300, 400])[1]).toMatchObject({
      cents: -200,
      balance: 700,
      doubt: null,
    });
  });

  test('does not absorb a missing row into its neighbour', () => {
    expect(buildRepairedRows([-100, 900], [-237, 400])[1].cents).toBe(-237);
  });
});
