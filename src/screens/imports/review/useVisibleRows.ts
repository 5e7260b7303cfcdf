import {
  applyFilters,
  createReviewSearch,
  type ReviewFilter,
} from '@alcorte/domain/imports/reviewList';
import type { ReviewRow } from '@alcorte/domain/imports/reviewRows';
import { useDeferredValue, useMemo, useState } from 'react';

/** The filter and search state of Review. `query` is null while the search field is closed. */
export function useVisibleRows(rows: readonly ReviewRow[]) {
  const [filter, setFilter] = useState<ReviewFilter>('all');
  const [query, setQuery] = useState<string | null>(null);
  const [search] = useState(createReviewSearch);
  const deferredQuery = useDeferredValue(query ?? '');
  const rowsByFilter = useMemo(() => applyFilters(rows), [rows]);
  const visibleRows = useMemo(
    () => search.find([rowsByFilter[filter]], deferredQuery),
    [search, rowsByFilter, filter, deferredQuery],
  );
  return { filter, setFilter, query, setQuery, rowsByFilter, visibleRows };
}
