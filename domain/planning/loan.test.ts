import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sum, toMoney } from '../money';
import { simulateLoan } from './loan';

const TERMS = { principal: '100000.00', annualPercent: '12', months: 12, withIva: false };

test('computes the annuity payment', () => {
  expect(simulateLoan(TERMS).payment).toBe('8884.88');
});

test('a loan at 0% repays only the principal', () => {
  expect(simulateLoan({ ...TERMS, annualPercent: '0' })).toMatchObject({
    payment: '8333.33',
    interest: '0.00',
    total: '100000.00',
  });
});

test('IVA is charged on the interest, on top of the payment', () => {
  const [firstPayment] = simulateLoan({ ...TERMS, withIva: true }).table;
  expect(firstPayment).toMatchObject({ interest: '1000.00', iva: '160.00', payment: '9044.88' });
});

test('the amortisation table repays exactly the principal', () => {
  const terms = fc.record({
    principal: fc.integer({ min: 1, max: 1e9 }).map((centavos) => toMoney(centavos / 100)),
    annualPercent: fc
      .integer({ min: 0, max: 20_000 })
      .map((basisPoints) => String(basisPoints / 100)),
    months: fc.integer({ min: 1, max: 480 }),
    withIva: fc.boolean(),
  });
  fc.assert(
    fc.property(terms, (loanTerms) => {
      const { table } = simulateLoan(loanTerms);
      expect(sum(table.map(({ principal }) => principal))).toBe(loanTerms.principal);
      expect(table.at(-1).balance).toBe('0.00');
    }),
    { seed: 1, numRuns: 50 },
  );
});
