import type { SampleLayout, TableLayout } from '../layout';
import { HOLDER, LEGAL_TEXT, TAX_RECEIPT } from './boilerplate';

const AZTECA_TABLE: TableLayout = {
  header: '40 Fecha | 110 Concepto | 420> Monto de la Operación | 450 Lugar o Canal de Operación',
  row: '40 {date} | 110 {text} | 420> {amount:(-) $#;(+) $#} | 450 BANCA MOVIL',
  textWidth: 210,
};

export const AZTECA_DEBIT: SampleLayout = {
  bank: 'azteca',
  accountType: 'debit',
  wording: {
    sent: 'ORDEN DE TRANSFERENCIA SPEI\nRECEPTOR: BBVA MEXICO\nNOM BENEF: {person}\nCONCEPTO: {concept}',
    received:
      'TRANSFERENCIA SPEI A SU FAVOR\nEMISOR: BANORTE\nCUENTA: {digits:18}\nNOM ORIGI: {person}\nRASTREO: {digits:14}\nCONCEPTO: {concept}',
  },
  pageFooter:
    '40 Continúa en la siguiente hoja\n40 Banco Azteca, S.A., Institución de Banca Múltiple',
  body: [
    HOLDER,
    `40 No. Cuenta: 0172130012{last4}
     40 Periodo: del {start:dd de mmmm yyyy} al {end:dd de mmmm yyyy}
     40 Saldo Inicial al {start:dd de mmmm yyyy} = | 330> {$opening}
     40 (+) Depósitos del Periodo | 330> {$sum:in}
     40 (-) Retiros del Periodo | 330> {$sum:out}
     40 Saldo Final al {end:dd de mmmm yyyy} = | 330> {$closing}`,
    '40 Total Depósitos del mes',
    { ...AZTECA_TABLE, rows: 'in' },
    '300 Total | 420> {$sum:in}',
    '40 Total de Retiros del mes',
    { ...AZTECA_TABLE, rows: 'out' },
    '300 Total | 420> {$sum:out}',
    `40 Comisiones que aplicaron en el mes
     40 Fecha | 110 Concepto | 420> Monto
     40 {end} | 110 Reposición de tarjeta | 420> $0.00`,
    TAX_RECEIPT,
  ],
};

export const BANCOPPEL_DEBIT: SampleLayout = {
  bank: 'bancoppel',
  accountType: 'debit',
  wording: {
    received:
      'ABONO SPEI\nBANCO EMISOR: BANORTE\nORDENANTE: {person}\nFECHA TRANSFERENCIA: {date}\nCONCEPTO: {concept}',
    yield: 'PAGO DE INTERESES',
  },
  pageFooter:
    '41 BanCoppel, S. A., Institución de Banca Múltiple | 575> Hoja {page} de {pageCount}',
  body: [
    HOLDER,
    '41 Número de Cuenta: 1004120{last4} | 330 Período: {start:dd/MMM./yyyy} AL {end:dd/MMM./yyyy}',
    {
      header:
        '41 Detalle de Movimientos\n41 Fecha | 80 Descripción | 420> Retiros | 500> Depósitos | 533 Saldo',
      row: '41 {date:MM/dd} | 80 {text} | 420> {out} | 500> {in} | 533 {balance}',
      textWidth: 260,
    },
    `41 Resumen de la Cuenta
     41 Saldo Anterior | 280> {opening}
     41 Más Depósitos | 280> {sum:in !yield}
     41 Menos Retiros | 280> {sum:out}
     41 Más Intereses del Periodo | 280> {sum:yield}
     41 Menos Comisiones | 280> 0.00
     41 Saldo Actual | 280> {closing}`,
    `41 Movimientos en proceso de aclaración del periodo anterior
     41 Fecha | 80 Descripción | 420> Importe
     41 {previousEnd:MM/dd} | 80 COMPRA NO RECONOCIDA | 420> 349.00`,
  ],
};

export const INBURSA_DEBIT: SampleLayout = {
  bank: 'inbursa',
  accountType: 'debit',
  wording: {
    received: 'DEPOSITO SPEI\n{person}\nBANAMEX {digits:18}\n{concept}',
    yield: 'INTERESES GANADOS',
  },
  pageHeader: '11 Cliente Inbursa: 41775500 | 562> Página: {page} de {pageCount}',
  pageFooter: '11 BANCO INBURSA, S.A., INSTITUCION DE BANCA MULTIPLE',
  body: [
    HOLDER,
    `330 CUENTA | 400 5001204{last4}
     330 PERIODO | 400 Del {start:dd Mmm. yyyy} al {end:dd Mmm. yyyy}
     11 RESUMEN DE SALDOS
     11 SALDO ANTERIOR | 250> {opening} | 330 SALDO PROMEDIO | 562> 8,104.37
     11 ABONOS | 250> {sum:in} | 330 RENDIMIENTOS | 562> {sum:yield}
     11 CARGOS | 250> {sum:out} | 330 TASA BRUTA | 562> 3.55%
     11 SALDO ACTUAL | 250> {closing}`,
    {
      header: '11 FECHA | 60 REFERENCIA | 145 CONCEPTO | 441> CARGOS | 508> ABONOS | 562> SALDO',
      beforeRows: '11 {start:MMM. dd} | 145 BALANCE INICIAL | 562> {opening}',
      row: '11 {date:MMM. dd} | 60 {reference:10} | 145 {text} | 441> {out} | 508> {in} | 562> {balance}',
      textWidth: 230,
    },
    '11 Si desea recibir pagos a través de transferencias, proporcione su CLABE',
    TAX_RECEIPT,
  ],
};

