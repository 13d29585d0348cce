const UNBUILT_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@gluestack',
  '@legendapp',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/**/*.test.{js,jsx}'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
  transformIgnorePatterns: [`/node_modules/(?!${UNBUILT_PACKAGES.join('|')})`],
  // The Node build, so that requests really reach the test server.
  moduleNameMapper: { '^axios$': require.resolve('axios') },
});

module.exports = {
  globalSetup: '<rootDir>/test/support/globalSetup.js',
  globalTeardown: '<rootDir>/test/support/globalTeardown.js',
  testTimeout: 60_000,
  // The default leaves one of two cores idle.
  maxWorkers: Math.min(require('node:os').availableParallelism(), 4),
  projects: [project('ios'), project('android')],
};
