/** A small account with something of every kind, for tests of the backup. */
import { newProfile } from '@/domain/rows';

import { markResponse, postponePitch } from '../actions/pitches';
import { editProfile } from '../actions/profile';
import { editTrack } from '../actions/tracks';
import { saveSyncState } from '../syncState';
import { openDevice } from './device';

/** An empty account whose first pull is complete. */
export async function openPulledDevice(userId = 'producer') {
  const device = await openDevice({ profile: newProfile(userId, '2026-01-01T00:00:00.000Z') });
  await saveSyncState(device.db, 'lastSyncAt', device.clock.now.toISOString());
  return device;
}

/** Two tracks, one of them archived, and three pitches. */
export async function openFilledDevice() {
  const device = await openPulledDevice();
  const track = await device.addTrack('Canción de mar');
  const version = await device.addVersion(track, 'v1', 'https://example.org/1');
  const archived = await device.addTrack('Undertow');
  const label = await device.addLabel('Großstadt', { contactNote: 'Ask Mia\n"No MP3s" 🎧' });
  const pitch = await device.logPitch(version, label);
  const accepted = await device.logPitch(version, await device.addLabel('Deep Field'));
  await device.logPitch(await device.addVersion(archived, 'v1'), label);
  await device.write(postponePitch(pitch, '2027-02-01'));
  await device.write(markResponse(accepted, { status: 'accepted', note: 'Yes', onDate: null }));
  await device.write(editTrack(archived, { archived: true }));
  await device.write(editProfile({ defaultFollowUpDays: 21 }));
  return { device, track, version, label, pitch };
}
