import type { SampleLayout } from '../layout';
import { HOLDER, LEGAL_TEXT, PROMOTION, TAX_RECEIPT } from './boilerplate';

const BANORTE_HEADER =
  '53 FECHA | 92 DESCRIPCIÓN / ESTABLECIMIENTO | 412> MONTO DEL DEPOSITO | 492> MONTO DEL RETIRO | 551> SALDO';

export const BANORTE_DEBIT: SampleLayout = {
  bank: 'banorte',
  accountType: 'debit',
  wording: {
    purchase: '{merchant} RFC:DEM 010101AB1',
    sent: 'COMPRA ORDEN DE PAGO SPEI {digits:7} =REFERENCIA CTA/CLABE: {digits:18}, BXI SPEI BCO:012 BENEF:{person} (DATO NO VERIF POR ESTA INST), {concept} CVE RASTREO: 8846APR{digits:14} RFC: XAXX010101000 IVA:00000000.00 BBVA MEXICO HORA LIQ: 10:22:31',
    received:
      'SPEI RECIBIDO, BCO:0014 SANTANDER HR LIQ: 09:10:11 DEL CLIENTE {person} DE LA CLABE {digits:18} CON RFC XAXX010101000 CONCEPTO: {concept} REFERENCIA: {digits:7}',
    fee: 'COMISION POR MEMBRESIA',
    feeTax: 'I.V.A. COMISION',
    yield: 'LIQ.INT.BRUTOS LIQ {date:yyyy-MM-dd}',
  },
  pageHeader: '551> ESTADO DE CUENTA / ENLACE PERSONAL',
  pageFooter: `
    53 Línea Directa: Ciudad de México (55) 5000 0000 | 551> {page}/{pageCount}
    53 Banco Mercantil del Norte S.A. Institución de Banca Múltiple Grupo Financiero Banorte`,
  body: [
    HOLDER,
    `330 Periodo | 400 Del {start:dd/Mmmm/yyyy} al {end:dd/Mmmm/yyyy}
     330 Fecha de corte | 400 {end:dd/Mmmm/yyyy}
     53 RESUMEN INTEGRAL
     53 Producto | 200 No. de Cuenta | 290 CLABE | 470> Saldo anterior | 551> Saldo al corte
     53 ENLACE PERSONAL | 200 041200{last4} | 290 072 180 00412000000 1 | 470> {$opening} | 551> {$closing}
     53 INVERSION ENLACE | 200 0412009900 | 290 072 180 00412009900 4 | 470> $0.00 | 551> $0.00
     53 TOTAL | 470> {$opening} | 551> {$closing}`,
    `53 Resumen del periodo | 290> ENLACE PERSONAL | 390> INVERSION ENLACE
     53 Saldo inicial del periodo | 290> $ {opening} | 390> $ 0.00
     53 + Total de depósitos | 290> $ {sum:in !yield} | 390> $ 0.00
     53 - Total de retiros | 290> $ {sum:out !fee !feeTax} | 390> $ 0.00
     53 + Intereses Netos Ganados | 290> $ {sum:yield} | 390> $ 0.00
     53 - Total de comisiones Cobradas / Pagadas | 290> $ {sum:fee} | 390> $ 0.00
     53 - IVA sobre comisiones (16%) | 290> $ {sum:feeTax} | 390> $ 0.00
     53 - Intereses Cobrados / Pagados | 290> $ 0.00 | 390> $ 0.00
     53 Saldo actual | 290> $ {closing} | 390> $ 0.00
     53 Saldo disponible al día* | 290> $ 7,310.20 | 390> $ 0.00`,
    {
      header: `53 DETALLE DE MOVIMIENTOS (PESOS)\n53 Enlace Personal\n${BANORTE_HEADER}`,
      beforeRows: '51 {previousEnd:dd-MMM-yy} | 92 SALDO ANTERIOR | 551> {opening}',
      row: '51 {date:dd-MMM-yy} | 92 {text} | 417> {in} | 487> {out} | 551> {balance:#-;#}',
      textWidth: 255,
    },
    `53 Inversión Enlace\n${BANORTE_HEADER}\n92 SIN MOVIMIENTOS | 551> 0.00`,
    '53 OTROS',
    LEGAL_TEXT,
    TAX_RECEIPT,
  ],
};

