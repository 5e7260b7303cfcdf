import type { Phrases } from './phrases';

/** Phrases that say what to compute from the selected rows, or how the phrases relate. */
export const OPERATION_CUES = {
  howMuch: { es: 'cuanto, cuanta, que tanto, cuantos (pesos|varos), monto, cantidad, importe, suma(|n|me), asciende(|n)', en: 'how much, amount, sum, add up, the damage' },
  total: { es: 'total(|es), acumulado', en: 'total(|s), overall, altogether, in all' },
  combined: { es: 'junt(os|as), sumando', en: 'combined, together' },
  count: { es: 'cuant(os|as), veces, numero de, que tan seguido', en: 'how many, times, number of, count, how often' },
  average: { es: 'promedio, media, normalmente, suelo, usualmente, tipicamente', en: 'average, avg, mean, usually, typical(|ly), normally' },
  perDay: { es: '(al|por|cada) dia, diari(o|a|os|amente)', en: '(a|per|each|every|by) day, daily' },
  perWeek: { es: '(a la|por|cada) semana, semanal(|es|mente)', en: '(a|per|each|every|by) week, weekly' },
  perMonth: { es: '(al|por|cada) mes, mensual(|es|mente)', en: '(a|per|each|every) month, monthly' },
  perYear: { es: '(al|por|cada) ano, anual(|es|mente)', en: '(a|per|each|every) year, yearly, annual(|ly)' },
  perPurchase: { es: '(por|cada) (compra|visita|pedido|viaje|vez|ida|carga)', en: '(per|each) (purchase|visit|order|ride|trip|transaction|time)' },
  when: { es: 'cuando, (que |)fecha, hace cuanto', en: 'when, whens, (what |)date, how long ago' },
  latest: { es: 'ultim(o|a|os|as)(| vez), (mas |)reciente(|s)', en: 'last(| time), latest, (most |)recent, newest' },
  earliest: { es: 'primer(|a|o)(| vez)', en: 'first(| time), earliest, oldest' },
  more: { es: 'mas', en: 'more, most, mostly' },
  less: { es: 'menos', en: 'less, least, fewer' },
  largest: {
    es: `mas (grande|grandes|caro|cara|caros|caras|fuerte|fuertes|alto|alta|altos|altas|pesado|pesados|costoso|costosa|gordo|choncho|elevado|importantes)
      mayor(|es), mayor parte, principal(|es), maximo`,
    en: 'biggest, largest, highest, top, most expensive, priciest, costliest, main, max, big, large',
  },
  smallest: { es: 'mas (chico|chica|chicos|pequeno|pequena|barato|barata|bajo|baja), menor(|es)', en: 'smallest, cheapest, lowest, least expensive' },
  byCategory: {
    es: 'categoria(|s), rubro(|s), en que, en q, desglos(e|a|ame|ado), distribu(ye|yen|cion), repart(e|en|io)',
    en: 'categor(y|ies), breakdown, break down, broken down, on what, split',
  },
  byMerchant: {
    es: '(en que |)(comercio|comercios|tienda|tiendas|lugar|lugares|negocio|negocios|establecimiento|establecimientos), quien(|es)',
    en: 'merchant(|s), store(|s), shop(|s), place(|s), vendor(|s), retailer(|s), business(|es), who, whom, payee(|s)',
  },
  where: { es: 'donde, adonde', en: 'where, wheres' },
  byAccount: { es: '(en |)(que|cual|cada|por) (cuenta|banco), cual de mis cuentas', en: '(which|what|each|per|by) (account|bank), which of my accounts' },
  byCard: { es: '(en |)(que|cual|cada|por) tarjeta(|s), cual de mis tarjetas', en: '(which|what|each|per) (credit |)card, which of my cards' },
  byMonth: { es: '(en |)(que|cual) mes, mes (a|por|con) mes, mes(| en el| en) que, mes donde', en: '(which|what|by) month, month (by|to|over) month' },
  byWeek: { es: '(en |)(que|cual) semana', en: '(which|what) week' },
  byDay: { es: '(en |)(que|cual) dia, dia(| en el| en) que', en: '(which|what) day' },
  compare: {
    es: `compar(a|ame|ar|ado|ada|ados|acion|ativo|ativa|ando|alo|an), diferencia, (con |)respecto, frente, cambi(o|aron)
      subi(o|eron|do), baj(o|aron|e|ado), aument(o|aron|e|ado), disminuy(o|eron), crecio, vario`,
    en: `compar(e|ed|es|ing|ison), difference, chang(e|ed), increas(e|ed), decreas(e|ed), higher, lower
      (go|went|gone) (up|down), up or down, stack up`,
  },
  versus: { es: 'vs, contra', en: 'vs, versus, against, than' },
  or: { es: 'o, u', en: 'or' },
  and: { es: 'y, e, ni', en: 'and, plus, nor' },
  exclude: {
    es: 'sin, sin (contar|incluir|considerar|tomar en cuenta), excepto, salvo, quitando, excluyendo, descontando, (aparte|fuera) (de|del), que no (sea|sean|fuera)',
    en: 'without, except, exclud(e|ing), (not|without) (counting|including), besides, other than, (apart|aside) from, minus, leaving out, but',
  },
  list: { es: 'cuales, list(a|ame|ado), enlista, detalle, historial', en: 'list, history, details' },
  share: { es: 'porcentaje, por ciento, porciento, (que |)(parte|proporcion), tasa', en: 'percent(|age), share, portion, fraction, proportion, rate' },
  followUp: { es: 'que tal, que hay de', en: '(what|how) about, same for' },
  help: {
    es: 'ayuda, que (puedes|sabes) hacer, que (te |)puedo preguntar(|te), quien eres, como funcionas, en que (me |)(puedes ayudar|puedes ayudarme|ayudas)',
    en: 'help, what can (you do|i ask), who are you, how does this work',
  },
  /** Advice, forecasts, definitions, commands and negations: no query answers them. */
  unsupported: {
    es: `por que, porque, deberia, conviene, recomiend(as|a|ame), consejo(|s), sugieres, tips, no, nunca, si
      como (puedo|le hago|hago|ahorro|ahorrar|gasto|gastar|pago|pagar|bajo|bajar|funciona|funcionan|saco|se calcula)
      (voy|vas|va|vamos) a (gastar|ganar|tener|ahorrar|sobrar|quedar), gastare, ganare, tendre, tenia, debia
      que (es|son|significa), a (como|cuanto) esta, cuanto (cuesta|cuestan|vale), precio, mejor, invertir, invierto
      transfiere(|le), borra(|r), elimina(|r), cancela(|r), crea(|r|me), agrega(|r), registra(|r), pon, ponme, hazme`,
    en: `why, should, recommend, advice, advise, suggest, tip(|s), not, never, didnt, dont, if, would
      how (can|do|could) i, how to, will i, going to (spend|earn|have|save), forecast, predict, did i have in
      (what is|whats) (a|an), explain, price, best, invest, delete, cancel, create, add, set, remove`,
  },
} satisfies Record<string, Phrases>;

