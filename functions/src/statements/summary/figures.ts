import type { Cents } from '../numbers';
import { INFLOW, OUTFLOW } from '../tables/columnRoles';
import { CLOSING_BALANCE, INTERIM_TOTAL, OPENING_BALANCE } from '../tables/titles';
import { toSignedCents } from '../text/amounts';
import { MONTH } from '../text/dates';
import { toLabel, type Line } from '../text/line';
import { filterByLabel, findLabels, type Labelled } from './labels';

/** An amount printed outside the rows. */
export interface Figure extends Labelled {
  /** Signed as printed. */
  cents: Cents;
  /** Its labels as printed. */
  labelTexts: string[];
}

const IN_PERIOD = '((del|enel|este|deeste)(periodo|mes))?';

/** A label for this period's charge, not for a yearly sum, an estimate or a tariff. */
const createChargeLabel = (nouns: string) =>
  new RegExp(
    `^(?!.*(ultimos|elano|acumulad|estimad|desde|hasta)|.{60})(mas|menos|tus|montode|total(de)?|cargopor)?(${nouns})`,
  );

/** Patterns over a figure's label. */
const FIGURE_LABELS = {
  opening: OPENING_BALANCE,
  closing: CLOSING_BALANCE,
  datedBalance: new RegExp(`^saldoal(dia)?(de)?(${MONTH}(del?)?)?$`),
  totalDebt: /^saldodeudortotal/,
  regularBalance: /^saldo(de)?cargosregulares/,
  amountDue: /^((total|saldo)apagar|pagototal|totaldue)/,
  creditLimit:
    /^((tu)?(limite|linea)decredito(total|autorizad[oa])?(monedanacional)?|creditlimit)$/,
  noInterestPayment:
    /^((pago|monto|paga)?(total|requerido|minimo)?parano(generar|pagar)(interes|$)|pagosininteres|paymenttoavoidinterest)/,
  minimumPayment:
    /^((tu)?pagominimo(requerido|mensual|apagar|delperiodo)?|(monto)?minimoapagar|minimumpayment(due)?)$|tupagominimoes(de)?$/,
  inflowTotal: new RegExp(
    `^(mas)?(total|suma)?(importe|de)?(${INFLOW}|pagosyabonos)+${IN_PERIOD}$`,
  ),
  outflowTotal: new RegExp(`^(menos)?(total|suma)?(importe|de)?(${OUTFLOW})+${IN_PERIOD}$`),
  regularCharges: /^cargosregularesnoameses/,
  instalmentCapital: /^cargos.*ameses.*capital/,
  payments: /^pagosyabonos$/,
  interest: createChargeLabel('interes|cargosfinancieros|financecharge'),
  fees: createChargeLabel('comision|anualidad|cuotaanual|gastosdecobranza|fees?'),
  tax: createChargeLabel('iva|impuestoalvaloragregado|vat'),
  yield: createChargeLabel('dinerogenerado|rendimiento|interes|ganancia|ganaste'),
  withholding: createChargeLabel('isr|retencion|impuestos?(retenido|sobrelarenta)|taxwithheld'),
};

export type FigureName = keyof typeof FIGURE_LABELS;

/** These outrank the look-alike labels that the universal card statement prints beside them. */
const UNIVERSAL_CHARGE = /^(montodeintereses|montodecomisiones|ivadeinteresesycomisiones)$/;
/** A row of the table that shows how many months each payment would take. */
const SIMULATION_ROW = /^pago .*\t\d+ mes(es)?(\t|$)/;
/** Summaries hold a few hundred amounts at most; more than this is a table that wasn't found. */
const MAX_FIGURES = 2000;

/** A negative balance that demands a minimum payment is a debt, which the reader keeps positive. */
function normalizeDebtSigns(figures: Figure[]): Figure[] {
  const [closing = 0] = listValues(figures, 'closing');
  if (closing >= 0 || !listValues(figures, 'minimumPayment')[0]) return figures;
  const balances = [...filterFigures(figures, 'opening'), ...filterFigures(figures, 'closing')];
  if (balances.some(({ cents }) => cents > 0)) return figures;
  return figures.map((figure) =>
    balances.includes(figure) ? { ...figure, cents: Math.abs(figure.cents) } : figure,
  );
}

export function findFigures(summaryLines: readonly Line[]): Figure[] {
  const figures: Figure[] = [];
  summaryLines.forEach((line, index) => {
    if (line.amounts.length === 0 || SIMULATION_ROW.test(line.folded)) return;
    if (INTERIM_TOTAL.test(toLabel(line.folded))) return;
    for (const amount of line.amounts) {
      if (figures.length === MAX_FIGURES) return;
      const labelTexts = findLabels(summaryLines, index, amount);
      figures.push({
        line,
        cents: toSignedCents(amount),
        labelTexts,
        labels: labelTexts.map(toLabel),
      });
    }
  });
  return normalizeDebtSigns(figures);
}

export function filterFigures(figures: readonly Figure[], name: FigureName): Figure[] {
  const labelledFigures = filterByLabel(figures, FIGURE_LABELS[name]);
  const universalFigures = labelledFigures.filter(
    ({ labels: [label = ''] }) => UNIVERSAL_CHARGE.test(label) && FIGURE_LABELS[name].test(label),
  );
  return universalFigures.length > 0 ? universalFigures : labelledFigures;
}

export const listValues = (figures: readonly Figure[], ...names: FigureName[]): Cents[] =>
  names.flatMap((name) => filterFigures(figures, name).map(({ cents }) => cents));

/** The printed text by which `figure` is a `name`, without footnote digits or operators. */
export function getLabelText({ labels, labelTexts }: Figure, name: FigureName): string {
  const text = labelTexts[labels.findIndex((label) => FIGURE_LABELS[name].test(label))] ?? '';
  return text.replace(/^[^\p{L}]+|[\s\d:+=-]+$/gu, '');
}
