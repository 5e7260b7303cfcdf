import { PAGE_BREAK, type SampleLayout } from '../layout';
import { HOLDER, LEGAL_TEXT } from './boilerplate';

const NU_HEADER =
  '56 FECHA | 135 DEL {start:dd} AL {end:dd MMM yyyy} ({end:d} DÍAS) | 539> MONTO EN PESOS MEXICANOS';

export const NU_DEBIT: SampleLayout = {
  bank: 'nu',
  accountType: 'debit',
  calendarMonth: true,
  wording: {
    purchase: '{merchant} Compra',
    foreign: '{merchant} Compra\nUSD 1.00 = MXN 18.2500 USD {dollars}',
    sent: '{person} {concept}\nTransferencia SPEI, Hora: 10:22:31, Enviado a BBVA MEXICO. Al cliente {person} (Dato no verificado por esta institución), por concepto {concept}. A la cuenta {digits:18} clabe',
    yield: 'Dinero generado',
    pocket: 'Depósito en Cajita: Viaje',
  },
  pageHeader: '539> PERSONA DE EJEMPLO\n539> Cuenta Nu: 0001204{last4}',
  pageFooter: '56 Nu México Financiera, S.A. de C.V., S.F.P. | 539> {page} de {pageCount}',
  body: [
    `56 Periodo: del {start:dd} al {end:dd mmm yyyy}
     56 Saldo inicial | 539> {$opening}
     56 Depósitos | 539> +{$sum:in !yield}
     56 Gastos | 539> -{$sum:out}
     56 Comisiones cobradas por Nu | 539> $0.00
     56 Dinero generado este mes | 539> {$sum:yield}
     56 Saldo al generar este estado de cuenta | 539> {$closing}
     56 Paga tu tarjeta de crédito desde tu Cuenta Nu antes de la fecha límite de pago.`,
    PAGE_BREAK,
    '56 Detalle de movimientos en tu cuenta',
    {
      header: NU_HEADER,
      row: '56@1.5 {date:dd MMM yyyy} | 135 {text} | 539> {amount:-$#;+$#}',
      rows: 'all !yield',
      textWidth: 320,
      rowGap: 10,
      newestFirst: true,
    },
    '56 Con estos movimientos, tu saldo promedio del periodo fue de $8,104.37',
    {
      header: `56 Detalle de movimientos de tus cajitas\n${NU_HEADER}`,
      row: '56@1.5 {date:dd MMM yyyy} | 135 {text} | 539> {amount:+$#;-$#}',
      rows: 'pocket',
      textWidth: 320,
      rowGap: 10,
    },
    LEGAL_TEXT,
  ],
};

export const MERCADO_PAGO_DEBIT: SampleLayout = {
  bank: 'mercadopago',
  accountType: 'debit',
  pageSize: [446, 632],
  calendarMonth: true,
  wording: {
    purchase: 'Pago {merchant}',
    sent: 'Transferencia enviada {person}',
    received: 'Transferencia recibida {person}',
    yield: 'Ganancia',
  },
  pageFooter: `
    42 Fecha de generación: {nextEnd:dd-MM-yyyy} | 403> {page}/{pageCount}
    42 Mercado Pago, S.A. de C.V., Institución de Fondos de Pago Electrónico`,
  body: [
    `403> ESTADO DE SALDOS Y MOVIMIENTOS
     403> Periodo: Del {start:d} al {end:d de mmmm de yyyy}
     170 Entradas: $ {sum:in}
     42 Saldo inicial: $ {opening} | 403> Saldo final: $ {closing}
     170 Salidas: $ -{sum:out}`,
    {
      header:
        '42 DETALLE DE MOVIMIENTOS\n42 Fecha | 92 Descripción | 212 ID de la operación | 338> Valor | 403> Saldo',
      row: '42 {date:dd-MM-yyyy} | 92 {text} | 212 {reference:12} | 338> $ {amount} | 403> $ {balance}',
      textWidth: 95,
      rowGap: 12,
      alignment: 'middle',
      headerOnce: true,
    },
  ],
};

export const KLAR_DEBIT: SampleLayout = {
  bank: 'klar',
  accountType: 'debit',
  pageFooter: '45 Klar Technologies, S.A. de C.V. www.klar.mx | 570> {page} / {pageCount}',
  body: [
    HOLDER,
    `45 Periodo | 200 {start} - {end}
     45 Saldo inicial | 200 {$opening}
     45 Saldo final | 200 {$closing}`,
    {
      header: '45 Fecha | 104 Concepto | 335 Cargos | 405 Abonos | 490 Saldo',
      row: '45 {date} | 104 {text} | 335 {$out} | 405 {$in} | 490 {$balance}',
      textWidth: 150,
      rowGap: 12,
      alignment: 'middle',
    },
    `45 Rendimientos y retenciones
     45 Fecha | 104 Inversión | 335 Rendimiento | 405 Retención | 490 Neto
     45 {end} | 104 Inversión fija | 335 $41.20 | 405 $2.10 | 490 $39.10`,
  ],
};
