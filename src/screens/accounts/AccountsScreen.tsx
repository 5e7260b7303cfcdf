import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';

export function AccountsScreen() {
  const { t } = useTranslation();
  return <Screen title={t('tabs.Accounts')}>{null}</Screen>;
}
