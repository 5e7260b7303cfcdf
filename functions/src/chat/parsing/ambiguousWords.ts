import type { Cue } from '../lexicon/lexicon';
import type { Segment } from './segments';

const CAR =
  /\b(?:en|del?|al?|para|on|in|into|for)(?: el| mi| the| my)? (?:coche|carro|auto|camioneta|car)\b(?! loan| insurance| payment)/;
const CAR_EXPENSE = /\b(?:gas|gasolina|fuel|tanque|estacionamiento|casetas|parking|tolls)\b/;
const CAR_CONTRACT = /\b(?:seguro|credito|prestamo|mensualidad|pagos?)\b/;
const SPENDING_VERB = /\b(?:gast|spen[dt])/;
const AMBIGUOUS_GAS =
  /(?<=(?:^| )(?:en|(?:eche|puse|meti|cargue|gaste) de) )gas(?! (?:natural|lp|express|de la casa))(?= |$)/;

function expandCarPhrase(text: string): string {
  if (!CAR.test(text) || CAR_CONTRACT.test(text)) return text;
  if (CAR_EXPENSE.test(text)) return text.replace(CAR, '').replace(/\bgas\b/, 'gasolina');
  return SPENDING_VERB.test(text) ? text.replace(CAR, 'gasolina , transporte') : text;
}

/** "En gas" is household gas or fuel, and "en el coche" is fuel and transport. Answers list both. */
export function expandAmbiguousWords(tokens: readonly string[]): string[] {
  return expandCarPhrase(tokens.join(' '))
    .replace(AMBIGUOUS_GAS, 'gas y gasolina')
    .split(' ')
    .filter(Boolean);
}

const VERB_PREFIX = /(?:^| )(?:me|se|nos|he|ha|han|estoy|ando|i|ive|im)$/;
const NOUN_PREFIX =
  /(?:^| )(?:en|del?|al?|con|para|el|las?|los|una?|mis?|sus?|y|o|on|in|at|to|of|for|from|with|the|an|my|and|or|does|is|has|,)$/;
const COMMAND_PREFIX =
  /^(?:quiero|quisiera|necesito|pued\w+|podria\w*|como|favor|you|please|wanna)$/;
/** What others did to the user, as in "me robaron", is not the user's spending. */
const THIRD_PARTY_ACTION = /^(?:(?:me|nos) \w+ron|han \w+)$/;
const ADVERB = /^\w{4,}(?:mente|[^l]ly|ally)$/;
const FIRST_PERSON = /\b(?:me|mis?|tengo|debo|llevo|voy|estoy|i|my)\b/;
/** No merchant name narrows these figures. */
const STATUS_CUES: (Cue | undefined)[] = [
  'debt',
  'netWorth',
  'creditLine',
  'available',
  'due',
  'budget',
  'goal',
  'recurring',
];

/** Whether a name can follow `segment`, as in "tarjeta Santander" or "presupuesto de regalos". */
const canPrecedeName = ({ text, cue, criterion, accountIds }: Segment) =>
  NOUN_PREFIX.test(text) || STATUS_CUES.includes(cue) || (criterion ?? accountIds) !== undefined;

const canFollowName = ({ cue, accountIds }: Segment) =>
  (cue !== 'due' && STATUS_CUES.includes(cue)) || accountIds !== undefined;

/**
 * Turns unknown words into fillers where their position shows that they name nothing, as in
 * "¿cuánto me afectan las comisiones?" and "how much wiggle room is in my budget?".
 */
export function dropUnknownModifiers(segments: readonly Segment[]): Segment[] {
  const asksForSubjectAmount =
    segments.some(({ criterion }) => criterion && criterion.kind !== 'word') &&
    segments.some(({ cue }) => cue === 'howMuch');
  const isAboutUser = segments.some(({ text }) => FIRST_PERSON.test(text));
  const asksForOwnSpending =
    isAboutUser && segments.some(({ cue }) => cue === 'spend' || cue === 'spent');
  const asksForOwnStatus = segments.some(({ cue }) => STATUS_CUES.includes(cue)) && isAboutUser;

  function isModifier({ text, criterion }: Segment, index: number): boolean {
    const [previous, next] = [segments[index - 1], segments[index + 1]];
    if (criterion?.kind !== 'word' || /\d/.test(text)) return false;
    if (ADVERB.test(text)) return !NOUN_PREFIX.test(previous?.text ?? '');
    if (!previous || COMMAND_PREFIX.test(previous.text)) return false;
    if (THIRD_PARTY_ACTION.test(`${previous.text} ${text}`)) return false;
    if (VERB_PREFIX.test(previous.text) && (asksForSubjectAmount || asksForOwnSpending))
      return true;
    return asksForOwnStatus && !canPrecedeName(previous) && !(next && canFollowName(next));
  }

  return segments.map((segment, index) =>
    isModifier(segment, index) ? { text: segment.text } : segment,
  );
}
