import type { StatementImport } from '@alcorte/domain/entities/statementImport';
import { periodOfImport } from '@alcorte/domain/imports/period';
import type { Format } from '../../../hooks/useFormat';

export function formatImportTitle(record: StatementImport, format: Format): string {
  const period = periodOfImport(record);
  return period ? format.range(period) : record.fileName;
}
