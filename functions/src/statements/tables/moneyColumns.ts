import { groupBy } from '@alcorte/domain/lists';
import { countBy, maxBy } from '../numbers';
import type { Amount } from '../text/amounts';
import { measureOverlap, type Span } from '../text/line';
import type { ColumnRole } from './columnRoles';
import type { Column } from './header';
import type { BodyLine } from './table';

/** An amount with no role is part of the description. */
export type AmountRoles = Map<Amount, ColumnRole>;

interface Cluster extends Span {
  amounts: Amount[];
}

const EDGE_TOLERANCE_POINTS = 2.5;
const MAX_HEADING_DISTANCE_POINTS = 45;

function clusterAmounts(
  amounts: Amount[],
  belongsToCluster: (cluster: Cluster, amount: Amount) => boolean,
): Cluster[] {
  const clusters: Cluster[] = [];
  for (const amount of amounts.sort((a, b) => a.right - b.right)) {
    const cluster = clusters.at(-1);
    if (cluster && belongsToCluster(cluster, amount)) {
      cluster.amounts.push(amount);
      cluster.left = Math.min(cluster.left, amount.left);
      cluster.right = amount.right;
    } else clusters.push({ left: amount.left, right: amount.right, amounts: [amount] });
  }
  return clusters;
}

function findColumn(cluster: Cluster, columns: Column[]): Column | undefined {
  const isCell = cluster.amounts.some(({ isDetached }) => isDetached);
  const candidates = columns.filter((column) => {
    const overlap = measureOverlap(column, cluster);
    const isText = ['date', 'description', 'other'].includes(column.role);
    return overlap > (isCell && !isText ? -MAX_HEADING_DISTANCE_POINTS : 0);
  });
  return maxBy(candidates, (column) => measureOverlap(column, cluster));
}

/** Gives each stack of right-aligned amounts the role of the heading above it. */
export function assignRolesByHeader(
  body: readonly BodyLine[],
  columnSet: 'columns' | 'planColumns' = 'columns',
): AmountRoles {
  const roles: AmountRoles = new Map();
  for (const [header, bodyLines] of groupBy(body, (bodyLine) => bodyLine.header)) {
    const amounts = bodyLines.flatMap(({ line, dates }) =>
      line.amounts.filter(({ isForeign }) => !isForeign || dates),
    );
    const clusters = clusterAmounts(
      amounts,
      (cluster, amount) => amount.right - cluster.right < EDGE_TOLERANCE_POINTS,
    );
    for (const cluster of clusters) {
      const role = findColumn(cluster, header?.[columnSet] ?? [])?.role;
      if (!role || role === 'date' || role === 'description') continue;
      for (const amount of cluster.amounts) roles.set(amount, role);
    }
  }
  return roles;
}

/** Whether the column's values mostly differ from one line to the next by the amount between. */
function isRunningBalance(column: Cluster, body: readonly BodyLine[]): boolean {
  const members = new Set(column.amounts);
  let [testedCount, explainedCount] = [0, 0];
  let previous: { balance: number; others: number[] } | undefined;
  for (const { line } of body) {
    const cells = line.amounts.filter(({ isDetached }) => isDetached);
    if (cells.length === 0) continue;
    const balance = cells.find((amount) => members.has(amount))?.cents;
    const others = cells.filter((amount) => !members.has(amount)).map(({ cents }) => cents);
    if (previous && balance !== undefined) {
      testedCount++;
      const step = Math.abs(balance - previous.balance);
      if (others.includes(step) || previous.others.includes(step)) explainedCount++;
    }
    previous = balance === undefined ? undefined : { balance, others };
  }
  return explainedCount * 2 > testedCount;
}

/**
 * Roles from the numbers alone, for a table whose header is absent or not understood. Of two
 * columns that never share a line, the left is called `outflow`; the check may reverse that.
 */
export function inferRoles(body: readonly BodyLine[]): AmountRoles {
  const columns = clusterAmounts(
    body.flatMap(({ line }) => line.amounts.filter((a) => a.isDetached && !a.isForeign && a.cents)),
    (cluster, amount) => measureOverlap(cluster, amount) > (amount.right - amount.left) * 0.4,
  );
  const balanceIndex = columns.findIndex((column) => isRunningBalance(column, body));
  const movementColumns = balanceIndex > 0 ? columns.slice(0, balanceIndex) : columns;
  const [left, right] = movementColumns.slice(-2);
  const movementAmounts = new Set([left, right].flatMap((column) => column?.amounts ?? []));
  const sharesLine = body.some(
    ({ line }) => countBy(line.amounts, (amount) => movementAmounts.has(amount)) > 1,
  );
  const isSigned = [...movementAmounts].some(({ mark }) => mark);
  const isDirectional = right && !sharesLine && !isSigned;

  const roles: AmountRoles = new Map();
  const assignRole = (column: Cluster | undefined, role: ColumnRole) =>
    column?.amounts.forEach((amount) => roles.set(amount, role));
  if (isDirectional) {
    assignRole(left, 'outflow');
    assignRole(right, 'inflow');
  } else for (const column of movementColumns) assignRole(column, 'amount');
  assignRole(columns[balanceIndex], 'balance');
  return roles;
}
