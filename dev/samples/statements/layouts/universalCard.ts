import { PAGE_BREAK, type RowSelector, type SampleLayout, type TableLayout } from '../layout';
import { HOLDER, TAX_RECEIPT } from './boilerplate';

/** How one issuer prints CONDUSEF's universal card statement. */
export interface Dialect {
  bank: string | null;
  legalName: string;
  datePattern: string;
  wording: SampleLayout['wording'];
  /** Exclusions for the rows that only the summary or the plan table prints. */
  unlisted?: RowSelector;
  /** The rows in the table's total of charges. The default is the listed ones. */
  totalled?: RowSelector;
  title?: string;
  /** The cells right of the description. */
  amountCells?: string;
  table?: Partial<TableLayout>;
}

const INSTALMENTS = 'instalment firstInstalment';

const PAYMENT_BOX = `
  24 Número de tarjeta: 415231000000{last4} | 310 TU PAGO REQUERIDO ESTE PERIODO
  24 RFC: XAXX010101000 | 310 Periodo: | 591> {start:dd-mmm-yyyy} al {end:dd-mmm-yyyy}
  24 Número de cliente: 41775500 | 310 Fecha de corte: | 591> {end:dd-mmm-yyyy}
  24 Sucursal: 0417 | 310 Número de días en el periodo: | 591> 31 días
  310 Fecha límite de pago: | 402@-3 1 | 591>@-3 {due:eeee, dd-mmm-yyyy}
  310 Pago para no generar intereses: | 445@-3 2 | 591>@-3 {$noInterest}
  310 Pago mínimo + compras y cargos diferidos a meses:3 | 591> $2,871.40
  310 Pago mínimo:4 | 591> {$minimum}`;

const SIMULATION = `
  24 CUÁNTO PAGARÍAS POR TUS COMPRAS REGULARES (NO A MESES)
  24 Si no haces más compras y cada mes pagas | 300 Terminarías en | 591> Pagarías de intereses
  24 Pago para no generar intereses | 300 1 mes | 591> $0.00
  24 Pago mínimo | 300 58 meses | 591> $9,407.12`;

const SUMMARY = `
  24 RESUMEN DE CARGOS Y ABONOS DEL PERIODO | 312 INDICADORES DEL COSTO ANUAL DE LA TARJETA
  24 Adeudo del periodo anterior | 220 = | 298> {$opening} | 312 Monto de intereses pagados en los últimos 12 meses | 591> $1,310.55
  24 Cargos regulares (no a meses) | 220 + | 298> {$sum:out !instalment !firstInstalment !interest !interestTax !fee !feeTax} | 312 Monto de comisiones pagadas en los últimos 12 meses | 591> $420.00
  24 Cargos compras a meses (capital)7 | 220 + | 298> {$sum:${INSTALMENTS}}
  24 Monto de intereses8 | 220 + | 298> {$sum:interest} | 340 CAT | 450 Tasa de interés anual
  24 Monto de comisiones | 220 + | 298> {$sum:fee} | 340 71.30% | 450 54.12%
  24 IVA de intereses y comisiones | 220 + | 298> {$sum:interestTax feeTax}
  24 Pagos y abonos | 220 - | 298> {$sum:in}
  24 PAGO PARA NO GENERAR INTERESES2 | 220 = | 298> {$noInterest}

  24 MENSAJES IMPORTANTES | 312 NIVEL DE USO DE TU TARJETA
  24 Tienes un préstamo preaprobado de $45,000.00 | 312 Saldo cargos regulares: | 591> {$closing}
  312 Saldo cargos a meses: | 591> {$pending}
  312 Saldo deudor total:11 | 591> {$debt}
  312 Límite de crédito: | 591> {$limit}
  312 Crédito disponible: | 591> {$available}`;

const LAST_PAYMENT = `
  24 SALDO SOBRE EL QUE SE CALCULARON LOS INTERESES DEL PERIODO
  24 Tipo | 230> Saldo base | 300 Días | 400 Tasa anual | 591> Monto de intereses
  24 Ordinarios | 230> $4,712.09 | 300 31 | 400 54.12% | 591> {$sum:interest}

  24 DISTRIBUCIÓN DE TU ÚLTIMO PAGO
  70^ Pagos y abonos | 210^ Cargos regulares | 350^ Intereses y comisiones | 520^ Saldo a favor
  70^ -{$sum:in} | 210^ +{$sum:in} | 350^ +$0.00 | 520^ $0.00`;

const NOTES = `
  24 CARGOS NO RECONOCIDOS
  24 Fecha de la operación | 122 Fecha de reporte | 203 Descripción | 400 Estatus | 591> Monto
  36 {previousEnd:dd-mmm-yyyy} | 124 {start:dd-mmm-yyyy} | 203 COMERCIO DESCONOCIDO | 400 En revisión | 591> + $349.00

  24 NOTAS ACLARATORIAS
  24 1. Si la fecha límite de pago es un día inhábil, puedes pagar el siguiente día hábil.
  24 2. Es la suma de la sección "RESUMEN DE CARGOS Y ABONOS DEL PERIODO".`;

export function createUniversalCard(dialect: Dialect): SampleLayout {
  const { bank, legalName, datePattern, wording, unlisted = '' } = dialect;
  const {
    totalled = `out ${unlisted}`,
    title = 'CARGOS, ABONOS Y COMPRAS REGULARES (NO A MESES)',
    amountCells = '505 {amount:+;-} | 516 {$out} | 591> {$in}',
  } = dialect;
  return {
    bank,
    accountType: 'credit',
    wording,
    pageHeader: '24 Número de cuenta: XXXXXXXXXXXX{last4} | 591> Página {page} de {pageCount}',
    pageFooter: `24 Notas: Ver notas en la sección "NOTAS ACLARATORIAS" en este estado de cuenta.\n24 ${legalName}`,
    body: [
      HOLDER,
      PAYMENT_BOX,
      SIMULATION,
      SUMMARY,
      PAGE_BREAK,
      LAST_PAYMENT,
      '24 DESGLOSE DE MOVIMIENTOS',
      {
        header: `
          24 COMPRAS Y CARGOS DIFERIDOS A MESES SIN INTERESES | 591> Tarjeta titular: XXXXXXXXXXXX{last4}
          55^ Fecha de la | 170^@5 Descripción | 300^ Monto | 365^ Saldo | 430^ Pago | 490^ Núm. de | 560^ Tasa de interés
          55^ operación | 300^ original | 365^ pendiente | 430^ requerido | 490^ pago | 560^ aplicable`,
        row: `55^ {purchaseDate:${datePattern}} | 100 {planName} | 325> {$planTotal} | 390> {$planPending} | 455> {$out} | 490^ {counter} | 560^ 0.00%`,
        rows: INSTALMENTS,
        textWidth: 160,
        rowGap: 5,
      },
      {
        header: `
          24 ${title} | 591> Tarjeta titular: XXXXXXXXXXXX{last4}
          60^ Fecha de la | 147^ Fecha | 350^@5 Descripción del movimiento | 550^@5 Monto
          60^ operación | 147^ de cargo`,
        row: `60^ {purchaseDate:${datePattern}} | 147^ {postedDate:${datePattern}} | 203 {text} | ${amountCells}`,
        rows: `all ${unlisted}`,
        textWidth: 285,
        rowGap: 5,
        ...dialect.table,
      },
      `420 Total cargos | 591> {$sum:${totalled}}\n420 Total abonos | 591> -{$sum:in}`,
      NOTES,
      TAX_RECEIPT,
    ],
  };
}
