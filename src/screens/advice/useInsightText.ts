import type { Insight } from '@alcorte/domain/entities/advice';
import { describeInsight } from '@alcorte/domain/insights/text/describeInsight';
import { useFormat } from '../../hooks/useFormat';
import { useUser } from '../../hooks/useUser';

export function useInsightText(insight: Insight) {
  const { language } = useFormat();
  const { displayCurrency } = useUser();
  return describeInsight(insight, { language, displayCurrency });
}
