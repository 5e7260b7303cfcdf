import type { Layout } from './layout';

export const invex: Layout = {
  bank: 'invex',
  bankName: 'Invex',
  issuer: /bancoinvex|invexconsumo/,
  brand: /\binvex\b/,
  clabePrefix: '059',
};
