import type { Layout } from './layout';

export const santander: Layout = {
  bank: 'santander',
  bankName: 'Santander',
  issuer: /bancosantander/,
  brand: /\bsantander\b/,
  clabePrefix: '014',
  accountShape: /^\d\d-\d{8}-\d$/,
};
