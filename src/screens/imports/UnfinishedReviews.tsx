import type { StatementImport } from '@alcorte/domain/entities/statementImport';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { PDF_LOOK } from './looks';
import { useUnfinishedImports } from './useUnfinishedImports';

/** The statements that wait for the user. It draws nothing when there are none. */
export function UnfinishedReviews() {
  const { t } = useTranslation('imports');
  const navigation = useNavigation();
  const unfinished = useUnfinishedImports();
  if (unfinished.length === 0) return null;

  function stateOf({ status, statement }: StatementImport) {
    if (statement) return t('unfinished.ready', { count: statement.rows.length });
    return t(status === 'failed' ? 'failed' : 'steps.extracting.title');
  }

  return (
    <Card list title={t('unfinished.title')}>
      {unfinished.map((upload) => (
        <ListRow
          key={upload.id}
          look={PDF_LOOK}
          title={upload.fileName}
          detail={stateOf(upload)}
          onPress={() => navigation.navigate('Review', { importId: upload.id })}
        />
      ))}
    </Card>
  );
}
