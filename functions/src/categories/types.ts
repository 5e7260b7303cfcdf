import type { SystemCategoryId } from '@alcorte/domain/categories';

export interface CategoryMatch {
  categoryId: SystemCategoryId;
  confidence: number;
}

export const CONFIDENCE = {
  certain: 0.97,
  high: 0.9,
  /** The lowest confidence at which 95% of the predictions are expected to be correct. */
  reliable: 0.8,
  medium: 0.65,
  low: 0.2,
} as const;

export const UNKNOWN_MATCH: CategoryMatch = { categoryId: 'other', confidence: CONFIDENCE.low };
