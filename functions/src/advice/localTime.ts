import { DEFAULT_TIME_ZONE, wallClock, type Instant } from '@alcorte/domain/day';
import { HOUR_MS } from '../rateLimit';

const DAYTIME_START_HOUR = 10;
const DAYTIME_END_HOUR = 19;

/** Uses the default zone if `timeZone`, which the user's phone writes, names no known zone. */
export function getLocalTime(instant: Instant, timeZone: string) {
  try {
    return wallClock(instant, timeZone);
  } catch {
    return wallClock(instant, DEFAULT_TIME_ZONE);
  }
}

/** Returns `instant` if it is in the user's daytime, and otherwise an instant of the next morning. */
export function getNextDaytime(instant: Instant, timeZone: string): Instant {
  const { hour } = getLocalTime(instant, timeZone);
  if (hour >= DAYTIME_START_HOUR && hour < DAYTIME_END_HOUR) return instant;
  return instant + ((DAYTIME_START_HOUR - hour + 24) % 24) * HOUR_MS;
}
