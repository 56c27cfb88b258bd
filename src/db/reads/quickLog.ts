/** What Quick log offers from earlier work: sets of tracks, and the versions behind a link. */
import { sql, type SqlBool } from 'kysely';

import { linkKey } from '@/domain/links/services';
import { recentSets, type SentVersions } from '@/domain/trackSets';

import { listOf } from '../storedRows';
import type { Db } from '../tables';
import { isVisible, pitchIsShown, shownPitches } from './visibility';

/** Sets are looked for among this many of the latest pitches, so a long history costs nothing. */
const LATEST_PITCHES = 300;

/** Newest first. A send has a playlist link only if all of its pitches have the same one. */
async function readSends(pitches: ReturnType<typeof shownPitches>, limit: number) {
  const sends = await pitches
    .select([
      'sentDate',
      sql<string>`json_group_object(trackId, versionId order by createdAt, id)`.as('versions'),
      sql<string | null>`iif(count(linkKey) = count(*) and min(linkKey) = max(linkKey),
        max(playlistUrl), null)`.as('playlistUrl'),
    ])
    .groupBy(['sentDate', 'labelId'])
    .orderBy('sentDate', 'desc')
    .orderBy(sql`max(createdAt)`, 'desc')
    .limit(limit)
    .execute();
  return sends.map((send) => ({ ...send, versions: JSON.parse(send.versions) as SentVersions }));
}

/** The sets that were sent last, but for those with an archived track. */
export async function readRecentSets(db: Db, limit: number) {
  const isRecent = sql<SqlBool>`sentDate >= coalesce((select sentDate from submissions
    where ${pitchIsShown} order by sentDate desc limit 1 offset ${LATEST_PITCHES}), '')`;
  const ofSeveralTracks = shownPitches(db)
    .where(isRecent)
    .having(sql<SqlBool>`count(distinct trackId) > 1`);
  const sets = recentSets(await readSends(ofSeveralTracks, LATEST_PITCHES));
  const tracks = await db
    .selectFrom('tracks')
    .select(['id', 'title', 'archived'])
    .where('id', 'in', listOf(sets.flatMap(({ trackIds }) => trackIds)))
    .execute();
  return sets
    .map((set) => ({
      ...set,
      tracks: set.trackIds.flatMap((id) => tracks.find((track) => track.id === id) ?? []),
    }))
    .filter((set) => !set.tracks.some(({ archived }) => archived))
    .slice(0, limit);
}

export type RecentSet = Awaited<ReturnType<typeof readRecentSets>>[number];

/** The versions last sent with this playlist link, else those whose own link it is, else null. */
export async function readLinkedVersions(db: Db, url: string) {
  const key = linkKey(url);
  const [send] = await readSends(shownPitches(db).where('linkKey', '=', key), 1);
  if (send) return { versions: send.versions, isPlaylist: true };
  const owners = await db
    .selectFrom('versions')
    .innerJoin('tracks', 'tracks.id', 'versions.trackId')
    .select(['trackId', 'versions.id'])
    .where('linkKey', '=', key)
    .where(isVisible('versions'))
    // Where a track's versions share the link, the last one here wins: the current, else the newest.
    .orderBy(sql`versions.id is tracks.currentVersionId`)
    .orderBy('versions.createdAt')
    .execute();
  if (owners.length === 0) return null;
  const versions: SentVersions = Object.fromEntries(owners.map(({ trackId, id }) => [trackId, id]));
  return { versions, isPlaylist: false };
}
