import { nameOfCategory } from '../categories';
import type { CollectionName } from '../collections';
import { toCsv, type CsvCell } from '../csv';
import { indexById } from '../lists';
import type { Language } from '../text';
import { getExportRecords, type UserData } from './userData';

const LABELS = {
  es: {
    header: [
      'Fecha',
      'Descripción',
      'Monto',
      'Moneda',
      'Categoría',
      'Cuenta',
      'Nota',
      'Deducible',
      'Origen',
      'Texto del banco',
      'Id',
    ],
    yes: 'Sí',
    no: 'No',
    sources: { statement: 'Estado de cuenta', receipt: 'Ticket', manual: 'Manual' },
  },
  en: {
    header: [
      'Date',
      'Description',
      'Amount',
      'Currency',
      'Category',
      'Account',
      'Note',
      'Deductible',
      'Source',
      'Bank text',
      'Id',
    ],
    yes: 'Yes',
    no: 'No',
    sources: { statement: 'Statement', receipt: 'Receipt', manual: 'Manual' },
  },
};

function buildTransactionTable({ records }: UserData, language: Language): CsvCell[][] {
  const { header, yes, no, sources } = LABELS[language];
  const accountsById = indexById(records.accounts);
  const rows = records.transactions.map((transaction) => {
    const account = accountsById.get(transaction.accountId);
    return [
      transaction.date,
      transaction.description,
      transaction.amount,
      account?.currency ?? null,
      nameOfCategory(transaction.categoryId, records.categories, language),
      account?.name ?? null,
      transaction.note || null,
      transaction.deductible ? yes : no,
      sources[transaction.source],
      transaction.printed?.text ?? null,
      transaction.id,
    ];
  });
  return [header, ...rows];
}

function formatCell(column: string, value: unknown): CsvCell {
  const isTimestamp = typeof value === 'number' && column.endsWith('At');
  if (isTimestamp) return new Date(value).toJSON();
  if (typeof value === 'object' && value !== null) return JSON.stringify(value);
  return value as CsvCell;
}

function buildFieldTable(records: readonly Record<string, unknown>[]): CsvCell[][] {
  const columns = [...new Set(['id', ...records.flatMap(Object.keys)])];
  const rows = records.map((record) => columns.map((column) => formatCell(column, record[column])));
  return [columns, ...rows];
}

/** Transactions get localised columns with names for ids. Other collections get one column per field. */
export function exportCsv(
  userData: UserData,
  collection: CollectionName,
  language: Language,
): string {
  return toCsv(
    collection === 'transactions'
      ? buildTransactionTable(userData, language)
      : buildFieldTable(getExportRecords(userData, collection)),
  );
}
