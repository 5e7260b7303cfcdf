import { strings } from './strings';

export const sync = strings(
  {
    downloading: 'Descargando tu historial. Las cifras pueden cambiar.',
    downloadPaused: 'Falta descargar parte de tu historial. Seguiremos cuando haya conexión.',
    sending_one: 'Enviando 1 cambio',
    sending_other: 'Enviando {{count}} cambios',
    waiting_one: '1 cambio se enviará cuando haya conexión',
    waiting_other: '{{count}} cambios se enviarán cuando haya conexión',
    refused_one: '1 cambio no se pudo guardar en tu cuenta',
    refused_other: '{{count}} cambios no se pudieron guardar en tu cuenta',
    refusedTitle: 'Cambios sin guardar',
    refusedDetail:
      'El servidor no los aceptó, así que solo están en este teléfono. Todo lo demás se sigue respaldando.',
    discard: 'Descartar',
    discardTitle_one: '¿Descartar 1 cambio?',
    discardTitle_other: '¿Descartar {{count}} cambios?',
    discardMessage: 'Este teléfono vuelve a lo que hay en tu cuenta. No se puede deshacer.',
    outdated:
      'Actualiza Alcorte: esta versión no puede mostrar algunos de tus datos, y las cifras pueden estar incompletas.',
  },
  {
    downloading: 'Downloading your history. Figures may change.',
    downloadPaused:
      'Part of your history hasn’t downloaded yet. We’ll continue when you’re back online.',
    sending_one: 'Sending 1 change',
    sending_other: 'Sending {{count}} changes',
    waiting_one: '1 change will be sent when there’s a connection',
    waiting_other: '{{count}} changes will be sent when there’s a connection',
    refused_one: '1 change could not be saved to your account',
    refused_other: '{{count}} changes could not be saved to your account',
    refusedTitle: 'Unsaved changes',
    refusedDetail:
      'The server didn’t accept them, so they are only on this phone. Everything else is still backed up.',
    discard: 'Discard',
    discardTitle_one: 'Discard 1 change?',
    discardTitle_other: 'Discard {{count}} changes?',
    discardMessage: 'This phone goes back to what your account has. This can’t be undone.',
    outdated:
      'Update Alcorte: this version can’t show some of your data, so figures may be incomplete.',
  },
);
