/** The tiles of Quick log: recent sets and tracks, and whatever else is ticked. */
import { useState } from 'react';

import { RECENT_SETS, RECENT_TRACKS } from '@/db/reads/firstRows';
import type { RecentSet } from '@/db/reads/quickLog';
import type { TrackChoice } from '@/db/reads/tracks';
import { useWide } from '@/store/panes';

import { useTrackChoicesById } from './tracks';

/** With the sets, three rows, which leave room for the labels. Only ticked tracks make more. */
const TRACKS_ABOVE_LABELS = 4;

/** A tile keeps its place, until a ticked track needs the place of the last unticked one. */
function withTicked(placed: string[], ticked: string[], room: number) {
  const places = [...placed];
  for (const id of ticked.filter((each) => !placed.includes(each))) {
    const spare = places.map((each) => ticked.includes(each)).lastIndexOf(false);
    places[places.length < room || spare < 0 ? places.length : spare] = id;
  }
  return places;
}

export function useTrackTiles(recent: TrackChoice[], sets: RecentSet[], ticked: string[]) {
  // A sync or "Save and add another" must not move what is under the finger.
  const [placedSets] = useState(sets);
  const [placed, setPlaced] = useState<string[]>([]);
  const offered = useWide() ? RECENT_TRACKS : TRACKS_ABOVE_LABELS;
  const room = offered + RECENT_SETS - placedSets.length;
  const recentIds = recent.slice(0, offered).map(({ id }) => id);
  const filled = [...new Set([...placed, ...recentIds])].slice(0, Math.max(room, placed.length));
  const wanted = withTicked(filled, ticked, room);
  if (wanted.join() !== placed.join()) setPlaced(wanted);

  const known = [...recent, ...(useTrackChoicesById(wanted) ?? [])];
  return {
    hasMore: recent.length > offered,
    sets: placedSets,
    tracks: wanted
      .flatMap((id) => known.find((track) => track.id === id) ?? [])
      .filter(({ id, archived }) => !archived || ticked.includes(id)),
  };
}
