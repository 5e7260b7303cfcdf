import { describe, expect, test } from 'vitest';
import { rasterizePdf } from '../../../dev/samples/rasterizePdf';
import { readStatement } from '../../../functions/src/statements/readStatement';
import {
  categorize,
  createDebitCover,
  DEBIT_TABLE,
  drawPage,
  printPages,
} from '../../support/statementText';

const PAGE = createDebitCover() + DEBIT_TABLE;

const EXPECTED = {
  check: 'matches',
  rows: [
    { date: '2026-03-02', amount: '-85.50' },
    { date: '2026-03-13', amount: '5000.00' },
    { date: '2026-03-20', amount: '-300.00' },
  ],
};

async function readScannedPage(drawOverlay) {
  const bytes = await rasterizePdf(await printPages([PAGE]), drawOverlay);
  return readStatement(bytes, { categorize });
}

describe('an image-only page', () => {
  test('is read by OCR', async () => {
    expect(await readScannedPage()).toMatchObject(EXPECTED);
  });

  test("is read by OCR even when a scanner's invisible text adds up", async () => {
    const drawFaultyLayer = (pdf) =>
      drawPage(pdf.addContent('3 Tr'), PAGE.replace('13/MAR', '18/MAR'));

    expect(await readScannedPage(drawFaultyLayer)).toMatchObject(EXPECTED);
  });
});
