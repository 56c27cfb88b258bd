/** Which links the pages accept, and how they protect their forms. */
import { completeSignInPage, newAccount, newSignInLink } from '../testing/accounts';
import { openPage } from '../testing/browser';
import { standInsOn } from '../testing/engines';

const start = standInsOn();
const open = (url, query = {}, headers = {}) => openPage(newSignInLink(url, query).url, headers);

test('returns to the deep link, or to its own page at localhost or 127.0.0.1', async () => {
  const { url } = await start();
  const origins = [url, url.replace('127.0.0.1', 'localhost')];
  for (const source of ['pitchtracker:', ...origins]) {
    const redirect_uri =
      source === 'pitchtracker:' ? `${source}//signed-in` : `${source}/signed-in`;
    const link = newSignInLink(url, { redirect_uri }).url;
    expect(await completeSignInPage(link, newAccount())).toContain(`${redirect_uri}?code=`);
    const { headers } = await openPage(link);
    expect(headers['content-security-policy']).toContain(`form-action 'self' ${source}`);
    expect(headers['cache-control']).toBe('no-store');
  }
});

test('400 for any other link, whatever the Host header says', async () => {
  const { url } = await start({ env: { TRUST_PROXY: 'loopback' } });
  const forged = { host: 'other.example', 'x-forwarded-host': 'other.example' };
  for (const query of [
    { redirect_uri: 'http://other.example/signed-in' },
    { redirect_uri: 'http://localhost:1/signed-in' },
    { redirect_uri: `${url}/signed-in/../tracks` },
    { redirect_uri: 'pitchtracker://signed-in.example' },
    { state: '' },
    { state: 'a b' },
    { state: 'a'.repeat(201) },
    { code_challenge: 'short' },
    { code_challenge_method: 'plain' },
  ]) {
    const page = await open(url, query, forged);
    expect([query, page.status, page.text.includes('<form')]).toEqual([query, 400, false]);
  }
});

test('a deployment returns only to its public address and the extra ones', async () => {
  const [origin, extra] = ['https://pitches.example', 'exp://192.0.2.1:8081/--/signed-in'];
  const { url } = await start({ env: { PUBLIC_URL: origin, EXTRA_REDIRECT_URIS: extra } });
  const page = await open(url, { redirect_uri: `${origin}/signed-in` });
  expect(page.status).toBe(200);
  expect(page.headers['set-cookie']).toEqual(
    Array(2).fill(expect.stringMatching(/^__Host-.*HttpOnly; Secure/)),
  );
  const link = newSignInLink(url, { redirect_uri: extra }).url;
  expect(await completeSignInPage(link, newAccount())).toContain(`${extra}?code=`);
  expect((await open(url, { redirect_uri: `${url}/signed-in` })).status).toBe(400);
});

test('a form without its own cookie and token is refused, and can be sent again', async () => {
  const { url, db } = await start();
  const account = newAccount();
  const [mine, theirs] = [await open(url), await open(url)];
  const _csrf = /name="_csrf" value="([^"]+)"/.exec(theirs.text)[1];
  expect((await mine.press('Create account', { ...account, _csrf })).status).toBe(403);

  const body = new URLSearchParams({ ...account, _csrf }).toString();
  const post = (path) => openPage(newSignInLink(url).url.replace('sign-in', path), {}, body);
  for (const path of [
    'sign-in',
    'create-account',
    'forgot-password',
    'continue',
    'change-password',
    'new-recovery-code',
  ]) {
    expect((await post(path)).status).toBe(403);
  }
  expect(await db.selectFrom('accounts').selectAll().execute()).toEqual([]);

  const refused = await post('create-account');
  expect(refused.text).toContain(account.name);
  expect((await refused.press('Create account', account)).status).toBe(200);
});

test('too many requests from one address get a page that names the limit', async () => {
  const { url } = await start({ env: { MAX_REQUESTS: '1' } });
  await open(url);
  expect(await open(url)).toMatchObject({
    status: 429,
    problems: [expect.stringContaining('1 requests a minute')],
  });
});

test("speaks the browser's language", async () => {
  const { url } = await start();
  const { text } = await open(url, {}, { 'accept-language': 'es-MX,en;q=0.8' });
  expect(text).toContain('<html lang="es">');
  expect(text).toContain('Al menos 8 caracteres.');
});
