/** What a push stores, merges and refuses. */
import * as fc from 'fast-check';

import { stampEdit } from '@/domain/edits';
import { mergeRows } from '@/domain/merge';
import { STATUSES } from '@/domain/rows';

import { aPitch, aTrack, minute, newTracks, signUp, upsert } from '../testing/client';
import { onBothEngines, standInsOn } from '../testing/engines';
import { send } from '../testing/http';

onBothEngines((newDatabase) => {
  const start = standInsOn(newDatabase);
  const newUser = async (env = {}) => signUp((await start({ env })).url);

  test('stores any text as it is, with no parents and no rules across fields', async () => {
    const user = await newUser();
    const note = `'); drop table accounts; -- "__proto__" \u0000 \ud800 夜 🎧`;
    const pitch = aPitch({ note, sentDate: '2999-01-02', followUpDate: '2001-01-01' });
    const answer = await user.push([upsert(pitch, 'submissions')]);
    expect(answer).toMatchObject({ status: 200, body: { rejected: [] } });
    expect(await user.rows()).toEqual([{ ...pitch, userId: user.userId }]);
  });

  test('keeps the later of two rows that have no field times', async () => {
    const user = await newUser();
    const track = aTrack({ title: 'Later', updatedAt: minute(2) });
    await user.push([upsert(track)]);
    await user.push([upsert({ ...track, title: 'Earlier', genre: 'Dub', updatedAt: minute(1) })]);
    expect(await user.rows()).toMatchObject([{ title: 'Later', genre: null }]);
  });

  test('ends with the same row in any order, batching or repetition of edits', async () => {
    const user = await newUser();
    const values = fc.record(
      { status: fc.constantFrom(...STATUSES), note: fc.string(), deleted: fc.boolean() },
      { requiredKeys: [] },
    );
    const batches = fc.array(fc.array(fc.tuple(values, fc.nat(3)), { minLength: 1 }), {
      minLength: 1,
      maxLength: 4,
    });
    const property = fc.asyncProperty(batches, async (edits) => {
      const pitch = aPitch({ userId: user.userId });
      const copies = edits.map((batch) =>
        batch.map(([set, at]) => stampEdit('submissions', pitch, set, minute(at))),
      );
      for (const batch of [...copies, copies[0]]) {
        await user.push(batch.map((row) => upsert(row, 'submissions')));
      }
      const expected = copies.flat().reduceRight((a, b) => mergeRows('submissions', a, b));
      expect((await user.rows()).at(-1)).toEqual(expected);
    });
    await fc.assert(property, { seed: 1, numRuns: 25 });
  });

  test('stamps nothing for a repeated or outdated push', async () => {
    const user = await newUser();
    const track = aTrack();
    const edited = stampEdit('tracks', track, { bpm: 122 }, minute(1));
    await user.push([upsert(edited)]);
    const { cursor } = await user.pull();
    expect((await user.push([upsert(edited), upsert(track)])).status).toBe(200);
    expect(await user.pull(cursor)).toEqual({ changes: [], cursor, hasMore: false });
  });

  test('a delete leaves a tombstone, dated as its row', async () => {
    const user = await newUser();
    const track = aTrack();
    await user.push([upsert(stampEdit('tracks', track, { deleted: false }, minute(1)))]);
    const later = stampEdit('tracks', track, { bpm: 122 }, minute(2));
    await user.push([{ ...upsert(later), op: 'delete' }]);
    expect(await user.rows()).toMatchObject([{ id: track.id, deleted: true, bpm: 122 }]);
  });

  const storedRows = async (user) =>
    (await user.call('GET', '/sync')).body.changes.slice(1).map(({ row }) => row);

  test('fills in what was left out, and drops the time of a field that is not there', async () => {
    const user = await newUser();
    const { userId, deleted, genre, ...payload } = aTrack();
    await user.push([upsert({ ...payload, fieldUpdatedAt: { extra: minute(0) } })]);
    expect(await storedRows(user)).toEqual([{ ...payload, userId: user.userId, deleted, genre }]);
  });

  test("keeps and merges a newer app's field, through an older app's edits", async () => {
    const user = await newUser();
    const track = aTrack();
    const withMood = (mood, at) => stampEdit('tracks', { ...track, mood }, { mood }, minute(at));
    await user.push([upsert(withMood(['dark'], 2)), upsert(withMood(['bright'], 1))]);
    await user.push([upsert(stampEdit('tracks', track, { bpm: 122 }, minute(3)))]);
    await user.push([upsert({ ...track, title: 'Whole', updatedAt: minute(4) })]);
    expect(await storedRows(user)).toMatchObject([{ title: 'Whole', bpm: null, mood: ['dark'] }]);

    await user.push([upsert(withMood(null, 5))]);
    expect(await storedRows(user)).toMatchObject([{ title: 'Whole', mood: null }]);
  });

  test('refuses a row that unknown fields make too large, at once or bit by bit', async () => {
    const user = await newUser();
    const track = aTrack();
    const items = ['a', 'b', 'c'].map((name) => upsert({ ...track, [name]: 'x'.repeat(100_000) }));
    expect((await user.push(items)).body.rejected).toEqual([
      { index: 2, message: 'A row may be at most 262,144 bytes.' },
    ]);
  });

  test('422 lists the bad items and stores the others', async () => {
    const user = await newUser();
    const [first, last] = newTracks(2);
    const { status, body } = await user.push([
      first,
      upsert({ ...aTrack(), bpm: 999 }),
      { ...upsert(aTrack()), table: 'accounts' },
      { ...upsert(aTrack()), op: 'replace' },
      { ...upsert(aTrack()), rowId: last.rowId },
      last,
    ]);
    expect(status).toBe(422);
    expect(body.rejected.map(({ index, message }) => `${index} ${message.split(':')[0]}`)).toEqual([
      '1 bpm',
      '2 table',
      '3 op',
      '4 rowId',
    ]);
    expect((await user.rows()).map(({ id }) => id)).toEqual([first.rowId, last.rowId]);
  });

  test('400 for a body of another form, and nothing is stored', async () => {
    const { url } = await start();
    const user = await signUp(url);
    const good = upsert(aTrack());
    const bodies = [{}, [], null, { items: 'x' }, { items: [good, { table: 'tracks' }] }];
    for (const [type, body] of [
      ...bodies.map((value) => ['application/json', JSON.stringify(value)]),
      ['application/json', '{"items":'],
      ['application/json', ''],
      ['application/x-www-form-urlencoded', 'items=1'],
    ]) {
      const headers = { authorization: `Bearer ${user.token}`, 'content-type': type };
      const { status, text } = await send(`${url}/sync`, { method: 'POST', headers, body });
      expect([status, JSON.parse(text)]).toEqual([400, { message: expect.any(String) }]);
    }
    expect(await user.rows()).toEqual([]);
  });

  test('413 names the limit on items or bytes', async () => {
    const { url } = await start();
    const user = await signUp(url);
    expect(await user.push(newTracks(1001))).toMatchObject({
      status: 413,
      body: { message: expect.stringContaining('1,000 items') },
    });
    const headers = {
      authorization: `Bearer ${user.token}`,
      'content-type': 'application/json',
      'content-length': String(8 * 1024 * 1024 + 1),
    };
    expect(await send(`${url}/sync`, { method: 'POST', headers })).toMatchObject({
      status: 413,
      text: expect.stringContaining('8 MB'),
    });
    expect(await user.rows()).toEqual([]);
  });

  test('a full account refuses new rows and still takes edits', async () => {
    const user = await newUser({ MAX_ACCOUNT_ROWS: '3' });
    const [first, second, third] = newTracks(3);
    await user.push([first, first]);
    const edit = upsert(stampEdit('tracks', first.payload, { bpm: 122 }, minute(1)));
    expect(await user.push([second, third, edit])).toMatchObject({
      status: 422,
      body: { rejected: [{ index: 1, message: 'An account holds at most 3 rows.' }] },
    });
    expect(await user.rows()).toMatchObject([{ id: second.rowId }, { bpm: 122 }]);
  });

  test("one account cannot read, change or delete another's rows", async () => {
    const { url } = await start();
    const [owner, other] = [await signUp(url), await signUp(url)];
    const track = aTrack({ userId: owner.userId });
    await owner.push([upsert(track)]);
    const before = await owner.pull();

    expect((await other.call('GET', `/sync?userId=${owner.userId}`)).text).not.toContain(track.id);
    const { body } = await other.push([
      { ...upsert({ ...track, title: 'Mine', updatedAt: minute(9) }), op: 'delete' },
      upsert({ ...owner.profile, defaultFollowUpDays: 1 }, 'profile'),
    ]);
    expect(body.rejected).toMatchObject([{ index: 1 }]);
    expect(await other.rows()).toMatchObject([{ title: 'Mine', userId: other.userId }]);
    await other.call('DELETE', '/account');
    expect(await owner.pull()).toEqual(before);
  });
});
