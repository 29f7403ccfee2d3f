import js from '@eslint/js';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const TESTS = ['**/*.test.js', '**/__tests__/**', '**/testing/**', '**/testing.js'];
const PORTABLE = ['core/**', 'sync/**', 'printing/**'];
const VIEWS = ['app/src/screens/**', 'app/src/components/**'];

const WORKSPACES = ['core', 'sync', 'printing', 'app'];
const ROOT_FOLDERS = ['server', 'stand-ins', 'simulation', 'e2e', 'bench', 'scripts'];

/** Bans every part of the project except the named ones. */
const mayImport = (...allowed) => {
  const others = (parts) => parts.filter((part) => !allowed.includes(part)).join('|');
  return [
    {
      regex: `^@cloud-pos/(${others(WORKSPACES)})(/|$)|^(\\.\\./)+(${others(ROOT_FOLDERS)})/`,
      message: `Imports point one way: this part may use ${allowed.join(', ')}.`,
    },
    {
      regex: `^(\\.\\./)+(${WORKSPACES.join('|')})/src/`,
      message: 'Import a workspace by its name, such as @cloud-pos/core/money.',
    },
  ];
};

const restrictImports = (files, patterns, ignores = []) => ({
  files,
  ignores: [...TESTS, ...ignores],
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

const NO_PLATFORM = {
  regex: '^(node:|react|expo|axios$)',
  message: 'This code runs on every platform. Pass storage, network and clock in.',
};
const NO_NETWORK_OR_STORAGE = {
  regex:
    '^(axios|idb-keyval|expo-secure-store|expo-file-system|@react-native-async-storage)|/services/storage/',
  message: 'Screens and components reach the network and storage through a hook or a service.',
};
const APP_IMPORTS = mayImport('app', 'core', 'sync', 'printing');

const PURE = 'core is pure: times and ids arrive in the command.';
const COLOUR = '/^(#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|(rgb|hsl)a?\\()/i';
const SIDED_STYLE = '/^(margin|padding|border|borderTop|borderBottom)(Left|Right)(Width|Color|Radius)?$/';

export default [
  { ignores: ['app/{dist,.expo,android,ios}/', 'coverage/', 'screenshots/'] },
  js.configs.recommended,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-var': 'error',
      'prefer-const': ['error', { ignoreReadBeforeAssign: true }],
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },

  { ignores: [...PORTABLE, 'app/**'], languageOptions: { globals: globals.nodeBuiltin } },
  { files: TESTS, languageOptions: { globals: globals.nodeBuiltin } },
  { files: ['sync/**', 'printing/**'], languageOptions: { globals: globals['shared-node-browser'] } },
  // These pass functions to page.evaluate, which runs them in the browser.
  { files: ['e2e/**', 'bench/**'], languageOptions: { globals: globals.browser } },
  {
    files: ['app/**/*.js'],
    plugins: { react, 'react-hooks': reactHooks },
    languageOptions: {
      parserOptions: { ecmaFeatures: { jsx: true } },
      globals: { ...globals.browser, ...globals.commonjs, process: 'readonly', __DEV__: 'readonly' },
    },
    rules: {
      'react/jsx-no-undef': 'error',
      'react/jsx-uses-vars': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  { files: ['app/**'], ignores: ['app/src/**'], languageOptions: { globals: globals.node } },
  { files: ['app/**/{__tests__,__mocks__}/**', 'app/jest*'], languageOptions: { globals: globals.jest } },
  { files: ['app/public/**'], languageOptions: { globals: globals.serviceworker } },

  restrictImports(['core/**'], [...mayImport('core'), NO_PLATFORM]),
  restrictImports(['sync/**'], [...mayImport('sync', 'core'), NO_PLATFORM]),
  restrictImports(['printing/**'], mayImport('printing', 'core')),
  restrictImports(['server/**'], mayImport('server', 'core')),
  restrictImports(
    ['server/cli/**', 'server/demo/**', 'server/*/demo.js'],
    mayImport('server', 'core', 'printing', 'stand-ins'),
  ),
  restrictImports(['app/**'], APP_IMPORTS),
  restrictImports(VIEWS, [...APP_IMPORTS, NO_NETWORK_OR_STORAGE]),

  {
    files: ['core/**'],
    ignores: TESTS,
    languageOptions: { globals: { structuredClone: 'readonly', URL: 'readonly' } },
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: PURE },
        { object: 'Math', property: 'random', message: PURE },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'NewExpression[callee.name="Date"][arguments.length=0]', message: PURE },
      ],
    },
  },
  {
    files: VIEWS,
    rules: {
      'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'localStorage', 'indexedDB'],
      'no-restricted-syntax': [
        'error',
        { selector: `Literal[value=${COLOUR}]`, message: 'Use a colour token.' },
        {
          selector:
            ':matches(Property[key.name=/color$/i], JSXAttribute[name.name=/color$/i]) > Literal[value=/^(white|black|red|green|blue|gr[ae]y)$/]',
          message: 'Use a colour token.',
        },
        {
          selector: `Property[key.name=${SIDED_STYLE}]`,
          message: 'Use start and end, so that the layout mirrors in Arabic.',
        },
        {
          selector: 'CallExpression[callee.object.name="StyleSheet"] Property[key.name=/^(left|right)$/]',
          message: 'Use start and end, so that the layout mirrors in Arabic.',
        },
      ],
    },
  },
];
