import type { Phrases } from './phrases';

/** Phrases that say what to compute from the selected rows, or how the phrases relate. */
export const OPERATION_CUES = {
  howMuch: {
    es: `cuanto, cuanta, que tanto, cuantos (pesos|varos), monto, cantidad, importe, suma(|n|me)
      asciende(|n), ascendi(o|eron), a cuanto(| llego), cuantito, sumaron, sumo
      cuantos (gastos|ingresos) en total
      (hazme|haz|sacame|saca|echame|hacer|sacar) (la cuenta|las cuentas|cuentas|la suma)`,
    en: `how much, amount, sum, add up, the damage, added up, come to, came to, how big, how bad
      how much cash did i (blow|drop|burn|waste)`,
  },
  total: { es: 'total(|es), acumulado', en: 'total(|s), overall, altogether, in all' },
  combined: { es: 'junt(os|as), sumando', en: 'combined, together' },
  count: {
    es: 'cuant(os|as), veces, numero de, que tan seguido, ocasiones, cada cuanto, frecuencia',
    en: 'how many, times, number of, count, how often',
  },
  average: {
    es: `promedio, media, normalmente, suelo, usualmente, tipicamente, promedi(e|a)
      por lo (general|regular), generalmente, regularmente, acostumbro, habitual`,
    en: `average, avg, mean, usually, typical(|ly), normally, on avg, usual
      (what is a |whats a |)(typical|normal|average) month`,
  },
  perDay: { es: '(al|por|cada) dia, diari(o|a|os|amente)', en: '(a|per|each|every|by) day, daily' },
  perWeek: {
    es: '(a la|por|cada) semana, semanal(|es|mente)',
    en: '(a|per|each|every|by) week, weekly',
  },
  perMonth: {
    es: '(al|por|cada) mes, mensual(|es|mente), todos los meses, al mes',
    en: '(a|per|each|every) month, monthly',
  },
  perYear: {
    es: '(al|por|cada) ano, anual(|es|mente)',
    en: '(a|per|each|every) year, yearly, annual(|ly)',
  },
  perPurchase: {
    es: '(por|cada) (compra|visita|pedido|viaje|vez|ida|carga)',
    en: '(per|each) (purchase|visit|order|ride|trip|transaction|time)',
  },
  when: { es: 'cuando, (que |)fecha, hace cuanto', en: 'when, whens, (what |)date, how long ago' },
  latest: {
    es: 'ultim(o|a|os|as)(| vez), (mas |)reciente(|s)',
    en: 'last(| time), latest, (most |)recent, newest',
  },
  earliest: { es: 'primer(|a|o)(| vez)', en: 'first(| time), earliest, oldest' },
  more: { es: 'mas', en: 'more, most, mostly, more expensive, pricier, (most|more) cash' },
  less: { es: 'menos', en: 'less, least, fewer, less expensive, cheaper' },
  largest: {
    es: `mas (grande|grandes|caro|cara|caros|caras|fuerte|fuertes|alto|alta|altos|altas|pesado|pesados|costoso|costosa|gordo|choncho|elevado|importantes)
      mayor(|es), mayor parte, principal(|es), maximo
      mas (pesada|cariñoso|grandecito|cañon|elevados|elevada|costosos|costosas|importante|gorda)
      gastotes, de un (jalon|golpe|trancazo), (en|de) una sola (compra|vez|exhibicion)`,
    en: `biggest, largest, highest, top, most expensive, priciest, costliest, main, max, big, large
      heaviest, greatest, major, maximum, number 1, number one, rank(|ed|ing), sort(|ed)`,
  },
  smallest: {
    es: 'mas (chico|chica|chicos|pequeno|pequena|barato|barata|bajo|baja), menor(|es)',
    en: 'smallest, cheapest, lowest, least expensive',
  },
  byCategory: {
    es: `categoria(|s), rubro(|s), en que, en q, desglos(e|a|ame|ado), distribu(ye|yen|cion)
      repart(e|en|io), en que cosas, a que, tipo de gasto(|s), area(|s), divid(e|en|io)`,
    en: `categor(y|ies), breakdown, break down, broken down, on what, split, area(|s)
      type(|s) of (spending|expense|expenses)`,
  },
  byMerchant: {
    es: '(en que |)(comercio|comercios|tienda|tiendas|lugar|lugares|negocio|negocios|establecimiento|establecimientos), quien(|es)',
    en: 'merchant(|s), store(|s), shop(|s), place(|s), vendor(|s), retailer(|s), business(|es), who, whom, payee(|s)',
  },
  where: { es: 'donde, adonde', en: 'where, wheres' },
  byAccount: {
    es: '(en |)(que|cual|cada|por) (cuenta|banco), cual de mis cuentas',
    en: '(which|what|each|per|by) (account|bank), which of my accounts',
  },
  byCard: {
    es: '(en |)(que|cual|cada|por) tarjeta(|s), cual de mis tarjetas',
    en: '(which|what|each|per) (credit |)card, which of my cards',
  },
  byMonth: {
    es: `(en |)(que|cual) mes, mes (a|por|con) mes, mes(| en el| en) que, mes donde, mi mes
      el mes con, meses`,
    en: '(which|what|by) month, month (by|to|over) month, month, months',
  },
  byWeek: { es: '(en |)(que|cual) semana', en: '(which|what) week' },
  byDay: {
    es: '(en |)(que|cual) dia, dia(| en el| en) que, mi dia, el dia con',
    en: '(which|what) day',
  },
  compare: {
    es: `compar(a|ame|ar|ado|ada|ados|acion|ativo|ativa|ando|alo|an), diferencia, (con |)respecto
      frente, cambi(o|aron), subi(o|eron|do), baj(o|aron|e|ado), aument(o|aron|e|ado)
      disminuy(o|eron), crecio, vario, a comparacion, en relacion
      (he |)(aumentado|bajado|cambiado|disminuido|reducido), reduje, variacion, incremento
      comparan, evolucion(|o|ado|aron)`,
    en: `compar(e|ed|es|ing|ison), difference, chang(e|ed), increas(e|ed), decreas(e|ed), higher
      lower, (go|went|gone) (up|down), up or down, stack up, bigger, smaller, rise, rose, grew
      trend(|ing), cut back, relative`,
  },
  versus: { es: 'vs, contra', en: 'vs, versus, against, than' },
  or: { es: 'o, u', en: 'or' },
  and: { es: 'y, e, ni', en: 'and, plus, nor' },
  exclude: {
    es: `sin, sin (contar|incluir|considerar|tomar en cuenta), excepto, salvo, quitando, excluyendo
      descontando, (aparte|fuera) (de|del), que no (sea|sean|fuera), todo menos
      no (cuentes|incluyas)`,
    en: 'without, except, exclud(e|ing), (not|without) (counting|including), besides, other than, (apart|aside) from, minus, leaving out, but',
  },
  list: {
    es: `cuales, list(a|ame|ado), enlista, detalle, historial, enumera
      (que|cuales) (compre|gastos)`,
    en: 'list, history, details, itemize',
  },
  share: {
    es: 'porcentaje, por ciento, porciento, (que |)(parte|proporcion), tasa',
    en: 'percent(|age), share, portion, fraction, proportion, rate',
  },
  past: { es: 'era, eran', en: 'did, whatd, whered' },
  /** Stands for the subject of the previous question. */
  reference: {
    es: '(en|de) eso, ahi, alli',
    en: '(on|at|for) (that|it), (spend|spent|go|buy|shop) there',
  },
  followUp: {
    es: 'que tal, que hay de, ese (mes|ano|periodo), esa semana',
    en: '(what|how) about, same for, that (month|year|week)',
  },
  thanks: { es: '(muchas |mil |)gracias', en: 'thanks, thank you, thx' },
  help: {
    es: 'ayuda, que (puedes|sabes) hacer, que (te |)puedo preguntar(|te), quien eres, como funcionas, en que (me |)(puedes ayudar|puedes ayudarme|ayudas)',
    en: 'help, what can (you do|i ask), who are you, how does this work',
  },
  /** Advice, forecasts, definitions, commands and negations: no query answers them. */
  unsupported: {
    es: `por que, porque, deberia, conviene, recomiend(as|a|ame), consejo(|s), sugieres, tips, no
      nunca, si
      como (puedo|le hago|hago|ahorro|ahorrar|gasto|gastar|pago|pagar|bajo|bajar|funciona|funcionan|saco|se calcula)
      (voy|vas|va|vamos) a (gastar|ganar|tener|ahorrar|sobrar|quedar), gastare, ganare, tendre
      tenia, debia, que (es|son|significa), a (como|cuanto) esta, cuanto (cuesta|cuestan|vale)
      precio, mejor, invertir, invierto, transfiere(|le), borra(|r), elimina(|r), cancela(|r)
      crea(|r|me), agrega(|r), registra(|r), pon, paga (mi|la|el), (era|fue) (mi|el) saldo
      los (lunes|martes|miercoles|jueves|viernes|sabados|domingos), mueve, bloquea, cambia
      me gusta(|n), gaste al final (de|del), tasa de interes, buro, pronostico, proyeccion
      en linea, por internet, buena idea, vale la pena, ponme un
      prestaron, que tasa, debe, deben, le (cobran|cobraron|pagan|toca)
      (que|cual) banco (da|paga|ofrece|cobra)
      hazme (un presupuesto|una meta|una transferencia|un plan)`,
    en: `why, should, recommend, advice, advise, suggest, tip(|s), not, never, didnt, dont, if
      would, how (can|do|could) i, how to, will i, going to (spend|earn|have|save), forecast
      predict, did i have in (my|the|savings|checking)
      (what is|whats) (a|an), explain, best, invest, delete, cancel
      create, add, set, remove, was my (balance|debt|net worth), score, interest rate, apr
      good idea, worth it`,
  },
} satisfies Record<string, Phrases>;
