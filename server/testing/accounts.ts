/** Signs in through the real pages. Uses only Node's own modules, so any test runner can load it. */
import { createHash, randomBytes } from 'node:crypto';

import { openPage } from './browser';
import { callApi } from './http';
import type { Session } from '../../src/domain/session';

export interface TestAccount {
  name: string;
  password: string;
  /** Presses "Create account" instead of "Sign in". */
  create?: boolean;
}

export const newAccount = (): TestAccount => ({
  name: `producer-${randomBytes(6).toString('hex')}`,
  password: 'four on the floor',
  create: true,
});

/** A sign-in link as the app makes it. `query` replaces its parts. */
export function newSignInLink(
  baseUrl: string,
  query: Record<string, string> = {},
  path = '/auth/sign-in',
) {
  const codeVerifier = randomBytes(32).toString('base64url');
  const parts = new URLSearchParams({
    redirect_uri: 'pitchtracker://signed-in',
    state: randomBytes(8).toString('hex'),
    code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
    ...query,
  });
  return { url: `${baseUrl}${path}?${parts}`, codeVerifier };
}

/** Fills in the pages at `signInUrl`, and answers where they redirect to. */
export async function completeSignInPage(
  signInUrl: string,
  { name, password, create }: TestAccount,
): Promise<string> {
  const form = await openPage(signInUrl);
  let page = await form.press(create ? 'Create account' : 'Sign in', { name, password });
  if (page.recoveryCode) page = await page.press('Continue');
  if (page.headers.location) return page.headers.location;
  throw new Error(`Sign-in failed (${page.status}). ${page.problems.join(' ')}`);
}

export function exchangeCode(baseUrl: string, redirectUrl: string, codeVerifier: string) {
  const code = /[?&]code=([^&]*)/.exec(redirectUrl)?.[1];
  return callApi('POST', `${baseUrl}/auth/session`, undefined, { code, codeVerifier });
}

export async function createSession(baseUrl: string, account = newAccount()): Promise<Session> {
  const { url, codeVerifier } = newSignInLink(baseUrl);
  const answer = await exchangeCode(baseUrl, await completeSignInPage(url, account), codeVerifier);
  if (answer.status !== 200) throw new Error(`No session (${answer.status}). ${answer.text}`);
  return answer.body;
}
