import { describe, expect, it } from 'vitest';
import { anAccount, aTransaction } from '../../dev/samples/records';
import { totalsOf } from '../ledger/totals';
import { alertTransition } from './alerts';
import { newBudget } from './planning';
import { budgetsProgress } from './progress';

const TODAY = '2026-03-20';
const FOOD_BUDGET = newBudget('2026-03', 'food', '1000.00');

/** Applies each total in order, storing the flags, and returns the alert that each one caused. */
function collectAlerts(spentTotals, initialBudget = FOOD_BUDGET) {
  let budget = initialBudget;
  return spentTotals.map((spent) => {
    const transition = alertTransition(budget, spent, TODAY);
    budget = { ...budget, ...transition?.flags };
    return transition?.alert ?? null;
  });
}

function getFoodProgress(amounts) {
  const rows = amounts.map((amount) => aTransaction({ date: TODAY, amount, categoryId: 'food' }));
  const totals = totalsOf(rows, { accounts: [anAccount()], categories: [] });
  return budgetsProgress([FOOD_BUDGET], totals)[0];
}

describe('budget alerts', () => {
  it('alerts once at 80% and once at 100%', () => {
    expect(collectAlerts(['790.00', '810.00', '900.00', '1010.00', '1500.00'])).toEqual([
      null,
      80,
      null,
      100,
      null,
    ]);
  });

  it('reaches a threshold at its exact centavo', () => {
    expect(collectAlerts(['799.99', '800.00', '999.99', '1000.00'])).toEqual([null, 80, null, 100]);
  });

  it('sends one alert for a jump past both thresholds', () => {
    expect(alertTransition(FOOD_BUDGET, '1200.00', TODAY)).toEqual({
      alert: 100,
      flags: { alerted80: true, alerted100: true },
    });
  });

  it('alerts again after spending falls below 80%', () => {
    expect(collectAlerts(['850.00', '700.00', '820.00'])).toEqual([80, null, 80]);
  });

  it('resets only the 100% flag when spending falls to 90%', () => {
    expect(collectAlerts(['1100.00', '900.00', '1100.00'])).toEqual([100, null, 100]);
  });

  it('alerts when the limit is lowered', () => {
    expect(collectAlerts(['500.00'], { ...FOOD_BUDGET, limit: '600.00' })).toEqual([80]);
  });

  it('sends no alert for a past month', () => {
    expect(collectAlerts(['1200.00'], { ...FOOD_BUDGET, month: '2026-02' })).toEqual([null]);
  });
});

describe('budget progress', () => {
  it('reports a refund separately from spending', () => {
    expect(getFoodProgress(['-900.00', '400.00'])).toMatchObject({
      spent: '900.00',
      refunded: '400.00',
      percent: 90,
    });
  });

  it('reaches no threshold with a refund alone', () => {
    expect(getFoodProgress(['950.00'])).toMatchObject({ spent: '0.00', reached: null });
  });
});
