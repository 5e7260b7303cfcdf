import { useTranslation } from 'react-i18next';
import { useNotificationPermission } from '../hooks/useNotificationPermission';
import { Notice } from './Notice';

interface NotificationPermissionNoticeProps {
  deniedMessage: string;
  /** Shown until the user answers the system's prompt. Null shows nothing. */
  undeterminedMessage: string | null;
}

/** Offers the step that grants the notification permission. Renders nothing once it is granted. */
export function NotificationPermissionNotice({
  deniedMessage,
  undeterminedMessage,
}: NotificationPermissionNoticeProps) {
  const { t } = useTranslation();
  const { permission, ask: requestPermission, openSettings } = useNotificationPermission();
  if (permission === 'denied') {
    return (
      <Notice icon="bell-off-outline" action={{ label: t('openSettings'), onPress: openSettings }}>
        {deniedMessage}
      </Notice>
    );
  }
  if (permission !== 'undetermined' || undeterminedMessage === null) return null;
  return (
    <Notice
      icon="bell-outline"
      action={{ label: t('allowNotifications'), onPress: requestPermission }}
    >
      {undeterminedMessage}
    </Notice>
  );
}
