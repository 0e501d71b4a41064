const { readdirSync } = require('node:fs');
const path = require('node:path');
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

const MOBILE_DIRECTORY = path.join(__dirname, '../../apps/mobile');
/** Each layer may import only from the layers after it. */
const MOBILE_LAYERS = ['navigation', 'screens', 'components', 'hooks', 'context', 'lib'];

const LAYER_ZONES = MOBILE_LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: MOBILE_LAYERS.slice(0, index + 1),
  message: `Imports run one way: ${MOBILE_LAYERS.join(', ')}.`,
}));
const SCREEN_AREA_ZONES = readdirSync(path.join(MOBILE_DIRECTORY, 'screens')).map((area) => ({
  target: `screens/${area}`,
  from: 'screens',
  except: [area],
  message: 'A part that two screen areas use belongs in components/ or hooks/.',
}));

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
    files: [
      'apps/backend/**',
      'packages/eslint-config/**',
      'dev/**',
      'test/**',
      'bench/**',
      '**/*.test.js',
      '**/*.config.js',
    ],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['{apps/mobile,packages/ui,dev/mobile}/**/*.test.js', 'test/native/**'],
    languageOptions: { globals: globals.jest },
  },
  {
    files: ['apps/mobile/**'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: MOBILE_DIRECTORY, zones: [...LAYER_ZONES, ...SCREEN_AREA_ZONES] },
      ],
    },
  },
  restrictImports(['apps/**'], [TOOLING]),
  restrictImports(
    ['apps/mobile/{screens,components,navigation,hooks,context,lib}/**'],
    [TOOLING, FIREBASE],
  ),
  restrictImports(['packages/{core,sync}/**'], [TOOLING, APPS, FIREBASE, REACT]),
  restrictImports(['packages/ui/**'], [TOOLING, APPS, FIREBASE, DOMAIN]),
];
