const THROUGH_BABEL = [
  '(jest-)?react-native.*',
  '@react-native.*',
  'expo.*',
  '@expo.*',
  '@react-navigation/.*',
  'standard-navigation',
  '@shopify/flash-list',
  'nanoid',
  'make-plural',
]

module.exports = {
  testTimeout: 60_000,
  maxWorkers: '50%',
  // The cache keeps timers of its own.
  forceExit: true,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/__tests__/**/*.test.ts?(x)'],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/__tests__/support/nativeModules.js'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    transformIgnorePatterns: [`/node_modules/(?!(${THROUGH_BABEL.join('|')})/)`],
  })),
}
