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

/** Model-written and model-labelled, after the parser was finished. Do not tune the parser to them. */
// prettier-ignore
export const HELD_OUT_QUESTIONS = [
  defineGroup([formatSpending('07')], `
    ¿Qué tanto desembolsé en julio?
    a ver dime cuanto se gasto en julio en total
    How much money left my accounts in July?`),
  defineGroup([formatSpending('09', 'food')], `
    ¿Cuánto se me fue en andar comiendo en la calle en septiembre?
    what's my restaurant tab for September`),
  defineGroup([formatSpending('08', 'groceries')], `
    cuanto gaste en el supermecado en agosto
    How much did I end up paying for groceries in August?`),
  defineGroup([formatSpending('10', 'rappi')], `
    ¿Cuánto pedí en Rappi en octubre?
    how much did rappi get out of me in october`),
  defineGroup([formatSpending('', 'gym')], `
    ¿Cuánto llevo pagado de Smart Fit en el año?
    What has the gym cost me in 2026?`),
  defineGroup([formatSpending('09', 'walmart')], `
    cuanto deje en el wallmart en septiembre
    Walmart spending for Sept?`),
  defineGroup([formatSpending('10', 'health')], `
    ¿A cuánto llegaron mis gastos de salud de octubre?
    What were my medical expenses in October?`),
  defineGroup([formatSpending('10-10..10-20', 'transport')], `
    ¿cuánto fue de transporte entre el 10 y el 20 de octubre?
    transport spend Oct 10 - Oct 20`),
  defineGroup([formatSpending('12')], `
    ¿Cuánto llevo quemado esta quincena?
    How much have I spent since the start of December?`),
  defineGroup([formatSpending('12-05')], `
    cuanto me gaste el sabado`),
  defineGroup([formatSpending('12-01..12-10', 'uber')], `
    uber de los ultimos diez dias, cuanto?`),
  defineGroup([formatSpending('09', 'nu')], `
    ¿Cuánto consumí con mi tarjeta de Nu en septiembre?
    Total charged to my Nu card in September`),
  defineGroup([formatSpending('09', '!housing')], `
    Aside from housing, what did I spend in September?`),
  defineGroup([formatSpending('11', 'entertainment')], `
    cuanto gaste en entretenimeinto el mes pasado
    How much did I spend on fun stuff last month?`),
  defineGroup([formatIncome('09')], `
    ¿Cuánto dinero recibí a lo largo de septiembre?
    d cuanto fueron mis ingresos en septiembre
    What were my total earnings for September?`),
  defineGroup([formatIncome('10', 'salary')], `
    ¿Cuánto me pagaron en la chamba en octubre?
    How much did my employer pay me in October?`),
  defineGroup([formatCentavos(sumIncome('08') - sumSpending('08'))], `
    ¿Pude ahorrar algo en agosto?
    de lo que gané en agosto, ¿cuánto me sobró?
    Did I have any money left over in August?
    August income against spending`),
  defineGroup([formatSpending('07'), formatSpending('08')], `
    ¿Qué mes salió más caro, julio o agosto?
    comparame lo que gaste en julio con lo de agosto
    How much did my spending differ between July and August?`),
  defineGroup([formatSpending('09', 'groceries'), formatSpending('10', 'groceries')], `
    ¿Gasté más en el súper en octubre que en septiembre?
    Were groceries higher in October than in September?`),
  defineGroup([formatSpending('11', 'fuel'), formatSpending('11', 'uber')], `
    ¿Qué me salió más caro en noviembre, la gasolina o el Uber?`),
  defineGroup(listLargestGroups(1, listCharges('08'), (row) => row.categoryId), `
    ¿En qué se me fue casi toda la lana en agosto?
    categoria con mas gasto en agosto
    What was my number one spending category in August?`),
  defineGroup(listLargestCharges(1, '09', 'groceries'), `
    ¿Cuál fue mi ticket más alto del súper en septiembre?`),
  defineGroup(listLargestCharges(3, '07'), `
    ¿Cuáles fueron los 3 cargos más grandes de julio?
    Show me the biggest things I paid for in July`),
  defineGroup([formatCount('10', 'fuel')], `
    ¿cuántas veces cargué gasolina en octubre?
    How many times did I fill up in October?`),
  defineGroup([formatLatestCharge('cinepolis')], `
    ¿Cuándo fui al cine por última vez?
    When did I last go to Cinepolis?`),
  defineGroup([formatCentavos(sumSpending('09..11', 'food') / 3)], `
    ¿Cuál es mi promedio mensual en restaurantes?
    What does eating out usually run me a month?`),
  defineGroup([formatCount('09', ({ centavos }) => centavos < -150000)], `
    Which expenses were above $1,500 in September?`),
  defineGroup([formatSpending('', 'fees')], `
    ¿Cuánto he perdido en comisiones en todo el año?
    How much has the bank charged me in fees this year?`),
  defineGroup([formatSpending('', 'dentist')], `
    ¿Cuánto tengo marcado como deducible en 2026?
    Total deductible expenses so far this year?`),
  defineGroup(['$42,000.00'], `
    ¿Cuánto hay guardado en mi cuenta de Hey?
    What's my savings account at?`),
  defineGroup(['$40,970.35'], `
    ¿Cómo anda mi patrimonio neto?
    Tell me my current net worth
    cual es mi saldo juntando todo`),
  defineGroup(['$7,350.20'], `
    ¿En cuánto va mi deuda de la Nu?
    how much do i still owe nu`),
  defineGroup(['$19,450.20'], `
    ¿Cuánto les debo a los bancos?
    What's the combined balance of my credit cards?`),
  defineGroup(['$32,900.00'], `
    ¿Qué disponible trae la Banamex?
    How far am I from the limit on my Banamex?`),
  defineGroup(['Nu', ' 24'], `
    ¿Para qué fecha es el pago de Nu?
    cuando me toca la nu
    What's the due date for my Nu bill?`),
  defineGroup(['$388.00', 'Netflix', 'Spotify'], `
    ¿Qué suscripciones me están cobrando?
    total mensual de mis subscripciones
    Can you list all of my subscriptions?`),
  defineGroup([formatCentavos(300000 - sumSpending('12', 'transport'))], `
    ¿Cuánto margen tengo en el presupuesto de transporte?
    How much transport budget is remaining?`),
  defineGroup([formatSpending('11', 'groceries'), '$14,000.00'], `
    ¿Rebasé el presupuesto del súper el mes pasado?
    Did I blow my grocery budget in November?`),
  defineGroup(['$37,500.00'], `
    ¿Cuánto me hace falta pa irme a Japón?
    How much do I still need to save for Japan?`),
  defineGroup(['$31,000.00'], `
    ¿Cuánto tiene ya mi fondo de emergencia?`),
  defineGroup(null, `
    ¿A qué hora juega el América?
    pásame una canción para estudiar
    Write me a haiku about autumn
    ¿Qué afore da mejores rendimientos?
    Is now a good time to buy dollars?
    ¿cuánto cobra Uber al aeropuerto?
    ¿Cuánto gasté en el cumpleaños de mi mamá?
    bloquea mi tarjeta Nu
    how much does my neighbor earn`),
];
