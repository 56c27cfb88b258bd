/** A database that a released version wrote comes through every migration whole. */
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';

import { Client } from 'pg';

import { stampEdit } from '@/domain/edits';
import { SYNC_HEADERS } from '@/domain/protocol';

import { createSession, newSignInLink } from '../testing/accounts';
import { openPage } from '../testing/browser';
import { clientOf, minute, newTracks, signUp, upsert } from '../testing/client';
import { onBothEngines, standInsOn } from '../testing/engines';

function readFixture(engine) {
  const dump = readFileSync(join(__dirname, `../testing/fixtures/0.1.0-${engine}.sql`), 'utf8');
  const rowTexts = [...dump.matchAll(/'({"id":.*})'\);$/gm)].map(([, json]) =>
    json.replaceAll("''", "'"),
  );
  return { dump, rowTexts, account: JSON.parse(/account: (.*)/.exec(dump)[1]) };
}

const folder = mkdtempSync(join(tmpdir(), 'pitch-fixture-'));
afterAll(() => rmSync(folder, { recursive: true }));

onBothEngines((newDatabase) => {
  const start = standInsOn();

  async function openReleased(settings = {}) {
    const env = { ...newDatabase(), ...settings };
    const { dump, ...fixture } = readFixture(env.DATABASE_URL ? 'postgres' : 'sqlite');
    const sqliteFile = join(mkdtempSync(join(folder, 'data-')), 'server.sqlite');
    if (env.DATABASE_URL) {
      const client = new Client(env.DATABASE_URL);
      await client.connect();
      await client.query(dump).finally(() => client.end());
    } else {
      const file = new DatabaseSync(sqliteFile);
      file.exec(dump);
      file.close();
    }
    const now = () => Date.parse(fixture.account.cursor) + 60_000;
    const server = await start({ env, now, sqliteFile });
    return { ...fixture, ...server, device: clientOf(server.url, fixture.account.token) };
  }

  test('an old token pulls every row as it was, and syncs on from its cursor', async () => {
    const { account, rowTexts, device } = await openReleased();
    const { body, headers } = await device.call('GET', '/sync');
    expect(body.changes.map(({ table }) => table).join(' ')).toBe(
      'profile tracks versions labels submissions events tracks',
    );
    expect(body.changes.map(({ row }) => JSON.stringify(row))).toEqual(rowTexts);
    expect(body.changes.at(-1).row.deleted).toBe(true);
    expect(body.cursor).toBe(account.cursor);

    const edited = stampEdit('tracks', body.changes[1].row, { genre: 'Dub' }, minute(9));
    expect((await device.push([upsert(edited), ...newTracks(1)])).status).toBe(200);
    const known = { [SYNC_HEADERS.known]: headers[SYNC_HEADERS.latest] };
    expect(headers[SYNC_HEADERS.latest]).toMatch(/^[\w-]{20,40}$/);
    const next = await device.call('GET', `/sync?since=${account.cursor}`, undefined, known);
    expect(next.body.changes).toMatchObject([{ row: { bpm: 122, genre: 'Dub' } }, {}]);
    expect(next.headers[SYNC_HEADERS.lost]).toBeUndefined();
  });

  test('the password and the recovery code still work', async () => {
    const { url, account } = await openReleased();
    const { name, password, recoveryCode } = account;
    expect(await (await signUp(url, { name, password })).rows()).toHaveLength(6);
    const fresh = { name, password: 'a new password' };
    const form = await (await openPage(newSignInLink(url).url)).follow('Forgot password');
    await form.press('Set new password', { ...fresh, recoveryCode });
    expect(await (await signUp(url, fresh)).rows()).toHaveLength(6);
  });

  test('its bytes are counted, and above a new limit it still signs in, reads and deletes', async () => {
    const limits = { MAX_ACCOUNT_BYTES: '100', MAX_ACCOUNTS: '1' };
    const { url, db, account, rowTexts, device } = await openReleased(limits);
    expect(await db.selectFrom('accounts').select('byte_count').execute()).toEqual([
      { byte_count: Buffer.byteLength(rowTexts.join('')) },
    ]);
    await createSession(url, account);
    const [track] = await device.rows();
    const deleted = upsert(stampEdit('tracks', track, { deleted: true }, minute(9)));
    expect((await device.push([deleted, ...newTracks(1)])).body.rejected).toEqual([
      { index: 1, message: 'An account holds at most 100 bytes.' },
    ]);
  });
});
