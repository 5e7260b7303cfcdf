import { drawBbvaDebit } from './statements/bbvaDebit';
import { printPdf } from './statements/sheet';
import type { StatementSpec } from './statements/spec';
import { drawUniversalCard } from './statements/universalCard';

const FOOTER =
  'BBVA MEXICO, S.A., INSTITUCION DE BANCA MULTIPLE. Documento de ejemplo con datos inventados.';

/** A synthetic statement in BBVA's debit or card layout. */
export function statementPdf(spec: StatementSpec): Promise<Uint8Array> {
  const draw = spec.accountType === 'debit' ? drawBbvaDebit : drawUniversalCard;
  return printPdf({ footer: FOOTER, password: spec.password }, (sheet) => draw(sheet, spec));
}
