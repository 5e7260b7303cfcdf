import { put } from '@alcorte/domain/changes';
import type { Budget } from '@alcorte/domain/entities/budget';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/overlays/ToastProvider';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useSave } from '../../hooks/useSave';
import { useUser } from '../../hooks/useUser';

/** Saves new budgets, then requests the permission for their alerts. Resolves to false on failure. */
export function useAddBudgets(): (budgets: Budget[]) => Promise<boolean> {
  const { t } = useTranslation('budgets');
  const save = useSave();
  const toast = useToast();
  const { notifyBudgets } = useUser();
  const { ask } = useNotificationPermission();
  return async (budgets) => {
    if (!(await save(budgets.map((budget) => put('budgets', budget))))) return false;
    toast(t('added', { count: budgets.length }));
    if (notifyBudgets) void ask();
    return true;
  };
}
