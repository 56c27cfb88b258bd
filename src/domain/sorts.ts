/** The orders that each list can be put in. The first is its default. */
export const SORTS = {
  pitches: ['newest', 'oldest', 'lastReply', 'byLabel', 'byTrack'],
  tracks: ['newest', 'title', 'lastSent', 'mostPitched'],
  labels: ['name', 'lastSent', 'mostAnswering', 'fastest'],
} as const;

export type SortedList = keyof typeof SORTS;
export type SortOf<List extends SortedList> = (typeof SORTS)[List][number];
