const ESM_PACKAGES = ['clipper2-ts', 'uuid', '@shopify/flash-list', 'standard-navigation'];

/** Screens, components and native adapters run once per platform. Vitest runs the other tests. */
function createProject(platform) {
  const [firstPattern, ...otherPatterns] = require(
    `jest-expo/${platform}/jest-preset`,
  ).transformIgnorePatterns;
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/services/native/**/*.test.ts'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/jest-setup.tsx'],
    transformIgnorePatterns: [
      firstPattern.replace('(?!(', `(?!(${ESM_PACKAGES.join('|')}|`),
      ...otherPatterns,
    ],
    modulePathIgnorePatterns: ['<rootDir>/dist/', '<rootDir>/test-results/'],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  globalSetup: '<rootDir>/test/support/jest-global-setup.ts',
  globalTeardown: '<rootDir>/test/support/jest-global-teardown.ts',
  testTimeout: 180_000,
  // Jest kills a worker that needs over 500 ms to exit, and freeing a larger heap takes that long.
  workerIdleMemoryLimit: '512MB',
};
