import type { Change } from '@alcorte/domain/changes';
import type { User } from '@alcorte/domain/entities/user';
import type { Dependencies } from '../../functions/src/dependencies';
import { saveFamily, type Family } from '../../functions/src/groups/familyStore';
import { generateUnusedCode } from '../../functions/src/groups/inviteCodes';
import { createMember, type Login } from './members';

interface SampleMember {
  user?: Partial<User>;
  changes?: Change[];
}

/** Creates the logins and their family in the emulators. `owner` gets the Family plan. */
export async function createSampleFamily(
  server: Pick<Dependencies, 'db' | 'auth'>,
  ownerSample: SampleMember,
  memberSamples: SampleMember[],
): Promise<{ family: Family; owner: Login; members: Login[] }> {
  const { db } = server;
  const owner = await createMember(
    server,
    { plan: 'family', ...ownerSample.user },
    ownerSample.changes,
  );
  const members = await Promise.all(
    memberSamples.map(({ user, changes }) => createMember(server, user, changes)),
  );
  const family = {
    id: crypto.randomUUID(),
    ownerId: owner.uid,
    memberIds: [owner, ...members].map(({ uid }) => uid),
    inviteCode: await generateUnusedCode(db, 'family'),
  };
  await db.runTransaction((transaction) => saveFamily(db, transaction, family));
  return { family, owner, members };
}
