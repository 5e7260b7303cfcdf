import { FIGURE_CUES } from '../lexicon/figureCues';
import type { Cue } from '../lexicon/lexicon';
import type { Criterion, Subject } from '../query';
import { hasAnyCue, type Terms } from './terms';
import { tokenize } from './tokenize';

/** A question mark stays with its clause. */
const PUNCTUATION = /[,;:.!…]+(?=\s|$)|(?<=\?)\s|[¿¡()]|\s[-–—]+\s/;
/** Between tokens: a conjunction, or an interrogative that follows at least three words. */
const CLAUSE_BOUNDARY = new RegExp(
  [
    ' (?:pero|asi que|(?<!everything |all |anything )but|so(?! far| much)) ',
    ' (?=(?:porque|because|cuz|(?<!(?:como|cuanto|cuando) )es que) )',
    '(?<=\\w \\w+ \\w+)(?<! (?:a|en|de|con|para|hasta|desde|hace|cada|on|by))(?: y| and)? (?=(?:(?:a|en|de|con|para|hasta) )?(?:cuant[oa]s?|cual(?:es)?|how much|how many)\\b|en que )',
  ].join('|'),
);
const REQUEST =
  /\b(?:[ck]uant[oa]s?|cual(?:es)?|dime|dame|decirme|dices|dar(?:me)?|muestra(?:me|s)?|mostrar(?:me)?|indicar?(?:me)?|ensename|pasame|saber|ver|total|how|hows|what|whats|which|show|tell|give|gimme|list|know|see)\b|^(?:(?:y|e|and|en|a|de|con|para|hasta) )?(?:que(?! onda| pena| miedo| horror)|cuando|donde|como|quien|when|whens|where|wheres|who|did|do|am|is|are|was|have|any)\b/;
/** A clause that starts like this qualifies the request, as in "sin contar la renta". */
const MODIFIER =
  /^(?:(?:y|e|and) )?(?:en|de|del|con|para|sin|solo|solamente|nomas|nada mas|si|o|excepto|salvo|menos|quitando|descontando|contando|incluyendo|despues|entre|desde|hasta|comparado|in|on|at|for|from|with|without|only|just(?! got| curious| wondering| checking)|if|or|not(?! sure)|no (?:en|de|la|el|los|las|cuentes|incluyas)|except|excluding|including|after|since|between|compared)\b/;
const RESTRICTION =
  /\b(?:sin contar|no (?:la |lo |las |los )?(?:cuent|inclu)\w+|(?:dont|doesnt|not) (?:count|includ)\w*|exclu\w+|except\w*|solo|solamente|nada mas|nomas|refiero|interesan?|only|i mean)\b/;
/** Marks a clause as a statement by or about the user. */
const STATEMENT =
  /\b(?:me|mi|mis|nos|no|ya|estoy|ando|soy|tengo|quiero|necesito|voy|vamos|creo|siento|acabo|espero|fui|perdon|disculpa|gracias|porque|es que|i|im|ive|my|we|were|because|cuz|sorry|thanks|hope|not sure|just)\b|^\w+ing to\b/;
const PLAN = /\b(?:quiero|voy|vamos|planea\w+|pensando|want|going|planning|thinking|trying)\b/;
const MAX_FRAGMENT_WORDS = 3;

/** These need another word to say which figure is meant. */
const INCOMPLETE_CUES: Cue[] = ['missing', 'remaining', 'progress'];
const OPERATION_CUES: Cue[] = ['average', 'largest', 'smallest', 'latest', 'earliest', 'share'];
const SPENDING_CUES: Cue[] = ['spend', 'spent', 'paid', 'overspent'];

const splitClauses = (sentence: string): string[] =>
  tokenize(sentence).join(' ').split(CLAUSE_BOUNDARY).filter(Boolean);

function listRequestClauses(sentence: string): string[] {
  const clauses = splitClauses(sentence);
  const requests = clauses.filter((clause) => REQUEST.test(clause));
  return requests.length === 0 && sentence.endsWith('?') ? clauses.slice(-1) : requests;
}

const isStatement = (clause: string): boolean =>
  (STATEMENT.test(clause) || clause.split(' ').length > MAX_FRAGMENT_WORDS) &&
  !MODIFIER.test(clause) &&
  !RESTRICTION.test(clause);

