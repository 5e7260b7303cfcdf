import { getLocalTime, type Instant } from '@alcorte/domain/day';
import { HOUR_MS } from '../rateLimit';

const DAYTIME_START_HOUR = 10;
const DAYTIME_END_HOUR = 19;

/** Returns `instant` if it is in the user's daytime, and otherwise an instant of the next morning. */
export function getNextDaytime(instant: Instant, timeZone: string): Instant {
  const { hour } = getLocalTime(instant, timeZone);
  if (hour >= DAYTIME_START_HOUR && hour < DAYTIME_END_HOUR) return instant;
  return instant + ((DAYTIME_START_HOUR - hour + 24) % 24) * HOUR_MS;
}
