import { createMemorySource } from '../../dev/chat/memorySource';
import { anAccount, aTransaction } from '../../dev/samples/records';
import { answerQuestion } from '../../functions/src/chat/answerQuestion';

/** A transaction on 10 November 2026, unless `fields` has another date. */
export const createRow = (description, amount, categoryId, fields = {}) =>
  aTransaction({ date: '2026-11-10', description, amount, categoryId, ...fields });

/** Asks on 10 December 2026. The user has one debit account unless `records` lists others. */
export function askQuestion(question, rows, { records = {}, ...options } = {}) {
  const source = createMemorySource({ accounts: [anAccount()], ...records }, rows);
  return answerQuestion(question, { source, today: '2026-12-10', language: 'es', ...options });
}
