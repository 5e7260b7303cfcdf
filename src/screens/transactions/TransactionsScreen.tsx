import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';

export function TransactionsScreen() {
  const { t } = useTranslation();
  return <Screen title={t('tabs.Transactions')}>{null}</Screen>;
}
