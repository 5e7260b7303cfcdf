import { addDays } from '../../day';
import { multiply, ratio, subtract } from '../../money';
import { RHYTHMS, SLACK_DAYS } from '../../recurring/cadence';
import { MIN_CHARGES } from '../../recurring/runs';
import type { Series } from '../../recurring/series';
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

/** Whether the data shows when the service began. A series that starts with the data may be years old. */
function hasKnownStart(
  { rows: [first], cadence, merchantKey }: Series,
  context: InsightContext,
): boolean {
  if (!first) return false;
  const { shortest, longest } = RHYTHMS[cadence];
  const coversPreviousCycle = [longest + SLACK_DAYS, shortest - SLACK_DAYS].every((dayCount) =>
    hasDataOn(context, first.accountId, addDays(first.date, -dayCount)),
  );
  const hasEarlierCharge = context.charges.some(
    (row) => row.merchantKey === merchantKey && row.date < first.date,
  );
  return coversPreviousCycle && !hasEarlierCharge;
}

/** Value: the extra cost over a year. */
export function detectPriceRises(context: InsightContext): Finding[] {
  return listServices(context).flatMap((service): Finding[] => {
    const { rise, cadence, merchantKey, name, rows } = service;
    if (!rise || rise.after.date < context.recentSince) return [];
    if (ratio(rise.to, rise.from) < MIN_RISE_RATIO) return [];
    // A new service's first charge is often prorated.
    if (rise.before === rows[0] && hasKnownStart(service, context)) return [];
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
    const { rows, merchantKey, last } = service;
    const [first] = rows;
    const detectionDate = rows[MIN_CHARGES - 1]?.date;
    if (!first || !detectionDate || detectionDate < context.recentSince) return [];
    if (service.status === 'confirmed' || rows.some(({ amount }) => amount !== last.amount))
      return [];
    if (!hasKnownStart(service, context)) return [];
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
