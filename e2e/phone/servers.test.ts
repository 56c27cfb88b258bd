/** One build, and any server: its address is given on the sign-in screen. */
import { once } from 'node:events';
import { createServer } from 'node:http';

import { act } from '@testing-library/react-native';
import axios, { getAdapter } from 'axios';

import { completeSignInPage, newAccount } from '../../server/testing/accounts';
import { spawnServer } from '../../server/testing/process';
import { seededAccount } from '../support/account';
import { expect, phone, test } from '../support/driver';
import { onePitch } from '../support/seeds';

const ADDRESS = 'Server address';

/** In place of the HTTPS proxy in front of a server. */
const behindProxy = (url) => url.replace(/^https:/, 'http:');
const usualAdapter = axios.defaults.adapter;

let own;
let builtIn;
let requests;
beforeAll(async () => {
  own = await spawnServer();
  builtIn = phone.serverUrl;
  axios.defaults.adapter = (request) => {
    requests.push({ to: request.baseURL, token: request.headers.Authorization });
    return getAdapter(usualAdapter)({ ...request, baseURL: behindProxy(request.baseURL) });
  };
});
beforeEach(() => {
  phone.serverUrl = builtIn;
  requests = [];
});
afterAll(() => own.stop());

function signInAs(account) {
  phone.browser = async (url) => ({
    type: 'success',
    url: await completeSignInPage(behindProxy(url), account),
  });
}

test('a build with no address asks for one, takes it as typed, and keeps it', async ({ app }) => {
  phone.serverUrl = undefined;
  signInAs(await seededAccount(own.url, onePitch));
  await app.open();
  await app.tap('Continue');
  await app.see(/^Enter your server’s address/);
  await app.fill(ADDRESS, ` LocalHost: ${own.port}/pitches/ `);
  await app.tap('Continue');
  await app.see(/1 to follow up$/);

  await app.end();
  await app.open();
  await app.tab('Settings');
  await app.tap('Sign out');
  await app.see(`localhost:${own.port}`);
  expect([...new Set(requests.map(({ to }) => to))]).toEqual([`https://localhost:${own.port}`]);
});

test('a wrong address is explained, stays in its box and opens no browser', async ({ app }) => {
  let status = 204;
  const other = createServer((_request, answer) => answer.writeHead(status).end());
  await once(other.listen(0, '127.0.0.1'), 'listening');
  const address = `127.0.0.1:${other.address().port}`;
  const unreachable = `Could not reach ${address} over https. Check the address and your connection.`;
  phone.browser = jest.fn();
  await app.open();
  await app.tap('Change server');
  async function tryAddress(typed, message) {
    await app.fill(ADDRESS, typed);
    await app.tap('Continue');
    await app.see(message);
    await app.seeValue(ADDRESS, typed);
  }

  await tryAddress(address, `${address} answers, but is not a Pitch Tracker server.`);
  status = 502;
  await tryAddress(address, unreachable);
  await tryAddress(`http://${address}`, /^The address must use https/);
  await once(other.close(), 'close');
  await tryAddress(address, unreachable);
  expect(phone.browser).not.toHaveBeenCalled();
  expect(phone.secrets.has('server')).toBe(false);
});

test('each token goes only to its own server, and an empty box is the build’s', async ({ app }) => {
  await app.start(onePitch);
  const first = app.token();
  await app.tab('Settings');
  await app.tap('Sign out');
  await app.tap('Change server');
  await app.fill(ADDRESS, `localhost:${own.port}`);
  signInAs(newAccount());
  await app.tap('Continue');
  await app.see('Nothing to follow up today');
  const second = app.token();
  const sentTo = (token) => [
    ...new Set(requests.filter((sent) => sent.token === `Bearer ${token}`).map(({ to }) => to)),
  ];
  await app.tab('Settings');
  await app.tap('Sign out');
  await app.tap('Change server');
  await app.fill(ADDRESS, '');
  await app.signIn(newAccount());
  expect(sentTo(first)).toEqual([builtIn]);
  expect(sentTo(second)).toEqual([`https://localhost:${own.port}`]);
  expect(sentTo(app.token())).toEqual([builtIn]);
  expect(phone.secrets.has('server')).toBe(false);
});

test('a late result from the server before is not used with the next', async ({ app }) => {
  let page;
  phone.browser = async (url) => ((page ??= url), { type: 'cancel' });
  await app.open();
  await app.tap('Continue');
  await app.see('Sign-in was cancelled.');
  const late = await completeSignInPage(page, newAccount());
  await app.tap('Change server');
  await app.fill(ADDRESS, `localhost:${own.port}`);
  await app.tap('Continue');
  await app.see(`localhost:${own.port}`);
  await app.see('Sign-in was cancelled.');
  requests = [];
  await act(() => phone.receiveLink(late));
  await app.see('This sign-in has expired. Try again.');
  expect(requests).toEqual([]);
});
