import { planReminders, reminderRange } from '@alcorte/domain/calendar/reminders';
import { t } from 'i18next';
import { useEffect } from 'react';
import { useToast } from '../components/overlays/ToastProvider';
import { useFormat } from '../hooks/useFormat';
import { useLedgerComplete } from '../hooks/useLedger';
import { useNotificationPermission } from '../hooks/useNotificationPermission';
import { useToday } from '../hooks/useToday';
import { useUser } from '../hooks/useUser';
import { buildReminderNotification } from '../screens/calendar/reminderNotification';
import { useBillSources } from '../screens/calendar/useBillSources';
import { useServices } from '../services/ServicesProvider';

/** Coalesces the bursts of updates from an import or a sync. */
const DEBOUNCE_MS = 200;

/** Replaces the device's scheduled notifications whenever a bill, a reminder or a setting changes. */
export function useReminders(): void {
  const { notifier } = useServices();
  const toast = useToast();
  const format = useFormat();
  const today = useToday();
  const sources = useBillSources(reminderRange(today));
  const { notifyReminders, notifyWithDetails } = useUser();
  const { permission } = useNotificationPermission();
  const isReady = useLedgerComplete() && permission !== undefined;
  const isEnabled = notifyReminders && permission === 'granted';

  useEffect(() => {
    if (!isReady) return;
    function rescheduleReminders() {
      const reminders = isEnabled ? planReminders(sources, Date.now()) : [];
      notifier
        .schedule(
          reminders.map((reminder) =>
            buildReminderNotification(reminder, format, notifyWithDetails),
          ),
        )
        .catch(() =>
          toast(t('reminders.failed', { ns: 'calendar' }), {
            label: t('retry'),
            onPress: rescheduleReminders,
          }),
        );
    }
    const timer = setTimeout(rescheduleReminders, DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [isReady, isEnabled, sources, today, format, notifyWithDetails, notifier, toast]);
}
