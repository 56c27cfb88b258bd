/** A phone and a laptop that share one pitch, sent on 1 December. */
import { readPitchDetail } from '@/db/reads/pitchDetail';

export const reply = (status, onDate = null, note = null) => ({ status, note, onDate });

export async function seed(device) {
  const track = await device.addTrack('Low Tide');
  const version = await device.addVersion(track, 'v1', 'https://example.org/1');
  const label = await device.addLabel('Deep Field');
  return {
    track,
    version,
    label,
    id: await device.logPitch(version, label, { sentDate: '2026-12-01' }),
  };
}

export async function twoDevices(account) {
  const phone = await account.syncedPhone();
  const ids = await seed(phone);
  await phone.sync();
  const laptop = await account.syncedPhone();
  // It doubles, since each sync puts the stamps back to the server's time.
  let pause = 30_000;
  function later(device, action) {
    pause *= 2;
    for (const { clock } of [phone, laptop]) clock.now = new Date(clock.now.getTime() + pause);
    return device.write(action);
  }
  return { phone, laptop, later, ...ids };
}

/** The reply dates, as the row and as the history tell them. */
export async function told({ db }, id) {
  const { pitch, history } = await readPitchDetail(db, id);
  const responses = history.filter(({ kind }) => kind === 'response');
  return {
    respondedAt: pitch.respondedAt,
    replies: responses.map(({ status, day }) => `${status} ${day}`),
  };
}
