import type { Layout } from '../layouts/layout';
import { omitWords } from '../text/amounts';
import { groupCells, toLabel, type Line } from '../text/line';
import { INFLOW, OUTFLOW } from './columnRoles';
import type { RowDates } from './rowDates';
import type { Direction, TableKind } from './table';

// Every pattern here is matched against a label: lower-case letters only.
const MAX_TITLE_LENGTH = 75;

const IGNORED_TITLE = new RegExp(
  [
    '^(detallede|relacionde)?(cargos|abonos|movimientos|operaciones|transacciones|compras)' +
      '(noreconocid|objetad|en(procesode)?aclaracion|endisputa|pendientes|enproceso|entransito|poraplicar|programad|retenid)',
    '^(detalle|resumen|programas?|movimientos).*(beneficios|puntos|recompensas)',
    '^(aclaraciones|(tus)?proximos(pagos|cargos)|promociones|glosario|notasaclaratorias|cuadroresumen)',
    '^(comprobantefiscal|informacionfiscal|pendingtransactions|disputed)',
  ].join('|'),
);
const PLAN_TITLE =
  /^(?!.*noameses)(compras|saldos?|resumen|detalle|mensualidades|planes|tus|meses|consolidado).*(meses|sinintereses|plazos|planes|diferid)/;
const MOVEMENT_TITLE =
  /^(detalles?(de)?(tus|sus|los|la)?(movimientos|operaciones|transacciones|cuenta)|desglosedemovimientos|(tus)?movimientos|transacci?ones|transactions|cargos.*regulares)/;

const createDirectionTitle = (words: string) =>
  new RegExp(`^(total|detalle|tus)?(de)?(otros)?(${words})`);
const INFLOW_TITLE = createDirectionTitle(
  `${INFLOW}|dineroqueentro|pagosy(abonos|cred|devol|bonif)|pagosrecibidos|paymentsand`,
);
const OUTFLOW_TITLE = createDirectionTitle(`${OUTFLOW}|dineroquesalio|comisiones`);

export const OPENING_BALANCE =
  /^((tu)?(saldo|balance|adeudo|deuda)(deudor|total|final|alcorte)*(del?|al)?(periodo|mes|corte|estadodecuenta)?(anterior|inicial|previo|pasado)|saldode(operacion|liquidacion)inicial|saldo(al|de)(inicio|iniciar|apertura)|(previous|opening|beginning|starting)balance)/;
export const CLOSING_BALANCE =
  /^(?!.*(anterior|inversiones))((tu)?(saldo|balance|adeudo|deuda)(deudor)?(deoperacion|deliquidacion)?(final|actual|total|nuevo|al?(la)?(fechade)?(corte|cierre|final|generar)|decierre)|nuevosaldo|(new|closing|ending)balance)/;
/** A day's or a page's subtotal, after which the table goes on. */
export const INTERIM_TOTAL =
  /^((saldo|total)(final|inicial|alcierre|alfinal)?deldia|sumay|saldoque|(pasa|viene)(a|de)la)/;
/** A savings pocket or an investment, whose rows mirror the account's. */
export const POCKET_TITLE =
  /^(detalle|movimientos|tus|mis).*(cajita|apartado|bolsillo|metas|sobres|alcancia|inversion)/;
export const TOTAL_LINE =
  /^((sub|gran)?total(?!play|gas|pass|energ)|sumas?(de|total|$)|saldo(al|del|promedio|minimo|disponible|global|$))/;

const BALANCE_OR_TOTAL_HINT = /saldo|total|balance|deud|suma|pasa|viene/;
const BLANK_TOTAL = /^total[a-z ]*:$/;

/** Classifies a line that prints a balance or a total. Returns null for any other line. */
export function classifyBalanceLine(
  line: Line,
  dates: RowDates | null,
): 'opening' | 'interim' | 'closing' | null {
  if (line.amounts.length === 0) return BLANK_TOTAL.test(line.folded) ? 'closing' : null;
  if (!BALANCE_OR_TOTAL_HINT.test(line.folded)) return null;
  const cellLabels = groupCells(omitWords(line.words, dates ? [dates] : []), line.size)
    .map(({ text }) => toLabel(text))
    .filter(Boolean);
  const label = cellLabels.join('');
  if (INTERIM_TOTAL.test(label) || (dates && label === 'saldo')) return 'interim';
  if (OPENING_BALANCE.test(label)) return 'opening';
  if (CLOSING_BALANCE.test(label) || (!dates && TOTAL_LINE.test(label))) return 'closing';
  // An account's name can precede its opening balance.
  const isAccountTitle = !dates && line.amounts.length === 1;
  return isAccountTitle && OPENING_BALANCE.test(cellLabels.at(-1) ?? '') ? 'opening' : null;
}

export const getTitleLabel = ({ folded }: Line): string =>
  toLabel(folded.split('\t')[0] ?? '').replace(/continuacion$/, '');

export function classifyTitle(label: string, layout: Layout | null): TableKind | null {
  if (layout?.ignoredTitles?.test(label)) return 'ignored';
  if (label.length > MAX_TITLE_LENGTH) return null;
  if (IGNORED_TITLE.test(label)) return 'ignored';
  if (PLAN_TITLE.test(label)) return 'plans';
  return MOVEMENT_TITLE.test(label) ? 'movements' : null;
}

function getTitleDirection(label: string): Direction | null {
  if (INFLOW_TITLE.test(label)) return new RegExp(OUTFLOW).test(label) ? null : 1;
  return OUTFLOW_TITLE.test(label) && !/abonos|depositos/.test(label) ? -1 : null;
}

/** The direction that the last title among `lines` gives its table. */
export function findTitleDirection(lines: readonly Line[]): Direction | null {
  const titles = lines.filter(({ folded }) => !/^fecha|\t.*\t/.test(folded));
  return titles.map(({ folded }) => getTitleDirection(toLabel(folded))).findLast(Boolean) ?? null;
}
