import { buffer } from 'node:stream/consumers';
import PdfDocument from 'pdfkit';

/** Text at an x position: its left edge, or its right edge with `'right'`. */
export type Cell = [text: string, x: number, align?: 'right'];

export interface Sheet {
  line(...cells: Cell[]): void;
  skip(lines?: number): void;
  /** Sets what is drawn at the top of every later page. */
  onNewPage(draw: () => void): void;
}

const TOP = 40;
const BOTTOM = 735;
const LINE = 11;

/** Prints lines of text down letter-size pages, each with the bank's legal footer. */
export function printPdf(
  { footer, password }: { footer: string; password?: string },
  draw: (sheet: Sheet) => void,
): Promise<Uint8Array> {
  // A fixed date makes the same statement the same bytes.
  const pdf = new PdfDocument({
    size: 'LETTER',
    margin: 0,
    userPassword: password,
    info: { CreationDate: new Date(0) },
  });
  let y = TOP;
  let pageHead = () => {};

  function write([text, x, align]: Cell, at: number) {
    pdf.fontSize(8).text(text, align ? x - pdf.widthOfString(text) : x, at, { lineBreak: false });
  }

  write([footer, 16], 765);
  draw({
    line(...cells) {
      if (y > BOTTOM) {
        pdf.addPage();
        write([footer, 16], 765);
        y = TOP;
        pageHead();
      }
      for (const cell of cells) write(cell, y);
      y += LINE;
    },
    skip: (lines = 1) => void (y += lines * LINE),
    onNewPage: (head) => void (pageHead = head),
  });
  pdf.end();
  return buffer(pdf);
}
