import type { Layout } from './layout';

export const inbursa: Layout = {
  bank: 'inbursa',
  bankName: 'Inbursa',
  issuer: /bancoinbursa|clienteinbursa/,
  brand: /inbursa/,
  clabePrefix: '036',
};
