import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { GoalsSection } from './GoalsSection';
import { NetWorthSection } from './NetWorthSection';

export function WealthScreen() {
  const { t } = useTranslation('wealth');
  return (
    <Screen title={t('title')}>
      <NetWorthSection />
      <GoalsSection />
    </Screen>
  );
}
