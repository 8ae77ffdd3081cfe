const { availableParallelism } = require('node:os');
const path = require('node:path');

// Without this, jest-expo replaces Node's fetch with a mock.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
process.env.TZ = 'Europe/Madrid';

function createProject(platform) {
  // watchPlugins is a global option, which Jest rejects in a project.
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    displayName: platform,
    rootDir: path.join(module.path, '..', '..'),
    roots: ['<rootDir>/tests/app'],
    testMatch: ['**/*.test.ts?(x)'],
    setupFiles: [...preset.setupFiles, require.resolve('react-native-gesture-handler/jestSetup')],
    setupFilesAfterEnv: ['<rootDir>/tests/app/support/setup.ts'],
    // As Metro does, compile the bottom sheet from its source, so that its worklets work.
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('|@expo|', '|@expo|@gorhom|'),
    ),
    transform: {
      ...preset.transform,
      '\\.[jt]sx?$': [
        'babel-jest',
        { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'jest', platform } },
      ],
    },
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // Each worker runs a server, and PostgreSQL allows 100 connections by default.
  maxWorkers: Math.min(3, availableParallelism()),
  testTimeout: 90_000,
  workerIdleMemoryLimit: '1500MB',
};
