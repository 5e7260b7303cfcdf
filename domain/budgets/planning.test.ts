import { describe, expect, it } from 'vitest';
import { copiedPlan, newBudget, suggestedLimits } from './planning';

describe('copying a plan', () => {
  it('copies the limit and resets the flags and the sharing', () => {
    const source = {
      ...newBudget('2026-02', 'food', '1000.00'),
      alerted80: true,
      alerted100: true,
      familyId: 'family',
    };
    expect(copiedPlan([source], '2026-03', []).budgets).toEqual([
      newBudget('2026-03', 'food', '1000.00'),
    ]);
  });

  it('keeps a limit that the target month already has', () => {
    const budgets = [
      newBudget('2026-02', 'food', '1000.00'),
      newBudget('2026-02', 'fuel', '800.00'),
      newBudget('2026-03', 'food', '1500.00'),
    ];
    expect(copiedPlan(budgets, '2026-03', []).budgets).toEqual([
      newBudget('2026-03', 'fuel', '800.00'),
    ]);
  });

  it('uses the latest earlier plan when last month has none', () => {
    const budgets = ['2025-11', '2025-12', '2026-04'].map((month) =>
      newBudget(month, 'food', '1000.00'),
    );
    expect(copiedPlan(budgets, '2026-03', []).from).toBe('2025-12');
  });

  it('skips a deleted category', () => {
    expect(copiedPlan([newBudget('2026-02', 'deleted-id', '100.00')], '2026-03', [])).toBeNull();
  });
});

describe('suggested limits', () => {
  const createTotals = (spent, refunded = '0.00') => ({
    categories: [{ categoryId: 'food', spent, refunded }],
  });

  it('rounds the average up to the next 50 pesos', () => {
    expect(suggestedLimits([createTotals('1000.00'), createTotals('1210.50')])).toEqual([
      { categoryId: 'food', average: '1105.25', limit: '1150.00' },
    ]);
  });

  it('counts a month without spending in the category as zero', () => {
    expect(suggestedLimits([createTotals('900.00'), { categories: [] }])[0].limit).toBe('450.00');
  });

  it('suggests nothing for a category with only refunds', () => {
    expect(suggestedLimits([createTotals('0.00', '400.00')])).toEqual([]);
  });
});
