/** Three phones of one account play a list of steps, while a ledger notes what each user wrote. */
import { createHash } from 'node:crypto';

import { readVisibleIds } from '@/db/reads/visibleIds';
import { openNodeFile } from '@/db/testing/nodeFile';
import { dayOf } from '@/domain/days';
import { Refusal } from '@/domain/phrase';

import { EDITS } from './edits';
import { openPhone } from './phone';
import { unreliableApi } from './unreliableApi';

const START = new Date(2027, 0, 6, 12).getTime();

export async function startSimulation(url, session, skews) {
  /** One entry for each field that a user set. */
  const ledger = [];
  let elapsed = 0;
  let serial = 0;

  const newId = () =>
    createHash('md5')
      .update(`${skews} ${(serial += 1)}`)
      .digest('hex')
      .replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');

  /** A restart keeps the database and nothing else. */
  async function boot(user) {
    const file = { ...user.file, closeAsync: async () => {} };
    user.phone = await openPhone(url, session, { file, newId });
    user.network = Object.assign(unreliableApi(user.phone.api), { offline: user.network?.offline });
    await user.phone.start(user.network);
  }

  async function write(user, action) {
    const { phone } = user;
    phone.clock.now = new Date(START + user.skew + elapsed);
    try {
      user.lastReceipt = await phone.write(action);
    } catch (error) {
      if (error instanceof Refusal) return;
      throw error;
    }
    for (const { table, id, stamp, earlier } of user.lastReceipt) {
      const row = await phone.stored(table, id);
      const created = row.createdAt === stamp;
      for (const field of Object.keys(created ? row : earlier)) {
        ledger.push({ table, id, field, stamp, created, value: row[field] });
      }
    }
  }

  async function finishSync(user) {
    user.network.next = { on: null, mishap: 'none' };
    user.network.release();
    await user.syncing;
  }

  const steps = {
    async edit(user, { edit, choice }) {
      const pick = (list) => list[choice % list.length];
      const one = async (table) => pick((await readVisibleIds(user.phone.db, table)).sort());
      const action = EDITS[edit]({
        pick,
        text: `<${(serial += 1)}>`,
        today: dayOf(new Date(START + user.skew + elapsed)),
        lastReceipt: user.lastReceipt,
        track: await one('tracks'),
        version: await one('versions'),
        label: await one('labels'),
        pitch: await one('submissions'),
      });
      if (action) await write(user, action);
    },
    /** A slow sync stays in mid-air while later steps run. */
    async sync(user, { on, mishap }) {
      await finishSync(user);
      user.network.next = { on, mishap };
      const held = new Promise((resolve) => (user.network.onHeld = resolve));
      user.syncing = user.phone.sync();
      await Promise.race([user.syncing, held]);
    },
    flightMode: (user) => (user.network.offline = !user.network.offline),
    async restart(user) {
      await user.phone.shutDown();
      user.syncing = null;
      await boot(user);
    },
  };

  const users = skews.map((skew) => ({ skew, file: openNodeFile() }));
  // Rows that all three start with, so that their edits collide from the first step.
  await boot(users[0]);
  await users[0].phone.addVersion(await users[0].phone.addTrack('Low Tide'), 'v1');
  await users[0].phone.addVersion(await users[0].phone.addTrack('Undertow'), 'v1');
  await steps.edit(users[0], { edit: 'pitchTypedLabel', choice: 4 });
  await users[0].phone.sync();
  for (const user of users.slice(1)) await boot(user);

  return {
    ledger,
    phones: () => users.map(({ phone }) => phone),
    async play(step) {
      elapsed += step.pause;
      await steps[step.kind](users[step.user], step);
    },
    /** Everyone is online again, and syncs until a whole round brings nobody anything. */
    async settle() {
      for (const user of users) await finishSync(user);
      for (const { network } of users) network.offline = false;
      const news = () => users.reduce((sum, { phone }) => sum + phone.changes, 0);
      for (let round = 0; round < 8; round += 1) {
        const before = news();
        for (const { phone } of users) await phone.sync();
        if (round > 0 && news() === before) return;
      }
      throw new Error('The devices never stop writing to each other');
    },
    async stop() {
      for (const { phone, file } of users) await phone.shutDown().then(file.closeAsync);
    },
  };
}
