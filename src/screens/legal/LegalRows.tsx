import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';

export function LegalRows() {
  const { t } = useTranslation('legal');
  const navigation = useNavigation();
  return (
    <>
      <ListRow
        look={{ icon: 'shield-check-outline', hue: 'green' }}
        title={t('privacy.title')}
        onPress={() => navigation.navigate('Privacy')}
      />
      <ListRow
        look={{ icon: 'text-box-outline', hue: 'slate' }}
        title={t('terms.title')}
        onPress={() => navigation.navigate('Terms')}
      />
    </>
  );
}
