import { DAY_MS, type Instant } from '@alcorte/domain/day';
import type { Cursor, Position } from '../replica';
import type { RemotePage } from './remote';

/**
 * A server timestamp is the time of the request, not of the commit, so a slow commit can become
 * visible behind a cursor. This is the longest such delay that a pull allows for.
 */
export const COMMIT_WINDOW_MS = 30_000;

/** A document's age is measured on the device's clock, which may be set by hand. */
export const MAX_CLOCK_SKEW_MS = DAY_MS;

type PageSummary = Omit<RemotePage, 'records'>;

/** Extends `rescan` over the commit window before `end`, unless that window closed long ago. */
function scheduleRescan(
  rescan: Cursor['rescan'],
  end: Position,
  requestedAt: Instant,
): Cursor['rescan'] {
  const endedAt = Math.floor(end.microseconds / 1000);
  if (endedAt < requestedAt - MAX_CLOCK_SKEW_MS) return rescan;
  const windowStart = { microseconds: (endedAt - COMMIT_WINDOW_MS) * 1000, documentId: null };
  return { position: rescan?.position ?? windowStart, dueAt: requestedAt + COMMIT_WINDOW_MS };
}

/** Moves `cursor` past a page that was requested at `requestedAt`. */
export function advanceCursor(
  cursor: Cursor | undefined,
  { end, hasUnreadable }: PageSummary,
  requestedAt: Instant,
): Cursor | undefined {
  if (!end) return cursor;
  return {
    position: end,
    rescan: scheduleRescan(cursor?.rescan ?? null, end, requestedAt),
    hasUnreadable: hasUnreadable || (cursor?.hasUnreadable ?? false),
  };
}

/** Moves the cursor's rescan past a page, and ends it after the last page. */
export function advanceRescan(
  cursor: Cursor,
  { end, hasMore, hasUnreadable }: PageSummary,
): Cursor {
  const { position, rescan } = cursor;
  return {
    position,
    rescan: rescan && end && hasMore ? { ...rescan, position: end } : null,
    hasUnreadable: hasUnreadable || cursor.hasUnreadable,
  };
}
