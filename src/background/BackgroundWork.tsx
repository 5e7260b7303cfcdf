import { useBudgetAlerts } from './useBudgetAlerts';
import { useClock } from './useClock';
import { useFamilyUpdates } from './useFamilyUpdates';
import { useNotificationLinks } from './useNotificationLinks';
import { usePhoneLocale } from './usePhoneLocale';
import { usePushRegistration } from './usePushRegistration';
import { useRecurringDetection } from './useRecurringDetection';
import { useReminders } from './useReminders';
import { useSync } from './useSync';

/** What goes on whichever screen is open. It draws nothing. */
export function BackgroundWork() {
  useClock();
  usePhoneLocale();
  useSync();
  useNotificationLinks();
  usePushRegistration();
  useBudgetAlerts();
  useRecurringDetection();
  useReminders();
  useFamilyUpdates();
  return null;
}
