import { put, remove } from '@alcorte/domain/changes';
import { useCallback } from 'react';
import { useAppSelector } from '../store';
import { useSave } from './useSave';

/** A yes or no that this phone remembers for its user, such as a dismissed prompt. */
export function useFlag(id: string): [boolean, (raised: boolean) => Promise<boolean>] {
  const save = useSave();
  const raised = useAppSelector((state) => state.records.flags.some((flag) => flag.id === id));
  const set = useCallback(
    (next: boolean) => save([next ? put('flags', { id }) : remove('flags', id)]),
    [save, id],
  );
  return [raised, set];
}
