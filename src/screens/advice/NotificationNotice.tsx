import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { NotificationPermissionNotice } from '../../components/NotificationPermissionNotice';
import { useSaveProfile, useUser } from '../../hooks/useUser';

/** Explains why this device receives no advice notifications. Renders nothing if it does. */
export function NotificationNotice() {
  const { t } = useTranslation('advice');
  const { notifyAdvice } = useUser();
  const saveProfile = useSaveProfile();

  if (notifyAdvice) {
    return (
      <NotificationPermissionNotice
        deniedMessage={t('notifications.denied')}
        undeterminedMessage={t('notifications.undetermined')}
      />
    );
  }
  const enableAdvice = () => saveProfile({ notifyAdvice: true });
  return (
    <Notice
      icon="bell-off-outline"
      action={{ label: t('notifications.enable'), onPress: enableAdvice }}
    >
      {t('notifications.disabled')}
    </Notice>
  );
}
