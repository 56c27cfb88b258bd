/** Sees each link before the router does: a sign-in's result, a share, or a text for Quick log. */
import { clearInitialURL, getLinkingURL } from 'expo-linking';
import type { NativeIntent } from 'expo-router';

import { finishSignIn } from '@/account/signIn';
import { takeFromShareSheet } from '@/lib/shareSheet';
import { isSignInLink, resultIn } from '@/lib/signInPage';
import { receiveText } from '@/store/sharedTexts';

/** How expo-sharing says that the share sheet has left something. */
const SHARE_LINK = /^pitchtracker:\/\/expo-sharing/;
const LOG_LINK = /^(?:pitchtracker:\/{2,3}|exps?:\/\/[^/]+\/--\/)log\/?\?/;

/** The router would decode the text twice, and cut a link in it at its first "&". */
const textIn = (link: string) =>
  LOG_LINK.test(link) ? new URL(link).searchParams.get('text') : null;

/** Answers whether there was any. */
function receiveShared(link: string, startsApp: boolean) {
  // A share that wakes an ended Android app comes with no link.
  const fromSheet = startsApp || SHARE_LINK.test(link) ? takeFromShareSheet() : '';
  const fromLink = textIn(link) ?? '';
  receiveText(fromSheet);
  receiveText(fromLink);
  // Android would give this link to the next start too, for as long as its process lives.
  if (fromLink) clearInitialURL();
  return !!(fromSheet || fromLink);
}

function firstPath(path: string) {
  // Android restarts an ended app as it was first launched, and React Native drops the new link.
  const latest = getLinkingURL();
  const link = latest && (isSignInLink(latest) || textIn(latest)) ? latest : path;
  const isShared = receiveShared(link, true);
  if (isSignInLink(link)) return link;
  if (isShared) return '/log';
  return SHARE_LINK.test(link) ? '/' : link;
}

export const redirectSystemPath: NativeIntent['redirectSystemPath'] = ({ path, initial }) => {
  if (initial) return firstPath(path);
  // Following these as routes would close or cover the open screens, and any form on them.
  if (isSignInLink(path)) {
    void finishSignIn(resultIn(path));
    return null;
  }
  return receiveShared(path, false) || SHARE_LINK.test(path) ? null : path;
};
