import type { Day } from '@alcorte/domain/day';
import type { Language } from '@alcorte/domain/text';
import type { LanguageModel } from '../languageModel';
import { createContext, type Answer } from './answers/context';
import { describeRejection } from './answers/rejections';
import { runQuery } from './answers/runQuery';
import { readRows, resolvePeriods } from './answers/selection';
import { listRowWords } from './answers/subjects';
import type { LedgerSource } from './ledgerSource';
import { askLanguageModel } from './modelFallback';
import { parseQuestion } from './parsing/parseQuestion';
import { createQuery } from './query';

export interface QuestionOptions {
  source: LedgerSource;
  today: Day;
  /** The answer's language when the question does not show one. */
  language: Language;
  displayCurrency?: string;
  previousQuestions?: readonly string[];
  languageModel?: LanguageModel | null;
}

export async function answerQuestion(question: string, options: QuestionOptions): Promise<Answer> {
  const { source, today, previousQuestions = [], languageModel } = options;
  const [accounts, categories, goals, [latestRow]] = await Promise.all([
    source.readRecords('accounts'),
    source.readRecords('categories'),
    source.readRecords('goals'),
    source.readLatestTransactions(today, 1),
  ]);
  const userData = { ...options, accounts, categories, goals, latestDay: latestRow?.date ?? null };
  const parsed = parseQuestion(question, previousQuestions, userData);
  const context = createContext({ ...userData, language: parsed.language });

  let { result } = parsed;
  if (parsed.correctedTokens.length > 0) {
    // A token that looked like a typo may be the exact name of one of the user's merchants.
    const query = typeof result === 'string' ? createQuery({ intent: 'total' }) : result;
    const rows = await readRows(resolvePeriods(query, context), context);
    const merchantWords = new Set(rows.flatMap(listRowWords));
    result = parseQuestion(question, previousQuestions, userData, merchantWords).result;
  }

  const answer =
    typeof result === 'string'
      ? describeRejection(result, context)
      : await runQuery(result, context);
  const hasFixedReply = result === 'help' || result === 'afford';
  if (answer.understood !== false || hasFixedReply || !languageModel) return answer;
  return (await askLanguageModel(languageModel, question, context)) ?? answer;
}
