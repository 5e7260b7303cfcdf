import { addDays } from '../../day';
import { multiply, ratio, subtract } from '../../money';
import { RHYTHMS, SLACK_DAYS } from '../../recurring/cadence';
import { MIN_CHARGES } from '../../recurring/runs';
import { createCategorySet } from '../charges';
import { hasDataOn, type InsightContext } from '../context';
import type { Finding } from '../finding';

/** A smaller change is usually the exchange rate of a service priced in dollars. */
const MIN_RISE_RATIO = 1.03;

/** A repeated amount here is the user's habit or obligation, not the price of a service. */
const EXCLUDED_CATEGORIES = createCategorySet(
  'groceries',
  'food',
  'transport',
  'fuel',
  'housing',
  'health',
  'education',
  'fees',
  'government',
  'donations',
  'loans',
  'sent',
);

const listServices = ({ recurringCharges }: InsightContext) =>
  recurringCharges.filter(({ last }) => !EXCLUDED_CATEGORIES.has(last.categoryId));

/** Value: the extra cost over a year. */
export function detectPriceRises(context: InsightContext): Finding[] {
  return listServices(context).flatMap(({ rise, cadence, merchantKey, name }): Finding[] => {
    if (!rise || rise.after.date < context.recentSince) return [];
    if (ratio(rise.to, rise.from) < MIN_RISE_RATIO) return [];
    return [
      {
        key: [merchantKey, rise.after.date, rise.to],
        value: multiply(subtract(rise.to, rise.from), RHYTHMS[cadence].perYear),
        date: rise.after.date,
        evidence: [rise.before, rise.after],
        facts: {
          kind: 'price-rise',
          merchant: name,
          oldPrice: rise.from,
          newPrice: rise.to,
          riseDate: rise.after.date,
        },
      },
    ];
  });
}

/** Value: the cost over a year. */
export function detectNewSubscriptions(context: InsightContext): Finding[] {
  return listServices(context).flatMap((service): Finding[] => {
    const { rows, merchantKey, cadence, last } = service;
    const [first] = rows;
    const detectionDate = rows[MIN_CHARGES - 1]?.date;
    if (!first || !detectionDate || detectionDate < context.recentSince) return [];
    if (service.status === 'confirmed' || rows.some(({ amount }) => amount !== last.amount))
      return [];

    // A series that starts where the data starts may be years old.
    const { shortest, longest } = RHYTHMS[cadence];
    const coversPreviousCycle = [longest + SLACK_DAYS, shortest - SLACK_DAYS].every((dayCount) =>
      hasDataOn(context, first.accountId, addDays(first.date, -dayCount)),
    );
    const hasEarlierCharge = context.charges.some(
      (row) => row.merchantKey === merchantKey && row.date < first.date,
    );
    if (!coversPreviousCycle || hasEarlierCharge) return [];
    return [
      {
        key: [merchantKey, first.date, service.amount],
        value: service.yearlyCost,
        date: detectionDate,
        evidence: rows,
        facts: {
          kind: 'new-subscription',
          merchant: service.name,
          price: service.amount,
          chargeCount: rows.length,
          firstDate: first.date,
        },
      },
    ];
  });
}
