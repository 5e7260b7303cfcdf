import { randomInt } from 'node:crypto';
import { Refusal } from '@alcorte/domain/calls/refusal';
import {
  CHALLENGE_CODE_LENGTH,
  CODE_ALPHABET,
  FAMILY_CODE_LENGTH,
} from '@alcorte/domain/groups/inviteCode';
import type { Firestore } from 'firebase-admin/firestore';
import type { Dependencies } from '../dependencies';
import { HOUR_MS, refundTry, spendTry, type RateLimit } from '../rateLimit';

type GroupKind = 'family' | 'challenge';

export const WRONG_CODE_LIMIT: RateLimit = { name: 'wrong-codes', tries: 5, windowMs: HOUR_MS };

async function findGroupId(db: Firestore, kind: GroupKind, code: string): Promise<string | null> {
  const query =
    kind === 'family'
      ? db.collection('families').where('inviteCode', '==', code)
      : db.collection('challenges').where('code', '==', code);
  const { docs } = await query.select().limit(1).get();
  return docs[0]?.id ?? null;
}

export async function generateUnusedCode(db: Firestore, kind: GroupKind): Promise<string> {
  const length = kind === 'family' ? FAMILY_CODE_LENGTH : CHALLENGE_CODE_LENGTH;
  const code = Array.from({ length }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join(
    '',
  );
  return (await findGroupId(db, kind, code)) ? generateUnusedCode(db, kind) : code;
}

/** Returns the id of the group that has `code`. Only unknown codes count towards the rate limit. */
export async function resolveCode(
  dependencies: Dependencies,
  kind: GroupKind,
  code: string,
  userId: string,
): Promise<string> {
  await spendTry(dependencies, WRONG_CODE_LIMIT, userId);
  const groupId = await findGroupId(dependencies.db, kind, code);
  if (!groupId) throw new Refusal('unknown-code');
  await refundTry(dependencies, WRONG_CODE_LIMIT, userId);
  return groupId;
}
