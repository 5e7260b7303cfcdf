import { DAY_MS } from '@alcorte/domain/day';
import { expect, test } from 'vitest';
import { advanceCursor } from './cursors';

const WRITTEN_AT = Date.parse('2026-03-10T12:00:00Z');
const HOUR_MS = 3_600_000;
const PAGE = {
  end: { microseconds: WRITTEN_AT * 1000, documentId: 'a' },
  hasMore: false,
  hasUnreadable: false,
};

test.each([
  ['is correct', 0],
  ['is an hour ahead', HOUR_MS],
  ['is an hour behind', -HOUR_MS],
])('a new document is rescanned when the device’s clock %s', (_title, clockSkewMs) => {
  expect(advanceCursor(undefined, PAGE, WRITTEN_AT + clockSkewMs).rescan).not.toBeNull();
});

test('an old document is not rescanned', () => {
  expect(advanceCursor(undefined, PAGE, WRITTEN_AT + 2 * DAY_MS).rescan).toBeNull();
});

test('a later page does not clear the flag of an unreadable document', () => {
  const cursor = advanceCursor(undefined, { ...PAGE, hasUnreadable: true }, WRITTEN_AT);
  expect(advanceCursor(cursor, PAGE, WRITTEN_AT).hasUnreadable).toBe(true);
});
