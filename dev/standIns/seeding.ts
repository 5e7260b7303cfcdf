import type { Change } from '@alcorte/domain/changes';
import { saveOwner } from '../../src/session/savedOwner';
import type { Database } from '../../src/storage/database';
import { GUEST, LocalStore } from '../../src/storage/localStore';

export async function seedGuest(database: Database, changes: Change[]): Promise<void> {
  await new LocalStore(database, GUEST).save(changes);
  await saveOwner(database, GUEST);
}

/** Lets a browser test or the console fill a guest's store. It shows after a reload. */
export function offerSeeding(database: Database): void {
  Object.assign(globalThis, {
    seedGuest: (json: string) => seedGuest(database, JSON.parse(json) as Change[]),
  });
}
