import { readdirSync, readFileSync } from 'node:fs';
import { CLOUD_COLLECTIONS, specOf } from '@alcorte/domain/collections';
import { expect, test } from 'vitest';
import { buildIndexes } from './buildIndexes';
import { buildRules } from './buildRules';
import { QUERIES } from './queries';

const CLAUSE_PATTERN = /\b(where|orderBy)\(\s*([^,)\s]+)(?:,\s*'([^']+)')?/g;

function getIndexMode(clause, argument) {
  if (clause === 'orderBy') return argument === 'desc' ? 'DESCENDING' : 'ASCENDING';
  if (argument === '==' || argument === 'in') return 'equality';
  return argument?.startsWith('array-contains') ? 'array' : 'range';
}

/** Returns `file: field mode` for each `where` and `orderBy` in the product's source. */
function listSourceClauses() {
  const files = ['src', 'functions/src']
    .flatMap((root) => readdirSync(root, { recursive: true }).map((path) => `${root}/${path}`))
    .filter((file) => /(?<!\.test)\.tsx?$/.test(file));
  return files.flatMap((file) =>
    [...readFileSync(file, 'utf8').matchAll(CLAUSE_PATTERN)]
      .filter(([, , field]) => !field.includes('documentId') && !field.startsWith('Filter.'))
      .map(
        ([, clause, field, argument]) =>
          `${file}: ${field.replaceAll("'", '')} ${getIndexMode(clause, argument)}`,
      ),
  );
}

function listDeclaredClauses({ files, equalityFields, arrayField, order }) {
  const clauses = [
    ...equalityFields.map((field) => `${field} equality`),
    ...(arrayField ? [`${arrayField} array`] : []),
    ...(order ? [`${order.fieldPath} ${order.order}`, `${order.fieldPath} range`] : []),
  ];
  return files.flatMap((file) => clauses.map((clause) => `${file}: ${clause}`));
}

test('firestore.rules is the output of `npm run rules`', () => {
  expect(readFileSync('firestore.rules', 'utf8')).toBe(buildRules());
});

test('firestore.indexes.json is the output of `npm run rules`', () => {
  expect(JSON.parse(readFileSync('firestore.indexes.json', 'utf8'))).toEqual(buildIndexes());
});

test('dev/rules/queries.ts declares every filter and ordering in the source', () => {
  const declared = new Set(QUERIES.flatMap(listDeclaredClauses));
  const sourceClauses = listSourceClauses();
  expect(sourceClauses).not.toEqual([]);
  expect(sourceClauses.filter((clause) => !declared.has(clause))).toEqual([]);
});

test('a query on two fields gets a composite index', () => {
  const order = { fieldPath: 'date', order: 'DESCENDING' };
  const { indexes } = buildIndexes([{ collections: ['goals'], equalityFields: ['userId'], order }]);
  expect(indexes).toEqual([
    {
      collectionGroup: 'goals',
      queryScope: 'COLLECTION',
      fields: [{ fieldPath: 'userId', order: 'ASCENDING' }, order],
    },
  ]);
});

test('an import’s large fields are exempt from indexing, and its owner is not', () => {
  const overrides = buildIndexes().fieldOverrides.filter(
    ({ collectionGroup }) => collectionGroup === 'imports',
  );
  expect(overrides).toMatchObject([
    { fieldPath: '*', indexes: [] },
    { fieldPath: 'userId', indexes: [{ order: 'ASCENDING' }] },
  ]);
});

test('each server field of a record that a phone creates has a default', () => {
  const fieldsWithoutDefault = CLOUD_COLLECTIONS.filter((name) => name !== 'users').flatMap(
    (name) => {
      const { schema, serverFields = [] } = specOf(name);
      return serverFields.filter((field) => !schema.shape[field].safeParse(undefined).success);
    },
  );
  expect(fieldsWithoutDefault).toEqual([]);
});
