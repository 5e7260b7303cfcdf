import type { Layout } from './layout';

export const banorte: Layout = {
  bank: 'banorte',
  bankName: 'Banorte',
  issuer: /bancomercantildelnorte/,
  brand: /\bbanorte\b/,
  clabePrefix: '072',
};
