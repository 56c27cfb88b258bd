/** The server, or the way to it, fails in a way that outlasts a retry. */
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { Transform } from 'node:stream';

import { createApi } from '@/api/client';
import { markResponse } from '@/db/actions/pitches';
import { editProfile } from '@/db/actions/profile';
import { moveCopy } from '@/db/moveCopy';
import { saveSyncState } from '@/db/syncState';

import { addTracks, meet, withAccount } from './testing/account';
import { createSession } from '../../server/testing/accounts';

const account = withAccount();
let phone, laptop, pitch;

const accept = () => markResponse(pitch, { status: 'accepted', note: 'Yes', onDate: null });
const titlesOf = (tracks) => tracks.map(({ title }) => title).sort();

beforeEach(async () => {
  phone = await account.syncedPhone();
  const version = await phone.addVersion(await phone.addTrack('Low Tide'), 'v1');
  pitch = await phone.logPitch(version, await phone.addLabel('Deep Field'));
  await phone.sync();
  laptop = await account.syncedPhone();
});

describe('after the server is restored from a backup', () => {
  async function loseAcceptance() {
    const backup = await account.server.backUp();
    await phone.write(accept());
    await phone.sync();
    await account.server.restore(backup);
  }

  test('a device sends what the server lacks and no more, though another has pushed since', async () => {
    await loseAcceptance();
    await laptop.addTrack('Undertow');
    await laptop.sync();
    const push = jest.spyOn(phone.api, 'push');
    await meet(phone, laptop);
    expect(await laptop.stored('submissions', pitch)).toMatchObject({ status: 'accepted' });
    expect(titlesOf((await phone.contents()).tracks)).toEqual(['Low Tide', 'Undertow']);
    const sent = push.mock.calls.flatMap(([items]) => items.map(({ table }) => table));
    expect(sent.sort()).toEqual(['events', 'submissions']);
  });

  test('a device that pushes first still notices', async () => {
    await loseAcceptance();
    await phone.addTrack('Undertow');
    await meet(phone, laptop);
    expect(await laptop.stored('submissions', pitch)).toMatchObject({ status: 'accepted' });
  });

  test('a push that was acknowledged but never pulled back is sent again', async () => {
    const backup = await account.server.backUp();
    await phone.write(accept());
    account.server.fail(500, { on: 'GET /sync' });
    expect(await phone.sync()).toMatchObject({ state: 'offline', waiting: 0 });
    await account.server.restore(backup);
    await phone.sync();
    expect(await account.onServer('submissions')).toMatchObject([{ status: 'accepted' }]);
  });

  test('a copy counts as safe only once the server has it again', async () => {
    await loseAcceptance();
    account.server.fail(500, { on: 'POST /sync' });
    expect(await phone.loop.serverHasAll()).toBe(false);
    expect(await phone.loop.serverHasAll()).toBe(true);
    expect(await account.onServer('submissions')).toMatchObject([{ status: 'accepted' }]);
  });
});

test('after the server is lost, two copies move into a new account and merge', async () => {
  await phone.write(accept());
  await phone.write(editProfile({ defaultFollowUpDays: 21 }));
  await laptop.addTrack('Undertow');
  await account.server.wipe();
  expect(await phone.sync()).toMatchObject({ state: 'expired' });

  const session = await createSession(account.server.url);
  const moved = [];
  for (const from of [phone, laptop]) {
    moved.push(await account.syncedPhone({}, session));
    await moveCopy(from, moved.at(-1));
  }
  await meet(...moved);
  const { profile, tracks, submissions, events } = await moved[1].contents();
  expect(profile).toMatchObject([{ id: session.userId, defaultFollowUpDays: 21 }]);
  expect(titlesOf(tracks)).toEqual(['Low Tide', 'Undertow']);
  expect(submissions).toMatchObject([{ status: 'accepted', userId: session.userId }]);
  expect(events).toHaveLength(2);
});

test('what only a newer app can read is skipped and told, and an upgrade fetches it', async () => {
  const rewrite = (from, to) =>
    account.server.db
      .updateTable('synced_rows')
      .set(({ fn, val }) => ({
        json: fn('replace', ['json', val(from), val(to)]),
        table_name: fn('replace', ['table_name', val(from), val(to)]),
      }))
      .execute();
  await phone.write(accept());
  await phone.addLabel('Night Shift');
  await phone.addTrack('Undertow');
  await phone.sync();
  await rewrite('"status":"accepted', '"status":"signed');
  await rewrite('labels', 'gigs');
  expect(await laptop.sync()).toMatchObject({ state: 'idle', needsUpdate: true });
  expect(titlesOf((await laptop.contents()).tracks)).toEqual(['Low Tide', 'Undertow']);

  // An upgrade is a release whose schemas differ from the saved ones, and can read those rows.
  await laptop.loop.stop();
  await rewrite('"status":"signed', '"status":"accepted');
  await rewrite('gigs', 'labels');
  expect(await laptop.start()).toMatchObject({ needsUpdate: true });
  await laptop.loop.stop();
  await saveSyncState(laptop.db, 'schemas', 'older');
  expect(await laptop.start()).toMatchObject({ needsUpdate: false });
  expect(await laptop.contents()).toEqual(await phone.contents());
});

test.each([401, 403, 413])("sync resumes by itself after a proxy's own %i page", async (page) => {
  await phone.write(addTracks(3));
  account.server.fail({ page }, { times: Infinity });
  expect(await phone.sync()).toMatchObject({ state: 'offline', waiting: 3, failed: [] });
  account.server.heal();
  await phone.fireTimer();
  expect(phone.status()).toMatchObject({ state: 'idle', waiting: 0, failed: [] });
});

test("a proxy's 413 halves the batch", async () => {
  await phone.write(addTracks(8));
  const push = jest.spyOn(phone.api, 'push');
  account.server.fail({ page: 413 });
  expect(await phone.sync()).toMatchObject({ state: 'idle', waiting: 0 });
  expect(push.mock.calls.map(([items]) => items.length)).toEqual([8, 4, 4]);
});

/** A line to the server that stalls once a request has passed `bytes`, as a slow one times out. */
async function startNarrowLine(bytes) {
  const line = createServer((near) => {
    const far = connect(Number(new URL(account.server.url).port), '127.0.0.1');
    let passed = 0;
    const narrow = new Transform({
      transform: (chunk, _, done) => (passed += chunk.length) <= bytes && done(null, chunk),
    });
    far.on('data', () => (passed = 0));
    near.pipe(narrow).pipe(far).pipe(near);
    for (const end of [near, far]) end.on('error', () => {}).on('close', () => near.destroy());
    near.on('close', () => far.destroy());
  });
  await once(line.listen(0, '127.0.0.1'), 'listening');
  return line.unref();
}

test('batches shrink until they pass a line that is too slow for a full one', async () => {
  const line = await startNarrowLine(40_000);
  await phone.loop.stop();
  await phone.write(addTracks(500));
  const api = createApi(`http://127.0.0.1:${line.address().port}`, account.session.token, 500);
  expect(await phone.start(api)).toMatchObject({ state: 'offline', waiting: 500 });
  for (let retry = 0; retry < 20 && phone.status().waiting > 0; retry += 1) await phone.sync();
  expect(await account.onServer('tracks')).toHaveLength(501);
  line.close();
});

test('a deleted account is told apart from an ended session', async () => {
  await phone.api.deleteAccount();
  expect(await laptop.sync()).toMatchObject({ state: 'deleted' });
  expect(laptop.nextDelay()).toBeNull();
});
