import { useTranslation } from 'react-i18next';
import { Gate } from '../../components/Gate';
import { Screen } from '../../components/Screen';
import { FamilyIntro } from './FamilyIntro';
import { FamilyOverview } from './FamilyOverview';
import { useFamily } from './useFamily';

export function FamilyScreen() {
  const { t } = useTranslation('family');
  const family = useFamily();
  return (
    <Screen title={t('title')}>
      <Gate needs="account" icon="account-group-outline" pitch={t('pitch')}>
        {family ? <FamilyOverview key={family.id} family={family} /> : <FamilyIntro />}
      </Gate>
    </Screen>
  );
}
