import type { Day, Month } from '../../day';
import type { FactsByKind, InsightKind } from '../../entities/advice';
import type { Money } from '../../money';

export interface InsightText {
  title: string;
  /** The title for a lock screen: no amount, merchant, account or category. */
  privateTitle: string;
  /** What happened, with its figures. */
  body: string;
  /** What to do about it. */
  recommendation: string;
  /** What the insight's peso value measures. */
  valueLabel: string;
}

export interface TextFormat {
  money: (amount: Money) => string;
  /** For averages and forecasts, which have no meaningful centavos. */
  wholeMoney: (amount: Money) => string;
  day: (day: Day) => string;
  month: (month: Month) => string;
  category: (facts: { categoryId: string; customName: string | null }) => string;
}

export type Templates = {
  [Kind in InsightKind]: (
    facts: FactsByKind[Kind],
    format: TextFormat,
    value: Money,
  ) => InsightText;
};
