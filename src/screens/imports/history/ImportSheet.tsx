import { dayAt } from '@alcorte/domain/day';
import type { StatementImport } from '@alcorte/domain/entities/statementImport';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/overlays/Sheet';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../hooks/useFormat';
import { useLedgerComplete } from '../../../hooks/useLedger';
import { useMedia } from '../../../hooks/useMedia';
import { useUser } from '../../../hooks/useUser';
import { PDF_LOOK } from '../looks';
import { formatImportTitle } from './formatImportTitle';
import { useUndoImport } from './useUndoImport';

function useFileLocation(filePath: string | null) {
  const media = useMedia();
  return useQuery({
    queryKey: ['statement-file-location', filePath],
    queryFn: async () => {
      if (!filePath) return 'fileNotKept';
      return (await media?.get(filePath)) ? 'fileHere' : 'fileElsewhere';
    },
    networkMode: 'always',
  }).data;
}

export function ImportSheet({ record, onClose }: { record: StatementImport; onClose: () => void }) {
  const { t } = useTranslation('imports');
  const navigation = useNavigation();
  const format = useFormat();
  const { timeZone } = useUser();
  const isLedgerComplete = useLedgerComplete();
  const fileLocation = useFileLocation(record.filePath);
  const undo = useUndoImport();
  const title = formatImportTitle(record, format);
  const importedOn = t('history.importedOn', {
    day: format.day(dayAt(record.createdAt, timeZone), 'medium'),
  });

  function openRows() {
    onClose();
    navigation.navigate('Rows', { title, filter: { importId: record.id } });
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <ListRow
        look={PDF_LOOK}
        title={record.fileName}
        detail={`${importedOn} · ${t('history.rows', { count: record.rowCount })}`}
      />
      {fileLocation && (
        <Text variant="caption" color="muted">
          {t(`history.${fileLocation}`)}
        </Text>
      )}
      <Button kind="secondary" label={t('history.seeRows')} onPress={openRows} />
      <Button
        kind="danger"
        label={t('history.undo')}
        busy={!isLedgerComplete}
        onPress={() => undo(record)}
      />
    </Sheet>
  );
}
