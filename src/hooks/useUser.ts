import { patch, put } from '@alcorte/domain/changes';
import { NEW_USER, USER_ID, type Profile, type Tier } from '@alcorte/domain/entities/user';
import { tierInForce } from '@alcorte/domain/plans';
import { useCallback } from 'react';
import { useSession } from '../session/useSession';
import { useAppSelector } from '../store';
import { selectUser } from '../store/selectors';
import { useSave } from './useSave';

export const useUser = () => useAppSelector(selectUser);

/** What to show. The server decides for itself what the user may do. */
export function useTier(): Tier | 'guest' {
  const { status } = useSession();
  return useAppSelector((state) =>
    status === 'member' ? tierInForce(selectUser(state), state.clock.now) : 'guest',
  );
}

export function useSaveProfile() {
  const save = useSave();
  const exists = useAppSelector((state) => state.records.users.length > 0);
  return useCallback(
    (fields: Partial<Profile>) =>
      save([exists ? patch('users', USER_ID, fields) : put('users', { ...NEW_USER, ...fields })]),
    [save, exists],
  );
}
