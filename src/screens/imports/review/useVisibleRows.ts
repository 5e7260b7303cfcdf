import {
  applyFilters,
  createReviewSearch,
  type ReviewFilter,
} from '@alcorte/domain/imports/reviewList';
import type { ReviewRow } from '@alcorte/domain/imports/reviewRows';
import { useMemo, useState } from 'react';
import { useDelayedValue } from '../../../hooks/useDelayedValue';

/** The filter and search state of Review. `query` is null while the search field is closed. */
export function useVisibleRows(rows: readonly ReviewRow[]) {
  const [filter, setFilter] = useState<ReviewFilter>('all');
  const [query, setQuery] = useState<string | null>(null);
  const [search] = useState(createReviewSearch);
  const delayedQuery = useDelayedValue(query ?? '');
  const rowsByFilter = useMemo(() => applyFilters(rows), [rows]);
  const visibleRows = useMemo(
    () => search.find([rowsByFilter[filter]], delayedQuery),
    [search, rowsByFilter, filter, delayedQuery],
  );
  return { filter, setFilter, query, setQuery, rowsByFilter, visibleRows };
}
