import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { LoginSection } from '../auth/LoginSection';
import { DataSection } from './DataSection';
import { DisplaySection } from './DisplaySection';
import { LockSection } from './LockSection';
import { NotificationSection } from './NotificationSection';
import { ProfileSection } from './ProfileSection';

export function SettingsScreen() {
  const { t } = useTranslation('settings');
  return (
    <Screen title={t('title')}>
      <ProfileSection />
      <LoginSection />
      <DisplaySection />
      <NotificationSection />
      <LockSection />
      <DataSection />
      <Text variant="small" color="muted" centered>
        {t('version', { version: Constants.expoConfig?.version })}
      </Text>
    </Screen>
  );
}
