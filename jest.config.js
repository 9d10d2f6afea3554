module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev'],
  testMatch: ['**/*.test.ts?(x)'],
  // The first test of a file compiles the whole app when Jest's cache is empty.
  testTimeout: 120_000,
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  // Added to the preset's transforms, which omit .mjs files.
  transform: { '\\.mjs$': 'babel-jest' },
  // These packages publish untranspiled source or ES modules only.
  transformIgnorePatterns: [
    'node_modules/(?!react-native|@react-native|@react-navigation|uuid|d3-|internmap)',
  ],
};
