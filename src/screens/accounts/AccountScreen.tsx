import type { Account } from '@alcorte/domain/entities/account';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SummaryCard } from '../../components/SummaryCard';
import { Text } from '../../components/Text';
import { ACCOUNT_LOOKS } from '../../constants/looks';
import { useRecords } from '../../hooks/useLedger';
import type { ScreenProps } from '../../navigation/types';
import { AccountSheet } from './AccountSheet';
import { CreditTermsCard } from './CreditTermsCard';
import { LatestStatement } from './LatestStatement';
import { LatestTransactionsCard } from './LatestTransactionsCard';
import { useAccountSummary } from './useAccountSummary';
import { useArchiveActions } from './useArchiveActions';

export function AccountScreen({ route }: ScreenProps<'Account'>) {
  const { t } = useTranslation();
  const account = useRecords('accounts').find(({ id }) => id === route.params.accountId);
  if (account) return <AccountDetail account={account} />;
  return (
    <Screen title={t('fields.account')}>
      <Notice tone="info">{t('refusals.not-found')}</Notice>
    </Screen>
  );
}

function AccountDetail({ account }: { account: Account }) {
  const { t } = useTranslation(['accounts', 'common']);
  const navigation = useNavigation();
  const summary = useAccountSummary(account);
  const { archiveAccount, restoreAccount } = useArchiveActions(account);
  const [isEditing, setIsEditing] = useState(false);

  return (
    <Screen
      title={account.name}
      actions={
        <IconButton icon="pencil-outline" label={t('edit')} onPress={() => setIsEditing(true)} />
      }
    >
      <SummaryCard label={summary.caption} amount={summary.shown} currency={account.currency}>
        <Row>
          <Icon name={ACCOUNT_LOOKS[account.type].icon} size={18} color="onDarkBrand" />
          <Column fill>
            <Text variant="caption" color="onDarkMuted">
              {[account.institution, summary.kind].filter(Boolean).join(' · ')}
            </Text>
          </Column>
        </Row>
      </SummaryCard>
      {account.archived ? (
        <>
          <Notice icon="archive-outline">{t('archivedNotice')}</Notice>
          <Button label={t('restore')} onPress={restoreAccount} />
        </>
      ) : (
        <>
          <CreditTermsCard account={account} debt={summary.balance} />
          <LatestStatement account={account} />
          {account.type !== 'cash' && (
            <Button
              icon="file-upload-outline"
              label={t('common:uploadStatement')}
              onPress={() => navigation.navigate('Upload', { accountId: account.id })}
            />
          )}
        </>
      )}
      <LatestTransactionsCard account={account} />
      {!account.archived && (
        <Button kind="link" icon="archive-outline" label={t('archive')} onPress={archiveAccount} />
      )}
      {isEditing && <AccountSheet account={account} onClose={() => setIsEditing(false)} />}
    </Screen>
  );
}
