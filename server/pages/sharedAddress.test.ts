/** Behind a proxy that the server was not told of, strangers share the owner's address. */
import { exchangeCode, newAccount, newSignInLink } from '../testing/accounts';
import { openPage } from '../testing/browser';
import { onBothEngines, standInsOn } from '../testing/engines';

/** Answers the browser that created the account. */
async function create(url, account) {
  const page = await (await openPage(newSignInLink(url).url)).press('Create account', account);
  return page.press('Continue');
}

async function signIn(url, account, browser = { visit: openPage }) {
  const link = newSignInLink(url);
  return { link, ...(await (await browser.visit(link.url)).press('Sign in', account)) };
}

onBothEngines((newDatabase) => {
  const start = standInsOn(newDatabase);

  test("a stranger's guesses do not lock out a browser that has signed in before", async () => {
    const { url } = await start({ env: { MAX_FAILED_SIGN_INS: '2' } });
    const account = newAccount();
    const [owner, stranger] = [await create(url, account), await create(url, newAccount())];
    const wrong = { name: account.name.toUpperCase(), password: 'not the password' };
    const status = async (...attempt) => (await signIn(url, ...attempt)).status;

    // Having an account of their own gives the stranger no more guesses at this one.
    expect([await status(wrong), await status(wrong, stranger)]).toEqual([400, 400]);
    expect([await status(account), await status(account, stranger)]).toEqual([429, 429]);
    expect(await status(account, owner)).toBe(303);
    expect([await status(wrong, owner), await status(wrong, owner)]).toEqual([400, 400]);
    expect(await status(account, owner)).toBe(429);
  });

  test("a stranger's requests do not either", async () => {
    const { url } = await start({ env: { MAX_REQUESTS: '3' } });
    const account = newAccount();
    const owner = await create(url, account);
    expect((await openPage(newSignInLink(url).url)).status).toBe(429);
    const madeUp = async () => (await exchangeCode(url, '?code=made-up', 'x'.repeat(43))).status;
    expect([await madeUp(), await madeUp(), await madeUp(), await madeUp()]).toEqual([
      400, 400, 400, 429,
    ]);

    const { link, headers } = await signIn(url, account, owner);
    expect((await exchangeCode(url, headers.location, link.codeVerifier)).status).toBe(200);
  });

  test('an account knows its 20 latest browsers', async () => {
    let time = Date.now();
    const { url } = await start({ env: { MAX_FAILED_SIGN_INS: '1' }, now: () => time++ });
    const account = newAccount();
    const browsers = [await create(url, account)];
    while (browsers.length < 21) browsers.push(await signIn(url, account));
    await signIn(url, { ...account, password: 'not the password' });
    expect((await signIn(url, account, browsers[0])).status).toBe(429);
    expect((await signIn(url, account, browsers[1])).status).toBe(303);
  });
});

describe('the cookie', () => {
  const start = standInsOn();

  test("outlasts the browser's session, and another site's form cannot replace it", async () => {
    const { url } = await start();
    const cookies = async (...request) =>
      (await openPage(newSignInLink(url).url, ...request)).headers['set-cookie'].join('\n');
    expect(await cookies()).toMatch(/^pitchtracker-browser=.*Max-Age=34560000.*HttpOnly/m);
    expect(await cookies({ 'sec-fetch-site': 'cross-site' }, 'name=a')).not.toContain('-browser=');
  });
});
