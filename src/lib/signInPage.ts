/** Opens the backend's sign-in page with PKCE, and reads what comes back. */
import { AuthRequest } from 'expo-auth-session';

import { forgetSecret, keepSecret, readSecret } from './secrets';
import { redirectUri, serverUrl } from './serverUrl';
import { showInBrowser } from './signInBrowser';

/** It is stored, since the app may be ended behind the browser, or leave its window for the page. */
const ATTEMPT = 'sign-in-attempt';

export interface SignInResult {
  /** The page's Cancel link returns without one. */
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

/** Null when the user closes the page, and `left` when the result will come to a later start. */
export async function openSignInPage({
  path = '/auth/sign-in',
  loginHint,
}: PageOptions = {}): Promise<SignInResult | 'left' | null> {
  const server = serverUrl();
  const request = new AuthRequest({
    clientId: 'app',
    redirectUri: redirectUri(),
    extraParams: loginHint ? { login_hint: loginHint } : {},
  });
  const url = await request.makeAuthUrlAsync({ authorizationEndpoint: `${server}${path}` });
  await keepSecret(ATTEMPT, [request.state, request.codeVerifier, server, path].join(' '));
  const result = await showInBrowser(request, url);
  if (result.type === 'left') return 'left';
  // `takeAttempt` checks the state, as it must for a result that comes as a link after a restart.
  return 'params' in result ? result.params : null;
}

/** The attempt of this app that a result answers, if any. Each is answered once. */
export async function takeAttempt({ state }: SignInResult) {
  const [expectedState, codeVerifier, server, path] = (await readSecret(ATTEMPT))?.split(' ') ?? [];
  if (!codeVerifier || !server || !path || state !== expectedState) return null;
  await forgetSecret(ATTEMPT);
  return { codeVerifier, server, path };
}

export type Attempt = NonNullable<Awaited<ReturnType<typeof takeAttempt>>>;
