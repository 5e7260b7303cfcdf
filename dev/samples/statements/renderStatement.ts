import { buffer } from 'node:stream/consumers';
import PdfDocument from 'pdfkit';
import { drawTable, type DrawContext } from './drawTable';
import { PAGE_BREAK, type SampleLayout } from './layout';
import { createPainter } from './painter';
import { DEFAULT_STYLE, type PrintStyle } from './printStyle';
import { Sheet, type Line } from './sheet';
import type { StatementSpec } from './spec';
import { fillTemplate, parseTemplate, type Cell } from './template';
import { getStatementValues } from './values';

export interface RenderOptions {
  style?: PrintStyle;
  compress?: boolean;
  /** Changes the finished pages, for example to remove one. */
  editPages?: (pages: Line[][]) => Line[][];
}

const LETTER_SIZE: [number, number] = [612, 792];
const MARGIN = 26;

function drawBody(layout: SampleLayout, context: DrawContext): void {
  const { sheet, values } = context;
  for (const block of layout.body) {
    if (block === PAGE_BREAK) {
      sheet.breakPage();
    } else if (typeof block === 'string') {
      sheet.addBlock(fillTemplate(block, values));
      sheet.addGap(sheet.lineHeight);
    } else {
      drawTable(block, context);
    }
  }
}

export function renderStatement(
  layout: SampleLayout,
  spec: StatementSpec,
  { style = DEFAULT_STYLE, compress = true, editPages = (pages) => pages }: RenderOptions = {},
): Promise<Uint8Array> {
  const { pageSize = LETTER_SIZE, pageHeader = '', pageFooter, ebcdic = false } = layout;
  const { lineHeight, pageFill } = style;
  const pdf = new PdfDocument({
    size: pageSize,
    margin: 0,
    autoFirstPage: false,
    compress,
    userPassword: spec.password,
    // A fixed date makes the same statement the same bytes.
    info: { CreationDate: new Date(0) },
  });
  const { measureText, paintPage } = createPainter(pdf, style, ebcdic);
  const values = getStatementValues(spec);
  const bodyTop = MARGIN + (parseTemplate(pageHeader).length + 1) * lineHeight;
  const footerTop = pageSize[1] - MARGIN - (parseTemplate(pageFooter).length - 1) * lineHeight;
  const sheet = new Sheet(lineHeight, (footerTop - bodyTop - 2 * lineHeight) * pageFill);
  drawBody(layout, { sheet, spec, values, measureText });

  const stackLines = (lines: Cell[][], top: number): Line[] =>
    lines.map((cells, index) => ({ cells, y: top + index * lineHeight }));
  const pages = sheet.pages.map((body, pageIndex) => {
    const pageValues = {
      ...values,
      page: () => String(pageIndex + 1),
      pageCount: () => String(sheet.pages.length),
    };
    return [
      ...stackLines(fillTemplate(pageHeader, pageValues), MARGIN),
      ...body.map((line) => ({ ...line, y: bodyTop + line.y })),
      ...stackLines(fillTemplate(pageFooter, pageValues), footerTop),
    ];
  });
  editPages(pages).forEach(paintPage);
  pdf.end();
  return buffer(pdf);
}
