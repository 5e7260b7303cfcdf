import { isPositive, max, multiply, ratio, ZERO, type Money } from '../money';

interface Utilization {
  /** Rounded down, so that the figure never names a threshold that its colour hasn't reached. */
  percent: number;
  level: 'low' | 'raised' | 'high';
}

/** Null when the card has no limit. */
export function utilizationOf(debt: Money, creditLimit: Money | null): Utilization | null {
  if (creditLimit === null || !isPositive(creditLimit)) return null;
  const percent = Math.floor(ratio(multiply(max(debt, ZERO), 100), creditLimit));
  return { percent, level: percent >= 70 ? 'high' : percent >= 30 ? 'raised' : 'low' };
}
