import type { SampleLayout } from '../layout';
import { HOLDER, LEGAL_TEXT, TAX_RECEIPT } from './boilerplate';

const ACCOUNT = `
  330 Periodo | 595> DEL {start} AL {end}
  330 Fecha de Corte | 595> {end}
  330 No. Cuenta CLABE | 595> 012 180 01520860000 7
  330 SUCURSAL : | 410 0417 CENTRO
  330 TELEFONO: | 410 5550000`;

const TOTALS = `
  16 Total de Movimientos
  16 TOTAL IMPORTE CARGOS | 260> {sum:out} | 320 TOTAL MOVIMIENTOS CARGOS | 595> {count:out}
  16 TOTAL IMPORTE ABONOS | 260> {sum:in} | 320 TOTAL MOVIMIENTOS ABONOS | 595> {count:in}`;

const CHART = `
  16 Cuadro resumen y gráfico de movimientos del período
  60 Concepto | 300> Cantidad | 390> Porcentaje | 430 Columna
  60 Saldo Inicial | 300> {opening} | 390> 35.29% | 440 A
  60 Depósitos / Abonos (+) | 300> {sum:in} | 390> 100.00% | 440 B
  60 Comisiones (-) | 300> {sum:fee} | 390> 0.00% | 440 C
  60 Intereses a favor (+) | 300> 0.00 | 390> 0.00% | 440 D
  60 Retiros efectivo (-) | 300> -{sum:cash} | 390> -4.10% | 440 E
  60 Otros cargos (-) | 300> -{sum:out !cash !fee} | 390> -61.75% | 440 F
  60 Saldo Final | 300> {closing} | 390> 69.44% | 440 G`;

export const BBVA_DEBIT: SampleLayout = {
  bank: 'bbva',
  accountType: 'debit',
  wording: {
    purchase: '{merchant}\nRFC: DEM 010101AB1 16:41 AUT: {digits:6}',
    sent: 'SPEI ENVIADO BANORTE\n{digits:7}{concept}\n00{digits:18}\nMBAN0100{digits:16}\n{person}',
    received: 'SPEI RECIBIDOSANTANDER\n{digits:7}{concept}\n00{digits:18}\n{person}',
    cash: 'RETIRO CAJERO AUTOMATICO\n{date:MMMdd} 18:02 BBVA 4410 FOLIO:{digits:4}',
  },
  pageHeader: `
    595> Estado de Cuenta
    595> Libretón Básico Cuenta Digital
    595> PAGINA {page} / {pageCount}
    330 No. de Cuenta | 595> 152086{last4}
    330 No. de Cliente | 595> B0417755`,
  pageFooter: `
    16 La GAT Real es el rendimiento que obtendría después de descontar la inflación estimada
    16 BBVA MEXICO, S.A., INSTITUCION DE BANCA MULTIPLE, GRUPO FINANCIERO BBVA MEXICO`,
  body: [
    ACCOUNT,
    HOLDER,
    `16 Información Financiera | 595> MONEDA NACIONAL
     16 Rendimiento | 320 Comportamiento
     16 Saldo Promedio | 300> 8,104.37 | 320 Saldo Anterior | 595> {opening}
     16 Días del Periodo | 300> 31 | 320 Depósitos / Abonos (+) | 480> {count:in} | 595> {sum:in}
     16 Tasa Bruta Anual | 200 % | 300> 0.000 | 320 Retiros / Cargos (-) | 480> {count:out} | 595> {sum:out}
     16 Intereses a Favor (+) | 300> 0.00 | 320 Saldo Final | 595> {closing}
     16 ISR Retenido (-) | 300> 0.00 | 320 Saldo Promedio Mínimo Mensual: | 595> 4,000.00
     16 Total Comisiones | 300> {sum:fee} | 320 Otros productos incluidos en el estado de cuenta (Inversiones)
     16 Cargos Objetados | 200 0 | 300> 0.00 | 320 Total de Apartados | 595> 01
     16 Abonos Objetados | 200 0 | 300> 0.00 | 320 Saldo Global | 595> $ 2,500.00`,
    {
      header: `
        16 Detalle de Movimientos Realizados
        34 FECHA | 520 SALDO
        16 OPER | 60 LIQ | 107 DESCRIPCION | 319 REFERENCIA | 417> CARGOS | 460> ABONOS | 523> OPERACION | 595> LIQUIDACION`,
      row: '16 {date:dd/MMM} | 60 {postedDate:dd/MMM} | 107 {text} | 417> {out} | 460> {in} | 523> {dayBalance} | 595> {dayBalance}',
      textWidth: 205,
      headerOnce: true,
    },
    TOTALS,
    `16 Estado de cuenta de Apartados Vigentes
     16 Folio | 107 Nombre Apartado | 417> Importe Apartado | 595> Importe Total
     16 01 | 107 Vacaciones | 417> 2,500.00 | 595> 2,500.00`,
    CHART,
    LEGAL_TEXT,
    TAX_RECEIPT,
  ],
};

