import type { Day } from '@alcorte/domain/day';
import { holdsDebt } from '@alcorte/domain/entities/account';
import type { Language } from '@alcorte/domain/text';
import { FIGURE_CUES } from '../lexicon/figureCues';
import type { Cue } from '../lexicon/lexicon';
import { buildUserPhrases, type UserNames } from '../lexicon/userPhrases';
import { listSearchWords, type Query } from '../query';
import { hasOwnTopic, mergeAside, splitAsides } from './asides';
import { extractAmounts } from './extractAmounts';
import { extractPeriods } from './extractPeriods';
import { mergeFollowUp } from './followUp';
import { buildSegments } from './segments';
import { correctSpelling, detectLanguage } from './spelling';
import { buildStatusQuery, chooseStatusIntent } from './statusQuery';
import { collectTerms, hasAnyCue, type Terms } from './terms';
import { tokenize } from './tokenize';
import { buildTransactionQuery } from './transactionQuery';

type Rejection = 'help' | 'thanks' | 'off-topic' | 'afford' | 'unknown-account' | 'unclear';

export interface ParseContext extends UserNames {
  today: Day;
  /** Used when the question's own words do not show its language. */
  language: Language;
}

export interface ParsedQuestion {
  result: Query | Rejection;
  language: Language;
  /** The typed tokens that spelling correction replaced. */
  correctedTokens: string[];
}

/** These also occur in questions that are not about money. */
const WEAK_CUES: Cue[] = [
  'obtain',
  'have',
  'missing',
  'use',
  'send',
  'available',
  'limit',
  'closing',
  'progress',
  'summary',
  'remaining',
];

const QUANTITY_CUES: Cue[] = [
  'howMuch',
  'total',
  'count',
  'average',
  'share',
  'compare',
  'versus',
  'latest',
  'largest',
  'smallest',
  'more',
  'less',
  'byCategory',
  'list',
  'progress',
  'summary',
  'remaining',
  'closing',
];

function extractTerms(
  question: string,
  context: ParseContext,
  protectedWords: ReadonlySet<string>,
) {
  const userPhrases = buildUserPhrases(context);
  const userWords = [...userPhrases.keys()].flatMap((phrase) => phrase.split(' '));
  const typedTokens = tokenize(question);
  const tokens = correctSpelling(
    typedTokens,
    detectLanguage(typedTokens, context.language),
    userWords,
    protectedWords,
  );
  const language = detectLanguage(tokens, context.language);
  const amounts = extractAmounts(tokens.join(' '));
  const { text, periods } = extractPeriods(amounts.text, context.today, language);
  const segments = buildSegments(text.split(' ').filter(Boolean), periods, language, userPhrases);
  return {
    terms: collectTerms(segments, amounts.bounds),
    language,
    correctedTokens: typedTokens.filter((token) => !tokens.includes(token)),
  };
}

function isAboutFinances(terms: Terms): boolean {
  const { subjects, accountGroups, goalIds, periods, isAboutOwnData } = terms;
  const figureCues = [...terms.cues].filter((cue) => cue in FIGURE_CUES);
  if (figureCues.some((cue) => !WEAK_CUES.includes(cue))) return true;
  const asksForFigure = hasAnyCue(terms, ...QUANTITY_CUES) || Object.keys(terms.bounds).length > 0;
  if (listSearchWords(subjects).length > 0) {
    return periods.length > 0
      ? asksForFigure || isAboutOwnData
      : asksForFigure && (isAboutOwnData || figureCues.length > 0);
  }
  const hasLongPeriod = periods.some(({ unit }) => unit === 'month' || unit === 'year');
  if (hasLongPeriod && (subjects.length > 0 || isAboutOwnData) && !terms.cues.has('followUp'))
    return true;
  if (subjects.length + accountGroups.length + goalIds.length > 0) {
    return asksForFigure || isAboutOwnData || (subjects.length === 0 && figureCues.length > 0);
  }
  return (
    (asksForFigure || isAboutOwnData) &&
    (figureCues.length > 0 || (asksForFigure && (periods.length > 0 || isAboutOwnData)))
  );
}

