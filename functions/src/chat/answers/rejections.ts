import { joinSentences, type Answer, type AnswerContext } from './context';

const MESSAGES = {
  help: {
    es: 'Respondo con tus propios datos: gastos, ingresos, saldos, deudas, fechas de pago, suscripciones, presupuestos y metas. Prueba con “¿Cuánto gasté en comida el mes pasado?”.',
    en: 'I answer from your own data: spending, income, balances, debt, due dates, subscriptions, budgets and goals. Try “How much did I spend on food last month?”',
  },
  thanks: { es: 'Con gusto.', en: 'You are welcome.' },
  'off-topic': {
    es: 'Solo puedo responder sobre tus finanzas en Alcorte. ¿Quieres saber algo de tus gastos, saldos, pagos, presupuestos o metas?',
    en: 'I can only answer about your finances in Alcorte. Would you like to know about your spending, balances, payments, budgets or goals?',
  },
  unclear: {
    es: 'No estoy seguro de qué cifra buscas. Consulto tus datos, pero no doy consejos ni hago cambios. ¿Puedes preguntarlo de otra forma, una cosa a la vez? Por ejemplo: “¿En qué gasté más el mes pasado?”.',
    en: 'I am not sure which figure you want. I look up your data, but I give no advice and make no changes. Could you ask another way, one thing at a time? For example: “What did I spend the most on last month?”',
  },
  afford: {
    es: 'Para eso está “¿Me alcanza?”: compara el precio con lo que te sobra al mes y con tus presupuestos.',
    en: '“Can I afford it?” answers that: it compares the price with your monthly surplus and your budgets.',
  },
  'unknown-account': { es: 'No encontré esa cuenta.', en: 'I could not find that account.' },
  future: {
    es: 'Ese periodo aún no empieza. ¿De qué fechas quieres saber?',
    en: 'That period has not started yet. Which dates do you mean?',
  },
  'no-transactions': {
    es: 'Aún no tienes movimientos. Sube un estado de cuenta y vuelve a preguntarme.',
    en: 'You have no transactions yet. Upload a statement and ask me again.',
  },
};

export function describeRejection(reason: keyof typeof MESSAGES, context: AnswerContext): Answer {
  const accountNames = context.formatList(
    context.accounts.filter(({ archived }) => !archived).map(({ name }) => name),
  );
  const accountPrompt = context.translate(
    `Tienes ${accountNames}. ¿De cuál quieres saber?`,
    `You have ${accountNames}. Which one do you mean?`,
  );
  return {
    text: joinSentences(
      MESSAGES[reason][context.language],
      reason === 'unknown-account' && accountNames && accountPrompt,
    ),
    link: reason === 'afford' ? { route: 'Afford' } : null,
    understood: reason === 'thanks' || reason === 'no-transactions',
  };
}

export function describeUnknownWords(
  words: readonly string[],
  { translate }: AnswerContext,
): Answer {
  const phrase = words.join(' ');
  return {
    text: translate(
      `No entendí “${phrase}” ni lo encontré en tus movimientos recientes. ¿A qué comercio, categoría o fecha te refieres?`,
      `I did not understand “${phrase}” or find it in your recent transactions. Which merchant, category or date do you mean?`,
    ),
    understood: false,
  };
}
