/** Invented catalogues that journeys start from. */
import { markResponse } from '@/db/actions/pitches';
import { plusDays } from '@/domain/days';

export const V1_LINK = 'https://soundcloud.com/kiro/night-drive/s-Aa11';
export const V2_LINK = 'https://www.dropbox.com/scl/fi/k2/night-drive.wav?rlkey=Bb22&dl=0';

export const respond = (device, id, status, onDate = null, note = null) =>
  device.write(markResponse(id, { status, onDate, note }));

/** Night Drive with v1 and a current v2, Low Tide with v1, and three labels. Nothing is pitched. */
export async function catalogue(device) {
  const night = await device.addTrack('Night Drive');
  const tide = await device.addTrack('Low Tide');
  return {
    night,
    tide,
    v1: await device.addVersion(night, 'v1', V1_LINK),
    v2: await device.addVersion(night, 'v2', V2_LINK),
    tideV1: await device.addVersion(tide, 'v1'),
    deep: await device.addLabel('Deep Field', { followUpDays: '10' }),
    fourth: await device.addLabel('Fourth Wall', {
      preferredMethod: 'web_form',
      submissionUrl: 'https://fourthwall.example.org/demos',
      contactNote: 'Use the form, never DM',
    }),
    salt: await device.addLabel('Salt Cellar', { favorite: true }),
  };
}

/** The catalogue, with Night Drive v1 sent to Deep Field on 18 December and now overdue. */
export async function onePitch(device) {
  const ids = await catalogue(device);
  return { ...ids, pitch: await device.logPitch(ids.v1, ids.deep, { sentDate: '2026-12-18' }) };
}

/** That pitch, one rejected by Fourth Wall, v2 pending at Deep Field and Low Tide at Salt Cellar. */
export async function fourPitches(device) {
  const ids = await onePitch(device);
  const rejected = await device.logPitch(ids.v1, ids.fourth, { sentDate: '2026-12-02' });
  await respond(device, rejected, 'rejected', '2026-12-14', 'Demasiado rápido');
  return {
    ...ids,
    rejected,
    second: await device.logPitch(ids.v2, ids.deep, { sentDate: '2027-01-04' }),
    tidePitch: await device.logPitch(ids.tideV1, ids.salt, {
      sentDate: '2026-12-30',
      note: '100% mixed',
    }),
  };
}

/** Overdue pitches to Label 10, Label 11 and so on, which Today lists in that order. */
export async function manyDue(device, count = 20) {
  const version = await device.addVersion(await device.addTrack('Night Drive'), 'v1');
  const ids = [];
  for (let n = 0; n < count; n++) {
    const label = await device.addLabel(`Label ${10 + n}`);
    ids.push(await device.logPitch(version, label, { sentDate: plusDays('2026-06-01', n) }));
  }
  return ids;
}
