import { buffer } from 'node:stream/consumers';
import PdfDocument from 'pdfkit';
import sharp from 'sharp';
import { openPdf } from '../../functions/src/statements/pdf/document';

const SCAN_DPI = 200;

/** Converts each page to an image, as a scanner would. `drawOverlay` can add a text layer. */
export async function rasterizePdf(
  bytes: Uint8Array,
  drawOverlay?: (pdf: PDFKit.PDFDocument) => void,
): Promise<Uint8Array> {
  const source = await openPdf(bytes);
  const pdf = new PdfDocument({ autoFirstPage: false });
  for (let pageIndex = 0; pageIndex < source.pageCount; pageIndex++) {
    const { image, scale } = source.renderPage(pageIndex, SCAN_DPI);
    const { data, ...raw } = image;
    const pageImage = await sharp(data, { raw }).removeAlpha().jpeg({ quality: 85 }).toBuffer();
    const [width, height] = [raw.width / scale, raw.height / scale];
    pdf.addPage({ size: [width, height], margin: 0 }).image(pageImage, 0, 0, { width });
    drawOverlay?.(pdf);
  }
  source.close();
  pdf.end();
  return buffer(pdf);
}
