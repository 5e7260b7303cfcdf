import { patch, put, type Change } from '../changes';
import {
  addDays,
  DAY_MS,
  dayAt,
  dayNumber,
  daysBetween,
  wallClock,
  type Day,
  type DayRange,
  type Instant,
} from '../day';
import { MAX_MARKED_PAID, reminderOf, type Reminder } from '../entities/reminder';
import { compareText } from '../lists';
import type { Bill, BillSources } from './bills';
import { isSameCycle } from './cycle';
import { closingEvents, dueEvents, type EventOf } from './events';

export const REMINDER_HOUR = 9;
/** iOS keeps only this many scheduled notifications for an app. */
export const MAX_SCHEDULED = 64;
const DAYS_AHEAD = 185;
const HOUR_MS = DAY_MS / 24;

export interface PlannedReminder {
  at: Instant;
  /** The day on which it shows. */
  day: Day;
  event: EventOf<'due' | 'statement'>;
}

export const reminderRange = (today: Day): DayRange => ({
  from: today,
  to: addDays(today, DAYS_AHEAD),
});

function reminderInstant(day: Day, timeZone: string): Instant {
  function corrected(guess: Instant) {
    const clock = wallClock(guess, timeZone);
    return guess + daysBetween(clock.day, day) * DAY_MS + (REMINDER_HOUR - clock.hour) * HOUR_MS;
  }
  // Twice, since the first correction may step over a daylight-saving change.
  return corrected(corrected(dayNumber(day) * DAY_MS));
}

/** The soonest reminders that a phone can hold. An unpaid bill gets a second one on its due date. */
export function plannedReminders(
  sources: BillSources,
  now: Instant,
  timeZone: string,
): PlannedReminder[] {
  const today = dayAt(now, timeZone);
  const range = reminderRange(today);
  const first = reminderInstant(today, timeZone) > now ? today : addDays(today, 1);
  const unpaid = dueEvents(range, sources).filter(({ bill }) => bill.status === 'open');
  return [...unpaid, ...closingEvents(range, sources)]
    .flatMap((event) => {
      const { enabled, daysBefore } = reminderOf(sources.reminders, event.account.id, event.kind);
      const leads = new Set(event.kind === 'due' ? [daysBefore, 0] : [daysBefore]);
      return enabled ? [...leads].map((lead) => ({ event, day: addDays(event.day, -lead) })) : [];
    })
    .filter(({ day }) => day >= first)
    .sort((a, b) => compareText(a.day, b.day))
    .slice(0, MAX_SCHEDULED)
    .map((reminder) => ({ ...reminder, at: reminderInstant(reminder.day, timeZone) }));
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
