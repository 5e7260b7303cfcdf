import { nameOfCategory } from '../categories';
import type { Month } from '../day';
import type { Category } from '../entities/category';
import type { Profile } from '../entities/user';
import type { Money } from '../money';
import { formatMoney } from '../moneyText';
import type { Threshold } from './progress';

export interface BudgetAlert {
  month: Month;
  categoryId: string;
  threshold: Threshold;
  spent: Money;
  limit: Money;
  /** Null for a personal budget. */
  familyId: string | null;
}

type AlertPreferences = Pick<Profile, 'language' | 'displayCurrency' | 'notifyWithDetails'>;

// Outside src/i18n because the server sends the same text by push.
const TEMPLATES = {
  es: {
    title: (category: string, { threshold, familyId }: BudgetAlert) =>
      `${category} llegó al ${threshold}% ${familyId ? 'del presupuesto familiar' : 'de su presupuesto'}`,
    body: 'Abre tu presupuesto para ver cómo vas.',
    detailedBody: (spent: string, limit: string, { familyId }: BudgetAlert) =>
      `${familyId ? 'Llevan' : 'Llevas'} ${spent} de ${limit}.`,
    summaryTitle: (count: number) => `${count} presupuestos llegaron al 80% o más`,
  },
  en: {
    title: (category: string, { threshold, familyId }: BudgetAlert) =>
      `${category} reached ${threshold}% of ${familyId ? 'the family' : 'its'} budget`,
    body: 'Open your budget to see how you’re doing.',
    detailedBody: (spent: string, limit: string, { familyId }: BudgetAlert) =>
      `${familyId ? 'Your family has' : 'You’ve'} spent ${spent} of ${limit}.`,
    summaryTitle: (count: number) => `${count} budgets reached 80% or more`,
  },
};

/** Returns one notification for all of `alerts`, or null if there are none. */
export function buildAlertNotification(
  alerts: readonly BudgetAlert[],
  { language, displayCurrency, notifyWithDetails }: AlertPreferences,
  customCategories: readonly Category[] = [],
): { title: string; body: string; link: string } | null {
  const [firstAlert] = alerts;
  if (!firstAlert) return null;
  const templates = TEMPLATES[language];
  const link = `budgets?month=${firstAlert.month}`;
  const getName = ({ categoryId }: BudgetAlert) =>
    nameOfCategory(categoryId, customCategories, language);
  const formatAmount = (amount: Money) => formatMoney(amount, { displayCurrency });

  if (alerts.length > 1) {
    const body = alerts.map((alert) => `${getName(alert)} ${alert.threshold}%`).join(' · ');
    return { title: templates.summaryTitle(alerts.length), body, link };
  }
  const body = notifyWithDetails
    ? templates.detailedBody(
        formatAmount(firstAlert.spent),
        formatAmount(firstAlert.limit),
        firstAlert,
      )
    : templates.body;
  return { title: templates.title(getName(firstAlert), firstAlert), body, link };
}
