import { chatMessageSchema } from '@alcorte/domain/entities/chatMessage';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { answerQuestion } from '../../functions/src/chat/answerQuestion';
import { evaluateQuestions } from './evaluation';
import { EVALUATION_LEDGER, TODAY } from './evaluationLedger';
import { parseLedgerFile } from './ledgerFile';
import { DEVELOPMENT_QUESTIONS } from './questions/development';

test('every development question gets its expected figure or refusal', async () => {
  const results = await evaluateQuestions(DEVELOPMENT_QUESTIONS);
  expect(results.filter(({ verdict }) => verdict !== 'right')).toEqual([]);
});

test('any sequence of known words gets a well-formed message', async () => {
  const source = parseLedgerFile(EVALUATION_LEDGER, TODAY);
  const words = DEVELOPMENT_QUESTIONS.flatMap(({ questions }) => questions.trim().split(/\s+/));
  const questions = fc.array(fc.constantFrom(...words), { minLength: 1, maxLength: 8 });
  const property = fc.asyncProperty(questions, async (questionWords) => {
    const answer = await answerQuestion(questionWords.join(' '), {
      source,
      today: TODAY,
      language: 'es',
    });
    const message = chatMessageSchema.parse({
      ...answer,
      id: 'id',
      role: 'assistant',
      createdAt: 0,
    });
    expect(JSON.stringify(message)).not.toMatch(/"text":""|undefined|NaN|Infinity/);
  });
  await fc.assert(property, { seed: 1, numRuns: 400 });
});
