import { planReminders } from '@alcorte/domain/calendar/reminders';
import { formatDay } from '@alcorte/domain/dayText';
import { reminderOf } from '@alcorte/domain/entities/reminder';
import { formatMoney } from '@alcorte/domain/moneyText';
import { init } from 'i18next';
import { beforeAll, expect, it } from 'vitest';
import { createBillSources } from '../../../dev/samples/bills';
import { calendar } from '../../i18n/calendar';
import { buildReminderNotification } from './reminderNotification';

const FORMAT = {
  language: 'es',
  money: formatMoney,
  day: (day, style) => formatDay(day, 'es', style),
};
const reminders = [{ ...reminderOf([], 'card', 'due'), enabled: true, daysBefore: 1 }];
const [dayBefore, dueDay, nextCycle] = planReminders(
  createBillSources({ reminders }),
  Date.parse('2026-03-20T12:00'),
);

beforeAll(() => init({ resources: { es: { calendar: calendar.es } } }));

it.each([
  ['BBVA Crédito: tu pago vence mañana', dayBefore],
  ['BBVA Crédito: tu pago vence hoy', dueDay],
])('builds the title "%s"', (expected, reminder) => {
  expect(buildReminderNotification(reminder, FORMAT, false).title).toBe(expected);
});

it('leads with the payment that avoids interest when amounts are enabled', () => {
  expect(buildReminderNotification(dayBefore, FORMAT, true).body).toBe(
    'Paga $4,150.40 para no generar intereses. Fecha límite: jueves 2 de abril.',
  );
});

it('labels an estimated due date', () => {
  expect(buildReminderNotification(nextCycle, FORMAT, true).body).toBe(
    'Fecha límite estimada: domingo 3 de mayo.',
  );
});
