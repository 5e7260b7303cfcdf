import { mkdir } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import sharp from 'sharp';
import { ROOT } from '../../dev/scripts/processes';
import { expect, test } from '../browser/support/test';
import {
  buildTypicalData,
  GUEST_TODAY,
  openWithGuestClock,
  UPLOAD_CHANGES,
} from './support/sampleData';
import { openPath, waitForText } from './support/steps';
import { waitForIdle } from './support/variants';

const OUTPUT_PATH = join(ROOT, 'docs/images/screens.png');
const MAX_FILE_BYTES = 400_000;
const SCALE = 1.5;
const VIEWPORT = { width: 390, height: 800 };
const [WIDTH, HEIGHT, GAP] = [VIEWPORT.width, VIEWPORT.height, 24].map((size) => size * SCALE);
const CORNER_MASK = Buffer.from(
  `<svg width="${WIDTH}" height="${HEIGHT}"><rect width="100%" height="100%" rx="${GAP}"/></svg>`,
);

async function captureScreen(page, path: string): Promise<Buffer> {
  for (const step of [openPath(path), waitForText(/\$\d/)]) await step(page, 'es');
  await waitForIdle(page);
  return sharp(await page.screenshot())
    .composite([{ input: CORNER_MASK, blend: 'dest-in' }])
    .toBuffer();
}

test('the README’s image', async ({ newPhone }) => {
  const options = { viewport: VIEWPORT, deviceScaleFactor: SCALE };
  const changes = buildTypicalData(GUEST_TODAY).filter(
    ({ collection }) => collection !== 'imports',
  );
  // Review has its own phone, because an unfinished review would head the dashboard.
  const [reviewPage, ledgerPage] = [await newPhone(options), await newPhone(options)];
  await openWithGuestClock(reviewPage, [...changes, ...UPLOAD_CHANGES.matching]);
  const screens = [await captureScreen(reviewPage, '/review/matching')];
  await openWithGuestClock(ledgerPage, changes);
  for (const path of ['/', '/transactions', '/budgets'])
    screens.push(await captureScreen(ledgerPage, path));

  await mkdir(dirname(OUTPUT_PATH), { recursive: true });
  const width = GAP + screens.length * (WIDTH + GAP);
  const { size } = await sharp({
    create: { width, height: HEIGHT + 2 * GAP, channels: 3, background: '#CBD5E1' },
  })
    .composite(
      screens.map((input, index) => ({ input, top: GAP, left: GAP + index * (WIDTH + GAP) })),
    )
    .png({ palette: true })
    .toFile(OUTPUT_PATH);
  expect(size).toBeLessThan(MAX_FILE_BYTES);
});
