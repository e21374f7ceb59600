const expoPreset = require('jest-expo/jest-preset');

const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' },
  // These packages ship untranspiled source or ES modules only.
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|uuid|p-timeout))',
    '/node_modules/@react-native/babel-preset/',
  ],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...shared,
      displayName: 'logic',
      testEnvironment: 'node',
      transform: expoPreset.transform,
      setupFiles: ['<rootDir>/test/setup-property-tests.ts'],
      testMatch: ['<rootDir>/(src|test|plugins|scripts)/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/src/services/'],
    },
    {
      ...shared,
      displayName: 'app',
      preset: 'jest-expo',
      resolver: 'react-native-worklets/jest/resolver',
      setupFilesAfterEnv: ['<rootDir>/test/setup-property-tests.ts', '<rootDir>/test/setup-app.ts'],
      testMatch: ['<rootDir>/(src|test)/**/*.test.tsx', '<rootDir>/src/services/**/*.test.ts'],
    },
  ],
};
