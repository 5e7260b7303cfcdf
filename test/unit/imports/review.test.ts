import { categoryRule } from '@alcorte/domain/entities/category';
import {
  applyFilters,
  createReviewSearch,
  insertDayHeaders,
} from '@alcorte/domain/imports/reviewList';
import {
  editRows,
  buildReviewRows,
  createReview,
  revertEdits,
  applyEdits,
  applyRules,
} from '@alcorte/domain/imports/reviewRows';
import { sumPrintedRows, computeVerdict } from '@alcorte/domain/imports/reviewSummary';
import { describe, expect, test } from 'vitest';
import { buildStatement, buildStatementRow } from '../../../dev/samples/imports';

const STATEMENT = buildStatement({
  rows: [
    buildStatementRow('2026-05-04', 'OXXO SAN ÁNGEL', '-85.50'),
    buildStatementRow('2026-05-03', 'COMERCIAL RIMEX', '-640.00', {
      suggestedCategoryId: 'other',
      confidence: 0.3,
    }),
    buildStatementRow('2026-05-04', 'COMERCIAL RIMEX', '2000.00', {
      suggestedCategoryId: 'received',
    }),
  ],
});
const ROWS = buildReviewRows(STATEMENT);
const getPositions = (rows) => rows.map(({ position }) => position);

describe('the verdict', () => {
  function getVerdict(statementFields, reviewFields) {
    const statement = { ...STATEMENT, ...statementFields };
    const rows = applyEdits(buildReviewRows(statement), {
      ...createReview('review'),
      ...reviewFields,
    });
    return computeVerdict(statement, sumPrintedRows(statement), rows);
  }
  const MISSING_CHARGE = { check: 'differs', gap: { amount: '-100.00', nearRow: 1 } };

  test('totals the charges and the credits', () => {
    expect(getVerdict({}, {})).toEqual({
      check: 'matches',
      charges: '725.50',
      credits: '2000.00',
      gap: '0.00',
    });
  });

  test('no longer claims a match once a row is excluded', () => {
    expect(getVerdict({}, { edits: { 0: { included: false } } })).toMatchObject({
      check: 'edited',
      charges: '640.00',
    });
  });

  test('matches once the missing row is added', () => {
    const added = [
      { date: '2026-05-05', description: 'Tacos', amount: '-100.00', categoryId: 'food' },
    ];
    expect(getVerdict(MISSING_CHARGE, { added }).check).toBe('matches');
  });

  test('reports the gap that remains after a correction', () => {
    expect(getVerdict(MISSING_CHARGE, { edits: { 1: { amount: '-700.00' } } })).toMatchObject({
      check: 'differs',
      gap: '-40.00',
    });
  });
});

test('a merchant’s expense rule categorises its charge but not its deposit', () => {
  const rule = categoryRule({
    merchantKey: ROWS[1].merchantKey,
    merchant: 'Rimex',
    categoryId: 'pets',
  });
  expect(applyRules(ROWS, [rule], []).slice(1)).toMatchObject([
    { categoryId: 'pets', confidence: 1 },
    { categoryId: 'received' },
  ]);
});

test('low-confidence rows are listed to check', () => {
  expect(getPositions(applyFilters(ROWS).toCheck)).toEqual([1]);
});

test('a transfer of medium confidence is listed to check', () => {
  const row = { ...ROWS[0], categoryId: 'own-transfer', confidence: 0.65 };
  expect(applyFilters([row]).toCheck).toEqual([row]);
});

test('search finds the bank’s original text, whatever its accents', () => {
  expect(getPositions(createReviewSearch().find([ROWS], 'san angel'))).toEqual([0]);
});

test('rows are listed under their day, oldest first', () => {
  expect(insertDayHeaders(ROWS)).toEqual(['2026-05-03', ROWS[1], '2026-05-04', ROWS[0], ROWS[2]]);
});

test('undoing a deletion keeps a later edit to another row', () => {
  const original = createReview('review');
  const edited = editRows(editRows(original, [ROWS[0]], { deleted: true }), [ROWS[1]], {
    note: 'Croquetas',
  });
  expect(revertEdits(edited, original, [ROWS[0]]).edits).toEqual({ 1: { note: 'Croquetas' } });
});
