import type { Layout } from './layout';

export const banamex: Layout = {
  bank: 'banamex',
  bankName: 'Banamex',
  issuer: /banconacionaldemexico/,
  brand: /banamex|^estado de cuenta mensual$/,
  clabePrefix: '002',
  ignoredTitles: /^detalledepagos|^resumenpormediosdeacceso/,
};
