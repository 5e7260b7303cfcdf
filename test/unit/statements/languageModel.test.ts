import { describe, expect, test } from 'vitest';
import { startModelServer } from '../../support/modelServer';
import {
  createDebitCover,
  DEBIT_ROWS,
  DEBIT_TABLE,
  formatRows,
  readPages,
} from '../../support/statementText';

const PROSE_STATEMENT = `${createDebitCover()}
Pagaste $85.50 en OXXO CENTRO el 2 de marzo.
ROSA IBARRA LUNA recibió $5,000.00 de PAGO DE NOMINA en la CLABE 012180001234567895 el 13 de marzo.
Pagaste $300.00 en FARMACIA LUZ el 20 de marzo.`;

const ANSWER_ROWS = [
  { line: 0, date: '2026-03-02', description: 'OXXO CENTRO', amount: '-85.50' },
  { line: 1, date: '2026-03-13', description: 'PAGO DE NOMINA', amount: '5000.00' },
  { line: 2, date: '2026-03-20', description: 'FARMACIA LUZ', amount: '-300.00' },
];

const formatAnswer = (...changes) =>
  JSON.stringify({ rows: ANSWER_ROWS.map((row, index) => ({ ...row, ...changes[index] })) });

describe('the second try with a language model', () => {
  test('takes rows that are on the page and pass the check', async () => {
    const { languageModel } = await startModelServer(formatAnswer());
    const statement = await readPages([PROSE_STATEMENT], { languageModel });

    expect(formatRows(statement)).toEqual(DEBIT_ROWS);
    expect(statement.check).toBe('matches');
  });

  test("sends the rows without the holder's name or account number", async () => {
    const { languageModel, requests } = await startModelServer(formatAnswer());
    await readPages([PROSE_STATEMENT], { languageModel });

    expect(requests[0]).toContain('OXXO CENTRO');
    expect(requests[0]).not.toMatch(/IBARRA|01218000123/);
  });

  test('is not used for a statement that already matches', async () => {
    const { languageModel, requests } = await startModelServer(formatAnswer());
    await readPages([createDebitCover() + DEBIT_TABLE], { languageModel });

    expect(requests).toEqual([]);
  });

  test.each([
    ['text that is not JSON', 'No puedo ayudar con eso.'],
    ['JSON of another shape', '{"rows":[{"amount":12}]}'],
    [
      'amounts that add up but are not printed',
      formatAnswer({ amount: '-185.50' }, {}, { amount: '-200.00' }),
    ],
    ["another row's date", formatAnswer({}, {}, { date: '2026-03-13' })],
    ['an invented description', formatAnswer({ description: 'CASINO' })],
    ['rows that fail the check', formatAnswer({ amount: '85.50' })],
  ])('rejects %s', async (_, answer) => {
    const { languageModel } = await startModelServer(answer);

    expect(await readPages([PROSE_STATEMENT], { languageModel })).toEqual({
      status: 'failed',
      reason: 'no-transactions',
    });
  });

  test('keeps the first reading when the model times out', async () => {
    const server = await startModelServer(null);
    const languageModel = {
      complete: (prompt) => server.languageModel.complete({ ...prompt, timeoutMs: 100 }),
    };
    const statement = await readPages([createDebitCover({ closing: '1.00' }) + DEBIT_TABLE], {
      languageModel,
    });

    expect(formatRows(statement)).toEqual(DEBIT_ROWS);
    expect(statement.check).toBe('differs');
  });
});
