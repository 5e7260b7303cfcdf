import { READ_FAILURES, statementSchema } from '@alcorte/domain/entities/statement';
import { afterEach, expect, test, vi } from 'vitest';
import { z } from 'zod';
import { seededRandom } from '../../../dev/samples/random';
import { BANK_LAYOUTS } from '../../../dev/samples/statements/layouts';
import { renderStatement } from '../../../dev/samples/statements/renderStatement';
import { loadPdfium } from '../../../functions/src/statements/pdf/pdfium';
import { readStatement } from '../../../functions/src/statements/readStatement';
import { createFixture } from '../../support/statementFixture';
import { categorize } from '../../support/statementText';

// Damaged text sends pages to OCR, which takes seconds for each and has its own tests.
vi.mock('../../../functions/src/ocr/recognizePage', () => ({
  OCR_DPI: 20,
  recognizePage: async () => [],
}));

const FILES_PER_MUTATION = 20;
const resultSchema = z.union([
  z.strictObject({ status: z.literal('failed'), reason: z.enum(READ_FAILURES) }),
  statementSchema,
]);

/** Uncompressed and as Latin-1 text, so that a mutation reaches the drawing operators. */
const SOURCES = await Promise.all(
  ['BBVA_DEBIT', 'HSBC_DEBIT', 'NU_DEBIT', 'BBVA_UNIVERSAL_CARD', 'AMEX_CARD'].map(async (name) => {
    const { layout, spec } = createFixture(BANK_LAYOUTS[name], { rowCount: 15 });
    return Buffer.from(await renderStatement(layout, spec, { compress: false })).toString('latin1');
  }),
);

const replaceRandomly = (source, pattern, probability, getReplacement, random) =>
  source.replace(pattern, (match) => (random.next() < probability ? getReplacement() : match));

const MUTATIONS = {
  truncation: (source, random) => source.slice(0, random.between(0, source.length)),
  'a deleted or repeated range': (source, random) => {
    const offset = random.between(3000, source.length);
    return source.slice(0, offset) + source.slice(offset + random.between(-3000, 3000));
  },
  'random bytes': (source, random) =>
    replaceRandomly(
      source,
      /./gs,
      0.001,
      () => String.fromCharCode(random.between(0, 255)),
      random,
    ),
  'extreme numbers': (source, random) =>
    replaceRandomly(
      source,
      /(?<= )[\d.]+(?= )/g,
      0.02,
      () => random.pick(['0', '-1', '2147483647', '0.00001']),
      random,
    ),
  'wrong object references': (source, random) =>
    replaceRandomly(source, /\d+(?= 0 R)/g, 0.1, () => random.between(1, 20), random),
  'wrong characters': (source, random) =>
    replaceRandomly(
      source,
      /3\d(?=([\da-f]{2})*>)/g,
      0.05,
      () => random.between(0x20, 0x3f).toString(16),
      random,
    ),
};

const readSource = (source) => readStatement(Buffer.from(source, 'latin1'), { categorize });

const mutateSource = (mutate, seed) => mutate(SOURCES[seed % SOURCES.length], seededRandom(seed));

async function readEachMutation(seed, padding = '') {
  for (const mutate of Object.values(MUTATIONS)) {
    await readSource(mutateSource(mutate, seed) + padding);
  }
}

afterEach(() => vi.restoreAllMocks());

test.each(Object.keys(MUTATIONS))('a file damaged by %s gives a valid result', async (name) => {
  for (let seed = 0; seed < FILES_PER_MUTATION; seed++) {
    const result = await readSource(mutateSource(MUTATIONS[name], seed));

    expect(resultSchema.safeParse(result).error, `seed ${seed}`).toBeUndefined();
  }
});

test('damaged files do not change the reading of the next file', async () => {
  const expected = await readSource(SOURCES[0]);

  await readEachMutation(1);

  expect(await readSource(SOURCES[0])).toEqual({ ...expected, check: 'matches' });
});

test('damaged files are not logged', async () => {
  const spies = ['log', 'info', 'warn', 'error'].map((method) => vi.spyOn(console, method));

  await readEachMutation(2);

  expect(spies.flatMap((spy) => spy.mock.calls)).toEqual([]);
});

test("damaged files do not accumulate in PDFium's heap", async () => {
  const padding = ' '.repeat(2 ** 20);
  const getHeapSize = async () => (await loadPdfium()).api.pdfium.HEAPU8.length;
  await readEachMutation(0, padding);
  const initialHeapSize = await getHeapSize();

  for (let seed = 1; seed <= 5; seed++) await readEachMutation(seed, padding);

  expect(await getHeapSize()).toBe(initialHeapSize);
});
