import { listPhrases } from './phrases';

const SPANISH_INFINITIVES = `acabar, acumular, agarrar, aguantar, andar, anotar, apuntar, armar, arrojar
  atorar, aventar, cerrar, checar, chupar, clavar, comentar, considerar, contar, continuar, cuidar
  disparar, drenar, encontrar, ensenar, equipar, esfumar, evaporar, figurar, golpear, implicar, indicar
  informar, jalar, largar, llenar, llevar, lograr, manejar, marcar, mirar, necesitar, ordenar, parar
  pasar, pegar, pesar, rascar, reflejar, registrar, reportar, representar, restar, resultar, revisar
  rondar, sacar, significar, sumar, terminar, tomar, totalizar, tragar, tumbar, verificar, visitar, volar
  alimentar, absorber, atender, correr, corresponder, doler, entender, mantener, meter, parecer
  poner, responder, sostener, traer, abastecer, acudir, cubrir, escurrir, existir, incurrir, salir, surtir`;

const SPANISH_ENDINGS: Record<string, string> = {
  ar: 'ar|arme|arle|ando|ado|e|o|a|an|as|aron|amos|aba|ame',
  er: 'er|erme|erle|iendo|ido|i|io|e|en|ieron|imos',
  ir: 'ir|irme|irle|iendo|ido|i|io|e|en|ieron|imos',
};

const SPANISH_IRREGULAR_FORMS =
  'duele, mantuve, mantengo, pongo, puso, traje, trajo, salgo, doy, da, dan, vine, anduve, iba';

const ENGLISH_FORMS = `hit(|s|ting), run(|s|ning), ran, rack(|ed), pil(e|ed), stack(|ed), tall(y|ied), total(|l)ed
  amount(ed|s), accumulat(e|ed), accru(e|ed), incur(|red), drain(|ed|ing), swallow(|ed), suck(|ed), gobbled
  hurt(|s|ing), kill(|ed|ing), consum(e|ed|es|ing), takes, taking, taken, eats, grab(|bed), pick(|ed), stop(|ped)
  swing, swung, swip(e|ed), stock(|ed|ing), feed(|ing), cover(|ed), hand(|ed), gave, given, throw(|n|ing), threw
  pour(|ed), dump(|ed), sunk, bleed, bled, carry(|ing), hold(|ing), land, ended, turn(|ed), work(|ed) out
  subtract(|ed|ing), adding, added, counting, factor(|ing), account(ed|s) for, say, says, showing, seen, seem`;

function conjugateVerb(infinitive: string): string[] {
  return listPhrases(`${infinitive.slice(0, -2)}(${SPANISH_ENDINGS[infinitive.slice(-2)]})`);
}

/** Verbs that select no rows, as in "me costó surtir la despensa". The other words decide the query. */
export const listLightVerbs = (): string[] => [
  ...listPhrases(SPANISH_INFINITIVES).flatMap(conjugateVerb),
  ...listPhrases(SPANISH_IRREGULAR_FORMS),
  ...listPhrases(ENGLISH_FORMS),
];
