/** The ways between screens. They `navigate` rather than `push`, so a double tap opens one once. */
import { router } from 'expo-router';

export type LogStart = {
  trackId?: string;
  versionId?: string;
  labelId?: string;
  /** Starts with the switch on that closes the earlier pitch. */
  replaces?: 'yes';
  /** A link or share text, as if it were pasted. */
  text?: string;
};

export const showPitch = (id: string) => router.navigate(`/pitch/${id}`);
export const showTrack = (id: string) => router.navigate(`/track/${id}`);
export const showLabel = (id: string) => router.navigate(`/label/${id}`);

export const showQuickLog = (start: LogStart = {}) =>
  router.navigate({ pathname: '/log', params: start });

/** A screen opened by its address has nothing behind it. */
export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));
