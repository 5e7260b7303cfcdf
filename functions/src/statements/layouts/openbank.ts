import type { Layout } from './layout';

export const openbank: Layout = {
  bank: 'openbank',
  bankName: 'Openbank',
  issuer: /openbankmexico/,
  brand: /openbank/,
  clabePrefix: '169',
  parentBank: 'santander',
};
