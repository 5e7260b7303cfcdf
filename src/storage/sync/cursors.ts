import type { Instant } from '@alcorte/domain/day';
import type { Cursor } from '../replica';
import type { RemotePage } from './remote';

/**
 * A server timestamp is the time of the request, not of the commit, so a slow commit can become
 * visible behind a cursor. This is the longest such delay that a pull allows for.
 */
export const COMMIT_WINDOW_MS = 30_000;

type PageBounds = Pick<RemotePage, 'end' | 'hasMore'>;

/** Moves `cursor` past a page, and schedules a rescan if the page ends within the commit window. */
export function advanceCursor(
  cursor: Cursor | undefined,
  { end }: PageBounds,
  requestedAt: Instant,
): Cursor | undefined {
  if (!end) return cursor;
  const endedAt = Math.floor(end.microseconds / 1000);
  if (endedAt < requestedAt - COMMIT_WINDOW_MS) {
    return { position: end, rescan: cursor?.rescan ?? null };
  }
  const windowStart = { microseconds: (endedAt - COMMIT_WINDOW_MS) * 1000, documentId: null };
  const position = cursor?.rescan?.position ?? windowStart;
  return { position: end, rescan: { position, dueAt: requestedAt + COMMIT_WINDOW_MS } };
}

/** Moves the cursor's rescan past a page, and ends it after the last page. */
export function advanceRescan({ position, rescan }: Cursor, { end, hasMore }: PageBounds): Cursor {
  return { position, rescan: rescan && end && hasMore ? { ...rescan, position: end } : null };
}
