import {
  buildAlertNotification,
  type BudgetAlert,
} from '@alcorte/domain/budgets/alertNotification';
import { useLinkTo } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/overlays/ToastProvider';
import { useFormat } from '../../hooks/useFormat';
import { useRecords } from '../../hooks/useLedger';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useUser } from '../../hooks/useUser';
import { useServices } from '../../services/ServicesProvider';

/** Shows simultaneous alerts as one notification, or as a toast when notifications are unavailable. */
export function useShowBudgetAlerts(): (alerts: BudgetAlert[]) => Promise<void> {
  const { t } = useTranslation('budgets');
  const { notifier } = useServices();
  const { ask } = useNotificationPermission();
  const user = useUser();
  const { language } = useFormat();
  const customCategories = useRecords('categories');
  const linkTo = useLinkTo();
  const toast = useToast();

  return async (alerts) => {
    const notification = buildAlertNotification(alerts, { ...user, language }, customCategories);
    if (!notification || !user.notifyBudgets) return;
    const { title, link } = notification;
    const showToast = () =>
      toast(title, { label: t('seeAlert'), onPress: () => linkTo(`/${link}`) });
    if (await ask()) await notifier.show(notification).catch(showToast);
    else showToast();
  };
}
