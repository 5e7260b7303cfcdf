import { strings } from './strings';

export const plans = strings(
  {
    title: 'Planes',
    tiers: { guest: 'Invitado', free: 'Gratis', plus: 'Plus', pro: 'Pro', family: 'Familiar' },
    trial: 'Prueba Pro',
    daysLeft_one: 'Queda {{count}} día',
    daysLeft_other: 'Quedan {{count}} días',
    notNow: 'Ahora no',
    signUp: 'Crear cuenta gratis',
    status: {
      guest: 'Tus datos están solo en este teléfono.',
      free: 'Sin costo y sin fecha de vencimiento.',
      trial: 'El {{date}} pasas a {{tier}} con todos tus datos. La prueba no genera cobros.',
      paid: 'Vigente hasta el {{date}}.',
      family: 'Incluido en el plan de tu familia.',
    },
    usage: {
      title: 'Lecturas de este mes',
      guestTitle: 'Tus lecturas de invitado',
      statements: 'Estados de cuenta',
      receipts: 'Tickets',
      count: '{{used}} de {{allowed}}',
      rule: 'Solo cuentan las que salen bien. Leer el mismo archivo hasta {{reads}} veces cuenta como una.',
    },
    left: {
      statements_zero: 'Ya usaste los estados de cuenta de este mes. Se renuevan el día 1.',
      statements_one: 'Te queda {{count}} estado de cuenta este mes.',
      statements_other: 'Te quedan {{count}} estados de cuenta este mes.',
      receipts_zero: 'Ya usaste los tickets de este mes. Se renuevan el día 1.',
      receipts_one: 'Te queda {{count}} ticket este mes.',
      receipts_other: 'Te quedan {{count}} tickets este mes.',
    },
    guestLeft: {
      statements_zero: 'Ya leímos tu estado de cuenta de invitado. Crea una cuenta para subir más.',
      statements_one: 'Sin cuenta puedes subir {{count}} estado de cuenta.',
      statements_other: 'Sin cuenta puedes subir {{count}} estados de cuenta.',
      receipts_zero: 'Ya leímos tus tickets de invitado. Crea una cuenta para leer más.',
      receipts_one: 'Sin cuenta te queda {{count}} ticket por leer.',
      receipts_other: 'Sin cuenta te quedan {{count}} tickets por leer.',
    },
    upgrade: {
      guestTitle: 'Crea tu cuenta para seguir',
      guest:
        'Con una cuenta gratis conservas lo que ya tienes, subes {{statements}} estados de cuenta al mes y estrenas {{days}} días de Pro, sin tarjeta.',
      allowanceTitle: '¿Necesitas más lecturas?',
      allowance: 'Las tuyas se renuevan el día 1. Con un plan mayor puedes seguir hoy.',
      proTitle: 'Conoce Pro',
      pro: 'Incluye categorización inteligente, patrones de gasto, chat sobre tus finanzas y consejos.',
      familyTitle: 'Conoce el plan Familiar',
      family: 'Da Pro a 6 personas, con vista del hogar y presupuestos compartidos.',
    },
    consent: {
      statements: {
        title: '¿Enviar tu estado de cuenta?',
        sent: 'El PDF viaja cifrado al servidor de Alcorte, que lee tus movimientos y descarta el archivo.',
      },
      receipts: {
        title: '¿Enviar la foto de tu ticket?',
        sent: 'La foto viaja cifrada al servidor de Alcorte, que lee comercio, fecha y total y la descarta.',
      },
      guest:
        'Lo leído se guarda solo en este teléfono. El servidor conserva un conteo y una huella del archivo, de la que no se puede obtener su contenido.',
      member: 'Lo leído se guarda en tu cuenta.',
      promise:
        'No vendemos tus datos. Al enviar, aceptas que usemos estos datos financieros para mostrarte tus finanzas.',
      agree: 'Aceptar y enviar',
    },
    keep: {
      title: 'Conserva tus datos',
      dismiss: 'Ocultar este aviso',
      rows_zero:
        'Con una cuenta gratis, lo que registres queda respaldado y estrenas {{days}} días de Pro.',
      rows_one:
        'Tu movimiento está solo en este teléfono. Con una cuenta gratis lo conservas y estrenas {{days}} días de Pro.',
      rows_other:
        'Tus {{count}} movimientos están solo en este teléfono. Con una cuenta gratis los conservas, con tus presupuestos y metas, y estrenas {{days}} días de Pro.',
    },
    profile: { unnamed: 'Tu perfil' },
    compare: 'Compara los planes',
    current: 'Tu plan',
    onTrial: 'En prueba',
    pitch: {
      free: 'Para saber a dónde se va tu dinero',
      plus: 'Para quien tiene muchas cuentas',
      pro: 'Con inteligencia artificial',
      family: 'Pro para toda la casa',
    },
    perMonth: { statements: 'estados de cuenta al mes', receipts: 'tickets al mes' },
    features: {
      reading: 'Lectura comprobada al centavo',
      planning: 'Presupuestos, calendario, metas y retos',
      backup: 'Respaldo en todos tus teléfonos',
      allOfFree: 'Todo lo de Gratis, con más lecturas',
      allOfPlus: 'Todo lo de Plus',
      smart: 'Categorización inteligente que aprende de ti',
      patterns: 'Detección de patrones de gasto',
      chat: 'Chat sobre tus propias finanzas',
      advice: 'Hasta 2 consejos por semana',
      proForSix: 'Pro para ti y 5 personas más, cada una con sus lecturas',
      household: 'Vista del hogar, solo con totales',
      sharedBudgets: 'Presupuestos compartidos',
    },
    billing: {
      choose: 'Elegir {{tier}}',
      restore: 'Restaurar compras',
      unavailable: 'Las compras aún no están disponibles.',
      confirming:
        'La tienda registró tu plan {{tier}} y esperamos su confirmación. Si tarda, restaura tus compras.',
      bought: 'Listo. Contrataste {{tier}}.',
      restored: 'Restauramos tu plan {{tier}}.',
      nothingToRestore: 'No encontramos compras vigentes.',
      failed: 'La tienda no pudo completar la operación. Intenta de nuevo.',
      terms:
        'La tienda te muestra el precio y el periodo antes de cobrar. El plan se renueva hasta que lo canceles en la tienda.',
    },
  },
  {
    title: 'Plans',
    tiers: { guest: 'Guest', free: 'Free', plus: 'Plus', pro: 'Pro', family: 'Family' },
    trial: 'Pro trial',
    daysLeft_one: '{{count}} day left',
    daysLeft_other: '{{count}} days left',
    notNow: 'Not now',
    signUp: 'Create a free account',
    status: {
      guest: 'Your data is only on this phone.',
      free: 'No charge and no end date.',
      trial: 'On {{date}} you move to {{tier}} with all your data. The trial charges nothing.',
      paid: 'Active until {{date}}.',
      family: 'Included in your family’s plan.',
    },
    usage: {
      title: 'This month’s uploads',
      guestTitle: 'Your guest uploads',
      statements: 'Statements',
      receipts: 'Receipts',
      count: '{{used}} of {{allowed}}',
      rule: 'Only successful uploads count. Up to {{reads}} uploads of the same file count as one.',
    },
    left: {
      statements_zero: 'You have used this month’s statements. They renew on the 1st.',
      statements_one: 'You have {{count}} statement left this month.',
      statements_other: 'You have {{count}} statements left this month.',
      receipts_zero: 'You have used this month’s receipts. They renew on the 1st.',
      receipts_one: 'You have {{count}} receipt left this month.',
      receipts_other: 'You have {{count}} receipts left this month.',
    },
    guestLeft: {
      statements_zero: 'Your guest statement has been read. Create an account to upload more.',
      statements_one: 'Without an account you can upload {{count}} statement.',
      statements_other: 'Without an account you can upload {{count}} statements.',
      receipts_zero: 'Your guest receipts have been read. Create an account to read more.',
      receipts_one: 'Without an account you have {{count}} receipt left.',
      receipts_other: 'Without an account you have {{count}} receipts left.',
    },
    upgrade: {
      guestTitle: 'Create your account to continue',
      guest:
        'With a free account you keep what you have, upload {{statements}} statements a month and get {{days}} days of Pro, with no card.',
      allowanceTitle: 'Need more uploads?',
      allowance: 'Yours renew on the 1st. Upgrade to keep going today.',
      proTitle: 'Meet Pro',
      pro: 'It adds smart categorization, spending patterns, a chat about your finances, and insights.',
      familyTitle: 'Meet the Family plan',
      family: 'It gives Pro to 6 people, with a household view and shared budgets.',
    },
    consent: {
      statements: {
        title: 'Send your statement?',
        sent: 'The PDF is sent encrypted to Alcorte’s server, which reads your transactions and discards the file.',
      },
      receipts: {
        title: 'Send your receipt’s photo?',
        sent: 'The photo is sent encrypted to Alcorte’s server, which reads the merchant, date and total and discards it.',
      },
      guest:
        'What is read is saved only on this phone. The server keeps a count and a fingerprint of the file, from which its content can’t be recovered.',
      member: 'What is read is saved in your account.',
      promise:
        'We don’t sell your data. By sending, you agree that we use this financial data to show you your finances.',
      agree: 'Agree and send',
    },
    keep: {
      title: 'Keep your data',
      dismiss: 'Hide this notice',
      rows_zero:
        'With a free account, what you record is backed up and you get {{days}} days of Pro.',
      rows_one:
        'Your transaction is only on this phone. With a free account you keep it and get {{days}} days of Pro.',
      rows_other:
        'Your {{count}} transactions are only on this phone. With a free account you keep them, with your budgets and goals, and get {{days}} days of Pro.',
    },
    profile: { unnamed: 'Your profile' },
    compare: 'Compare the plans',
    current: 'Your plan',
    onTrial: 'On trial',
    pitch: {
      free: 'To see where your money goes',
      plus: 'For people with many accounts',
      pro: 'With artificial intelligence',
      family: 'Pro for the whole household',
    },
    perMonth: { statements: 'statements a month', receipts: 'receipts a month' },
    features: {
      reading: 'Statements checked to the centavo',
      planning: 'Budgets, calendar, goals and challenges',
      backup: 'Backup on all your phones',
      allOfFree: 'Everything in Free, with more uploads',
      allOfPlus: 'Everything in Plus',
      smart: 'Smart categorization that learns from you',
      patterns: 'Spending pattern detection',
      chat: 'Chat about your own finances',
      advice: 'Up to 2 insight notifications a week',
      proForSix: 'Pro for you and 5 more people, each with their own uploads',
      household: 'Household view, with totals only',
      sharedBudgets: 'Shared budgets',
    },
    billing: {
      choose: 'Choose {{tier}}',
      restore: 'Restore purchases',
      unavailable: 'Purchases aren’t available yet.',
      confirming:
        'The store has your {{tier}} plan and we are waiting for its confirmation. If it takes long, restore your purchases.',
      bought: 'Done. You subscribed to {{tier}}.',
      restored: 'Your {{tier}} plan is restored.',
      nothingToRestore: 'We found no active purchases.',
      failed: 'The store could not finish. Try again.',
      terms:
        'The store shows the price and the period before it charges. The plan renews until you cancel it in the store.',
    },
  },
);
