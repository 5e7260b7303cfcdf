import { defineGroup, formatIncome, formatSpending } from '../expectedFigures';

// prettier-ignore
export const TOTAL_QUESTIONS = [
  defineGroup([formatSpending('11')], `
    ¿Cuánto gasté en noviembre?
    cuanto gaste el mes pasado
    kuanto gaste el mes pasao
    cuanta lana se me fue en nov
    ¿Cuál fue mi gasto total de noviembre de 2026?
    total de gastos noviembre
    sácame la cuenta de cuánto gasté en noviembre
    en 2026, ¿cuánto gasté en noviembre?
    oye, ¿me dices cuánto me gasté en todo noviembre porfa?
    cuantogaste el mespasado
    a cuánto ascendieron mis gastos en el mes de noviembre
    How much did I spend last month?
    what was my total spending for november
    how mcuh did i spnd in novemebr
    cuánto dinero salió de mis cuentas en noviembre`),
  defineGroup([formatSpending('12')], `
    cuánto llevo gastado este mes
    cuanto he gastado en lo que va del mes
    cuánto llevo en diciembre
    how much have I spent so far this month?
    month to date spending
    cuánto he gastado este mes hasta hoy
    ¿cómo van mis gastos de este mes?`),
  defineGroup([formatSpending('')], `
    cuánto he gastado en lo que va del año
    gastos 2026
    how much have i spent this year
    cuanto he gastado de enero a la fecha`),
  defineGroup([formatSpending('11', 'food')], `
    cuanto gaste en comida en nobiembre
    ¿Cuánto se me fue en restaurantes el mes pasado?
    cuanto me gaste comiendo fuera en noviembre
    How much did I blow on eating out last month?
    food spending november
    how much cash did I blow on food in November
    Siento que gasto mucho en comida, ¿cuánto fue en noviembre?
    cuánto de mi sueldo se fue en comida en noviembre
    cuanto gaste en comdia el mes anterior
    en noviembre, ¿cuánto fue de comida?
    cuánto gasté en restaurantes y cafés en noviembre`),
  defineGroup([formatSpending('10', 'groceries')], `
    cuanto gaste en el super en octubre
    q tanto gaste en despensa en oct
    grocery bill for October?
    cuánto fue del mandado en octubre
    gastos de supermercado de hace dos meses
    cuánto gasté en compras del súper el mes antepasado`),
  defineGroup([formatSpending('11', 'fuel')], `
    cuánto le eché de gasolina en noviembre
    cuanto gaste en gasolna el mes pasado
    how much on gas last month
    cuanta gasolina le puse al coche en noviembre
    cuánto gasté en gas en noviembre`),
  defineGroup([formatSpending('11', 'uber')], `
    cuanto gaste en uber en noviembre
    cuánto me gasté en ubers el mes pasado
    How much did Uber rides cost me in November?
    cuanto pague en viajes de uber en nov`),
  defineGroup([formatSpending('11', 'uber eats')], `
    cuanto gaste en ubereats en noviembre
    Uber Eats total last month`),
  defineGroup([formatSpending('11', 'oxxo')], `
    cuánto dejé en el Oxxo el mes pasado
    cuanto gaste en el oxo en noviembre
    what did I spend at OXXO in Nov`),
  defineGroup([formatSpending('', 'fonda')], `
    cuánto he gastado en la fonda de doña chelo este año
    how much at Fonda Doña Chelo in 2026`),
  defineGroup([formatSpending('10', 'tacos')], `
    cuanto gaste en tacos en octubre
    cuánto gasté en la taquería el güero en octubre`),
  defineGroup([formatSpending('11', 'amazon')], `
    cuánto compré en Amazon en noviembre
    cuanto gaste en amazn el mes pasado
    total of my amazon purchases in november`),
  defineGroup([formatSpending('11', 'starbucks')], `
    cuanto gaste en starbuks en noviembre
    how much did I spend on coffee last month`),
  defineGroup([formatSpending('11', 'cfe')], `
    cuánto pagué de luz en noviembre
    de cuánto me llegó el recibo de la luz el mes pasado
    how much was my electricity bill in november`),
  defineGroup([formatSpending('', 'rent')], `
    cuánto he pagado de renta este año
    total rent paid in 2026`),
  defineGroup([formatSpending('11', 'fees')], `
    cuánto pagué de comisiones en noviembre
    ¿Cuánto me cobró el banco de comisiones e intereses el mes pasado?
    did I pay any bank fees last month?
    me cobraron alguna comision en noviembre?`),
  defineGroup([formatSpending('', 'card interest')], `
    cuánto he pagado de intereses este año
    how much interest did I pay on my cards this year`),
  defineGroup([formatSpending('', 'dentist')], `
    cuánto llevo de deducibles este año
    ¿Cuánto puedo deducir en 2026?
    what are my tax deductible expenses this year
    gastos deducibles para mi declaración anual
    cuanto tengo en gastos deducibles para el SAT`),
  defineGroup([formatSpending('11', 'cash')], `
    cuánto saqué del cajero en noviembre
    cuanto efectivo retire el mes pasado
    how much cash did I withdraw in November`),
  defineGroup([formatSpending('', 'marco')], `
    cuánto le he mandado a Marco este año
    how much did I send to Marco in 2026
    cuánto he transferido a otras personas este año`),
  defineGroup([formatSpending('11-16..11-30')], `
    cuánto gasté la quincena pasada
    gastos de la segunda quincena de noviembre
    spending in the second half of november`),
  defineGroup([formatSpending('12-05..12-06')], `
    cuanto me queme el finde
    cuánto gasté el fin de semana pasado
    how much did I spend over the weekend`),
  defineGroup([formatSpending('11-03..11-15')], `
    cuanto gaste del 3 al 15 de nov
    gastos entre el 3 y el 15 de noviembre
    how much did I spend from Nov 3 to Nov 15
    spending november 3-15
    cuanto gaste del 03/11/2026 al 15/11/2026
    cuánto gasté del 3 al 15 del mes pasado
    how much did i spend between November 3rd and 15th`),
  defineGroup([formatSpending('11-30..12-06')], `
    cuanto gaste la semana pasada
    last week's spending`),
  defineGroup([formatSpending('12-09')], `
    cuanto gaste ayer
    cuánto gasté el miércoles
    what did I spend on December 9th
    cuánto gasté el día 9`),
  defineGroup([formatSpending('09-11..12-10', 'transport')], `
    cuanto gaste en transporte en los ultimos 3 meses
    transportation costs over the past three months`),
  defineGroup([formatSpending('09..11', 'pets')], `
    cuánto gasté en mi perro de septiembre a noviembre
    pets spending between September and November
    gasto en mascotas en septiembre, octubre y noviembre`),
  defineGroup([formatSpending('10..12', 'health')], `
    cuánto he gastado en salud desde octubre
    health spending this quarter`),
  defineGroup([formatSpending('11', 'nu')], `
    cuánto gasté con la Nu en noviembre
    cuanto le cargue a mi tarjeta nu el mes pasado
    how much did I put on my Nu card in November`),
  defineGroup([formatSpending('11', 'debit')], `
    cuánto gasté con débito en noviembre
    cuanto salio de mi cuenta de nomina el mes pasado
    spending from my BBVA account last month`),
  defineGroup([formatSpending('11', 'nu|banamex', 'food')], `
    cuánto gasté en comida con tarjeta de crédito en noviembre
    restaurants on my credit cards last month`),
  defineGroup([formatSpending('11', '!rent')], `
    cuánto gasté en noviembre sin contar la renta
    sin la renta, cuanto gaste el mes pasado
    cuánto gasté en noviembre en todo menos renta
    spending last month excluding rent`),
  defineGroup([formatSpending('11', 'uber|didi')], `
    cuánto gasté en uber y didi en noviembre
    cuanto se me fue entre Uber y Didi el mes pasado`),
  defineGroup([formatIncome('11')], `
    cuánto gané en noviembre
    cuanto dinero me entro el mes pasado
    ¿cuáles fueron mis ingresos de noviembre?
    cuanta lana me cayo en nov
    how much did I make last month
    How much money came in during November?
    cuántos ingresos tuve en noviembre`),
  defineGroup([formatIncome('11', 'salary')], `
    cuánto me depositaron de nómina en noviembre
    what was my salary last month`),
  defineGroup([formatIncome('', 'yield')], `
    cuánto he ganado de intereses este año
    cuanto me han dado de rendimientos en 2026`),
  defineGroup([formatIncome('10', 'julia')], `
    cuánto me mandó Julia en octubre
    how much did Julia send me in October`),
  defineGroup([formatSpending('11', 'food|groceries|shopping|entertainment', ({ centavos }) => centavos >= -15000)], `
    cuánto se me fue en gastos hormiga en noviembre`),
  defineGroup(['$199.90'], `
    cuánto me devolvió amazon en noviembre
    did I get any refunds last month`),
  defineGroup(['$8,000.00'], `
    cuánto le pagué a la tarjeta en noviembre
    cuanto abone a la nu el mes pasado
    how much did I pay toward my credit cards in November`),
  defineGroup(['$2,000.00'], `
    cuánto transferí a mi cuenta de ahorro en noviembre
    how much did I move to savings last month`),
  defineGroup(['$0.00'], `
    cuánto gasté en viajes en noviembre
    cuanto gaste en Soriana el mes pasado
    how much did I spend in March
    cuánto gasté el año pasado`),
];
