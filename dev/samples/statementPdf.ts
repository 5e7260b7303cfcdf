import { BBVA_DEBIT } from './statements/layouts/bbvaDebit';
import { BBVA_CARD } from './statements/layouts/universalDialects';
import { renderStatement } from './statements/renderStatement';
import type { StatementSpec } from './statements/spec';

/** A synthetic statement in BBVA's debit or card layout. */
export function statementPdf(spec: StatementSpec): Promise<Uint8Array> {
  return renderStatement(spec.accountType === 'debit' ? BBVA_DEBIT : BBVA_CARD, spec);
}
