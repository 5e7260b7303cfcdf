import { strings } from './strings';

export const groups = strings(
  {
    haveCode: 'Tengo un código',
    acceptAndJoin: 'Aceptar y unirme',
    unnamed: 'Sin nombre',
    ownName: '{{name}} (tú)',
    code: {
      title: 'Código de invitación',
      copy: 'Copiar código',
      copied: 'Código copiado',
      share: 'Enviar invitación',
      wrongLength: 'El código tiene {{length}} letras y números.',
    },
  },
  {
    haveCode: 'I have a code',
    acceptAndJoin: 'Agree and join',
    unnamed: 'No name',
    ownName: '{{name}} (you)',
    code: {
      title: 'Invite code',
      copy: 'Copy code',
      copied: 'Code copied',
      share: 'Send invitation',
      wrongLength: 'The code has {{length}} letters and digits.',
    },
  },
);
