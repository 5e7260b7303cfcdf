import { answerQuestion } from '../../functions/src/chat/answerQuestion';
import { formatAnswerText, type Answer } from '../../functions/src/chat/answers/context';
import { EVALUATION_LEDGER, TODAY } from './evaluationLedger';
import type { QuestionGroup } from './expectedFigures';
import { parseLedgerFile } from './ledgerFile';

export const VERDICTS = ['right', 'asked back', 'wrong'] as const;

function classifyAnswer(
  answer: Answer,
  expected: QuestionGroup['expected'],
): (typeof VERDICTS)[number] {
  if (answer.understood === false) return expected === null ? 'right' : 'asked back';
  const isRight = expected?.every((figure, index) =>
    (index === 0 ? answer.text : formatAnswerText(answer)).includes(figure),
  );
  return isRight ? 'right' : 'wrong';
}

export function evaluateQuestions(groups: readonly QuestionGroup[]) {
  const source = parseLedgerFile(EVALUATION_LEDGER, TODAY);
  const results = groups.flatMap(({ expected, questions }) =>
    questions
      .trim()
      .split(/\s*\n\s*/)
      .map(async (question) => {
        const answer = await answerQuestion(question, { source, today: TODAY, language: 'es' });
        return {
          question,
          expected,
          text: formatAnswerText(answer),
          verdict: classifyAnswer(answer, expected),
        };
      }),
  );
  return Promise.all(results);
}
