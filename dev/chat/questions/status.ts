import { defineGroup, formatCentavos, formatSpending, sumSpending } from '../expectedFigures';

// prettier-ignore
export const STATUS_QUESTIONS = [
  defineGroup(['$40,970.35', '$60,420.55'], `
    ¿Cuánto dinero tengo?
    cuál es mi saldo total
    cuanta lana tengo en todas mis cuentas
    what's my net worth
    cual es mi patrimonio
    how much money do I have right now
    cuánto tengo si resto mis deudas`),
  defineGroup(['$18,420.55'], `
    cuánto tengo en la de débito
    saldo bbva
    cuanto hay en mi cuenta de nomina
    what's my checking account balance
    cuánto me queda en bancomer
    cuánto tengo disponible en mi tarjeta de débito
    how much is in my BBVA account today`),
  defineGroup(['$42,000.00'], `
    cuánto tengo en mi cuenta de ahorro
    how much do I have in savings
    saldo de Hey`),
  defineGroup(['$19,450.20'], `
    cuánto debo
    cuanto devo en mis tarjetas
    a cuánto asciende mi deuda total
    how much credit card debt do I have
    qué tan endeudado estoy
    what do I owe`),
  defineGroup(['$7,350.20'], `
    cuánto le debo a Nu
    cuál es el saldo de mi tarjeta nu
    what's the balance on my Nu card`),
  defineGroup(['$55,549.80'], `
    cuánto crédito disponible tengo
    cuánto me queda disponible en las tarjetas
    how much available credit do I have
    qué porcentaje de mi crédito estoy usando
    what's my credit utilization`),
  defineGroup(['$32,900.00'], `
    cuánto crédito me queda en la banamex
    cuanto puedo gastar todavia con la oro
    cuál es el límite de mi Banamex
    How much can I still put on the Banamex?
    how much room is left on my Banamex card`),
  defineGroup(['Nu', ' 24'], `
    cuándo vence mi tarjeta Nu
    cuando tengo q pagar la nu
    fecha limite de pago de nu
    when is my Nu payment due
    qué día se paga la Nu
    hasta cuándo tengo para pagar la nu
    cuántos días faltan para pagar la Nu`),
  defineGroup([' 16', ' 24'], `
    ¿Cuándo vence mi tarjeta?
    cuáles son mis próximos pagos
    qué tengo que pagar este mes
    When is my card due?
    any bills coming up?
    qué pagos tengo pendientes
    qué tarjeta vence primero
    when do I have to pay my credit cards`),
  defineGroup([' 26'], `
    cuándo corta la banamex
    when does my Banamex statement close`),
  defineGroup(['$388.00', 'Netflix', 'Spotify'], `
    ¿Qué suscripciones tengo?
    ¿A qué servicios estoy suscrito?
    cuánto pago al mes en suscripciones
    What subscriptions do I have?
    what subscriptions am I paying for
    cuantas suscripsiones tengo
    cuánto me cuestan mis suscripciones al año
    how much do I pay for streaming each month`),
  defineGroup(['$', 'Netflix', 'Telmex'], `
    cuáles son mis cargos recurrentes
    list my recurring charges
    qué me cobran cada mes`),
  defineGroup(['$249.00'], `
    cuánto pago de netflix
    cuándo me cobran Netflix
    how much does Netflix cost me`),
  defineGroup(['$9,500.00'], `
    cuánto pago de renta
    how much is my rent`),
  defineGroup([formatCentavos(250000 - sumSpending('12', 'food')), formatSpending('12', 'food')], `
    cuánto me queda del presupuesto de comida
    como voy con mi presupesto de restaurantes
    how much is left in my food budget
    cuánto puedo gastar todavía en comida este mes
    ya me pasé en comida?
    am I over budget on food`),
  defineGroup(['$19,500.00', formatSpending('12', 'transport')], `
    ¿Cómo voy con mi presupuesto?
    How is my budget doing?
    How much do I have left to spend this month?
    me pasé de algún presupuesto?
    am I on track with my budgets this month`),
  defineGroup(['$19,500.00', formatSpending('11', 'food')], `
    me pasé del presupuesto en noviembre?
    which budgets did I exceed last month`),
  defineGroup(['$37,500.00', '$22,500.00', '$3,750.00'], `
    cuánto me falta para mi viaje a Japón
    cómo va mi meta de japon
    How much should I save each month for Japan?
    how close am I to my Japan trip goal
    cuánto tengo que ahorrar al mes para el viaje
    cuánto debo ahorrar cada mes para llegar a mi meta de Japón`),
  defineGroup(['$31,000.00'], `
    cuánto llevo en mi fondo de emergencia
    how is my emergency fund doing`),
  defineGroup(['$53,500.00'], `
    cómo van mis metas
    show my savings goals`),
];
