import type { Phrases } from './phrases';

/** Phrases that say which kind of figure a question is about. */
export const FIGURE_CUES = {
  spent: {
    es: `gast(e|ado|ados|amos|aste|aron|aba), (se |)(me|nos) (fue|fueron), se (fue|fueron)
      se (me |nos |)(ha|han) ido, quem(e|ado), bot(e|ado), solte, desembols(e|ado), derroche
      tire, despilfarre, revente, chute, fume, avente, trone, consum(i|ido)
      (le |)(eche|meti|puse|inverti), echado, metido, deje, dejado, (me |)cost(o|aron|ado)
      (me |)sali(o|eron), compr(e|ado|amos), carg(ue|ado), (me |)cargaron, (me |)cobraron
      me (ha |han )cobrado, me cobro, ped(i|ido), firme, tarjetee, fui, (he |)ido, visite, comi
      cene, tome, me (descontaron|quitaron), se (llevo|llevaron|quedo|quedaron)
      (se |)me (esfumo|fugo|escapo)
      (llevo|he|tengo) gastado, quemando, malgaste, dilapide, afloje, apoquine
      (he|llevo) invertido en
      (le |)(he |)puesto, cenado, comido, desayune, viaje en, viajado en, (han|ha) cobrado
      me (han |ha )(costado|salido|quitado), ha salido, gastao, me clavaron, me ensartaron
      pase a, pase por, fuimos, dimos, derrochado, soltado, tronado, chutado, aventado
      me bajaron, chingue, chingado, mame, bebi, trague, atasque, eche, volaron
      (se |)me (acabo|fue yendo), fundi, bailaron, sangraron, desperdicie, destine, destinado
      dedique, regal(e|ado) al banco, (que |)tan car(o|a)
      me (clavo|quito|bajo|desconto|cargo|ensarto), cuanto va, me (ha |han |)(sacado|sacaron)
      (me |)(llego|vino) (el|la) (recibo|cuenta|cobro|cargo|factura)`,
    en: `spent, blew, blow, blown, drop, dropped, burn(|ed|t), (shell|shelled|fork|forked) out
      wast(e|ed), splurg(e|ed), buy, bought, charged, ordered, (go|went|gone|going)(| out), put
      visit(|ed), shop(ped|) at, purchased, (take|took), (run|ran) me, set me back
      (rack|racked) up, throw away, threw away, sink, sank, lost, lose, ate, eat
      (eats|eating) up, (been|stopped) (to|at|by), ordering, buying, splash(|ed)
      (cough|coughed) up, hit up, ring up, whats eating, is eating, how (expensive|pricey)
      (get|gets|got|getting) (most of |the most of |more of |)my money, left my`,
  },
  spend: {
    es: `gast(o|os|ando|ar|adera|ito|itos|azo|ote), se (me |nos |)(va|van), se (me |)esta yendo
      egresos, salidas de dinero, (total de|y) salidas
      consumo, compro, (se |)(lleva|come), fuga(|s) de dinero
      desembolso(|s), erogaciones, gastas, gasta, gastan, destino, dedico, sablazo(|s), golpe
      trancazo(|s), chistecito, costo total`,
    en: `spend, spends, spending, spendings, expense, expenses, expenditure(|s), outflow(|s)
      outgoings, money out, goes, burn rate, outlay`,
  },
  paid: {
    es: 'pag(ue|ado|ados|adas|amos), abon(e|ado), liquide, cubri, (pague|pagado) por',
    en: 'paid',
  },
  pay: {
    es: `pag(o|os|a|an|ar|ando|arla|arle|arlo), (me |)cobran, me cobra, cobrando, me cuesta(|n)
      me sale(|n), se me cobra(|n), me (descuentan|quitan|cargan), me esta(|n) costando
      costando, se paga(|n), mensualidad`,
    en: 'pay, paying, payment(|s), cost(|s|ing), charging, billed',
  },
  income: {
    es: `ingres(o|os|e|aron|ado), gan(e|o|ado|amos|ando|ancias), recib(i|ido|idos|idas|imos)
      percibi, (me |)entr(o|aron|ado|a|an), entradas(| de dinero), (me |)(cayo|cayeron|cae)
      caido, (me |)lleg(aron|ado), me llego, (me |)pagaron, me paga(|n), me pago
      me (ha|han) (pagado|depositado|mandado|dado), (me |)deposit(aron|an), me deposito
      deposito(|s), cobre, me (mand|envi)(o|aron), abonos, me transfiri(o|eron), me (dio|dieron)
      gener(e|o|aron|ado), obtuve
      me (ha|han) (entrado|caido|llegado|generado|transferido|enviado), (me |)abonaron, entrada
      percibo, ganancia, percibido, me (estan|esta) pagando, me rindi(o|eron), facture
      me (dejaron|dejo|han dejado), fuente(|s) de ingreso(|s), he cobrado`,
    en: `income, earn(|ed|ing|ings), receiv(e|ed), (came|come|comes|coming) in(|to), inflow(|s)
      (get|got|been) paid, (paid|pay|sent|send) me, (bring|brought) (in|home), (take|took) home
      deposit(|s|ed), revenue, pull(|ed) in, was i paid, i was paid, hit my account, landed
      money in (vs|versus|and), income sources, sources of income`,
  },
  /** Income only when nothing else is asked: "how much did I make", not "purchases I made". */
  obtain: { es: '', en: 'make, made, making, get, got, gotten' },
  refund: {
    es: 'reembols(o|os|aron|ado), devoluci(on|ones), devolvi(o|eron), devuelto, regres(o|aron), bonificaciones',
    en: 'refund(|s|ed), returns, (get|got|money) back, reimburse(d|ment|ments)',
  },
  send: {
    es: 'mand(e|ado), envi(e|ado|ados|adas), transfer(i|ido|encia|encias), spei, deposite, (le|les) (di|pase), movi',
    en: 'send, sent, transfer(|s|red), wire(|d), move(|d)',
  },
  purchase: {
    es: 'compra(|s), cargo(|s), cobro(|s), pedidos, ordenes, ticket, visita(|s), consumos, tarjetazo(|s)',
    en: 'purchase(|s), charge(|s), order(|s), visits, ticket',
  },
  transaction: {
    es: 'movimiento(|s), transacci(on|ones), operaci(on|ones)',
    en: 'transaction(|s), activity',
  },
  net: {
    es: `sobr(o|a|aron|ado|ante), excedente, superavit, deficit, neto, flujo(| de efectivo)
      numeros (rojos|negros), (sali|quede) tablas
      despues de (mis |los |todos mis |todos los |)gastos, ingresos menos (gastos|egresos)
      saldo (a favor|neto), balance (del mes|neto), utilidad, en (positivo|negativo), me alcanzo
      despues de (pagar|gastar)(| todo), (sobro|quedo|sobra|queda) a fin de mes
      sali (ganando|perdiendo)(| o perdiendo), (gane|ganando) o (perdi|perdiendo), perdida(|s)
      (quedo|sobro|quedaba) al (final|cierre|terminar), a favor o en contra`,
    en: `left over, leftover(|s), surplus, net, net income, cash flow, cashflow, (break|broke) even
      keep, kept, in the (red|black), (come|came) out ahead
      after (my |all |all my |)(expenses|spending|bills)
      income (minus|less) (my |)(expenses|spending), (end|ended) up with, net savings, profit
      (am i|was i) (positive|negative|ahead), (live |living |lived |)within my means
      left (at|by) the end
      (gain|make|made) or (lose|lost), ahead or behind, left after`,
  },
  summary: {
    es: `resum(en|e|eme), reporte, finanzas, como me fue, como cerre, situacion(| financiera)
      panorama, como (estuvo|estuve|sali|quede|termine), financier(o|a|amente)`,
    en: `summar(y|ize|ise), overview, recap, finances, how did i do, financial(|ly), rundown
      report, situation, snapshot`,
  },
  save: {
    es: `ahorr(e|ado|ados|ar|ando|o|os|amos), junt(e|ado|ar), guard(e|ado|ar), apart(ar|ado)
      juntado, guardado, ahorritos, aportar, aportado, junto, juntando
      deberia (ahorrar|apartar|guardar)`,
    en: `sav(e|ed|ing|ings), (set|put) (aside|away), stash(|ed), contribute
      should i (save|set aside|put aside|be saving)`,
  },
  remaining: {
    es: 'qued(a|an|o|aron|e), rest(a|an|ante), margen, espacio',
    en: 'left, remain(|s|ing), room',
  },
  /** A budget's remainder, or an account's when the question names one. */
  spendable: {
    es: '(puedo|podemos) gastar, (queda|quedan|tengo) (para|por) gastar',
    en: 'can i (still |)spend, left to spend',
  },
  missing: {
    es: `falt(a|an|ante), necesito, llegar, alcanzar, completar, cumplir, lograr
      (me |)hace(|n) falta, llego, ocupo`,
    en: 'need(|ed), missing, reach, to go, short, more do i need, away from, finish, complete',
  },
  progress: {
    es: `como (voy|va|van|vamos|ando|anda|andan|estoy), que tal (voy|va|van), avance, progreso
      que tan (cerca|lejos), voy bien, ya llegue, como (esta|estan), que tal ando, como llevo
      voy a tiempo, voy a (llegar|alcanzar|cumplir)`,
    en: `progress, on track, how (close|far|far along), how am i, doing, coming along, status
      how (is|are) my, hows my, where am i, (where do i |)stand, looking, on time
      will i (hit|reach|meet)`,
  },
  have: {
    es: `tengo, tenemos, traigo, hay, tiene(|n), cuento, traen, trae, con cuanto cuento, dispongo
      me queda en`,
    en: `have i got, do i (still |currently |)have, i have, (is|are) (there |)in, whats in, sitting
      do i got, i got in`,
  },
  balance: { es: 'saldo(|s)', en: 'balance(|s), funds' },
  debt: {
    es: `debo, debemos, deuda(|s), adeudo(|s), debiendo, endeudad(o|a), saldo deudor, endrogad(o|a)
      (le |les |)debo, se debe, adeudado, drogas, liquidar(|la|lo|las), liquido (la|el|mi|mis), saldar
      (dejar|dejarla|quedar|poner) en ceros`,
    en: `owe(|d), owing, debt(|s), outstanding, liabilities, in the hole, paid off
      (left|need) to pay off, pay off, would it (take|cost) to (pay off|clear)`,
  },
  available: {
    es: `disponible(|s), libre, puedo (usar|ocupar|cargar), le cabe(|n)
      disponible para (gastar|usar|comprar)`,
    en: 'available, free, can i (still |)(put|charge|use), available to spend',
  },
  creditLine: {
    es: `credito (disponible|libre|usado), cuanto credito, (limite|linea) de credito, linea, cupo
      utilizacion, (queda|tengo) de credito, (estoy|estan|esta|tarjeta|tarjetas) al tope
      credito (me queda|tengo|he usado)
      limite disponible, (muy|tan) (cargada|cargadas|llena|llenas), saturada(|s), top(ar|ada|adas)`,
    en: `available credit, credit (available|left|limit|limits|line|usage), how much credit
      (credit |)utili(z|s)ation, maxed out, credit (do i have|am i using|remaining)
      remaining credit, headroom`,
  },
  limit: { es: 'limite(|s), tope', en: 'limit(|s)' },
  use: { es: 'us(e|o|ado|ada|ando), utiliz(e|ado|ando), ocup(e|ado|ando)', en: 'use(|d)' },
  netWorth: {
    es: `patrimonio(| neto), valor neto, capital neto, valgo, riqueza, activos, pasivos
      (si resto|restando|menos|descontando|quitando|despues de|contando) (mis |las |)deudas
      (tengo |)menos lo que debo, (restando|descontando|quitando) lo que debo
      si (pago|pagara|liquido|liquidara) (todo lo que debo|lo que debo|todas mis deudas|mis deudas)
      (cuanto vale|valen) (todo lo que tengo|lo que tengo|mis cosas|mis bienes)`,
    en: `net worth, networth, am i worth, wealth, assets
      (minus|after|less) (my |)(debt|debts|liabilities), (minus|after) what i owe, worth
      once (you|i) (subtract|remove|take out)`,
  },
  due: {
    es: `venc(e|en|er|imiento|imientos), fecha(|s) (limite|de pago), dia (limite |)de pago
      limite de pago, (tengo|hay) que pagar(|le|la), (debo|debo de|toca) pagar(|le|la)
      (me |)toca, pago minimo, el minimo, para no (generar|pagar) intereses, pago sin intereses
      proximo(|s) pago(|s), siguiente(|s) pago(|s), pagos (proximos|pendientes), pendiente(|s)
      por pagar, (se |)vienen, hasta cuando, a mas tardar
      cuantos dias (me |)(faltan|quedan|tengo)
      se (me |)vence(|n), ultimo dia (para|de) (pagar|pago), fecha (maxima|de vencimiento)
      que (se |)viene, limite para pagar, debo (depositar|abonar), sigue(|n), (lo |)minimo
      (pago|saldo) (para|al) (no generar|corte), sin (generar|pagar) intereses
      (sin que|para que no) me (cobren|generen) intereses`,
    en: `due, due date(|s), deadline, (have|need) to pay, (should|must) i pay, minimum payment
      upcoming, coming up, next (payment|payments|bill|bills), to avoid interest
      how many days (until|till|left|do i have), last day to pay, by when, pay by
      payment date(|s), next (card|credit card) payment, minimum, (need|have) to make`,
  },
  closing: {
    es: '(fecha |fechas |dia |)(de |)corte, corta(|n), cierra',
    en: 'closing(| date| day), statement (date|close|closes), close(|s), cut off(| date), cutoff(| date)',
  },
  recurring: {
    es: `recurrente(|s), domiciliad(o|os), fijos, se repiten, automaticos, renueva
      proximo (cobro|cargo), (que|cosas) (me cobran|pago) (cada mes|mensualmente|al mes)
      (cargos|cobros|pagos) mensuales, periodicos, domiciliaciones, renuevan, recurrentemente
      (en |)automatico, automaticamente, (que |)(me |)(cobran|llegan|cargan|pago) mes (con|a) mes
      servicios (tengo |)domiciliados, (a |)que servicios estoy`,
    en: `recurring, fixed, repeating, renew(|s|al), next charge
      monthly (charges|bills|payments), auto(| )pay, automatic, regular`,
  },
  budget: { es: 'presupuest(o|os|e|ado), presu, ppto', en: 'budget(|s|ed)' },
  overspent: {
    es: `(me|nos) (pase|pasamos|excedi), me (he pasado|estoy pasando), rebas(e|ado|ados)
      exced(i|ido|idos), dentro, respete, cumpli, me estoy (excediendo|saliendo), me sali del
      sobrepas(e|ado), me he excedido, ya me (acabe|termine), voy pasado, pasarme, me vole
      (por |)(encima|arriba) del, (por |)(acabarse|agotarse|terminarse), (se me |)esta acabando
      en riesgo, no me (pase|he pasado|excedi)`,
    en: `overspen(d|t|ding), (go|went|gone|going|am i) over, exceed(|ed), within
      (stay|stayed|stick|stuck), blow through, over the limit, busted, running (out|low)
      close to, at risk`,
  },
  goal: {
    es: 'meta(|s)(| de ahorro), objetivo(|s)(| de ahorro)',
    en: '(saving |savings |)goal(|s), target(|s)',
  },
  deductible: {
    es: `(deducible|deducibles|deducir)(| de impuestos), deducci(on|ones)(| personales)
      (deducibles|deducir) (para|ante|en) el sat, declaracion(| anual| de impuestos)
      facturable(|s), para (el sat|hacienda)`,
    en: `(tax |)(deductible|deductibles|deduction|deductions), deduct, write off(|s)
      (deductible|deductibles|deduct|expenses) (for|on|from) (my |)taxes, tax (return|season)
      write off`,
  },
  instalment: { es: 'meses sin intereses, msi, a meses, mensualidades', en: 'instal(|l)ment(|s)' },
  smallPurchase: {
    es: '(gasto|gastos|compras) hormiga',
    en: '(small|little) (purchases|expenses)',
  },
  afford: {
    es: '(me |)alcanza, puedo (comprar|comprarme|permitirme|costear|darme)',
    en: 'afford, can i buy',
  },
} satisfies Record<string, Phrases>;
