import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/expo-env.d.ts',
    'data/',
    'bench/.data/',
    'data-demo/',
    'test-results/',
    'mobile/{android,ios}/',
  ]),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    files: ['mobile/**/*.{ts,tsx,js}'],
    extends: [expo],
    // The compiler checks imports, and these rules would parse every dependency again to do it.
    rules: Object.fromEntries(
      [
        'no-unresolved',
        'namespace',
        'named',
        'default',
        'export',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  {
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      // Playwright finds a fixture's needs in its first parameter, even when there are none.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    // Metro finds assets, and Jest its mocks, through require.
    files: ['mobile/**/*.{ts,tsx,js}'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    // Tests read the API's answers as the untyped JSON that they are.
    files: ['**/test/**', 'e2e/**'],
    rules: { '@typescript-eslint/no-explicit-any': 'off' },
  },
  {
    files: ['**/*.{js,cjs}'],
    languageOptions: {
      globals: { process: 'readonly', console: 'readonly', URL: 'readonly', __dirname: 'readonly' },
    },
  },
);
