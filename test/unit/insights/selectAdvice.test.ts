import { DAY_MS } from '@alcorte/domain/day';
import { selectAdvice } from '@alcorte/domain/insights/selectAdvice';
import { expect, test } from 'vitest';
import { buildLogEntry } from '../../../dev/samples/advice';

const NOW = Date.parse('2026-05-15T12:00:00-06:00');

const buildInsight = (kind, value, fields = {}) => ({
  id: kind,
  facts: { kind },
  value,
  date: '2026-05-10',
  validUntil: null,
  dismissed: false,
  ...fields,
});
const buildEntry = (ageDays, fields = {}) =>
  buildLogEntry({ sentAt: NOW - ageDays * DAY_MS, ...fields });
const selectId = (insights, input = {}) =>
  selectAdvice(insights, { log: [], mutedKinds: [], now: NOW, today: '2026-05-15', ...input })?.id;

const DOUBLE_CHARGE = buildInsight('double-charge', '900.00');
const UTILIZATION = buildInsight('high-utilization', '18000.00');
const SHORTFALL = buildInsight('payment-shortfall', '20.00');

test('ranks by what acting can save, not by the raw value', () => {
  expect(selectId([UTILIZATION, DOUBLE_CHARGE])).toBe('double-charge');
});

test('a shortfall outranks everything', () => {
  expect(selectId([DOUBLE_CHARGE, SHORTFALL])).toBe('payment-shortfall');
});

test('skips a muted kind', () => {
  expect(selectId([DOUBLE_CHARGE, UTILIZATION], { mutedKinds: ['double-charge'] })).toBe(
    'high-utilization',
  );
});

test.each([
  ['worth too little', { value: '49.00' }],
  ['dismissed', { dismissed: true }],
  ['expired', { validUntil: '2026-05-14' }],
  ['over 90 days old', { date: '2026-02-13' }],
])('skips an insight that is %s', (_title, fields) => {
  expect(selectId([{ ...DOUBLE_CHARGE, ...fields }])).toBeUndefined();
});

test.each([
  ['was sent', { status: 'sent' }],
  ['has an unknown outcome', { status: 'reserved' }],
  ['failed three times', { status: 'failed', attemptCount: 3 }],
])('does not repeat an insight that %s', (_title, fields) => {
  expect(
    selectId([DOUBLE_CHARGE], { log: [buildEntry(30, { id: DOUBLE_CHARGE.id, ...fields })] }),
  ).toBeUndefined();
});

test('waits three days after the last notification', () => {
  expect(selectId([DOUBLE_CHARGE], { log: [buildEntry(2)] })).toBeUndefined();
  expect(selectId([DOUBLE_CHARGE], { log: [buildEntry(3)] })).toBe('double-charge');
});

test('a shortfall does not wait for the three days', () => {
  expect(selectId([SHORTFALL], { log: [buildEntry(1)] })).toBe('payment-shortfall');
});

test.each(['sent', 'reserved', 'failed'])(
  'a %s entry counts toward the cap, even against a shortfall',
  (status) => {
    expect(
      selectId([SHORTFALL], { log: [buildEntry(6), buildEntry(3, { status })] }),
    ).toBeUndefined();
  },
);

test('a lasting state is not repeated within its cooldown', () => {
  expect(
    selectId([UTILIZATION], { log: [buildEntry(27, { kind: 'high-utilization' })] }),
  ).toBeUndefined();
  expect(selectId([UTILIZATION], { log: [buildEntry(28, { kind: 'high-utilization' })] })).toBe(
    'high-utilization',
  );
});
