/** Gives each test of a file a new account on the real server, and cleans up after it. */
import { planNewTrack } from '@/domain/tracks';

import { openPhone } from './phone';
import { createSession } from '../../../server/testing/accounts';
import { startStandIn } from '../../../server/testing/standIn';

export function withAccount(env = {}) {
  const phones = [];
  const account = {
    server: null,
    session: null,
    async openPhone(options = {}, session = account.session) {
      phones.push(await openPhone(account.server.url, session, options));
      return phones.at(-1);
    },
    /** A phone that has finished its first sync. */
    async syncedPhone(options, session) {
      const phone = await account.openPhone(options, session);
      await phone.start();
      return phone;
    },
    /** The rows of a table as a new device receives them. */
    onServer: async (table) => (await (await account.syncedPhone()).contents())[table],
    /** The requests since the last call. */
    takeRequests: () => account.server.requests.splice(0),
  };

  beforeAll(async () => (account.server = await startStandIn({ env })));
  beforeEach(async () => (account.session = await createSession(account.server.url)));
  afterEach(async () => {
    for (const phone of phones.splice(0)) await phone.shutDown();
    account.server.heal();
  });
  afterAll(() => account.server.stop());
  return account;
}

/** Syncs each phone in turn until all have everything. */
export async function meet(...phones) {
  for (const phone of [...phones, ...phones, ...phones]) await phone.sync();
  for (const phone of phones) expect(await phone.contents()).toEqual(await phones[0].contents());
}

export const addTracks =
  (count, notes = null) =>
  ({ newId }) => ({
    rows: Array.from({ length: count }).flatMap(
      (_, index) => planNewTrack(newId(), { title: `Track ${index}`, notes }).rows,
    ),
  });
