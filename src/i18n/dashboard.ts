import { strings } from './strings';

export const dashboard = strings(
  {
    balance: 'Saldo total',
    balanceAsOf: 'Saldo total al {{day}}',
    balanceIn: 'Saldo aparte en {{currency}}',
    balanceMeaning:
      'Es lo que tienes menos lo que debes, con el dato más reciente de cada cuenta. No cambia con el mes que estés viendo.',
    income: 'Ingresos',
    spending: 'Gastos',
    refunds: 'Reembolsos',
    refundsMeaning: 'Los reembolsos no se restan de tus gastos ni cuentan como ingreso.',
    ofMonth: '{{figure}} de {{month}}',
    whereItWent: 'En qué se fue',
    seeAll: 'Ver todo',
    currency: 'Moneda',
    noSpending: 'No hay gastos registrados en {{month}}.',
    noSpendingTitle: 'Aún no hay gastos',
    uploadMonth: 'Subir el PDF de {{month}}',
    dataThrough: 'Tus datos llegan al {{day}}.',
    statementGaps: 'Faltan movimientos de {{accounts}}.',
    untrackedCard:
      'Pagaste {{amount}} a una tarjeta cuyas compras no vemos. Sube su estado de cuenta para contarlas en tus gastos.',
    debtOnly:
      'Tu saldo solo incluye lo que debes. Agrega tu cuenta de débito para ver lo que tienes y tus ingresos.',
    uploadDebit: 'Subir el de débito',
    uploadCard: 'Subir el de la tarjeta',
    empty: {
      title: 'Mira en qué se fue tu dinero',
      message:
        'Sube el PDF de tu estado de cuenta. Lo ordenamos por categoría y lo cuadramos al centavo con tu banco.',
      action: 'Subir mi primer PDF',
      byHand: 'Prefiero anotar un gasto',
      promise: 'Nunca te pedimos las claves de tu banco.',
    },
  },
  {
    balance: 'Total balance',
    balanceAsOf: 'Total balance as of {{day}}',
    balanceIn: 'Separate {{currency}} balance',
    balanceMeaning:
      'It is what you have minus what you owe, from each account’s latest figure. It does not change with the month you are viewing.',
    income: 'Income',
    spending: 'Spending',
    refunds: 'Refunds',
    refundsMeaning: 'Refunds aren’t subtracted from your spending or counted as income.',
    ofMonth: '{{figure}} in {{month}}',
    whereItWent: 'Where it went',
    seeAll: 'See all',
    currency: 'Currency',
    noSpending: 'No spending is recorded in {{month}}.',
    noSpendingTitle: 'No spending yet',
    uploadMonth: 'Upload the PDF for {{month}}',
    dataThrough: 'Your data goes up to {{day}}.',
    statementGaps: 'Transactions are missing from {{accounts}}.',
    untrackedCard:
      'You paid {{amount}} to a card whose purchases we can’t see. Upload its statement to count them in your spending.',
    debtOnly:
      'Your balance includes only what you owe. Add your debit account to see what you have and your income.',
    uploadDebit: 'Upload the debit statement',
    uploadCard: 'Upload the card’s statement',
    empty: {
      title: 'See where your money went',
      message:
        'Upload your statement PDF. We sort it by category and check it against your bank to the centavo.',
      action: 'Upload my first PDF',
      byHand: 'I’d rather log an expense',
      promise: 'We never ask for your bank login.',
    },
  },
);
