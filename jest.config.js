const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@release/(.*)$': '<rootDir>/release/$1',
  '^@dev/(.*)$': '<rootDir>/dev/$1',
};

module.exports = {
  // With a cold transform cache, the first route test compiles all of React Native.
  testTimeout: 120_000,
  projects: [
    ...['ios', 'android'].map((platform) => ({
      displayName: platform,
      preset: `jest-expo/${platform}`,
      roots: ['<rootDir>/tests/app'],
      resolver: 'react-native-worklets/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/tests/app/setup.ts'],
      moduleNameMapper,
    })),
    {
      // jest-expo stubs fetch, so HTTP clients and the builder are tested in plain Node.
      displayName: 'node',
      testEnvironment: 'node',
      roots: ['<rootDir>/tests/node'],
      moduleNameMapper,
    },
    {
      // Needs real provider files in CAPTURES_DIRECTORY, so `npm test` leaves it out.
      displayName: 'captures',
      testEnvironment: 'node',
      roots: ['<rootDir>/tests/captures'],
      moduleNameMapper,
    },
  ],
};
