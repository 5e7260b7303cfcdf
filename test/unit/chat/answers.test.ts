import { rowMatcher } from '@alcorte/domain/ledger/filter';
import { describe, expect, test } from 'vitest';
import { anAccount, anAnchor } from '../../../dev/samples/records';
import { askQuestion, createRow } from '../../support/chat';

const CARD = anAccount({
  id: 'card',
  name: 'Liverpool',
  institution: '',
  type: 'credit',
  dueDay: 24,
});
const ROWS = [
  createRow('Toks', '-400.00', 'food'),
  createRow('Uber Eats', '-250.00', 'food'),
  createRow('Uber', '-120.00', 'transport'),
  createRow('Liverpool', '-900.00', 'shopping'),
  createRow('Liverpool', '300.00', 'shopping'),
  createRow('Vips', '-99.00', 'food', { date: '2026-10-05' }),
];

test('a refund is listed beside spending, not subtracted', async () => {
  expect(await askQuestion('cuánto gasté en Liverpool en noviembre', ROWS)).toMatchObject({
    text: expect.stringContaining('$900.00'),
    details: [{ label: 'Aparte: reembolsos', value: '$300.00' }],
  });
});

test('another currency is a separate total', async () => {
  const accounts = [anAccount(), anAccount({ id: 'usd', name: 'Wise', currency: 'USD' })];
  const rows = [ROWS[0], createRow('Wendy’s', '-12.00', 'food', { accountId: 'usd' })];
  expect(await askQuestion('comida en noviembre', rows, { records: { accounts } })).toMatchObject({
    text: expect.stringContaining('$400.00'),
    details: [{ value: '$12.00\u00a0USD' }],
  });
});

test('an answer says where the data ends', async () => {
  const { text } = await askQuestion('cuánto gasté este mes', ROWS);
  expect(text).toContain('Tus movimientos llegan hasta el 10 de noviembre de 2026');
});

test('a merchant whose name resembles a known word is not corrected', async () => {
  const rows = [...ROWS, createRow('Komida', '-75.00', 'food')];
  const { text } = await askQuestion('cuánto gasté en komida en noviembre', rows);
  expect(text).toContain('$75.00 en Komida');
});

test('a custom category is found by its name', async () => {
  const categories = [{ id: 'gifts', name: 'Regalos', kind: 'expense', icon: 'gift-outline' }];
  const rows = [...ROWS, createRow('Lego', '-700.00', 'gifts')];
  const { text } = await askQuestion('cuánto gasté en regalos en noviembre', rows, {
    records: { categories },
  });
  expect(text).toContain('$700.00 en Regalos');
});

test('"con" selects the card that shares its name with a shop', async () => {
  const rows = [...ROWS, createRow('Zara', '-55.00', 'shopping', { accountId: 'card' })];
  const records = { accounts: [anAccount(), CARD] };
  const { text } = await askQuestion('cuánto gasté con la Liverpool en noviembre', rows, {
    records,
  });
  expect(text).toContain('$55.00 con Liverpool');
});

test('a due date comes with the statement’s payments', async () => {
  const statement = {
    day: '2026-12-04',
    dueDate: '2026-12-24',
    noInterestPayment: '4150.40',
    minimumPayment: '500.00',
  };
  const anchors = [anAnchor({ ...statement, accountId: 'card', balance: '9150.40' })];
  const { text } = await askQuestion('cuándo pago mi tarjeta', [], {
    records: { accounts: [CARD], anchors },
  });
  expect(text).toBe(
    'Liverpool vence el 24 de diciembre de 2026. Paga $4,150.40 para no generar intereses. El pago mínimo es de $500.00.',
  );
});

describe('a shared budget', () => {
  const question = 'presupuesto de comida de noviembre';
  const budget = {
    id: 'food',
    month: '2026-11',
    categoryId: 'food',
    limit: '3000.00',
    familyId: 'family',
  };
  const records = { budgets: [budget], sharedBudgets: [{ ...budget, spent: '2100.00' }] };

  test('reports the family’s total', async () => {
    const { text } = await askQuestion(question, ROWS, { records, isFamilyActive: true });
    expect(text).toContain('$2,100.00 de tu presupuesto de $3,000.00 para Comida (familiar)');
  });

  test('counts as personal while the family is paused', async () => {
    const { text } = await askQuestion(question, ROWS, { records, isFamilyActive: false });
    expect(text).toContain('$650.00 de tu presupuesto de $3,000.00 para Comida (21%)');
  });
});

test.each([
  ['cuánto gasté en comida en noviembre', ['Toks', 'Uber Eats']],
  ['cuánto gasté en uber en noviembre', ['Uber']],
  ['cuánto gasté en noviembre sin contar Toks ni Liverpool', ['Uber Eats', 'Uber']],
  ['cuánto gasté en comida en octubre y noviembre', ['Toks', 'Uber Eats', 'Vips']],
  ['gastos de más de 400 en noviembre', ['Liverpool']],
])('the link of "%s" matches exactly its rows', async (question, expectedNames) => {
  const { link } = await askQuestion(question, ROWS);
  const linkedRows = ROWS.filter(
    rowMatcher(link.filter, { accounts: [anAccount()], categories: [] }),
  );
  expect(linkedRows.map(({ description }) => description)).toEqual(expectedNames);
});

describe('after "cuánto gasté en comida en noviembre"', () => {
  const previousQuestions = ['cuánto gasté en comida en noviembre'];

  test.each([
    ['¿y en octubre?', 'En octubre de 2026 gastaste $99.00 en Comida'],
    ['¿y en transporte?', 'En noviembre de 2026 gastaste $120.00 en Transporte'],
    ['what about October?', 'In October 2026 you spent $99.00 on Food'],
    ['¿cuántas veces?', 'tuviste 2 movimientos en Comida'],
    ['sin uber eats', '$400.00 en Comida (sin contar Uber Eats)'],
    ['¿y comparado con octubre?', 'Noviembre 2026 supera a Octubre 2026 por $551.00'],
    ['¿y en total?', 'En noviembre de 2026 gastaste $1,670.00.'],
    ['cuánto gasté en eso en octubre', '$99.00 en Comida'],
    ['¿y cuánto gané?', 'En noviembre de 2026 recibiste $0.00.'],
    ['¿y cuánto tengo?', 'en BBVA Débito'],
    ['cuánto gasté en octubre', 'En octubre de 2026 gastaste $99.00.'],
  ])('"%s" answers "%s"', async (question, expectedText) => {
    const { text } = await askQuestion(question, ROWS, { previousQuestions });
    expect(text).toContain(expectedText);
  });
});
