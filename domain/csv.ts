import Papa from 'papaparse';

export type CsvCell = string | number | boolean | null;

export const CSV_TYPE = 'text/csv';

/** What a spreadsheet would run. A plain negative number is not, so amounts stay numbers. */
const FORMULA = /^(?!-\d+(\.\d+)?$)(\s*[=+\-@＝＋－＠]|[\t\r\n])/;

/** The first row is the header. The byte order mark makes Excel read the accents. */
export function toCsv(rows: CsvCell[][]): string {
  return Papa.BYTE_ORDER_MARK + Papa.unparse(rows, { escapeFormulae: FORMULA });
}
