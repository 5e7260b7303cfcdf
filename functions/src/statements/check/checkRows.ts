import type { AccountReading } from '@alcorte/domain/entities/statement';
import type { Cents } from '../numbers';
import { sumIncluded, type Row } from '../rows/row';
import type { Evidence } from './evidence';
import { traceRunningBalance, type RunningBalance } from './runningBalance';
import { checkTotals, type TotalsCheck } from './totals';

export interface Verdict {
  check: AccountReading['check'];
  /** What the rows add up to, strongest first. Null when they add up to nothing printed. */
  proof: 'labelled-balances' | 'unlabelled-balances' | 'totals' | null;
  opening: Cents | null;
  closing: Cents | null;
  gap: { cents: Cents; nearRow: Row | null } | null;
}

type Proof = Pick<Verdict, 'proof' | 'opening' | 'closing'>;

/** Balances under labels that the reader doesn't know, found by arithmetic. */
function findUnlabelledOpening(
  change: Cents,
  { openings, closings, printed }: Evidence,
  runningBalance: RunningBalance | null,
  totals: TotalsCheck,
): Cents | undefined {
  if (
    runningBalance?.breaks.length === 0 &&
    runningBalance.opening + change === runningBalance.closing
  ) {
    const isPrintedBalance = (labelled: Cents[], cents: Cents) =>
      (labelled.length > 0 && totals.confirmedCount < 2 ? labelled : printed).includes(cents);
    if (
      isPrintedBalance(openings, runningBalance.opening) &&
      isPrintedBalance(closings, runningBalance.closing)
    )
      return runningBalance.opening;
  }
  if (runningBalance || (openings.length > 0 && closings.length > 0)) return undefined;
  const others = printed.filter(
    (cents) => ![totals.inflow, totals.outflow].includes(Math.abs(cents)),
  );
  if (change === 0 || totals.confirmedCount === 0) return undefined;
  if (openings.length > 0) return openings.find((cents) => others.includes(cents + change));
  if (closings.length > 0) return printed.find((cents) => closings.includes(cents + change));
  return others.find((cents, index) => others.includes(cents + change, index + 1));
}

function findProof(
  change: Cents,
  evidence: Evidence,
  runningBalance: RunningBalance | null,
  totals: TotalsCheck,
): Proof {
  const { openings, closings } = evidence;
  // Later balances belong to other accounts or pages, unless a printed total confirms the rows.
  const labelled = openings.find(
    (cents, index) =>
      closings.includes(cents + change) && (index === 0 || totals.confirmedCount > 0),
  );
  const opening = labelled ?? findUnlabelledOpening(change, evidence, runningBalance, totals);
  if (opening !== undefined) {
    const proof = labelled === undefined ? 'unlabelled-balances' : 'labelled-balances';
    return { proof, opening, closing: opening + change };
  }
  const hasBalances = openings.length > 0 && closings.length > 0;
  return {
    proof: !hasBalances && totals.confirmedCount === 2 ? 'totals' : null,
    opening: openings.find((cents) => cents === runningBalance?.opening) ?? openings[0] ?? null,
    closing: closings.find((cents) => cents === runningBalance?.closing) ?? closings[0] ?? null,
  };
}

/** The signed amount missing from unreconciled rows. Null if no printed figure determines it. */
function measureGap(net: Cents, { opening, closing }: Proof, evidence: Evidence): Cents | null {
  const { factor, inflowTotals, outflowTotals, openings } = evidence;
  if (opening !== null && closing !== null) {
    return (closing - opening) * factor - net || (opening - (openings[0] ?? opening)) * factor;
  }
  const [inflow, outflow] = [inflowTotals[0], outflowTotals[0]];
  return inflow === undefined || outflow === undefined ? null : inflow - outflow - net;
}

/** Checks rows against the balances, the running balance, the totals and the row count. */
export function checkRows(rows: readonly Row[], evidence: Evidence): Verdict {
  const net = sumIncluded(rows);
  const runningBalance = traceRunningBalance(rows, evidence.factor);
  const totals = checkTotals(rows, evidence);
  const proof = findProof(net * evidence.factor, evidence, runningBalance, totals);
  const [firstBreak] = runningBalance?.breaks ?? [];
  const reportGap = (cents: Cents, nearRow = firstBreak?.row): Verdict => ({
    ...proof,
    check: 'differs',
    gap: { cents, nearRow: nearRow ?? null },
  });

  if (!proof.proof) {
    const missing = measureGap(net, proof, evidence) || firstBreak?.missing;
    if (!missing) return { ...proof, check: 'unchecked', gap: null };
    if (!runningBalance || firstBreak) return reportGap(missing);
    const byDate = [...rows].sort((a, b) => a.date.localeCompare(b.date));
    return reportGap(missing, byDate.at(runningBalance.opening === proof.opening ? -1 : 0));
  }
  if (totals.cancelled !== 0) return reportGap(totals.cancelled);
  // Where every row has its balance and the totals count a fee, its row exists and wasn't read.
  const summaryCents = sumIncluded(rows.filter(({ fromSummary }) => fromSummary));
  if (runningBalance && summaryCents !== 0 && totals.countsSummaryRows)
    return reportGap(summaryCents);
  if (firstBreak && totals.confirmedCount < 2) return reportGap(firstBreak.missing);
  const openingOffset =
    runningBalance && proof.opening !== null ? runningBalance.opening - proof.opening : 0;
  // A summary that includes savings pockets starts from another balance than the rows do.
  const isOffsetExplained = totals.confirmedCount === 2 || rows.some(({ included }) => !included);
  if (openingOffset !== 0 && !isOffsetExplained) return reportGap(openingOffset, rows[0]);
  if (evidence.rowCount !== null && evidence.rowCount > rows.length) return reportGap(0);
  const hasUnverifiableRow = rows.some(
    ({ isUnverifiable, cents }) => isUnverifiable && cents !== 0,
  );
  return { ...proof, check: hasUnverifiableRow ? 'unchecked' : 'matches', gap: null };
}
