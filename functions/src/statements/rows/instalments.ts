import { dayOfMonth, daysBetween, monthNumberOf } from '@alcorte/domain/day';
import type { Instalment } from '@alcorte/domain/entities/anchor';
import { maxBy, type Cents } from '../numbers';
import { findCounter, type Plan } from '../tables/plans';
import { toLabel } from '../text/line';
import type { Row } from './row';
import { getFoldedText, isRefund } from './wording';

const CONVERSION =
  /\bmeses\b|\bmsi\b|difer(ir|id|imiento)|abono financ|traspaso a (plan|promo)|a plazos|pagos fijos/;
const USUAL_TERMS = new Set([3, 6, 9, 12, 13, 15, 18, 20, 24, 36, 48]);
/** Issuers round an instalment up to the peso. */
const ROUNDING_CENTS = 100;

function namesMerchant(cells: string[], plan: Plan): boolean {
  const merchant = toLabel(plan.cells.join('')).slice(0, 5);
  return merchant !== '' && toLabel(cells.join('')).includes(merchant);
}

/** The plan of which a charge of `magnitude` with this text is the month's instalment. */
export function findPlan(magnitude: Cents, cells: string[], plans: readonly Plan[]) {
  return plans.find((plan) => {
    const { payment, financeCharge, original, counter } = plan;
    const hasAmount =
      payment === null
        ? Math.abs(magnitude - (original ?? NaN) / (counter?.total ?? NaN)) <= ROUNDING_CENTS
        : magnitude === payment || magnitude === payment - financeCharge;
    if (!hasAmount) return false;
    const printedCounter = findCounter(cells.join('\t'));
    return printedCounter && counter
      ? printedCounter.total === counter.total
      : namesMerchant(cells, plan);
  });
}

/**
 * A charge's instalment counter. With no plan, `03/07` could be a date or a branch, so it needs a
 * usual term or an operation date from before the period (`isOld`).
 */
export function findInstalment(
  cells: string[],
  plan: Plan | undefined,
  isOld = false,
): Instalment | null {
  const text = cells.join('\t');
  const counter = findCounter(text);
  if (plan) return counter ?? plan.counter;
  if (!counter || counter.number === 0 || counter.total === 1) return null;
  return isOld || USUAL_TERMS.has(counter.total) || /\d de \d|msi|meses|mensualidad/i.test(text)
    ? counter
    : null;
}

function findPurchase(plan: Plan, charges: Row[]): Row | undefined {
  const { purchaseDate, original, counter } = plan;
  const getScore = ({ date, cells }: Row) =>
    Number(dayOfMonth(date) === purchaseDate?.day && monthNumberOf(date) === purchaseDate.month) +
    Number(namesMerchant(cells, plan));
  if ((counter?.number ?? 0) > 1) return undefined;
  return maxBy(
    charges.filter((row) => -row.cents === original && getScore(row) > 0),
    getScore,
  );
}

/**
 * The sets of rows that could be left out because they move a purchase to instalments: its full
 * price, the credit that cancels it and the charge that opens the plan. Most likely first.
 */
export function listConversions(rows: readonly Row[], plans: readonly Plan[]): Set<Row>[] {
  const candidates = rows.filter(({ instalment }) => !instalment);
  const conversionRows = candidates.filter((row) => {
    const text = getFoldedText(row);
    return CONVERSION.test(text) && !/^(iva|interes|comision)/.test(text) && !isRefund(row);
  });
  const conversionCharges = conversionRows.filter(({ cents }) => cents < 0);
  const charges = candidates.filter(({ cents }) => cents < 0);
  const purchases = new Set(
    plans.flatMap((plan) => findPurchase(plan, [...conversionCharges, ...charges]) ?? []),
  );

  const cancelled = new Set<Row>();
  for (const credit of conversionRows.filter(({ cents }) => cents > 0)) {
    const getScore = (row: Row) =>
      (purchases.has(row) ? 1000 : 0) -
      (conversionCharges.includes(row) ? 500 : 0) -
      Math.abs(daysBetween(row.date, credit.date));
    const purchase = maxBy(
      charges.filter((row) => row.cents === -credit.cents && !cancelled.has(row)),
      getScore,
    );
    if (purchase) cancelled.add(purchase).add(credit);
  }
  return [
    new Set([...purchases, ...cancelled, ...conversionCharges]),
    new Set([...purchases, ...cancelled]),
    cancelled,
    new Set(conversionCharges),
  ].filter(({ size }) => size > 0);
}
