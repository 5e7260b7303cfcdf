import { DOCUMENT_VERSION } from '@alcorte/domain/collections';
import { challengeMembershipSchema, participantSchema } from '@alcorte/domain/entities/challenge';
import * as field from '@alcorte/domain/entities/fields';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';
import { recordRef, toDocument } from '../records';

const storedParticipantSchema = participantSchema.extend({
  /** The idempotency key of the participant's latest `recordSavings` call. */
  lastRequestId: z.string().nullable(),
});
export type StoredParticipant = z.infer<typeof storedParticipantSchema>;

const challengeSchema = challengeMembershipSchema.omit({ saved: true }).extend({
  /** Null after the creator has left. */
  creatorId: field.id.nullable(),
  participants: z.array(storedParticipantSchema),
});
export type Challenge = z.infer<typeof challengeSchema>;

const getChallengeRef = (db: Firestore, challengeId: string) =>
  db.collection('challenges').doc(challengeId);

export async function readChallenge(
  db: Firestore,
  transaction: Transaction,
  challengeId: string,
): Promise<Challenge | null> {
  const snapshot = await transaction.get(getChallengeRef(db, challengeId));
  return snapshot.exists ? challengeSchema.parse({ ...snapshot.data(), id: challengeId }) : null;
}

/** Writes `challenge` and each participant's copy. A challenge with no participants is deleted. */
export function saveChallenge(db: Firestore, transaction: Transaction, challenge: Challenge): void {
  const { id, ...fields } = challenge;
  if (challenge.participants.length === 0) {
    transaction.delete(getChallengeRef(db, id));
    return;
  }
  transaction.set(getChallengeRef(db, id), { ...fields, version: DOCUMENT_VERSION });
  for (const { userId, saved } of challenge.participants) {
    // Parsing strips the fields that only the server uses.
    const membership = challengeMembershipSchema.parse({ ...challenge, saved });
    transaction.set(
      recordRef(db, 'challengeMemberships', userId, id),
      toDocument(userId, membership),
    );
  }
}
