/** The ways between screens. */
import { router } from 'expo-router';

import { noteScreenInFront } from './reads';

export type LogStart = {
  trackId?: string;
  versionId?: string;
  labelId?: string;
};

// `navigate` rather than `push`, so that a double tap opens a screen once.
export const showPitch = (id: string) => router.navigate(`/pitch/${id}`);
export const showTrack = (id: string) => router.navigate(`/track/${id}`);
export const showLabel = (id: string) => router.navigate(`/label/${id}`);
export const showQuickLog = (start: LogStart = {}) => {
  noteScreenInFront();
  router.navigate({ pathname: '/log', params: { ...start } });
};

/** A screen opened by its address has nothing behind it. */
export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));
