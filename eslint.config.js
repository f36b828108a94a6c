const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const testFiles = ['**/__tests__/**', 'tests/**'];

const importZones = [
  { target: ['mobile', 'contract'], from: 'server' },
  { target: ['server', 'contract'], from: 'mobile' },
];

const sourceImportZones = [
  ...importZones,
  { target: ['mobile', 'server', 'contract'], from: ['dev', 'tests', 'bench'] },
  { target: 'dev', from: ['tests', 'bench'] },
  {
    target: ['mobile/src/services', 'mobile/src/components', 'mobile/src/lib'],
    from: 'mobile/src/features',
  },
  { target: 'mobile/src/features', from: 'mobile/src/screens' },
];

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'mobile/android/', 'mobile/ios/']),
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: { project: 'tsconfig.json' } },
      'import/ignore': ['node_modules'],
    },
    rules: {
      'no-nested-ternary': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    extends: [typescriptEslint.configs.recommended],
    rules: { '@typescript-eslint/consistent-type-imports': 'error' },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: testFiles,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': ['error', { zones: sourceImportZones }],
    },
  },
]);
