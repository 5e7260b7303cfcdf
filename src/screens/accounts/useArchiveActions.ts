import type { Account } from '@alcorte/domain/entities/account';
import { buildArchiveChange, buildRestoreChange } from '@alcorte/domain/ledger/archive';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/overlays/ToastProvider';
import { useLoadedState } from '../../hooks/useLoadedState';
import { useSave } from '../../hooks/useSave';
import { selectAllRows } from '../../store/selectors';

export function useArchiveActions(account: Account) {
  const { t } = useTranslation(['accounts', 'common']);
  const save = useSave();
  const showToast = useToast();
  const getLoadedState = useLoadedState();

  const restoreAccount = () => save([buildRestoreChange(account)]);

  async function archiveAccount() {
    const rows = selectAllRows(await getLoadedState());
    if (!(await save([buildArchiveChange(account, rows)]))) return;
    showToast(t('archivedToast'), { label: t('common:undo'), onPress: restoreAccount });
  }

  return { archiveAccount, restoreAccount };
}
