import type { Threshold } from '@alcorte/domain/budgets/progress';
import type { Month } from '@alcorte/domain/day';
import type { Money } from '@alcorte/domain/money';
import { useLinkTo } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/overlays/ToastProvider';
import { useCategoryLookup } from '../../hooks/useCategories';
import { useFormat } from '../../hooks/useFormat';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useUser } from '../../hooks/useUser';
import { useServices } from '../../services/ServicesProvider';

export interface BudgetAlert {
  month: Month;
  categoryId: string;
  threshold: Threshold;
  spent: Money;
  limit: Money;
  isShared?: boolean;
}

/** Shows simultaneous alerts as one notification, or as a toast when notifications are unavailable. */
export function useShowBudgetAlerts(): (alerts: BudgetAlert[]) => Promise<void> {
  const { t } = useTranslation('budgets');
  const { notifier } = useServices();
  const { ask } = useNotificationPermission();
  const { notifyBudgets, notifyWithDetails } = useUser();
  const format = useFormat();
  const getCategory = useCategoryLookup();
  const linkTo = useLinkTo();
  const toast = useToast();

  const describeAlert = ({ categoryId, threshold, spent, limit, isShared }: BudgetAlert) => ({
    title: t(isShared ? 'alert.sharedTitle' : 'alert.title', {
      category: getCategory(categoryId).name,
      threshold,
    }),
    body: notifyWithDetails
      ? t(isShared ? 'alert.sharedDetailedBody' : 'alert.detailedBody', {
          spent: format.money(spent),
          limit: format.money(limit),
        })
      : t('alert.body'),
  });

  const summarizeAlerts = (alerts: BudgetAlert[]) => ({
    title: t('alert.several', { total: alerts.length }),
    body: alerts
      .map(({ categoryId, threshold }) => `${getCategory(categoryId).name} ${threshold}%`)
      .join(' · '),
  });

  return async (alerts) => {
    const [firstAlert] = alerts;
    if (!firstAlert || !notifyBudgets) return;
    const { title, body } =
      alerts.length === 1 ? describeAlert(firstAlert) : summarizeAlerts(alerts);
    const link = `budgets?month=${firstAlert.month}`;
    const showToast = () =>
      toast(title, { label: t('alert.see'), onPress: () => linkTo(`/${link}`) });
    if (await ask()) await notifier.show({ title, body, link }).catch(showToast);
    else showToast();
  };
}