function interpretTerms(allTerms: Terms, context: ParseContext): Query | Rejection {
  const isGreeting =
    allTerms.cues.size === 0 &&
    [allTerms.subjects, allTerms.periods, allTerms.accountGroups].every(
      ({ length }) => length === 0,
    );
  if (allTerms.cues.has('afford')) return 'afford';
  if (!isAboutFinances(allTerms)) {
    if (allTerms.cues.has('thanks') && allTerms.subjects.length === 0) return 'thanks';
    return isGreeting || (allTerms.cues.has('help') && allTerms.subjects.length === 0)
      ? 'help'
      : 'off-topic';
  }
  if (hasAnyCue(allTerms, 'unsupported', 'reference')) return 'unclear';
  if (allTerms.cues.has('exclude') && allTerms.exclusions.length === 0) return 'unclear';
  if (allTerms.accountGroups.some(({ length }) => length === 0)) return 'unknown-account';

  const statusIntent = chooseStatusIntent(allTerms, context.accounts);
  // "Mis cuentas" filters nothing.
  const accountGroups = allTerms.accountGroups.filter(
    ({ length }) => length < context.accounts.length || context.accounts.every(holdsDebt),
  );
  const terms = { ...allTerms, accountGroups };
  const query = statusIntent
    ? buildStatusQuery(statusIntent, terms, context.today)
    : buildTransactionQuery(terms, context, context.today);
  return query ?? 'unclear';
}

/** Like `extractTerms`, but a statement beside the request only fills what the request leaves open. */
function extractRequestTerms(
  question: string,
  context: ParseContext,
  protectedWords: ReadonlySet<string>,
) {
  const fullQuestion = extractTerms(question, context, protectedWords);
  const texts = splitAsides(question);
  if (!texts) return fullQuestion;
  const clauseContext = { ...context, language: fullQuestion.language };
  const request = extractTerms(texts.request, clauseContext, protectedWords).terms;
  // In "mi último cargo, ¿de cuánto fue?", the first clause is a part of the request.
  const isFullQuestionParsed =
    listSearchWords(fullQuestion.terms.subjects).length === 0 &&
    fullQuestion.terms.periods.length < 2 &&
    typeof interpretTerms(fullQuestion.terms, context) !== 'string';
  if (!hasOwnTopic(request) && isFullQuestionParsed) return fullQuestion;
  const aside = extractTerms(texts.aside, clauseContext, protectedWords).terms;
  const merged = mergeAside(request, aside, texts.aside);
  const isAsideUnrelated = hasOwnTopic(request) && interpretTerms(merged, context) === 'unclear';
  return { ...fullQuestion, terms: isAsideUnrelated ? request : merged };
}

/** `protectedWords` are exempt from spelling correction. `previousQuestions` are oldest first. */
export function parseQuestion(
  question: string,
  previousQuestions: readonly string[],
  context: ParseContext,
  protectedWords: ReadonlySet<string> = new Set(),
): ParsedQuestion {
  let previousTerms: Terms | undefined;
  const resolveTerms = (terms: Terms) =>
    previousTerms ? mergeFollowUp(previousTerms, terms) : terms;
  for (const previousQuestion of previousQuestions) {
    const terms = resolveTerms(
      extractRequestTerms(previousQuestion, context, protectedWords).terms,
    );
    if (typeof interpretTerms(terms, context) !== 'string') previousTerms = terms;
  }
  const { terms, ...rest } = extractRequestTerms(question, context, protectedWords);
  const result = interpretTerms(resolveTerms(terms), context);
  // "¿Y cuánto debo?" inherits a period that does not apply to it.
  const isSelfContained = result === 'unclear' && [...terms.cues].some((cue) => cue in FIGURE_CUES);
  return { ...rest, result: isSelfContained ? interpretTerms(terms, context) : result };
}
