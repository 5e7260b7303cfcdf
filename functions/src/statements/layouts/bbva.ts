import type { Layout } from './layout';

export const bbva: Layout = {
  bank: 'bbva',
  bankName: 'BBVA',
  issuer: /bbva(mexico|bancomer)sa/,
  brand: /\bbbva\b/,
  clabePrefix: '012',
  ignoredTitles: /^estadodecuentadeapartados|^movimientosdeperiodosanteriores|^comisiones$/,
  descriptionPrefix: /^[A-Z][A-Z\d]\d( |$)/,
};
