import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TESTS = ['**/__tests__/**', 'test/**', 'playwright.config.ts'];
const SHIPPED = ['packages', 'services', 'mobile-app', 'content'];

/** Each folder may import only those that follow it. */
const oneWay = (root, layers) =>
  layers.slice(1).map((layer, index) => ({
    target: `${root}/${layer}`,
    from: layers.slice(0, index + 1).map((above) => `${root}/${above}`),
    message: `Imports run one way: ${layers.join(' → ')}.`,
  }));

const MISSING_IN_HERMES = [
  ...['toSorted', 'groupBy', 'fromAsync'].map((property) => ({ property })),
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((entry) => ({ ...entry, message: 'Hermes lacks this.' }));

const AS_ARGUMENTS = 'Core takes the time and its randomness as arguments.';

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'test-results']),
  js.configs.recommended,
  { files: ['**/*.js'], languageOptions: { sourceType: 'commonjs', globals: globals.node } },
  { files: ['**/*.{ts,tsx}'], extends: [tseslint.configs.recommended] },
  // Playwright reads a fixture's needs from its first parameter, even when it has none.
  {
    files: TESTS,
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/resolver-next': [createTypeScriptImportResolver()],
      'import-x/extensions': ['.ts', '.tsx'],
    },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      // Libraries are given the app's types by merging into their namespaces and interfaces.
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            { target: SHIPPED, from: ['dev', 'test'], message: 'What ships holds no stand-in.' },
            { target: 'packages', from: ['services', 'mobile-app', 'content'] },
            ...oneWay('mobile-app/src', ['screens', 'components', 'hooks', 'stores', 'services']),
            {
              target: 'mobile-app/src/screens',
              from: 'mobile-app/src/services',
              message: 'Go through a store.',
            },
            ...oneWay('services/api/src', ['routes', 'controllers', 'services', 'repositories']),
          ],
        },
      ],
    },
  },
  {
    files: ['{mobile-app,dev/app}/**/*.{ts,tsx}'],
    ignores: TESTS,
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['{mobile-app,packages}/**'],
    ignores: TESTS,
    rules: { 'no-restricted-properties': ['error', ...MISSING_IN_HERMES] },
  },
  {
    files: ['packages/core/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', 'pg', 'node:*'] }],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'MemberExpression[object.name="Date"][property.name="now"]',
          message: AS_ARGUMENTS,
        },
        {
          selector: 'MemberExpression[object.name="Math"][property.name="random"]',
          message: AS_ARGUMENTS,
        },
        {
          selector: 'NewExpression[callee.name="Date"][arguments.length=0]',
          message: AS_ARGUMENTS,
        },
      ],
    },
  },
);
