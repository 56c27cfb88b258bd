/** Shows a sign-in page in the phone's browser. */
import { isRunningInExpoGo } from 'expo';
import type { AuthRequest, AuthSessionResult } from 'expo-auth-session';

/** `left` is for a browser whose own window has gone to the page. */
export const showInBrowser = (
  request: AuthRequest,
  url: string,
): Promise<AuthSessionResult | { type: 'left' }> =>
  request.promptAsync(
    {},
    {
      url,
      // To share Safari's cookies, iOS would ask for consent each time. The pages need none of them.
      preferEphemeralSession: true,
      // Android's proxy activity returns to the launcher's activity, which is Expo Go's own home.
      // Without it, only a tab that is listed in the recent apps outlives a visit to another app.
      ...(isRunningInExpoGo() && { useProxyActivity: false, showInRecents: true }),
    },
  );

/** The screen that a browser left for the page. A phone's screens stay beneath it. */
export const takeAddressLeft = (): string | null => null;
