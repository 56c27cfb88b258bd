/** The stand-in's faults do what other suites rely on. */
import { newTracks, signUp } from './client';
import { standInsOn } from './engines';
import { send } from './http';

const start = standInsOn();

test('answers the ordered statuses in turn, without storing', async () => {
  const server = await start();
  const user = await signUp(server.url);
  server.fail(500, { on: 'POST /sync', times: 2 });
  server.fail(401, { on: 'POST /sync', times: Infinity });
  const statuses = [];
  for (const item of newTracks(4)) statuses.push((await user.push([item])).status);
  expect(statuses).toEqual([500, 500, 401, 401]);
  expect(await user.rows()).toEqual([]);
  server.heal();
  expect((await user.push([])).status).toBe(200);
  expect(server.requests.slice(-2)).toEqual(['GET /sync', 'POST /sync']);
});

test('answers a 200 that is not JSON', async () => {
  const server = await start();
  server.fail('not-json');
  expect(await send(`${server.url}/sync`)).toMatchObject({
    status: 200,
    text: '<h1>Hotel Wi-Fi</h1>',
  });
});

test("answers a status with a proxy's page", async () => {
  const server = await start();
  server.fail({ page: 413 });
  expect(await send(`${server.url}/sync`)).toMatchObject({
    status: 413,
    headers: { 'content-type': 'text/html' },
  });
});

test('a wiped server knows nobody, and a backup brings them back', async () => {
  const server = await start();
  const user = await signUp(server.url);
  await user.push(newTracks(2));
  const backup = await server.backUp();
  await server.wipe();
  expect((await user.call('GET', '/sync')).body).toEqual({ message: 'Sign in to continue.' });
  await server.restore(backup);
  expect(await user.rows()).toHaveLength(2);
});

test('drops the answer after storing', async () => {
  const server = await start();
  const user = await signUp(server.url);
  server.fail('drop-answer');
  await expect(user.push(newTracks(1))).rejects.toMatchObject({ code: 'ECONNRESET' });
  expect(await user.rows()).toHaveLength(1);
});

test('leaves a request unanswered until the client gives up', async () => {
  const server = await start();
  server.fail('timeout');
  const request = fetch(`${server.url}/sync`, { signal: AbortSignal.timeout(200) });
  await expect(request).rejects.toMatchObject({ name: 'TimeoutError' });
});
