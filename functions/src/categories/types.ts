import type { SystemCategoryId } from '@alcorte/domain/categories';

export interface CategoryMatch {
  categoryId: SystemCategoryId;
  confidence: number;
}

export const CONFIDENCE = {
  certain: 0.97,
  high: 0.9,
  /** The lowest confidence that promises a correct answer 95% of the time. */
  reliable: 0.8,
  medium: 0.65,
  low: 0.2,
} as const;

export const UNKNOWN_MATCH: CategoryMatch = { categoryId: 'other', confidence: CONFIDENCE.low };
