import type { RowFilter } from '@alcorte/domain/ledger/filter';
import { createLister, filterGroupsByDate, type Listing } from '@alcorte/domain/ledger/listing';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useBooks } from '../../hooks/useLedger';
import { useAppSelector } from '../../store';
import { selectRowGroups } from '../../store/selectors';

/** Returns the rows that match `scope`, `filter` and `query`. Updates pause while unfocused. */
export function useListing(scope: RowFilter, filter: RowFilter, query: string): Listing {
  const [lister] = useState(createLister);
  const books = useBooks();
  const isFocused = useIsFocused();
  const groups = useAppSelector(
    selectRowGroups,
    (previous, next) => !isFocused || previous === next,
  );

  // Indexes one month per event-loop turn, so neither mounting nor the first keystroke blocks.
  useEffect(() => {
    const queue = [...filterGroupsByDate(groups, scope)];
    let timer = setTimeout(function indexNextGroup() {
      const group = queue.shift();
      if (!group) return;
      lister.indexGroup(group);
      timer = setTimeout(indexNextGroup);
    });
    return () => clearTimeout(timer);
  }, [lister, groups, scope]);

  const searchRows = useMemo(
    () => lister.applyFilters(groups, books, [scope, filter]),
    [lister, groups, books, scope, filter],
  );
  return useMemo(() => searchRows(query), [searchRows, query]);
}
