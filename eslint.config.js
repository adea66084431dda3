const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const TESTS = ['**/*.test.ts', '**/*.test.tsx'];
const COLOUR = '/^(#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})|(rgb|hsl)a?\\(.*|white|black)$/i';

/** Matches these folders of src/, whether they are imported by alias or by relative path. */
const inSrc = (...folders) => `^(@/|(\\.\\./)+(src/)?)(${folders.join('|')})(/|$)`;

const above = (...folders) => ({
  regex: inSrc(...folders),
  message: 'Imports run one way: routes, components, store and sync, replica, then db, api and platform, then rules.',
});

const layer = (folders, ...forbidden) => ({
  files: folders.map((folder) => `${folder}/**/*.{ts,tsx}`),
  ignores: TESTS,
  rules: {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      {
        patterns: [
          { regex: '^(\\.\\./)+(app|server|testing|scripts)/', message: 'The app stands apart from this folder.' },
          { regex: '^@expo/vector-icons$', message: 'Import @expo/vector-icons/Ionicons: the index ships 19 fonts.' },
          ...forbidden,
        ],
      },
    ],
  },
});

module.exports = defineConfig([
  { ignores: ['dist', '.expo', 'ios', 'android', 'test-results', 'expo-env.d.ts'] },
  expo,
  {
    // tsc checks these, and far more quickly.
    rules: {
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['{app,src,server,scripts,bench}/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', __filename: 'readonly' } },
  },
  {
    // A mock's factory loads what it needs itself, and Playwright's fixtures have a `use` that is not React's.
    files: ['{testing,e2e}/**/*.{ts,tsx}', ...TESTS],
    rules: { '@typescript-eslint/no-require-imports': 'off', 'react-hooks/rules-of-hooks': 'off' },
  },
  {
    files: ['{app,src}/**/*.{ts,tsx}'],
    ignores: ['src/theme.ts', ...TESTS],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: `Literal[value=${COLOUR}]`, message: 'Colours come from src/theme.ts.' },
        {
          selector:
            ':matches(JSXElement[openingElement.name.name!=/Text$/], JSXFragment) > JSXExpressionContainer > Literal[value=" "]',
          message: 'A phone refuses text outside a Text.',
        },
        {
          selector: 'Program:not(:has([callee.name="useAnnouncement"])) JSXAttribute[name.name="aria-live"]',
          message: 'A phone ignores aria-live, so call useAnnouncement too.',
        },
      ],
    },
  },
  layer(['app', 'src/components'], {
    regex: inSrc('db'),
    allowTypeImports: true,
    message: 'Screens reach the database through a store.',
  }),
  layer(['src/store', 'src/sync'], above('components')),
  layer(['src/replica'], above('components', 'store', 'sync')),
  layer(['src/db', 'src/api', 'src/platform'], above('components', 'store', 'sync', 'replica')),
  layer(['src/rules'], above('components', 'store', 'sync', 'replica', 'db', 'api', 'platform', 'i18n', 'theme'), {
    regex: '^(@/|react|expo|@expo|@react|node:)',
    message: 'The phone and the server share src/rules, so it imports nothing of either.',
  }),
  {
    files: ['server/**/*.ts'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(@/|(\\.\\./)+src/(?!rules))', message: 'The server imports only src/rules.' }] },
      ],
    },
  },
]);
