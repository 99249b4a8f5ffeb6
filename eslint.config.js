const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

/** Imports run one way: screens → hooks → stores and services → core ← functions. */
const layer = (files, forbidden) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns: ['**/dev/**', '**/test/**', ...forbidden] }] },
});

module.exports = defineConfig([
  globalIgnores(['dist', '.cache', '**/.expo', 'test-results']),
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  layer(['index.ts', 'constants/**', 'scripts/**', 'src/**'], ['@/functions/**']),
  layer(['core/**'], ['react*', 'expo*', 'firebase*', 'node:*', '@/src/**', '@/functions/**']),
  layer(['functions/**'], ['@/src/**']),
  layer(['src/components/**'], ['firebase/*', '@/src/stores/**', '@/src/services/**', '@/functions/**']),
  layer(['src/hooks/**'], ['@/src/components/**', '@/functions/**']),
  layer(['src/stores/**', 'src/services/**'], ['@/src/components/**', '@/src/hooks/**', '@/functions/**']),
]);
