import {
  MAX_OCR_PAGES,
  MAX_STATEMENT_BYTES,
  MAX_STATEMENT_PAGES,
  MAX_STATEMENT_ROWS,
  statementSchema,
} from '@alcorte/domain/entities/statement';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { statementPdf } from '../../../dev/samples/statementPdf';
import { sampleStatement } from '../../../dev/samples/statements/spec';
import { readStatement } from '../../../functions/src/statements/readStatement';
import {
  categorize,
  createDebitCover,
  DEBIT_ROWS,
  DEBIT_TABLE,
  drawPage,
  formatRows,
  printPages,
  readPages,
} from '../../support/statementText';

const PAGE = createDebitCover() + DEBIT_TABLE;
const createFailure = (reason) => ({ status: 'failed', reason });

describe('the text layer', () => {
  test.each([90, 180, 270])('reads a page turned by %i degrees', async (degrees) => {
    const statement = await readPages([
      (pdf) => drawPage(pdf.rotate(degrees, { origin: [350, 350] }), PAGE),
    ]);

    expect(formatRows(statement)).toEqual(DEBIT_ROWS);
  });

  test('reads text that is drawn twice once', async () => {
    const drawTwice = (pdf) => {
      drawPage(pdf, PAGE);
      drawPage(pdf.translate(0.3, 0), PAGE);
    };

    expect(formatRows(await readPages([drawTwice]))).toEqual(DEBIT_ROWS);
  });

  test('joins letter-spaced headings', async () => {
    const page = PAGE.replace('Fecha    ', 'F e c h a').replace('OXXO CENTRO   ', 'O X X O CENTRO');

    expect(formatRows(await readPages([page]))).toEqual(DEBIT_ROWS);
  });

  test('ignores a watermark and text along the margin', async () => {
    const drawStamped = (pdf) => {
      drawPage(pdf, PAGE);
      pdf
        .save()
        .rotate(-90, { origin: [8, 140] })
        .text('FOLIO 12.00 A 99.00', 8, 140)
        .restore();
      pdf
        .rotate(-35, { origin: [120, 130] })
        .fontSize(20)
        .text('COPIA SIN VALOR', 120, 130);
    };

    expect(formatRows(await readPages([drawStamped]))).toEqual(DEBIT_ROWS);
  });

  test('ignores text outside the crop box', async () => {
    const drawCropped = (pdf) => {
      pdf.page.dictionary.data.CropBox = [10, 548, 690, 700];
      drawPage(pdf, `${PAGE}21/MAR      FUERA                        10.00`);
    };

    expect(formatRows(await readPages([drawCropped]))).toEqual(DEBIT_ROWS);
  });
});

describe('the issuer', () => {
  const BBVA_PAGE = PAGE.replace('Banco Ejemplo', 'BBVA México');

  test('is the bank in the legal text, not one that a transfer names', async () => {
    const page = BBVA_PAGE.replace('PAGO DE NOMINA        ', 'BANCO SANTANDER MEXICO');

    expect(await readPages([page])).toMatchObject({ bank: 'bbva', bankName: 'BBVA' });
  });

  test('can rename its period label', async () => {
    const statement = await readPages([BBVA_PAGE.replace('Periodo', 'Abarca')]);

    expect(statement).toMatchObject({ periodEnd: '2026-03-31', check: 'matches' });
  });
});

describe('passwords', () => {
  const readLocked = async (lock, password) =>
    readStatement(await printPages([PAGE], lock), { categorize, password });

  test.each([
    [undefined, createFailure('password')],
    ['OTRA', createFailure('wrong-password')],
    ['IALR800101', { check: 'matches' }],
    ['ialr800101 ', { check: 'matches' }],
  ])('answers the password %s of a locked file with %o', async (password, expected) => {
    expect(await readLocked({ userPassword: 'IALR800101' }, password)).toMatchObject(expected);
  });

  test('opens a file that only restricts permissions', async () => {
    expect(await readLocked({ ownerPassword: 'banco' })).toMatchObject({ check: 'matches' });
  });
});

describe('refusals', () => {
  const readBytes = (bytes) => readStatement(bytes, { categorize });

  test('refuses a file that is not a PDF', async () => {
    expect(await readBytes(Buffer.from('fecha,monto'))).toEqual(createFailure('not-pdf'));
  });

  test('refuses a truncated file', async () => {
    expect(await readBytes((await printPages([PAGE])).subarray(0, 400))).toEqual(
      createFailure('damaged'),
    );
  });

  test('refuses a file over the size limit', async () => {
    expect(await readBytes(Buffer.alloc(MAX_STATEMENT_BYTES + 1))).toEqual(
      createFailure('too-large'),
    );
  });

  test('refuses a file over the page limit', async () => {
    expect(await readPages(Array(MAX_STATEMENT_PAGES + 1).fill(''))).toEqual(
      createFailure('too-many-pages'),
    );
  });

  test('refuses more image-only pages than it reads by OCR', async () => {
    const pageImage = await sharp({
      create: { width: 8, height: 8, channels: 3, background: 'white' },
    })
      .jpeg()
      .toBuffer();
    const pages = Array(MAX_OCR_PAGES + 1).fill((pdf) =>
      pdf.image(pageImage, 0, 0, { width: 700 }),
    );

    expect(await readPages(pages)).toEqual(createFailure('too-many-pages'));
  });

  test('refuses more rows than an import stores', async () => {
    const spec = sampleStatement({
      month: '2026-03',
      accountType: 'credit',
      count: MAX_STATEMENT_ROWS + 1,
    });

    expect(await readBytes(await statementPdf(spec))).toEqual(createFailure('too-many-pages'));
  });

  test('refuses a month with no movements', async () => {
    expect(await readPages([createDebitCover({ closing: '1,000.00' })])).toEqual(
      createFailure('no-transactions'),
    );
  });

  test('refuses a bill that lists dated amounts', async () => {
    const bill = `Agua del Valle      Total a pagar   $310.00

Fecha         Concepto     Importe
28/01/2026    Consumo      $290.00`;

    expect(await readPages([bill])).toEqual(createFailure('no-transactions'));
  });
});

test.each(['debit', 'credit'])(
  'gives a result that fits the schema for a %s sample',
  async (accountType) => {
    const bytes = await statementPdf(sampleStatement({ month: '2026-03', accountType, count: 90 }));
    const statement = statementSchema.parse(await readStatement(bytes, { categorize }));

    expect(statement).toMatchObject({ accountType, check: 'matches' });
    expect(statement.rows).toHaveLength(90);
  },
);
