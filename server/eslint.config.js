import js from '@eslint/js';
import { importX } from 'eslint-plugin-import-x';
import perfectionist from 'eslint-plugin-perfectionist';
import globals from 'globals';

export default [
  js.configs.recommended,
  {
    languageOptions: { ecmaVersion: 'latest', globals: globals.node },
    plugins: { 'import-x': importX, perfectionist },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'import-x/named': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-extraneous-dependencies': 'error',
      'import-x/no-unresolved': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'perfectionist/sort-imports': 'error',
      'perfectionist/sort-named-imports': 'error',
      'prefer-const': 'error',
    },
    settings: { 'import-x/ignore': ['node_modules'] },
  },
  {
    files: ['src/**'],
    rules: {
      'import-x/no-extraneous-dependencies': ['error', { devDependencies: false }],
      'no-restricted-imports': ['error', { patterns: ['**/dev/**', '**/test/**'] }],
    },
  },
];
