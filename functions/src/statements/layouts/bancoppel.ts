import type { Layout } from './layout';

export const bancoppel: Layout = {
  bank: 'bancoppel',
  bankName: 'BanCoppel',
  issuer: /bancoppelsa/,
  brand: /bancoppel/,
  clabePrefix: '137',
  isMonthFirst: true,
};
