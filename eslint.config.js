const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TESTS = ['**/*.test.*', 'e2e/**', 'test-support/**'];
const NEVER_IN_THE_APP = ['@/server/*', '@/scripts/*', '@/bench/*', '@/e2e/*', '**/stand-in'];
const PHONE_LIBRARIES = [
  'react',
  'react-native*',
  '@react-native*/*',
  'expo*',
  'zustand',
  'formik',
];
const BROWSER_GLOBALS = ['window', 'document', 'navigator', 'localStorage', 'location'];

/** Imports run only downward: app, components, lib, and within lib down to golf. */
function floor(files, above) {
  const group = [...NEVER_IN_THE_APP, '../*', ...above];
  return {
    files,
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group }] }] },
  };
}

const ABOVE_LIB = ['@/app/*', '@/components/*'];

module.exports = defineConfig([
  globalIgnores(['dist', '.expo', 'test-results']),
  expo,
  { rules: { 'no-nested-ternary': 'warn', eqeqeq: 'error' } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  { files: ['*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  // Playwright's fixtures must destructure, and take a callback named like a React hook.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' } },
  {
    files: ['index.ts', '{app,components,constants,lib}/**'],
    ignores: ['**/*.web.*', ...TESTS],
    rules: { 'no-restricted-globals': ['error', ...BROWSER_GLOBALS] },
  },
  floor(['app/**'], []),
  floor(['components/**'], ['@/app/*']),
  floor(['lib/**', 'constants/**'], ABOVE_LIB),
  floor(['lib/{words,drawing}/**'], [...ABOVE_LIB, '@/lib/forms/*', ...PHONE_LIBRARIES]),
  floor(['lib/caddy/**'], [...ABOVE_LIB, '@/lib/data/*', '@/lib/forms/*', '@/lib/words/*']),
  floor(['lib/golf/**'], ['@/*', '@/**', ...PHONE_LIBRARIES]),
  {
    files: ['server/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [{ group: [...ABOVE_LIB, '@/lib/data/*', '**/stand-in', ...PHONE_LIBRARIES] }],
        },
      ],
    },
  },
]);
