const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'react-error-boundary',
];

const testEnvironment = '<rootDir>/test/support/environment.js';

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testEnvironment,
    testMatch: ['<rootDir>/test/{app,adapters}/**/*.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    modulePathIgnorePatterns: ['<rootDir>/dev/dist'],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    createPlatformProject('ios'),
    createPlatformProject('android'),
    {
      // These tests import no React Native code, so one run covers both platforms.
      displayName: 'logic',
      testEnvironment,
      testMatch: ['<rootDir>/test/{domain,persistence,store,project}/**/*.test.ts'],
      transformIgnorePatterns: ['node_modules/(?!expo)'],
    },
  ],
};
