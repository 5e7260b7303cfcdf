import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useSaveProfile, useUser } from '../../hooks/useUser';

/** Explains why this device receives no advice notifications. Renders nothing if it does. */
export function NotificationNotice() {
  const { t } = useTranslation(['advice', 'common']);
  const { permission, ask: requestPermission, openSettings } = useNotificationPermission();
  const { notifyAdvice } = useUser();
  const saveProfile = useSaveProfile();

  const state = notifyAdvice ? permission : 'disabled';
  if (state === undefined || state === 'granted') return null;
  const actions = {
    disabled: {
      label: t('notifications.enable'),
      onPress: () => saveProfile({ notifyAdvice: true }),
    },
    undetermined: { label: t('notifications.enable'), onPress: requestPermission },
    denied: { label: t('common:openSettings'), onPress: openSettings },
  };
  return (
    <Notice
      icon={state === 'undetermined' ? 'bell-outline' : 'bell-off-outline'}
      action={actions[state]}
    >
      {t(`notifications.${state}`)}
    </Notice>
  );
}
