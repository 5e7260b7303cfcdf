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

/**
 * Groups `tables` by account. The main account is first: its header signature has the most rows.
 */
export function groupAccounts(tables: readonly Table[]): Table[][] {
  const tablesByHeader = [...groupBy(tables, ({ header }) => header?.signature).values()];
  return tablesByHeader.sort((a, b) => countRows(b) - countRows(a)).flatMap(splitAccounts);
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
  const [mainTables] = groupAccounts(tables);
  // A later table with a balance may be another account; one without is at most a part of this one.
  const anchor = mainTables?.[0]?.header?.signature.includes('balance')
    ? mainTables[0]
    : maxBy(mainTables ?? [], (table) => countRows([table]));
  if (!mainTables || !anchor) return [];
  const requiredTables = mainTables.filter(
    (table) => table === anchor || repeatsTitle(table, anchor),
  );
  const trimCounts = Array.from({ length: MAX_TRIMMED_TABLES }, (_, index) => index + 1);
  const selections = [
    mainTables,
    [...tables],
    ...trimCounts.map((count) => mainTables.slice(0, -count)),
    ...tables
      .slice(-MAX_TRIMMED_TABLES)
      .map((toggled) =>
        tables.filter((table) => mainTables.includes(table) !== (table === toggled)),
      ),
    ...[0, ...trimCounts].map((count) =>
      tables.slice(tables.indexOf(anchor), tables.length - count),
    ),
  ].filter((selection) => requiredTables.every((table) => selection.includes(table)));
  const indexes = new Map(tables.map((table, index) => [table, index]));
  const getKey = (selection: Table[]) => selection.map((table) => indexes.get(table)).join();
  return [...new Map(selections.map((selection) => [getKey(selection), selection])).values()];
}
