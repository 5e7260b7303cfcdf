import type * as calls from '@alcorte/domain/calls/groups';
import { Refusal } from '@alcorte/domain/calls/refusal';
import { DAY_MS } from '@alcorte/domain/day';
import { MAX_PARTICIPANTS } from '@alcorte/domain/entities/challenge';
import { hasChallengeEnded } from '@alcorte/domain/groups/challenge';
import { add, MONEY_PATTERN, ZERO } from '@alcorte/domain/money';
import type { Firestore } from 'firebase-admin/firestore';
import type { z } from 'zod';
import type { Dependencies } from '../dependencies';
import { readTries, type RateLimit } from '../rateLimit';
import { readRecords, recordRef, tombstone } from '../records';
import {
  readChallenge,
  saveChallenge,
  type Challenge,
  type StoredParticipant,
} from './challengeStore';
import { generateUnusedCode, resolveCode } from './inviteCodes';
import { requireUser } from './users';

const CREATION_LIMIT: RateLimit = { name: 'new-challenges', tries: 20, windowMs: DAY_MS };

const createParticipant = (userId: string, displayName: string): StoredParticipant => ({
  userId,
  displayName,
  saved: ZERO,
  lastRequestId: null,
});

const findParticipant = (challenge: Challenge | null, userId: string) =>
  challenge?.participants.find((participant) => participant.userId === userId);

function patchParticipant(
  challenge: Challenge,
  userId: string,
  fields: Partial<StoredParticipant>,
): Challenge {
  const participants = challenge.participants.map((participant) =>
    participant.userId === userId ? { ...participant, ...fields } : participant,
  );
  return { ...challenge, participants };
}

/** Returns the challenge's code. */
export async function createChallenge(
  dependencies: Dependencies,
  userId: string,
  { challengeId, ...terms }: z.output<typeof calls.createChallenge.input>,
): Promise<string> {
  const { db, now } = dependencies;
  const code = await generateUnusedCode(db, 'challenge');
  return db.runTransaction(async (transaction) => {
    const existingChallenge = await readChallenge(db, transaction, challengeId);
    if (existingChallenge?.creatorId === userId) return existingChallenge.code;
    if (existingChallenge) throw new Refusal('not-allowed');

    const { displayName, timeZone } = await requireUser(db, transaction, userId);
    const participants = [createParticipant(userId, displayName)];
    const challenge = {
      ...terms,
      id: challengeId,
      code,
      creatorId: userId,
      timeZone,
      participants,
    };
    if (hasChallengeEnded(challenge, now())) throw new Refusal('invalid-input');
    (await readTries(dependencies, transaction, CREATION_LIMIT, userId)).spend();
    saveChallenge(db, transaction, challenge);
    return code;
  });
}

/** Returns the challenge's id. */
export async function joinChallenge(
  dependencies: Dependencies,
  userId: string,
  code: string,
): Promise<string> {
  const { db, now } = dependencies;
  const challengeId = await resolveCode(dependencies, 'challenge', code, userId);
  await db.runTransaction(async (transaction) => {
    const challenge = await readChallenge(db, transaction, challengeId);
    if (!challenge) throw new Refusal('unknown-code');
    if (findParticipant(challenge, userId)) return;
    if (hasChallengeEnded(challenge, now())) throw new Refusal('challenge-ended');
    if (challenge.participants.length >= MAX_PARTICIPANTS) throw new Refusal('challenge-full');

    const { displayName } = await requireUser(db, transaction, userId);
    const participants = [...challenge.participants, createParticipant(userId, displayName)];
    saveChallenge(db, transaction, { ...challenge, participants });
  });
  return challengeId;
}

export function recordSavings(
  { db, now }: Dependencies,
  userId: string,
  { challengeId, requestId, operation, amount }: z.output<typeof calls.recordSavings.input>,
): Promise<void> {
  return db.runTransaction(async (transaction) => {
    const challenge = await readChallenge(db, transaction, challengeId);
    const participant = findParticipant(challenge, userId);
    if (!challenge || !participant) throw new Refusal('not-found');
    if (participant.lastRequestId === requestId) return;
    if (hasChallengeEnded(challenge, now())) throw new Refusal('challenge-ended');

    const saved = operation === 'add' ? add(participant.saved, amount) : amount;
    if (!MONEY_PATTERN.test(saved)) throw new Refusal('invalid-input');
    saveChallenge(
      db,
      transaction,
      patchParticipant(challenge, userId, { saved, lastRequestId: requestId }),
    );
  });
}

export function leaveChallenge(db: Firestore, userId: string, challengeId: string): Promise<void> {
  return db.runTransaction(async (transaction) => {
    const challenge = await readChallenge(db, transaction, challengeId);
    if (!challenge || !findParticipant(challenge, userId)) return;
    saveChallenge(db, transaction, {
      ...challenge,
      creatorId: challenge.creatorId === userId ? null : challenge.creatorId,
      participants: challenge.participants.filter((participant) => participant.userId !== userId),
    });
    transaction.set(recordRef(db, 'challengeMemberships', userId, challengeId), tombstone(userId));
  });
}

export async function leaveAllChallenges(db: Firestore, userId: string): Promise<void> {
  for (const { id } of await readRecords(db, 'challengeMemberships', userId)) {
    await leaveChallenge(db, userId, id);
  }
}

export async function renameParticipant(
  db: Firestore,
  userId: string,
  displayName: string,
): Promise<void> {
  for (const { id } of await readRecords(db, 'challengeMemberships', userId)) {
    await db.runTransaction(async (transaction) => {
      const challenge = await readChallenge(db, transaction, id);
      if (!challenge) return;
      saveChallenge(db, transaction, patchParticipant(challenge, userId, { displayName }));
    });
  }
}
