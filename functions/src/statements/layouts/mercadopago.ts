import type { Layout } from './layout';

export const mercadopago: Layout = {
  bank: 'mercadopago',
  bankName: 'Mercado Pago',
  issuer: /mercadolending|mercadolibresadecvinstitucion|^estadodesaldosymovimientos/,
  brand: /mercado pago/,
  clabePrefix: '722',
  instalmentsKeepPurchaseDate: true,
};
