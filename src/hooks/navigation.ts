/** The ways between screens. */
import { router, type Href } from 'expo-router';

import { readLabelAhead, readLabelChoicesAhead } from './labels';
import { readPitchAhead, readPitchesAhead } from './pitches';
import { noteScreenInFront } from './reads';
import { readRecentTracksAhead, readTrackAhead } from './tracks';
import { waitForReads } from './waitForReads';

export type LogStart = {
  trackId?: string;
  versionId?: string;
  labelId?: string;
};

async function open(href: Href, ...reads: Promise<void>[]) {
  await waitForReads(...reads);
  // Not `push`, so that a double tap opens a screen once.
  router.navigate(href);
}

export const showPitch = (id: string) => open(`/pitch/${id}`, readPitchAhead(id));
export const showTrack = (id: string) => open(`/track/${id}`, readTrackAhead(id));
export const showLabel = (id: string) =>
  open(`/label/${id}`, readLabelAhead(id), readPitchesAhead({ labelId: id }));

export function showQuickLog(start: LogStart = {}) {
  noteScreenInFront();
  return open(
    { pathname: '/log', params: start },
    readRecentTracksAhead(),
    readLabelChoicesAhead(),
  );
}

/** A screen opened by its address has nothing behind it. */
export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));
