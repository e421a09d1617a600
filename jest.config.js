const typescript = {
  extensionsToTreatAsEsm: ['.ts', '.tsx'],
  transform: { '\\.tsx?$': ['@swc/jest', { jsc: { target: 'es2022', transform: { react: { runtime: 'automatic' } } } }] },
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/backend/src/$1' },
  modulePathIgnorePatterns: ['<rootDir>/[^/]+/dist/'],
}

export default {
  testTimeout: 60_000,
  maxWorkers: '50%',
  workerIdleMemoryLimit: '1GB',
  // Agenda leaves a timer behind.
  forceExit: true,
  projects: [
    { ...typescript, displayName: 'packages', testMatch: ['<rootDir>/packages/*/__tests__/**/*.test.ts?(x)'] },
    {
      ...typescript,
      displayName: 'backend',
      testMatch: ['<rootDir>/backend/__tests__/**/*.test.ts'],
      globalSetup: '<rootDir>/backend/__tests__/support/startSharedDatabase.js',
      globalTeardown: '<rootDir>/backend/__tests__/support/stopSharedDatabase.js',
    },
  ],
}
