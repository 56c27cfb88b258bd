/** Makes and hashes secrets. Random ones need only SHA-256; passwords get argon2id. */
import { argon2, createHmac, hash, randomBytes, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';

import pLimit from 'p-limit';

/**
 * Above OWASP's 19 MiB, because glibc keeps smaller blocks than 32 MiB, one in every thread.
 * A hash names its own cost, so this can rise later.
 */
const COST = { memory: 32_768, passes: 2, parallelism: 1 };
const STORED_HASH = /^\$argon2id\$v=19\$m=(\d+),t=(\d+),p=(\d+)\$([^$]+)\$([^$]+)$/;

/** Crockford's base 32, which leaves out the letters that look like digits. */
const RECOVERY_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

export const newSecret = () => randomBytes(32).toString('base64url');

/** Also PKCE's S256. */
export const sha256 = (secret: string) => hash('sha256', secret, 'base64url');

const hmac = (secret: string, input: string) => createHmac('sha256', secret).update(input).digest();

export const deriveSecret = (secret: string, input: string) =>
  hmac(secret, input).toString('base64url');

/** Five groups of four characters, which is 100 bits. */
export function deriveRecoveryCode(secret: string, salt: string): string {
  const bytes = hmac(secret, salt).subarray(0, 20);
  const characters = Array.from(
    bytes,
    (byte) => RECOVERY_ALPHABET[byte % RECOVERY_ALPHABET.length],
  );
  return characters.join('').replace(/.{4}(?!$)/g, '$&-');
}

/** The same for a code in any case, with any spacing, or with O, I and L read for 0 and 1. */
export const hashRecoveryCode = (typed: string) =>
  sha256(
    typed
      .normalize('NFKC')
      .toUpperCase()
      .replace(/[^0-9A-Z]/g, '')
      .replace(/O/g, '0')
      .replace(/[IL]/g, '1'),
  );

/** One hash at a time bounds their memory, and leaves threads free to serve files. */
const inTurn = pLimit(1);

function derive(password: string, nonce: Buffer, cost: typeof COST) {
  // Keyboards differ in how they compose the same letters.
  const message = password.normalize('NFKC');
  return inTurn(() => promisify(argon2)('argon2id', { ...cost, message, nonce, tagLength: 32 }));
}

export async function hashPassword(password: string): Promise<string> {
  const salt = randomBytes(16);
  const tag = await derive(password, salt, COST);
  const encode = (bytes: Buffer) => bytes.toString('base64').replace(/=+$/, '');
  const cost = `m=${COST.memory},t=${COST.passes},p=${COST.parallelism}`;
  return `$argon2id$v=19$${cost}$${encode(salt)}$${encode(tag)}`;
}

/** With no stored hash it takes just as long to say no. */
export async function passwordMatches(password: string, stored = ''): Promise<boolean> {
  const [, memory, passes, parallelism, salt, tag] = STORED_HASH.exec(stored) ?? [];
  if (!salt || !tag) return hashPassword(password).then(() => false);
  const cost = { memory: Number(memory), passes: Number(passes), parallelism: Number(parallelism) };
  const derived = await derive(password, Buffer.from(salt, 'base64'), cost);
  return timingSafeEqual(derived, Buffer.from(tag, 'base64'));
}
