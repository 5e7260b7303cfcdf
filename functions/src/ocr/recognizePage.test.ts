import sharp from 'sharp';
import { expect, test } from 'vitest';
import { renderPaper } from '../../../dev/samples/receipts/renderPaper';
import { recognizePage } from './recognizePage';

const LINES = [
  'FECHA  DESCRIPCION\tCARGOS',
  '07/NOV FARMACIA CENTRO\t1,285.50',
  '12/NOV GASOLINERA NORTE\t743.25',
];

test.each([1.5, 90, 181])(
  'returns the words of a row level on a page rotated by %d°',
  async (degrees) => {
    const { data, width, height } = await renderPaper(LINES, {
      font: 'sans-serif',
      lineHeight: 40,
      dotsPerLine: 1320,
    });
    const page = await sharp(data, { raw: { width, height, channels: 1 } })
      .rotate(degrees, { background: 'white' })
      .raw()
      .toBuffer({ resolveWithObject: true });

    const words = await recognizePage({ data: page.data, ...page.info });

    const date = words.find(({ text }) => text === '07/NOV');
    const row = words
      .filter(({ top }) => Math.abs(top - date.top) < 8)
      .sort((a, b) => a.left - b.left);
    expect(row.map(({ text }) => text)).toEqual(['07/NOV', 'FARMACIA', 'CENTRO', '1,285.50']);
  },
);
