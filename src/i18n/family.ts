import { strings } from './strings';

export const family = strings(
  {
    title: 'Familia',
    pitch: 'Hasta 6 personas con Pro, un solo resumen del hogar y presupuestos compartidos.',
    disclosure:
      'Tu familia verá tu nombre, hasta qué día llegan tus datos y los totales del hogar: saldo, ingresos y gastos por categoría. Si son solo dos, la otra persona puede calcular tu parte. Nunca verán tus movimientos ni los nombres de tus cuentas.',
    intro: {
      title: 'El dinero de la casa, en un solo lugar',
      create: 'Crear mi familia',
      confirmTitle: '¿Crear tu familia?',
      confirm: 'Aceptar y crear',
      join: 'Unirme a una familia',
    },
    features: {
      household: {
        title: 'Resumen del hogar',
        detail: 'El saldo, los ingresos y los gastos de todos, sumados.',
      },
      budgets: {
        title: 'Presupuestos compartidos',
        detail: 'Cuentan lo que gasta cada quien y avisan a todos.',
      },
      privacy: {
        title: 'Lo tuyo sigue siendo tuyo',
        detail: 'Nadie ve tus movimientos ni tus cuentas.',
      },
    },
    paused: {
      owner:
        'Tu familia está en pausa porque no tienes el plan Familiar activo. Actívalo para recuperar Pro, el resumen del hogar y los presupuestos compartidos. No se borró nada.',
      member:
        'El plan de tu familia no está activo. Pro, el resumen del hogar y los presupuestos compartidos vuelven cuando se renueve. No se borró nada.',
    },
    household: {
      balance: 'Saldo actual del hogar',
      updating: 'Saldo del hogar · actualizando cifras…',
      shortBalance: 'Saldo actual',
      assets: 'Tienen',
      liabilities: 'Deben',
      income: 'Ingresos',
      spending: 'Gastos',
      customCategories: 'Categorías propias',
      noSpending: 'Nadie ha registrado gastos en {{month}}.',
      otherCurrency: 'Aparte, en {{currency}}',
      failed: 'No pudimos cargar el resumen del hogar',
    },
    members: {
      title: 'Integrantes: {{total}} de {{max}}',
      owner: 'Administra',
      asOf: 'Datos al {{day}}',
      noData: 'Aún sin datos',
    },
    invite: {
      hint: 'Quien use este código verá los totales del hogar. Compártelo solo con tu familia.',
      full: 'Ya son {{max}}, así que nadie más puede usar este código.',
      message: 'Únete a mi familia en Alcorte. Abre Más > Familia y escribe el código {{code}}',
    },
    renew: {
      label: 'Cambiar',
      title: '¿Cambiar el código?',
      message: 'El código actual deja de servir. Quienes ya están en la familia se quedan.',
      confirm: 'Cambiar código',
    },
    remove: {
      label: 'Quitar a {{name}}',
      title: '¿Quitar a {{name}}?',
      message:
        'Pierde el Pro de la familia y deja de ver el hogar, pero conserva sus datos. El código de invitación cambia.',
      confirm: 'Quitar',
    },
    leave: {
      label: 'Salir de la familia',
      title: '¿Salir de la familia?',
      message:
        'Pierdes el Pro de la familia y dejas de ver el hogar. Conservas tus datos, y los presupuestos que compartiste vuelven a ser solo tuyos.',
      confirm: 'Salir',
    },
    dissolve: {
      label: 'Disolver la familia',
      title: '¿Disolver la familia?',
      message:
        'Los demás pierden el Pro de la familia y los presupuestos dejan de compartirse. Cada quien conserva sus datos. Tu plan no se cancela.',
      confirm: 'Disolver',
    },
    budgets: {
      title: 'Compartidos con tu familia',
      toggle: 'Compartido',
      toggleDetail: 'Cuenta los gastos de toda tu familia y les avisa a todos.',
      customCategory: 'Tus categorías propias no se pueden compartir.',
      paused: 'Los presupuestos compartidos están en pausa. Los tuyos cuentan solo tus gastos.',
      owner: 'Puso el límite',
      limit: 'Límite',
      familySpending: 'Gasto de la familia',
      ownSpending: 'Tu parte',
      seeOwnRows: 'Ver mis movimientos',
      unshare: 'Dejar de compartir',
    },
  },
  {
    title: 'Family',
    pitch: 'Up to 6 people with Pro, one household summary and shared budgets.',
    disclosure:
      'Your family will see your name, the day your data goes up to, and the household’s totals: balance, income and spending by category. If there are only two of you, the other can work out your part. They will never see your transactions or your accounts’ names.',
    intro: {
      title: 'Your household’s money in one place',
      create: 'Create my family',
      confirmTitle: 'Create your family?',
      confirm: 'Agree and create',
      join: 'Join a family',
    },
    features: {
      household: {
        title: 'Household summary',
        detail: 'Everyone’s balance, income and spending, added up.',
      },
      budgets: {
        title: 'Shared budgets',
        detail: 'They count what each of you spends and alert everyone.',
      },
      privacy: {
        title: 'What’s yours stays yours',
        detail: 'Nobody sees your transactions or accounts.',
      },
    },
    paused: {
      owner:
        'Your family is paused because you have no active Family plan. Activate it to get back Pro, the household summary and shared budgets. Nothing was deleted.',
      member:
        'Your family’s plan is not active. Pro, the household summary and shared budgets return when it is renewed. Nothing was deleted.',
    },
    household: {
      balance: 'Current household balance',
      updating: 'Household balance · updating figures…',
      shortBalance: 'Balance',
      assets: 'Assets',
      liabilities: 'Debts',
      income: 'Income',
      spending: 'Spending',
      customCategories: 'Custom categories',
      noSpending: 'Nobody has recorded spending in {{month}}.',
      otherCurrency: 'Separately, in {{currency}}',
      failed: 'Could not load the household summary',
    },
    members: {
      title: 'Members: {{total}} of {{max}}',
      owner: 'Owner',
      asOf: 'Data up to {{day}}',
      noData: 'No data yet',
    },
    invite: {
      hint: 'Whoever uses this code will see the household’s totals. Share it only with your family.',
      full: 'There are {{max}} of you, so nobody else can use this code.',
      message: 'Join my family on Alcorte. Open More > Family and enter the code {{code}}',
    },
    renew: {
      label: 'Renew',
      title: 'Renew the code?',
      message: 'The current code stops working. Everyone already in the family stays.',
      confirm: 'Renew code',
    },
    remove: {
      label: 'Remove {{name}}',
      title: 'Remove {{name}}?',
      message:
        'They lose the family’s Pro and the household view, but keep their data. The invite code changes.',
      confirm: 'Remove',
    },
    leave: {
      label: 'Leave the family',
      title: 'Leave the family?',
      message:
        'You lose the family’s Pro and the household view. You keep your data, and the budgets you shared become only yours again.',
      confirm: 'Leave',
    },
    dissolve: {
      label: 'Dissolve the family',
      title: 'Dissolve the family?',
      message:
        'The others lose the family’s Pro, and budgets stop being shared. Everyone keeps their data. Your plan is not canceled.',
      confirm: 'Dissolve',
    },
    budgets: {
      title: 'Shared with your family',
      toggle: 'Shared',
      toggleDetail: 'Counts your whole family’s spending and alerts everyone.',
      customCategory: 'Your custom categories can’t be shared.',
      paused: 'Shared budgets are paused. Yours count only your own spending.',
      owner: 'Limit set by',
      limit: 'Limit',
      familySpending: 'Family spending',
      ownSpending: 'Your part',
      seeOwnRows: 'See my transactions',
      unshare: 'Stop sharing',
    },
  },
);
