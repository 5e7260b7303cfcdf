import type { Layout } from './layout';

export const amex: Layout = {
  bank: 'amex',
  bankName: 'American Express',
  issuer: /americanexpress(company|commx|bank)/,
  brand: /american express/,
};
