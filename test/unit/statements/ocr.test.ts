import { expect, test } from 'vitest';
import { convertToPictures } from '../../../dev/samples/picturePdf';
import { readStatement } from '../../../functions/src/statements/readStatement';
import { categorize, createDebitCover, DEBIT_TABLE, printPages } from '../../support/statementText';

test('reads a page that is only a picture', async () => {
  const bytes = await convertToPictures(await printPages([createDebitCover() + DEBIT_TABLE]));

  expect(await readStatement(bytes, { categorize })).toMatchObject({
    check: 'matches',
    rows: [
      { date: '2026-03-02', amount: '-85.50' },
      { date: '2026-03-13', amount: '5000.00' },
      { date: '2026-03-20', amount: '-300.00' },
    ],
  });
});
