import type { StatementImport } from '@alcorte/domain/entities/statementImport';
import { closingChanges, unfinishedImports } from '@alcorte/domain/imports/unfinished';
import { createSelector } from '@reduxjs/toolkit';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/overlays/ToastProvider';
import { useMedia } from '../../hooks/useMedia';
import { useSave } from '../../hooks/useSave';
import { useAppSelector, useAppStore, type AppState } from '../../store';

const selectUnfinished = createSelector(
  [
    (state: AppState) => state.records.uploads,
    (state: AppState) => state.records.imports,
    (state: AppState) => state.clock.now,
  ],
  unfinishedImports,
);

export const useUnfinishedImports = () => useAppSelector(selectUnfinished);

/** Deletes a PDF, unless an import still uses it, as the accounts of one file do. */
export function useReleaseFile(): (path: string | null) => Promise<void> {
  const { t } = useTranslation('imports');
  const media = useMedia();
  const store = useAppStore();
  const toast = useToast();
  return async (path) => {
    const { imports, uploads } = store.getState().records;
    if (!path || [...imports, ...uploads].some(({ filePath }) => filePath === path)) return;
    await media?.remove(path).catch(() => toast(t('fileNotRemoved')));
  };
}

export function useDiscardImport(): (upload: StatementImport) => Promise<boolean> {
  const save = useSave();
  const releaseFile = useReleaseFile();
  return async (upload) => {
    const saved = await save(closingChanges(upload));
    if (saved) await releaseFile(upload.filePath);
    return saved;
  };
}
