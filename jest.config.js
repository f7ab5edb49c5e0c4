const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };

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
      resolver: 'react-native-worklets/jest/resolver.js',
      setupFilesAfterEnv: ['<rootDir>/src/testing/app/setup.ts'],
      moduleNameMapper,
    })),
  ],
};
