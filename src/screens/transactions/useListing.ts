import type { RowFilter } from '@alcorte/domain/ledger/filter';
import { createLister, type Listing } from '@alcorte/domain/ledger/listing';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useBooks } from '../../hooks/useLedger';
import { useAppSelector } from '../../store';
import { selectRowGroups } from '../../store/selectors';

/** The rows of `scope` that the user's filter and query leave. It rests while out of view. */
export function useListing(scope: RowFilter, filter: RowFilter, query: string): Listing {
  const [lister] = useState(createLister);
  const books = useBooks();
  const focused = useIsFocused();
  const groups = useAppSelector(selectRowGroups, (shown, next) => !focused || shown === next);

  // A month is read for search on each turn of the event loop, ahead of the first keystroke.
  useEffect(() => {
    const waiting = [...groups];
    let timer = setTimeout(function prepareNext() {
      const group = waiting.shift();
      if (!group) return;
      lister.prepare(group);
      timer = setTimeout(prepareNext);
    });
    return () => clearTimeout(timer);
  }, [lister, groups]);

  return useMemo(
    () => lister.list(groups, books, [scope, filter], query),
    [lister, groups, books, scope, filter, query],
  );
}
