import { describe, expect, test } from 'vitest';
import { createCategorizer } from './categorizer';

const createMovement = (description, amount = '-100.00', accountType = 'credit') => ({
  description,
  amount,
  accountType,
});
const formatTransfer = (concept, party = 'ANA SOTO RUIZ') =>
  `SPEI BANORTE 0012345${concept} 00072180001234567890 ${party}`;

describe.each([{ smart: false }, { smart: true }])('smart: $smart', async (options) => {
  const categorize = await createCategorizer(options);

  test.each([
    ['a chain before its branch', 'OXXO HOSPITAL ANGELES', 'groceries'],
    ['the longer of two chains', 'DLO*DIDI FOOD', 'food'],
    ['a trade before its location', 'ESTAC HOSPITAL ANGELES', 'transport'],
    ['a qualifier over a trade', 'CLINICA VETERINARIA SUR', 'pets'],
    ['a trade over an ambiguous name', 'SUPER TACOS EL PRIMO', 'food'],
    ['a phrase over its first word', 'GAS LP EL SOL', 'utilities'],
    ['a fused name', 'MERPAGO*LAFRUTERIADELS', 'groceries'],
    ['a truncated name', 'CLIP MX*LA MEJOR TORTIL', 'groceries'],
    ['an abbreviated phrase', 'COMISION FED DE ELECTRIC', 'utilities'],
    ['a phrase without its particle', 'PZA COBRO TLALPAN', 'transport'],
    ['a fee for a bank service', 'COBRO SERV ALERTAS SMS', 'fees'],
    ['a word derived from a trade', 'CLIP MX*LA TLAYUDERIA', 'food'],
    ['a fused medical title', 'CLIP MX*DRAGARCIA', 'health'],
    ['zeros misread by OCR', '0XX0 CENTRO', 'groceries'],
    ['a fee for a withdrawal', 'COMISION POR DISPOSICION DE EFECTIVO', 'fees'],
    ['a utility named like a fee', 'COMISION ESTATAL DE AGUAS', 'utilities'],
  ])('recognises %s', (_title, description, expected) => {
    expect(categorize(createMovement(description)).categoryId).toBe(expected);
  });

  test.each([
    ['INTERESES', '-9.00', 'credit', 'fees'],
    ['INTERESES', '9.00', 'debit', 'interest'],
    ['PAGO EN OXXO', '500.00', 'credit', 'card-payment'],
    ['PAGO EN OXXO', '-50.00', 'debit', 'groceries'],
    ['DEPOSITO EN OXXO', '500.00', 'debit', 'received'],
    ['MERCADO PAGO*ZARA', '500.00', 'credit', 'shopping'],
    ['DEVOLUCION ZAPATERIA LEON', '500.00', 'debit', 'shopping'],
    ['CASHBACK', '20.00', 'credit', 'interest'],
    ['PAGO DE NOMINA', '9000.00', 'debit', 'salary'],
    ['PRESTAMO DE NOMINA', '9000.00', 'debit', 'received'],
    ['PAGO PRESTAMO DE NOMINA', '-900.00', 'debit', 'loans'],
    ['Retiro de Cajita: Viaje', '500.00', 'debit', 'own-transfer'],
    ['RETIRO C/TARJETA', '-500.00', 'debit', 'cash'],
    ['RETIRO SIN TARJETA', '-500.00', 'debit', 'cash'],
    [formatTransfer('renta marzo'), '-500.00', 'debit', 'housing'],
    [formatTransfer('renta marzo'), '500.00', 'debit', 'received'],
    ['SPEI DEVUELTOBANORTE 0012345renta', '500.00', 'debit', 'housing'],
    ['ORDEN DE PAGO SPEI BENEF:ANA SOTO RUIZ , RENTA DEPTO HSBC', '-500.00', 'debit', 'housing'],
    [formatTransfer('gracias', 'LUZ PASTOR IGLESIAS'), '-500.00', 'debit', 'sent'],
    [formatTransfer('marzo', 'COLEGIO ALAMOS SC'), '-500.00', 'debit', 'education'],
  ])('%s, %s on %s, is %s', (description, amount, accountType, expected) => {
    expect(categorize(createMovement(description, amount, accountType)).categoryId).toBe(expected);
  });

  test.each([
    '',
    '884213',
    'CLIP MX*ANDREA RAMOS',
    'MERPAGO*BARBARAGOMEZ',
    'MERCADO PAGO',
    'COMERCIALIZADORA RGT',
  ])('"%s" is other with low confidence', (description) => {
    expect(categorize(createMovement(description))).toMatchObject({
      categoryId: 'other',
      confidence: 0.2,
    });
  });

  test('a weak keyword is not confident', () => {
    expect(categorize(createMovement('KRT ONLINE')).confidence).toBeLessThan(0.8);
  });

  test('a savings concept alone is not confident, since the payee may be someone else', () => {
    const suggestion = categorize(createMovement(formatTransfer('ahorro'), '-500.00', 'debit'));
    expect(suggestion).toMatchObject({ categoryId: 'own-transfer', confidence: 0.65 });
  });
});

