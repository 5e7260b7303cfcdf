import { CLOUD_COLLECTIONS } from '@alcorte/domain/collections';
import { SERVER_COLLECTIONS } from '../../functions/src/serverCollections';

export interface QueryShape {
  /** The source files that build the query. */
  files: string[];
  collections: readonly string[];
  /** The fields filtered with `==` or `in`. */
  equalityFields: string[];
  /** The field filtered with `array-contains`. */
  arrayField?: string;
  /** The field of the `orderBy` or of the range filter. */
  order?: { fieldPath: string; order: 'ASCENDING' | 'DESCENDING' };
}

/** Every Firestore query of the app and the functions. firestore.indexes.json is built from this. */
export const QUERIES: QueryShape[] = [
  {
    files: ['functions/src/groups/inviteCodes.ts'],
    collections: ['families'],
    equalityFields: ['inviteCode'],
  },
  {
    files: ['functions/src/groups/inviteCodes.ts'],
    collections: ['challenges'],
    equalityFields: ['code'],
  },
  {
    files: ['functions/src/groups/familyStore.ts'],
    collections: ['budgets', 'sharedBudgets'],
    equalityFields: ['familyId'],
  },
  {
    files: ['functions/src/groups/sharedBudgetCopies.ts'],
    collections: ['budgets', 'sharedBudgets'],
    equalityFields: ['familyId', 'month'],
  },
  {
    files: ['functions/src/groups/budgetAlerts.ts'],
    collections: ['sharedBudgets'],
    equalityFields: ['userId', 'hasPendingAlert'],
  },
  ...['accountId', 'counterAccountId', 'categoryId'].map((fieldPath): QueryShape => ({
    files: ['functions/src/groups/memberSummaries.ts'],
    collections: ['transactions'],
    equalityFields: ['userId', fieldPath],
    order: { fieldPath: 'date', order: 'ASCENDING' },
  })),
  {
    files: ['src/storage/sync/firestoreRemote.ts', 'src/storage/sync/firestoreListeners.ts'],
    collections: CLOUD_COLLECTIONS,
    equalityFields: ['userId'],
    order: { fieldPath: 'updatedAt', order: 'ASCENDING' },
  },
  {
    files: [
      'src/storage/sync/firestoreRemote.ts',
      'functions/src/imports/loadCategorizer.ts',
      'functions/src/chat/firestoreSource.ts',
    ],
    collections: ['transactions'],
    equalityFields: ['userId'],
    order: { fieldPath: 'date', order: 'DESCENDING' },
  },
  {
    files: ['functions/src/advice/insightSources.ts'],
    collections: ['transactions'],
    equalityFields: ['userId'],
    order: { fieldPath: 'date', order: 'DESCENDING' },
  },
  {
    files: ['functions/src/advice/insightSources.ts'],
    collections: CLOUD_COLLECTIONS,
    equalityFields: ['userId'],
    order: { fieldPath: 'updatedAt', order: 'ASCENDING' },
  },
  {
    files: ['functions/src/advice/insightSources.ts'],
    collections: ['anchors'],
    equalityFields: ['userId'],
    order: { fieldPath: 'day', order: 'ASCENDING' },
  },
  {
    files: ['functions/src/advice/insightSources.ts'],
    collections: ['imports'],
    equalityFields: ['userId'],
    order: { fieldPath: 'periodEnd', order: 'ASCENDING' },
  },
  {
    files: ['functions/src/advice/insightSources.ts'],
    collections: ['budgets'],
    equalityFields: ['userId', 'month'],
  },
  {
    files: ['functions/src/advice/adviceLog.ts'],
    collections: ['adviceLog'],
    equalityFields: ['userId'],
    order: { fieldPath: 'sentAt', order: 'ASCENDING' },
  },
  {
    files: ['functions/src/advice/schedules.ts'],
    collections: ['adviceSchedules'],
    equalityFields: [],
    order: { fieldPath: 'dueAt', order: 'ASCENDING' },
  },
  {
    files: ['functions/src/push/pushTokens.ts'],
    collections: ['pushTokens'],
    equalityFields: ['userId'],
  },
  {
    files: ['functions/src/records.ts'],
    collections: ['transactions'],
    equalityFields: ['userId'],
    order: { fieldPath: 'date', order: 'ASCENDING' },
  },
  {
    files: ['functions/src/records.ts', 'functions/src/membership/deletion.ts'],
    collections: [...CLOUD_COLLECTIONS, ...SERVER_COLLECTIONS],
    equalityFields: ['userId'],
  },
];
