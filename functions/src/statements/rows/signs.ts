import type { StatementDocument } from '../analyzeDocument';
import type { Cents } from '../numbers';
import { getBalanceFactor, type AccountType } from '../summary/account';
import type { Entry } from '../tables/entries';
import { signByBalances } from './balanceSigns';
import { getWordingDirection } from './wording';

/** One way to sign the entries. */
export interface Signing {
  directions: number[];
  /** `directions` was derived from the rows' wording alone. */
  isFromWording: boolean;
  /** The wording of most rows contradicts `directions`. */
  isContradicted?: boolean;
}

/** A signing is rejected when its contradicting rows exceed its agreeing rows by this count. */
const MIN_CONTRADICTIONS = 2;
const MAX_LOST_MARKS = 6;

/** `plus` is the direction of a plus sign. Entries with no column and no mark get 0. */
function signByMarks(entries: readonly Entry[], plus: number): number[] {
  const byMark = { minus: -plus, credit: 1, plus, debit: -1 };
  return entries.map(({ columnDirection, mark }) => columnDirection ?? (mark ? byMark[mark] : 0));
}

function fillByWording(
  directions: number[],
  entries: readonly Entry[],
  wordings: number[],
): Signing {
  return {
    directions: directions.map((direction, index) => direction || wordings[index] || -1),
    isFromWording: entries.some(({ magnitude }, index) => magnitude && !directions[index]),
  };
}

/** OCR can lose a plus or a minus, so a few unmarked rows are tried in both directions. */
function listLostMarkSignings(
  directions: number[],
  entries: readonly Entry[],
  wordings: number[],
): Signing[] {
  const lostIndexes = entries.flatMap(({ line, magnitude }, index) =>
    line.isRecognized && magnitude && !directions[index] && !wordings[index] ? index : [],
  );
  if (lostIndexes.length > MAX_LOST_MARKS) return [];
  return Array.from({ length: 2 ** lostIndexes.length - 1 }, (_, combination) => {
    const inflows = lostIndexes.filter((_, bit) => ((combination + 1) >> bit) & 1);
    const candidateDirections = entries.map((_, index) =>
      inflows.includes(index) ? 1 : (wordings[index] ?? 0),
    );
    return fillByWording(directions, entries, candidateDirections);
  });
}

/**
 * An unmarked amount takes the direction opposite to the marked ones, unless both directions are
 * marked.
 */
function completeSigning(
  directions: number[],
  entries: readonly Entry[],
  wordings: number[],
): Signing[] {
  const byWording = fillByWording(directions, entries, wordings);
  if (!byWording.isFromWording) return [byWording];
  const uniformSignings = [-1, 1]
    .filter((unmarked) => !directions.includes(unmarked))
    .map((unmarked) => ({
      directions: directions.map((direction) => direction || unmarked),
      isFromWording: false,
    }));
  return [...uniformSignings, byWording, ...listLostMarkSignings(directions, entries, wordings)];
}

function listBalanceSignings(
  entries: readonly Entry[],
  accountType: AccountType,
  openings: Cents[],
  wordings: number[],
): Signing[] {
  if (entries.every(({ balance }) => balance === null)) return [];
  return [entries, [...entries].reverse()]
    .map((ordered) => signByBalances(ordered, openings, accountType))
    .sort((a, b) => b.size - a.size)
    .map((directionByEntry) =>
      fillByWording(
        entries.map((entry) => directionByEntry.get(entry) ?? 0),
        entries,
        wordings,
      ),
    );
}

/** For amounts with no sign and no column: by their table's title, then by wording alone. */
function listUnmarkedSignings(entries: readonly Entry[], wordings: number[]): Signing[] {
  const byTitles = entries.map(({ titleDirection }) => titleDirection ?? -1);
  const byWording = fillByWording(
    entries.map(() => 0),
    entries,
    wordings,
  );
  if (!byTitles.includes(1)) return [byWording];
  const titleSigning = { directions: byTitles, isFromWording: false };
  // A title that makes every row money in is more likely a line of the summary.
  return byTitles.includes(-1) ? [titleSigning, byWording] : [byWording, titleSigning];
}

/**
 * The ways to sign the entries, most likely first. A card read as an account with every sign
 * reversed would still add up, so a signing that the wording contradicts as a whole is dropped.
 */
export function listSignings(
  entries: readonly Entry[],
  { accountType, hasCardTerms }: StatementDocument,
  openings: Cents[],
): Signing[] {
  const markDirections = signByMarks(entries, getBalanceFactor(accountType));
  const columnEntries = entries.filter(({ columnDirection }) => columnDirection);
  if (columnEntries.some(({ hasInferredColumns }) => !hasInferredColumns)) {
    return completeSigning(markDirections, entries, []);
  }

  const wordings = entries.map((entry) => getWordingDirection(entry, accountType));
  const measureAgreement = (directions: number[], defaultDirection: number) =>
    directions.reduce(
      (sum, direction, index) => sum + direction * (wordings[index] || defaultDirection),
      0,
    );
  const reversedDirections = markDirections.map((direction) => -direction);
  // On a debit account, a minus is nearly always an outflow. On a card it can be either direction,
  // but most rows are outflows.
  const mayBeReversed = columnEntries.length > 0 || accountType === 'credit';
  const markSignings = (mayBeReversed ? [markDirections, reversedDirections] : [markDirections])
    .filter((directions) => directions.some(Boolean))
    .map((directions) => completeSigning(directions, entries, wordings))
    .sort(
      ([a], [b]) =>
        measureAgreement(b?.directions ?? [], -1) - measureAgreement(a?.directions ?? [], -1),
    );
  const signings = [
    ...markSignings.flat(),
    ...(entries.some(({ mark }) => mark === 'minus')
      ? []
      : listBalanceSignings(entries, accountType, openings, wordings)),
    ...(markSignings.length > 0 ? [] : listUnmarkedSignings(entries, wordings)),
    ...(mayBeReversed || markSignings.length === 0
      ? []
      : completeSigning(reversedDirections, entries, wordings)),
  ];
  // Where the account type is in doubt, only the likeliest signing may lack the wording's support.
  const plausibleSignings = signings.filter(({ directions }, index) => {
    const agreement = measureAgreement(directions, 0);
    const needsSupport = index > 0 && !(accountType === 'credit' && hasCardTerms);
    return agreement > (needsSupport ? 0 : -MIN_CONTRADICTIONS);
  });
  return plausibleSignings.length > 0
    ? plausibleSignings
    : signings.slice(0, 1).map((signing) => ({ ...signing, isContradicted: true }));
}
