import { z } from 'zod';
import * as field from './fields';

export const MAX_MARKED_PAID = 24;

export const reminderSchema = z.object({
  id: field.id,
  accountId: field.id,
  kind: z.enum(['statement', 'due']),
  daysBefore: z.int().min(0).max(15),
  enabled: z.boolean(),
  /** On a `due` reminder: the due dates of the bills that the user says are paid. */
  markedPaid: z.array(field.day).max(MAX_MARKED_PAID),
});
export type Reminder = z.infer<typeof reminderSchema>;

/** The account's saved reminder of that kind, or one that is off. */
export function reminderOf(
  saved: readonly Reminder[],
  accountId: string,
  kind: Reminder['kind'],
): Reminder {
  return (
    saved.find((reminder) => reminder.accountId === accountId && reminder.kind === kind) ?? {
      id: `${accountId}-${kind}`,
      accountId,
      kind,
      daysBefore: kind === 'due' ? 3 : 1,
      enabled: false,
      markedPaid: [],
    }
  );
}
