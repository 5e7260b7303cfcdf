import { patch, remove, type Change } from '../changes';
import type { StatementImport } from '../entities/statementImport';
import type { Transaction } from '../entities/transaction';
import { groupBy } from '../lists';
import type { Ledger } from './ledger';
import { removalChanges } from './pairing';

const fromStatement = ({ source }: Transaction) => source === 'statement';

/** Takes back a confirmed import. Its account stays, and so does whatever the user entered. */
export function undoImport(record: StatementImport, ledger: Ledger): { changes: Change[]; removedCount: number } {
  const heirs = new Map(
    ledger.imports
      .filter(({ id }) => id !== record.id)
      .flatMap((other) => other.sharedRowIds.map((rowId) => [rowId, other] as const)),
  );
  const byHeir = groupBy(
    ledger.rows.filter(({ importId }) => importId === record.id),
    ({ id }) => heirs.get(id),
  );
  const own = byHeir.get(undefined) ?? [];
  const removed = own.filter(fromStatement);
  const anchors = groupBy(ledger.anchors, ({ importId }) => importId === record.id);
  const changes = [
    remove('imports', record.id),
    ...(anchors.get(true) ?? []).map(({ id }) => remove('anchors', id)),
    ...removalChanges(removed, { ...ledger, anchors: anchors.get(false) ?? [] }),
    ...own.filter((row) => !fromStatement(row)).map((row) => unlink(row, record)),
    ...[...byHeir].flatMap(([heir, rows]) => (heir ? handOver(rows, heir) : [])),
  ];
  return { changes, removedCount: removed.length };
}

function unlink(row: Transaction, { mergedReceipts }: StatementImport): Change {
  const merged = mergedReceipts.find(({ id }) => id === row.id);
  return patch('transactions', row.id, { importId: null, printed: null, ...(merged && { amount: merged.amount }) });
}

/** A later import skipped these rows as duplicates, and its month would be short without them. */
function handOver(rows: Transaction[], heir: StatementImport): Change[] {
  const ids = new Set(rows.map(({ id }) => id));
  return [
    ...rows.map(({ id }) => patch('transactions', id, { importId: heir.id })),
    patch('imports', heir.id, {
      rowCount: heir.rowCount + rows.filter(fromStatement).length,
      sharedRowIds: heir.sharedRowIds.filter((id) => !ids.has(id)),
    }),
  ];
}
