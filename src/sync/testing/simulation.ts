/** Three phones of one account play a list of steps, while a ledger notes what each user wrote. */
import { createHash } from 'node:crypto';

import * as labels from '@/db/actions/labels';
import * as logPitches from '@/db/actions/logPitches';
import * as otherTexts from '@/db/actions/otherTexts';
import * as pitches from '@/db/actions/pitches';
import * as sends from '@/db/actions/sends';
import * as tracks from '@/db/actions/tracks';
import { undo } from '@/db/localCopy';
import { moveCopy } from '@/db/moveCopy';
import { readVisibleIds } from '@/db/reads/visibleIds';
import { openNodeFile } from '@/db/testing/nodeFile';
import { dayOf } from '@/domain/days';

import { EDITS } from './edits';
import { firstReleaseApp } from './firstRelease';
import { createLedger, onScreen } from './ledger';
import { openPhone } from './phone';
import { unreliableApi } from './unreliableApi';

const actions = { ...labels, ...logPitches, ...otherTexts, ...pitches, ...sends, ...tracks, undo };
const PRESENT_APP = { ...actions, openPhone, readVisibleIds, unreliableApi };

/**
 * `world` has the server, its `time`, and two `accounts`: each a session, with the backup of a
 * server that holds only that account. The second is where users go when the first server is lost.
 */
export async function startSimulation(world, { skews, withOlderApp }) {
  const { server, accounts } = world;
  const ledger = createLedger();
  let [account] = accounts;
  let backup = account.backup;
  let serial = 0;

  const newId = () =>
    createHash('md5')
      .update(`${skews} ${(serial += 1)}`)
      .digest('hex')
      .replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');

  const isOlder = (user) => user.app !== PRESENT_APP;

  /** The older app cannot heal, so its texts are followed only while a server has had them. */
  const olderActions = () => ledger.actions.filter(({ byOlderApp }) => byOlderApp);
  async function followOlderTexts() {
    const stored = JSON.stringify(
      await server.db.selectFrom('synced_rows').select('json').execute(),
    );
    for (const action of olderActions())
      action.counts ||= action.unsent && stored.includes(action.text);
  }

  async function open(user) {
    const file = { ...user.file, closeAsync: async () => {} };
    const now = new Date(world.time + user.skew);
    user.phone = await user.app.openPhone(server.url, user.account.session, { file, newId, now });
  }

  /** A restart keeps the database and nothing else. */
  async function boot(user) {
    await open(user);
    const { offline } = user.network ?? {};
    user.network = Object.assign(user.app.unreliableApi(user.phone.api), { offline });
    Object.assign(user, { syncing: null, last: null });
    await user.phone.start(user.network);
  }

  async function finishSync(user) {
    user.network.next = { on: null, mishap: 'none' };
    user.network.release();
    await user.syncing;
  }

  async function write(user, action) {
    try {
      return await user.phone.write(action);
    } catch (error) {
      if (!error.reason) throw error;
      return [];
    }
  }

  const steps = {
    async edit(user, { edit, choice }) {
      const pick = (list) => list[choice % list.length];
      const before = await onScreen(user);
      const text = `<${(serial += 1)}>`;
      const action = EDITS[edit]({
        app: user.app,
        pick,
        text,
        today: dayOf(user.phone.clock.now),
        track: pick(before.tracks),
        version: pick(before.versions),
        label: pick(before.labels),
        labels: before.labels,
        pitch: pick(before.submissions),
        other: pick(before.others),
        reply: pick(before.replies),
      });
      const receipt = action ? await write(user, action) : [];
      if (receipt.length === 0) return;
      const byOlderApp = isOlder(user);
      const [{ stamp }] = receipt;
      const entry = { edit, text, stamp, receipt, byOlderApp, unsent: true, counts: !byOlderApp };
      user.last = ledger.note(entry, before, await onScreen(user));
    },
    async undo(user) {
      const { last } = user;
      if (!last) return;
      await write(user, user.app.undo(last.receipt));
      ledger.noteUndo(last, await onScreen(user));
      last.unsent = false;
      user.last = null;
    },
    /** A slow sync stays in mid-air while later steps run. */
    async sync(user, { on, mishap }) {
      await finishSync(user);
      user.network.next = { on, mishap };
      const held = new Promise((resolve) => (user.network.onHeld = resolve));
      user.syncing = user.phone.sync();
      await Promise.race([user.syncing, held]);
      if (isOlder(user)) await followOlderTexts();
    },
    flightMode: (user) => (user.network.offline = !user.network.offline),
    async restart(user) {
      await user.phone.shutDown();
      await boot(user);
    },
    async upgrade(user) {
      user.app = PRESENT_APP;
      await steps.restart(user);
    },
    backUpServer: async () => (backup = await server.backUp()),
    async restoreServer() {
      await server.restore(backup);
      for (const action of olderActions()) Object.assign(action, { counts: false, unsent: false });
    },
    async loseServer() {
      if (account === accounts[1]) return;
      account = accounts[1];
      backup = account.backup;
      await steps.restoreServer();
    },
    /** "Move to this account", once there is a new one. */
    async move(user) {
      if (user.account === account) return;
      await steps.upgrade(user);
      const { phone: from, file } = user;
      await from.loop.stop();
      Object.assign(user, { account, file: openNodeFile() });
      await boot(user);
      await moveCopy(from, user.phone);
      await from.shutDown().then(file.closeAsync);
    },
  };

  await server.restore(backup);
  const users = skews.map((skew, index) => ({
    skew,
    account,
    app: withOlderApp && index === 2 ? firstReleaseApp() : PRESENT_APP,
    file: openNodeFile(),
  }));
  // Rows that all three start with, so that their edits collide from the first step.
  await boot(users[0]);
  await users[0].phone.addVersion(await users[0].phone.addTrack('Low Tide'), 'v1');
  await users[0].phone.addVersion(await users[0].phone.addTrack('Undertow'), 'v1');
  await steps.edit(users[0], { edit: 'pitchTypedLabel', choice: 4 });
  await users[0].phone.sync();
  for (const user of users.slice(1)) await boot(user);

  return {
    ledger,
    users,
    async play(step) {
      world.time += step.pause;
      for (const { phone, skew } of users) phone.clock.now = new Date(world.time + skew);
      await steps[step.kind](users[step.user], step);
    },
    /** Everyone is online and up to date, and syncs until a whole round brings nobody anything. */
    async settle() {
      for (const user of users) await finishSync(user);
      for (const user of users) {
        user.network.offline = false;
        await steps.move(user);
        if (isOlder(user)) await steps.upgrade(user);
      }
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
