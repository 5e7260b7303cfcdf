import type { Change } from '@alcorte/domain/changes';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../components/overlays/ToastProvider';
import { useLocalStore } from '../store/StoreProvider';

/** Saves all of the changes or none. On failure it tells the user and answers false. */
export function useSave(): (changes: Change[]) => Promise<boolean> {
  const { t } = useTranslation();
  const local = useLocalStore();
  const toast = useToast();
  return useCallback(
    async (changes) => {
      try {
        await local.save(changes);
        return true;
      } catch {
        toast(t('saveFailed'));
        return false;
      }
    },
    [local, t, toast],
  );
}
