import type { Database } from '../storage/database';
import { readDeviceValue, writeDeviceValue } from '../storage/deviceValues';

/** Whose records open at launch: the guest's, a member's, or nobody's yet. */
export const readOwner = (database: Database) =>
  database.transaction((sql) => readDeviceValue(sql, 'owner'));

export const saveOwner = (database: Database, owner: string) =>
  database.transaction((sql) => writeDeviceValue(sql, 'owner', owner));
