import type { StatementImport } from '@alcorte/domain/entities/statementImport';
import { getImportPeriod } from '@alcorte/domain/imports/period';
import type { Format } from '../../../hooks/useFormat';

export function formatImportTitle(record: StatementImport, format: Format): string {
  const period = getImportPeriod(record);
  return period ? format.range(period) : record.fileName;
}
