import { privacyNotice } from './privacyNotice';
import { strings } from './strings';
import { terms } from './terms';

export const legal = strings(
  {
    privacy: privacyNotice.es,
    terms: terms.es,
    revised: 'Última actualización: {{date}}',
    operator: {
      title: 'Responsable y contacto',
      named: '{{name}}, con domicilio en {{address}}. Escríbenos a {{email}}.',
      inStore:
        'El responsable es quien publica Alcorte. Su nombre y sus datos de contacto están en la ficha de la app en App Store o Google Play.',
    },
  },
  {
    privacy: privacyNotice.en,
    terms: terms.en,
    revised: 'Last updated: {{date}}',
    operator: {
      title: 'Who is responsible',
      named: '{{name}}, at {{address}}. Write to us at {{email}}.',
      inStore:
        'Alcorte’s publisher is responsible. Their name and contact details are on the app’s page in the App Store or Google Play.',
    },
  },
);
