import type { SampleLayout, TableLayout } from '../layout';
import { HOLDER, PROMOTION, TAX_RECEIPT } from './boilerplate';

const HORIZONTAL_SUMMARY = `
  30 Tarjeta de crédito terminación {last4} | 330 Periodo: {start:d mmm yyyy} al {end:d mmm yyyy}

  100^ Saldo anterior | 240^ Compras | 380^ Pagos | 520^ Saldo al corte
  100^ {$opening} | 240^ {$sum:out} | 380^ {$sum:in} | 520^ {$closing}

  100^ Pago mínimo | 240^ Fecha de pago | 380^ Tu línea de crédito
  100^ {$minimum} | 240^ {due:d mmm yyyy} | 380^ {$limit}`;

const createCardLayout = (...body: SampleLayout['body']): SampleLayout => ({
  bank: null,
  accountType: 'credit',
  wording: { foreign: '{merchant}' },
  pageFooter: '30 Tarjetas Ejemplo, SOFOM, E.N.R. | 580> Página {page} de {pageCount}',
  body: [HOLDER, HORIZONTAL_SUMMARY, ...body, PROMOTION, TAX_RECEIPT],
});

const UNSIGNED_TABLE: TableLayout = {
  header: '30 Fecha | 100 Descripción | 580> Monto',
  row: '30 {date:dd/MM} | 100 {text} | 580> {amount:$#;$#}',
  textWidth: 330,
};

export const SEPARATE_PAYMENTS_AND_CHARGES = createCardLayout(
  '30 Pagos y bonificaciones',
  { ...UNSIGNED_TABLE, rows: 'in' },
  '30 Compras y disposiciones',
  { ...UNSIGNED_TABLE, rows: 'out' },
);

export const NEGATIVE_PURCHASES = createCardLayout({
  header: '30 Fecha | 100 Movimiento | 580> Monto',
  row: '30 {date:d mmm} | 100 {text} | 580> {amount:-$#;+$#}',
  textWidth: 330,
  rowGap: 8,
  newestFirst: true,
});

export const FOREIGN_CURRENCY_COLUMNS: SampleLayout = {
  ...createCardLayout({
    header:
      '30 Fecha de registro | 115 Fecha de compra | 200 Comercio | 460 Moneda | 580> Monto origen | 670> Tipo de cambio | 760> Monto MXN',
    row: '30 {postedDate} | 115 {date} | 200 {text} | 460 {currency} | 580> {originalAmount} | 670> {rate} | 760> {amount:#;(#)}',
    textWidth: 240,
  }),
  pageSize: [792, 612],
};
