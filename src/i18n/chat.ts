import { strings } from './strings';

export const chat = strings(
  {
    title: 'Chat',
    pitch: 'Pregunta por tus gastos, saldos y pagos, y recibe la cifra al centavo.',
    intro: {
      title: 'Pregúntale a tus números',
      message: 'Cada cifra sale de tus propios datos. Tócala para ver sus movimientos.',
    },
    suggestions: {
      breakdown: '¿En qué gasté más el mes pasado?',
      leftOver: '¿Cuánto me sobró el mes pasado?',
      due: '¿Cuándo vence mi tarjeta?',
      budget: '¿Cómo voy con mi presupuesto?',
      subscriptions: '¿Qué suscripciones tengo?',
    },
    question: 'Tu pregunta',
    placeholder: 'Escribe tu pregunta',
    send: 'Enviar',
    answering: 'Revisando tus datos…',
    showMore: 'Ver {{hiddenCount}} más',
    modelReply: 'Redactado por un modelo de lenguaje. Puede equivocarse.',
    links: {
      Rows: 'Ver movimientos',
      Account: 'Ver cuenta',
      Calendar: 'Ver calendario',
      Recurring: 'Ver cargos recurrentes',
      Wealth: 'Ver metas',
      Afford: 'Abrir «¿Me alcanza?»',
    },
    clear: {
      action: 'Borrar conversación',
      title: '¿Borrar la conversación?',
      message: 'Se borra de todos tus dispositivos. Tus movimientos no cambian.',
    },
  },
  {
    title: 'Chat',
    pitch: 'Ask about your spending, balances and payments, and get the figure to the centavo.',
    intro: {
      title: 'Ask your numbers',
      message: 'Every figure comes from your own data. Tap one to see its transactions.',
    },
    suggestions: {
      breakdown: 'What did I spend the most on last month?',
      leftOver: 'How much was left over last month?',
      due: 'When is my card due?',
      budget: 'How is my budget doing?',
      subscriptions: 'What subscriptions do I have?',
    },
    question: 'Your question',
    placeholder: 'Type your question',
    send: 'Send',
    answering: 'Checking your data…',
    showMore: 'Show {{hiddenCount}} more',
    modelReply: 'Written by a language model. It can be wrong.',
    links: {
      Rows: 'See transactions',
      Account: 'See account',
      Calendar: 'See calendar',
      Recurring: 'See recurring charges',
      Wealth: 'See goals',
      Afford: 'Open “Can I afford it?”',
    },
    clear: {
      action: 'Delete conversation',
      title: 'Delete the conversation?',
      message: 'It is deleted from all your devices. Your transactions do not change.',
    },
  },
);
