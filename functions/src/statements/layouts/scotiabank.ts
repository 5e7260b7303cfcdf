import type { Layout } from './layout';

export const scotiabank: Layout = {
  bank: 'scotiabank',
  bankName: 'Scotiabank',
  issuer: /scotiabankinverlat/,
  brand: /\bscotia/,
  clabePrefix: '044',
};
