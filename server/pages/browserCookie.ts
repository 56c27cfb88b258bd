/** A lasting cookie that tells one browser from another. */
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import { accountsKnownTo } from '../auth/knownBrowsers';
import { newSecret } from '../auth/secrets';
import type { ServerContext } from '../context';
import { servesHttps, type Settings } from '../settings';

/** The longest that browsers keep a cookie. */
const LIFETIME_SECONDS = 400 * 24 * 60 * 60;

export interface Browser {
  secret: string;
  /** The folded names of the accounts that it has signed in to. */
  accounts: string[];
}

/** Where it can, the name carries the prefix that stops other hosts from setting the cookie. */
export function pageCookie(name: string, settings: Settings) {
  const secure = servesHttps(settings);
  return {
    name: `${secure ? '__Host-' : ''}pitchtracker-${name}`,
    options: { path: '/', httpOnly: true, sameSite: 'lax', secure } as const,
  };
}

export const browserOf = (request: FastifyRequest) => request.getDecorator<Browser>('browser');

export function renewBrowserCookie(reply: FastifyReply, settings: Settings) {
  const { name, options } = pageCookie('browser', settings);
  reply.setCookie(name, browserOf(reply.request).secret, { ...options, maxAge: LIFETIME_SECONDS });
}

/** Browsers send such a form without cookies, so a new one would replace the one that they have. */
const isForeignForm = ({ method, headers }: FastifyRequest) =>
  method === 'POST' && headers['sec-fetch-site'] === 'cross-site';

export function recognizeBrowsers(scope: FastifyInstance, context: ServerContext) {
  const { name } = pageCookie('browser', context.settings);
  scope.decorateRequest('browser', null);
  scope.addHook('onRequest', async (request, reply) => {
    const given = /^[\w-]{43}$/.exec(request.cookies[name] ?? '')?.[0];
    const browser: Browser = { secret: given ?? newSecret(), accounts: [] };
    // Set first, since the error page needs it if the look-up fails.
    request.setDecorator('browser', browser);
    if (given) browser.accounts = await accountsKnownTo(context, given);
    else if (!isForeignForm(request)) renewBrowserCookie(reply, context.settings);
  });
}
