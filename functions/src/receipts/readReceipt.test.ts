import sharp from 'sharp';
import { expect, test } from 'vitest';
import { renderPhoto } from '../../../dev/samples/receipts/renderPhoto';
import { MAX_PHOTO_BYTES, readReceipt } from './readReceipt';

const OPTIONS = { today: '2027-01-08', categorize: () => ({ categoryId: 'food' }) };
const DATE_LINE = 'FOLIO 4471 CAJA 2 FECHA 03/12/2026 14:32';
const LINES = [
  '^FONDA LA MILPA',
  DATE_LINE,
  'ENCHILADAS VERDES\t185.50',
  'TOTAL\t$185.50',
  'EFECTIVO\t$200.00',
  'SU CAMBIO\t$14.50',
];
const EXPECTED_FIELDS = { status: 'ready', date: '2026-12-03', total: '185.50' };

const createBlankImage = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'white' } })
    .png()
    .toBuffer();

test('reads a dim, upside-down photo', async () => {
  const photo = await renderPhoto(LINES, { rotationDegrees: 192, brightness: 0.3 });
  expect(await readReceipt(photo, OPTIONS)).toEqual({
    ...EXPECTED_FIELDS,
    merchant: 'Fonda La Milpa',
    suggestedCategoryId: 'food',
  });
});

test('reads curled and creased paper', async () => {
  const photo = await renderPhoto(LINES, { curl: 26, crease: 12, perspective: 0.15 });
  expect(await readReceipt(photo, OPTIONS)).toMatchObject(EXPECTED_FIELDS);
});

test('keeps repeated digits in double-height text', async () => {
  const photo = await renderPhoto([DATE_LINE, '#TOTAL\t$5,544.00 MXN'], { font: 'sans-serif' });
  expect(await readReceipt(photo, OPTIONS)).toMatchObject({ total: '5544.00' });
});

test('applies the EXIF orientation of a 12-megapixel photo', async () => {
  const mirrored = sharp(await renderPhoto(LINES))
    .resize(3000, 4000)
    .flop();
  const photo = await mirrored.withMetadata({ orientation: 2 }).toBuffer();
  expect(await readReceipt(photo, OPTIONS)).toMatchObject(EXPECTED_FIELDS);
});

test('returns null for a field that is not printed', async () => {
  const photo = await renderPhoto(LINES.filter((line) => line !== DATE_LINE));
  expect(await readReceipt(photo, OPTIONS)).toMatchObject({ ...EXPECTED_FIELDS, date: null });
});

test.each([
  ['a blank image', () => createBlankImage(200, 200), 'unreadable'],
  ['an empty file', () => Buffer.alloc(0), 'not-image'],
  ['an SVG', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'), 'not-image'],
  [
    'a truncated image',
    async () => (await createBlankImage(900, 900)).subarray(0, 200),
    'not-image',
  ],
  ['a file above the byte limit', () => Buffer.alloc(MAX_PHOTO_BYTES + 1), 'too-large'],
  ['an image above the dimension limit', () => createBlankImage(16_001, 40), 'too-large'],
])('rejects %s', async (_title, createFile, reason) => {
  expect(await readReceipt(await createFile(), OPTIONS)).toEqual({ status: 'failed', reason });
});
