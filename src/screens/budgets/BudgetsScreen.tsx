import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';

export function BudgetsScreen() {
  const { t } = useTranslation();
  return <Screen title={t('tabs.Budgets')}>{null}</Screen>;
}
