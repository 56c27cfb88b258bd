/** The API for starting a session, ending it, and reading or deleting the account. */
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { accountSchema } from '@/domain/protocol';

import type { ServerContext } from '../context';
import { deleteAccount, findAccountName } from './accounts';
import { redeemGrant } from './grants';
import { callerOf } from './guard';
import { sha256 } from './secrets';
import { endSession, refusalOf, startSession } from './sessions';
import { HttpError } from '../http/errors';
import { addressOf, requestCounter } from '../http/limits';

const exchangeSchema = z.object({
  code: z.string().min(1),
  codeVerifier: z.string().regex(/^[\w.~-]{43,128}$/, 'Expected 43 to 128 URL-safe characters'),
});

export const sessionExchangeRoute: FastifyPluginAsyncZod<ServerContext> = async (app, context) => {
  const countRequest = requestCounter(app, context.settings.MAX_REQUESTS, addressOf);

  app.post('/auth/session', { schema: { body: exchangeSchema } }, async ({ body }, reply) => {
    const identity = await redeemGrant(context, 'code', body.code, sha256(body.codeVerifier));
    const session = identity && (await startSession(context, identity));
    if (session) return session;
    // Only failures count, so that strangers at one address cannot hold up a right code.
    await countRequest(reply);
    throw new HttpError(400, 'The sign-in code is wrong, used or expired.');
  });
};

export const accountRoutes: FastifyPluginAsyncZod<ServerContext> = async (app, context) => {
  app.delete('/auth/session', async (request, reply) => {
    await endSession(context, callerOf(request));
    return reply.code(204).send();
  });

  app.get('/account', async (request) => {
    const { userId, tokenHash } = callerOf(request);
    const name = await findAccountName(context, userId);
    if (name === undefined) throw await refusalOf(context, tokenHash);
    return accountSchema.parse({ name });
  });

  app.delete('/account', async (request, reply) => {
    await deleteAccount(context, callerOf(request).userId);
    return reply.code(204).send();
  });
};
