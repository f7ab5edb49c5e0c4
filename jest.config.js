const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };

// Yoga ships only as ES modules, so Babel must not skip it.
const transformIgnorePatterns = require('jest-expo/jest-preset').transformIgnorePatterns.map(
  (pattern) => pattern.replace('(?!(', '(?!(yoga-layout|'),
);

module.exports = {
  // With a cold cache, the first screen test also compiles the whole app.
  testTimeout: 300_000,
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,plugins}/**/__tests__/*.test.ts'],
      setupFiles: ['<rootDir>/src/testing/seedProperties.ts'],
      moduleNameMapper,
    },
    ...['android', 'ios'].map((platform) => ({
      displayName: platform,
      preset: `jest-expo/${platform}`,
      testMatch: ['<rootDir>/src/**/__tests__/*.test.tsx'],
      // The app is built with React Compiler, so it is tested with it.
      transform: {
        '\\.[jt]sx?$': [
          'babel-jest',
          { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
        ],
      },
      transformIgnorePatterns,
      resolver: 'react-native-worklets/jest/resolver.js',
      setupFilesAfterEnv: ['<rootDir>/src/testing/app/setup.ts'],
      moduleNameMapper,
    })),
  ],
};
