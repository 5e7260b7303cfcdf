import { buffer } from 'node:stream/consumers';
import PdfDocument from 'pdfkit';
import { readStatement } from '../../functions/src/statements/readStatement';

export const categorize = () => ({ categoryId: 'other', confidence: 0.9, merchant: '' });

const MARGIN = 20;
const CHARACTER_WIDTH = 5;
const LEADING = 11;

/**
 * Draws a page given as text, cell by cell in a proportional font: amounts end, and other cells
 * start, where they do in the text. A line that starts with `~` lies half a line below the last.
 */
export function drawPage(pdf, text) {
  let y = MARGIN;
  pdf.fontSize(7.5);
  for (const line of text.split('\n')) {
    y += line.startsWith('~') ? LEADING / 2 : LEADING;
    for (const { 0: cell, index } of line.replace(/^~/, ' ').matchAll(/\S+( \S+)*/g)) {
      const isAmount = /^[^a-z]*\d\.\d\d[^a-z]*$/i.test(cell);
      const left = isAmount
        ? (index + cell.length) * CHARACTER_WIDTH - pdf.widthOfString(cell)
        : index * CHARACTER_WIDTH;
      pdf.text(cell, MARGIN + left, y, { lineBreak: false });
    }
  }
}

/** Each page is a text for `drawPage`, or a function that draws on the PDFKit document. */
export function printPages(pages, options = {}) {
  const pdf = new PdfDocument({ autoFirstPage: false, ...options });
  for (const page of pages) {
    pdf.addPage({ size: [700, 700], margin: 0 });
    if (typeof page === 'string') drawPage(pdf, page);
    else page(pdf);
  }
  pdf.end();
  return buffer(pdf);
}

export async function readPages(pages, options = {}) {
  return readStatement(await printPages(pages), { categorize, ...options });
}

/** The counted rows, each as `date amount description`. */
export function formatRows({ rows = [] }) {
  return rows
    .filter(({ included }) => included)
    .map(({ date, amount, description }) => `${date} ${amount} ${description}`);
}

export function createDebitCover({
  period = 'Del 01/03/2026 al 31/03/2026',
  opening = '1,000.00',
  closing = '5,614.50',
} = {}) {
  return `
Banco Ejemplo, S.A., Institución de Banca Múltiple
ROSA IBARRA LUNA                  Periodo  ${period}
Saldo anterior     ${opening}
Saldo final        ${closing}

`;
}

export const DEBIT_TABLE = `
Fecha       Concepto                    Cargos      Abonos       Saldo
02/MAR      OXXO CENTRO                  85.50                  914.50
13/MAR      PAGO DE NOMINA                        5,000.00    5,914.50
20/MAR      FARMACIA LUZ                300.00                5,614.50
`;

export const DEBIT_ROWS = [
  '2026-03-02 -85.50 OXXO CENTRO',
  '2026-03-13 5000.00 PAGO DE NOMINA',
  '2026-03-20 -300.00 FARMACIA LUZ',
];
