import type { Layout } from './layout';

export const hsbc: Layout = {
  bank: 'hsbc',
  bankName: 'HSBC',
  issuer: /hsbcmexicosa/,
  brand: /\bhsbc\b/,
  clabePrefix: '021',
  ignoredTitles: /^informacion(spei|codi)/,
};
