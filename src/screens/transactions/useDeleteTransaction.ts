import type { Transaction } from '@alcorte/domain/entities/transaction';
import { removalChanges } from '@alcorte/domain/imports/pairing';
import { restoringChanges } from '@alcorte/domain/ledger/edits';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/overlays/ToastProvider';
import { useMedia } from '../../hooks/useMedia';
import { useSave } from '../../hooks/useSave';
import { newStamp } from '../../storage/newStamp';
import { useReadLedger } from '../imports/useReadLedger';

/** Deletes a row and offers Undo. Its photo waits in memory, so a closed app leaves no file. */
export function useDeleteTransaction(onDeleted: () => void) {
  const { t } = useTranslation(['transactions', 'common']);
  const save = useSave();
  const toast = useToast();
  const media = useMedia();
  const readLedger = useReadLedger();
  const reportFailure = () => toast(t('common:saveFailed'));

  async function deleteRow(row: Transaction) {
    const photo = row.receiptPath ? await media?.get(row.receiptPath) : null;
    const ledger = readLedger();
    const partner = ledger.rows.find(({ id }) => id === row.pairId);
    if (!(await save(removalChanges([row], ledger)))) return;
    onDeleted();
    if (row.receiptPath) await media?.remove(row.receiptPath);

    const { id } = newStamp();
    async function undo() {
      const receiptPath = photo && media ? await media.put('receipt', photo) : row.receiptPath;
      await save(restoringChanges({ row: { ...row, receiptPath }, partner }, id, readLedger()));
    }
    toast(t('deleted'), { label: t('common:undo'), onPress: () => undo().catch(reportFailure) });
  }

  return (row: Transaction) => deleteRow(row).catch(reportFailure);
}
