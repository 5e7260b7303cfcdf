import { isConfirmed } from '@alcorte/domain/imports/unfinished';
import { groupBy } from '@alcorte/domain/lists';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import { EmptyState } from '../../../components/States';
import { useRecords } from '../../../hooks/useLedger';
import type { ScreenProps } from '../../../navigation/types';
import { UnfinishedReviews } from '../UnfinishedReviews';
import { useUnfinishedImports } from '../useUnfinishedImports';
import { AccountImports } from './AccountImports';
import { ImportSheet } from './ImportSheet';

export function ImportsScreen({ navigation }: ScreenProps<'Imports'>) {
  const { t } = useTranslation(['imports', 'common']);
  const accounts = useRecords('accounts');
  const imports = useRecords('imports').filter(isConfirmed);
  const isEmpty = useUnfinishedImports().length === 0 && imports.length === 0;
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selected = imports.find(({ id }) => id === selectedId);
  const importsByAccount = groupBy(imports, ({ accountId }) => accountId);
  const uploadAction = {
    label: t('common:uploadStatement'),
    onPress: () => navigation.navigate('Upload'),
  };

  return (
    <Screen title={t('history.title')} footer={!isEmpty && <Button fill {...uploadAction} />}>
      <UnfinishedReviews />
      {isEmpty && (
        <EmptyState
          icon="file-document-multiple-outline"
          title={t('history.emptyTitle')}
          message={t('history.empty')}
          action={uploadAction}
        />
      )}
      {accounts.map((account) => {
        const records = importsByAccount.get(account.id);
        return (
          records && (
            <AccountImports
              key={account.id}
              account={account}
              records={records}
              onOpen={setSelectedId}
            />
          )
        );
      })}
      {selected && <ImportSheet record={selected} onClose={() => setSelectedId(null)} />}
    </Screen>
  );
}
