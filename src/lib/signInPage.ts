/** Opens the backend's sign-in page with PKCE, and reads what comes back. */
import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync, randomUUID } from 'expo-crypto';
import { openAuthSessionAsync } from 'expo-web-browser';

import { phrase, Refusal } from '@/domain/phrase';

import { forgetSecret, keepSecret, readSecret } from './secrets';
import { redirectUri, serverUrl } from './serverUrl';

/** Stored, because the system may end the app while the browser is in front. */
const ATTEMPT = 'sign-in-attempt';

export interface SignInResult {
  code?: string;
  state?: string;
}

export const isSignInLink = (url: string) => url.startsWith(redirectUri());

export const resultIn = (url: string): SignInResult =>
  Object.fromEntries(new URL(url).searchParams);

/** Null when the user cancels. */
export async function openSignInPage(): Promise<SignInResult | null> {
  const state = randomUUID();
  const verifier = randomUUID() + randomUUID();
  await keepSecret(ATTEMPT, `${state} ${verifier}`);
  const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, verifier, {
    encoding: CryptoEncoding.BASE64,
  });
  const query = new URLSearchParams({
    redirect_uri: redirectUri(),
    state,
    code_challenge: digest.replace(/\+/g, '-').replace(/\//g, '_').replace(/=/g, ''),
  });
  const result = await openAuthSessionAsync(`${serverUrl()}/auth/sign-in?${query}`, redirectUri());
  return result.type === 'success' ? resultIn(result.url) : null;
}

/** The proof to exchange for a session, if the result answers this app's own attempt. */
export async function proofOf({ code, state }: SignInResult) {
  const [expectedState, codeVerifier] = (await readSecret(ATTEMPT))?.split(' ') ?? [];
  if (!code || !codeVerifier || state !== expectedState)
    throw new Refusal(phrase('This sign-in has expired. Try again.'));
  await forgetSecret(ATTEMPT);
  return { code, codeVerifier };
}
