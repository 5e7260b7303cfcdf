import type { InsightKind } from '@alcorte/domain/entities/advice';
import type { Look } from '../../constants/looks';

export const INSIGHT_LOOKS: Record<InsightKind, Look> = {
  'payment-shortfall': { icon: 'calendar-alert', hue: 'red' },
  'interest-and-fees': { icon: 'percent-outline', hue: 'red' },
  'double-charge': { icon: 'content-duplicate', hue: 'violet' },
  'high-utilization': { icon: 'credit-card-outline', hue: 'blue' },
  'instalment-load': { icon: 'calendar-sync-outline', hue: 'indigo' },
  'price-rise': { icon: 'trending-up', hue: 'pink' },
  'new-subscription': { icon: 'autorenew', hue: 'pink' },
  'category-spike': { icon: 'chart-bar', hue: 'cyan' },
  'small-purchases': { icon: 'coffee-outline', hue: 'amber' },
  'budget-pace': { icon: 'speedometer', hue: 'green' },
  'missing-statement': { icon: 'file-upload-outline', hue: 'slate' },
};
