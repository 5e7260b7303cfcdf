import { patch, remove, type Change } from '../changes';
import type { StatementImport } from '../entities/statementImport';
import type { Transaction } from '../entities/transaction';
import { groupBy } from '../lists';
import type { Ledger } from './ledger';
import { removalChanges } from './pairing';

const isFromStatement = ({ source }: Transaction) => source === 'statement';
/** An imported row with a photo or a note is kept, because importing again cannot restore those. */
const isRemovable = (row: Transaction) =>
  isFromStatement(row) && row.receiptPath === null && row.note === '';

/** Reverts the confirmed import `record`. Its account, manual transactions and receipts are kept. */
export function undoImport(
  record: StatementImport,
  ledger: Ledger,
): { changes: Change[]; removedCount: number; keptCount: number } {
  const laterImportByRowId = new Map(
    ledger.imports
      .filter(({ id }) => id !== record.id)
      .flatMap((other) => other.sharedRowIds.map((rowId) => [rowId, other] as const)),
  );
  const rowsByLaterImport = groupBy(
    ledger.rows.filter(({ importId }) => importId === record.id),
    ({ id }) => laterImportByRowId.get(id),
  );
  const unsharedRows = rowsByLaterImport.get(undefined) ?? [];
  const removedRows = unsharedRows.filter(isRemovable);
  const keptRows = unsharedRows.filter((row) => !isRemovable(row));
  const anchors = groupBy(ledger.anchors, ({ importId }) => importId === record.id);
  const changes = [
    remove('imports', record.id),
    ...(anchors.get(true) ?? []).map(({ id }) => remove('anchors', id)),
    ...removalChanges(removedRows, { ...ledger, anchors: anchors.get(false) ?? [] }),
    ...keptRows.map((row) => unlinkRow(row, record)),
    ...[...rowsByLaterImport].flatMap(([laterImport, rows]) =>
      laterImport ? reassignRows(rows, laterImport) : [],
    ),
  ];
  return { changes, removedCount: removedRows.length, keptCount: keptRows.length };
}

function unlinkRow(row: Transaction, { mergedReceipts }: StatementImport): Change {
  if (isFromStatement(row)) {
    // `printed` is kept, so that importing the file again matches the row despite any edits.
    const source = row.receiptPath === null ? 'manual' : 'receipt';
    return patch('transactions', row.id, { importId: null, source });
  }
  const merged = mergedReceipts.find(({ id }) => id === row.id);
  return patch('transactions', row.id, {
    importId: null,
    printed: null,
    ...(merged && { amount: merged.amount }),
  });
}

/** `laterImport` skipped `rows` as duplicates, so its period would be incomplete without them. */
function reassignRows(rows: Transaction[], laterImport: StatementImport): Change[] {
  const rowIds = new Set(rows.map(({ id }) => id));
  return [
    ...rows.map(({ id }) => patch('transactions', id, { importId: laterImport.id })),
    patch('imports', laterImport.id, {
      rowCount: laterImport.rowCount + rows.filter(isFromStatement).length,
      sharedRowIds: laterImport.sharedRowIds.filter((id) => !rowIds.has(id)),
    }),
  ];
}
