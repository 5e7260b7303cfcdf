import { describe, expect, it } from 'vitest';
import { createBillSources } from '../../dev/samples/bills';
import { createCharges } from '../../dev/samples/charges';
import { rangeOfMonth } from '../day';
import { sum } from '../money';
import { listRecurringCharges } from '../recurring/charges';
import { detectSeries } from '../recurring/series';
import { listCalendarEvents, listUpcomingPayments } from './events';

const SOURCES = createBillSources();
const { accounts } = SOURCES;
const TODAY = '2026-03-20';

const subscriptionRows = ['22', '24', '26'].flatMap((day) =>
  createCharges(`2025-12-${day}`, [31, 31], { description: `Service ${day}` }),
);
const CHARGES = listRecurringCharges(detectSeries(subscriptionRows, { accounts, categories: [] }), {
  accounts,
  answers: [],
  imports: [],
  dataThrough: TODAY,
  today: TODAY,
});

const summarizeEvents = (events) => events.map(({ day, kind }) => `${day} ${kind}`);

describe('calendar events', () => {
  it('lists due dates, closing dates, instalments and expected charges by date', () => {
    const events = listCalendarEvents(rangeOfMonth('2026-04'), SOURCES, CHARGES.slice(0, 1));
    expect(summarizeEvents(events)).toEqual([
      '2026-04-02 due',
      '2026-04-13 statement',
      '2026-04-13 instalment',
      '2026-04-22 charge',
    ]);
  });

  it('schedules instalments that add up to the pending debt', () => {
    const instalments = listCalendarEvents(
      { from: '2026-01-01', to: '2027-12-31' },
      SOURCES,
      [],
    ).filter(({ kind }) => kind === 'instalment');
    expect(instalments.map(({ number }) => number)).toEqual([4, 5, 6, 7, 8, 9, 10, 11, 12]);
    expect(sum(instalments.map(({ amount }) => amount))).toBe('9000.00');
  });

  it('omits dismissed charges', () => {
    const charges = CHARGES.map((charge) => ({ ...charge, status: 'dismissed' }));
    expect(
      listCalendarEvents(rangeOfMonth('2026-04'), createBillSources({ accounts: [] }), charges),
    ).toEqual([]);
  });
});

describe('upcoming payments', () => {
  it('includes a bill even when three charges come before it', () => {
    expect(summarizeEvents(listUpcomingPayments(TODAY, SOURCES, CHARGES))).toEqual([
      '2026-03-22 charge',
      '2026-03-24 charge',
      '2026-04-02 due',
    ]);
  });

  it.each([
    ['2026-04-06', '2026-04-02 due'],
    ['2026-04-07', '2026-05-03 due'],
  ])('keeps a bill until its last payable day (today is %s)', (today, expected) => {
    expect(summarizeEvents(listUpcomingPayments(today, SOURCES, []))).toEqual([expected]);
  });
});
