import { currenciesOf } from '@alcorte/domain/ledger/listing';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FloatingButton } from '../../components/FloatingButton';
import { Column } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { EmptyState } from '../../components/States';
import { useRecords } from '../../hooks/useLedger';
import { AccountCard } from './AccountCard';
import { AccountGroups } from './AccountGroups';
import { AccountSheet } from './AccountSheet';

export function AccountsScreen() {
  const { t } = useTranslation(['accounts', 'common']);
  const navigation = useNavigation();
  const accounts = useRecords('accounts');
  const [adding, setAdding] = useState(false);
  const archived = accounts.filter((account) => account.archived);
  const add = { label: t('add'), onPress: () => setAdding(true) };
  const open = (accountId: string) => navigation.navigate('Account', { accountId });

  return (
    <Screen
      title={t('common:tabs.Accounts')}
      floating={accounts.length > 0 && <FloatingButton {...add} />}
    >
      {accounts.length === 0 && (
        <EmptyState
          icon="credit-card-outline"
          hue="blue"
          title={t('empty.title')}
          message={t('empty.message')}
          action={{
            label: t('common:uploadStatement'),
            onPress: () => navigation.navigate('Upload'),
          }}
          otherAction={add}
        />
      )}
      {currenciesOf(accounts).map((currency) => (
        <AccountGroups key={currency} currency={currency} onOpen={open} />
      ))}
      {archived.length > 0 && (
        <Column gap="sm">
          <SectionTitle>{t('archived')}</SectionTitle>
          {archived.map((account) => (
            <AccountCard key={account.id} account={account} onOpen={open} />
          ))}
        </Column>
      )}
      {adding && <AccountSheet onClose={() => setAdding(false)} />}
    </Screen>
  );
}
