import type { Layout } from './layout';

export const nu: Layout = {
  bank: 'nu',
  bankName: 'Nu',
  issuer: /numexicofinanciera|nubanksa/,
  brand: /\b(cuenta|credito) nu\b/,
  clabePrefix: '638',
  ignoredTitles: /^detalledemovimientosdetus?(cajitas|dineroderespaldo)/,
  internalMoves:
    /cajita|dinero de respaldo|congelaste|descongelamos|limite de credito con garantia/,
  descriptionPrefix:
    /^(Restaurante|Supermercado|Transporte|Servicio|Ropa|Electrónicos|Salud|Educación|Hogar|Ocio|Viajes?|Otros|Ajuste)$/,
};
