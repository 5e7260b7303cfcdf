import sharp from 'sharp';
import type { GreyImage } from '../../../functions/src/ocr/geometry';

const WIDTH = 660;
const MARGIN = 30;
const LINE_HEIGHT = 29;
const LINE_MARKUP = /^(\^?)(#?)([^\t]*)\t?(.*)$/;

/** Rasterizes `lines` without distortion. `font` is the family name of a system font. */
export async function renderPaper(lines: string[], font: string): Promise<GreyImage> {
  let y = MARGIN;
  const rows = lines.map((line) => {
    const [, centred, tall, left = '', right = ''] = LINE_MARKUP.exec(line) ?? [];
    y += tall ? 2 * LINE_HEIGHT : LINE_HEIGHT;
    return `<g transform="translate(0 ${y}) scale(1 ${tall ? 1.9 : 1})">
      <text x="${centred ? WIDTH / 2 : MARGIN}" text-anchor="${centred ? 'middle' : 'start'}">${left}</text>
      <text x="${WIDTH - MARGIN}" text-anchor="end">${right}</text></g>`;
  });
  const height = y + 2 * MARGIN;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${height}"
    xml:space="preserve" font-family="${font}" font-size="24">
    <rect width="100%" height="100%" fill="white"/>${rows.join('')}</svg>`;
  const data = await sharp(Buffer.from(svg)).removeAlpha().greyscale().raw().toBuffer();
  return { data, width: WIDTH, height };
}
