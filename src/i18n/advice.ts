import { strings } from './strings';

export const advice = strings(
  {
    title: 'Consejos',
    pitch:
      'Revisamos tus movimientos y te decimos dónde se te va el dinero: intereses, cargos duplicados, suscripciones que subieron y más.',
    views: { label: 'Qué consejos ver', current: 'Para ti', sent: 'Enviados' },
    offline: 'Sin conexión. Estos consejos son de la última revisión.',
    refreshFailed: 'No pudimos revisar tus movimientos más recientes.',
    urgent: 'Urgente',
    whatToDo: 'Qué puedes hacer',
    evidence: 'De dónde sale',
    seeRows_one: 'Ver el movimiento',
    seeRows_other: 'Ver los {{count}} movimientos',
    dismiss: 'Descartar',
    dismissed: 'Consejo descartado',
    notifyKind: 'Avisarme de esto',
    actions: {
      calendar: 'Ver calendario',
      account: 'Ver cuenta',
      recurring: 'Ver recurrentes',
      budgets: 'Ver presupuesto',
      upload: 'Subir PDF',
    },
    empty: {
      title: 'Nada que señalar por ahora',
      offline: 'Revisaremos tus movimientos en cuanto vuelvas a tener internet.',
      message:
        'Con cada estado de cuenta que subas buscamos intereses, cargos duplicados y gastos fuera de lo normal.',
    },
    history: {
      emptyTitle: 'Aún no te hemos enviado consejos',
      emptyMessage:
        'Te avisamos máximo 2 veces por semana, y solo cuando hay algo que vale la pena.',
      sentOn: 'Enviado el {{day}}',
      showOlder: 'Ver anteriores',
      outdated: 'Las cifras son de ese día y pueden haber cambiado.',
    },
    notifications: {
      title: 'Elegir avisos',
      description:
        'Te avisamos máximo 2 veces por semana, de día. Lo que apagues aquí sigue apareciendo en la app.',
      disabled: 'Tienes apagados los avisos de consejos.',
      undetermined: '¿Te avisamos cuando encontremos algo? Máximo 2 veces por semana.',
      denied:
        'Tu teléfono bloquea las notificaciones de Alcorte, así que solo verás los consejos aquí.',
      enable: 'Activar avisos',
    },
    kinds: {
      'payment-shortfall': 'Pagos que tu saldo no cubre',
      'interest-and-fees': 'Intereses y comisiones',
      'double-charge': 'Cargos duplicados',
      'high-utilization': 'Tarjetas cerca del límite',
      'instalment-load': 'Muchas compras a meses',
      'price-rise': 'Aumentos de precio',
      'new-subscription': 'Suscripciones nuevas',
      'category-spike': 'Gastos fuera de lo normal',
      'small-purchases': 'Gastos hormiga',
      'budget-pace': 'Presupuestos que se acaban',
      'missing-statement': 'Estados de cuenta que faltan',
    },
  },
  {
    title: 'Insights',
    pitch:
      'We check your transactions and show you where money leaks: interest, double charges, subscriptions that went up, and more.',
    views: { label: 'Which insights to show', current: 'For you', sent: 'Sent' },
    offline: 'You’re offline. These insights are from the last check.',
    refreshFailed: 'We couldn’t check your latest transactions.',
    urgent: 'Urgent',
    whatToDo: 'What you can do',
    evidence: 'Where it comes from',
    seeRows_one: 'See the transaction',
    seeRows_other: 'See the {{count}} transactions',
    dismiss: 'Dismiss',
    dismissed: 'Insight dismissed',
    notifyKind: 'Notify me about this',
    actions: {
      calendar: 'See calendar',
      account: 'See account',
      recurring: 'See recurring',
      budgets: 'See budget',
      upload: 'Upload PDF',
    },
    empty: {
      title: 'Nothing to flag right now',
      offline: 'We’ll check your transactions as soon as you’re back online.',
      message:
        'We check every statement you upload for interest, double charges and unusual spending.',
    },
    history: {
      emptyTitle: 'We haven’t sent you any insights yet',
      emptyMessage:
        'We notify you at most twice a week, and only when there’s something worth saying.',
      sentOn: 'Sent on {{day}}',
      showOlder: 'Show older',
      outdated: 'The figures are from that day and may have changed.',
    },
    notifications: {
      title: 'Choose notifications',
      description:
        'We notify you at most twice a week, in the daytime. What you turn off here still shows in the app.',
      disabled: 'Insight notifications are off.',
      undetermined: 'Want a notification when we find something? At most twice a week.',
      denied: 'Your phone blocks Alcorte’s notifications, so you’ll only see insights here.',
      enable: 'Turn on notifications',
    },
    kinds: {
      'payment-shortfall': 'Payments your balance won’t cover',
      'interest-and-fees': 'Interest and fees',
      'double-charge': 'Double charges',
      'high-utilization': 'Cards near their limit',
      'instalment-load': 'Many installment plans',
      'price-rise': 'Price increases',
      'new-subscription': 'New subscriptions',
      'category-spike': 'Unusual spending',
      'small-purchases': 'Small purchases that add up',
      'budget-pace': 'Budgets running out',
      'missing-statement': 'Missing statements',
    },
  },
);
