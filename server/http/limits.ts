/** Counts attempts per key and time window, in this process's memory. */
import { normalizeIP, type RateLimitOptions } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import { formatCount, HttpError } from './errors';

/** Past this many keys, each allowance forgets the one that it saw longest ago. */
const KEPT_KEYS = 50_000;

export interface Allowance {
  /** Uses one attempt. When none was left it sets Retry-After and answers false. */
  take(reply: FastifyReply): Promise<boolean>;
  /** Attempts are taken first and returned after, so that parallel ones cannot outrun the count. */
  giveBack(reply: FastifyReply): Promise<unknown>;
}

type KeyOf = (request: FastifyRequest) => string;

/** An IPv6 client holds a whole /64, which counts as one address. */
export const addressOf: KeyOf = (request) => normalizeIP(request.ip);

export function createAllowance(
  app: FastifyInstance,
  { max, minutes, keyOf }: { max: number; minutes: number; keyOf: KeyOf },
): Allowance {
  const options: RateLimitOptions = {
    max,
    timeWindow: minutes * 60_000,
    keyGenerator: keyOf,
    cache: KEPT_KEYS,
  };
  const count = app.createRateLimit(options);
  return {
    async take(reply) {
      const state = await count(reply.request);
      if (state.isAllowed || !state.isExceeded) return true;
      await count(reply.request, { refund: true });
      reply.header('retry-after', state.ttlInSeconds);
      return false;
    },
    giveBack: (reply) => count(reply.request, { refund: true }),
  };
}

/** Makes a function that counts a request, and throws past `max` a minute for one key. */
export function requestCounter(app: FastifyInstance, max: number, keyOf: KeyOf) {
  const allowance = createAllowance(app, { max, minutes: 1, keyOf });
  return async (reply: FastifyReply) => {
    if (await allowance.take(reply)) return;
    throw new HttpError(429, `The limit is ${formatCount(max)} requests a minute.`);
  };
}

/** Counts every request in `scope`. */
export function limitRequests(scope: FastifyInstance, max: number, keyOf: KeyOf) {
  const countRequest = requestCounter(scope, max, keyOf);
  scope.addHook('onRequest', (_request, reply) => countRequest(reply));
}
