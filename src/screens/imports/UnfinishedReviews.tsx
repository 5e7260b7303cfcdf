import { patch } from '@alcorte/domain/changes';
import type { StatementImport } from '@alcorte/domain/entities/statementImport';
import {
  closingChanges,
  countIncludedRows,
  openParts,
  partsOf,
} from '@alcorte/domain/imports/unfinished';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useRecords } from '../../hooks/useLedger';
import { useSave } from '../../hooks/useSave';
import { PDF_LOOK } from './looks';
import { useUnfinishedImports } from './useUnfinishedImports';

/** Closes the uploads that another device confirmed, and attaches their PDFs to those imports. */
function useCloseConfirmedUploads(): void {
  const uploads = useRecords('uploads');
  const imports = useRecords('imports');
  const save = useSave();
  useEffect(() => {
    const changes = uploads
      .filter((upload) => upload.status === 'ready' && openParts(upload, imports).length === 0)
      .flatMap((upload) => [
        ...partsOf(upload).map(({ id }) => patch('imports', id, { filePath: upload.filePath })),
        ...closingChanges(upload),
      ]);
    if (changes.length > 0) void save(changes);
  }, [uploads, imports, save]);
}

/** Lists the unconfirmed imports. Renders nothing when there are none. */
export function UnfinishedReviews() {
  const { t } = useTranslation('imports');
  const navigation = useNavigation();
  const imports = useRecords('imports');
  const unfinished = useUnfinishedImports();
  useCloseConfirmedUploads();
  if (unfinished.length === 0) return null;

  function describeStatus(upload: StatementImport) {
    if (upload.status === 'failed') return t('failed');
    if (upload.status === 'extracting') return t('steps.extracting.title');
    return t('unfinished.ready', { count: countIncludedRows(openParts(upload, imports)) });
  }

  return (
    <Card list title={t('unfinished.title')}>
      {unfinished.map((upload) => (
        <ListRow
          key={upload.id}
          look={PDF_LOOK}
          title={upload.fileName}
          detail={describeStatus(upload)}
          onPress={() => navigation.navigate('Review', { importId: upload.id })}
        />
      ))}
    </Card>
  );
}
