import { banregio } from './banregio';
import type { Layout } from './layout';

export const hey: Layout = {
  bank: 'hey',
  bankName: 'Hey Banco',
  issuer: /heybanco/,
  brand: /\bhey\b/,
  clabePrefix: '167',
  parentBank: 'banregio',
  descriptionPrefix: banregio.descriptionPrefix,
};
