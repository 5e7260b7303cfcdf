import type { Layout } from './layout';

export const plata: Layout = {
  bank: 'plata',
  bankName: 'Plata',
  issuer: /bancoplata|tecnologiasdiffiere/,
  brand: /plata ?card|(tarjeta|credito) plata$/,
};
