import { strings } from './strings';

export const imports = strings(
  {
    pick: {
      one: 'Elegir PDF',
      title: 'Tu estado de cuenta en PDF',
      guestHint: 'De débito o de crédito, hasta 10 MB.',
      memberHint: 'De débito o de crédito, hasta 10 MB. Puedes elegir varios a la vez.',
      change: 'Cambiar',
      another: 'Elegir otro PDF',
      failed: 'No pudimos abrir tus archivos. Intenta de nuevo.',
    },
    offline: 'Leemos el PDF en nuestro servidor. Conéctate para subirlo; no queda nada en espera.',
    account: {
      title: '¿A qué cuenta va?',
      new: 'Cuenta nueva',
      newDetail: 'La llenamos con los datos del PDF',
      detect: 'Detectar la cuenta',
      detectDetail: 'La buscamos por banco y dígitos, o la creamos',
      byHand: 'Crear una cuenta a mano',
    },
    steps: {
      progress: 'Avance de la lectura',
      uploaded: 'Subido',
      uploading: { title: 'Subiendo', detail: 'Viaja cifrado' },
      extracting: {
        title: 'Leyendo movimientos',
        detail: 'Los comparamos con los saldos del banco',
      },
      ready: { title: 'Listo para revisar', detail: 'Nada se guarda hasta que confirmes' },
      waiting: { title: 'En espera' },
    },
    reviewReady_one: 'Revisar {{count}}',
    reviewReady_other: 'Revisar los {{count}}',
    failed: 'No pudimos leer este estado de cuenta',
    failures: {
      password: 'El PDF tiene contraseña.',
      'wrong-password': 'Esa contraseña no abre el PDF. Revisa mayúsculas y números.',
      'not-pdf':
        'El archivo no es un PDF. Descarga el estado de cuenta en PDF desde la app de tu banco.',
      damaged: 'El archivo está dañado o incompleto. Descárgalo otra vez desde la app de tu banco.',
      'too-large':
        'El archivo pesa más de 10 MB o trae demasiados movimientos. Sube el PDF original de un solo mes.',
      'too-many-pages':
        'Tiene más de 200 páginas, o más de 30 escaneadas. Sube el PDF original de un solo mes.',
      'no-transactions':
        'No encontramos movimientos. Revisa que sea un estado de cuenta de un mes con movimientos.',
      interrupted:
        'La lectura se interrumpió antes de terminar. Revisa tu conexión e intenta de nuevo.',
      'not-opened': 'Tu teléfono no pudo abrir el archivo. Descárgalo y elígelo otra vez.',
      'not-kept':
        'No se pudo guardar el PDF en tu teléfono, así que no guardamos nada. Libera espacio e intenta de nuevo.',
    },
    password: {
      label: 'Contraseña del PDF',
      hint: 'No es la clave de tu banca en línea. Suele ser tu RFC o venir en el correo del banco. No la guardamos.',
      open_one: 'Abrir PDF',
      open_other: 'Abrir los {{count}} PDF',
    },
    help: {
      title: '¿Dónde está mi PDF?',
      app: 'En la app de tu banco',
      appDetail:
        'Abre tu cuenta o tarjeta, busca «Estados de cuenta» y guarda el mes en tu teléfono.',
      mail: 'En tu correo',
      mailDetail: 'Muchos bancos lo envían cada mes, unos días después de tu fecha de corte.',
    },
    unfinished: {
      title: 'Por terminar',
      ready_one: '{{count}} movimiento listo para revisar',
      ready_other: '{{count}} movimientos listos para revisar',
    },
    fileNotRemoved: 'No se pudo borrar el PDF de este teléfono.',
    history: {
      title: 'Estados de cuenta',
      emptyTitle: 'Aún no subes ninguno',
      empty: 'Sube un estado de cuenta y aquí verás qué meses tienes y cuáles te faltan.',
      complete: 'Al corriente',
      missing_one: 'Falta {{count}} mes',
      missing_other: 'Faltan {{count}} meses',
      monthCovered: '{{month}}: importado',
      monthMissing: '{{month}}: falta. Subir estado de cuenta',
      rows_one: '{{count}} movimiento',
      rows_other: '{{count}} movimientos',
      showAll: 'Ver los {{count}}',
      importedOn: 'Importado el {{day}}',
      fileHere: 'El PDF está guardado en este teléfono.',
      fileElsewhere: 'El PDF está en el teléfono desde el que lo subiste.',
      fileNotKept: 'El PDF no se guardó.',
      seeRows: 'Ver movimientos',
      undo: 'Deshacer importación',
      undoTitle: '¿Deshacer esta importación?',
      undoMessage_one:
        'Se borra {{count}} movimiento con los cambios que le hiciste, y el saldo deja de usar este estado de cuenta.',
      undoMessage_other:
        'Se borran {{count}} movimientos con los cambios que les hiciste, y el saldo deja de usar este estado de cuenta.',
      undone: 'Importación deshecha',
    },
    pairing: {
      paired:
        'Es el mismo dinero que {{amount}} en {{account}}, el {{day}}. No cuenta como gasto ni como ingreso.',
      undo: 'Separarlos',
      whichCard: '¿Qué tarjeta pagaste?',
      whichCardHint: 'Bajamos su deuda mientras llega su estado de cuenta.',
      otherCard: 'Otra, o no lo sé',
    },
  },
  {
    pick: {
      one: 'Choose PDF',
      title: 'Your statement as a PDF',
      guestHint: 'Debit or credit, up to 10 MB.',
      memberHint: 'Debit or credit, up to 10 MB. You can choose several at once.',
      change: 'Change',
      another: 'Choose another PDF',
      failed: 'Could not open your files. Try again.',
    },
    offline: 'The PDF is read on our server. Connect to upload it; nothing is queued.',
    account: {
      title: 'Which account is it for?',
      new: 'New account',
      newDetail: 'We fill it in from the PDF',
      detect: 'Detect the account',
      detectDetail: 'We find it by bank and digits, or create it',
      byHand: 'Create an account by hand',
    },
    steps: {
      progress: 'Reading progress',
      uploaded: 'Uploaded',
      uploading: { title: 'Uploading', detail: 'It travels encrypted' },
      extracting: {
        title: 'Extracting transactions',
        detail: 'We check them against the bank’s balances',
      },
      ready: { title: 'Ready to review', detail: 'Nothing is saved until you confirm' },
      waiting: { title: 'Waiting' },
    },
    reviewReady_one: 'Review {{count}}',
    reviewReady_other: 'Review all {{count}}',
    failed: 'Could not read this statement',
    failures: {
      password: 'The PDF has a password.',
      'wrong-password': 'That password does not open the PDF. Check capitals and digits.',
      'not-pdf': 'The file is not a PDF. Download the statement as a PDF from your bank’s app.',
      damaged: 'The file is damaged or incomplete. Download it again from your bank’s app.',
      'too-large':
        'The file is over 10 MB or holds too many transactions. Upload the original PDF of a single month.',
      'too-many-pages':
        'It has over 200 pages, or over 30 scanned ones. Upload the original PDF of a single month.',
      'no-transactions':
        'We found no transactions. Check that it is a statement for a month that had some.',
      interrupted: 'The reading stopped before it finished. Check your connection and try again.',
      'not-opened': 'Your phone could not open the file. Download it and choose it again.',
      'not-kept':
        'The PDF could not be saved on your phone, so nothing was saved. Free some space and try again.',
    },
    password: {
      label: 'PDF password',
      hint: 'This is not your bank login. It is often your RFC, or given in the bank’s e-mail. We never store it.',
      open_one: 'Open PDF',
      open_other: 'Open the {{count}} PDFs',
    },
    help: {
      title: 'Where is my PDF?',
      app: 'In your bank’s app',
      appDetail:
        'Open your account or card, look for “Estados de cuenta” and save the month to your phone.',
      mail: 'In your e-mail',
      mailDetail: 'Many banks send it each month, a few days after your closing date.',
    },
    unfinished: {
      title: 'To finish',
      ready_one: '{{count}} transaction ready to review',
      ready_other: '{{count}} transactions ready to review',
    },
    fileNotRemoved: 'The PDF could not be deleted from this phone.',
    history: {
      title: 'Statements',
      emptyTitle: 'None uploaded yet',
      empty: 'Upload a statement, and see here which months you have and which are missing.',
      complete: 'Up to date',
      missing_one: '{{count}} month missing',
      missing_other: '{{count}} months missing',
      monthCovered: '{{month}}: imported',
      monthMissing: '{{month}}: missing. Upload statement',
      rows_one: '{{count}} transaction',
      rows_other: '{{count}} transactions',
      showAll: 'Show all {{count}}',
      importedOn: 'Imported on {{day}}',
      fileHere: 'The PDF is kept on this phone.',
      fileElsewhere: 'The PDF is on the phone that you uploaded it from.',
      fileNotKept: 'The PDF was not kept.',
      seeRows: 'See transactions',
      undo: 'Undo import',
      undoTitle: 'Undo this import?',
      undoMessage_one:
        '{{count}} transaction is deleted with your edits to it, and the balance stops using this statement.',
      undoMessage_other:
        '{{count}} transactions are deleted with your edits to them, and the balance stops using this statement.',
      undone: 'Import undone',
    },
    pairing: {
      paired:
        'This is the same money as {{amount}} in {{account}}, on {{day}}. It counts as neither spending nor income.',
      undo: 'Unpair them',
      whichCard: 'Which card did you pay?',
      whichCardHint: 'We lower its debt until its statement arrives.',
      otherCard: 'Another, or not sure',
    },
  },
);
