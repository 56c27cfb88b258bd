const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

// From top to bottom: a folder imports only from the rows below its own.
const layers = [
  ['app'],
  ['components'],
  ['account'],
  ['hooks'],
  ['commands'],
  ['store'],
  ['sync'],
  ['api', 'db'],
  ['lib'],
  ['i18n', 'theme'],
  ['domain'],
];

const zones = layers.flatMap((row, depth) =>
  row.map((folder) => ({
    target: `./src/${folder}`,
    from: [
      './server',
      ...layers
        .slice(0, depth + 1)
        .flat()
        .filter((other) => other !== folder)
        .map((other) => `./src/${other}`),
    ],
  })),
);
zones.push({
  target: './server',
  from: './src',
  except: ['./domain', './theme', './i18n/locales'],
});

const tests = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];
const react = ['react', 'react-*', 'expo', 'expo-*', '@expo/*'];
const missingOnHermes = ['toSorted', 'fromAsync', 'toWellFormed', 'isWellFormed'];

module.exports = defineConfig([
  { ignores: ['dist', '.expo', 'android', 'ios', 'test-results'] },
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: ['builtin'],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  {
    files: ['src/**', 'server/**'],
    ignores: tests,
    rules: { 'import/no-restricted-paths': ['error', { zones }] },
  },
  {
    files: ['src/**'],
    ignores: tests,
    rules: {
      'no-restricted-properties': [
        'error',
        ...missingOnHermes.map((property) => ({ property, message: 'Hermes lacks it.' })),
        { object: 'Object', property: 'groupBy', message: 'Hermes lacks it.' },
        { object: 'Map', property: 'groupBy', message: 'Hermes lacks it.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "JSXElement[openingElement.name.name!='Words'] > JSXExpressionContainer > Literal[value=' ']",
          message: 'A phone crashes on text outside a Text, and a browser does not.',
        },
      ],
    },
  },
  {
    files: ['src/{api,db,sync,theme}/**', 'server/**'],
    ignores: tests,
    rules: { 'no-restricted-imports': ['error', { patterns: react }] },
  },
  {
    files: ['src/domain/**'],
    ignores: tests,
    rules: {
      'no-restricted-imports': ['error', { patterns: [...react, 'kysely'] }],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'Rules take the date as an argument.',
        },
      ],
    },
  },
  { files: ['*.js', '{bin,scripts,bench}/**'], languageOptions: { globals: globals.node } },
  { files: tests, languageOptions: { globals: { ...globals.node, ...globals.jest } } },
]);
