/** Where the backend is, and where its sign-in page returns to. */
import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { createURL } from 'expo-linking';

import { APP_REDIRECT_URI } from '@/domain/session';

import { forgetSecret, keepSecret, readSecretNow } from './secrets';

const CHOSEN = 'server';

export const canChooseServer: boolean = true;

/** From API_URL. Empty in a build that was given none. */
export function defaultServer(): string {
  const configured: unknown = Constants.expoConfig?.extra?.apiUrl;
  return typeof configured === 'string' ? configured.replace(/\/+$/, '') : '';
}

export const serverUrl = () => readSecretNow(CHOSEN) ?? defaultServer();

/** The default is not stored, so that a later build can move it. */
export const chooseServer = (server: string) =>
  server === defaultServer() ? forgetSecret(CHOSEN) : keepSecret(CHOSEN, server);

/** Expo Go cannot own a scheme, so there it is the development server's address. */
export const redirectUri = () => (isRunningInExpoGo() ? createURL('signed-in') : APP_REDIRECT_URI);
