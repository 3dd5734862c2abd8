const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@release/(.*)$': '<rootDir>/release/$1',
  '^@dev/(.*)$': '<rootDir>/dev/$1',
};

module.exports = {
  // On two cores, a build of the captures or the first compilation of React Native takes minutes.
  testTimeout: 900_000,
  // A worker's heap grows with each test file that loads sql.js.
  workerIdleMemoryLimit: '1GB',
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
