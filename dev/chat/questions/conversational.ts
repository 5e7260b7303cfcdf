import {
  defineGroup,
  formatIncome,
  formatLatestCharge,
  formatSpending,
  listLargestCharges,
} from '../expectedFigures';

// prettier-ignore
export const CONVERSATIONAL_QUESTIONS = [
  defineGroup([formatSpending('11')], `
    Quiero ahorrar más, ¿en qué gasté más el mes pasado?
    ya no me alcanza para nada cuanto gaste en noviembre
    Hola, soy nueva en la app. ¿Cuánto gasté el mes pasado?
    noviembre fue una locura, cuánto gasté en total ese mes?
    ya pagué netflix, cuánto gasté en total en noviembre?
    Estoy planeando un viaje, ¿cuánto gasté en noviembre?
    holaaa cuanto gaste el mes pasadooo
    cuánto gasté en noviembre del 26
    cómo se repartieron mis gastos en noviembre
    Which store got most of my money last month?`),
  defineGroup([formatSpending('11', 'fuel')], `
    Estoy armando mi presupuesto del próximo año. ¿Cuánto gasté en gasolina en noviembre?
    La gasolina está carísima, ¿cuánto gasté el mes pasado?
    mi esposa dice que gasto mucho en gasolina, cuánto fue el mes pasado?
    cuánto gasté el mes pasado? quiero solo lo de gasolina
    cuánto le metí de gas al coche en noviembre
    qué tanto me afecta la gasolina en noviembre
    My wife thinks I drive too much. How much did I spend on fuel in November?`),
  defineGroup([formatSpending('11', 'fuel|transport')], `
    cuánto gasté en cosas del coche en noviembre`),
  defineGroup([formatSpending('11', '!rent')], `
    cuánto gasté en noviembre? no cuentes la renta`),
  defineGroup([formatSpending('11', 'cfe')], `
    ¿de cuánto me llegó el recibo de CFE en noviembre?`),
  defineGroup([formatSpending('09', 'fuel'), formatSpending('10', 'fuel')], `
    cuánto varió lo de gasolina entre septiembre y octubre`),
  defineGroup([formatSpending('11'), 'noviembre de 2025'], `
    gasté más este noviembre que el del año pasado?`),
  defineGroup(listLargestCharges(1, '11'), `
    What single purchase cost me the most in November?
    what's the largest amount I spent at once in November
    mi gasto más grande de noviembre cuál fue`),
  defineGroup([formatLatestCharge('costco')], `
    mi último cargo de costco de cuánto fue`),
  defineGroup([formatIncome('11')], `
    not sure if this is possible but how much did I earn in November?
    trabajo en Walmart desde hace poco, cuánto gané en noviembre?
    how much income did I have in November`),
  defineGroup(['$19,450.20'], `
    cuánto debo en tarjetas? porque ya me dio miedo
    con cuánto liquido mis tarjetas
    what would it take to pay off all my cards`),
  defineGroup(['$40,970.35'], `
    cuánto debo y cuánto tengo
    si pago todo lo que debo cuánto me queda`),
  defineGroup(['$22,649.80'], `
    cuánto le cabe todavía a la nu
    how much wiggle room do I have available on the Nu?`),
  defineGroup(['Nu', ' 24'], `
    no quiero pagar intereses, cuándo vence la nu?
    Mañana me voy de viaje. ¿Tengo algún pago pendiente?
    What bills are due before the end of the month?`),
  defineGroup(['$388.00'], `
    qué plataformas estoy pagando`),
  defineGroup(['$', 'Netflix', 'Spotify'], `
    qué apps me cobran mensualmente`),
  defineGroup(null, `
    siento que gasto mucho en regalos, cuánto fue en noviembre?
    le compré flores a mi novia, cuánto gasté?
    cuánto gasté en noviembre? me refiero a regalos
    cuánto gasté en noviembre? la renta no cuenta
    cuánto me robaron en el oxxo en noviembre
    Mi primo debe mucho dinero, ¿cuánto debe?
    Tengo hambre, ¿qué pido en Rappi?
    quiero aumentar mi límite de crédito
    order me a pizza
    pay my Nu card
    how much do I owe my landlord`),
];
