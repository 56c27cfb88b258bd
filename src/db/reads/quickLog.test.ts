import { readLabelChoices } from './labels';
import { readLinkedVersions, readRecentSets } from './quickLog';
import { editTrack } from '../actions/tracks';
import { openDevice } from '../testing/device';

const LINK = 'https://soundcloud.com/kiro/sets/ep/s-Zq41';
let device, tracks, versions;

beforeEach(async () => {
  device = await openDevice();
  [tracks, versions] = [[], []];
  for (const title of ['A', 'B', 'C']) {
    tracks.push(await device.addTrack(title));
    versions.push(await device.addVersion(tracks.at(-1), 'v1'));
  }
});

async function send(versionIds, sentDate, playlistUrl = null) {
  const label = await device.addLabel(`Label ${device.clock.now.getTime()}`);
  for (const id of versionIds) await device.logPitch(id, label, { sentDate, playlistUrl });
  return label;
}

const setsRead = async () =>
  (await readRecentSets(device.db, 5)).map((set) => [
    set.tracks.map(({ title }) => title).join(''),
    set.sentDate,
    set.playlist?.url,
  ]);

test('a set is offered once, with its last day and last link, unless a track is archived', async () => {
  const [a, b, c] = versions;
  await send([b, a], '2026-11-01', LINK);
  await send([a, b], '2026-12-01');
  await send([a, b, c], '2026-10-01');
  await send([c, await device.addVersion(tracks[2], 'v2')], '2026-12-20');
  const pair = ['AB', '2026-12-01', LINK];
  expect(await setsRead()).toEqual([pair, ['ABC', '2026-10-01', undefined]]);
  await device.write(editTrack(tracks[2], { archived: true }));
  expect(await setsRead()).toEqual([pair]);
});

test('a link that only part of a send had is not the set’s', async () => {
  const label = await send(versions.slice(0, 2), '2026-12-01', LINK);
  await device.logPitch(versions[2], label, { sentDate: '2026-12-01' });
  expect(await setsRead()).toEqual([['ABC', '2026-12-01', undefined]]);
});

test('a playlist link stands for its latest send', async () => {
  await send(versions.slice(0, 2), '2026-12-01', LINK);
  await send(versions, '2026-11-01', LINK);
  expect(await readLinkedVersions(device.db, `${LINK}?si=7`)).toEqual({
    versions: { [tracks[0]]: versions[0], [tracks[1]]: versions[1] },
    isPlaylist: true,
  });
  expect(await readLinkedVersions(device.db, `${LINK}7`)).toBeNull();
});

test('of versions that share a link, it stands for the current one', async () => {
  const current = await device.addVersion(tracks[0], 'v2', LINK);
  await device.addVersion(tracks[0], 'v3', LINK, false);
  expect((await readLinkedVersions(device.db, LINK)).versions).toEqual({ [tracks[0]]: current });
});

test('a label’s last method is that of its latest sent date, whatever was entered later', async () => {
  const label = await device.addLabel('Deep Field');
  await device.logPitch(versions[0], label, { method: 'web_form', sentDate: '2026-12-01' });
  await device.logPitch(versions[1], label, { method: 'in_person', sentDate: '2026-03-01' });
  expect(await readLabelChoices(device.db)).toMatchObject([{ lastMethod: 'web_form' }]);
});
