import type { ReviewRow } from '@alcorte/domain/imports/reviewRows';
import { usePreventRemove } from '@react-navigation/native';
import { useCallback, useState } from 'react';

/** `selection` holds row positions, and is null outside selection mode. */
export function useRowSelection() {
  const [selection, setSelection] = useState<ReadonlySet<number> | null>(null);
  const toggleSelected = useCallback(
    ({ position }: ReviewRow) =>
      setSelection((current) => {
        const next = new Set(current);
        if (!next.delete(position)) next.add(position);
        return next;
      }),
    [],
  );
  const endSelection = () => setSelection(null);
  // Back ends selection mode before it leaves the screen.
  usePreventRemove(selection !== null, endSelection);
  return {
    selection,
    toggleSelected,
    selectRows: (rows: readonly ReviewRow[]) =>
      setSelection(new Set(rows.map(({ position }) => position))),
    endSelection,
  };
}
