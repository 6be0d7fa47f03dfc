import js from '@eslint/js';
import importSort from 'eslint-plugin-simple-import-sort';
import globals from 'globals';

function restrictImports(files, patterns) {
  return {
    files,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['**/dev/**', '**/test/**', ...patterns] },
      ],
    },
  };
}

export default [
  js.configs.recommended,
  {
    languageOptions: { globals: globals.nodeBuiltin },
    plugins: { 'import-sort': importSort },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'import-sort/imports': 'error',
      'max-lines': ['error', 250],
      'no-nested-ternary': 'error',
      'no-shadow': 'error',
      'prefer-const': 'error',
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/cli/**'],
    rules: { 'no-console': 'error' },
  },
  restrictImports(['src/**'], []),
  restrictImports(['src/routes/**'], ['pg', '**/repositories/**']),
  restrictImports(['src/services/**'], ['express', '**/routes/**']),
  restrictImports(
    ['src/repositories/**'],
    ['express', '**/HttpError.js', '**/routes/**', '**/services/**'],
  ),
];
