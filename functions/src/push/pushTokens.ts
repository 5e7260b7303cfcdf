import { createHash } from 'node:crypto';
import { pushTargetSchema, type PushTarget } from '@alcorte/domain/calls/advice';
import { DOCUMENT_VERSION } from '@alcorte/domain/collections';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import type { Dependencies } from '../dependencies';
import { logFailure } from '../logFailure';
import { serverCollection } from '../serverCollections';
import type { PushMessage } from './pushSender';

const MAX_DEVICE_COUNT = 10;

/** Keyed by the token, so a phone belongs only to the user who registered it last. */
const getTokenRef = (db: Firestore, token: string) =>
  serverCollection(db, 'pushTokens').doc(createHash('sha256').update(token).digest('hex'));

const queryTokens = (db: Firestore, userId: string) =>
  serverCollection(db, 'pushTokens').where('userId', '==', userId);

/** Saves `target`, and evicts the user's oldest tokens beyond `MAX_DEVICE_COUNT`. */
export async function savePushToken(
  { db, now }: Dependencies,
  transaction: Transaction,
  userId: string,
  target: PushTarget,
): Promise<void> {
  const ref = getTokenRef(db, target.token);
  const evicted = (await queryTokens(db, userId).get()).docs
    .filter(({ id }) => id !== ref.id)
    .sort((a, b) => b.get('registeredAt') - a.get('registeredAt'))
    .slice(MAX_DEVICE_COUNT - 1);
  for (const snapshot of evicted) transaction.delete(snapshot.ref);
  transaction.set(ref, { ...target, userId, version: DOCUMENT_VERSION, registeredAt: now() });
}

export async function deletePushToken(db: Firestore, token: string): Promise<void> {
  await getTokenRef(db, token).delete();
}

export async function readPushTargets(db: Firestore, userId: string): Promise<PushTarget[]> {
  const { docs } = await queryTokens(db, userId).get();
  return docs.map((snapshot) => pushTargetSchema.parse(snapshot.data()));
}

/** Sends to every target and deletes dead tokens. Returns whether any send was accepted. */
export async function sendToDevices(
  { db, push }: Dependencies,
  targets: readonly PushTarget[],
  message: PushMessage,
): Promise<boolean> {
  async function sendToDevice(target: PushTarget): Promise<boolean> {
    try {
      const result = await push.send(target, message);
      if (result === 'dead') await deletePushToken(db, target.token);
      return result === 'sent';
    } catch (error) {
      logFailure(`push to ${target.platform}`, error);
      return false;
    }
  }
  return (await Promise.all(targets.map(sendToDevice))).includes(true);
}
