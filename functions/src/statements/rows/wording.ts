import { fold } from '@alcorte/domain/text';
import type { AccountType } from '../summary/account';
import type { Direction } from '../tables/table';

interface DescribedRow {
  cells: readonly string[];
}

const REFUND = /devoluci|devuelto|reembolso|bonificaci|cancelaci|refund/;
const INFLOW_WORDING: Record<AccountType, RegExp> = {
  debit:
    /abono|deposit|recibi|nomina|a su favor|rendimiento|ganancia|interes(es)? ganad|pago de interes|transferencia de |cashback|payroll/,
  credit:
    /gracias|[st]u ?pago|abono|^pago$|^pago (a tu |del? |por |en |con )?(tarjeta|tdc|spei|transf|recib|interb|resumen|linea|efectivo|sucursal)|pago tdc|cashback|payment/,
};
const OUTFLOW_WORDING =
  /compra|consumo|retiro|envia|comision|domicilia|oxxo|uber|walmart|netflix|farmacia|gasolin|purchase/;

export const getFoldedText = ({ cells }: DescribedRow): string => fold(cells.join(' '));

export const isRefund = (row: DescribedRow): boolean => REFUND.test(getFoldedText(row));

/** The direction that a row's words suggest, or 0. Columns and signs outrank it. */
export function getWordingDirection(row: DescribedRow, accountType: AccountType): Direction | 0 {
  const text = getFoldedText(row);
  if (REFUND.test(text) || INFLOW_WORDING[accountType].test(text)) return 1;
  return OUTFLOW_WORDING.test(text) ? -1 : 0;
}
