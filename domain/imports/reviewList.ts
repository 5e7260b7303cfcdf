import type { Day } from '../day';
import { compareText, groupBy } from '../lists';
import { createSearch } from '../search';
import type { ReviewRow } from './reviewRows';
import { needsReview } from './reviewSummary';

export const REVIEW_FILTERS = ['all', 'toCheck', 'duplicates'] as const;
export type ReviewFilter = (typeof REVIEW_FILTERS)[number];

/** Returns the rows that each filter shows. Deleted rows are in none. */
export function applyFilters(rows: readonly ReviewRow[]): Record<ReviewFilter, ReviewRow[]> {
  const all = rows.filter(({ deleted }) => !deleted);
  return {
    all,
    toCheck: all.filter(needsReview),
    duplicates: all.filter(({ duplicateOf }) => duplicateOf !== null),
  };
}

export const createReviewSearch = () =>
  createSearch<ReviewRow>(
    ({ description, printed, note, amount }) =>
      `${description} ${printed?.text ?? ''} ${note} ${amount}`,
  );

/** Flattens `rows` into list items: each day, oldest first, followed by its rows. */
export function insertDayHeaders(rows: readonly ReviewRow[]): (Day | ReviewRow)[] {
  return [...groupBy(rows, ({ date }) => date)].sort(([a], [b]) => compareText(a, b)).flat(2);
}
