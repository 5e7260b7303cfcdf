import { includesPro } from '@alcorte/domain/plans';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { NotificationPermissionNotice } from '../../components/NotificationPermissionNotice';
import { useUpgradePrompt } from '../../components/plans/useUpgradePrompt';
import { SectionTitle } from '../../components/SectionTitle';
import { SwitchRow } from '../../components/SwitchRow';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useSaveProfile, useTier, useUser } from '../../hooks/useUser';

const PREFERENCES = [
  'notifyBudgets',
  'notifyReminders',
  'notifyAdvice',
  'notifyWithDetails',
] as const;

export function NotificationSection() {
  const { t } = useTranslation('settings');
  const user = useUser();
  const hasPro = includesPro(useTier());
  const saveProfile = useSaveProfile();
  const promptUpgrade = useUpgradePrompt();
  const { permission } = useNotificationPermission();
  return (
    <>
      <SectionTitle>{t('notifications.title')}</SectionTitle>
      <NotificationPermissionNotice
        deniedMessage={t('notifications.denied')}
        undeterminedMessage={t('notifications.undetermined')}
      />
      <Card list>
        {PREFERENCES.map((preference) => {
          const needsUpgrade = preference === 'notifyAdvice' && !hasPro;
          return (
            <SwitchRow
              key={preference}
              label={t(`notifications.${preference}.label`)}
              detail={t(`notifications.${preference}.detail`)}
              value={user[preference] && !needsUpgrade && permission !== 'denied'}
              disabled={permission === 'denied'}
              onChange={(value) =>
                needsUpgrade ? promptUpgrade('needs-pro') : saveProfile({ [preference]: value })
              }
            />
          );
        })}
      </Card>
    </>
  );
}
