/** What a producer can do to tracks and versions. */
import type { TrackValues, VersionValues } from '@/domain/forms';
import { editRow, type Edits } from '@/domain/plan';
import {
  planNewTrack,
  planNewVersion,
  planTrackDelete,
  planVersionDelete,
  planVersionEdit,
} from '@/domain/tracks';

import type { Action } from '../localCopy';
import { existingRow } from './existing';
import { readPitchesOfTracks } from '../reads/pitches';
import { readVersions } from '../reads/tracks';

const idsOf = (rows: { id: string }[]) => rows.map(({ id }) => id);

export const addTrack =
  (values: TrackValues): Action =>
  ({ newId }) =>
    planNewTrack(newId(), values);

export const editTrack =
  (id: string, values: Edits<'tracks'>): Action =>
  async ({ db }) => ({ rows: editRow('tracks', await existingRow(db, 'tracks', id), values) });

export const deleteTrack =
  (id: string): Action =>
  async ({ db }) =>
    planTrackDelete(
      id,
      idsOf(await readVersions(db, [id])),
      idsOf(await readPitchesOfTracks(db, [id])),
    );

export const addVersion =
  (trackId: string, values: VersionValues): Action =>
  async ({ db, newId }) =>
    planNewVersion(
      await existingRow(db, 'tracks', trackId),
      await readVersions(db, [trackId]),
      newId(),
      values,
    );

export const editVersion =
  (id: string, values: Partial<VersionValues>): Action =>
  async ({ db }) => {
    const version = await existingRow(db, 'versions', id);
    return planVersionEdit(await existingRow(db, 'tracks', version.trackId), version, values);
  };

export const deleteVersion =
  (id: string): Action =>
  async ({ db }) => {
    const version = await existingRow(db, 'versions', id);
    const pitches = await readPitchesOfTracks(db, [version.trackId]);
    return planVersionDelete(version, pitches.filter(({ versionId }) => versionId === id).length);
  };
