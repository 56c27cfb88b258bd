/** What every page knows about its request: the app's sign-in link, the language and the form. */
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';

import { APP_REDIRECT_URI } from '@/domain/session';

import type { Ticket } from '../auth/heldCodes';
import { deriveSecret } from '../auth/secrets';
import { servesHttps, type Settings } from '../settings';
import { browserOf } from './browserCookie';
import { LANGUAGES, translatorFor, type Translate } from './language';

const linkSchema = z.object({
  redirect_uri: z.string(),
  state: z.string().regex(/^[\w.~-]{1,200}$/),
  code_challenge: z.string().regex(/^[\w-]{43}$/),
  code_challenge_method: z.literal('S256').default('S256'),
  /** The name to fill in. It is only a help, so a bad one is dropped. */
  login_hint: z.string().max(1000).catch(''),
});

const typedText = z.string().catch('');
const formSchema = z.object({
  name: typedText,
  password: typedText,
  newPassword: typedText,
  recoveryCode: typedText,
  ticket: typedText,
});

export type SignInLink = z.output<typeof linkSchema>;

export interface Reader {
  reply: FastifyReply;
  language: string;
  t: Translate;
}

export interface Visit extends Reader {
  link: SignInLink;
  form: z.output<typeof formSchema>;
  signUpsOpen: boolean;
  /** The same on every request of this browser under this link, so that a reload finds its code. */
  ticket: Ticket;
}

/** Made from the settings and the socket, never from a header, which a client could forge. */
function allowedRedirects(request: FastifyRequest, settings: Settings) {
  const localHosts = servesHttps(settings) ? [] : ['localhost', '127.0.0.1', '[::1]'];
  const origins = localHosts.map(
    (host) => new URL(`http://${host}:${request.socket.localPort ?? ''}`).origin,
  );
  if (settings.PUBLIC_URL) origins.push(settings.PUBLIC_URL);
  const ownPages = origins.map((origin) => `${origin}/signed-in`);
  return [APP_REDIRECT_URI, ...ownPages, ...settings.EXTRA_REDIRECT_URIS];
}

export const formOf = (request: FastifyRequest) => formSchema.parse({ ...(request.body ?? {}) });

export function readerOf(reply: FastifyReply): Reader {
  const language = reply.request.language(LANGUAGES) || 'en';
  return { reply, language, t: translatorFor(language) };
}

/** Null when the link is malformed or would send the code somewhere else. */
export function visitOf(reply: FastifyReply, settings: Settings): Visit | null {
  const { request } = reply;
  const link = linkSchema.safeParse(request.query).data;
  if (!link || !allowedRedirects(request, settings).includes(link.redirect_uri)) return null;
  const codeChallenge = link.code_challenge;
  return {
    ...readerOf(reply),
    link,
    form: request.method === 'POST' ? formOf(request) : formSchema.parse({ name: link.login_hint }),
    signUpsOpen: settings.SIGN_UPS === 'open',
    ticket: { secret: deriveSecret(browserOf(request).secret, codeChallenge), codeChallenge },
  };
}
