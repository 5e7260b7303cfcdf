import type { SampleLayout } from '../layout';
import { HOLDER, LEGAL_TEXT, TAX_RECEIPT } from './boilerplate';

export const SANTANDER_DEBIT: SampleLayout = {
  bank: 'santander',
  accountType: 'debit',
  wording: {
    purchase: 'CONSUMO LOCAL AJENO TERMINACION 0417 {date:ddMMMyy}\nDEM 010101AB1 {merchant}',
    sent: 'PAGO TRANSFERENCIA SPEI HORA 11:20:05\nENVIADO A BBVA MEXICO\nA LA CUENTA {digits:18}\nAL CLIENTE {person} (1)\n(1) DATO NO VERIFICADO POR ESTA INSTITUCION\nCLAVE DE RASTREO 40014BMOV{digits:12}\nREF {digits:7}\nCONCEPTO {concept}',
    received:
      'ABONO TRANSFERENCIA SPEI HORA 09:00:00\nRECIBIDO DE BBVA MEXICO\nDE LA CUENTA {digits:18}\nDEL CLIENTE {person}\nCLAVE DE RASTREO MBAN{digits:20}\nREF {digits:7}\nCONCEPTO {concept}\nRFC XAXX010101000',
    cash: 'DISP ATM PROPIO TARJ DEB X90417 TERMINACION 0417',
  },
  pageHeader: `
    580> ESTADO DE CUENTA
    33 PERSONA DE EJEMPLO | 380 CODIGO DE CLIENTE NO. 41775500
    380 PERIODO | 580> DEL {start:dd-MMM-yyyy} AL {end:dd-MMM-yyyy}`,
  pageFooter:
    '33 Banco Santander México, S.A., Institución de Banca Múltiple | 580> Página {page} de {pageCount}.',
  body: [
    HOLDER,
    `380 CORTE AL | 580> {end:dd-MMM-yyyy}
     33 Resumen informativo.
     300^ MES ANTERIOR | 480^ MES ACTUAL
     33 SUPER NOMINA | 130 56-71230417-5 | 300> {opening} | 360> 88.10% | 480> {closing} | 560> 90.02%
     33 DINERO CRECIENTE | 130 66-71230000-1 | 300> 3,000.00 | 360> 11.90% | 480> 3,004.10 | 560> 9.98%`,
    `33 Cuenta de cheques.
     33 SUPER NOMINA | 130 56-71230417-5 | 320 CUENTA CLABE: 014180567100000009
     33 Saldo promedio | 280> 8,104.37 | 320 Saldo inicial | 580> {opening}
     33 Tasa bruta de interés anual | 280> 0.0000% | 320 + Depósitos | 580> {sum:in}
     33 Días del periodo | 280> 31 | 320 - Retiros | 580> {sum:out}
     33 Saldo promedio mínimo | 280> 3,000.00 | 320 = Saldo final | 580> {closing}
     60 Otros cargos | 200 Saldo inicial | 340 Depósitos
     60 {$sum:out !cash} | 200 {$opening} | 340 {$sum:in}`,
    `33 Dinero Creciente Santander.
     33 INVERSION CRECIENTE | 150 66-71230000-1
     33 Saldo promedio | 280> 3,000.00 | 320 Saldo inicial | 580> 3,000.00
     320 + Depósitos | 580> 4.10
     320 - Retiros | 580> 0.00
     320 = Saldo final | 580> 3,004.10`,
    `33 Detalle de movimientos cuenta de cheques.
     33 SUPER NOMINA 56-71230417-5 | 330 SALDO FINAL DEL PERIODO ANTERIOR: | 580> {$opening}`,
    {
      header: '33 FECHA | 86 FOLIO | 200 DESCRIPCION | 420> DEPOSITO | 485> RETIRO | 560> SALDO',
      row: '31 {date:dd-MMM-yyyy} | 84 {reference} | 118 {text} | 428> {in} | 496> {out} | 580> {balance}',
      textWidth: 250,
    },
    `118 TOTAL | 428> {sum:in} | 496> {sum:out}
     118 SALDO FINAL DEL PERIODO: | 580> {$closing}`,
    `33 Detalles de movimientos Dinero Creciente Santander.
     33 INVERSION CRECIENTE 66-71230000-1 | 330 SALDO FINAL DEL PERIODO ANTERIOR: | 580> $3,000.00
     33 FECHA | 86 FOLIO | 200 DESCRIPCION | 420> DEPOSITO | 485> RETIRO | 560> SALDO
     31 {end:dd-MMM-yyyy} | 84 0000000 | 118 ABONO DE INTERESES | 428> 4.10 | 580> 3,004.10
     118 TOTAL | 428> 4.10 | 496> 0.00
     118 SALDO FINAL DEL PERIODO: | 580> $3,004.10`,
    LEGAL_TEXT,
    TAX_RECEIPT,
  ],
};

export const SANTANDER_OLD_DEBIT: SampleLayout = {
  ...SANTANDER_DEBIT,
  calendarMonth: true,
  pageHeader: `
    574> ESTADO DE CUENTA INTEGRAL
    18 PERSONA DE EJEMPLO | 360 CODIGO DE CLIENTE NO. 41775500
    360 PERIODO : {start:dd} AL {end:dd DE MMMM DE yyyy}
    360 HOJA {page} DE {pageCount}`,
  pageFooter: '18 BANCO SANTANDER MEXICO S.A., INSTITUCION DE BANCA MULTIPLE | 574> P-P 4500671',
  body: [
    HOLDER,
    `360 CORTE AL {end}
     18 CUENTA SANTANDER PYME 65-50120417-5 | 320 MONEDA : MONEDA NACIONAL
     18 SALDO PROMEDIO | 280> 8,104.37 | 320 SALDO INICIAL | 574> {opening}
     18 COMISIONES COBRADAS | 280> 0.00 | 320 + DEPOSITOS | 574> {sum:in}
     18 I V A | 280> 0.00 | 320 - RETIROS | 574> {sum:out}
     18 DIAS DEL PERIODO | 280> 31 | 320 = SALDO ACTUAL | 574> {closing}`,
    '18 DETALLE DE MOVIMIENTOS CUENTA DE CHEQUES',
    {
      header:
        '18 F E C H A | 70 FOLIO | 106 DESCRIPCION | 412> DEPOSITOS | 493> RETIROS | 574> SALDO',
      beforeRows:
        '16 {previousEnd:dd-MMM-yyyy} | 106 SALDO FINAL DEL PERIODO ANTERIOR | 574> {opening}',
      row: '16 {date:dd-MMM-yyyy} | 70 {reference} | 106 {text} | 412> {in} | 493> {out} | 574> {balance}',
      textWidth: 250,
    },
    '106 T O T A L | 412> {sum:in} | 493> {sum:out} | 574> {closing}',
    '18 INFORMACION FISCAL',
    TAX_RECEIPT,
  ],
};
