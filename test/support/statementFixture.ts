import type { Statement, StatementResult } from '@alcorte/domain/entities/statement';
import { fold } from '@alcorte/domain/text';
import { seededRandom } from '../../dev/samples/random';
import { generateSpec, type GeneratedRow } from '../../dev/samples/statements/generateSpec';
import type { SampleLayout } from '../../dev/samples/statements/layout';
import { generateStyle } from '../../dev/samples/statements/printStyle';
import { renderStatement, type RenderOptions } from '../../dev/samples/statements/renderStatement';
import { isCounted } from '../../dev/samples/statements/spec';
import { computeSummary } from '../../dev/samples/statements/values';
import { createCategorizer } from '../../functions/src/categories/categorizer';
import { readStatement } from '../../functions/src/statements/readStatement';

/** Invented data and a print style for `layout`. The same options give the same fixture. */
export function createFixture(
  layout: SampleLayout,
  { seed = 1, month = '2026-03', rowCount = 30 } = {},
) {
  const random = seededRandom(seed);
  const spec = generateSpec(layout, { month, rowCount }, random);
  return { layout, spec, style: generateStyle(random) };
}
type Fixture = ReturnType<typeof createFixture>;

export async function readFixture({ layout, spec, style }: Fixture, options: RenderOptions = {}) {
  const bytes = await renderStatement(layout, spec, { style, ...options });
  return readStatement(bytes, { categorize: await createCategorizer({ smart: false }) });
}

/** A field is undefined where the layout does not print it. */
function getExpectedHeader({ layout, spec }: Fixture): Partial<Statement> {
  const { closing, debt, limit, due, minimum } = computeSummary(spec);
  const source = JSON.stringify(layout);
  const getIfPrinted = (placeholder: string, value: string) =>
    new RegExp(`\\{\\$?${placeholder}[:}]`).test(source) ? value : undefined;
  return {
    bank: layout.bank,
    accountType: spec.accountType,
    currency: 'MXN',
    last4: getIfPrinted('last4', spec.last4),
    periodStart: getIfPrinted('start', spec.periodStart),
    periodEnd: getIfPrinted('end', spec.periodEnd),
    openingBalance: getIfPrinted('opening', spec.openingBalance),
    closingBalance: getIfPrinted('debt', debt) ?? getIfPrinted('closing', closing),
    creditLimit: getIfPrinted('limit', limit),
    dueDate: getIfPrinted('due', due),
    noInterestPayment: getIfPrinted('noInterest', closing),
    minimumPayment: getIfPrinted('minimum', minimum),
    check: 'matches',
  };
}

function listHeaderErrors(statement: Statement, fixture: Fixture): string[] {
  return Object.entries(getExpectedHeader(fixture)).flatMap(([field, expected]) => {
    const actual = statement[field as keyof Statement];
    const isCorrect = expected === undefined || actual === expected;
    return isCorrect ? [] : [`${field}: ${JSON.stringify(actual)}, expected ${String(expected)}`];
  });
}

const normalizeText = (text: string) => fold(text).replace(/\s/g, '');

function listDescriptionErrors(description: string, row: GeneratedRow, layout: SampleLayout) {
  const rowTemplates = layout.body.map((block) => (typeof block === 'string' ? '' : block.row));
  const printedText = normalizeText([row.description, row.details, rowTemplates, 'MXN USD'].join());
  const words = fold(description).match(/\p{L}{3,}/gu) ?? [];
  return [
    !normalizeText(description).includes(normalizeText(row.keyword)) && `lacks "${row.keyword}"`,
    words.some((word) => !printedText.includes(word)) && 'contains text from outside its row',
    /\b(\d{16}|\d{18})\b/.test(description) && 'contains an unmasked card number or CLABE',
  ].flatMap((error) => (error ? [`description ${error}: ${description}`] : []));
}

function listRowErrors(statement: Statement, { layout, spec }: Fixture): string[] {
  const unmatchedRows = new Set(spec.rows.filter(isCounted));
  const errors: string[] = [];
  for (const row of statement.rows.filter(({ included }) => included)) {
    const candidates = [...unmatchedRows].filter(
      ({ date, amount }) => date === row.date && amount === row.amount,
    );
    const expected =
      candidates.find(({ keyword }) => row.description.includes(keyword)) ?? candidates[0];
    if (!expected) {
      errors.push(`extra row: ${row.date} ${row.amount} ${row.description}`);
      continue;
    }
    unmatchedRows.delete(expected);
    if (!row.fromSummary) errors.push(...listDescriptionErrors(row.description, expected, layout));
    if (expected.categoryId && row.suggestedCategoryId !== expected.categoryId) {
      errors.push(
        `category ${row.suggestedCategoryId}, expected ${expected.categoryId}: ${row.description}`,
      );
    }
  }
  for (const { date, amount, description } of unmatchedRows) {
    errors.push(`missing row: ${date} ${amount} ${description}`);
  }
  return errors;
}

/** Every difference between `result` and what the fixture prints. Empty for an exact reading. */
export function listReadingErrors(result: StatementResult, fixture: Fixture): string[] {
  if (result.status === 'failed') return [`failed: ${result.reason}`];
  return [...listHeaderErrors(result, fixture), ...listRowErrors(result, fixture)];
}