export const HSBC_DEBIT: SampleLayout = {
  bank: 'hsbc',
  accountType: 'debit',
  ebcdic: true,
  wording: { sent: 'CGO SPEI {concept}', received: '{concept}' },
  pageHeader: '43 CUENTA FLEXIBLE | 565> Estado de Cuenta',
  pageFooter:
    '43 Emitido por: HSBC México S.A. Institución de Banca Múltiple | 565> Pág. {page} de {pageCount}',
  body: [
    HOLDER,
    `350 RESUMEN DE CUENTAS
     43 NÚMERO DE CUENTA | 180 CLABE INTERBANCARIA | 350 4 | 360 Saldo Inicial del | 565> $ {opening}
     43 640012{last4} | 180 021180064000000005 | 360 Periodo
     43 NÚMERO DE CLIENTE | 350 4 | 360 Depósitos/ | 565> $ {sum:in}
     43 41775500 | 360 Abonos
     43 RFC | 350 4 | 360 Retiros/Cargos | 565> $ {sum:out}
     43 XAXX010101000 | 350 4 | 360 Intereses Netos | 565> $ 0.00
     350 4 | 360 Saldo Final del | 565> $ {closing}
     360 Periodo
     350 4 | 360 Período del | 565> {start} al {end}`,
    {
      header: `
        43 DETALLE MOVIMIENTOS CUENTA FLEXIBLE NO. 640012{last4}
        335> Referencia/
        43 Día | 130 Descripción | 328> Serial | 401> Retiro/Cargo | 472> Depósito/Abono | 545> Saldo`,
      row: `
        43 {date:dd} | 61 {text} | 335> {reference:8} | 401> $ {out} | 472> $ {in} | 565> $ {balance}
        335> {reference:5}`,
      textWidth: 220,
    },
    '43 CoDi: Operación procesada por CoDi®',
    {
      header: `
        43 Información SPEI´s Recibidos durante el periodo del {start} al {end}
        43 Fecha de | 100 Hora de | 150 Participante | 230 Nombre del | 400 Concepto | 565> Monto del
        43 Operación | 100 Operación | 150 Emisor | 230 Ordenante | 400 del pago | 565> pago`,
      row: '43 {date} | 100 {time}:00 | 150 BANORTE | 230 OTRA PERSONA | 400 {text} | 565> $ {in}',
      rows: 'received',
      textWidth: 100,
    },
    LEGAL_TEXT,
    TAX_RECEIPT,
  ],
};

export const SCOTIABANK_DEBIT: SampleLayout = {
  bank: 'scotiabank',
  accountType: 'debit',
  wording: {
    sent: 'SWEB TRANSF.INTERB SPEI\nBBVA MEXICO\n{concept}\n{digits:7}\nFECHA OPERACION: {date:dd MMM}\n{person}\n/{digits:18}',
    fee: 'COMISION MANEJO DE CUENTA',
    feeTax: 'IVA POR COMISIONES',
  },
  pageHeader: '584> PAGINA {page} DE {pageCount}\n440 Cuenta | 584> 0010412{last4}',
  pageFooter: '56 Scotiabank Inverlat, S.A., Institución de Banca Múltiple',
  body: [
    HOLDER,
    `400 Periodo | 584> {start:dd-MMM-yy}/{end:dd-MMM-yy}
     56 Resumen de Saldos | 340 Comportamiento de transacciones en tu cuenta
     56 Saldo inicial | 280> {$opening} | 360> 40,000.00
     56 (+) Depósitos | 280> {$sum:in}
     56 (+) Intereses recibidos (Tasa 0.00%) | 280> $0.00 | 360> 20,000.00
     56 (-) Retiros | 280> {$sum:out !fee !feeTax}
     56 (-) Comisiones cobradas | 280> {$sum:fee}
     56 (-) Impuestos | 280> {$sum:feeTax}
     56 (=) Saldo final de la cuenta | 280> {$closing} | 420> {$sum:in} | 500> {$sum:cash}
     56 (=) Saldo final cuenta + inversiones | 280> $71,000.00`,
    PROMOTION,
    {
      header: `
        56 Detalle de tus movimientos
        56 Fecha | 150 Concepto | 270 Origen / Referencia | 410^ Depósito | 487^ Retiro | 558^ Saldo`,
      row: '56 {date:dd MMM} | 92 {text} | 270 {reference:12} | 437> {$in} | 509> {$out} | 584> {$balance}',
      textWidth: 165,
    },
    '56 LAS TASAS DE INTERES ESTAN EXPRESADAS EN TERMINOS ANUALES SIMPLES',
    TAX_RECEIPT,
  ],
};
