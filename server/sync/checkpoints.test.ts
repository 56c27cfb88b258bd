/** How a device learns that the server lacks what it once had. */
import { SYNC_HEADERS } from '@/domain/protocol';

import { aTrack, newTracks, signUp, upsert } from '../testing/client';
import { onBothEngines, standInsOn } from '../testing/engines';

const knowing = (...checkpoints) => ({ [SYNC_HEADERS.known]: checkpoints.join(',') });
const latestIn = ({ headers }) => headers[SYNC_HEADERS.latest];
const pushOne = async (user) => latestIn(await user.push(newTracks(1)));

/** Asks with a pull and with a push, which must agree. */
async function isLost(user, ...checkpoints) {
  const pull = await user.call('GET', '/sync', undefined, knowing(...checkpoints));
  const push = await user.call('POST', '/sync', { items: [] }, knowing(...checkpoints));
  expect([pull.status, push.status]).toEqual([200, 200]);
  expect(push.headers[SYNC_HEADERS.lost]).toBe(pull.headers[SYNC_HEADERS.lost]);
  return pull.headers[SYNC_HEADERS.lost] === 'true';
}

onBothEngines((newDatabase) => {
  const start = standInsOn(newDatabase);

  test('each commit that changes rows has a new checkpoint, and no other call has', async () => {
    const user = await signUp((await start()).url);
    const created = latestIn(await user.call('GET', '/sync'));
    expect(created).toMatch(/^[\w-]{20,40}$/);
    const items = [...newTracks(1), upsert({ ...aTrack(), bpm: 999 })];
    const pushed = await user.push(items);
    expect(pushed.status).toBe(422);
    expect(latestIn(pushed)).not.toBe(created);
    expect(latestIn(await user.push(items))).toBe(latestIn(pushed));
    expect(latestIn(await user.call('GET', '/sync'))).toBe(latestIn(pushed));
    expect(await isLost(user, created, latestIn(pushed))).toBe(false);
  });

  test('a restore loses the later checkpoints, however far other pushes move on', async () => {
    const server = await start();
    const user = await signUp(server.url);
    const before = await pushOne(user);
    const backup = await server.backUp();
    const after = await pushOne(user);
    await server.restore(backup);
    expect(await isLost(user, after)).toBe(true);
    await pushOne(user);
    const latest = await pushOne(user);
    expect(await isLost(user, latest, after)).toBe(true);
    expect(await isLost(user, before, latest)).toBe(false);

    const push = await user.call('POST', '/sync', { items: newTracks(1) }, knowing(after));
    expect(push.headers[SYNC_HEADERS.lost]).toBe('true');
    expect(await user.rows()).toHaveLength(4);
  });

  test("junk, another account's checkpoint and more than 20 count as lost", async () => {
    const { url } = await start();
    const [user, other] = [await signUp(url), await signUp(url)];
    const own = await pushOne(user);
    for (const junk of ["'; --", ',', `${'9'.repeat(40)}-a`, 'é', await pushOne(other)]) {
      expect([junk, await isLost(user, own, junk)]).toEqual([junk, true]);
    }
    expect(await isLost(user)).toBe(false);
    expect(await isLost(user, ...Array(20).fill(` ${own}`))).toBe(false);
    expect(await isLost(user, ...Array(21).fill(own))).toBe(true);
  });

  test('every checkpoint is found, from the first to the latest', async () => {
    const user = await signUp((await start()).url);
    const checkpoints = [latestIn(await user.call('GET', '/sync'))];
    while (checkpoints.length < 45) {
      checkpoints.push(await pushOne(user));
      expect(await isLost(user, checkpoints[0], ...checkpoints.slice(-19))).toBe(false);
    }
  });

  test('the log keeps the newest 10,000', async () => {
    const { url, db } = await start();
    const user = await signUp(url);
    const checkpoints = [await pushOne(user), await pushOne(user)];
    const jumpTo = (position) =>
      db
        .updateTable('accounts')
        .set({ checkpoint: `${position}-${'a'.repeat(22)}` })
        .execute();
    await jumpTo(9_999);
    const kept = await pushOne(user);
    expect(await isLost(user, ...checkpoints)).toBe(false);
    await jumpTo(10_099);
    await pushOne(user);
    expect(await isLost(user, checkpoints[1])).toBe(true);
    expect(await isLost(user, kept)).toBe(false);
  });

  test('the checkpoint of a page covers its rows while pushes come in', async () => {
    const user = await signUp((await start()).url);
    const calls = Array.from({ length: 30 }, () => [pushOne(user), user.call('GET', '/sync')]);
    const answers = await Promise.all(calls.map((pair) => Promise.all(pair)));
    // The account began with one row and one checkpoint, and each push adds one of each.
    for (const [, pull] of answers) {
      expect(parseInt(latestIn(pull), 10)).toBeGreaterThanOrEqual(pull.body.changes.length);
    }
  });

  test('an idle pull with the latest checkpoint reads only the session', async () => {
    const { url, db } = await start();
    const user = await signUp(url);
    const first = await user.call('GET', '/sync');
    await db.schema.dropTable('checkpoints').execute();
    await db.schema.dropTable('synced_rows').execute();
    const path = `/sync?since=${first.body.cursor}`;
    expect((await user.call('GET', path, undefined, knowing(latestIn(first)))).status).toBe(200);
  });
});
