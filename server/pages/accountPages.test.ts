/** Changing a password, asking for a new recovery code, and reloading the page that shows one. */
import { AUTH_PAGES } from '@/domain/session';

import { exchangeCode, newSignInLink } from '../testing/accounts';
import { openPage } from '../testing/browser';
import { clientOf, signUp } from '../testing/client';
import { onBothEngines, standInsOn } from '../testing/engines';
import { until } from '../testing/until';

const ana = { name: 'ana', password: 'four on the floor' };
const newPassword = 'a new password';
const wrong = { ...ana, password: 'not the password', newPassword };

async function open(url, path = AUTH_PAGES.signIn, query = {}) {
  const link = newSignInLink(url, query, path);
  const deviceFrom = async ({ headers }) =>
    clientOf(url, (await exchangeCode(url, headers.location, link.codeVerifier)).body.token);
  return { ...(await openPage(link.url)), link, deviceFrom };
}

const statusOf = async (device) => (await device.call('GET', '/sync')).status;
const recover = async (url, recoveryCode) =>
  (await open(url, '/auth/forgot-password')).press('Set new password', { ...ana, recoveryCode });

onBothEngines((newDatabase) => {
  const startEmpty = standInsOn(newDatabase);
  async function start(options) {
    const server = await startEmpty(options);
    const { recoveryCode } = await (await open(server.url)).press('Create account', ana);
    return { ...server, recoveryCode, phone: await signUp(server.url, ana) };
  }

  test('a password change signs this device in and the others out, at once', async () => {
    const { url, phone, recoveryCode, waitingPulls } = await start();
    const waiting = phone.call('GET', `/sync?since=${(await phone.pull()).cursor}&wait=25`);
    await until(() => waitingPulls() === 1);
    const form = await open(url, AUTH_PAGES.changePassword);
    const done = await form.press('Change password', { ...ana, newPassword });
    expect(await statusOf(await form.deviceFrom(done))).toBe(200);
    expect(waitingPulls()).toBe(0);
    expect([(await waiting).status, await statusOf(phone)]).toEqual([401, 401]);

    await expect(signUp(url, ana)).rejects.toThrow('do not match');
    expect((await signUp(url, { ...ana, password: newPassword })).userId).toBe(phone.userId);
    expect((await recover(url, recoveryCode)).status).toBe(200);
  });

  test('a new recovery code replaces the old one and signs nobody out', async () => {
    const { url, phone, recoveryCode } = await start();
    const form = await open(url, AUTH_PAGES.newRecoveryCode);
    const page = await form.press('Get new code', ana);
    expect(await statusOf(await form.deviceFrom(await page.press('Continue')))).toBe(200);
    expect(await statusOf(phone)).toBe(200);
    expect((await recover(url, recoveryCode)).status).toBe(400);
    expect((await recover(url, page.recoveryCode)).status).toBe(200);
  });

  test('both forms refuse a wrong password, which counts as a guess', async () => {
    const { url, phone, recoveryCode } = await start({ env: { MAX_FAILED_SIGN_INS: '3' } });
    const change = await open(url, AUTH_PAGES.changePassword);
    const short = await change.press('Change password', { ...ana, newPassword: 'short' });
    expect(short.problems).toEqual(['Use 8 to 200 characters.']);
    const refused = await change.press('Change password', wrong);
    expect(refused.problems).toEqual(['That name and password do not match.']);
    expect(refused.text).not.toContain(newPassword);
    const renew = await open(url, AUTH_PAGES.newRecoveryCode);
    expect((await renew.press('Get new code', wrong)).status).toBe(400);
    expect(await statusOf(phone)).toBe(200);
    expect((await recover(url, recoveryCode)).status).toBe(200);

    expect((await refused.press('Change password', wrong)).status).toBe(400);
    expect((await renew.press('Get new code', ana)).status).toBe(429);
  });

  describe.each([
    ['creating an account', AUTH_PAGES.signIn, 'Create account', { name: 'bea' }],
    ['a recovery', '/auth/forgot-password', 'Set new password', {}],
    ['asking for one', AUTH_PAGES.newRecoveryCode, 'Get new code', {}],
  ])('the code after %s', (_, path, button, change) => {
    test('is shown again to that browser alone, until Continue', async () => {
      const { url, recoveryCode, backUp } = await start({ env: { MAX_ACCOUNTS: '2' } });
      const form = await open(url, path);
      const fields = { ...ana, recoveryCode, ...change };
      const page = await form.press(button, fields);
      expect(page.recoveryCode).toMatch(/^(\w{4}-){4}\w{4}$/);
      const resent = await form.press(button, fields);
      for (const again of [resent, await page.visit(page.url), await form.visit(form.url)]) {
        expect(again.recoveryCode).toBe(page.recoveryCode);
      }
      expect((await openPage(page.url)).recoveryCode).toBeUndefined();
      expect((await page.visit(newSignInLink(url).url)).recoveryCode).toBeUndefined();
      const stored = JSON.stringify(await backUp());
      const ticket = /name="ticket" value="([^"]+)"/.exec(page.text)[1];
      for (const secret of [page.recoveryCode, page.recoveryCode.replaceAll('-', ''), ticket]) {
        expect(stored).not.toContain(secret);
      }

      expect(await statusOf(await form.deviceFrom(await resent.press('Continue')))).toBe(200);
      expect((await page.visit(page.url)).recoveryCode).toBeUndefined();
      const recovery = await open(url, '/auth/forgot-password');
      const typed = { ...fields, recoveryCode: page.recoveryCode };
      expect((await recovery.press('Set new password', typed)).status).toBe(200);
    });
  });

  test('a code is not shown again after an hour, or once it has been replaced', async () => {
    let time = Date.now();
    const { url } = await start({ now: () => time });
    const ask = async () =>
      (await open(url, AUTH_PAGES.newRecoveryCode)).press('Get new code', ana);
    const shown = async (page) => (await page.visit(page.url)).recoveryCode;
    const [replaced, latest] = [await ask(), await ask()];
    expect([await shown(replaced), await shown(latest)]).toEqual([undefined, latest.recoveryCode]);
    time += 60 * 60_000;
    expect(await shown(latest)).toBeUndefined();
  });

  test('going back to create another account shows the code of that one', async () => {
    const { url } = await startEmpty();
    const form = await open(url);
    const mistyped = await form.press('Create account', { ...ana, name: 'anna' });
    const page = await form.press('Create account', ana);
    expect(page.recoveryCode).not.toBe(mistyped.recoveryCode);
    const device = await form.deviceFrom(await page.press('Continue'));
    expect((await device.call('GET', '/account')).body).toEqual({ name: 'ana' });
  });
});

describe('login_hint', () => {
  const start = standInsOn();

  test.each(Object.values(AUTH_PAGES))('fills in the name on %s, as text', async (path) => {
    const { url } = await start();
    const page = await open(url, path, { login_hint: '"ana"' });
    expect(page.text).toContain('value="&#34;ana&#34;"');
    expect((await page.follow('Forgot password')).text).toContain('value="&#34;ana&#34;"');
    expect((await open(url, path, { login_hint: 'a'.repeat(2000) })).status).toBe(200);
  });
});
