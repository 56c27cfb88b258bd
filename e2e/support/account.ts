/** An account on the real server, filled through the real write path of another device. */
import { openDevice } from '@/db/testing/device';
import { openPhone } from '@/sync/testing/phone';

import { createSession, newAccount } from '../../server/testing/accounts';
import { callApi } from '../../server/testing/http';

/** Every journey runs at noon on Wednesday 6 January 2027. */
export const NOW = new Date(2027, 0, 6, 12);

export async function seededAccount(serverUrl, seed) {
  const account = newAccount();
  const { token, profile } = await createSession(serverUrl, account);
  const other = await openDevice({ profile, now: new Date(2027, 0, 6, 9) });

  /** Makes changes on the other device, and sends them. */
  async function elsewhere(change) {
    const result = await change?.(other);
    const outbox = await other.db.deleteFrom('outbox').returningAll().execute();
    const items = outbox.map((item) => ({ ...item, payload: JSON.parse(item.payload) }));
    for (let start = 0; start < items.length; start += 1000) {
      const body = { items: items.slice(start, start + 1000) };
      const answer = await callApi('POST', `${serverUrl}/sync`, token, body);
      if (answer.status !== 200) throw new Error(answer.text);
    }
    return result;
  }

  const serverRows = async (table) =>
    (await callApi('GET', `${serverUrl}/sync`, token)).body.changes
      .filter((change) => change.table === table)
      .map(({ row }) => row);

  /** Another signed-in device, with its own session, local copy and sync loop. */
  async function secondDevice() {
    const device = await openPhone(serverUrl, await createSession(serverUrl, signIn));
    await device.start();
    return device;
  }

  const signIn = { ...account, create: false };
  return { ...signIn, token, ids: await elsewhere(seed), elsewhere, serverRows, secondDevice };
}
