const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const es = require('eslint-plugin-es-x');

const SHIPPED = ['index.ts', 'constants', 'core', 'functions', 'scripts', 'src'];

/** Imports run one way: screens → hooks → presenter → services → stores → core ← functions. */
const LAYERS = [
  { target: SHIPPED, from: ['dev', 'test'] },
  { target: ['core', 'functions'], from: ['constants', 'src'] },
  { target: ['index.ts', 'constants', 'core', 'src'], from: ['functions', 'scripts'] },
  { target: 'src/components', from: ['src/presenter', 'src/services', 'src/stores'] },
  { target: 'src/components/ui', from: 'src/components', except: ['./ui'] },
  { target: ['src/hooks', 'src/presenter', 'src/services', 'src/stores'], from: 'src/components' },
  { target: ['src/presenter', 'src/services', 'src/stores'], from: 'src/hooks' },
  { target: ['src/services', 'src/stores'], from: ['src/navigation', 'src/presenter'] },
  { target: 'src/services', from: 'src/stores/toast.ts', message: 'Return an outcome, for the presenter to show.' },
];

const restrictedImports = (...packages) => ({
  'no-restricted-imports': [
    'error',
    {
      patterns: [
        { regex: String.raw`^\.`, message: 'Import our own files through "@/".' },
        ...packages.map((name) => ({ group: [name], message: 'This layer does not know that library.' })),
      ],
    },
  ],
});

const NOT_IN_HERMES = [
  'no-array-prototype-tosorted',
  'no-map-groupby',
  'no-object-groupby',
  ...Object.keys(es.rules).filter((rule) =>
    /^no-(iterator|set-prototype|intl-(pluralrules|listformat|relativetimeformat|segmenter)$)/.test(rule),
  ),
];

module.exports = defineConfig([
  globalIgnores(['dist', '.cache', '**/.expo', 'test-results']),
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    // Expo and Playwright load their settings without the alias.
    ignores: ['**/*.config.ts'],
    settings: { 'import/internal-regex': '^@/' },
    rules: {
      ...restrictedImports(),
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: LAYERS }],
      // The type checker does this, and far sooner.
      'import/namespace': 'off',
      'import/order': [
        'error',
        { groups: ['builtin', 'external'], alphabetize: { order: 'asc', caseInsensitive: true } },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  { files: ['core/**'], rules: restrictedImports('react*', 'expo*', 'firebase*', 'node:*') },
  { files: ['core/**'], rules: { 'import/no-cycle': ['error', { ignoreExternal: true }] } },
  { files: ['src/components/**'], rules: restrictedImports('firebase/*', '@react-native-async-storage/*') },
  {
    files: ['index.ts', '{constants,core,src}/**/*.{ts,tsx}'],
    // Only types tell an iterator's `map` from an array's.
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    plugins: { 'es-x': es },
    rules: { 'no-console': 'error', ...Object.fromEntries(NOT_IN_HERMES.map((rule) => [`es-x/${rule}`, 'error'])) },
  },
  {
    files: ['src/hooks/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'ExportNamedDeclaration > :matches(VariableDeclaration, FunctionDeclaration[id.name!=/^use[A-Z]/])',
          message: 'This folder exports only hooks.',
        },
      ],
    },
  },
  {
    files: ['src/**/*.tsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: "JSXElement[openingElement.name.name!='Text'] > JSXExpressionContainer > Literal",
          message: 'A phone draws text only inside <Text>, even a space.',
        },
      ],
    },
  },
  { files: ['src/logger.ts'], rules: { 'no-console': 'off' } },
  { files: ['eslint.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
