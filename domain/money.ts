import Decimal from 'decimal.js';

/** A decimal string with two places, such as `-85.50`. Negative is money spent. */
export type Money = string;

export const ZERO: Money = '0.00';
export const HOME_CURRENCY = 'MXN';
export const MONEY_PATTERN = /^-?\d{1,12}\.\d{2}$/;

export function toMoney(value: Decimal.Value): Money {
  const text = new Decimal(value).toFixed(2, Decimal.ROUND_HALF_UP);
  return text === '-0.00' ? ZERO : text;
}

const CARRY_AT = 1e15;

export const toCentavos = (amount: Money): number => Math.round(+amount * 100);

/** Adds integer centavos, and carries the subtotal into a Decimal before it can lose precision. */
export function sumCentavos(amounts: Iterable<number>): Money {
  let carry = new Decimal(0);
  let subtotal = 0;
  for (const centavos of amounts) {
    subtotal += centavos;
    if (subtotal > CARRY_AT || subtotal < -CARRY_AT) {
      carry = carry.plus(subtotal);
      subtotal = 0;
    }
  }
  return toMoney(carry.plus(subtotal).div(100));
}

export const sum = (amounts: Iterable<Money>): Money => sumCentavos([...amounts].map(toCentavos));
export const add = (a: Money, b: Money): Money => toMoney(Decimal.add(a, b));
export const subtract = (a: Money, b: Money): Money => toMoney(Decimal.sub(a, b));
export const multiply = (a: Money, by: Decimal.Value): Money => toMoney(Decimal.mul(a, by));
export const divide = (a: Money, by: Decimal.Value): Money => toMoney(Decimal.div(a, by));

export const isNegative = (amount: Money): boolean => amount[0] === '-';
export const isZero = (amount: Money): boolean => amount === ZERO;
export const isPositive = (amount: Money): boolean => !isNegative(amount) && !isZero(amount);
export const abs = (amount: Money): Money => (isNegative(amount) ? amount.slice(1) : amount);
export const negate = (amount: Money): Money => (isPositive(amount) ? `-${amount}` : abs(amount));

/** For sorting and thresholds. Fourteen digits fit a double, so the order is exact. */
export const compare = (a: Money, b: Money): number => Math.sign(Number(a) - Number(b));
export const max = (a: Money, b: Money): Money => (compare(a, b) >= 0 ? a : b);
export const min = (a: Money, b: Money): Money => (compare(a, b) <= 0 ? a : b);

/** `part / whole` as a plain number, or 0 when there is no whole. */
export function ratio(part: Money, whole: Money): number {
  return isZero(whole) ? 0 : Decimal.div(part, whole).toNumber();
}
