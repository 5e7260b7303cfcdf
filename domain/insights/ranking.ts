import type { Day } from '../day';
import type { Insight, InsightKind } from '../entities/advice';
import { compareText } from '../lists';

/**
 * The share of an insight's value that acting on it can plausibly save. Without it, a card's debt
 * would always outrank a double charge that can be refunded in full.
 */
const SAVING_SHARES: Record<InsightKind, number> = {
  'payment-shortfall': 1,
  'interest-and-fees': 1,
  'double-charge': 1,
  'price-rise': 1,
  'budget-pace': 0.5,
  'new-subscription': 0.25,
  'category-spike': 0.25,
  'small-purchases': 0.25,
  'instalment-load': 0.05,
  'high-utilization': 0.03,
  'missing-statement': 0.01,
};

/** In pesos. Used for ordering and thresholds, and never shown. */
export const estimateSaving = ({ facts, value }: Insight): number =>
  Number(value) * SAVING_SHARES[facts.kind];

export const isUrgent = ({ facts }: Insight): boolean => facts.kind === 'payment-shortfall';

/** Drops dismissed and expired insights, and sorts the rest: urgent first, then by saving. */
export function rankInsights(insights: readonly Insight[], today: Day): Insight[] {
  return insights
    .filter(({ dismissed, validUntil }) => !dismissed && today <= (validUntil ?? today))
    .sort(
      (a, b) =>
        Number(isUrgent(b)) - Number(isUrgent(a)) ||
        estimateSaving(b) - estimateSaving(a) ||
        compareText(a.id, b.id),
    );
}
