import type { Layout } from './layout';

export const stori: Layout = {
  bank: 'stori',
  bankName: 'Stori',
  issuer: /storimexico/,
  brand: /\bstori\b/,
};
