import type { Day } from '../day';
import type { Insight } from '../entities/advice';
import type { Transaction } from '../entities/transaction';

/** A detector's result, before the server stores it as an Insight. */
export interface Finding extends Pick<Insight, 'facts' | 'value' | 'date'> {
  /** Identifies the event within its kind. It must not change when the figures are updated. */
  key: string[];
  validUntil?: Day;
  evidence: readonly Transaction[];
}
