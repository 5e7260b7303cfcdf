import { expect, it } from 'vitest';
import { sampleLedger } from '../../dev/samples/ledger';
import { monthOf } from '../day';
import { groupBy } from '../lists';
import { createIncrementalDetector } from './incrementalDetector';
import { detectSeries } from './series';

const { accounts, transactions } = sampleLedger({ today: '2026-06-30', rows: 600, months: 6 });
const BOOKS = { accounts, categories: [] };

const groupByMonth = (rows) => [...groupBy(rows, ({ date }) => monthOf(date)).values()];
const listNames = (allSeries) => allSeries.map(({ name }) => name).sort();
const findNetflix = (allSeries) => allSeries.find(({ name }) => name === 'Netflix');

function runToCompletion(task) {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}

it('finds the same series as a single pass', () => {
  const detect = createIncrementalDetector(BOOKS);
  expect(listNames(runToCompletion(detect(groupByMonth(transactions))))).toEqual(
    listNames(detectSeries(transactions, BOOKS)),
  );
});

it('reuses the series of a merchant whose rows did not change', () => {
  const detect = createIncrementalDetector(BOOKS);
  const before = runToCompletion(detect(groupByMonth(transactions)));
  const after = runToCompletion(detect(groupByMonth(transactions.slice(0, -1))));
  expect(findNetflix(after).rows).toBe(findNetflix(before).rows);
});

it('applies an edit even when the run that first saw it was abandoned', () => {
  const detect = createIncrementalDetector(BOOKS);
  runToCompletion(detect(groupByMonth(transactions)));
  const editedMonths = groupByMonth(
    transactions.map((row) =>
      row.description === 'Netflix' ? { ...row, amount: '-299.00' } : row,
    ),
  );
  detect(editedMonths).next();
  expect(findNetflix(runToCompletion(detect(editedMonths))).amount).toBe('299.00');
});

it('drops a series whose rows were deleted', () => {
  const detect = createIncrementalDetector(BOOKS);
  runToCompletion(detect(groupByMonth(transactions)));
  const remainingRows = transactions.filter(({ description }) => description !== 'Netflix');
  expect(findNetflix(runToCompletion(detect(groupByMonth(remainingRows))))).toBeUndefined();
});
