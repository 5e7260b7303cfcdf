import { strings } from './strings';

/** Keep consistent with the code and with docs/privacy.md. A newline starts a paragraph. */
export const privacyNotice = strings(
  {
    title: 'Aviso de privacidad',
    summary:
      'Tus datos son tuyos. No los vendemos, no hay publicidad y nunca pedimos las claves de tu banco.',
    sections: {
      data: {
        title: 'Qué datos usamos',
        text: 'Datos financieros que subes o capturas: cuentas, sus últimos cuatro dígitos, saldos, movimientos con el texto del banco, presupuestos y metas.\nSi creas una cuenta: tu nombre, correo, plan, idioma, zona horaria y preferencias, tus mensajes del chat, los patrones y consejos que calculamos para ti y el identificador que tu teléfono usa para recibir notificaciones.\nPara aplicar los límites contamos tus lecturas, preguntas e intentos, y guardamos una huella de cada archivo, de la que no se puede obtener su contenido.\nNo recabamos identificadores de publicidad, ubicación ni contactos, y no usamos herramientas de analítica.',
      },
      purposes: {
        title: 'Para qué',
        text: 'Solo para darte el servicio: leer y clasificar tus movimientos, mostrarte tus finanzas, respaldarlas, avisarte y aplicar los límites de tu plan. Con Pro, también para responder tus preguntas y darte consejos.\nLo que la categorización aprende de tus movimientos solo se usa contigo. Te pedimos tu consentimiento antes de enviar tu primer archivo.',
      },
      guest: {
        title: 'Si no tienes cuenta',
        text: 'Tus datos están solo en tu teléfono, y nada se envía hasta que subes un archivo. Entonces el servidor guarda un identificador anónimo, cuántas lecturas llevas y la huella de cada archivo.',
      },
      files: {
        title: 'Tus PDF y fotos',
        text: 'Viajan cifrados a nuestro servidor, que los lee y los descarta. La contraseña de un PDF nunca se guarda. Si la app conserva una copia del archivo, está solo en tu teléfono.\nSi tienes cuenta, guardamos el nombre y la huella del PDF junto con sus movimientos. También guardamos lo que leímos de él hasta que lo confirmas o lo descartas.\nLa lectura y el chat funcionan en servidores que operamos nosotros. No enviamos tus datos a servicios de inteligencia artificial de terceros.',
      },
      recipients: {
        title: 'Quién más interviene',
        text: 'Google (Firebase) aloja por encargo nuestro tu acceso, tus datos y el servidor, que pueden estar fuera de México, y registra datos técnicos de cada conexión, como la dirección IP. Apple y Google entregan las notificaciones, cobran los planes y, si los eliges, confirman quién eres. Una notificación solo lleva montos o comercios si lo activas en Ajustes.\nTu familia ve tu nombre, hasta qué día llegan tus datos, los presupuestos que compartes y la suma de saldos, ingresos y gastos por categoría de todos. Si son dos, cada quien puede deducir los totales de la otra persona. Nunca ve tus movimientos, tu chat ni los nombres de tus cuentas.\nEn un reto, quien entra con el código ve tu nombre y cuánto llevas ahorrado.\nFuera de eso, solo entregamos datos cuando una autoridad lo exige conforme a la ley.',
      },
      rights: {
        title: 'Tus derechos ARCO',
        text: 'Acceso: exporta tus datos en Ajustes. Rectificación: edítalos en la app. Cancelación: elimina tu cuenta o borra tus datos en Ajustes; así también revocas tu consentimiento. Oposición: apaga los consejos y las notificaciones.\nTambién puedes ejercerlos escribiendo al responsable desde el correo de tu cuenta.',
      },
      retention: {
        title: 'Cuánto tiempo los guardamos',
        text: 'Hasta que los borres. Borrar un movimiento no lo quita de las respuestas del chat ni de los consejos que ya lo mencionan. Los conteos y las huellas con que aplicamos los límites se borran solos unos {{retentionDays}} días después de tu última lectura.\nEliminar tu cuenta borra tus registros del servidor y tu acceso, te saca de tu familia y tus retos, y borra lo que hay en tus teléfonos cuando abres la app con conexión. Cerrar sesión no borra tu cuenta.\nSi este aviso cambia, verás aquí la nueva versión con su fecha.',
      },
    },
  },
  {
    title: 'Privacy notice',
    summary:
      'Your data is yours. We don’t sell it, there are no ads, and we never ask for your bank login.',
    sections: {
      data: {
        title: 'What data we use',
        text: 'Financial data that you upload or type: accounts, their last four digits, balances, transactions with the bank’s text, budgets and goals.\nIf you create an account: your name, email, plan, language, time zone and preferences, your chat messages, the patterns and advice that we compute for you, and the identifier that your phone uses to receive notifications.\nTo apply limits, we count your readings, questions and attempts, and keep a fingerprint of each file, from which its content can’t be recovered.\nWe collect no advertising identifiers, location or contacts, and use no analytics tools.',
      },
      purposes: {
        title: 'What for',
        text: 'Only to provide the service: to read and categorize your transactions, show you your finances, back them up, notify you and apply your plan’s limits. With Pro, also to answer your questions and give you advice.\nWhat categorization learns from your transactions is used only for you. We ask for your consent before your first file is sent.',
      },
      guest: {
        title: 'Without an account',
        text: 'Your data is only on your phone, and nothing is sent until you upload a file. The server then keeps an anonymous identifier, your number of readings and each file’s fingerprint.',
      },
      files: {
        title: 'Your PDFs and photos',
        text: 'They travel encrypted to our server, which reads and discards them. A PDF’s password is never stored. If the app keeps a copy of the file, it is only on your phone.\nIf you have an account, we keep the PDF’s name and fingerprint with its transactions. We also keep what we read from it until you confirm or discard it.\nReading and chat run on servers that we operate. We send your data to no third-party artificial intelligence service.',
      },
      recipients: {
        title: 'Who else is involved',
        text: 'Google (Firebase) hosts your login, your data and the server on our behalf, possibly outside Mexico, and logs technical data about each connection, such as the IP address. Apple and Google deliver notifications, charge for plans and, if you choose them, confirm who you are. A notification names amounts or merchants only if you turn that on in Settings.\nYour family sees your name, the day up to which your data goes, the budgets that you share, and the sum of everyone’s balances, income and spending by category. In a family of two, each can work out the other’s totals. They never see your transactions, chat or account names.\nIn a challenge, anyone who joins with the code sees your name and how much you have saved.\nBeyond that, we hand over data only when an authority lawfully requires it.',
      },
      rights: {
        title: 'Your rights (ARCO)',
        text: 'Access: export your data in Settings. Rectification: edit it in the app. Cancellation: delete your account or erase your data in Settings, which also withdraws your consent. Objection: turn off advice and notifications.\nYou can also exercise them by writing to us from your account’s email address.',
      },
      retention: {
        title: 'How long we keep it',
        text: 'Until you delete it. Deleting a transaction does not remove it from chat answers or advice that already mention it. The counts and fingerprints that apply your limits are deleted automatically about {{retentionDays}} days after your last reading.\nDeleting your account removes your records from the server and your login, takes you out of your family and challenges, and clears your phones when you open the app online. Signing out does not delete your account.\nIf this notice changes, you will see the new version here with its date.',
      },
    },
  },
);
