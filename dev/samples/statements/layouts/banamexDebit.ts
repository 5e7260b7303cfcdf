import { PAGE_BREAK, type SampleLayout, type TableLayout } from '../layout';
import { HOLDER, LEGAL_TEXT, TAX_RECEIPT } from './boilerplate';

const TABLE: TableLayout = {
  header: `
    17 DETALLE DE OPERACIONES
    17 FECHA | 120 CONCEPTO | 303> RETIROS | 383> DEPOSITOS | 453> SALDO`,
  beforeRows: '55 SALDO ANTERIOR | 473> {opening}',
  row: '17 {date:dd MMM} | 55 {text} | 319> {out} | 395> {in} | 473> {dayBalance}',
  textWidth: 175,
  alignment: 'amount-last',
};

export const BANAMEX_BUSINESS: SampleLayout = {
  bank: 'banamex',
  accountType: 'debit',
  pageSize: [531, 792],
  wording: {
    purchase: '{merchant}\nCAJA 0071 AUT {digits:8}\nHORA 09:14 SUC 0870',
    sent: 'PAGO INTERBANCARIO A BBVA MEXICO AL BENEF. {person} CTA.BENEFICIARIO {digits:18} CLAVE RASTREO 085{digits:12} {concept}\n\nCAJA 0078 AUT {digits:8}\nHORA 11:02 SUC 0870',
    received:
      'PAGO RECIBIDO DE BBVA MEXICO POR ORDEN DE {person} CTA.ORDENANTE {digits:18} REF.{digits:7} {concept}\nCAJA 0078 AUT {digits:8}\nHORA 09:00 SUC 0859',
    fee: 'COMISION {digits:6} MENSUALIDAD\nCAJA 0071 AUT 00000000 HORA 23:59',
    feeTax: 'IVA COMISION {digits:6}',
  },
  pageHeader: `
    17 ESTADO DE CUENTA AL {end:dd DE MMMM DE yyyy}
    17 CLIENTE: | 70 41775500 | 420 Página: | 460 {page} de {pageCount}
    17 PERSONA DE EJEMPLO`,
  pageFooter: '500> 000180.B07CHDA011.OD.0331.01',
  body: [
    HOLDER,
    `17 RESUMEN GENERAL
     17 PRODUCTO/SERVICIO | 170 CONTRATO | 360> SALDO ANTERIOR | 500> SALDO AL {end:dd/MMM/yyyy}
     17 Cuenta de Cheques | 170 700123{last4} | 360> {$opening} | 500> {$closing}
     17 Inversión Empresarial | 170 1110004455 | 360> $0.00 | 500> $0.00
     17 CLABE Interbancaria | 170 002180700100000003`,
    `17 CUENTA DE CHEQUES MONEDA NACIONAL
     17 RESUMEN DEL: | 100 {start:dd/MMM/yyyy} AL {end:dd/MMM/yyyy}
     50 Saldo Anterior | 280> {$opening} | 310 Saldo Promedio | 500> $8,104.37
     17 ( + ) | 50 {count:in} Depósitos | 280> {$sum:in} | 310 Días Transcurridos | 500> 31
     17 ( - ) | 50 {count:out} Retiros | 280> {$sum:out} | 310 Cheques Girados | 500> 0
     50 SALDO AL {end:dd DE MMMM DE yyyy} | 280> {$closing} | 310 Cheques Exentos | 500> 0`,
    `17 RESUMEN POR MEDIOS DE ACCESO
     319> RETIROS | 395> DEPOSITOS
     17 Cheques 7001 23{last4} | 319> {$sum:out !cash} | 395> {$sum:in}
     17 Cajeros | 319> {$sum:cash} | 395> $0.00`,
    TABLE,
    `17 SALDO MINIMO REQUERIDO | 319> $10,000.00
     17 COMISIONES COBRADAS | 319> {$sum:fee}`,
    PAGE_BREAK,
    `17 INVERSION EMPRESARIAL
     17 RESUMEN DEL: | 100 {start:dd/MMM/yyyy} AL {end:dd/MMM/yyyy}
     50 Saldo Anterior | 280> $0.00
     17 ( + ) | 50 0 Depósitos | 280> $0.00
     17 ( - ) | 50 0 Retiros | 280> $0.00
     50 SALDO AL {end:dd DE MMMM DE yyyy} | 280> $0.00`,
    LEGAL_TEXT,
    '17 Banco Nacional de México, S.A., Integrante del Grupo Financiero Banamex',
    TAX_RECEIPT,
  ],
};

export const BANAMEX_PERSONAL: SampleLayout = {
  ...BANAMEX_BUSINESS,
  body: [
    HOLDER,
    `17 MiCuenta
     17 Período del {start:d de mmmm del yyyy} al {end:d de mmmm del yyyy}
     17 Fecha de corte | 200 {end:d de mmmm de yyyy}
     17 Número de cuenta de cheques | 200 700123{last4}
     17 Número de Tarjeta de Débito | 200 5204160000000417
     17 Saldo anterior | 280> {$opening}
     17 (+) Depósitos | 280> {$sum:in}
     17 (-) Retiros en efectivo | 280> {$sum:cash}
     17 (-) Otros cargos | 280> {$sum:out !cash}
     17 Saldo al corte | 280> {$closing}`,
    {
      ...TABLE,
      beforeRows: `
        17 {start:dd MMM} | 55 SALDO ANTERIOR | 473> {opening}
        17 {start:dd MMM} | 55 EXENCION COBRO COMISION`,
      row: TABLE.row.replace('dayBalance', 'balance'),
    },
    '17 SALDO PROMEDIO MINIMO REQUERIDO | 319> $4,000.00',
    '17 Banco Nacional de México, S.A., Integrante del Grupo Financiero Banamex',
  ],
};
