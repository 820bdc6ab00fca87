const ES_MODULE_PACKAGES = 'arktype|@ark|arkregex';
const REACT_NATIVE_PACKAGES =
  '(jest-)?react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify/flash-list|lucide-react-native';

const sharedConfig = {
  roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/server'],
};

module.exports = {
  testTimeout: 60_000,
  // A worker's heap grows with every test file, and exceeds 2 GB without a restart.
  workerIdleMemoryLimit: '512MB',
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['**/*.test.ts'],
      transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES})`],
      setupFilesAfterEnv: ['<rootDir>/test/setUpTests.ts'],
    },
    {
      ...sharedConfig,
      displayName: 'app',
      preset: 'jest-expo',
      testMatch: ['**/*.test.tsx'],
      resolver: 'react-native-worklets/jest/resolver',
      transform: { '\\.mjs$': 'babel-jest' },
      transformIgnorePatterns: [
        `/node_modules/(?!${REACT_NATIVE_PACKAGES}|${ES_MODULE_PACKAGES})`,
        '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
      ],
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/setUpTests.ts', '<rootDir>/test/setUpNativeMocks.ts'],
    },
  ],
};
