/** A local copy with a clock that tests can move, and short ways to fill it. */
import { randomUUID } from 'node:crypto';

import { dayOf, plusDays } from '@/domain/days';
import { labelForm, trackForm, versionForm } from '@/domain/forms';
import { newProfile } from '@/domain/rows';

import { addLabel } from '../actions/labels';
import { logPitches } from '../actions/logPitches';
import { addTrack, addVersion } from '../actions/tracks';
import { ensureProfile, mergeIncoming } from '../incoming';
import { openLocalCopy } from '../localCopy';
import { openNodeFile } from './nodeFile';

export async function openDevice({
  file = openNodeFile(),
  profile = newProfile('producer', '2026-01-01T00:00:00.000Z'),
  now = new Date(2027, 0, 6, 12),
  newId = randomUUID,
} = {}) {
  const clock = { now };
  const copy = await openLocalCopy({ file, userId: profile.userId, clock: () => clock.now, newId });
  const receive = (rows) => copy.transact((transaction) => mergeIncoming(transaction, rows));
  await copy.transact((transaction) => ensureProfile(transaction, profile));

  const write = (action) => {
    clock.now = new Date(clock.now.getTime() + 1);
    return copy.write(action);
  };
  const create = async (table, action) =>
    (await write(action)).find((row) => row.table === table).id;

  return {
    ...copy,
    clock,
    write,
    receive,
    addTrack: (title) =>
      create(
        'tracks',
        addTrack(trackForm.parse({ title, genre: '', bpm: '', musicalKey: '', notes: '' })),
      ),
    addVersion: (trackId, label, demoUrl = '', makeCurrent = true) =>
      create(
        'versions',
        addVersion(trackId, versionForm.parse({ label, demoUrl, notes: '', makeCurrent })),
      ),
    addLabel: (name, values = {}) =>
      create(
        'labels',
        addLabel(
          labelForm.parse({
            name,
            preferredMethod: null,
            contactNote: '',
            submissionUrl: '',
            followUpDays: '',
            favorite: false,
            ...values,
          }),
        ),
      ),
    logPitch: (
      versionId,
      labelId,
      { sentDate = dayOf(clock.now), method = 'email', ...rest } = {},
    ) =>
      create(
        'submissions',
        logPitches({
          versionIds: [versionId],
          labels: [{ labelId, name: '', method, followUpDate: plusDays(sentDate, 7) }],
          sentDate,
          note: null,
          outcome: null,
          ...rest,
        }),
      ),
  };
}
