import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';

export function ProfileHead() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return <Button label={t('createAccount')} onPress={() => navigation.navigate('Auth')} />;
}
