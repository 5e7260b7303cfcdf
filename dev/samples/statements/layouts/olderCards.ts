import { PAGE_BREAK, type SampleLayout, type TableLayout } from '../layout';
import { CARD_SUMMARY, HOLDER, LEGAL_TEXT, TAX_RECEIPT } from './boilerplate';

const BBVA_TABLE: TableLayout = {
  header: `
    40 FECHA | 108 FECHA | 220@5 CONCEPTO | 360@5 R.F.C. | 430@5 REFERENCIA | 530> IMPORTE | 595> IMPORTE
    25 AUTORIZACION | 98 APLICACION | 530> CARGOS | 595> ABONOS`,
  row: '30 {date:dd/MM/yy} | 101 {postedDate:dd/MM/yy} | 158 {text} | 345 {amount:DEM 010101AB1;} | 430 ******{reference:4} | 482 {amount:$;} | 530> {out} | 545 {amount:;$} | 598> {in}-',
  textWidth: 180,
  headerOnce: true,
};

export const BBVA_OLD_CARD: SampleLayout = {
  bank: 'bbva',
  accountType: 'credit',
  wording: {
    payment: 'BMOVIL.PAGO TDC',
    foreign: '{merchant}',
    fee: 'COMISION ANUALIDAD',
    feeTax: 'Impuesto al Valor Agregado',
    firstInstalment: '01 DE 03 {merchant}',
    fullPrice: '{merchant}',
    promotion: 'PROMOCION MESES S/INT',
    conversion: 'TRASPASO A MESES SIN INTERES',
  },
  pageHeader: '598> Estado de Cuenta\n598> Tarjeta Azul\n598> PAGINA {page} / {pageCount}',
  pageFooter: '25 BBVA MEXICO, S.A., INSTITUCION DE BANCA MULTIPLE, GRUPO FINANCIERO BBVA MEXICO',
  body: [
    HOLDER,
    `25 Crédito Disponible | 190> $ {available} | 205 Saldo Inicial del Periodo | 395> $ {opening} | 410 Fecha de Corte | 598> {end:dd/MM/yy}
     25 Límite de Crédito | 205 Pagos: | 325 - | 395> $ {sum:payment} | 410 Fecha Límite de Pago | 598> {due:dd/MM/yy}
     25 Moneda Nacional | 190> $ {limit} | 205 Compras | 325 + | 395> $ {sum:out fullPrice !fee !feeTax} | 410 Pago para No generar | 598> $ {noInterest}
     25 Otros Abonos | 190> $ {sum:refund conversion} | 205 Comisiones Cobradas | 325 + | 395> $ {sum:fee} | 410 Intereses
     25 Saldo Promedio | 190> $ 4,712.09 | 205 Impuesto al Valor Agregado | 325 + | 395> $ {sum:feeTax} | 410 Pago Mínimo | 598> $ {minimum}
     25 Tasa Anual | 190> 54.12% | 205 Saldo al Corte | 395> $ {closing}`,
    `25 No. de Tarjeta | 120 4152 3100 0000 {last4} | 410 Periodo | 470 Del {start:dd/MM/yy}
     470 al {end:dd/MM/yy}`,
    PAGE_BREAK,
    '25 Movimientos Efectuados | 200 Tarjeta Titular 4152 3100 0000 {last4}',
    { ...BBVA_TABLE, rows: 'all !foreign !feeTax' },
    '345 TOTAL IMPORTES: | 530> $ {sum:out fullPrice !foreign !feeTax} | 598> $ {sum:in conversion}-',
    '25 Movimientos Efectuados | 200 Tarjeta Titular 4152 3100 0000 0417',
    { ...BBVA_TABLE, rows: 'foreign' },
    '345 TOTAL IMPORTES:',
    {
      header: '25 Comisiones\n25 FECHA EVENTO | 158 CONCEPTO | 530> IMPORTE',
      row: '30 {date:dd/MM/yy} | 158 {text} | 530> $ {out}',
      rows: 'fee',
      textWidth: 180,
      rowGap: 10,
    },
    {
      header: `
        25 Resumen Informativo de sus Cargos sin Intereses
        25 FECHA | 101 CONCEPTO | 340> IMPORTE ORIGINAL | 420> PARCIALIDAD | 450 FALTAN | 598> SALDO`,
      row: '30 {purchaseDate:dd/MM/yy} | 101 {planName} | 340> $ {planTotal} | 420> $ {out} | 450 02 de 03 | 598> $ {planPending}',
      rows: 'firstInstalment',
      textWidth: 180,
      rowGap: 10,
    },
    TAX_RECEIPT,
  ],
};

