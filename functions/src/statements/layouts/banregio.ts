import type { Layout } from './layout';

export const banregio: Layout = {
  bank: 'banregio',
  bankName: 'Banregio',
  issuer: /bancoregional(demonterrey)?sa/,
  brand: /banregio/,
  clabePrefix: '058',
  descriptionPrefix: /^(TRA|DOC|INT)( \d+-| |$)/,
};
