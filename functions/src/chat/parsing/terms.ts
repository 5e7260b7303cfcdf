import type { Cue } from '../lexicon/lexicon';
import type { AmountBounds, Period, Subject } from '../query';
import type { Segment } from './segments';

const MAX_LIST_LENGTH = 20;
const SEPARATORS: (Cue | undefined)[] = ['and', 'or', 'versus', 'compare', 'more', 'less'];
const RANKING_CUES: (Cue | undefined)[] = [
  'largest',
  'smallest',
  'latest',
  'purchase',
  'transaction',
  'spend',
  'byCategory',
  'byMerchant',
];
const POSSESSIVE = /\b(?:mi|mis|tengo|llevo|traigo|estoy|ando|cuanto cuento|my|i)\b/;
const COMMAND =
  /^(?:(?:please|can you|could you|puedes|podrias|porfa) )?(?:pay(?: off)?|order|buy|book|move|raise|lower|increase|pagale|pagame|comprame|pideme|abonale|(?<=s )pagar) (?:me|my|the|an?|mis?|la|el|una?|\d+)\b/;
const CONNECTIVE = /^(?:,|en|de|del|el|la|y|con|in|on|for|and|with|the|bills?|recibos?)$/;
const BASELINE_PREFIX =
  /\b(?:que|than|vs|versus|contra|against|compar\w+(?: \w+)? (?:con|with|to|al?)|relative to|respecto al?|frente al?)(?: (?:en|el|la|al|a|in|the|i did))*$/;

/** Everything that a question says, before an intent is chosen. */
export interface Terms {
  cues: Set<Cue>;
  periods: Period[];
  /** True when the first period follows "than" or "versus". */
  startsWithBaseline: boolean;
  subjects: Subject[];
  exclusions: Subject[];
  accountGroups: string[][];
  /** True when an account follows "con" or "with", so it paid and was not itself paid. */
  isPaidWithAccount: boolean;
  goalIds: string[];
  /** True when the question says "my", or holds only names and periods: "Uber en noviembre". */
  isAboutOwnData: boolean;
  bounds: AmountBounds;
  limit?: number;
}

export const hasAnyCue = ({ cues }: Pick<Terms, 'cues'>, ...candidates: Cue[]): boolean =>
  candidates.some((cue) => cues.has(cue));

/** Groups the segments that `isMember` accepts, starting a new group after each conjunction. */
function groupSegments(
  segments: readonly Segment[],
  isMember: (segment: Segment) => boolean,
): Segment[][] {
  const isComparison = segments.some(({ cue }) => cue === 'compare');
  const groups: Segment[][] = [[]];
  for (const segment of segments) {
    const isSeparator =
      SEPARATORS.includes(segment.cue) ||
      /^(?:,|que)$/.test(segment.text) ||
      (isComparison && /^(?:con|with|to)$/.test(segment.text));
    if (isMember(segment)) groups.at(-1)?.push(segment);
    else if (isSeparator) groups.push([]);
  }
  return groups.filter((group) => group.length > 0);
}

const listSubjects = (segments: readonly Segment[]): Subject[] =>
  groupSegments(segments, ({ criterion }) => criterion !== undefined).map((group) =>
    group.flatMap(({ criterion }) => criterion ?? []),
  );

/** "Tarjeta BBVA" is the BBVA credit card or, when there is none, any BBVA account. */
function intersectAccounts(group: readonly Segment[]): string[] {
  const intersectAccountIds = (segments: readonly Segment[]) =>
    (segments[0]?.accountIds ?? []).filter((id) =>
      segments.every(({ accountIds }) => accountIds?.includes(id)),
    );
  const accountIds = intersectAccountIds(group);
  return accountIds.length > 0
    ? accountIds
    : intersectAccountIds(group.filter(({ isGenericAccount }) => !isGenericAccount));
}

/** The segments after "sin" or "excluding", up to the next verb, period or comma. */
function findExcludedSegments(segments: readonly Segment[]): Segment[] {
  const start = segments.findIndex(({ cue }) => cue === 'exclude');
  if (start < 0) return [];
  const following = segments.slice(start + 1);
  const end = following.findIndex(({ cue, period, text }, index) => {
    const hasSubject = following.slice(0, index).some(({ criterion }) => criterion);
    return (
      period !== undefined ||
      (hasSubject && (text === ',' || (cue !== undefined && cue !== 'and' && cue !== 'or')))
    );
  });
  return end < 0 ? following : following.slice(0, end);
}

/** In "en 2026, ¿cuánto gasté en octubre?", the wider period only locates the narrower one. */
function listPeriods(segments: readonly Segment[]): Period[] {
  const periods = segments.flatMap(({ period }) => period ?? []);
  if (segments.some(({ cue }) => SEPARATORS.includes(cue))) return periods;
  const innermost = periods.find((inner) =>
    periods.every(({ from, to }) => from <= inner.from && inner.to <= to),
  );
  return innermost ? [innermost] : periods;
}

/** The number in "top 5" or "mis 3 compras más grandes". */
function findLimitSegment(segments: readonly Segment[]): Segment | undefined {
  return segments.find(
    ({ text }, index) =>
      /^[1-9]\d?$/.test(text) &&
      Number(text) <= MAX_LIST_LENGTH &&
      [segments[index - 1], segments[index + 1]].some(
        (neighbor) =>
          RANKING_CUES.includes(neighbor?.cue) || /^(?:cosas|things)$/.test(neighbor?.text ?? ''),
      ),
  );
}

const isNameOrPeriod = ({ text, criterion, period, accountIds, goalIds }: Segment) =>
  (criterion ?? period ?? accountIds ?? goalIds) !== undefined || CONNECTIVE.test(text);

export function collectTerms(allSegments: readonly Segment[], bounds: AmountBounds): Terms {
  const limitSegment = findLimitSegment(allSegments);
  const segments = allSegments.filter((segment) => segment !== limitSegment);
  const excluded = findExcludedSegments(segments);
  const getTextBefore = (predicate: (segment: Segment) => unknown) =>
    segments
      .slice(0, Math.max(0, segments.findIndex(predicate)))
      .map(({ text }) => text)
      .join(' ');
  const cues = new Set(segments.flatMap(({ cue }) => cue ?? []));
  if (segments[0]?.cue === 'and') cues.add('followUp');
  if (COMMAND.test(segments.map(({ text }) => text).join(' '))) cues.add('unsupported');
  if (excluded.some(({ accountIds }) => accountIds)) cues.add('unsupported');

  return {
    cues,
    periods: listPeriods(segments),
    startsWithBaseline: BASELINE_PREFIX.test(getTextBefore(({ period }) => period)),
    subjects: listSubjects(segments.filter((segment) => !excluded.includes(segment))),
    exclusions: listSubjects(excluded),
    accountGroups: groupSegments(segments, ({ accountIds }) => accountIds !== undefined).map(
      intersectAccounts,
    ),
    isPaidWithAccount: /\b(?:con|desde|with|using|from|by)(?: \w+)?$/.test(
      getTextBefore(({ accountIds }) => accountIds),
    ),
    goalIds: [...new Set(segments.flatMap(({ goalIds }) => goalIds ?? []))],
    isAboutOwnData:
      segments.some(({ text }) => POSSESSIVE.test(text)) || segments.every(isNameOrPeriod),
    bounds,
    limit: limitSegment && Number(limitSegment.text),
  };
}
