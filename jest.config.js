// Rules, databases and the server run in plain Node; screens run under both phone presets.
const alias = { '^@/(.*)$': '<rootDir>/src/$1' };

const node = {
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: [
    '<rootDir>/{server,scripts,src/{account,api,db,domain,i18n,sync,theme}}/**/*.test.ts',
  ],
  moduleNameMapper: alias,
  transform: { '\\.[jt]s$': ['babel-jest', { caller: { name: 'metro', isServer: true } }] },
  transformIgnorePatterns: [
    '/node_modules/(?!(kysely|env-paths|is-safe-filename|p-limit|yocto-queue|expo-linking)/)',
  ],
};

const untranspiled = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@shopify/flash-list',
  'standard-navigation',
  'kysely',
  'uuid',
];

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/e2e/phone/*.test.ts'],
  // The preset's mocks remember their calls, and with them every screen that was drawn.
  clearMocks: true,
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/e2e/support/phoneMocks.ts'],
  moduleNameMapper: { ...alias, '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs' },
  transformIgnorePatterns: [`/node_modules/(?!${untranspiled.join('|')})`],
});

module.exports = {
  // On a busy machine a worker needs longer than the default half second to end.
  workerGracefulExitTimeout: 5000,
  // The main process only waits, so it needs no core of its own.
  maxWorkers: '100%',
  // Each file of screens leaves 200 MB behind, and a large heap is slow to collect.
  workerIdleMemoryLimit: '1500MB',
  projects: [node, phone('ios'), phone('android')],
  testSequencer: '<rootDir>/scripts/journeys-first.cjs',
  testTimeout: 120_000,
};
