import type { Day } from '@alcorte/domain/day';
import type { Language } from '@alcorte/domain/text';
import type { LanguageModel } from '../languageModel';
import { createContext, type Answer } from './answers/context';
import { describeRejection } from './answers/rejections';
import { isTransactionIntent, runQuery } from './answers/runQuery';
import { readRows, resolvePeriods } from './answers/selection';
import { listRowWords } from './answers/subjects';
import type { LedgerSource } from './ledgerSource';
import { askLanguageModel } from './modelFallback';
import { parseQuestion, type ParsedQuestion } from './parsing/parseQuestion';
import { createQuery } from './query';

export interface QuestionOptions {
  source: LedgerSource;
  today: Day;
  /** The answer's language when the question does not show one. */
  language: Language;
  displayCurrency?: string;
  isFamilyActive?: boolean;
  previousQuestions?: readonly string[];
  languageModel?: LanguageModel | null;
}

/** Starts reading the periods that the question names. The source caches them for the answer. */
async function prefetchRows({ result }: ParsedQuestion, source: LedgerSource): Promise<void> {
  if (typeof result === 'string' || !isTransactionIntent(result.intent)) return;
  const exactPeriods = result.periods.filter(({ finishedMonths }) => !finishedMonths);
  await Promise.all(exactPeriods.map((period) => source.readTransactions(period)));
}

export async function answerQuestion(question: string, options: QuestionOptions): Promise<Answer> {
  const { source, today, previousQuestions = [], languageModel } = options;
  const [accounts, categories, goals] = await Promise.all([
    source.readRecords('accounts'),
    source.readRecords('categories'),
    source.readRecords('goals'),
  ]);
  const userData = { ...options, accounts, categories, goals };
  const parsed = parseQuestion(question, previousQuestions, userData);
  const [[latestRow]] = await Promise.all([
    source.readLatestTransactions(today, 1),
    prefetchRows(parsed, source),
  ]);
  const context = createContext({
    ...userData,
    language: parsed.language,
    latestDay: latestRow?.date ?? null,
  });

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
