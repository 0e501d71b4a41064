const js = require('@eslint/js');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const TOOLING = {
  regex: '^(@callboard/(dev|test|bench)|(\\.\\./)+(dev|test|bench)/)',
  message: 'Shipped code must not import from dev/, test/ or bench/.',
};
const APPS = {
  regex: '^(@callboard/(mobile|backend)|(\\.\\./)+apps/)',
  message: 'Packages must not import from apps/.',
};
const FIREBASE = {
  regex: '^(@firebase/|firebase($|[-/]))',
  message: 'Only apps/backend and apps/mobile/firebase may import the Firebase SDK.',
};
const REACT = {
  regex: '^(react|expo|@react-|@expo|@callboard/ui)',
  message: 'core and sync must not depend on React.',
};
const DOMAIN = {
  regex: '^@callboard/(core|sync)',
  message: 'ui must not depend on agency logic.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: ['**/*.test.js'],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = [
  { ignores: ['**/dist/', '**/.expo/', '**/.cache/', 'dev/.data/', '**/test-results/'] },
  js.configs.recommended,
  ...expoConfig,
  {
    // The node resolver cannot read the `exports` field of package.json.
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['apps/backend/**', 'dev/**', 'test/**', 'bench/**', '**/*.test.js', '**/*.config.js'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['{apps/mobile,packages/ui,dev/mobile}/**/*.test.js', 'test/native/**'],
    languageOptions: { globals: globals.jest },
  },
  restrictImports(['apps/**'], [TOOLING]),
  restrictImports(
    ['apps/mobile/{screens,components,navigation,context,lib}/**'],
    [TOOLING, FIREBASE],
  ),
  restrictImports(['packages/{core,sync}/**'], [TOOLING, APPS, FIREBASE, REACT]),
  restrictImports(['packages/ui/**'], [TOOLING, APPS, FIREBASE, DOMAIN]),
];
