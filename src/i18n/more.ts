import { strings } from './strings';

export const more = strings(
  {
    sections: { money: 'Tu dinero', planning: 'Planea', together: 'En grupo', app: 'Tu app' },
    entries: {
      Imports: 'Estados de cuenta',
      Calendar: 'Calendario de pagos',
      Recurring: 'Cargos recurrentes',
      Insights: 'Consejos',
      Chat: 'Chat',
      Wealth: 'Patrimonio y metas',
      Tools: 'Simuladores',
      Taxes: 'Deducibles',
      Family: 'Familia',
      Challenges: 'Retos de ahorro',
      Categories: 'Categorías y reglas',
      Plans: 'Planes',
      Settings: 'Ajustes',
    },
  },
  {
    sections: {
      money: 'Your money',
      planning: 'Plan ahead',
      together: 'Together',
      app: 'Your app',
    },
    entries: {
      Imports: 'Statements',
      Calendar: 'Payment calendar',
      Recurring: 'Recurring charges',
      Insights: 'Insights',
      Chat: 'Chat',
      Wealth: 'Net worth and goals',
      Tools: 'Tools',
      Taxes: 'Tax report',
      Family: 'Family',
      Challenges: 'Savings challenges',
      Categories: 'Categories and rules',
      Plans: 'Plans',
      Settings: 'Settings',
    },
  },
);