export const BANAMEX_OLD_CARD: SampleLayout = {
  bank: 'banamex',
  accountType: 'credit',
  wording: { payment: 'SU ABONO...GRACIAS', foreign: '{merchant}\nU.S. DOLLAR {dollars}' },
  pageFooter: '30 Tarjetas Banamex, S.A. de C.V., SOFOM, E.R. | 580> {page} de {pageCount}',
  body: [
    HOLDER,
    '30 Del {start:d de mmmm} al {end:d de mmmm de yyyy}',
    CARD_SUMMARY,
    {
      header: '30 Detalle de Operaciones\n30 Fecha | 80 Concepto | 560> Pesos',
      row: '30 {date:Mmm dd} | 80 {text} | 560> {amount:#;#} | 564 {amount:;-}',
      textWidth: 300,
      alignment: 'amount-last',
    },
    {
      header: '30 Detalle de Pagos\n30 Fecha | 80 Concepto | 560> Pesos',
      row: '30 {date:Mmm dd} | 80 {text} | 560> {in}',
      rows: 'payment',
      textWidth: 300,
    },
    LEGAL_TEXT,
  ],
};

const BANORTE_TABLE: TableLayout = {
  header: '30 Fecha | 80 Concepto | 300 RFC/CURP | 400 Tipo de transacción | 580> Importe',
  row: '30 {date:dd/MM} | 80 {text} | 300 {amount:DEM010101AB1;} | 580> {amount:$#;$#-}',
  textWidth: 210,
};

export const BANORTE_OLD_CARD: SampleLayout = {
  bank: 'banorte',
  accountType: 'credit',
  wording: { foreign: '{merchant}' },
  pageFooter: '30 Banco Mercantil del Norte, S.A., Grupo Financiero Banorte',
  body: [
    '30 Periodo | 100 {start:d Mmmm} al {end:d Mmmm, yyyy}',
    CARD_SUMMARY,
    '30 Detalle de movimientos del Titular en M.N.',
    { ...BANORTE_TABLE, rows: 'all !foreign' },
    '30 Detalle de movimientos de TDC Digital',
    { ...BANORTE_TABLE, rows: 'foreign' },
    `30 Detalle de programas a plazos
     30 Fecha | 80 Concepto | 400> Monto original | 580> Saldo
     30 {previousEnd:dd/MM} | 80 PLAN LIQUIDADO | 400> $3,000.00 | 580> $0.00`,
  ],
};

export const NU_OLD_CARD: SampleLayout = {
  bank: 'nu',
  accountType: 'credit',
  wording: { payment: 'Pago a tu tarjeta de crédito' },
  pageHeader: '550> PERSONA DE EJEMPLO\n550> TARJETA: 5267 •••• •••• {last4}',
  pageFooter: '60 Nu México Financiera, S.A. de C.V., S.F.P. | 550> {page} de {pageCount}',
  body: [
    `60 Periodo: {start:dd MMM yyyy} - {end:dd MMM yyyy} (31 días)
     60 Fecha de corte: {end:dd MMM yyyy} | 320 Pago para no generar intereses: {$noInterest}
     60 Fecha límite de pago: {due:dd MMM yyyy} | 320 Pago mínimo requerido: {$minimum}
     60 Límite de crédito | 200 {limit:;$90,000}
     60 Paga desde tu Cuenta Nu.`,
    `60 RESUMEN DE TRANSACCIONES
     60 Saldo inicial del periodo | 550> {$opening}
     60 Pagos a tu tarjeta en el periodo | 550> - {$sum:payment}
     60 Compras | 550> {$sum:out}
     60 Abonos y devoluciones | 550> - {$sum:refund}
     60 Saldo total del periodo | 550> {$closing}`,
    {
      header:
        '60 TRANSACCIONES | 171 DE {start:dd MMM yyyy} A {end:dd MMM yyyy} (31 DÍAS) | 550> MONTOS EN PESOS MEXICANOS',
      beforeRows:
        '97 {start:dd MMM} | 262 Aumentaste tu límite de crédito con garantía | 550> $1,000.00',
      row: '97 {date:dd MMM} | 171 {amount:Otros;} | 262 {text} | 550> {amount:$#;- $#}',
      textWidth: 220,
      rowGap: 12,
    },
    '262 Saldo final del periodo | 550> {$closing}',
    LEGAL_TEXT,
  ],
};
