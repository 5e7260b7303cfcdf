import { format } from 'date-fns/format';
import { expect, it } from 'vitest';
import { createBillSources, SAMPLE_CARD } from '../../dev/samples/bills';
import { aTransaction } from '../../dev/samples/records';
import { reminderOf } from '../entities/reminder';
import { planReminders } from './reminders';

const NOW = '2026-03-20T12:00';

const createReminder = (kind, fields = {}) => ({
  ...reminderOf([], 'card', kind),
  enabled: true,
  ...fields,
});

/** `now` and the results are in the local time zone. */
const listReminderTimes = (fields, now = NOW) =>
  planReminders(createBillSources(fields), Date.parse(now)).map(({ at }) =>
    format(at, 'yyyy-MM-dd HH:mm'),
  );

it('counts back from the printed due date when it is a bank holiday', () => {
  const times = listReminderTimes({ reminders: [createReminder('due', { daysBefore: 3 })] });
  expect(times.slice(0, 2)).toEqual(['2026-03-30 09:00', '2026-04-02 09:00']);
});

it('schedules one reminder for each bill when daysBefore is 0', () => {
  const times = listReminderTimes({ reminders: [createReminder('due', { daysBefore: 0 })] });
  expect(times.slice(0, 2)).toEqual(['2026-04-02 09:00', '2026-05-03 09:00']);
});

it('schedules closing-date reminders', () => {
  const times = listReminderTimes({ reminders: [createReminder('statement', { daysBefore: 1 })] });
  expect(times.slice(0, 2)).toEqual(['2026-04-12 09:00', '2026-05-12 09:00']);
});

it('schedules nothing for a disabled reminder', () => {
  expect(listReminderTimes({ reminders: [createReminder('due', { enabled: false })] })).toEqual([]);
});

it('skips a reminder whose time has passed', () => {
  expect(listReminderTimes({ reminders: [createReminder('due')] }, '2026-03-30T09:01')[0]).toBe(
    '2026-04-02 09:00',
  );
});

it('skips a bill whose payment is in the ledger', () => {
  const rows = [
    aTransaction({
      accountId: 'card',
      categoryId: 'card-payment',
      date: '2026-03-19',
      amount: '4150.40',
    }),
  ];
  expect(listReminderTimes({ reminders: [createReminder('due')], rows })[0]).toBe(
    '2026-04-30 09:00',
  );
});

it('skips a bill that is marked as paid', () => {
  const reminders = [createReminder('due', { markedPaid: ['2026-04-02'] })];
  expect(listReminderTimes({ reminders })[0]).toBe('2026-04-30 09:00');
});

it('keeps the 64 earliest reminders', () => {
  const accounts = Array.from({ length: 16 }, (_, index) => ({
    ...SAMPLE_CARD,
    id: `card-${index}`,
  }));
  const reminders = accounts.map(({ id }) => createReminder('due', { accountId: id }));
  const times = listReminderTimes({ accounts, reminders });
  expect(times).toHaveLength(64);
  expect(times.at(-1)).toBe('2026-05-03 09:00');
});
