import { holdsDebt } from '@alcorte/domain/entities/account';
import { netWorthOf } from '@alcorte/domain/ledger/balances';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../components/Layout';
import { MoneyText } from '../../components/MoneyText';
import { SectionTitle } from '../../components/SectionTitle';
import { useBalances, useRecords } from '../../hooks/useLedger';
import { space } from '../../theme';
import { AccountCard } from './AccountCard';

interface AccountGroupsProps {
  currency: string;
  onOpen: (accountId: string) => void;
}

/** One currency's open accounts, as what the user has and what they owe. */
export function AccountGroups({ currency, onOpen }: AccountGroupsProps) {
  const { t } = useTranslation('accounts');
  const open = useRecords('accounts').filter(
    (account) => !account.archived && account.currency === currency,
  );
  const { assets, liabilities } = netWorthOf(open, useBalances(), currency);
  return [
    { title: t('assets'), total: assets, accounts: open.filter((account) => !holdsDebt(account)) },
    { title: t('debts'), total: liabilities, accounts: open.filter(holdsDebt) },
  ]
    .filter(({ accounts }) => accounts.length > 0)
    .map(({ title, total, accounts }) => (
      <Column key={title} gap="sm">
        <Row spread wrap>
          <SectionTitle>{title}</SectionTitle>
          <MoneyText
            variant="label"
            color="muted"
            amount={total}
            currency={currency}
            style={styles.total}
          />
        </Row>
        {accounts.map((account) => (
          <AccountCard key={account.id} account={account} onOpen={onOpen} />
        ))}
      </Column>
    ));
}

const styles = StyleSheet.create({ total: { paddingTop: space.xs, paddingHorizontal: space.xs } });
