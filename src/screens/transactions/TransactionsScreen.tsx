import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { AddMenu } from './AddMenu';
import { TransactionList } from './TransactionList';

export function TransactionsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('tabs.Transactions')} scroll={false} floating={<AddMenu />}>
      <TransactionList />
    </Screen>
  );
}
