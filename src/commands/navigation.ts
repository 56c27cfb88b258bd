/** The ways between screens. They `navigate` rather than `push`, so a double tap opens one once. */
import { router, type Href } from 'expo-router';

import { FIRST_ROWS } from '@/db/reads/firstRows';
import { dayOf } from '@/domain/days';

import { readAhead, readQuickLogAhead } from './reads';

export type LogStart = {
  trackId?: string;
  versionId?: string;
  /** Ticked at the start, with commas between them. */
  labelIds?: string;
  /** Starts with the switch on that closes the earlier pitch. */
  replaces?: 'yes';
};

export type ShowItem = (id: string, open?: (href: Href) => void) => void;

export const showPitch: ShowItem = (id, open = router.navigate) => {
  readAhead('pitch', [id]);
  open(`/pitch/${id}`);
};

export const showTrack: ShowItem = (id, open = router.navigate) => {
  readAhead('track', [id]);
  readAhead('pitches', [{ trackId: id, sort: 'byHolder' }, FIRST_ROWS]);
  readAhead('nextLabels', [id, dayOf(new Date())]);
  open(`/track/${id}`);
};

export const showLabel: ShowItem = (id, open = router.navigate) => {
  readAhead('labelDetail', [id]);
  readAhead('pitches', [{ labelId: id }, FIRST_ROWS]);
  open(`/label/${id}`);
};

export function showQuickLog(start: LogStart = {}) {
  readQuickLogAhead();
  if (start.trackId) readAhead('trackWork', [[start.trackId]]);
  if (start.labelIds) readAhead('labelChoicesById', [start.labelIds.split(',')]);
  router.navigate({ pathname: '/log', params: start });
}

/** Closes whatever lies over the tabs. */
export const showTab = (href: Href) => router.dismissTo(href);

/** A screen opened by its address has nothing behind it. */
export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));
