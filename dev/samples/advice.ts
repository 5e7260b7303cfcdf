import { put, type Change } from '@alcorte/domain/changes';
import type { Day } from '@alcorte/domain/day';
import type { AdviceLog } from '@alcorte/domain/entities/advice';
import type { Money } from '@alcorte/domain/money';
import { aTransaction } from './records';

export function buildLogEntry(fields: Pick<AdviceLog, 'sentAt'> & Partial<AdviceLog>): AdviceLog {
  return {
    id: `entry-${fields.sentAt}`,
    kind: 'price-rise',
    status: 'sent',
    attemptCount: 1,
    title: 'Netflix subió a $279',
    text: 'Pagabas $249. Son $360 más al año.',
    ...fields,
  };
}

/** Two equal charges on the `debit` account, which yield one `double-charge` insight. */
export function buildDoubleChargeChanges(date: Day, description: string, price: Money): Change[] {
  const buildCharge = () =>
    aTransaction({ date, description, amount: `-${price}`, source: 'statement' });
  return [put('transactions', buildCharge()), put('transactions', buildCharge())];
}
