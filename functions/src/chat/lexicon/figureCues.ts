import type { Phrases } from './phrases';

/** Phrases that say which kind of figure a question is about. */
export const FIGURE_CUES = {
  spent: {
    es: `gast(e|ado|ados|amos|aste|aron|aba), (se |)(me|nos) (fue|fueron), se (fue|fueron)
      se (me |nos |)(ha|han) ido, quem(e|ado), bot(e|ado), solte, desembols(e|ado), derroche, tire
      despilfarre, revente, chute, fume, avente, trone, consum(i|ido), (le |)(eche|meti|puse|inverti)
      echado, metido, deje, dejado, (me |)cost(o|aron|ado), (me |)sali(o|eron), compr(e|ado|amos)
      carg(ue|ado), (me |)cargaron, (me |)cobraron, me (ha |han )cobrado, me cobro, ped(i|ido), firme
      tarjetee, fui, (he |)ido, visite, comi, cene, tome, me (descontaron|quitaron), se (llevo|llevaron)`,
    en: `spent, blew, blow, blown, drop, dropped, burn(|ed|t), (shell|shelled|fork|forked) out
      wast(e|ed), splurg(e|ed), buy, bought, charged, ordered, (go|went|gone|going)(| out), put
      visit(|ed), shop(ped|) at, purchased, (take|took)`,
  },
  spend: {
    es: 'gast(o|os|ando|ar|adera|ito|itos|azo|ote), se (me |nos |)(va|van), se (me |)esta yendo, egresos, salidas de dinero, consumo, compro',
    en: 'spend, spends, spending, spendings, expense, expenses, expenditure(|s), outflow(|s), outgoings, money out',
  },
  paid: { es: 'pag(ue|ado|ados|adas|amos), abon(e|ado)', en: 'paid' },
  pay: {
    es: 'pag(o|os|a|an|ar|ando|arla|arle|arlo), (me |)cobran, me cobra, cobrando, me cuesta(|n), me sale(|n)',
    en: 'pay, paying, payment(|s), cost(|s|ing), charging, billed',
  },
  income: {
    es: `ingres(o|os|e|aron|ado), gan(e|o|ado|amos|ando|ancias), recib(i|ido|idos|idas|imos), percibi
      (me |)entr(o|aron|ado|a|an), entradas(| de dinero), (me |)(cayo|cayeron|cae), caido, (me |)lleg(aron|ado)
      me llego, (me |)pagaron, me paga(|n), me pago, me (ha|han) (pagado|depositado|mandado|dado)
      (me |)deposit(aron|an), me deposito, deposito(|s), cobre, me (mand|envi)(o|aron), abonos
      me transfiri(o|eron), me (dio|dieron), gener(e|o|aron|ado), obtuve`,
    en: `income, earn(|ed|ing|ings), receiv(e|ed), (came|come|comes|coming) in(|to), money in, inflow(|s)
      (get|got|been) paid, (paid|pay|sent|send) me, (bring|brought) (in|home), (take|took) home, deposit(|s|ed), revenue`,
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
    es: 'compra(|s), cargo(|s), cobro(|s), pedidos, ordenes, ticket(|s), visita(|s), consumos, tarjetazo(|s)',
    en: 'purchase(|s), charge(|s), order(|s), visits, ticket',
  },
  transaction: { es: 'movimiento(|s), transacci(on|ones), operaci(on|ones)', en: 'transaction(|s), activity' },
  net: {
    es: `sobr(o|a|aron|ado|ante), excedente, superavit, deficit, neto, flujo(| de efectivo), numeros (rojos|negros)
      (sali|quede) tablas`,
    en: `left over, leftover(|s), surplus, net, net income, cash flow, cashflow, (break|broke) even, keep, kept
      in the (red|black), (come|came) out ahead`,
  },
  summary: { es: 'resum(en|e|eme), reporte, finanzas, como me fue, como cerre', en: 'summar(y|ize|ise), overview, recap, finances, how did i do' },
  save: { es: 'ahorr(e|ado|ados|ar|ando|o|os|amos), junt(e|ado|ar), guard(e|ado|ar), apart(ar|ado)', en: 'sav(e|ed|ing|ings), (set|put) (aside|away)' },
  remaining: { es: 'qued(a|an|o|aron|e), rest(a|an|ante), (puedo|podemos) gastar', en: 'left, remain(|s|ing), can i (still |)spend, left to spend, room' },
  missing: { es: 'falt(a|an|ante), necesito, llegar, alcanzar, completar, cumplir, lograr', en: 'need(|ed), missing, reach, hit, to go, short, more do i need' },
  progress: {
    es: 'como (voy|va|van|vamos|ando|anda|andan|estoy), que tal (voy|va|van), avance, progreso, que tan (cerca|lejos), voy bien, ya llegue',
    en: 'progress, on track, how (close|far|far along), how am i, doing, coming along, status',
  },
  have: { es: 'tengo, tenemos, traigo, hay, tiene(|n), cuento, traen, trae', en: 'have i got, do i (still |currently |)have, i have, (is|are) (there |)in, whats in, sitting' },
  balance: { es: 'saldo(|s)', en: 'balance(|s), funds' },
  debt: { es: 'debo, debemos, deuda(|s), adeudo(|s), debiendo, endeudad(o|a), saldo deudor, endrogad(o|a)', en: 'owe(|d), owing, debt(|s), outstanding, liabilities' },
  available: { es: 'disponible(|s), libre', en: 'available, free' },
  creditLine: {
    es: `credito (disponible|libre|usado), cuanto credito, (limite|linea) de credito, linea, cupo, utilizacion
      (queda|tengo) de credito, al tope`,
    en: 'available credit, credit (available|left|limit|limits|line|usage), how much credit, (credit |)utili(z|s)ation, maxed out',
  },
  limit: { es: 'limite(|s), tope', en: 'limit(|s)' },
  use: { es: 'us(e|o|ado|ada|ando), utiliz(e|ado|ando), ocup(e|ado|ando)', en: 'use(|d)' },
  netWorth: { es: 'patrimonio(| neto), valor neto, capital neto, valgo, riqueza, activos', en: 'net worth, networth, am i worth, wealth, assets' },
  due: {
    es: `venc(e|en|er|imiento|imientos), fecha(|s) (limite|de pago), dia (limite |)de pago, limite de pago
      (tengo|hay) que pagar(|le|la), (debo|debo de|toca) pagar(|le|la), (me |)toca, pago minimo, el minimo
      para no (generar|pagar) intereses, pago sin intereses, proximo(|s) pago(|s), siguiente(|s) pago(|s)
      pagos (proximos|pendientes), pendiente(|s), por pagar, (se |)vienen, hasta cuando`,
    en: `due, due date(|s), deadline, (have|need) to pay, (should|must) i pay, minimum payment, upcoming
      coming up, next (payment|payments|bill|bills), to avoid interest`,
  },
  closing: { es: '(fecha |fechas |dia |)(de |)corte, corta(|n), cierra', en: 'closing(| date| day), statement (date|close|closes), close(|s), cut off(| date), cutoff(| date)' },
  recurring: {
    es: 'recurrente(|s), domiciliad(o|os), fijos, suscrit(o|a), se repiten, automaticos, renueva, proximo (cobro|cargo)',
    en: 'recurring, subscribed, fixed, repeating, renew(|s|al), next charge',
  },
  budget: { es: 'presupuest(o|os|e|ado), presu, ppto', en: 'budget(|s|ed)' },
  overspent: {
    es: '(me|nos) (pase|pasamos|excedi), me (he pasado|estoy pasando), rebas(e|ado|ados), exced(i|ido|idos), dentro, respete, cumpli',
    en: 'overspen(d|t|ding), (go|went|gone|going|am i) over, exceed(|ed), within, (stay|stayed|stick|stuck)',
  },
  goal: { es: 'meta(|s)(| de ahorro), objetivo(|s)(| de ahorro)', en: '(saving |savings |)goal(|s), target(|s)' },
  deductible: {
    es: '(deducible|deducibles|deducir)(| de impuestos), deducci(on|ones)(| personales)',
    en: '(tax |)(deductible|deductibles|deduction|deductions), deduct, write off(|s)',
  },
  instalment: { es: 'meses sin intereses, msi, a meses, mensualidades', en: 'instal(|l)ment(|s)' },
  afford: { es: '(me |)alcanza, puedo (comprar|comprarme|permitirme|costear|darme)', en: 'afford, can i buy' },
} satisfies Record<string, Phrases>;
