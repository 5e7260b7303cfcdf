import type { Layout } from './layout';

export const banbajio: Layout = {
  bank: 'banbajio',
  bankName: 'BanBajío',
  issuer: /bancodelbajio/,
  brand: /banbajio/,
  clabePrefix: '030',
};
