/** Queries for tracks and versions. */
import { RECENT_SETS, RECENT_TRACKS } from '@/db/reads/firstRows';
import { useSorts } from '@/store/sorts';

import { useList, useRead } from './reads';

export const useTrackKinds = () => useRead('trackKinds', []);

export const useTracks = (search: string, archived: boolean) =>
  useList('tracks', { search, archived, sort: useSorts(({ tracks }) => tracks) });

export const useTrackChoices = (search: string, withArchived = false) =>
  useList(withArchived ? 'allTrackChoices' : 'trackChoices', search);

const FOUND_TRACKS = 8;

export const useRecentTracks = () => useRead('trackChoices', ['', RECENT_TRACKS + 1]);

export const useRecentSets = () => useRead('recentSets', [RECENT_SETS]);

export const useFoundTracks = (search: string) =>
  useRead('allTrackChoices', search ? [search, FOUND_TRACKS] : null, { keepPrevious: true });

export const useTrackChoicesById = (ids: string[]) =>
  useRead('trackChoicesById', ids.length > 0 ? [ids] : null, { keepPrevious: true });

export const useTrackDetail = (id: string) => useRead('track', [id]);

export const useTrackWork = (trackIds: string[]) =>
  useRead('trackWork', trackIds.length > 0 ? [trackIds] : null, { keepPrevious: true });

export const useVersionsWithLink = (url: string) => useRead('versionsWithLink', [url]);
