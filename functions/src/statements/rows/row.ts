import type { StatementRow } from '@alcorte/domain/entities/statement';
import { sumBy, type Cents } from '../numbers';

/** A dated and signed row, before it is categorised. */
export interface Row extends Pick<
  StatementRow,
  'date' | 'included' | 'instalment' | 'fromSummary' | 'doubt'
> {
  /** Negative is money spent or sent. */
  cents: Cents;
  cells: string[];
  /** The running balance printed beside it. */
  balance: Cents | null;
  /** Its date or sign was inferred, and no sum can verify it. */
  isUnverifiable: boolean;
}

export function createRow(fields: Pick<Row, 'date' | 'cents' | 'cells'> & Partial<Row>): Row {
  return {
    included: true,
    instalment: null,
    fromSummary: false,
    doubt: null,
    balance: null,
    isUnverifiable: false,
    ...fields,
  };
}

export const sumIncluded = (rows: readonly Row[]): Cents =>
  sumBy(rows, ({ included, cents }) => (included ? cents : 0));
