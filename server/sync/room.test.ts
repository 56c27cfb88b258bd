/** The limits on an account's bytes, and on the bytes that one request reads. */
import { stampEdit } from '@/domain/edits';

import { aTrack, minute, newTracks, signUp, upsert } from '../testing/client';
import { onBothEngines, standInsOn } from '../testing/engines';

const LIMIT = 20_000;
const reason = 'An account holds at most 20,000 bytes.';
const edit = (track, fields, at = 1) => upsert(stampEdit('tracks', track, fields, minute(at)));

onBothEngines((newDatabase) => {
  const start = standInsOn(newDatabase);

  /** An account with one track, and `room` bytes left. */
  async function accountWith(room) {
    const { url, db } = await start({ env: { MAX_ACCOUNT_BYTES: String(LIMIT) } });
    const user = await signUp(url);
    const track = aTrack({ notes: 'Too loud', bpm: 120 });
    await user.push([upsert(track)]);
    await db
      .updateTable('accounts')
      .set({ byte_count: LIMIT - room })
      .execute();
    return { user, track, refusals: async (...items) => (await user.push(items)).body.rejected };
  }

  test('the count follows the stored text through additions, edits and deletes', async () => {
    const { url, db } = await start();
    const user = await signUp(url);
    const [first, second] = [aTrack({ notes: '夜'.repeat(500) }), aTrack()];
    await user.push([upsert(first), upsert(second), edit(second, { notes: '🎧' })]);
    await user.push([edit(first, { notes: null }), edit(second, { deleted: true }, 2)]);
    const rows = await db.selectFrom('synced_rows').select('json').execute();
    expect(await db.selectFrom('accounts').select(['row_count', 'byte_count']).execute()).toEqual([
      { row_count: 3, byte_count: Buffer.byteLength(rows.map(({ json }) => json).join('')) },
    ]);
  });

  test('a row that does not fit is refused alone', async () => {
    const { user, track, refusals } = await accountWith(1500);
    const long = { notes: 'a'.repeat(2000) };
    expect(await refusals(...newTracks(1, long), ...newTracks(1), edit(track, long))).toEqual([
      { index: 0, message: reason },
      { index: 2, message: reason },
    ]);
    expect(await user.rows()).toMatchObject([{ notes: 'Too loud' }, { notes: null }]);
  });

  test('far over the limit, deletes and edits that do not grow still pass', async () => {
    const { user, track, refusals } = await accountWith(-LIMIT);
    expect(await refusals(edit(track, { bpm: 122 }), edit(track, { notes: 'Loud' }))).toEqual([]);
    expect(await refusals(edit(track, { genre: 'Dub' }))).toEqual([{ index: 0, message: reason }]);
    expect(await refusals(edit(track, { deleted: true }))).toEqual([]);
    expect(await user.rows()).toMatchObject([{ bpm: 122, notes: 'Loud', deleted: true }]);
  });

  test('a delete can bring unsent text into a full account, but not without end', async () => {
    const { track, refusals } = await accountWith(0);
    const deleted = { notes: 'a'.repeat(1000), deleted: true };
    expect(await refusals(edit(track, deleted), ...newTracks(1, deleted))).toEqual([
      { index: 1, message: reason },
    ]);
  });

  test('an account of very large rows pulls whole, and splits a push over too many', async () => {
    const { url, db } = await start();
    const user = await signUp(url);
    const items = newTracks(1200);
    await user.push(items.slice(0, 600));
    await user.push(items.slice(600));
    const large = items.slice(0, 140);
    for (const { rowId, payload } of large) {
      const json = JSON.stringify({ ...payload, extra: 'a'.repeat(250_000) });
      await db.updateTable('synced_rows').set({ json }).where('row_id', '=', rowId).execute();
    }
    await db.updateTable('accounts').set({ byte_count: 36e6 }).execute();

    expect((await user.rows()).map(({ id }) => id)).toEqual(items.map(({ rowId }) => rowId));
    expect(await user.push(large)).toMatchObject({
      status: 413,
      body: { message: expect.stringContaining('32 MB') },
    });
    expect((await user.push(large.slice(70))).status).toBe(200);
    expect((await user.call('DELETE', '/account')).status).toBe(204);
    expect(await db.selectFrom('synced_rows').select('row_id').execute()).toEqual([]);
  });
});
