/** What a pull sends, and that its pages skip nothing. */
import { stampEdit } from '@/domain/edits';
import { PAGE_LIMITS } from '@/domain/protocol';

import { createSession, newAccount } from '../testing/accounts';
import { aPitch, aTrack, minute, newTracks, signUp, upsert } from '../testing/client';
import { onBothEngines, standInsOn } from '../testing/engines';

const idsOf = (items) => items.map(({ rowId }) => rowId);

onBothEngines((newDatabase) => {
  const start = standInsOn(newDatabase);

  test('the profile is a synced row, and a new session gets it as it is now', async () => {
    const { url } = await start();
    const account = newAccount();
    const user = await signUp(url, account);
    expect((await user.pull()).changes).toEqual([{ table: 'profile', row: user.profile }]);
    const at = '2999-01-01T00:00:00.000Z';
    const edited = stampEdit('profile', user.profile, { defaultFollowUpDays: 10 }, at);
    await user.push([upsert(edited, 'profile')]);
    expect((await createSession(url, { ...account, create: false })).profile).toEqual(edited);
  });

  test("follows the server's stamps, whatever any clock says", async () => {
    let time = Date.parse(minute(100));
    const user = await signUp((await start({ now: () => time })).url);
    const { cursor } = await user.pull();
    time -= 60_000;
    const track = aTrack();
    await user.push([upsert(track), upsert(aPitch({ id: track.id }), 'submissions')]);
    const page = await user.pull(cursor);
    expect(page.changes.map(({ table }) => table)).toEqual(['tracks', 'submissions']);
    expect(Date.parse(page.cursor)).toBe(Date.parse(cursor) + 2);
  });

  test('pages by rows, also when all arrived in one millisecond', async () => {
    const env = { MAX_PUSH_ITEMS: '2500' };
    const user = await signUp((await start({ env, now: () => 1e12 })).url);
    const items = newTracks(2500);
    await user.push(items);
    const first = await user.pull();
    expect([first.changes.length, first.hasMore]).toEqual([PAGE_LIMITS.rows, true]);
    expect((await user.rows()).map(({ id }) => id)).toEqual(idsOf(items));
  });

  test('pages by bytes', async () => {
    const user = await signUp((await start()).url);
    const items = newTracks(400, { notes: '夜'.repeat(2000) });
    await user.push(items);
    const { text, body } = await user.call('GET', '/sync');
    expect(body.hasMore).toBe(true);
    expect(Buffer.byteLength(text)).toBeLessThan(PAGE_LIMITS.bytes * 1.05);
    expect((await user.rows()).map(({ id }) => id)).toEqual(idsOf(items));
  });

  test('pages by the limit that a client asks for', async () => {
    const user = await signUp((await start()).url);
    await user.push(newTracks(2));
    const { body } = await user.call('GET', '/sync?limit=2');
    expect([body.changes.length, body.hasMore]).toEqual([2, true]);
    const last = await user.call('GET', `/sync?limit=1&since=${body.cursor}`);
    expect([last.body.changes.length, last.body.hasMore]).toEqual([1, false]);
    for (const limit of ['0', '1001', '1.5', 'many']) {
      expect((await user.call('GET', `/sync?limit=${limit}`)).status).toBe(400);
    }
  });

  test('a row that is larger than a page gets one to itself', async () => {
    const { url, db } = await start();
    const user = await signUp(url);
    const items = newTracks(3);
    await user.push(items);
    const json = JSON.stringify({ ...items[1].payload, extra: 'a'.repeat(PAGE_LIMITS.bytes) });
    await db
      .updateTable('synced_rows')
      .set({ json })
      .where('row_id', '=', items[1].rowId)
      .execute();
    expect((await user.rows()).map(({ id }) => id)).toEqual(idsOf(items));
  });

  test("answers carry the server's time", async () => {
    const user = await signUp((await start({ now: () => Date.UTC(2031, 4, 6) })).url);
    for (const { headers } of [await user.call('GET', '/sync'), await user.push([])]) {
      expect(headers['sync-time']).toBe(String(Date.UTC(2031, 4, 6)));
    }
  });

  test('sends a row again when it changes between pages', async () => {
    const user = await signUp((await start()).url);
    const items = newTracks(1000);
    await user.push(items);
    const { cursor } = await user.pull();
    await user.push([upsert(stampEdit('tracks', items[0].payload, { bpm: 122 }, minute(1)))]);
    expect(await user.pull(cursor)).toMatchObject({
      changes: [{ row: { id: items[999].rowId } }, { row: { id: items[0].rowId, bpm: 122 } }],
      hasMore: false,
    });
  });

  test('is compressed for a client that asks, and never cached', async () => {
    const { url } = await start();
    const user = await signUp(url);
    await user.push(newTracks(50));
    const headers = { authorization: `Bearer ${user.token}`, 'accept-encoding': 'gzip' };
    const answer = await fetch(`${url}/sync`, { headers });
    expect(answer.headers.get('content-encoding')).toBe('gzip');
    expect(answer.headers.get('cache-control')).toBe('no-store');
    expect((await answer.json()).changes).toHaveLength(51);
  });

  test('takes a timestamp in any zone, and 400 for anything else', async () => {
    const user = await signUp((await start()).url);
    expect((await user.pull('2999-01-01T02:00:00+02:00')).cursor).toBe('2999-01-01T00:00:00.000Z');
    expect(await user.call('GET', '/sync?since=yesterday')).toMatchObject({
      status: 400,
      body: { message: expect.stringContaining('since') },
    });
  });
});
