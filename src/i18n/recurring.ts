import { strings } from './strings';

export const recurring = strings(
  {
    title: 'Cargos recurrentes',
    monthlyTotal: 'Lo que pagas al mes',
    perYear: '{{amount}} al año',
    otherCurrency: 'Además, {{monthly}} al mes ({{yearly}} al año)',
    cadences: { weekly: 'Semanal', monthly: 'Mensual', yearly: 'Anual' },
    sections: {
      suggested: 'Por confirmar',
      confirmed: 'Confirmados',
      lapsed: 'Ya no se cobran',
      dismissed: 'Descartados',
    },
    nextOn: '{{cadence}} · próximo: {{day}}',
    lastOn: '{{cadence}} · último: {{day}}',
    priceRose: 'Subió',
    priceRise: 'Subió de {{from}} a {{to}} el {{day}}.',
    yearlyCost: 'Costo al año',
    lastCharge: 'Último cargo',
    nextCharge: 'Próximo cargo esperado',
    seeCharges: 'Ver los {{total}} cargos',
    confirm: 'Confirmar',
    dismiss: 'Descartar',
    saved: {
      confirmed: 'Cargo recurrente confirmado',
      dismissed: 'Ya no lo contamos como recurrente',
    },
    empty: {
      title: 'Aún no vemos cargos recurrentes',
      message:
        'Aparecen cuando un comercio te cobra tres veces un monto parecido cada semana, mes o año. Sube tus últimos tres estados de cuenta.',
    },
  },
  {
    title: 'Recurring charges',
    monthlyTotal: 'What you pay a month',
    perYear: '{{amount}} a year',
    otherCurrency: 'Plus {{monthly}} a month ({{yearly}} a year)',
    cadences: { weekly: 'Weekly', monthly: 'Monthly', yearly: 'Yearly' },
    sections: {
      suggested: 'To confirm',
      confirmed: 'Confirmed',
      lapsed: 'No longer charged',
      dismissed: 'Dismissed',
    },
    nextOn: '{{cadence}} · next: {{day}}',
    lastOn: '{{cadence}} · last: {{day}}',
    priceRose: 'Went up',
    priceRise: 'Went up from {{from}} to {{to}} on {{day}}.',
    yearlyCost: 'Yearly cost',
    lastCharge: 'Last charge',
    nextCharge: 'Next expected charge',
    seeCharges: 'See the {{total}} charges',
    confirm: 'Confirm',
    dismiss: 'Dismiss',
    saved: {
      confirmed: 'Recurring charge confirmed',
      dismissed: 'No longer counted as recurring',
    },
    empty: {
      title: 'No recurring charges yet',
      message:
        'They appear once a merchant has charged you a similar amount three times, every week, month or year. Upload your last three statements.',
    },
  },
);
