import { patchChanged, put, remove, type Change } from '@alcorte/domain/changes';
import type { Snapshot } from '@alcorte/domain/entities/snapshot';
import { indexById } from '@alcorte/domain/lists';
import { computeSnapshots } from '@alcorte/domain/planning/snapshots';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { useBalances, useLedgerComplete, useRecords } from '../../hooks/useLedger';
import { useSave } from '../../hooks/useSave';
import { useToday } from '../../hooks/useToday';
import { useAppSelector } from '../../store';

function diffSnapshots(saved: readonly Snapshot[], current: readonly Snapshot[]): Change[] {
  const savedById = indexById(saved);
  const currentById = indexById(current);
  const removals = saved
    .filter(({ id }) => !currentById.has(id))
    .map(({ id }) => remove('snapshots', id));
  const updates = current.flatMap((snapshot) => {
    const previous = savedById.get(snapshot.id);
    return previous ? patchChanged('snapshots', previous, snapshot) : [put('snapshots', snapshot)];
  });
  return [...removals, ...updates];
}

/** Returns the monthly snapshots, oldest first, and saves those that changed. Null while loading. */
export function useSnapshots(): Snapshot[] | null {
  const accounts = useRecords('accounts');
  const anchors = useRecords('anchors');
  const saved = useRecords('snapshots');
  const rowsByMonth = useAppSelector((state) => state.ledger.months);
  const currentBalances = useBalances();
  const isLedgerComplete = useLedgerComplete();
  const today = useToday();
  const save = useSave();

  const snapshots = useMemo(
    () =>
      isLedgerComplete
        ? computeSnapshots({ accounts, anchors, rowsByMonth, currentBalances, today })
        : null,
    [isLedgerComplete, accounts, anchors, rowsByMonth, currentBalances, today],
  );

  // Does not react to `saved`, or two devices that disagree would overwrite each other in a loop.
  const saveSnapshots = useEffectEvent((computed: Snapshot[]) => {
    const changes = diffSnapshots(saved, computed);
    if (changes.length > 0) void save(changes);
  });
  useEffect(() => {
    if (snapshots) saveSnapshots(snapshots);
  }, [snapshots]);

  return snapshots;
}
