import type { Layout } from './layout';

export const afirme: Layout = {
  bank: 'afirme',
  bankName: 'Afirme',
  issuer: /bancaafirme/,
  brand: /\bafirme\b/,
  clabePrefix: '062',
};
