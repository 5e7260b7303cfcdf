import type { Layout } from './layout';

export const azteca: Layout = {
  bank: 'azteca',
  bankName: 'Banco Azteca',
  issuer: /bancoaztecasa/,
  brand: /banco azteca|guardadito/,
  clabePrefix: '127',
  ignoredTitles: /^movimientosdelmes|^cuantorecibideinteres|^comisionesqueaplicaron/,
};
