import { dayAt, monthOf, type Instant } from '@alcorte/domain/day';
import * as field from '@alcorte/domain/entities/fields';
import { READS_PER_CHARGE } from '@alcorte/domain/plans';
import { z } from 'zod';

/** One user's readings of one kind. It holds nothing of a file but its digest. */
export const meterSchema = z.object({
  /** Null for a guest, whose allowance never renews. */
  period: z.object({ month: field.month, timeZone: z.string() }).nullable(),
  readsByDigest: z.record(z.string(), z.int()),
  reservations: z.array(z.object({ id: z.string(), digest: z.string(), endsAt: field.instant })),
});
export type Meter = z.infer<typeof meterSchema>;
export type Reservation = Meter['reservations'][number];
type Period = NonNullable<Meter['period']>;

export const NEW_METER: Meter = { period: null, readsByDigest: {}, reservations: [] };

function getPeriod(now: Instant, timeZone: string): Period {
  return { month: monthOf(dayAt(now, timeZone)), timeZone };
}

/** A month ends in the zone where it began, and never comes back, so changing zone renews nothing. */
function nextPeriod(period: Period | null, now: Instant, timeZone: string): Period | null {
  const next = getPeriod(now, timeZone);
  if (!period) return next;
  const { month } = getPeriod(now, period.timeZone);
  return month > period.month ? { ...next, month } : null;
}

/** The meter without expired reservations, renewed if its month is over. A guest has no zone. */
export function meterAt(meter: Meter, now: Instant, timeZone: string | null): Meter {
  const reservations = meter.reservations.filter(({ endsAt }) => now < endsAt);
  const period = timeZone === null ? null : nextPeriod(meter.period, now, timeZone);
  return period ? { period, readsByDigest: {}, reservations } : { ...meter, reservations };
}

export function addRead(meter: Meter, { digest }: Reservation): Meter {
  const reads = (meter.readsByDigest[digest] ?? 0) + 1;
  return { ...meter, readsByDigest: { ...meter.readsByDigest, [digest]: reads } };
}

export function charged({ readsByDigest }: Meter): number {
  return Object.values(readsByDigest).reduce(
    (total, reads) => total + Math.ceil(reads / READS_PER_CHARGE),
    0,
  );
}

/** Whether the reading fits, should every reading under way succeed. A free one always does. */
export function hasRoom(meter: Meter, reservation: Reservation, allowance: number): boolean {
  const committed = meter.reservations.reduce(addRead, meter);
  return charged(addRead(committed, reservation)) <= Math.max(allowance, charged(committed));
}
