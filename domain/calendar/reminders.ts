import { patch, put, type Change } from '../changes';
import { addDays, fromDate, toDate, type Day, type DayRange, type Instant } from '../day';
import { MAX_MARKED_PAID, reminderOf, type Reminder } from '../entities/reminder';
import type { Bill, BillSources } from './bills';
import { isSameCycle } from './cycle';
import { closingEvents, dueEvents, type EventOf } from './events';

const REMINDER_HOUR = 9;
/** iOS keeps only this many scheduled notifications for an app. */
const MAX_SCHEDULED = 64;
const DAYS_AHEAD = 185;

export interface PlannedReminder {
  at: Instant;
  daysBefore: number;
  event: EventOf<'due' | 'statement'>;
}

export const reminderRange = (today: Day): DayRange => ({
  from: today,
  to: addDays(today, DAYS_AHEAD),
});

/**
 * Returns the next `MAX_SCHEDULED` reminders, at `REMINDER_HOUR` in the device's time zone.
 * An unpaid bill gets a second reminder on its due date.
 */
export function planReminders(sources: BillSources, now: Instant): PlannedReminder[] {
  if (!sources.reminders.some(({ enabled }) => enabled)) return [];
  const range = reminderRange(fromDate(new Date(now)));
  const unpaidBills = dueEvents(range, sources).filter(({ bill }) => bill.status === 'open');
  return [...unpaidBills, ...closingEvents(range, sources)]
    .flatMap((event) => {
      const reminder = reminderOf(sources.reminders, event.account.id, event.kind);
      if (!reminder.enabled) return [];
      const offsets = new Set([reminder.daysBefore]);
      if (event.kind === 'due') offsets.add(0);
      return [...offsets].map((daysBefore) => {
        const at = toDate(addDays(event.day, -daysBefore)).setHours(REMINDER_HOUR);
        return { at, daysBefore, event };
      });
    })
    .filter(({ at }) => at > now)
    .sort((a, b) => a.at - b.at)
    .slice(0, MAX_SCHEDULED);
}

export function editReminder(
  saved: readonly Reminder[],
  reminder: Reminder,
  fields: Partial<Omit<Reminder, 'id'>>,
): Change {
  return saved.some(({ id }) => id === reminder.id)
    ? patch('reminders', reminder.id, fields)
    : put('reminders', { ...reminder, ...fields });
}

/** "Ya pagué", or taking it back. */
export function markBill(saved: readonly Reminder[], bill: Bill, paid: boolean): Change {
  const reminder = reminderOf(saved, bill.account.id, 'due');
  const others = reminder.markedPaid.filter((day) => !isSameCycle(day, bill.dueDate));
  const markedPaid = paid ? [...others, bill.dueDate].slice(-MAX_MARKED_PAID) : others;
  return editReminder(saved, reminder, { markedPaid });
}
