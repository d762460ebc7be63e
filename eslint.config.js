import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.ts', '**/*.test.tsx', '**/*.spec.ts'];

// rules <- contract <- server, app <- dev <- test <- bench
const MAY_IMPORT = {
  rules: [],
  contract: ['rules'],
  server: ['rules', 'contract'],
  app: ['rules', 'contract'],
  dev: ['rules', 'contract', 'server', 'app'],
  test: ['rules', 'contract', 'server', 'app', 'dev'],
  bench: ['rules', 'contract', 'server', 'app', 'dev', 'test'],
};

const importDirections = Object.entries(MAY_IMPORT).map(([workspace, allowed]) => {
  const barred = Object.keys(MAY_IMPORT).filter((name) => ![workspace, ...allowed].includes(name));
  const patterns = [
    {
      regex: `^(@league/|(\\.\\./)+)(${barred.join('|')})(/|$)`,
      message: `${workspace} may import: ${allowed.join(', ')}.`,
    },
    ...(workspace === 'rules' ? [{ regex: '^[^.]', message: 'The rules import nothing.' }] : []),
  ];
  return {
    files: [`${workspace}/**`],
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
});

// The types allow these and the browser journeys would pass, but a phone has none of them.
const BROWSER_GLOBALS = ['crypto', 'document', 'localStorage', 'location', 'navigator', 'window'];
const BROWSER_INTL = [
  'DisplayNames',
  'ListFormat',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];
const runsOnPhones = {
  files: ['{rules,contract,app}/src/**'],
  ignores: [...TESTS, '**/*.web.*'],
  rules: {
    'no-restricted-globals': ['error', ...BROWSER_GLOBALS],
    'no-restricted-properties': [
      'error',
      ...BROWSER_INTL.map((property) => ({ object: 'Intl', property })),
    ],
  },
};

const refreshesInOnePlace = {
  files: ['app/src/**'],
  ignores: [...TESTS, 'app/src/api/refreshReads.ts'],
  rules: {
    'no-restricted-syntax': [
      'error',
      {
        selector: 'MemberExpression[property.name="invalidateQueries"]',
        message: 'Use refreshReads, which also catches a read that is already on its way.',
      },
    ],
  },
};

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/.data/', '**/test-results/']),
  js.configs.recommended,
  typescript.configs.strictTypeChecked,
  {
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-confusing-void-expression': 'off',
      '@typescript-eslint/no-invalid-void-type': ['error', { allowAsThisParameter: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  { files: ['app/**', 'dev/app/**'], extends: [reactHooks.configs.flat.recommended] },
  importDirections,
  runsOnPhones,
  refreshesInOnePlace,
  // Tests carry no type annotations, so there is nothing for the typed rules to read.
  { files: [...TESTS, '**/*.{js,cjs,mjs}'], extends: [typescript.configs.disableTypeChecked] },
  // Metro loads these as CommonJS.
  {
    files: ['*/metro.config.{js,cjs}'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
