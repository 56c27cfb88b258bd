/** Opens the backend's sign-in page with PKCE, and reads what comes back. */
import { AuthRequest } from 'expo-auth-session';

import { phrase, Refusal } from '@/domain/phrase';

import { forgetSecret, keepSecret, readSecret } from './secrets';
import { redirectUri, serverUrl } from './serverUrl';

/** The request's state and verifier are stored, since the system may end the app behind the browser. */
const ATTEMPT = 'sign-in-attempt';

export interface SignInResult {
  code?: string;
  state?: string;
}

export const isSignInLink = (url: string) => url.startsWith(redirectUri());

export const resultIn = (url: string): SignInResult =>
  Object.fromEntries(new URL(url).searchParams);

interface PageOptions {
  /** Another of the backend's pages that ends in a sign-in. */
  path?: string;
  /** The name to fill in. */
  loginHint?: string;
}

/** Null when the user cancels. */
export async function openSignInPage({
  path = '/auth/sign-in',
  loginHint,
}: PageOptions = {}): Promise<SignInResult | null> {
  const page = { authorizationEndpoint: `${serverUrl()}${path}` };
  const request = new AuthRequest({
    clientId: 'app',
    redirectUri: redirectUri(),
    extraParams: loginHint ? { login_hint: loginHint } : {},
  });
  await request.makeAuthUrlAsync(page);
  await keepSecret(ATTEMPT, `${request.state} ${request.codeVerifier}`);
  const result = await request.promptAsync(page);
  // `proofOf` checks the state, as it must for a result that comes as a link after a restart.
  return 'params' in result ? result.params : null;
}

/** The proof to exchange for a session, if the result answers this app's own attempt. */
export async function proofOf({ code, state }: SignInResult) {
  const [expectedState, codeVerifier] = (await readSecret(ATTEMPT))?.split(' ') ?? [];
  if (!code || !codeVerifier || state !== expectedState)
    throw new Refusal(phrase('This sign-in has expired. Try again.'));
  await forgetSecret(ATTEMPT);
  return { code, codeVerifier };
}
