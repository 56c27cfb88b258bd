// Rules, databases and the server run in plain Node; screens run under both phone presets.
const alias = { '^@/(.*)$': '<rootDir>/src/$1' };

const node = {
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/{server,scripts,src/{api,db,domain,i18n,sync,theme}}/**/*.test.ts'],
  moduleNameMapper: alias,
  transform: { '\\.[jt]s$': ['babel-jest', { caller: { name: 'metro', isServer: true } }] },
  transformIgnorePatterns: ['/node_modules/(?!(kysely|env-paths|is-safe-filename)/)'],
};

module.exports = { projects: [node], testTimeout: 120_000 };
