import { addDays, lastDayOf } from '@alcorte/domain/day';
import { detectInsights } from '@alcorte/domain/insights/detectInsights';
import { expect, test } from 'vitest';
import { buildSteadyMonths } from '../../../dev/samples/steadyLedger';
import { buildSources } from '../../support/insights';

/** Runs the detectors three times after each month's statements are imported. */
function listYearFindings(rowsPerMonth, seed) {
  const months = buildSteadyMonths({ lastMonth: '2026-12', monthCount: 12, rowsPerMonth, seed });
  return months.flatMap(({ month, accounts }, index) => {
    const collectRecords = (name) =>
      months.slice(0, index + 1).flatMap((imported) => imported[name]);
    const fields = {
      accounts,
      rows: collectRecords('transactions'),
      anchors: collectRecords('anchors'),
      imports: collectRecords('imports'),
    };
    return [3, 14, 28].flatMap((dayCount) =>
      detectInsights(buildSources({ ...fields, today: addDays(lastDayOf(month), dayCount) })),
    );
  });
}

// Small purchases are a habit, not a change, so they are a true finding in a steady year.
test.each([25, 50, 120])(
  'a steady year of %i rows a month reports no change or problem',
  (rowsPerMonth) => {
    const findings = [1, 2, 3, 4, 5].flatMap((seed) => listYearFindings(rowsPerMonth, seed));
    expect(
      findings.map(({ facts }) => facts).filter(({ kind }) => kind !== 'small-purchases'),
    ).toEqual([]);
  },
);
