import sharp from 'sharp';
import type { GreyImage } from '../../../functions/src/ocr/geometry';

const WIDTH = 660;
const MARGIN = 30;
const LINE_MARKUP = /^(\^?)(#?)([^\t]*)\t?(.*)$/;

interface PrintOptions {
  /** The family name of a system font. */
  font: string;
  lineHeight: number;
  /** The printer's horizontal resolution. */
  dotsPerLine: number;
}

/** Rasterizes `lines` in one bit per dot, as a thermal printer does. */
export async function renderPaper(
  lines: string[],
  { font, lineHeight, dotsPerLine }: PrintOptions,
): Promise<GreyImage> {
  let y = MARGIN;
  const rows = lines.map((line) => {
    const [, centred, doubleHeight, left = '', right = ''] = LINE_MARKUP.exec(line) ?? [];
    y += doubleHeight ? 2 * lineHeight : lineHeight;
    return `<g transform="translate(0 ${y}) scale(1 ${doubleHeight ? 1.9 : 1})">
      <text x="${centred ? WIDTH / 2 : MARGIN}" text-anchor="${centred ? 'middle' : 'start'}">${left}</text>
      <text x="${WIDTH - MARGIN}" text-anchor="end">${right}</text></g>`;
  });
  const height = y + 2 * MARGIN;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${height}"
    xml:space="preserve" font-family="${font}" font-size="24">
    <rect width="100%" height="100%" fill="white"/>${rows.join('')}</svg>`;
  const dots = await sharp(Buffer.from(svg)).resize(dotsPerLine).threshold(160).toBuffer();
  const data = await sharp(dots)
    .resize(WIDTH, height, { fit: 'fill' })
    .removeAlpha()
    .greyscale()
    .raw()
    .toBuffer();
  return { data, width: WIDTH, height };
}
