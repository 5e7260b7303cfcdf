import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';

export function DashboardScreen() {
  const { t } = useTranslation();
  return <Screen title={t('tabs.Home')}>{null}</Screen>;
}
