/** Backups as strings, and a small account with something of every kind. */
import { checkBackup } from '@/domain/backupCheck';
import { newProfile } from '@/domain/rows';

import { markResponse, postponePitch } from '../actions/pitches';
import { editProfile } from '../actions/profile';
import { editTrack } from '../actions/tracks';
import { exportBackup } from '../backupExport';
import { restoreBackup } from '../backupRestore';
import { saveSyncState } from '../syncState';
import { openDevice } from './device';

/** A file of this text or these bytes. With `pieceBytes` it poses as a large one, in pieces that long. */
export function fileOf(content, pieceBytes = Infinity) {
  const bytes = Buffer.from(content);
  return {
    size: pieceBytes === Infinity ? bytes.length : Infinity,
    read: async (offset, length) => bytes.subarray(offset, offset + Math.min(length, pieceBytes)),
  };
}

export async function exportText(copy, options = {}) {
  let text = '';
  await exportBackup(copy, (piece) => void (text += piece), { now: new Date(), ...options });
  return text;
}

/** Answers how many rows were written. */
export const restoreText = async (copy, text, onProgress = undefined) =>
  restoreBackup(copy, await checkBackup(fileOf(text)), onProgress);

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
