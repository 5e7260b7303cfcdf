import type { Anchor } from '../entities/anchor';
import type { StatementImport } from '../entities/statementImport';
import type { Transaction } from '../entities/transaction';
import type { Books } from '../ledger/totals';

/** What is already saved, which an import or a pairing is set against. */
export interface Ledger extends Books {
  anchors: readonly Anchor[];
  imports: readonly StatementImport[];
  rows: readonly Transaction[];
}
