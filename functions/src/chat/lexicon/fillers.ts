import type { Phrases } from './phrases';

/** Words that change no figure. */
export const FILLERS: Phrases = {
  es: `a, al, el, la, los, las, lo, le, les, un, una, unos, unas, de, del, en, con, por, para, pa
    pal, que, me, mi, mis, yo, nos, nuestro(|s), nuestra(|s), se, te, tu, su, sus, es, son
    fue, fueron, era, sido, esta, estan, este, estos, estas, estoy, ese, esa, eso, esos, esas
    esto, he, ha, han, hemos, hubo, tuve, tenido, hice, hecho, hicieron, hizo, realice
    llev(o|a|amos), va, van, voy, ando, cual, como, dime, di, dame, decir(|me), dices
    muestra(|me), mostrar(|me), ensename, pasame, ver, saber, quiero, quisiera
    (necesito|quiero|quisiera) saber(| si), dime si, gustaria, puedes, podrias, puedo, sabes
    checa(|me|r), revisa(|r), calcula(|me|r), busca(|me), hola, oye, oiga, buenas, buenos dias
    buen dia, buenas (tardes|noches), que onda, favor, porfa(|s|vor), porfis, plis, wey, we
    guey, bro, compa, carnal, amigo, neta, la verdad, pues, bueno, ok, entonces, osea, o sea
    nomas, nada mas, solo, solamente, puro(|s), pura(|s), ya, aun, todavia, ahora, ahorita
    actual(|es|mente), (este|el|al) momento, exactamente, aprox, aproximadamente, mas o menos
    o no, o que, dinero, lana, varo(|s), feria, plata, billete, dinerito, lanita, pesos, mxn
    todo(|s), toda(|s), general, algo, algun(|a|o), cosa(|s), durante, entre, sobre, tanto
    mucho, demasiado, bien, tambien, al final, final, diablos, rayos, chingados, carajos
    pinche(|s), demonios, activ(as|a), contratad(as|os), registrad(os|as|o), marcad(os|as|o)
    marque, concepto, recibo(|s), servicio, app(|s), alcorte, sigo, usando mi, tiempo
    asignado, proxim(o|a|os|as), tan, tal, asi, aqui, muy, mero, mera, nada, poco, cuentame
    platicame, indicame, informame, recuerdame, recordar(|me), explicame, ayudame, ayudas
    ayudar(|me), mira, a ver, aver, haber, fijate, sacame, saca, dar(|me), das, muestras
    pasas, dirias, podria, puede, podras, quisieras, queria, necesito ver, ocupo saber
    conocer, consultar, pregunta, duda, dato(|s), info, informacion, cifra, numeros
    exact(o|a), aproximad(o|a), real, realmente, complet(o|a), enter(o|a), global, totalmente
    rapido, rapidito, curiosidad, disculpa, perdon, hey, ey, ay, ah, eh, uy, mmm, jaja(|ja)
    jeje, chin, chale, orale, hijole, no (manches|mames|inventes), no (se|recuerdo|me acuerdo)
    por fa, x favor, amiga, mano, hermano, jefe, buen(|a), saludos, dicho, he estado, estado
    estaba, estuvo, estuvieron, estamos, andaba, vengo, llevaba, llevan, llevas, tuvo, tuvimos
    hicimos, hago, haz, hacer, realizad(o|os|as), registre, logre, pude, alcance a, termine
    acabe, resulto, aparece(|n), sea, ser, seria, habido, dio, dado, morlacos, baro(|s)
    pesitos, pasta, centavos, mio(|s), mia(|s), propi(o|a|os|as), mismo, misma, ambas, ambos
    (las|mis|los) 2, cada (una|uno), alguna(|s), algunos, demas, tanta, tantas, mucha, muchas
    muchos, bendit(o|a), dichos(o|a), maldit(o|a), mugros(o|a), ahora mismo
    (por|de) (ahora|momento), hoy en dia, apenas, siquiera, acaso, luego, pero, aunque, ademas
    incluso, igual, otra vez, de nuevo, pronto, siguiente, vigente(|s), personal(|es)
    bancari(o|a|os|as), tema, cuestion, relacionad(o|os|as), acerca, hacia, tipo, ir, ir a
    pedir, comprar, usar, ante, mediante, via, a traves, pesos mexicanos, casi, siento, creo
    parece, pienso, supongo, urge, urgente, interesa, preocupa, olvide, olvido, acuerdas
    recuerdas, pregunto, preguntaba, confirma(|r|me), dices si, decir si, checa si, sabes si
    ver si, ando (corto|corta|quebrado|quebrada), honestamente, sinceramente, en serio
    literal, basicamente, tengo (una |)(duda|pregunta|curiosidad), con (exactitud|precision)
    vinieron, viene, provienen, alla, aca, atras, ultimadamente, justo, precisamente
    especificamente, unicamente, principalmente, finalmente, practicamente, seguido, cerca
    alrededor, en (concreto|especifico|particular|realidad|resumidas cuentas)
    a fin de cuentas, fuerte, grande, alto, alta, grave, feo, duro, canon, cabron, chingo
    monton, buen rato, que es (en |)lo, echame, avientame, mandame, hazme, ponme, tirame
    sueltame, a (mi|la) cartera, (al|a mi|mi|el) bolsillo, de antemano
    (necesito|ocupo) (el|la|los|las|un|una|mi|mis|que me digas), sin (anestesia|rodeos|miedo|pena)
    antes de (llegar|que llegue), hol(i|is|iwis|ita), quiubo(|le), que (tranza|pex|rollo), oigan, ola
    buenas buenas, disculpe, chat, bot, asistente, (el|un) paro`,
  en: `a, an, the, i, im, ive, id, me, my, mine, we, our, you, u, it, its, is, are, was, were, be
    been, am, do, does, has, have, had, of, in, on, at, to, for, from, with, by, into
    toward(|s), via, using, through, across, during, about, around, over, under, as, up, out
    off, between, what, whats, which, how, hows, that, this, these, those, there, them
    one(|s), any, anything, some, all, everything, thing(|s), stuff, single, much, tell, show
    give, see, know, want, wanna, like, (would|id) like, can, could, let, check, find
    calculate, pull up, need to know, hi, hey, hello, yo, please, pls, plz, dude, ok, okay, so
    well, just, only, also, again, even, really, actually, lol, now, right now, current(|ly)
    at the moment, still, already, yet, so far, exactly, roughly, approximately
    the (heck|hell), or not, too much, a lot, money, bucks, dough, active, marked, bill(|s)
    end up, next, kindly, quick(|ly), question, curious, wonder(|ing), remind, look, looks
    lets, list out, display, run, figure(|s), number(|s), info, data, idea, mind, telling
    will you, would you, got any, there any, youre, theres, thats, here, their, they, us
    myself, own, both, each, whole, entire, full, grand, exact, rough, approx, ballpark, real
    kinda, basically, honestly, literally, generally, altogether, hmm, um, uh, oh, ugh, omg
    wow, bro, man, buddy, good (morning|afternoon|evening), damn, on earth, anyway, then, else
    too, very, lot(|s), bit, being, having, done, managed, manage, able, ended up, wind up
    soon, presently, at this point, as of, right, today so far, anymore, logged, recorded
    flagged, tagged, signed up, related, personal, kind(|s), sort, regarding, towards, onto
    inside, throughout, per, service(|s), cent(|s), worth of, when it comes to, in terms of
    may i, mexican pesos, almost, r, feel, feels, think, seems, guess, forgot, remember
    wondering, worried, confirm, (know|check|see|wondering|tell me) if, whether
    i have a question, help me (see|find|check), figure out, come, came, comes, back, down
    deep, badly, hard, big time, way, away, along, ahead of, specifically, particular(|ly)
    precisely, mainly, purely, simply, finally, actual, alone, itself, high, heavy, huge
    pretty, quite, rather, maybe, perhaps, tied up, parked
    stored, held, in advance, need (the|my|a)
    before (i |)(hit|hitting|reach|reaching), (at |)once, in one go, morning, afternoon, evening
    howdy, hiya, heya, sup, sorry, alright, cheers, btw, tbh`,
};
