/** The server's settings, read from environment variables. */
import { resolve } from 'node:path';

import envPaths from 'env-paths';
import { z } from 'zod';

import { PUSH_LIMITS } from '@/domain/protocol';

const wholeNumber = (min: number, max: number, error: string) =>
  z
    .string()
    .regex(/^\d+$/, error)
    .transform(Number)
    .pipe(z.number(error).min(min, error).max(max, error));

const limit = (fallback: number) =>
  wholeNumber(1, Number.MAX_SAFE_INTEGER, 'a whole number above 0').default(fallback);

const listOf = (isValid: (entry: string) => boolean, error: string) =>
  z
    .string()
    .transform((text) => text.split(/[\s,]+/).filter(Boolean))
    .refine((entries) => entries.every(isValid), error)
    .default([]);

function isOrigin(text: string) {
  const url = URL.parse(text);
  return url !== null && /^https?:$/.test(url.protocol) && url.href === `${url.origin}/`;
}

const isRedirectUri = (text: string) => URL.canParse(text) && !/[^!-~]|[#;]/.test(text);

const proxySchema = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);
const isProxy = (text: string) => proxySchema.safeParse(text).success && !text.endsWith('/0');

// Each message completes "NAME must be …". None repeats the value, which may hold a password.
const environmentSchema = z.object({
  PORT: wholeNumber(0, 65535, 'a number from 0 to 65535').default(4780),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default(() => envPaths('music-pitching-tracker', { suffix: '' }).data),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'a postgres:// address')
    .optional(),
  PUBLIC_URL: z
    .string()
    .refine(isOrigin, 'an http or https address with no path, such as https://pitches.example.com')
    .transform((text) => new URL(text).origin)
    .optional(),
  TRUST_PROXY: listOf(isProxy, 'addresses or ranges, such as loopback or 10.0.0.0/8'),
  SIGN_UPS: z.enum(['open', 'closed'], 'open or closed').default('open'),
  EXTRA_REDIRECT_URIS: listOf(isRedirectUri, 'whole addresses, separated by commas'),
  LOG_LEVEL: z
    .enum(['info', 'warn', 'error', 'silent'], 'info, warn, error or silent')
    .default('warn'),
  MAX_PUSH_ITEMS: limit(PUSH_LIMITS.items),
  MAX_PUSH_BYTES: limit(PUSH_LIMITS.bytes),
  MAX_ACCOUNT_ROWS: limit(500_000),
  MAX_ACCOUNT_BYTES: limit(512 * 1024 * 1024),
  MAX_ACCOUNTS: limit(1000),
  MAX_FAILED_SIGN_INS: limit(10),
  MAX_NEW_ACCOUNTS: limit(30),
  MAX_REQUESTS: limit(1200),
  MAX_WAITING_PULLS: limit(20),
});

export type Settings = z.output<typeof environmentSchema>;

/** Throws one line that names the first bad variable. An empty variable counts as unset. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.entries(environment).map(([name, text]) => [
    name,
    text?.trim() || undefined,
  ]);
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(given));
  if (!error) return { ...data, DATA_DIR: resolve(data.DATA_DIR) };
  const [issue] = error.issues;
  throw new Error(`${issue?.path[0]?.toString()} must be ${issue?.message}.`);
}

export const servesHttps = (settings: Settings) =>
  settings.PUBLIC_URL?.startsWith('https:') ?? false;
