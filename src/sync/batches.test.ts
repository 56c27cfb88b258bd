/** An outbox of several batches, where each is settled while the next is on its way. */
import { addTracks, withAccount } from './testing/account';

const account = withAccount();

test('a failure midway keeps exactly the batches that were not acknowledged', async () => {
  const phone = await account.syncedPhone();
  await phone.write(addTracks(1100));
  const push = phone.api.push;
  jest.spyOn(phone.api, 'push').mockImplementationOnce(async (...call) => {
    const rejected = await push(...call);
    account.server.fail(500);
    return rejected;
  });
  expect(await phone.sync()).toMatchObject({ state: 'offline', waiting: 600 });
  expect(await account.onServer('tracks')).toHaveLength(500);

  expect(await phone.sync()).toMatchObject({ state: 'idle', waiting: 0 });
  expect(await account.onServer('tracks')).toHaveLength(1100);
});
