import { groupBy } from '@alcorte/domain/lists';
import { countBy, maxBy, sumBy } from '../numbers';
import { toSignedCents } from '../text/amounts';
import type { Table } from './table';
import { getTitleLabel, POCKET_TITLE } from './titles';

const MAX_TRIMMED_TABLES = 12;

export const countRows = (tables: readonly Table[]) =>
  sumBy(tables, ({ body }) => countBy(body, ({ line }) => line.amounts.length > 0));

/** An opening balance starts another account, unless it carries the last balance forward. */
function startsAccount({ opening, preamble }: Table, previous: Table): boolean {
  if (preamble.some((line) => POCKET_TITLE.test(getTitleLabel(line)))) return true;
  const lastAmounts = previous.body.findLast(({ line }) => line.amounts.length > 0)?.line.amounts;
  return opening !== null && !lastAmounts?.some((amount) => toSignedCents(amount) === opening);
}

function splitAccounts(tables: Table[]): Table[][] {
  const accounts: Table[][] = [];
  for (const table of tables) {
    const account = accounts.at(-1);
    const previous = account?.at(-1);
    if (account && previous && !startsAccount(table, previous)) account.push(table);
    else accounts.push([table]);
  }
  return accounts;
}

/** The tables of each account. The main one leads: the first in the design that has most rows. */
export function groupAccounts(tables: readonly Table[]): Table[][] {
  const designs = [...groupBy(tables, ({ header }) => header?.signature).values()];
  return designs.sort((a, b) => countRows(b) - countRows(a)).flatMap(splitAccounts);
}

export const filterMovementTables = (tables: readonly Table[]): Table[] =>
  tables.filter((table) => table.kind === 'movements' && countRows([table]) > 0);

/** With no balance of its own, a table under the same title can't be another account's. */
function repeatsTitle({ header, preamble }: Table, { titleLabel }: Table): boolean {
  if (!titleLabel || header?.signature.includes('balance')) return false;
  return preamble.some((line) => getTitleLabel(line) === titleLabel);
}

/** The sets of tables that could be the main account's movements, most likely first. */
export function listSelections(tables: readonly Table[]): Table[][] {
  const [likely] = groupAccounts(tables);
  // A later table with a balance may be another account; one without is at most a part of this one.
  const anchor = likely?.[0]?.header?.signature.includes('balance')
    ? likely[0]
    : maxBy(likely ?? [], (table) => countRows([table]));
  if (!likely || !anchor) return [];
  const required = likely.filter((table) => table === anchor || repeatsTitle(table, anchor));
  const trimCounts = Array.from({ length: MAX_TRIMMED_TABLES }, (_, index) => index + 1);
  const selections = [
    likely,
    [...tables],
    ...trimCounts.map((count) => likely.slice(0, -count)),
    ...tables
      .slice(-MAX_TRIMMED_TABLES)
      .map((toggled) => tables.filter((table) => likely.includes(table) !== (table === toggled))),
    ...[0, ...trimCounts].map((count) =>
      tables.slice(tables.indexOf(anchor), tables.length - count),
    ),
  ].filter((selection) => required.every((table) => selection.includes(table)));
  const indexes = new Map(tables.map((table, index) => [table, index]));
  const getKey = (selection: Table[]) => selection.map((table) => indexes.get(table)).join();
  return [...new Map(selections.map((selection) => [getKey(selection), selection])).values()];
}
