const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'src/testing/**'];

module.exports = defineConfig(
  globalIgnores(['src/api/generated', '**/dist', '**/.expo', 'playwright-report', 'test-results']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommended],
    rules: {
      '@typescript-eslint/consistent-type-imports': [
        'error',
        { fixStyle: 'inline-type-imports', disallowTypeAnnotations: false },
      ],
      // Declaration merging, as in React Navigation's route types, needs an empty interface.
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // tsc makes these checks without parsing every imported package a second time.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    name: 'production code',
    files: ['index.tsx', '{src,modules}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            {
              target: '.',
              from: ['dev', 'e2e', 'src/testing'],
              message: 'Production code must not import fakes or test utilities.',
            },
            {
              target: 'src/components',
              from: 'src/screens',
              message: 'Screens compose components; a component must not import a screen.',
            },
          ],
        },
      ],
      'no-restricted-globals': ['error', '__DEV__', 'document', 'localStorage', 'window'],
    },
  },
  {
    files: ['e2e/**'],
    // Playwright requires a fixture's first parameter to be an object pattern.
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  {
    files: ['*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
);
