import { addDays, isWithin, type Day, type DayRange } from '../day';
import type { Account } from '../entities/account';
import type { Anchor, InstalmentPlan } from '../entities/anchor';
import { compareText, groupBy } from '../lists';
import { abs, compare, multiply, subtract, type Money } from '../money';
import { isActiveCharge, type RecurringCharge } from '../recurring/charges';
import { expectedDays } from '../recurring/series';
import { billedAccounts, billsDue, type Bill, type BillSources } from './bills';
import { closingDates, statementsOf } from './cycle';

export type CalendarEvent = { id: string; day: Day } & (
  | { kind: 'due'; account: Account; bill: Bill }
  | { kind: 'statement'; account: Account; estimated: boolean }
  | { kind: 'charge'; charge: RecurringCharge }
  | { kind: 'instalment'; account: Account; plan: InstalmentPlan; number: number; amount: Money }
);
export type EventKind = CalendarEvent['kind'];
export type EventOf<Kind extends EventKind> = Extract<CalendarEvent, { kind: Kind }>;

const UPCOMING_COUNT = 3;
const UPCOMING_DAYS = 45;
/** Holy Thursday to the Monday after. */
const LONGEST_CLOSURE_DAYS = 4;

const soonestFirst = (a: CalendarEvent, b: CalendarEvent) => compareText(a.day, b.day);

export function dueEvents(range: DayRange, sources: BillSources): EventOf<'due'>[] {
  return billsDue(range, sources).map((bill) => {
    const { account, dueDate: day } = bill;
    return { kind: 'due', id: `due-${account.id}-${day}`, day, account, bill };
  });
}

export function closingEvents(range: DayRange, sources: BillSources): EventOf<'statement'>[] {
  return billedAccounts(sources.accounts).flatMap((account) =>
    closingDates(account, statementsOf(account, sources.anchors), range).map((date) => ({
      kind: 'statement' as const,
      id: `statement-${account.id}-${date.day}`,
      account,
      ...date,
    })),
  );
}

/** Banks round each instalment by up to a peso, and the last one makes up the difference. */
function instalmentAmount(plan: InstalmentPlan, number: number): Money {
  const { pending, monthlyPayment, total } = plan;
  if (pending === null || number < total) return monthlyPayment;
  const rest = subtract(pending, multiply(monthlyPayment, total - plan.number - 1));
  return compare(abs(subtract(rest, monthlyPayment)), `${total}`) <= 0 ? rest : monthlyPayment;
}

/** The newest statement's plans, one instalment at each later closing. */
function instalmentEvents(range: DayRange, account: Account, anchors: readonly Anchor[]) {
  const statements = statementsOf(account, anchors);
  const newest = statements.at(-1);
  if (!newest?.plans.length) return [];
  const closings = closingDates(account, statements, {
    from: addDays(newest.day, 1),
    to: range.to,
  });
  return closings.flatMap(({ day }, earlier) =>
    newest.plans.flatMap((plan, index): CalendarEvent[] => {
      const number = plan.number + earlier + 1;
      if (number > plan.total || !isWithin(day, range)) return [];
      const id = `instalment-${account.id}-${index}-${number}`;
      const amount = instalmentAmount(plan, number);
      return [{ kind: 'instalment', id, day, account, plan, number, amount }];
    }),
  );
}

function chargeEvent(charge: RecurringCharge, day: Day): CalendarEvent {
  return { kind: 'charge', id: `charge-${charge.id}-${day}`, day, charge };
}

export function listCalendarEvents(
  range: DayRange,
  sources: BillSources,
  charges: readonly RecurringCharge[],
): CalendarEvent[] {
  return [
    ...dueEvents(range, sources),
    ...closingEvents(range, sources),
    ...billedAccounts(sources.accounts).flatMap((account) =>
      instalmentEvents(range, account, sources.anchors),
    ),
    ...charges
      .filter(isActiveCharge)
      .flatMap((charge) => expectedDays(charge, range).map((day) => chargeEvent(charge, day))),
  ].sort(soonestFirst);
}

export const upcomingRange = (today: Day): DayRange => ({
  from: addDays(today, -LONGEST_CLOSURE_DAYS),
  to: addDays(today, UPCOMING_DAYS),
});

/** Returns each account's next unpaid bill, padded with recurring charges to `UPCOMING_COUNT`. */
export function listUpcomingPayments(
  today: Day,
  sources: BillSources,
  charges: readonly RecurringCharge[],
): CalendarEvent[] {
  const range = upcomingRange(today);
  const unpaidBills = dueEvents(range, sources)
    .filter(({ bill }) => bill.status === 'open' && bill.payableUntil >= today)
    .sort(soonestFirst);
  const billsByAccount = groupBy(unpaidBills, ({ account }) => account.id);
  const nextBills = [...billsByAccount.values()].flatMap((bills) => bills.slice(0, 1));
  const nextCharges = charges
    .filter((charge) => isActiveCharge(charge) && charge.nextDate <= range.to)
    .map((charge) => chargeEvent(charge, charge.nextDate))
    .sort(soonestFirst);
  return [...nextBills, ...nextCharges].slice(0, UPCOMING_COUNT).sort(soonestFirst);
}
