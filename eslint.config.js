import js from '@eslint/js';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

// In each list, a folder may import only those before it. Folders that share a place import neither.
const LAYERS = {
  'backend/src': ['database', 'pdf', 'files', 'services', 'routes', ['http', 'demo']],
  'backend/src/services': [
    'common',
    'notices',
    'documents',
    'payments',
    'requests',
    'offers',
    'leases',
    'accounts',
    'home',
    'jobs',
  ],
  'frontend/src': [
    'config',
    'utils',
    'locales',
    'styles',
    'services',
    'navigation',
    'components',
    'contexts',
    'core',
    ['tenant', 'landlord'],
  ],
  'frontend/src/services': ['device', 'session', 'api', 'files', 'push'],
};

const SIDES = {
  rules: ['backend', 'frontend'],
  'backend/src': ['frontend'],
  'frontend/src': ['backend'],
};

// These put a side together, so none of its folders may import them.
const ENTRY_POINTS = [
  '(app|backup|cli|server|store)\\.js',
  'App',
  'Root',
  '(useS|s)ignedInPart',
  'src',
];

function foldersAbove(folder) {
  const side = Object.keys(SIDES).find((name) => folder.startsWith(name));
  const later = Object.entries(LAYERS).flatMap(([parent, layers]) => {
    const isOwn = (name) => `${folder}/`.startsWith(`${parent}/${name}/`);
    const place = layers.findIndex((names) => [names].flat().some(isOwn));
    return place < 0
      ? []
      : layers
          .slice(place)
          .flat()
          .filter((name) => !isOwn(name));
  });
  return [...SIDES[side], ...later, ...ENTRY_POINTS];
}

const layered = [
  ...Object.keys(SIDES),
  ...Object.entries(LAYERS).flatMap(([parent, layers]) =>
    layers.flat().map((name) => `${parent}/${name}`),
  ),
].map((folder) => {
  const regex = `^(\\.\\./)+(${foldersAbove(folder).join('|')})(/|$)`;
  return {
    files: [`${folder}/**`],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex, message: 'Imports run one way.' }] },
      ],
    },
  };
});

const ADDRESS = '/^\\u002f[a-z]/';
const namesNoAddress = [
  `Literal[value=${ADDRESS}]`,
  `TemplateElement[value.raw=${ADDRESS}]`,
  "ImportSpecifier[imported.name='client']",
  "ImportDeclaration[source.value='axios']",
].map((selector) => ({ selector, message: 'Requests to the server belong in services/.' }));

const mocksOnlyThePhone = {
  selector: 'CallExpression[callee.property.name=/^(doM|m)ock$/] > Literal[value=/^\\W+src/]',
  message: "Tests run the app's own code, and replace only native modules.",
};

export default [
  { ignores: ['web/', 'data*/', 'test-results/', 'frontend/{.expo,android,ios,dist}/'] },
  js.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  { files: ['scripts/web/service-worker.js'], languageOptions: { globals: globals.serviceworker } },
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
  ...layered,
  {
    files: ['frontend/src/{components,contexts,core,tenant,landlord}/**'],
    rules: { 'no-restricted-syntax': ['error', ...namesNoAddress] },
  },
  {
    files: ['frontend/test/*'],
    rules: { 'no-restricted-syntax': ['error', mocksOnlyThePhone] },
  },
];
