import type { Account } from '@alcorte/domain/entities/account';
import type { Transaction } from '@alcorte/domain/entities/transaction';
import { findLatestRows } from '@alcorte/domain/ledger/listing';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useAppSelector } from '../../store';
import { selectRowGroups } from '../../store/selectors';
import { TransactionRow } from '../transactions/TransactionRow';
import { TransactionSheet } from '../transactions/TransactionSheet';

const ROW_LIMIT = 5;

export function LatestTransactionsCard({ account }: { account: Account }) {
  const { t } = useTranslation(['accounts', 'common']);
  const navigation = useNavigation();
  const groups = useAppSelector(selectRowGroups);
  const rows = useMemo(() => findLatestRows(groups, account.id, ROW_LIMIT), [groups, account.id]);
  const [editTarget, setEditTarget] = useState<Transaction | 'new' | null>(null);
  const seeAllAction = {
    label: t('seeAll'),
    onPress: () =>
      navigation.navigate('Rows', { title: account.name, filter: { accountIds: [account.id] } }),
  };

  return (
    <Card list title={t('latest')} action={rows.length > 0 ? seeAllAction : undefined}>
      {rows.length === 0 && <Text color="muted">{t('noRows')}</Text>}
      {rows.map((row) => (
        <TransactionRow key={row.id} showDate transaction={row} onPress={setEditTarget} />
      ))}
      {!account.archived && (
        <Button
          kind="link"
          icon="plus"
          label={t('common:addTransaction')}
          onPress={() => setEditTarget('new')}
        />
      )}
      {editTarget && (
        <TransactionSheet
          transaction={editTarget === 'new' ? undefined : editTarget}
          accountId={account.id}
          onClose={() => setEditTarget(null)}
        />
      )}
    </Card>
  );
}
