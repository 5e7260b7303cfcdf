import { strings } from './strings';

export const welcome = strings(
  {
    explore: 'Explorar sin cuenta',
    slide: 'Página {{number}} de {{total}}',
    upload: {
      lead: 'Sube tu estado de cuenta',
      punch: 'y mira en qué se fue.',
      detail: 'Sin capturar gastos y sin darnos las claves de tu banco.',
      card: 'Estado de cuenta',
    },
    check: {
      lead: 'Cada movimiento,',
      punch: 'cuadrado al centavo.',
      detail: 'Comparamos lo que leemos con los totales de tu banco, y tú confirmas.',
      card: 'Cuadra al centavo',
      opening: 'Saldo inicial',
      rows: 'Movimientos',
      closing: 'Saldo final',
    },
    privacy: {
      lead: 'Tus finanzas',
      punch: 'son solo tuyas.',
      detail: 'Explora sin cuenta. Si creas una, tienes 30 días de Pro gratis.',
      card: 'Privado',
      noLogin: 'Sin conectar tu banco',
      noAds: 'Sin anuncios ni venta de datos',
      yours: 'Exporta o borra cuando quieras',
    },
  },
  {
    explore: 'Explore',
    slide: 'Page {{number}} of {{total}}',
    upload: {
      lead: 'Upload your statement',
      punch: 'and see where it went.',
      detail: 'No typing expenses, and no handing over your bank login.',
      card: 'Bank statement',
    },
    check: {
      lead: 'Every transaction,',
      punch: 'checked to the centavo.',
      detail: 'We compare what we read with your bank’s totals, and you confirm.',
      card: 'Matches to the centavo',
      opening: 'Opening balance',
      rows: 'Transactions',
      closing: 'Closing balance',
    },
    privacy: {
      lead: 'Your finances',
      punch: 'are yours alone.',
      detail: 'Explore with no account. Create one and get 30 days of Pro free.',
      card: 'Private',
      noLogin: 'No link to your bank',
      noAds: 'No ads, no data sold',
      yours: 'Export or delete at any time',
    },
  },
);
