const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@reduxjs/toolkit',
  'immer',
  'react-redux',
  '@shopify/flash-list',
];

const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@assets/(.*)$': '<rootDir>/assets/$1',
  '^@dev/(.*)$': '<rootDir>/dev/$1',
  '^@test/(.*)$': '<rootDir>/test/$1',
};

/** Tests that render, and adapter tests, run once for each phone platform. */
function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/src/lib/adapters/**/*.test.ts'],
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper,
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/setup-phone.ts'],
  };
}

module.exports = {
  // The first test of a file that renders the routes also transforms and loads the whole app.
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'core',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/lib/adapters/'],
      moduleNameMapper,
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
