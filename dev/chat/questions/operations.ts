import {
  defineGroup,
  formatCentavos,
  formatCount,
  formatLatestCharge,
  formatSpending,
  listCharges,
  listLargestCharges,
  listLargestGroups,
  sumIncome,
  sumSpending,
} from '../expectedFigures';

// prettier-ignore
export const OPERATION_QUESTIONS = [
  defineGroup([formatCentavos(sumIncome('11') - sumSpending('11'))], `
    ¿Cuánto me sobró el mes pasado?
    cuanto ahorre en noviembre
    ¿Me sobró algo en noviembre o quedé debiendo?
    ¿Me alcanzó el dinero en noviembre?
    cuánto me quedó en noviembre después de gastos
    gasté más de lo que gané en noviembre?
    ingresos vs gastos de noviembre
    How much was left over last month?
    did I spend more than I earned in november
    cómo me fue en noviembre
    dame un resumen de noviembre
    what was my income minus expenses in November
    cuánto me quedó libre el mes pasado
    how much did I have left after expenses last month
    cuál fue mi balance de noviembre`),
  defineGroup([formatSpending('11'), formatSpending('10')], `
    ¿gasté más en octubre o en noviembre?
    compara mis gastos de octubre y noviembre
    noviembre vs octubre
    entre octubre y noviembre, ¿en cuál gasté más?
    Was October more expensive than November?
    did I spend more in November than in October?
    diferencia de gasto entre octubre y noviembre
    cuánto más gasté en noviembre que en octubre
    compara noviembre con el mes anterior
    how did my spending change from October to November
    en qué mes gasté más, octubre o noviembre`),
  defineGroup([formatSpending('12', 'food'), formatSpending('11', 'food')], `
    estoy gastando más en comida que el mes pasado?
    comida este mes contra el pasado
    how does my food spending this month compare to last month
    cómo voy en comida comparado con el mes pasado
    am I spending less on restaurants this month than last?`),
  defineGroup([formatSpending('11', 'food'), formatSpending('11', 'groceries')], `
    gasté más en comida o en súper en noviembre
    groceries vs restaurants last month
    entre comida y súper, ¿en qué gasté más en noviembre?
    en qué gasté más el mes pasado, en super o en restaurantes?
    gaste mas en super que en comida en noviembre?`),
  defineGroup(listLargestGroups(3, listCharges('11'), (row) => row.categoryId), `
    ¿En qué gasté más el mes pasado?
    en que se me fue el dinero en noviembre
    top 3 categorías de noviembre
    What did I spend the most on last month?
    where did my money go in november
    ¿Qué es en lo que más gasté en noviembre?
    a dónde se fue mi sueldo de noviembre
    Which category ate up the most money in November?
    desglose de gastos por categoría de noviembre
    cuál fue la categoría en la que más gasté en noviembre
    what were my biggest spending categories last month`),
  defineGroup(listLargestGroups(2, listCharges('10'), (row) => row.merchant), `
    en qué comercio gasté más en octubre
    top merchants in October
    dónde gasté más en octubre`),
  defineGroup(listLargestGroups(1, listCharges(''), (row) => row.date.slice(0, 7)), `
    en qué mes gasté más
    cuál fue mi mes más caro de este año
    which month did I spend the most this year
    what was my most expensive month`),
  defineGroup(listLargestGroups(1, listCharges('11', 'nu|banamex'), (row) => row.accountId), `
    con cuál tarjeta de crédito gasté más en noviembre
    which credit card did I use the most last month`),
  defineGroup(listLargestCharges(3, '11'), `
    cuál fue mi gasto más grande de noviembre
    mis 3 compras más caras del mes pasado
    What was my biggest purchase in November?
    top 5 expenses last month
    qué fue lo más caro que compré en noviembre
    el cargo mas fuerte de nov
    what's the most expensive thing I bought last month`),
  defineGroup(listLargestCharges(1, '', 'amazon'), `
    mi compra más cara en Amazon este año
    largest amazon order in 2026`),
  defineGroup([formatCount('11', 'oxxo')], `
    cuántas veces fui al oxxo en noviembre
    how many times did I go to Oxxo last month
    cuantas compras hice en oxxo el mes pasado`),
  defineGroup([formatCount('10', 'uber')], `
    cuántos ubers pedí en octubre
    how many uber trips did I take in october`),
  defineGroup([formatCount('11', ({ centavos }) => centavos < -200000)], `
    qué compras de más de 2 mil pesos hice en noviembre
    gastos mayores a $2,000 el mes pasado
    show me charges over 2000 in november
    how many purchases above $2k did I make last month`),
  defineGroup([formatLatestCharge('costco')], `
    cuándo fue la última vez que fui a Costco
    when did I last shop at costco
    de cuánto fue mi última compra en costco`),
  defineGroup([formatLatestCharge('fuel')], `
    cuándo cargué gasolina por última vez
    when was the last time I got gas`),
  defineGroup([formatLatestCharge('cfe')], `
    cuándo pagué la luz
    cuánto fue mi último recibo de CFE`),
  defineGroup(['$21,500.00'], `
    cuándo me cayó la última nómina
    how much was my last paycheck
    de cuánto fue mi última quincena`),
  defineGroup([formatCentavos(sumSpending('09..11', 'groceries') / 3)], `
    cuánto gasto en promedio al mes en súper
    average monthly grocery spending over the last 3 months
    promedio mensual de super de septiembre a noviembre
    how much do I usually spend on groceries`),
  defineGroup([formatCentavos(sumSpending('11') / 30)], `
    cuánto gasté por día en noviembre
    average daily spend last month`),
  defineGroup([formatSpending('11', 'rent'), '%'], `
    qué porcentaje de mi sueldo se fue en renta en noviembre
    what share of my income went to rent last month`),
];
