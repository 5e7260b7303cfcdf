import Decimal from 'decimal.js';
import { add, min, multiply, subtract, sum, toMoney, ZERO, type Money } from '../money';

export const MAX_LOAN_MONTHS = 480;
const IVA_RATE = '0.16';

interface LoanTerms {
  principal: Money;
  /** The annual rate, as `12` for 12%. */
  annualPercent: string;
  months: number;
  /** Adds IVA on each month's interest, on top of the payment. */
  withIva: boolean;
}

export interface LoanPayment {
  number: number;
  /** Principal, interest and IVA. */
  payment: Money;
  principal: Money;
  interest: Money;
  iva: Money;
  balance: Money;
}

export function simulateLoan({ principal, annualPercent, months, withIva }: LoanTerms) {
  const rate = Decimal.div(annualPercent, 1200);
  const payment = toMoney(
    rate.isZero()
      ? Decimal.div(principal, months)
      : rate.mul(principal).div(Decimal.sub(1, rate.plus(1).pow(-months))),
  );

  const table: LoanPayment[] = [];
  for (let balance = principal, number = 1; balance !== ZERO; number++) {
    const interest = multiply(balance, rate);
    const iva = withIva ? multiply(interest, IVA_RATE) : ZERO;
    // The last payment absorbs the rounding error, so the balance ends at exactly zero.
    const repaid = number === months ? balance : min(subtract(payment, interest), balance);
    balance = subtract(balance, repaid);
    table.push({
      number,
      payment: sum([repaid, interest, iva]),
      principal: repaid,
      interest,
      iva,
      balance,
    });
  }

  const interest = sum(table.map((row) => row.interest));
  const iva = sum(table.map((row) => row.iva));
  return { payment, interest, iva, total: add(principal, add(interest, iva)), table };
}