/** Separates the request from statements around it: "quiero ahorrar más, ¿en qué gasté más?". */
export function splitAsides(question: string): { request: string; aside: string } | null {
  const sentences = question.split(PUNCTUATION);
  const clauses = sentences.flatMap(splitClauses);
  const requests = sentences.flatMap(listRequestClauses);
  const asides = clauses.filter((clause) => !requests.includes(clause) && isStatement(clause));
  if (asides.length === 0 || requests.length === 0) return null;
  return {
    request: clauses.filter((clause) => !asides.includes(clause)).join(' , '),
    aside: asides.join(' , '),
  };
}

/** False for a request such as "¿cuánto fue?", which relies on its aside. */
export const hasOwnTopic = ({ cues, subjects, goalIds }: Terms): boolean =>
  subjects.length + goalIds.length > 0 ||
  [...cues].some((cue) => cue in FIGURE_CUES && !INCOMPLETE_CUES.includes(cue));

const isBrand = ({ kind }: Criterion) => kind === 'brand';

/** An unknown word stays only where it can name a purchase, so that the chat asks about it. */
function listAsideSubjects(request: Terms, aside: Terms, asideText: string): Subject[] {
  const isRelevant = (criterion: Criterion) =>
    criterion.kind !== 'word' ||
    (hasAnyCue(aside, ...SPENDING_CUES) &&
      new RegExp(`\\b(?:en|on|at)(?: el| la| los| las| the)? ${criterion.word}\\b`).test(
        asideText,
      ));
  const subjects = aside.subjects
    .map((subject) => subject.filter(isRelevant))
    .filter((subject) => subject.length > 0);
  const isAboutPurchase =
    request.periods.length === 0 && request.cues.has('spent') && hasAnyCue(aside, 'spent', 'paid');
  const hasNoOtherTopic = !hasOwnTopic(request) && !hasOwnTopic({ ...aside, subjects });
  if (subjects.length === 0 && (isAboutPurchase || hasNoOtherTopic)) return aside.subjects;
  const asksForSpending =
    hasAnyCue(request, ...SPENDING_CUES, 'pay', 'purchase') &&
    !hasAnyCue(request, 'total', 'byCategory', 'where');
  if (!hasOwnTopic(request)) return subjects;
  if (!asksForSpending) return [];
  // In "estoy planeando un viaje", the category is not what the request asks about.
  return PLAN.test(asideText) ? subjects.filter((subject) => subject.some(isBrand)) : subjects;
}

/** Fills what `request` leaves open from `aside`: "gasto mucho en comida, ¿cuánto fue en mayo?". */
export function mergeAside(request: Terms, aside: Terms, asideText: string): Terms {
  const isSelfContained = hasOwnTopic(request);
  const subjects =
    request.subjects.length > 0 ? request.subjects : listAsideSubjects(request, aside, asideText);
  const isAboutMerchant = subjects.flat().some(isBrand);
  const asideCues = [...aside.cues].filter(
    (cue) => OPERATION_CUES.includes(cue) || (cue in FIGURE_CUES && !isAboutMerchant),
  );
  const cues = new Set([...request.cues, ...(isSelfContained ? [] : asideCues)]);
  if (subjects.length > 0) cues.delete('reference');
  const inheritsPeriods =
    (request.periods.length === 0 || request.startsWithBaseline) &&
    (hasAnyCue(aside, ...SPENDING_CUES) || aside.periods.every(({ unit }) => unit !== 'day'));
  const inheritsAccounts =
    request.accountGroups.length === 0 &&
    (!isSelfContained ||
      (hasAnyCue(request, ...SPENDING_CUES) && hasAnyCue(aside, 'use', ...SPENDING_CUES)));
  return {
    ...request,
    cues,
    subjects,
    periods: inheritsPeriods ? [...aside.periods, ...request.periods] : request.periods,
    bounds: isSelfContained ? request.bounds : { ...aside.bounds, ...request.bounds },
    accountGroups: inheritsAccounts ? aside.accountGroups : request.accountGroups,
    goalIds: isSelfContained ? request.goalIds : aside.goalIds,
    isAboutOwnData: request.isAboutOwnData || aside.isAboutOwnData,
  };
}
