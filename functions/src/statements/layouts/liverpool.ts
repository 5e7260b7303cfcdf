import type { Layout } from './layout';

export const liverpool: Layout = {
  bank: 'liverpool',
  bankName: 'Liverpool',
  issuer: /liverpoolpcsa|distribuidoraliverpool|elpuertodeliverpool/,
  brand: /\bliverpool\b/,
  ignoredTitles: /^resumendeplanes/,
  descriptionPrefix: /^\d{3}( |$)/,
};
