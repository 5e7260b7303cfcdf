import type { Account } from '@alcorte/domain/entities/account';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { NotificationPermissionNotice } from '../../components/NotificationPermissionNotice';
import { SectionTitle } from '../../components/SectionTitle';
import { useRecords } from '../../hooks/useLedger';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useSaveProfile, useUser } from '../../hooks/useUser';
import { AccountReminders } from './AccountReminders';

export function ReminderSection({ accounts }: { accounts: readonly Account[] }) {
  const { t } = useTranslation('calendar');
  const { permission, ask: requestPermission } = useNotificationPermission();
  const { notifyReminders } = useUser();
  const saveProfile = useSaveProfile();
  const hasEnabledReminder = useRecords('reminders').some(({ enabled }) => enabled);

  return (
    <>
      <SectionTitle>{t('reminders.title')}</SectionTitle>
      <NotificationPermissionNotice
        deniedMessage={t('reminders.denied')}
        // Reminders sync, but each device needs its own permission.
        undeterminedMessage={hasEnabledReminder ? t('reminders.denied') : null}
      />
      {!notifyReminders && (
        <Notice
          icon="bell-off-outline"
          action={{
            label: t('reminders.unmute'),
            onPress: () => saveProfile({ notifyReminders: true }),
          }}
        >
          {t('reminders.muted')}
        </Notice>
      )}
      {accounts.map((account) => (
        <AccountReminders
          key={account.id}
          account={account}
          disabled={permission === 'denied' || !notifyReminders}
          onEnable={requestPermission}
        />
      ))}
    </>
  );
}
