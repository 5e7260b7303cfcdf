import { currenciesOf } from '@alcorte/domain/ledger/listing';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FloatingButton } from '../../components/FloatingButton';
import { Column } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { EmptyState, LoadingState } from '../../components/States';
import { useRecords } from '../../hooks/useLedger';
import { useInitialSyncComplete } from '../../hooks/useSyncStatus';
import { AccountCard } from './AccountCard';
import { AccountGroups } from './AccountGroups';
import { AccountSheet } from './AccountSheet';

export function AccountsScreen() {
  const { t } = useTranslation(['accounts', 'common']);
  const navigation = useNavigation();
  const accounts = useRecords('accounts');
  const isSynced = useInitialSyncComplete();
  const [isAdding, setIsAdding] = useState(false);
  const archivedAccounts = accounts.filter((account) => account.archived);
  const addAction = { label: t('add'), onPress: () => setIsAdding(true) };
  const openAccount = (accountId: string) => navigation.navigate('Account', { accountId });

  return (
    <Screen
      title={t('common:tabs.Accounts')}
      floating={accounts.length > 0 && <FloatingButton {...addAction} />}
    >
      {accounts.length === 0 && !isSynced && <LoadingState />}
      {accounts.length === 0 && isSynced && (
        <EmptyState
          icon="credit-card-outline"
          hue="blue"
          title={t('empty.title')}
          message={t('empty.message')}
          action={{
            label: t('common:uploadStatement'),
            onPress: () => navigation.navigate('Upload'),
          }}
          otherAction={addAction}
        />
      )}
      {currenciesOf(accounts).map((currency) => (
        <AccountGroups key={currency} currency={currency} onOpen={openAccount} />
      ))}
      {archivedAccounts.length > 0 && (
        <Column gap="sm">
          <SectionTitle>{t('archived')}</SectionTitle>
          {archivedAccounts.map((account) => (
            <AccountCard key={account.id} account={account} onOpen={openAccount} />
          ))}
        </Column>
      )}
      {isAdding && <AccountSheet onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
