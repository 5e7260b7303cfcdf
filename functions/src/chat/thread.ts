import { Refusal } from '@alcorte/domain/calls/refusal';
import type { ChatMessage } from '@alcorte/domain/entities/chatMessage';
import { USER_ID } from '@alcorte/domain/entities/user';
import { chunk } from '@alcorte/domain/lists';
import type { DocumentData, Firestore } from 'firebase-admin/firestore';
import { readRecords, recordRef, toDocument, tombstone } from '../records';

const MAX_WRITES_PER_COMMIT = 500;

/** Writes only while the user exists, so that a call in flight cannot outlive account deletion. */
function writeDocuments(
  db: Firestore,
  userId: string,
  documents: [id: string, data: DocumentData][],
) {
  return db.runTransaction(async (transaction) => {
    const user = await transaction.get(recordRef(db, 'users', userId, USER_ID));
    if (!user.exists) throw new Refusal('needs-account');
    for (const [id, data] of documents)
      transaction.set(recordRef(db, 'chatMessages', userId, id), data);
  });
}

export function saveMessages(
  db: Firestore,
  userId: string,
  messages: readonly ChatMessage[],
): Promise<void> {
  return writeDocuments(
    db,
    userId,
    messages.map((message) => [message.id, toDocument(userId, message)]),
  );
}

export async function deleteMessages(db: Firestore, userId: string): Promise<void> {
  const messages = await readRecords(db, 'chatMessages', userId);
  for (const batch of chunk(messages, MAX_WRITES_PER_COMMIT)) {
    await writeDocuments(
      db,
      userId,
      batch.map(({ id }) => [id, tombstone(userId)]),
    );
  }
}
