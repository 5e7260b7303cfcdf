import type { Layout } from './layout';

export const rappicard: Layout = {
  bank: 'rappicard',
  bankName: 'RappiCard',
  issuer: /tarjetasdelfuturo/,
  brand: /rappicard/,
  parentBank: 'banorte',
};
