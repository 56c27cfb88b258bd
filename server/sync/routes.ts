/** `GET /sync` and `POST /sync`. */
import { constants } from 'node:zlib';

import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { PAGE_LIMITS, pullQuerySchema, pushBodySchema, type PushAnswer } from '@/domain/protocol';

import { callerOf, notSignedIn } from '../auth/guard';
import type { ServerContext } from '../context';
import { pullPage } from './pull';
import { pushItems } from './push';
import { formatCount, HttpError } from '../http/errors';
import { paceLargeBodies } from '../http/pacing';

export const syncRoutes: FastifyPluginAsyncZod<ServerContext> = async (app, context) => {
  const { MAX_PUSH_BYTES, MAX_PUSH_ITEMS } = context.settings;

  const pullOptions = {
    schema: { querystring: pullQuerySchema },
    compress: {
      // As streams, many pages at once would each hold a compressor of several megabytes.
      syncThreshold: 2 * PAGE_LIMITS.bytes,
      brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 2 } },
    },
  };

  app.get('/sync', pullOptions, async (request, reply) => {
    const since = request.query.since ? Date.parse(request.query.since) : 0;
    const page = await pullPage(context.db, callerOf(request), since);
    return reply.type('application/json; charset=utf-8').send(page);
  });

  app.post(
    '/sync',
    {
      bodyLimit: MAX_PUSH_BYTES,
      onRequest: paceLargeBodies(),
      schema: { body: pushBodySchema },
      // Counted first, so that an oversized batch costs no validation.
      async preValidation({ body }) {
        if (!Array.isArray(body?.items) || body.items.length <= MAX_PUSH_ITEMS) return;
        throw new HttpError(413, `A push may hold at most ${formatCount(MAX_PUSH_ITEMS)} items.`);
      },
    },
    async (request, reply) => {
      const rejected = await pushItems(context, callerOf(request).userId, request.body.items);
      if (!rejected) throw notSignedIn();
      return reply.code(rejected.length > 0 ? 422 : 200).send({ rejected } satisfies PushAnswer);
    },
  );
};
