import { put } from '@alcorte/domain/changes';
import { tierInForce } from '@alcorte/domain/plans';
import { aTransaction } from '../../dev/samples/records';
import { readRecords } from '../../functions/src/records';
import { listAllDocuments, openServer } from './server';

export const MONTH = '2026-03';

/** Returns `openServer()` with its clock in MONTH, and readers of a login's records. */
export function openGroupServer() {
  const server = openServer();
  server.clock.now = Date.parse('2026-03-20T12:00:00-06:00');
  const listRecords = (login, collection) => readRecords(server.db, collection, login.uid);
  const getUser = async (login) => (await listRecords(login, 'users'))[0];
  const getTier = async (login) => tierInForce(await getUser(login), server.clock.now);

  /** Returns every top-level document as one JSON string. */
  async function dumpDatabase() {
    const documents = await listAllDocuments(server.db);
    return JSON.stringify(documents.map((doc) => [doc.id, doc.data()]));
  }

  /** Resolves to the reason that the call was refused, or to null if it succeeded. */
  const getRefusalReason = (...callArguments) =>
    server.call(...callArguments).then(
      () => null,
      (error) => error.reason,
    );

  return { ...server, listRecords, getUser, getTier, dumpDatabase, getRefusalReason };
}

export const putExpense = (amount, fields = {}) =>
  put(
    'transactions',
    aTransaction({ date: `${MONTH}-10`, categoryId: 'food', amount: `-${amount}`, ...fields }),
  );
