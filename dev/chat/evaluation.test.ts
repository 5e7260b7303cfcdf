import { expect, test } from 'vitest';
import { evaluateQuestions } from './evaluation';
import { DEVELOPMENT_QUESTIONS } from './questions/development';

test('every development question gets its expected figure or refusal', async () => {
  const results = await evaluateQuestions(DEVELOPMENT_QUESTIONS);
  expect(results.filter(({ verdict }) => verdict !== 'right')).toEqual([]);
});
