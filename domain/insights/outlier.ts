import type { Transaction } from '../entities/transaction';
import type { Money } from '../money';
import { sumCharges } from './charges';

const MIN_EXCESS_PESOS = 1000;
const MIN_EXCESS_RATIO = 0.5;
const MIN_STANDARD_ERRORS = 4;
const MIN_RANGE_MULTIPLE = 5;
const MIN_CHARGE_MULTIPLE = 1.5;

const sumNumbers = (values: readonly number[]) => values.reduce((total, value) => total + value, 0);

/**
 * The excess that chance rarely reaches if purchases arrive at random. In a compound Poisson
 * process, a month's variance is its mean times the size-weighted mean of the purchase sizes.
 */
function getRandomThreshold(total: number, monthTotals: number[], sizes: number[]): number {
  const weightedSize = sumNumbers(sizes.map((size) => size ** 2)) / sumNumbers(sizes);
  const pooledMean = (sumNumbers(monthTotals) + total) / (monthTotals.length + 1);
  return MIN_STANDARD_ERRORS * Math.sqrt(weightedSize * pooledMean * (1 + 1 / monthTotals.length));
}

/**
 * The threshold for spending with less variance than a Poisson process, such as weekly groceries.
 * It exceeds the largest charge, so one charge that posts in the next month does not reach it.
 */
function getSteadyThreshold(monthTotals: number[], sizes: number[]): number {
  const range = Math.max(...monthTotals) - Math.min(...monthTotals);
  return Math.max(MIN_RANGE_MULTIPLE * range, MIN_CHARGE_MULTIPLE * Math.max(...sizes));
}

/** Whether `monthTotal` is well above `baseline`, which holds the charges of each earlier month. */
export function isOutlier(monthTotal: Money, baseline: readonly Transaction[][]): boolean {
  const total = Number(monthTotal);
  const monthTotals = baseline.map((charges) => Number(sumCharges(charges)));
  const sizes = baseline.flat().map(({ amount }) => Math.abs(Number(amount)));
  const average = sumNumbers(monthTotals) / monthTotals.length;
  const noiseThreshold = Math.min(
    getRandomThreshold(total, monthTotals, sizes),
    getSteadyThreshold(monthTotals, sizes),
  );
  return total - average >= Math.max(MIN_EXCESS_PESOS, MIN_EXCESS_RATIO * average, noiseThreshold);
}
