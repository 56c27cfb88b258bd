import { createApi } from './client';
import {
  completeSignInPage,
  createSession,
  newAccount,
  newSignInLink,
} from '../../server/testing/accounts';
import { startStandIn } from '../../server/testing/standIn';

let server, api;

const failsAs = (call, kind) => expect(call).rejects.toMatchObject({ kind });

beforeAll(async () => (server = await startStandIn()));
beforeEach(async () => (api = createApi(server.url, (await createSession(server.url)).token)));
afterAll(() => server.stop());

test('a sign-in code becomes a session, once', async () => {
  const { url, codeVerifier } = newSignInLink(server.url);
  const code = new URL(await completeSignInPage(url, newAccount())).searchParams.get('code');
  const { token, profile } = await createApi(server.url).createSession({ code, codeVerifier });

  const { changes } = (await createApi(server.url, token).pull()).body;
  expect(changes).toEqual([{ table: 'profile', row: profile }]);
  await expect(createApi(server.url).createSession({ code, codeVerifier })).rejects.toMatchObject({
    kind: 'refused',
    message: 'The sign-in code is wrong, used or expired.',
  });
});

test.each([
  ['endSession', 'unauthorized'],
  ['deleteAccount', 'accountDeleted'],
])('after %s the token is refused as %s', async (call, kind) => {
  await api[call]();
  await failsAs(api.pull(), kind);
});

test.each([
  ['POST /auth/session', () => api.createSession({ code: 'a', codeVerifier: 'b' })],
  ['DELETE /auth/session', () => api.endSession()],
  ['DELETE /account', () => api.deleteAccount()],
  ['POST /sync', () => api.push([])],
  ['GET /sync', () => api.pull()],
])("a Wi-Fi portal's 200 to %s is no success, as a page or as JSON", async (on, call) => {
  for (const fault of ['not-json', 200]) {
    server.fail(fault, { on });
    await failsAs(call(), 'unreachable');
  }
});

test('a server that has stopped is unreachable', async () => {
  const stopped = await startStandIn();
  await stopped.stop();
  await failsAs(createApi(stopped.url).deleteAccount(), 'unreachable');
});
