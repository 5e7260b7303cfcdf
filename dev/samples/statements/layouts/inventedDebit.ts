import type { SampleLayout } from '../layout';
import { HOLDER, LEGAL_TEXT, PROMOTION } from './boilerplate';

const COVER = `
  30 Periodo: {start} al {end} | 330 Número de cuenta: 0041200{last4}
  30 Saldo inicial | 300> {$opening}
  30 Saldo final | 300> {$closing}`;

const createAccountLayout = (...body: SampleLayout['body']): SampleLayout => ({
  bank: null,
  accountType: 'debit',
  pageFooter: '30 Financiera Ejemplo, S.F.P. | 580> Página {page} de {pageCount}',
  body: [HOLDER, COVER, ...body, PROMOTION, LEGAL_TEXT],
});

export const CREDIT_AND_DEBIT_SUFFIXES = createAccountLayout({
  header: '30 FECHA | 100 TRANSACCION | 470> IMPORTE | 570> SALDO',
  row: '30 {date:dd.MM.yyyy} | 100 {text} | 485> {amount:# DB;# CR} | 585> {balance} CR',
  textWidth: 290,
});

export const DASHES_IN_EMPTY_CELLS = createAccountLayout({
  header: '30 Fecha | 90 Concepto | 385^ Depósitos | 465^ Retiros | 545^ Saldo',
  row: '30 {date:dd-mmm-yy} | 90 {text} | 350 $ | 420> {amount:-;#} | 430 $ | 500> {amount:#;-} | 510 $ | 580> {balance}',
  textWidth: 250,
});

export const DATES_AS_HEADINGS = createAccountLayout({
  header: '30 Detalle | 580> Monto',
  beforeDay: '30 {date:Eeee d de mmmm} | 580> Saldo: {$balance}',
  row: '45 {text} | 580> {amount:-$#;+$#}',
  textWidth: 330,
  rowGap: 6,
  newestFirst: true,
});

export const DATE_UNDER_THE_MERCHANT = createAccountLayout({
  header: '30 Movimientos',
  row: '30 {text} | 580> {amount:-$#;+$#}\n30 {date:d mmm yyyy}, {time}',
  textWidth: 430,
  rowGap: 10,
  newestFirst: true,
});

export const DATE_AFTER_THE_DESCRIPTION = createAccountLayout({
  header: '30 Descripción | 330 Fecha | 490> Monto | 580> Saldo',
  row: '30 {text} | 330 {date:dd Mmm yyyy} | 490> {amount:($#);$#} | 580> {$balance}',
  textWidth: 280,
  rowGap: 6,
});

export const TIMESTAMPS_AND_STATUS = createAccountLayout({
  header: '30 ID | 95 Fecha y hora | 195 Descripción | 390 Estatus | 500> Monto | 580> Saldo',
  row: '30 TX{reference:9} | 95 {date:yyyy-MM-dd}T{time}:00 | 195 {text} | 390 Completada | 500> {amount} | 580> {balance}',
  textWidth: 180,
  newestFirst: true,
});

export const CARRIED_FORWARD_BALANCES = createAccountLayout({
  header: '30 Fecha | 90 Póliza | 140 Movimiento | 420> Debe | 500> Haber | 580> Saldo',
  row: '30 {dateOncePerDay:dd/MM} | 90 {reference:6} | 140 {text} | 420> {amount:#;0.00} | 500> {amount:0.00;#} | 580> {dayBalance}',
  beforePageBreak: '140 Suma y sigue | 580> {balance}',
  afterPageBreak: '140 Viene de la hoja anterior | 580> {balance}',
  textWidth: 210,
});

export const PENDING_ROWS_AND_A_TYPE_COLUMN = createAccountLayout(
  `30 Movimientos pendientes
   30 Fecha | 100 Tipo | 160 Descripción | 580> Monto (MXN)
   30 {end} | 100 Cargo | 160 HOTEL RETENCION | 580> 1,200.00`,
  '30 Movimientos aplicados',
  {
    header: '30 Fecha | 100 Tipo | 160 Descripción | 580> Monto (MXN)',
    row: '30 {date} | 100 {amount:Cargo;Abono} | 160 {text} | 580> {amount:#;#}',
    textWidth: 150,
    rowGap: 6,
    alignment: 'middle',
  },
);

export const POSTING_DATE_FIRST = createAccountLayout({
  header: '30 Liquidación | 100 Operación | 170 Concepto | 580> Importe',
  row: '30 {postedDate} | 100 {date} | 170 {text} | 580> {amount:#;-#}',
  textWidth: 300,
});

export const OPERATION_DATE_AFTER_THE_DESCRIPTION = createAccountLayout({
  header: '30 Fecha de cargo | 110 Concepto | 380 Fecha de operación | 580> Importe',
  row: '30 {postedDate} | 110 {text} | 380 {date} | 580> {amount}',
  textWidth: 250,
});

export const DATES_IN_THE_PAGE_MARGINS: SampleLayout = {
  ...createAccountLayout({
    header: '30 FECHA | 110 CONCEPTO | 480> DEPÓSITO | 580> RETIRO',
    row: '30 {dateOncePerDay} | 110 {text} | 480> {in} | 580> {out}',
    textWidth: 220,
    rowGap: 6,
    headerOnce: true,
  }),
  pageHeader: '30 {start} al {end} | 300 Saldo final {$closing}',
  pageFooter: '30 {end} | 300 Financiera Ejemplo, S.F.P. | 580> Folio 88{page}1',
};
