/** Shows a sign-in page in a popup, which keeps the open screens, or else in this window. */
import { CodedError } from 'expo';
import type { AuthRequest } from 'expo-auth-session';

const ADDRESS_LEFT = 'left-for-sign-in';

/** On a phone, an installed app's popup opens in a browser that cannot answer it. */
const isInstalled = () =>
  matchMedia('(display-mode: standalone)').matches ||
  ('standalone' in navigator && navigator.standalone === true);

/** The page returns to `/signed-in`, where the app starts again. */
function leaveFor(url: string) {
  sessionStorage.setItem(ADDRESS_LEFT, location.pathname + location.search);
  location.assign(url);
  return { type: 'left' } as const;
}

export function takeAddressLeft() {
  const address = sessionStorage.getItem(ADDRESS_LEFT);
  sessionStorage.removeItem(ADDRESS_LEFT);
  return address;
}

export async function showInBrowser(request: AuthRequest, url: string) {
  if (isInstalled()) return leaveFor(url);
  return request.promptAsync({}, { url }).catch((error: unknown) => {
    if (error instanceof CodedError && error.code === 'ERR_WEB_BROWSER_BLOCKED')
      return leaveFor(url);
    throw error;
  });
}
