import { createEbcdicWriter } from './ebcdicFont';
import type { PrintStyle } from './printStyle';
import type { Line } from './sheet';

interface TextRun {
  text: string;
  left: number;
  right: number;
  y: number;
  fontSize: number;
}

const MIN_CELL_GAP = 2;
const MIN_FONT_SIZE = 4;

/** Turns lines of cells into PDF text operators. */
export function createPainter(pdf: PDFKit.PDFDocument, style: PrintStyle, isEbcdic: boolean) {
  pdf.font(style.font);
  const writeEbcdic = isEbcdic ? createEbcdicWriter(pdf) : null;
  const measureText = (text: string, fontSize = style.fontSize) =>
    pdf.fontSize(fontSize).widthOfString(text);

  /** Reduces the line's font size until no cell overlaps the next one or leaves the page. */
  function positionCells(line: Line, fontSize = style.fontSize): TextRun[] {
    const runs = [...line.cells]
      .sort((a, b) => a.x - b.x)
      .map(({ text, x, anchor, yOffset }) => {
        const width = measureText(text, fontSize);
        const left = style.shiftX(x) - anchor * width;
        return { text, left, right: left + width, y: line.y + yOffset, fontSize };
      });
    const overlapping = runs.find(
      (run, index) => run.right + MIN_CELL_GAP > (runs[index + 1]?.left ?? pdf.page.width),
    );
    if (!overlapping) return runs;
    if (fontSize < MIN_FONT_SIZE) throw new Error(`Cell "${overlapping.text}" does not fit`);
    return positionCells(line, fontSize - 0.25);
  }

  function splitIntoWords(run: TextRun): TextRun[] {
    return [...run.text.matchAll(/\S+/g)].map(({ 0: text, index }) => {
      const left = run.left + measureText(run.text.slice(0, index), run.fontSize);
      return { ...run, text, left };
    });
  }

  function writeRun({ text, left, y, fontSize }: TextRun) {
    const options = { lineBreak: false, baseline: 'alphabetic' } as const;
    if (writeEbcdic) {
      writeEbcdic(text, left, y, fontSize);
    } else if (style.scaledByMatrix) {
      pdf.save().transform(fontSize, 0, 0, fontSize, left, y);
      pdf.fontSize(1).text(text, 0, 0, options).restore();
    } else {
      pdf.fontSize(fontSize).text(text, left, y, options);
    }
  }

  function paintPage(lines: Line[]) {
    pdf.addPage();
    const runs = lines.flatMap((line) => positionCells(line));
    if (style.columnOrder) runs.sort((a, b) => b.left - a.left);
    (style.textRun === 'word' ? runs.flatMap(splitIntoWords) : runs).forEach(writeRun);
  }

  return { measureText, paintPage };
}
