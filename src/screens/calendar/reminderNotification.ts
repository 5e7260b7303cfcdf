import type { Bill } from '@alcorte/domain/calendar/bills';
import type { PlannedReminder } from '@alcorte/domain/calendar/reminders';
import { getFixedT } from 'i18next';
import type { Format } from '../../hooks/useFormat';
import type { ScheduledNotification } from '../../services/notifier';

/** Amounts appear only with `includeAmounts`, since the lock screen shows the text. */
export function buildReminderNotification(
  { at, daysBefore, event }: PlannedReminder,
  format: Format,
  includeAmounts: boolean,
): ScheduledNotification {
  const t = getFixedT(format.language, 'calendar', 'notification');

  function describeBill({ account, dueDate, estimated, remaining }: Bill): string {
    const dateText = t(estimated ? 'estimatedDueDate' : 'dueDate', {
      day: format.day(dueDate, 'weekday'),
    });
    if (!includeAmounts || remaining === null) return dateText;
    return `${t('amount', { amount: format.money(remaining, { currency: account.currency }) })} ${dateText}`;
  }

  return {
    at,
    title: t(event.kind, { account: event.account.name, count: daysBefore }),
    body: event.kind === 'due' ? describeBill(event.bill) : t('statementBody'),
    link: 'calendar',
  };
}
