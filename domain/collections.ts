import type { z } from 'zod';
import { accountSchema } from './entities/account';
import { adviceLogSchema, insightSchema } from './entities/advice';
import { anchorSchema } from './entities/anchor';
import { BUDGET_SERVER_FIELDS, budgetSchema } from './entities/budget';
import { categoryRuleSchema, categorySchema } from './entities/category';
import { challengeMembershipSchema } from './entities/challenge';
import { chatMessageSchema } from './entities/chatMessage';
import { familyMembershipSchema, sharedBudgetSchema } from './entities/family';
import { flagSchema } from './entities/flag';
import { goalSchema } from './entities/goal';
import { recurringSchema } from './entities/recurring';
import { reminderSchema } from './entities/reminder';
import { snapshotSchema } from './entities/snapshot';
import {
  IMPORT_SERVER_FIELDS,
  reviewSchema,
  statementImportSchema,
} from './entities/statementImport';
import { transactionSchema } from './entities/transaction';
import { USER_ID, USER_SERVER_FIELDS, userSchema } from './entities/user';

interface CollectionSpec {
  schema: z.ZodObject;
  /** `device` records never leave the phone. */
  writer: 'owner' | 'server' | 'device';
  /** Fields of an owner's record that only the server writes. Each needs a schema default. */
  serverFields?: readonly string[];
  /** Restricts an export to these fields, for records that also describe other users. */
  exportFields?: readonly string[];
}

/** Everything that a user owns. This one list drives storage, sync, rules, export and deletion. */
export const COLLECTIONS = {
  users: { schema: userSchema, writer: 'owner', serverFields: USER_SERVER_FIELDS },
  accounts: { schema: accountSchema, writer: 'owner' },
  anchors: { schema: anchorSchema, writer: 'owner' },
  transactions: { schema: transactionSchema, writer: 'owner' },
  categories: { schema: categorySchema, writer: 'owner' },
  categoryRules: { schema: categoryRuleSchema, writer: 'owner' },
  imports: { schema: statementImportSchema, writer: 'owner', serverFields: IMPORT_SERVER_FIELDS },
  budgets: { schema: budgetSchema, writer: 'owner', serverFields: BUDGET_SERVER_FIELDS },
  recurring: { schema: recurringSchema, writer: 'owner' },
  reminders: { schema: reminderSchema, writer: 'owner' },
  goals: { schema: goalSchema, writer: 'owner' },
  snapshots: { schema: snapshotSchema, writer: 'owner' },
  chatMessages: { schema: chatMessageSchema, writer: 'server' },
  insights: { schema: insightSchema, writer: 'server' },
  adviceLog: { schema: adviceLogSchema, writer: 'server' },
  familyMemberships: {
    schema: familyMembershipSchema,
    writer: 'server',
    exportFields: ['id', 'role'],
  },
  sharedBudgets: {
    schema: sharedBudgetSchema,
    writer: 'server',
    exportFields: ['id', 'familyId', 'month', 'categoryId', 'limit'],
  },
  challengeMemberships: {
    schema: challengeMembershipSchema,
    writer: 'server',
    exportFields: ['id', 'name', 'targetPerPerson', 'endDate', 'saved'],
  },
  uploads: { schema: statementImportSchema, writer: 'device' },
  reviews: { schema: reviewSchema, writer: 'device' },
  flags: { schema: flagSchema, writer: 'device' },
} as const satisfies Record<string, CollectionSpec>;

export type CollectionName = keyof typeof COLLECTIONS;
export type RecordOf<Name extends CollectionName> = z.infer<(typeof COLLECTIONS)[Name]['schema']>;

export const COLLECTION_NAMES = Object.keys(COLLECTIONS) as CollectionName[];
export const CLOUD_COLLECTIONS = COLLECTION_NAMES.filter(
  (name) => COLLECTIONS[name].writer !== 'device',
);

export const specOf = (name: CollectionName): CollectionSpec => COLLECTIONS[name];

/** The fields that a phone may send to Firestore: all but `id` and the server's. */
export function listOwnerFields(name: CollectionName): string[] {
  const { schema, serverFields = [] } = specOf(name);
  return Object.keys(schema.shape).filter((key) => key !== 'id' && !serverFields.includes(key));
}

/**
 * In Firestore a record is its fields, less `id`, plus `userId`, `version`, `deleted` and the
 * server timestamp `updatedAt`. A tombstone has only those four.
 */
export const DOCUMENT_VERSION = 1;

/** Record ids are unique to their owner, so a guest's records keep theirs in an account. */
export function documentId(name: CollectionName, userId: string, recordId: string): string {
  return name === 'users' ? userId : `${userId}_${recordId}`;
}

export function recordId(name: CollectionName, userId: string, documentName: string): string {
  return name === 'users' ? USER_ID : documentName.slice(userId.length + 1);
}

/** Returns null if `data` has a later `version` or fails the collection's schema. */
export function parseDocument<Name extends CollectionName>(
  name: Name,
  id: string,
  data: { version?: number },
): RecordOf<Name> | null {
  if (data.version !== undefined && data.version > DOCUMENT_VERSION) return null;
  const result = specOf(name).schema.safeParse({ ...data, id });
  return result.success ? (result.data as RecordOf<Name>) : null;
}
