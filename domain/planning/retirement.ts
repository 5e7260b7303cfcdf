import Decimal from 'decimal.js';
import { toMoney, type Money } from '../money';

export const MAX_RETIREMENT_YEARS = 70;

export interface RetirementPlan {
  savings: Money;
  monthlyContribution: Money;
  returnPercent: string;
  inflationPercent: string;
  years: number;
}

interface Projection {
  contributed: Money;
  futureValue: Money;
  todaysMoney: Money;
}

/** Contributions come at each month's end, and a twelfth of the yearly return compounds monthly. */
export function projectRetirement({
  savings,
  monthlyContribution,
  returnPercent,
  inflationPercent,
  years,
}: RetirementPlan): Projection {
  const months = years * 12;
  const rate = Decimal.div(returnPercent, 1200);
  const growth = rate.plus(1).pow(months);
  const annuityFactor = rate.isZero() ? months : growth.minus(1).div(rate);
  const futureValue = growth.mul(savings).plus(Decimal.mul(monthlyContribution, annuityFactor));
  return {
    contributed: toMoney(Decimal.mul(monthlyContribution, months).plus(savings)),
    futureValue: toMoney(futureValue),
    todaysMoney: toMoney(futureValue.div(Decimal.div(inflationPercent, 100).plus(1).pow(years))),
  };
}