export const BANREGIO_DEBIT: SampleLayout = {
  bank: 'banregio',
  accountType: 'debit',
  calendarMonth: true,
  wording: {
    purchase: '{digits:7}-{merchant}',
    fee: 'Comisión por transferencia',
    feeTax: 'IVA de comisión',
  },
  pageHeader: '572> del {start:dd} al {end:dd de MMMM yyyy}',
  pageFooter:
    '35 Banco Regional, S.A., Banregio Grupo Financiero | 572> Page {page} of {pageCount}',
  body: [
    HOLDER,
    '35 CUENTA NARANJA | 200 No. de cuenta 06504120{last4}',
    {
      header: '35 DIA | 53 CONCEPTO | 417> CARGOS | 497> ABONOS | 572> SALDO',
      row: '35 {date:dd} | 53 TRA | 73 {text} | 417> {out} | 497> {in} | 572> {balance}',
      textWidth: 270,
    },
    '300 Total | 417> {sum:out} | 497> {sum:in} | 572> {closing}',
    `35 Gráfico Transaccional
     35 Saldo Inicial | 260> {$opening}
     35 + Abonos | 260> {$sum:in}
     35 - Retiros | 260> {$sum:cash}
     35 - Comisiones Efectivamente Cobradas | 260> {$sum:fee}
     35 - Otros Cargos | 260> {$sum:out !cash !fee}
     35 = Saldo Final | 260> {$closing}`,
    LEGAL_TEXT,
  ],
};

export const HEY_DEBIT: SampleLayout = {
  ...BANREGIO_DEBIT,
  bank: 'hey',
  pageFooter: '35 Hey Banco, S.A., Institución de Banca Múltiple, Banregio Grupo Financiero',
};

export const BANBAJIO_DEBIT: SampleLayout = {
  bank: 'banbajio',
  accountType: 'debit',
  pageFooter:
    '220 CONTINUA EN LA SIGUIENTE PAGINA\n21 BANCO DEL BAJIO, S.A., INSTITUCION DE BANCA MULTIPLE',
  body: [
    HOLDER,
    `330 PERIODO: {start:d DE MMMM} AL {end:d DE MMMM DE yyyy}
     90^ SALDO ANTERIOR | 230^ (+) DEPOSITOS | 370^ (-) CARGOS | 510^ SALDO ACTUAL
     90^ $ {opening} | 230^ $ {sum:in} | 370^ $ {sum:out} | 510^ $ {closing}`,
    {
      header: `
        21 DETALLE DE LA CUENTA: CUENTA CONECTA #0204120{last4}
        21 FECHA | 54 NO. REF. | 150 DESCRIPCION DE LA OPERACION | 451> DEPOSITOS | 520> RETIROS | 580> SALDO`,
      beforeRows: '92 SALDO INICIAL | 585> $ {opening}',
      row: '21 {date:d MMM} | 56 {reference} | 92 {text} | 451> $ {in} | 525> $ {out} | 585> $ {balance}',
      textWidth: 280,
    },
    '92 SALDO TOTAL | 585> $ {closing}',
  ],
};

export const AFIRME_DEBIT: SampleLayout = {
  bank: 'afirme',
  accountType: 'debit',
  pageFooter:
    '30 Banca Afirme, S.A., Institución de Banca Múltiple | 580> Página {page} de {pageCount}',
  body: [
    HOLDER,
    `330 Período de | 580> {start:dd MMM yyyy} AL {end:dd MMM yyyy}
     30 Número de cuenta: | 130 14412{last4}
     30 Saldo inicial | 190 $ | 270> {opening} | 330 Saldo promedio | 500 $ | 580> 8,104.37
     30 Depósitos | 190 $ | 270> {sum:in} | 330 Total de comisiones | 500 $ | 580> 0.00
     30 Retiros | 190 $ | 270> {sum:out}
     30 Saldo al corte | 190 $ | 270> {closing}`,
    {
      header:
        '30 Día | 130 Descripción | 290 Referencia | 395^ Depósitos | 470^ Retiros | 548^ Saldo',
      row: '32 {date:dd} | 55 {text} | 290 {reference} | 430> {$in} | 505> {$out} | 514 $ | 580> {balance}',
      textWidth: 215,
    },
    LEGAL_TEXT,
    TAX_RECEIPT,
  ],
};
