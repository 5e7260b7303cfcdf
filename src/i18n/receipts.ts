import { strings } from './strings';

export const receipts = strings(
  {
    title: 'Fotografiar ticket',
    take: 'Tomar foto',
    gallery: 'Elegir de la galería',
    torchOn: 'Encender la linterna',
    torchOff: 'Apagar la linterna',
    hint: 'Que se vean el nombre, la fecha y el total',
    ask: {
      title: 'Toma una foto de tu ticket',
      message: 'Leemos el comercio, la fecha y el total. Tú los revisas antes de guardar.',
      allow: 'Usar la cámara',
    },
    denied: {
      title: 'Sin acceso a la cámara',
      message:
        'La cámara se necesita para fotografiar tus tickets. Permítela en los ajustes del teléfono, o elige una foto que ya tengas.',
      settings: 'Abrir ajustes',
    },
    cameraFailed: {
      title: 'La cámara no responde',
      message:
        'Puede que otra app la esté usando. Intenta de nuevo, o elige una foto que ya tengas.',
    },
    pickFailed: 'No se pudo abrir esa foto. Prueba con otra.',
    retake: 'Repetir',
    read: 'Leer ticket',
    reading: 'Leyendo…',
    typeIn: 'Escribir los datos',
    failures: {
      'not-image': 'Ese archivo no es una foto que podamos abrir. Prueba con otra.',
      'too-large': 'La foto es demasiado grande. Tómala de nuevo.',
      unreadable: 'No encontramos el total ni la fecha. Repite la foto de cerca y con buena luz.',
    },
    review: {
      title: 'Revisa tu ticket',
      merchant: 'Comercio',
      total: 'Total',
      date: 'Fecha',
      category: 'Categoría',
      account: 'Pagado con',
      newAccount: 'Agregar una cuenta',
      incomplete: 'Lo que no pudimos leer quedó vacío. Complétalo con tu ticket.',
      alreadySaved:
        'Ya tienes un gasto por ese monto: {{description}}, {{date}}. Si es el mismo, no lo guardes dos veces.',
      attach: 'Agregar la foto a ese gasto',
      confirm: 'Confirmar',
      saved: 'Ticket guardado',
      savedWithoutPhoto: 'Gasto guardado, sin la foto',
      photoNotKept: 'Esta versión guarda el gasto, pero no la foto.',
      photoNotWritten:
        'No se pudo guardar la foto, así que no se guardó nada. Libera espacio e intenta de nuevo.',
    },
    photo: {
      label: 'Foto del ticket',
      enlarge: 'Ver el ticket completo',
      shrink: 'Reducir la foto',
      elsewhere: 'La foto del ticket está solo en el teléfono donde la tomaste.',
      failed: 'No se pudo abrir la foto del ticket.',
    },
  },
  {
    title: 'Snap receipt',
    take: 'Take photo',
    gallery: 'Choose from gallery',
    torchOn: 'Turn the flashlight on',
    torchOff: 'Turn the flashlight off',
    hint: 'Keep the name, the date and the total in view',
    ask: {
      title: 'Take a photo of your receipt',
      message: 'We read the merchant, the date and the total. You check them before saving.',
      allow: 'Use the camera',
    },
    denied: {
      title: 'No camera access',
      message:
        'The camera is needed to photograph your receipts. Allow it in your phone’s settings, or choose a photo that you already have.',
      settings: 'Open settings',
    },
    cameraFailed: {
      title: 'The camera isn’t responding',
      message: 'Another app may be using it. Try again, or choose a photo that you already have.',
    },
    pickFailed: 'That photo couldn’t be opened. Try another.',
    retake: 'Retake',
    read: 'Read receipt',
    reading: 'Reading…',
    typeIn: 'Type the details',
    failures: {
      'not-image': 'That file isn’t a photo that we can open. Try another.',
      'too-large': 'The photo is too large. Take it again.',
      unreadable: 'We found no total or date. Retake the photo up close and in good light.',
    },
    review: {
      title: 'Check your receipt',
      merchant: 'Merchant',
      total: 'Total',
      date: 'Date',
      category: 'Category',
      account: 'Paid with',
      newAccount: 'Add an account',
      incomplete: 'What we couldn’t read is left empty. Fill it in from your receipt.',
      alreadySaved:
        'You already have an expense of that amount: {{description}}, {{date}}. If it is the same one, don’t save it twice.',
      attach: 'Add the photo to that expense',
      confirm: 'Confirm',
      saved: 'Receipt saved',
      savedWithoutPhoto: 'Expense saved, without the photo',
      photoNotKept: 'This version saves the expense, but doesn’t keep the photo.',
      photoNotWritten:
        'The photo couldn’t be stored, so nothing was saved. Free up space and try again.',
    },
    photo: {
      label: 'Photo of the receipt',
      enlarge: 'Show the whole receipt',
      shrink: 'Shrink the photo',
      elsewhere: 'The receipt’s photo is only on the phone where you took it.',
      failed: 'The receipt’s photo couldn’t be opened.',
    },
  },
);
