// Dependencies that publish only ES modules, JSX or Flow.
const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@?firebase',
  '@shopify/flash-list',
  '@sindresorhus',
  '@exodus',
  'saxen',
  'numfmt',
];

function createProject(platform) {
  const preset = `jest-expo/${platform}`;
  const scriptPattern = '\\.[jt]sx?$';
  const [transformer, presetOptions] = require(`${preset}/jest-preset`).transform[scriptPattern];
  const babel = [
    transformer,
    {
      ...presetOptions,
      configFile: require.resolve('./babel.config.js'),
      // Jest has no import().
      plugins: ['@babel/plugin-transform-dynamic-import'],
    },
  ];
  return {
    preset,
    displayName: platform,
    rootDir: '../..',
    roots: ['apps/mobile', 'packages/ui', 'dev/mobile', 'test/native'],
    testMatch: ['**/*.test.js', `**/*.test.${platform}.js`],
    modulePathIgnorePatterns: ['<rootDir>/apps/mobile/dist'],
    transform: { [scriptPattern]: babel, '\\.mjs$': babel },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    setupFilesAfterEnv: ['<rootDir>/test/native/support/setup.js'],
  };
}

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 60_000 };
