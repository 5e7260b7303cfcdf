import type { Layout } from './layout';

export const klar: Layout = {
  bank: 'klar',
  bankName: 'Klar',
  issuer: /klartechnologies|serviciosfinancierosalternativos/,
  brand: /\bklar\b/,
  clabePrefix: '661',
  ignoredTitles: /^rendimientosyretenciones/,
};
