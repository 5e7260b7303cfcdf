import { FIGURE_CUES } from '../lexicon/figureCues';
import type { Cue } from '../lexicon/lexicon';
import type { Terms } from './terms';

const CONNECTIVES: Cue[] = ['followUp', 'and', 'exclude', 'past', 'thanks'];

const isFigureCue = (cue: Cue) => cue in FIGURE_CUES;
const preferCurrent = <Item>(current: Item[], previous: Item[]) =>
  current.length > 0 ? current : previous;

/** Completes "¿y en octubre?" or "¿cuántas veces?" with the previous question's terms. */
export function mergeFollowUp(previous: Terms, current: Terms): Terms {
  if (current.cues.has('reference') && previous.subjects.length > 0) {
    const cues = new Set([...current.cues].map((cue) => (cue === 'reference' ? 'followUp' : cue)));
    return mergeFollowUp(previous, { ...current, cues, subjects: previous.subjects });
  }
  const ownCues = [...current.cues].filter((cue) => !CONNECTIVES.includes(cue));
  const periods = preferCurrent(current.periods, previous.periods);
  const isMarked = current.cues.has('followUp');
  if (ownCues.some(isFigureCue)) return isMarked ? { ...current, periods } : current;

  const { subjects, exclusions, accountGroups, goalIds, bounds } = current;
  const slotCount = [
    current.periods,
    subjects,
    exclusions,
    accountGroups,
    goalIds,
    Object.keys(bounds),
    ownCues,
  ].filter(({ length }) => length > 0).length;
  if (!isMarked && slotCount !== 1) return current;
  if (slotCount === 0 || current.cues.has('help')) return current;

  const hasOwnOperation = ownCues.some((cue) => cue !== 'howMuch');
  const inheritedCues = [...previous.cues].filter((cue) => !hasOwnOperation || isFigureCue(cue));
  const keepsSubjects = subjects.length === 0 && ownCues.join() !== 'total';
  return {
    ...previous,
    cues: new Set([...inheritedCues.filter((cue) => cue !== 'exclude'), ...current.cues]),
    periods: current.startsWithBaseline
      ? [...previous.periods.slice(0, 1), ...current.periods]
      : periods,
    subjects: keepsSubjects ? previous.subjects : subjects,
    exclusions: preferCurrent(exclusions, keepsSubjects ? previous.exclusions : []),
    accountGroups: preferCurrent(accountGroups, previous.accountGroups),
    isPaidWithAccount: current.isPaidWithAccount || previous.isPaidWithAccount,
    goalIds: preferCurrent(goalIds, previous.goalIds),
    bounds: Object.keys(bounds).length > 0 ? bounds : previous.bounds,
    limit: current.limit ?? (hasOwnOperation ? undefined : previous.limit),
  };
}
