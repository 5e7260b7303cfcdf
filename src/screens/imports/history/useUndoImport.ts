import type { StatementImport } from '@alcorte/domain/entities/statementImport';
import { undoImport } from '@alcorte/domain/imports/undo';
import { closingChanges, isPartOf } from '@alcorte/domain/imports/unfinished';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../../components/overlays/ConfirmProvider';
import { useToast } from '../../../components/overlays/ToastProvider';
import { useSave } from '../../../hooks/useSave';
import { useReadLedger } from '../useReadLedger';
import { useReleaseFile, useUnfinishedImports } from '../useUnfinishedImports';

export function useUndoImport(): (record: StatementImport) => Promise<void> {
  const { t } = useTranslation('imports');
  const unfinished = useUnfinishedImports();
  const readLedger = useReadLedger();
  const releaseFile = useReleaseFile();
  const confirm = useConfirm();
  const toast = useToast();
  const save = useSave();

  return async (record) => {
    const { removedCount, keptCount } = undoImport(record, readLedger());
    const sentences = [t('history.undoMessage', { count: removedCount })];
    if (keptCount > 0) sentences.push(t('history.undoKept', { count: keptCount }));
    const isAccepted = await confirm({
      title: t('history.undoTitle'),
      message: sentences.join(' '),
      confirmLabel: t('history.undoConfirm'),
      destructive: true,
    });
    if (!isAccepted) return;
    // Deleted ids cannot be reused, so a review still open for the same file is closed too.
    const openUploads = unfinished.filter(({ id }) => isPartOf(record, id));
    const { changes } = undoImport(record, readLedger());
    if (!(await save([...changes, ...openUploads.flatMap(closingChanges)]))) return;
    toast(t('history.undone'));
    await releaseFile(record.filePath);
  };
}
