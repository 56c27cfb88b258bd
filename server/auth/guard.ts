/** Lets only requests with a live token into a scope, before their body is read. */
import type { FastifyInstance, FastifyRequest } from 'fastify';

import type { ServerContext } from '../context';
import { sessionChecker, type Caller } from './sessions';
import { HttpError } from '../http/errors';
import { limitRequests } from '../http/limits';

export const notSignedIn = () => new HttpError(401, 'Sign in to continue.');

export const callerOf = (request: FastifyRequest) => request.getDecorator<Caller>('caller');

export function requireSession(scope: FastifyInstance, context: ServerContext) {
  const checkSession = sessionChecker(context);
  scope.decorateRequest('caller', null);
  scope.addHook('onRequest', async (request) => {
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const caller = token && (await checkSession(token));
    if (!caller) throw notSignedIn();
    request.setDecorator('caller', caller);
  });
  limitRequests(scope, context.settings.MAX_REQUESTS, (request) => callerOf(request).userId);
}
