import type { InsightKind } from '../entities/advice';
import { buildContext, type InsightContext, type InsightSources } from './context';
import { detectBudgetPace } from './detectors/budgetPace';
import { detectCategorySpikes } from './detectors/categorySpike';
import { detectDoubleCharges } from './detectors/doubleCharge';
import { detectHighUtilization } from './detectors/highUtilization';
import { detectInstalmentLoad } from './detectors/instalmentLoad';
import { detectInterestAndFees } from './detectors/interestAndFees';
import { detectMissingStatements } from './detectors/missingStatement';
import { detectPaymentShortfalls } from './detectors/paymentShortfall';
import { detectSmallPurchases } from './detectors/smallPurchases';
import { detectNewSubscriptions, detectPriceRises } from './detectors/subscriptions';
import type { Finding } from './finding';

const DETECTORS: Record<InsightKind, (context: InsightContext) => Finding[]> = {
  'payment-shortfall': detectPaymentShortfalls,
  'interest-and-fees': detectInterestAndFees,
  'double-charge': detectDoubleCharges,
  'high-utilization': detectHighUtilization,
  'instalment-load': detectInstalmentLoad,
  'price-rise': detectPriceRises,
  'new-subscription': detectNewSubscriptions,
  'category-spike': detectCategorySpikes,
  'small-purchases': detectSmallPurchases,
  'budget-pace': detectBudgetPace,
  'missing-statement': detectMissingStatements,
};

export function detectInsights(sources: InsightSources): Finding[] {
  const context = buildContext(sources);
  return Object.values(DETECTORS).flatMap((detect) => detect(context));
}
