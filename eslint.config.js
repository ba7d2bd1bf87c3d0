const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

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

/** The folders of lib/, from the top floor down. Each imports only from the floors below it. */
const LIB_FLOORS = [
  'shot',
  'forms',
  'drawing',
  'words',
  'backup',
  'crash',
  'data',
  'sensors',
  'caddy',
  'format',
  'golf',
];
/** These run anywhere, with no React Native. */
const PURE_FLOORS = ['forms', 'drawing', 'words', 'format', 'golf'];
const ABOVE_LIB = ['@/app/*', '@/components/*'];

function floor(files, above) {
  const group = [...NEVER_IN_THE_APP, '../*', ...above];
  return {
    files,
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group }] }] },
  };
}

function libFloor(name, index) {
  const above = LIB_FLOORS.slice(0, index).map((higher) => `@/lib/${higher}/*`);
  const libraries = PURE_FLOORS.includes(name) ? PHONE_LIBRARIES : [];
  return floor([`lib/${name}/**`], [...ABOVE_LIB, ...above, ...libraries]);
}

module.exports = defineConfig([
  globalIgnores(['dist', '.expo', 'test-results']),
  expo,
  {
    settings: { 'import/internal-regex': '^@/' },
    rules: {
      'no-nested-ternary': 'warn',
      eqeqeq: 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'sibling'],
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
        },
      ],
    },
  },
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
  floor(['lib/**', 'constants/**'], [...ABOVE_LIB, '@/lib/*']),
  ...LIB_FLOORS.map(libFloor),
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
