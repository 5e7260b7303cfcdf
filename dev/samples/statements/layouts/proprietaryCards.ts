import type { SampleLayout, TableLayout } from '../layout';
import { CARD_SUMMARY, HOLDER, LEGAL_TEXT } from './boilerplate';

const AMEX_TABLE: TableLayout = {
  header: '30 Fecha y Detalle de las operaciones | 560> Importe en MN.',
  row: '30 {date:d de Mmmm} | 110 {text} | 560> {amount:#;#}\n560> {amount:;CR}',
  textWidth: 260,
  rowGap: 4,
};

export const AMEX_CARD: SampleLayout = {
  bank: 'amex',
  accountType: 'credit',
  wording: {
    purchase: '{merchant}    CIUDAD DE MEXIC\nRFCDEM010101AB1 /REF{digits:9}',
    refund: '{merchant}    CIUDAD DE MEXIC\nRFCDEM010101AB1 /REF{digits:9}',
    payment: 'PAGO RECIBIDO, GRACIAS',
    foreign: '{merchant}    SAN FRANCISCO\nDólar U.S.A. {dollars} TC:18.25000',
    instalment: '{merchant}\nCARGO 03 DE 06',
  },
  pageHeader: `
    30 americanexpress.com.mx | 560> Página {page} de {pageCount}
    30 Tarjetahabiente | 220 Número de Cuenta | 360 Fecha de Corte | 450 Siguiente Fecha de Corte
    30 PERSONA DE EJEMPLO | 220 3766-000000-1{last4} | 360 {end:dd-Mmm-yyyy} | 450 {nextEnd:dd-Mmm-yyyy}`,
  pageFooter: '30 American Express Company (México), S.A. de C.V.',
  body: [
    `60^ Saldo | 150^ Pagos y | 240^ Nuevos | 340^ Pago para no | 440^ Pago
     60^ Anterior | 150^ Créditos | 240^ Cargos | 340^ generar intereses | 440^ Mínimo
     60^ {opening} | 105^ - | 150^ {sum:in} | 195^ + | 240^ {sum:out} | 285^ = | 340^ {closing} | 440^ {minimum}`,
    `30 Fecha límite de pago: {due:d de Mmmm}
     30 Período de Facturación Del {start:d de Mmmm} al {end:d de Mmmm de yyyy}
     200 Límite de Crédito | 340 Límite Disponible
     30 a {end:d de Mmmm} | 200 {limit} MN | 340 {available} MN
     30 Nuevas transacciones: | 240> {sum:out !instalment}
     30 Interés Financiero: | 240> 0.00
     30 Total Nuevos Cargos: | 240> {sum:out}`,
    { ...AMEX_TABLE, rows: 'all !instalment' },
    `30 Total de las transacciones en $ de PERSONA DE EJEMPLO | 560> {sum:purchase}
     30 Total de Transacciones en Moneda Extranjera de PERSONA DE EJEMPLO | 560> {sum:foreign}`,
    { ...AMEX_TABLE, header: '30 Transacciones de Meses sin Intereses', rows: 'instalment' },
    '30 Total de Meses sin Intereses | 560> {sum:instalment}',
    {
      header: `
        30 Resumen de Meses sin Intereses
        30 Fecha | 110 Descripción | 330> Monto original | 410> Saldo pendiente | 430 Número | 560> Mensualidad`,
      row: '30 {purchaseDate:d de Mmm} | 110 {planName} | 330> {planTotal} | 410> {planPending} | 430 {counter} | 560> {out}',
      rows: 'instalment',
      textWidth: 150,
    },
    LEGAL_TEXT,
  ],
};

export const MERCADO_PAGO_CARD: SampleLayout = {
  bank: 'mercadopago',
  accountType: 'credit',
  wording: {
    purchase: 'Compra en {merchant}',
    foreign: 'Compra en {merchant}',
    instalment: 'Compra en {merchant}',
    payment: 'Pago del resumen del {date:mmmm/yyyy}',
  },
  pageHeader: '560> Fecha: {end:d mmmm yyyy}',
  pageFooter: '40 Tarjeta de crédito Mercado Pago. Mercado Lending, S.A. de C.V.',
  body: [
    `40 Período | 300> {start:d mmmm} - {end:d mmmm}
     40 Fecha límite de pago | 300> {due:d mmmm}
     40 Pago mínimo | 300> $ {minimum}
     40 Resumen de movimientos
     40 Compras | 300> $ {sum:out}
     40 Pagos y devoluciones | 300> - $ {sum:in}
     40 Saldo total del periodo | 300> $ {closing}`,
    {
      header: '40 Movimientos\n560> MXN$',
      beforeRows:
        '40 {previousEnd:dd/MM} | 90 Saldo al corte del periodo anterior | 560> $ {opening}',
      row: '40 {purchaseDate:dd/MM} | 90 {text} | 350 {counter} | 470> US$ {dollars} | 560> {amount:$ #;- $ #}',
      textWidth: 240,
      rowGap: 8,
    },
    '40 Subtotal | 560> $ {closing}',
  ],
};

export const LIVERPOOL_CARD: SampleLayout = {
  bank: 'liverpool',
  accountType: 'credit',
  wording: { payment: 'GRACIAS POR SU PAGO' },
  pageFooter: '30 Liverpool PC, S.A. de C.V. www.liverpool.com.mx',
  body: [
    HOLDER,
    `30 NO. DE CUENTA | 290> 13000000{last4} | 320 SALDO ANTERIOR | 580> {opening}
     30 FECHA DE CORTE | 290> {end:dd-MMM-yyyy} | 320 COMPRAS Y CARGOS | 580> {sum:out}
     30 FECHA LIMITE DE PAGO | 290> {due:dd-MMM-yyyy} | 320 PAGOS Y ABONOS | 580> -{sum:in}
     30 PAGO MINIMO | 290> {minimum} | 320 COMISIONES | 580> 0.00
     30 LIMITE DE CREDITO | 290> {limit} | 320 SALDO ACTUAL AL CORTE | 580> {closing}`,
    {
      header: `
        30 DETALLE DE MOVIMIENTOS DEL {start:dd-MMM-yyyy} AL {end:dd-MMM-yyyy}
        30 FECHA | 68 SEG | 95 CONCEPTO | 290 PLAN | 430> IMPORTE | 505> MENSUALIDAD | 580> MONEDERO`,
      row: '30 {date:dd-MMM} | 68 {reference:3} | 95 {text} | 290 {amount:PRESUPUESTO;} | 430> {amount:#;-#} | 505> {amount:0.00;} | 580> {amount:1.50;}',
      textWidth: 185,
    },
    '290 Sub Total | 430> {sum:all}\n290 TOTAL | 430> {closing}',
    '30 RESUMEN DE PLANES\n30 {end:dd-MMM} | 95 PRESUPUESTO | 430> {closing}',
  ],
};

export const INVEX_OLD_CARD: SampleLayout = {
  bank: 'invex',
  accountType: 'credit',
  pageFooter: '30 Banco Invex, S.A., Institución de Banca Múltiple',
  body: [
    '30 Periodo: {start} al {end}',
    CARD_SUMMARY,
    {
      header: '30 Fecha | 100 Detalle de transacciones | 560> Importe',
      beforeRows: '30 {start} | 100 AVISO DE CAMBIO DE TASA | 560> $0.00',
      row: '30 {date} | 100 {text} | 560> {amount:$#;$#} | 564 {amount:;CR}',
      textWidth: 300,
    },
    LEGAL_TEXT,
  ],
};
