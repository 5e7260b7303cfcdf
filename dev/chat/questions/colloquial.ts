import {
  defineGroup,
  formatCentavos,
  formatCount,
  formatIncome,
  formatLatestCharge,
  formatSpending,
  listCharges,
  listLargestCharges,
  listLargestGroups,
  sumIncome,
  sumSpending,
} from '../expectedFigures';

// prettier-ignore
export const COLLOQUIAL_QUESTIONS = [
  defineGroup([formatSpending('09')], `
    ¿En cuánto cerró mi gasto de septiembre?
    cuanto varo me aventé en sept
    What did September cost me overall?`),
  defineGroup([formatSpending('08', 'food')], `
    oiga y en agosto cuanto fue de puro restaurante
    How much went on dining out back in August?`),
  defineGroup([formatSpending('09', 'groceries')], `
    ¿Cuánto me costó surtir la despensa en septiembre?
    sum up my supermarket runs for september`),
  defineGroup([formatSpending('10', 'didi')], `
    qué tanto pagué de didis en octubre
    total didi spend oct`),
  defineGroup([formatSpending('', 'cinepolis')], `
    ¿Cuánto le llevo dado a Cinépolis en este año?
    how much have the movies cost me this year`),
  defineGroup([formatSpending('07', 'liverpool')], `
    cuanto gaste en liverpol en julio
    Liverpool charges in July, total please`),
  defineGroup([formatSpending('10', 'pets')], `
    ¿Cuánto me salió mantener al perro en octubre?
    how much did I spend on pet stuff in October`),
  defineGroup([formatSpending('10-01..10-15', 'fuel')], `
    gasolina de la primera quincena de octubre
    how much did I spend on fuel from October 1st through October 15th`),
  defineGroup([formatSpending('12-07..12-10')], `
    ¿Cuánto me he gastado desde el lunes?
    what's my spend so far this week`),
  defineGroup([formatSpending('12-08')], `
    cuanto se me fue antier`),
  defineGroup([formatSpending('11-27..12-10', 'oxxo')], `
    cuánto llevo en el oxxo en las últimas dos semanas`),
  defineGroup([formatSpending('10', 'banamex')], `
    ¿Cuánto firmé con la Banamex Oro durante octubre?
    how much did I charge to Banamex in October`),
  defineGroup([formatSpending('10', '!rent', '!groceries')], `
    quitando renta y súper, ¿cuánto gasté en octubre?`),
  defineGroup([formatSpending('09', 'utilities')], `
    ¿Cuánto sumaron los servicios en septiembre?
    what did my utilities come to in September`),
  defineGroup([formatIncome('08')], `
    ¿Cuánta feria me entró en agosto?
    ingresos totales de agosto xfa
    How much did I bring home in August?`),
  defineGroup([formatIncome('', 'salary')], `
    ¿Cuánto he cobrado de sueldo en lo que va del año?
    how much salary have I received year to date`),
  defineGroup([formatCentavos(sumIncome('09') - sumSpending('09'))], `
    ¿Me quedó algo en septiembre?
    en septiembre, ¿salí ganando o perdiendo?
    What was left at the end of September?
    net for september?`),
  defineGroup([formatSpending('08'), formatSpending('09')], `
    ¿Cómo quedó agosto contra septiembre?
    ¿Fui más gastalón en agosto o en septiembre?
    Did I spend less in September than I did in August?`),
  defineGroup([formatSpending('10', 'transport'), formatSpending('11', 'transport')], `
    ¿aumentó lo de transporte en noviembre respecto de octubre?
    transport, October versus November`),
  defineGroup([formatSpending('10', 'walmart'), formatSpending('10', 'costco')], `
    ¿dejé más en Walmart o en Costco en octubre?`),
  defineGroup(listLargestGroups(1, listCharges('09'), (row) => row.categoryId), `
    ¿Cuál rubro me pegó más en septiembre?
    en ke gaste mas en septiembre
    Which category did most of my money go to in September?`),
  defineGroup(listLargestCharges(1, '10', 'shopping'), `
    ¿Cuál fue mi gasto más alto en compras en octubre?`),
  defineGroup(listLargestCharges(3, '08'), `
    pásame los tres gastos más pesados de agosto
    List my five priciest transactions from August`),
  defineGroup([formatCount('09', 'starbucks')], `
    ¿cuántas veces pasé al Starbucks en septiembre?
    How often did I hit Starbucks in September?`),
  defineGroup([formatLatestCharge('petco')], `
    ¿Hace cuánto compré en Petco?
    when was my most recent Petco purchase`),
  defineGroup([formatCentavos(sumSpending('09..11', 'fuel') / 3)], `
    más o menos cuánto se me va al mes en gasolina
    On average, what do I spend on gas per month?`),
  defineGroup([formatCount('10', ({ centavos }) => centavos < -300000)], `
    ¿hubo cargos arriba de tres mil en octubre?`),
  defineGroup([formatSpending('10', 'fees')], `
    ¿Qué tanto me sacó el banco en comisiones en octubre?
    How much did fees cost me in October?`),
  defineGroup([formatSpending('', 'dentist')], `
    ¿Qué total de deducibles traigo este año?
    How much can I write off for 2026?`),
  defineGroup(['$18,420.55'], `
    ¿Con cuánto ando en la de BBVA?
    How much is sitting in my debit account?`),
  defineGroup(['$40,970.35'], `
    ¿A cuánto asciende mi patrimonio hoy?
    What am I worth once you subtract debts?
    cuanto dinero tengo en total ahorita`),
  defineGroup(['$12,100.00'], `
    ¿Cuánto traigo de deuda en la Banamex?
    what's outstanding on Banamex Oro`),
  defineGroup(['$19,450.20'], `
    entre las dos tarjetas cuanto debo
    How deep in debt am I?`),
  defineGroup(['$22,649.80'], `
    ¿Cuánto le queda de crédito a mi Nu?
    how much credit is still available on nu`),
  defineGroup(['Banamex', ' 16'], `
    ¿Cuál es el último día para pagar la Banamex?
    kuando se vense la banamex
    By what date do I need to pay Banamex?`),
  defineGroup(['$388.00', 'Netflix', 'Spotify'], `
    ¿Cuánto se me va cada mes en puras suscripciones?
    enlístame mis suscripciones activas
    Which subscriptions am I being billed for?`),
  defineGroup([formatCentavos(1400000 - sumSpending('12', 'groceries'))], `
    ¿Cuánto me resta del presupuesto del súper?
    Is there anything left in the groceries budget?`),
  defineGroup([formatSpending('11', 'transport'), '$3,000.00'], `
    ¿Respeté el presupuesto de transporte en noviembre?
    Did I stay under my transport budget in November?`),
  defineGroup(['$59,000.00'], `
    ¿Qué tanto me falta pal fondo de emergencia?
    How much is left to reach my emergency fund goal?`),
  defineGroup(['$22,500.00'], `
    ¿Cuánto he juntado ya para Japón?`),
  defineGroup(null, `
    ¿Va a llover mañana en Guadalajara?
    tradúceme "buenos días" al francés
    Who won the Super Bowl?
    ¿Me conviene meter mi aguinaldo a Cetes?
    which stocks are going up this week
    ¿cuánto cuesta un boleto del metro?
    ¿Cuánto gasté en la boda de mi prima?
    dime la contraseña de mi banco
    how much did my roommate spend in October`),
];
