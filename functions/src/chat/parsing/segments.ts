import type { Language } from '@alcorte/domain/text';
import { getLexicon, type Cue, type Meaning } from '../lexicon/lexicon';
import type { UserMeaning } from '../lexicon/userPhrases';
import type { Period } from '../query';
import { dropUnknownModifiers, expandAmbiguousWords } from './ambiguousWords';

const MAX_PHRASE_WORDS = 6;
const ACCOUNT_CUES: Cue[] = [
  'balance',
  'debt',
  'available',
  'creditLine',
  'limit',
  'due',
  'closing',
  'have',
];
const GOAL_CUES: Cue[] = ['goal', 'save', 'missing', 'progress'];
const FLOW_CUES: Cue[] = ['spend', 'spent', 'paid', 'income', 'budget', 'send'];
const OBJECT_PREFIX =
  /(?:^| )(?:(?:en|on|at)(?: (?:el|la|los|las|un|una|the|a))?|(?:en|a|con|para|de|on|to|for|from|with) (?:mis?|my))$/;
const NEUTRAL_OBJECT =
  /^(?:,|el|las?|los?|una?|mis?|est[ea]s?|estos|tod[oa]s?|general|pesos|cual|dinero|algo|the|a|my|all|everything|anything|this|in|during|for|over|.* .*|now|currently|please)$/;
const INSTRUMENT_PREFIX = /(?:^| )(?:con|with|using|usando)(?: (?:la|el|mi|my|the))?$/;

/** A phrase of the question with one meaning. A filler has only `text`. */
export interface Segment extends Meaning, Omit<UserMeaning, 'categoryId'> {
  text: string;
  period?: Period;
}

interface Candidate {
  text: string;
  meaning?: Meaning;
  userMeaning?: UserMeaning;
}

/** Splits `tokens` into the longest known phrases, left to right. */
function matchPhrases(
  tokens: readonly string[],
  language: Language,
  userPhrases: ReadonlyMap<string, UserMeaning>,
): Candidate[] {
  const meanings = getLexicon().meanings[language];
  const candidates: Candidate[] = [];

  /** A brand also matches when it is typed with spaces, as in "total play". */
  function findMeaning(text: string): Meaning | undefined {
    const joinedMeaning = meanings.get(text.replaceAll(' ', ''));
    const isSpacedBrand =
      joinedMeaning?.criterion?.kind === 'brand' && /^\w{3,} \w{3,}$/.test(text);
    return meanings.get(text) ?? (isSpacedBrand ? joinedMeaning : undefined);
  }

  for (let start = 0; start < tokens.length;) {
    let wordCount = Math.min(MAX_PHRASE_WORDS, tokens.length - start);
    const getText = () => tokens.slice(start, start + wordCount).join(' ');
    while (wordCount > 1 && !findMeaning(getText()) && !userPhrases.has(getText())) wordCount--;
    const text = getText();
    candidates.push({ text, meaning: findMeaning(text), userMeaning: userPhrases.get(text) });
    start += wordCount;
  }
  return candidates;
}

/** A common word is a name where it is all that follows "en": "en pasta", "en la tienda". */
function restoreSubjectWord(
  segment: Segment,
  index: number,
  segments: readonly Segment[],
): Segment {
  const hasMeaning = ({ text: _text, ...meaning }: Segment) => Object.values(meaning).some(Boolean);
  const namesData = ({ criterion, accountIds, goalIds, cue }: Segment) =>
    criterion ?? accountIds ?? goalIds ?? cue;
  const prefix = segments
    .slice(0, index)
    .map(({ text }) => text)
    .join(' ');
  const isName =
    (!hasMeaning(segment) || segment.cue === 'byMerchant') &&
    OBJECT_PREFIX.test(prefix) &&
    !NEUTRAL_OBJECT.test(segment.text) &&
    !segments.slice(index + 1, index + 4).some(namesData);
  return isName ? { text: segment.text, criterion: { kind: 'word', word: segment.text } } : segment;
}

/** Gives each phrase one meaning: "Liverpool" can be a shop or a card, and "viaje" a category or a goal. */
export function buildSegments(
  tokens: readonly string[],
  periods: readonly Period[],
  language: Language,
  userPhrases: ReadonlyMap<string, UserMeaning>,
): Segment[] {
  const candidates = matchPhrases(expandAmbiguousWords(tokens), language, userPhrases);
  const hasCue = (cues: Cue[]) =>
    candidates.some(({ meaning }) => meaning?.cue && cues.includes(meaning.cue));
  const isAboutGoals = hasCue(['goal']) || (hasCue(GOAL_CUES) && !hasCue(FLOW_CUES));
  const asksForDueDate =
    hasCue(['when', 'byDay']) && hasCue(['pay']) && !hasCue(['past', 'latest']);
  const isAboutAccounts = (hasCue(ACCOUNT_CUES) || asksForDueDate) && !hasCue(FLOW_CUES);
  const isAboutWithdrawals = candidates.some(
    ({ meaning, userMeaning }) =>
      !userMeaning &&
      meaning?.criterion?.kind === 'category' &&
      meaning.criterion.categoryId === 'cash',
  );

  function isAccountPhrase({ text, meaning, userMeaning }: Candidate, index: number): boolean {
    if (!userMeaning?.accountIds) return false;
    if (!meaning && !userMeaning.categoryId) return true;
    if (userMeaning.accountIds.length === 0) return isAboutAccounts && meaning?.cue === undefined;
    if (/^(?:efectivo|cash)$/.test(text)) return !isAboutWithdrawals;
    const previousIndex = candidates[index - 1]?.text === 'de' ? index - 2 : index - 1;
    const isBesideAccountPhrase = [candidates[previousIndex], candidates[index + 1]].some(
      (neighbor) => neighbor?.userMeaning?.accountIds && !neighbor.meaning,
    );
    const prefix = candidates
      .slice(0, index)
      .map((candidate) => candidate.text)
      .join(' ');
    const isTransferTarget = meaning?.cue === 'save' && hasCue(['send']);
    return (
      isAboutAccounts || isBesideAccountPhrase || isTransferTarget || INSTRUMENT_PREFIX.test(prefix)
    );
  }

  const segments = candidates.map((candidate, index): Segment => {
    const {
      text,
      meaning,
      userMeaning: { accountIds, isGenericAccount, goalIds, categoryId } = {},
    } = candidate;
    const period = text.startsWith('@') ? periods[Number(text.slice(1))] : undefined;
    if (period || text === ',') return { text, period };
    if (goalIds && isAboutGoals) return { text, goalIds };
    if (meaning?.cue === 'byCard') return { text, ...meaning, ...userPhrases.get('tarjeta') };
    // Without a cash account, "how much cash do I have" asks for the money in the bank.
    if (text === 'cash' && isAboutAccounts && accountIds?.length === 0)
      return { text, ...userPhrases.get('cuenta') };
    if (isAccountPhrase(candidate, index)) return { text, accountIds, isGenericAccount };
    if (categoryId && !meaning?.cue) return { text, criterion: { kind: 'category', categoryId } };
    if (
      goalIds &&
      !hasCue([...FLOW_CUES, 'pay']) &&
      (!meaning || (meaning.criterion && periods.length === 0))
    )
      return { text, goalIds };
    return { text, ...(meaning ?? { criterion: { kind: 'word', word: text } }) };
  });
  return dropUnknownModifiers(segments).map(restoreSubjectWord);
}