export const BBVA_BUSINESS: SampleLayout = {
  ...BBVA_DEBIT,
  wording: {
    purchase: 'A15 {merchant}\nRFC: DEM 010101AB1 16:41 AUT: {digits:6} Ref. ******0417',
    sent: 'T17 SPEI ENVIADO BANORTE\n{digits:7}{concept} Ref. {digits:10} 072\n00{digits:18}\n{person}',
    received: 'N06 PAGO CUENTA DE TERCERO\nBNET {digits:10} {concept} Ref. {digits:10}',
    fee: 'S39 COMISION SERV BANCA INTERNET',
    feeTax: 'S40 IVA COM SERV BCA INTERNET\n16%',
  },
  pageHeader: `
    595> MAESTRA PYME BBVA
    595> PAGINA {page} / {pageCount}
    330 No. Cuenta | 595> 011086{last4}
    330 No. Cliente | 595> 41775500`,
  pageFooter: `
    10 Estimado Cliente,
    10 Su Estado de Cuenta ha sido modificado y ahora tiene más detalle de información.
    10 BBVA BANCOMER, S.A., INSTITUCION DE BANCA MULTIPLE, GRUPO FINANCIERO BBVA BANCOMER`,
  body: [
    ACCOUNT,
    HOLDER,
    `16 Rendimiento | 320 Comportamiento
     16 Saldo Promedio | 300> 8,104.37 | 320 Saldo de Liquidación Inicial | 595> 7,310.20
     16 Días del Periodo | 300> 31 | 320 Saldo de Operación Inicial | 595> {opening}
     16 Saldo Promedio Gravable | 300> 0.00 | 320 Depósitos / Abonos (+) | 480> {count:in} | 595> {sum:in}
     16 Intereses a Favor (+) | 300> 0.00 | 320 Retiros / Cargos (-) | 480> {count:out} | 595> {sum:out}
     16 Cheques pagados | 200 0 | 300> 0.00 | 320 Saldo Final (+) | 595> 19,044.81
     16 Total Comisiones | 300> {sum:fee} | 320 Saldo de Operación Final | 595> {closing}`,
    '10 Detalle de Movimientos Realizados',
    {
      header: `
        30 FECHA | 520 SALDO
        10 OPER | 53 LIQ | 86 COD. DESCRIPCIÓN | 230 REFERENCIA | 398> CARGOS | 457> ABONOS | 525> OPERACIÓN | 593> LIQUIDACIÓN`,
      row: '10 {date:dd/MMM} | 53 {postedDate:dd/MMM} | 86 {text} | 398>@2 {out} | 457>@2 {in} | 525>@2 {dayBalance} | 593>@2 {dayBalance:;19,044.81}',
      textWidth: 260,
    },
    TOTALS,
    CHART,
    TAX_RECEIPT,
  ],
};
