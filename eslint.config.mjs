import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];
const UI_DIRECTORIES = ['./src/screens', './src/components', './src/hooks', './src/navigation'];

/** Built-ins that Node has and Hermes or React Native lacks. Tests on Node would not notice them. */
const MISSING_ON_HERMES = [
  ...[
    'toSorted',
    'toBase64',
    'fromBase64',
    'toHex',
    'fromHex',
    'throwIfAborted',
    'difference',
    'isSubsetOf',
  ].map((property) => ({ property })),
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
].map((restriction) => ({ ...restriction, message: 'It is not available on Hermes.' }));

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.dev-data', 'android', 'ios', 'test-results']),
  expoConfig,
  {
    rules: {
      // tsc reports these, and the rules reparse every imported package to do the same.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'index', 'sibling']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [tseslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': 'off',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_' }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      // Adapters wrap synchronous APIs in async functions, so that a throw becomes a rejection.
      '@typescript-eslint/require-await': 'off',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            {
              target: ['./index.ts', './src', './server', './cli'],
              from: ['./dev', './test', './e2e', './bench'],
            },
            { target: './src', from: ['./cli', './server'] },
            { target: ['./src/services', './src/lib', './src/platform'], from: UI_DIRECTORIES },
            { target: ['./src/lib', './src/platform'], from: './src/services' },
            { target: ['./src/components', './src/hooks'], from: './src/screens' },
            {
              target: [...UI_DIRECTORIES, './src/App.tsx', './src/services', './src/lib'],
              from: './src/platform/phone',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      // Device logs are readable outside the app, and an error message can contain a file name.
      'no-console': 'error',
      'import/no-nodejs-modules': 'error',
      'no-restricted-globals': [
        'error',
        'Buffer',
        'structuredClone',
        'window',
        'document',
        'localStorage',
        '__DEV__',
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_ON_HERMES,
        { property: 'localeCompare', message: 'Hermes builds a collator for each call.' },
      ],
    },
  },
  {
    files: ['src/lib/**', 'src/services/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo', 'expo-*'] }],
    },
  },
);