test('only the model reads a misspelt trade', async () => {
  const movement = createMovement('KARNISERIA LOPEZ');
  expect((await createCategorizer({ smart: false }))(movement).categoryId).toBe('other');
  expect((await createCategorizer({ smart: true }))(movement).categoryId).toBe('groceries');
});

describe('history', () => {
  const createRow = (merchantKey, categoryId) => ({ merchantKey, categoryId, amount: '-100.00' });
  const categorizeWith = async (history, ...movement) =>
    (await createCategorizer({ smart: true, history }))(createMovement(...movement));

  test('a confirmed category replaces the keyword category', async () => {
    const suggestion = await categorizeWith([createRow('oxxo', 'snacks')], 'OXXO ROMA');
    expect(suggestion).toMatchObject({ categoryId: 'snacks', confidence: 0.97 });
  });

  test('inconsistent confirmations give the majority with less confidence', async () => {
    const history = ['food', 'food', 'fuel'].map((categoryId) => createRow('oxxo', categoryId));
    expect(await categorizeWith(history, 'OXXO ROMA')).toMatchObject({
      categoryId: 'food',
      confidence: 0.65,
    });
  });

  test('a confirmed fallback category is ignored', async () => {
    const suggestion = await categorizeWith([createRow('oxxo', 'other')], 'OXXO ROMA');
    expect(suggestion.categoryId).toBe('groceries');
  });

  test('another branch inherits the category', async () => {
    const suggestion = await categorizeWith(
      [createRow('grupo kortex roma', 'pets')],
      'GRUPO KORTEX NORTE',
    );
    expect(suggestion.categoryId).toBe('pets');
  });

  test("a refund takes the category of the merchant's charges", async () => {
    const suggestion = await categorizeWith([createRow('amazon', 'pets')], 'AMAZON MX', '100.00');
    expect(suggestion.categoryId).toBe('pets');
  });

  test('a card payment at a shop ignores the purchases there', async () => {
    const suggestion = await categorizeWith([createRow('oxxo', 'food')], 'PAGO EN OXXO', '100.00');
    expect(suggestion.categoryId).toBe('card-payment');
  });

  test("a transfer's concept outranks its payee's history", async () => {
    const history = [createRow('ana soto ruiz', 'housing')];
    const suggestion = await categorizeWith(history, formatTransfer('tacos'), '-100.00', 'debit');
    expect(suggestion.categoryId).toBe('food');
  });

  test("a payee's history is a suggestion to check when the transfer states no purpose", async () => {
    const history = [createRow('ana soto ruiz', 'housing')];
    const suggestion = await categorizeWith(history, formatTransfer('hola'), '-100.00', 'debit');
    expect(suggestion).toMatchObject({ categoryId: 'housing', confidence: 0.65 });
  });
});
