import type { Layout } from './layout';

export const liverpool: Layout = {
  bank: 'liverpool',
  bankName: 'Liverpool',
  issuer: /liverpoolpcsa|distribuidoraliverpool|elpuertodeliverpool/,
  brand: /\bliverpool\b/,
  descriptionPrefix: /^\d{3}( |$)/,
};