/** Words that change no figure. */
export const FILLERS: Phrases = {
  es: `a, al, el, la, los, las, lo, le, les, un, una, unos, unas, de, del, en, con, por, para, pa, pal, que, me, mi, mis, yo
    nos, nuestro(|s), nuestra(|s), se, te, tu, su, sus, es, son, fue, fueron, era, sido, esta, estan, este, estos, estas, estoy
    ese, esa, eso, esos, esas, esto, ahi, he, ha, han, hemos, hubo, tuve, tenido, hice, hecho, hicieron, hizo, realice, llev(o|a|amos), va, van, voy, ando
    cual, como, dime, di, dame, decir(|me), dices, muestra(|me), mostrar(|me), ensename, pasame, ver, saber, quiero, quisiera
    (necesito|quiero|quisiera) saber(| si), dime si, gustaria, puedes, podrias, puedo, sabes, checa(|me|r), revisa(|r), calcula(|me|r), busca(|me)
    hola, oye, oiga, buenas, buenos dias, buen dia, buenas (tardes|noches), que onda, gracias, favor, porfa(|s|vor), porfis, plis
    wey, we, guey, bro, compa, carnal, amigo, neta, la verdad, pues, bueno, ok, entonces, osea, o sea, nomas, nada mas, solo, solamente, puro(|s), pura(|s)
    ya, aun, todavia, ahora, ahorita, actual(|es|mente), (este|el|al) momento, exactamente, aprox, aproximadamente, mas o menos, o no, o que
    dinero, lana, varo(|s), feria, plata, billete, dinerito, lanita, pesos, mxn, todo(|s), toda(|s), general, algo, algun(|a|o), cosa(|s)
    durante, entre, sobre, tanto, mucho, demasiado, bien, tambien, al final, final, diablos, rayos, chingados, carajos, pinche(|s), demonios
    activ(as|a), contratad(as|os), registrad(os|as|o), marcad(os|as|o), marque, concepto, recibo(|s), servicio, app(|s), alcorte, sigo, usando mi, tiempo, asignado, proxim(o|a)`,
  en: `a, an, the, i, im, ive, id, me, my, mine, we, our, you, u, it, its, is, are, was, were, be, been, am, do, does, has, have, had
    of, in, on, at, to, for, from, with, by, into, toward(|s), via, using, through, across, during, about, around, over, under, as, up, out, off, between
    what, whats, which, how, hows, that, this, these, those, there, them, one(|s), any, anything, some, all, everything, thing(|s), stuff, single, much
    tell, show, give, see, know, want, wanna, like, (would|id) like, can, could, let, check, find, calculate, pull up, need to know
    hi, hey, hello, yo, please, pls, plz, thanks, thank, thx, dude, ok, okay, so, well, just, only, also, again, even, really, actually, lol
    now, right now, current(|ly), at the moment, still, already, yet, so far, exactly, roughly, approximately, the (heck|hell), or not, too much, a lot
    money, bucks, dough, active, marked, bill(|s), end up, next`,
};
