import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { BANK_LAYOUTS, INVENTED_LAYOUTS } from '../../../dev/samples/statements/layouts';
import { selectRows } from '../../../dev/samples/statements/values';
import { createFixture, listReadingErrors, readFixture } from '../../support/statementFixture';

const LAYOUTS = { ...BANK_LAYOUTS, ...INVENTED_LAYOUTS };

/** `seed` sets the rows, the font, its size, the drift of each column and the page breaks. */
function assertForFixtures({ numRuns, seed, ...overrides }, assertFixture) {
  const options = fc.record({
    layoutName: fc.constantFrom(...Object.keys(LAYOUTS)),
    seed: fc.nat(1_000_000),
    month: fc.constantFrom('2026-01', '2026-04', '2026-08', '2028-02'),
    rowCount: fc.integer({ min: 14, max: 50 }),
    ...overrides,
  });
  const property = fc.asyncProperty(options, ({ layoutName, ...fixtureOptions }) =>
    assertFixture(createFixture(LAYOUTS[layoutName], fixtureOptions), fixtureOptions.seed),
  );
  return fc.assert(property, { numRuns, seed, unbiased: true, endOnFailure: true });
}

async function expectExactReading(fixture) {
  expect(listReadingErrors(await readFixture(fixture), fixture)).toEqual([]);
}

function pickListedRowIndex({ spec }, seed) {
  const listedRows = selectRows(spec.rows, 'purchase refund payment salary sent received cash');
  return spec.rows.indexOf(listedRows[seed % listedRows.length]);
}

describe('a statement is read exactly', () => {
  test('in any font and size, with drifted columns', () =>
    assertForFixtures({ numRuns: 60, seed: 1 }, expectExactReading));

  test('wherever its pages break', () =>
    assertForFixtures(
      { numRuns: 20, seed: 2, rowCount: fc.integer({ min: 70, max: 130 }) },
      expectExactReading,
    ));

  test('when its period spans New Year', () =>
    assertForFixtures({ numRuns: 30, seed: 3, month: fc.constant('2025-12') }, expectExactReading));
});

describe('the check never matches', () => {
  test('with a row removed', () =>
    assertForFixtures({ numRuns: 40, seed: 4 }, async (fixture, seed) => {
      const removedIndex = pickListedRowIndex(fixture, seed);
      const editPages = (pages) =>
        pages.map((lines) => lines.filter(({ rowIndex }) => rowIndex !== removedIndex));

      expect(await readFixture(fixture, { editPages })).not.toHaveProperty('check', 'matches');
    }));

  test('with a page of rows removed', () =>
    assertForFixtures(
      { numRuns: 20, seed: 5, rowCount: fc.constant(90) },
      async (fixture, seed) => {
        const removedIndex = pickListedRowIndex(fixture, seed);
        const editPages = (pages) =>
          pages.filter((lines) => lines.every(({ rowIndex }) => rowIndex !== removedIndex));

        expect(await readFixture(fixture, { editPages })).not.toHaveProperty('check', 'matches');
      },
    ));
});
