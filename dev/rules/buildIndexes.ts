import { CLOUD_COLLECTIONS } from '@alcorte/domain/collections';
import { groupBy } from '@alcorte/domain/lists';
import { QUERIES, type QueryShape } from './queries';

/** Firestore deletes a document once this Timestamp field has passed. */
const TTL_FIELDS = [
  { collectionGroup: 'allowances', fieldPath: 'expiresAt' },
  { collectionGroup: 'rateLimits', fieldPath: 'expiresAt' },
];

interface IndexField {
  fieldPath: string;
  order?: string;
  arrayConfig?: string;
}

function listIndexFields({ equalityFields, arrayField, order }: QueryShape): IndexField[] {
  return [
    ...equalityFields.map((fieldPath) => ({ fieldPath, order: 'ASCENDING' })),
    ...(arrayField ? [{ fieldPath: arrayField, arrayConfig: 'CONTAINS' }] : []),
    ...(order ? [order] : []),
  ];
}

function listRequiredIndexes(queries: readonly QueryShape[]) {
  const indexes = queries.flatMap((query) =>
    query.collections.map((collectionGroup) => ({
      collectionGroup,
      queryScope: 'COLLECTION',
      fields: listIndexFields(query),
    })),
  );
  return [...new Map(indexes.map((index) => [JSON.stringify(index), index])).values()];
}

/**
 * Returns the content of firestore.indexes.json. A user's collections index only the queried
 * fields: automatic indexes on a statement's rows would exceed Firestore's limit for a document.
 */
export function buildIndexes(queries: readonly QueryShape[] = QUERIES) {
  const required = listRequiredIndexes(queries);
  const exemptCollections: readonly string[] = CLOUD_COLLECTIONS;
  const singleFields = required
    .filter(({ fields }) => fields.length === 1)
    .flatMap(({ fields, ...index }) => fields.map((field) => ({ ...index, ...field })));

  const exemptions = exemptCollections.flatMap((collectionGroup) => {
    const queriedFields = singleFields.filter((field) => field.collectionGroup === collectionGroup);
    return [
      { collectionGroup, fieldPath: '*', indexes: [] },
      ...[...groupBy(queriedFields, ({ fieldPath }) => fieldPath)].map(([fieldPath, modes]) => ({
        collectionGroup,
        fieldPath,
        indexes: modes.map(({ queryScope, order, arrayConfig }) => ({
          queryScope,
          order,
          arrayConfig,
        })),
      })),
    ];
  });

  return {
    indexes: required.filter(({ fields }) => fields.length > 1),
    fieldOverrides: [
      ...exemptions,
      ...TTL_FIELDS.map((field) => ({ ...field, ttl: true, indexes: [] })),
    ],
  };
}
