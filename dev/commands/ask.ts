import { readFileSync } from 'node:fs';
import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';
import { MAX_QUESTION_LENGTH } from '@alcorte/domain/calls/chat';
import { isDay } from '@alcorte/domain/day';
import { z } from 'zod';
import { answerQuestion, type QuestionOptions } from '../../functions/src/chat/answerQuestion';
import { formatAnswerText } from '../../functions/src/chat/answers/context';
import { parseLedgerFile } from '../chat/ledgerFile';

const USAGE = 'Usage: npm run -s ask -- --ledger FILE --today YYYY-MM-DD < questions.txt';

async function answerLine(question: string, options: QuestionOptions) {
  if (question.length > MAX_QUESTION_LENGTH) {
    return { text: `Usa ${MAX_QUESTION_LENGTH} caracteres como máximo.`, understood: false };
  }
  const answer = await answerQuestion(question, options);
  return { text: formatAnswerText(answer), understood: answer.understood ?? true };
}

async function main(): Promise<void> {
  const { ledger, today } = parseArgs({
    options: { ledger: { type: 'string' }, today: { type: 'string' } },
  }).values;
  if (!ledger || !today || !isDay(today)) throw new Error(USAGE);
  const source = parseLedgerFile(JSON.parse(new TextDecoder().decode(readFileSync(ledger))), today);
  for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    const question = line.trim();
    if (question)
      console.log(JSON.stringify(await answerLine(question, { source, today, language: 'es' })));
  }
}

main().catch((error: unknown) => {
  console.error(error instanceof z.ZodError ? z.prettifyError(error) : String(error));
  process.exitCode = 1;
});
