import { Refusal } from '@alcorte/domain/calls/refusal';
import { DAY_MS, type Instant } from '@alcorte/domain/day';
import { NAME_LENGTH } from '@alcorte/domain/entities/fields';
import { NEW_USER, USER_ID, type Profile, type User } from '@alcorte/domain/entities/user';
import { TRIAL_DAYS } from '@alcorte/domain/plans';
import type { UserRecord } from 'firebase-admin/auth';
import type { Dependencies } from '../dependencies';
import { recordRef, toDocument, toRecord } from '../records';
import { deletions, eraseAccount } from './deletion';
import { unlessLoginIsGone } from './login';

const AUTH_PROVIDERS: Record<string, User['authProvider']> = {
  password: 'email',
  'google.com': 'google',
  'apple.com': 'apple',
};

function newMember(login: UserRecord, profile: Profile, now: Instant): User {
  return {
    ...NEW_USER,
    ...profile,
    displayName: profile.displayName || (login.displayName ?? '').slice(0, NAME_LENGTH),
    email: login.email ?? '',
    authProvider: AUTH_PROVIDERS[login.providerData[0]?.providerId ?? ''] ?? null,
    createdAt: now,
    trialEndsAt: now + TRIAL_DAYS * DAY_MS,
  };
}

export async function openOnce(
  dependencies: Dependencies,
  uid: string,
  profile: Profile,
): Promise<{ created: boolean; user: User }> {
  const { db, auth, now } = dependencies;
  const userRef = recordRef(db, 'users', uid, USER_ID);
  const opened = await db.runTransaction(async (transaction) => {
    const existing = toRecord('users', uid, await transaction.get(userRef));
    if (existing) return { created: false, user: existing };
    // A deletion keeps its document until the login is gone, so one of these two always shows it.
    if ((await transaction.get(deletions(db).doc(uid))).exists) return null;
    const login = await unlessLoginIsGone(auth.getUser(uid));
    if (!login) return null;
    const user = newMember(login, profile, now());
    transaction.set(userRef, toDocument(uid, user));
    return { created: true, user };
  });
  if (opened) return opened;
  // Finishing the deletion frees the e-mail address for a new account.
  await eraseAccount(dependencies, uid);
  throw new Refusal('account-deleted');
}
