import type { Sql } from '../storage/database';
import { deleteDeviceValue, readDeviceValue, writeDeviceValue } from '../storage/deviceValues';

const OWNER_KEY = 'owner';

/** Returns the owner whose records open at launch: GUEST, a member's uid, or null. */
export const readOwner = (sql: Sql) => readDeviceValue(sql, OWNER_KEY);

export const writeOwner = (sql: Sql, owner: string | null) =>
  owner === null ? deleteDeviceValue(sql, OWNER_KEY) : writeDeviceValue(sql, OWNER_KEY, owner);
