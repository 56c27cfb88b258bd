/** Lets only requests with a live token into a scope, before their body is read. */
import type { FastifyInstance, FastifyRequest } from 'fastify';

import type { ServerContext } from '../context';
import { sha256 } from './secrets';
import { notSignedIn, sessionChecker, type Caller } from './sessions';
import { limitRequests } from '../http/limits';

export const callerOf = (request: FastifyRequest) => request.getDecorator<Caller>('caller');

export function requireSession(scope: FastifyInstance, context: ServerContext) {
  const checkSession = sessionChecker(context, scope.log);
  scope.decorateRequest('caller', null);
  scope.addHook('onRequest', async (request) => {
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (!token) throw notSignedIn();
    request.setDecorator('caller', await checkSession(sha256(token)));
  });
  limitRequests(scope, context.settings.MAX_REQUESTS, (request) => callerOf(request).userId);
}
