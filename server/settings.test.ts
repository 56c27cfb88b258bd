/** Defaults, and one line for each bad setting. */
import { readSettings } from './settings';

test('unset and empty variables give safe defaults', () => {
  expect(readSettings({ PORT: '', HOST: ' ' })).toMatchObject({
    PORT: 4780,
    HOST: '127.0.0.1',
    DATA_DIR: expect.stringContaining('music-pitching-tracker'),
    TRUST_PROXY: [],
    EXTRA_REDIRECT_URIS: [],
    MAX_PUSH_ITEMS: 1000,
    MAX_PUSH_BYTES: 8 * 1024 * 1024,
    MAX_ACCOUNT_ROWS: 500_000,
    MAX_ACCOUNT_BYTES: 512 * 1024 * 1024,
    MAX_ACCOUNTS: 1000,
    MAX_WAITING_PULLS: 20,
    MAX_FAILED_SIGN_INS: 10,
    MAX_NEW_ACCOUNTS: 30,
    MAX_REQUESTS: 1200,
  });
});

test('tidies addresses and lists', () => {
  const given = { PUBLIC_URL: 'https://Pitches.example:443/', TRUST_PROXY: '::1, 10.0.0.0/8' };
  expect(readSettings(given)).toMatchObject({
    PUBLIC_URL: 'https://pitches.example',
    TRUST_PROXY: ['::1', '10.0.0.0/8'],
  });
});

test.each([
  ['PORT', '80a'],
  ['PORT', '65536'],
  ['DATABASE_URL', 'mysql://user:secret@db/pitches'],
  ['PUBLIC_URL', 'pitches.example'],
  ['PUBLIC_URL', 'https://pitches.example/app'],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '0.0.0.0/0'],
  ['SIGN_UPS', 'no'],
  ['EXTRA_REDIRECT_URIS', '/signed-in'],
  ['LOG_LEVEL', 'loud'],
  ['MAX_REQUESTS', '0'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(new RegExp(`^${name} must be .+\\.$`));
});
