/** Where the backend is, and where its sign-in page returns to. */
import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { createURL } from 'expo-linking';

import { APP_REDIRECT_URI } from '@/domain/session';

export function serverUrl(): string {
  const configured: unknown = Constants.expoConfig?.extra?.apiUrl;
  if (typeof configured !== 'string' || !configured)
    throw new Error('This build has no backend. Set API_URL and build it again.');
  return configured.replace(/\/+$/, '');
}

/** Expo Go cannot own a scheme, so there it is the development server's address. */
export const redirectUri = () => (isRunningInExpoGo() ? createURL('signed-in') : APP_REDIRECT_URI);
