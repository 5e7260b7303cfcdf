import type { StatementImport } from '@alcorte/domain/entities/statementImport';
import { closingChanges, listUnfinishedImports } from '@alcorte/domain/imports/unfinished';
import { useMutationState } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/overlays/ToastProvider';
import { useRecords } from '../../hooks/useLedger';
import { useMedia } from '../../hooks/useMedia';
import { useSave } from '../../hooks/useSave';
import { useAppSelector, useAppStore } from '../../store';

/** The mutation's variables must include `importId`. */
export const UPLOAD_MUTATION_KEY = ['upload-statement'];

export function useUnfinishedImports(): StatementImport[] {
  const uploads = useRecords('uploads');
  const imports = useRecords('imports');
  const now = useAppSelector((state) => state.clock.now);
  const pendingIds = useMutationState({
    filters: { mutationKey: UPLOAD_MUTATION_KEY, status: 'pending' },
    select: ({ state }) => (state.variables as { importId: string }).importId,
  });
  return useMemo(
    () => listUnfinishedImports({ uploads, imports }, pendingIds, now),
    [uploads, imports, pendingIds, now],
  );
}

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
