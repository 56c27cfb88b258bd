/** Sees each link before the router does. Android delivers the sign-in result as one. */
import { getLinkingURL } from 'expo-linking';
import type { NativeIntent } from 'expo-router';

import { finishSignIn } from '@/account/signIn';
import { isSignInLink, resultIn } from '@/lib/signInPage';

export const redirectSystemPath: NativeIntent['redirectSystemPath'] = ({ path, initial }) => {
  if (initial) {
    // Android restarts an ended app as it was first launched, and React Native drops the link.
    const latest = getLinkingURL();
    return latest && isSignInLink(latest) ? latest : path;
  }
  if (!isSignInLink(path)) return path;
  // Going to `/signed-in` and on to Today would close the open screens, and any form on them.
  void finishSignIn(resultIn(path));
  return null;
};
