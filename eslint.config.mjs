import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import ts from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', 'test/**'];
const APP = ['index.ts', 'App.tsx', 'src/**'];

const NO_TOOLING = { regex: '(^|/)(dev|test)/', message: 'The entry point hands stand-ins in.' };
const forbidImports = (...patterns) => ({
  'no-restricted-imports': ['error', { patterns: [NO_TOOLING, ...patterns] }],
});

const NOT_IN_HERMES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...[
    'PluralRules',
    'RelativeTimeFormat',
    'ListFormat',
    'Segmenter',
    'DisplayNames',
    'NumberFormat',
  ].map((property) => ({ object: 'Intl', property })),
].map((use) => ({ ...use, message: 'Hermes lacks this, or has only part of it.' }));

const ITERATOR_HELPERS = {
  selector:
    'MemberExpression[property.name=/^(map|filter|flatMap|reduce|some|every|find|forEach|take|drop|toArray)$/] > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]',
  message: 'Hermes has no iterator helpers: spread into an array first.',
};

export default defineConfig(
  globalIgnores(['.build', '.dev-data', '**/.expo', 'functions/lib', 'android', 'ios']),
  js.configs.recommended,
  ts.configs.recommendedTypeChecked,
  {
    languageOptions: { globals: globals.node, parserOptions: { project: './tsconfig.json' } },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-non-null-assertion': 'error',
      // An async function with no await still turns a throw into a rejection.
      '@typescript-eslint/require-await': 'off',
    },
  },
  { files: APP, ignores: TESTS, extends: [reactHooks.configs.flat.recommended] },
  {
    files: [...APP, 'domain/**', 'functions/src/**'],
    ignores: TESTS,
    rules: { 'no-console': 'error', 'no-restricted-globals': ['error', '__DEV__'] },
  },
  {
    files: [...APP, 'domain/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': ['error', ...NOT_IN_HERMES],
      'no-restricted-syntax': ['error', ITERATOR_HELPERS],
    },
  },
  {
    files: APP,
    ignores: TESTS,
    rules: forbidImports({
      regex: '^(node:|firebase-admin|firebase-functions)|/functions/src/',
      message: 'The app runs on a phone. Share code through domain/.',
    }),
  },
  {
    files: ['domain/**'],
    ignores: TESTS,
    rules: {
      ...forbidImports({
        regex: '^(node:|@?react|@?expo|@?firebase|i18next)|/(src|functions)/',
        message: 'domain/ is pure TypeScript.',
      }),
      'no-restricted-syntax': [
        'error',
        ITERATOR_HELPERS,
        {
          selector:
            'NewExpression[callee.name="Date"][arguments.length=0], MemberExpression[object.name="Date"][property.name="now"]',
          message: 'domain/ has no clock: take the day or the instant as an argument.',
        },
      ],
    },
  },
  {
    files: ['functions/src/**'],
    ignores: TESTS,
    rules: forbidImports({
      regex: '^(@?react|@?expo|firebase/)|\\.\\./src/',
      message: 'The server shares code with the app through domain/.',
    }),
  },
  {
    files: [...TESTS, '**/*.{js,mjs,mts}'],
    extends: [ts.configs.disableTypeChecked],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
