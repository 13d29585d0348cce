import js from '@eslint/js';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const forbidImports = (...group) => ({
  'no-restricted-imports': ['error', { patterns: [{ group, message: 'Imports run one way.' }] }],
});

export default [
  { ignores: ['web/', 'data/', 'test-results/', 'frontend/{.expo,android,ios,dist}/'] },
  js.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  { files: ['e2e/**', 'bench/**'], languageOptions: { globals: globals.browser } },
  {
    files: ['frontend/**/*.{js,jsx}'],
    plugins: { react, 'react-hooks': reactHooks },
    languageOptions: {
      globals: { ...globals.browser, ...globals.jest, __DEV__: 'readonly' },
      parserOptions: { ecmaFeatures: { jsx: true } },
    },
    rules: {
      'react/jsx-key': 'error',
      'react/jsx-no-undef': 'error',
      'react/jsx-uses-vars': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  { files: ['rules/**'], rules: forbidImports('**/backend/**', '**/frontend/**') },
  { files: ['frontend/src/tenant/**'], rules: forbidImports('**/landlord/**') },
  { files: ['frontend/src/landlord/**'], rules: forbidImports('**/tenant/**') },
];
