/** The rules of tracks and their versions. */
import type { TrackValues, VersionValues } from './forms';
import { phrase, Refusal } from './phrase';
import { deleteRow, editRow, type Plan } from './plan';
import type { Track, Version } from './rows';

/** `versions` are newest first, which is the fallback when the current one is gone. */
export const currentVersionOf = <V extends { id: string }>(
  track: Pick<Track, 'currentVersionId'>,
  versions: V[],
): V | undefined => versions.find(({ id }) => id === track.currentVersionId) ?? versions[0];

/** One past the highest number in use: v2 after v1, v4 after "v3 master". */
export function nextVersionLabel(labels: string[]): string {
  const numbers = labels.map((label) => {
    const [, marked, bare] =
      /(?:^|[^\p{L}])v(?:ersi[oó]n|er)?\.? ?(\d{1,4})(?!\d)|^(\d{1,2})$/iu.exec(label) ?? [];
    return Number(marked ?? bare ?? 0);
  });
  return `v${(Math.max(0, ...numbers) || labels.length) + 1}`;
}

export const planNewTrack = (id: string, values: TrackValues): Plan => ({
  rows: [{ table: 'tracks', id, create: { ...values, currentVersionId: null, archived: false } }],
});

export function planNewVersion(
  track: Track,
  siblings: Version[],
  id: string,
  { makeCurrent, ...values }: VersionValues,
): Plan {
  // Naming the present one keeps a newer version from becoming the fallback.
  const currentVersionId = makeCurrent ? id : (currentVersionOf(track, siblings)?.id ?? id);
  return {
    rows: [
      { table: 'versions', id, create: { ...values, trackId: track.id } },
      ...editRow('tracks', track, { currentVersionId }),
    ],
  };
}

export const planVersionEdit = (
  track: Track,
  version: Version,
  { makeCurrent, ...values }: Partial<VersionValues>,
): Plan => ({
  rows: [
    ...editRow('versions', version, values),
    ...editRow('tracks', track, makeCurrent ? { currentVersionId: version.id } : {}),
  ],
});

export function planVersionDelete(version: Version, pitchCount: number): Plan {
  if (pitchCount > 0) throw new Refusal(phrase('This version was pitched, so it is kept.'));
  return { rows: [deleteRow('versions', version.id)] };
}

export const planTrackDelete = (id: string, versionIds: string[], pitchIds: string[]): Plan => ({
  rows: [
    deleteRow('tracks', id),
    ...versionIds.map((versionId) => deleteRow('versions', versionId)),
    ...pitchIds.map((pitchId) => deleteRow('submissions', pitchId)),
  ],
});
