/** Creating an account, signing in and recovering, through the pages. */
import { createSession, exchangeCode, newAccount, newSignInLink } from '../testing/accounts';
import { openPage } from '../testing/browser';
import { signUp } from '../testing/client';
import { onBothEngines, standInsOn } from '../testing/engines';

const password = 'four on the floor';

async function submit(url, button, fields, headers = {}) {
  return (await openPage(newSignInLink(url).url, headers)).press(button, fields);
}

async function recover(url, fields) {
  const signIn = await openPage(newSignInLink(url).url);
  return (await signIn.follow('Forgot password')).press('Set new password', fields);
}

onBothEngines((newDatabase) => {
  const start = standInsOn(newDatabase);

  test('the two minutes of a code start at Continue, which works once', async () => {
    let time = Date.now();
    const { url } = await start({ now: () => time });
    const link = newSignInLink(url, { state: 'a-Z_0.9~' });
    const page = await (await openPage(link.url)).press('Create account', newAccount());
    expect(page.recoveryCode).toMatch(/^(\w{4}-){4}\w{4}$/);
    const ticket = /name="ticket" value="([^"]+)"/.exec(page.text)[1];
    expect((await exchangeCode(url, `?code=${ticket}`, link.codeVerifier)).status).toBe(400);

    time += 30 * 60_000;
    const { location } = (await page.press('Continue')).headers;
    expect(location).toMatch(/^pitchtracker:\/\/signed-in\?code=[\w-]{43}&state=a-Z_0\.9/);
    expect(new URL(location).searchParams.get('state')).toBe('a-Z_0.9~');
    expect((await exchangeCode(url, location, link.codeVerifier)).status).toBe(200);
    expect((await page.press('Continue')).problems).toEqual([expect.stringContaining('Sign in')]);
  });

  test('a name and a password match however the keyboard spelt them', async () => {
    const { url } = await start();
    const clean = { name: 'josé straße', password: 'contraseña 1' };
    const { userId } = await createSession(url, { ...clean, create: true });
    for (const name of ['  JOSE\u0301  STRASSE ', 'ｊｏｓé\u00a0Straẞe\u200b', 'josé straße\0']) {
      const session = await createSession(url, { name, password: 'contrasen\u0303a １' });
      expect(session.userId).toBe(userId);
      expect((await submit(url, 'Create account', { name, password })).status).toBe(409);
    }
    expect((await submit(url, 'Sign in', { ...clean, password: 'Contraseña 1' })).status).toBe(400);
  });

  test('a failed sign-in keeps the name as text and points to Create account', async () => {
    const { url } = await start();
    const page = await submit(url, 'Sign in', { name: '"><b>Ana', password });
    expect(page.problems).toEqual([expect.stringContaining('Create account')]);
    expect(page.text).toContain('value="&#34;&#62;&#60;b&#62;Ana"');
    expect(page.text).not.toContain(password);
  });

  test('of two sign-ups with one name, one wins', async () => {
    const { url } = await start();
    const account = newAccount();
    const pages = await Promise.all([1, 2].map(() => submit(url, 'Create account', account)));
    expect(pages.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  test('a name has 1 to 254 characters, and a password 8 to 200', async () => {
    const { url } = await start();
    const problems = async (fields) =>
      (await submit(url, 'Create account', { ...newAccount(), ...fields })).problems;
    for (const name of [' ', 'a'.repeat(255)]) {
      expect(await problems({ name })).toEqual(['Use 1 to 254 characters.']);
    }
    for (const bad of ['🎧'.repeat(7), 'a'.repeat(201)]) {
      expect(await problems({ password: bad })).toEqual(['Use 8 to 200 characters.']);
    }
    expect(await problems({ name: '🎧'.repeat(254), password: '🎧'.repeat(200) })).toEqual([]);
    expect(await problems({ name: 'a', password: '12345678' })).toEqual([]);
  });

  test('recovery sets a password, replaces the code and ends every way in', async () => {
    const { url } = await start();
    const old = { name: 'Ana', password };
    const { recoveryCode } = await submit(url, 'Create account', old);
    const phone = await signUp(url, old);
    const link = newSignInLink(url);
    const underWay = await (await openPage(link.url)).press('Sign in', old);

    const fresh = { name: 'ana', password: 'a new password' };
    expect((await recover(url, { ...fresh, recoveryCode: 'AAAA' })).status).toBe(400);
    const typed = ` ${recoveryCode.toLowerCase().replaceAll('-', ' ')} `;
    const page = await recover(url, { ...fresh, recoveryCode: typed });
    expect((await page.press('Continue')).status).toBe(303);

    expect((await phone.call('GET', '/sync')).status).toBe(401);
    const late = await exchangeCode(url, underWay.headers.location, link.codeVerifier);
    expect(late.status).toBe(400);
    expect((await submit(url, 'Sign in', old)).status).toBe(400);
    expect((await (await signUp(url, fresh)).pull()).changes[0].row.id).toBe(phone.userId);
    expect((await recover(url, { ...fresh, recoveryCode })).status).toBe(400);
    expect((await recover(url, { ...fresh, recoveryCode: page.recoveryCode })).status).toBe(200);
  });

  test('closed sign-ups hide the button and refuse the form', async () => {
    const { url } = await start({ env: { SIGN_UPS: 'closed' } });
    const page = await openPage(newSignInLink(url).url);
    expect(page.text).not.toContain('Create account');
    const _csrf = /name="_csrf" value="([^"]+)"/.exec(page.text)[1];
    const refused = await openPage(
      newSignInLink(url).url.replace('/sign-in', '/create-account'),
      { cookie: page.headers['set-cookie'].map((line) => line.split(';')[0]).join('; ') },
      new URLSearchParams({ _csrf, name: 'ana', password }).toString(),
    );
    expect([refused.status, refused.problems]).toEqual([403, []]);
    expect((await submit(url, 'Sign in', { name: 'ana', password })).status).toBe(400);
  });

  test('a full server refuses new accounts, even sent together, and signs in the others', async () => {
    const { url } = await start({ env: { MAX_ACCOUNTS: '2' } });
    const account = newAccount();
    const first = await signUp(url, account);
    const pages = await Promise.all(
      [1, 2, 3].map(() => submit(url, 'Create account', newAccount())),
    );
    expect(pages.map(({ status }) => status).sort()).toEqual([200, 403, 403]);
    expect(pages.flatMap(({ problems }) => problems)[0]).toContain('limit on accounts is 2');
    expect((await submit(url, 'Sign in', account)).status).toBe(303);
    await first.call('DELETE', '/account');
    expect((await submit(url, 'Create account', newAccount())).status).toBe(200);
  });

  test('429 after failed sign-ins, per name and address, counting parallel ones', async () => {
    const { url } = await start({ env: { MAX_FAILED_SIGN_INS: '2', TRUST_PROXY: 'loopback' } });
    const account = newAccount();
    await createSession(url, account);
    for (let count = 0; count < 3; count++)
      expect((await submit(url, 'Sign in', account)).status).toBe(303);

    const wrong = { name: account.name.toUpperCase(), password: 'not the password' };
    const guesses = await Promise.all([1, 2, 3, 4].map(() => submit(url, 'Sign in', wrong)));
    expect(guesses.map(({ status }) => status).sort()).toEqual([400, 400, 429, 429]);
    expect((await submit(url, 'Sign in', account)).problems[0]).toContain('2 failed attempts');
    expect((await recover(url, { ...account, recoveryCode: 'AAAA' })).status).toBe(429);
    expect((await submit(url, 'Sign in', newAccount())).status).toBe(400);
    const elsewhere = { 'x-forwarded-for': '192.0.2.7' };
    expect((await submit(url, 'Sign in', account, elsewhere)).status).toBe(303);
  });

  test('429 after too many new accounts, whatever address a client claims', async () => {
    const { url } = await start({ env: { MAX_NEW_ACCOUNTS: '2' } });
    const [first, second, third] = [newAccount(), newAccount(), newAccount()];
    const pages = [];
    for (const account of [first, first, second, third]) {
      const claim = { 'x-forwarded-for': `192.0.2.${pages.length}` };
      pages.push(await submit(url, 'Create account', account, claim));
    }
    expect(pages.map(({ status }) => status)).toEqual([200, 409, 200, 429]);
    expect(pages[3].problems[0]).toContain('2 new accounts');
  });
});
