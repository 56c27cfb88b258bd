/** How secrets are hashed. */
import { hashPassword, hashRecoveryCode, passwordMatches } from './secrets';

test('a password is stored as salted argon2id', async () => {
  const [first, second] = [await hashPassword('password'), await hashPassword('password')];
  expect(first).toMatch(/^\$argon2id\$v=19\$m=32768,t=2,p=1\$/);
  expect(first).not.toBe(second);
  expect(await passwordMatches('password', second)).toBe(true);
  expect(await passwordMatches('password ', second)).toBe(false);
  expect(await passwordMatches('password')).toBe(false);
});

test('a recovery code survives being copied by hand', () => {
  expect(hashRecoveryCode(' abOl – Ｉ9 ')).toBe(hashRecoveryCode('AB01-19'));
  expect(hashRecoveryCode('AB01-18')).not.toBe(hashRecoveryCode('AB01-19'));
});
