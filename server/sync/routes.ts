/** `GET /sync` and `POST /sync`. */
import { constants } from 'node:zlib';

import type { FastifyReply, FastifyRequest } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import pLimit from 'p-limit';

import {
  PAGE_LIMITS,
  pullQuerySchema,
  pushBodySchema,
  SYNC_HEADERS,
  type PushAnswer,
} from '@/domain/protocol';

import { callerOf } from '../auth/guard';
import { refusalOf, sessionChecker } from '../auth/sessions';
import type { ServerContext } from '../context';
import type { Standing } from './checkpoints';
import { pullPage } from './pull';
import { pushItems } from './push';
import { waitForNews } from './wait';
import { formatCount, HttpError } from '../http/errors';
import { paceLargeBodies } from '../http/pacing';

/** When thousands wake together, the rest queue here, and not ahead of pushes at the database. */
const PULLS_AT_ONCE = 8;

/** A few packets leave together, so compressing them would only add time at both ends. */
const SMALL_PAGE_BYTES = 4096;

function knownCheckpoints({ headers }: FastifyRequest): string[] {
  const list = headers[SYNC_HEADERS.known]?.toString();
  return list ? list.split(',').map((checkpoint) => checkpoint.trim()) : [];
}

const deviceOf = ({ headers }: FastifyRequest) => headers[SYNC_HEADERS.device]?.toString();

function tellStanding(reply: FastifyReply, { checkpoint, lost }: Standing) {
  reply.header(SYNC_HEADERS.latest, checkpoint);
  if (lost) reply.header(SYNC_HEADERS.lost, 'true');
}

export const syncRoutes: FastifyPluginAsyncZod<ServerContext> = async (app, context) => {
  const { MAX_PUSH_BYTES, MAX_PUSH_ITEMS } = context.settings;
  const checkSession = sessionChecker(context, app.log);
  const inTurn = pLimit(PULLS_AT_ONCE);

  // Devices set their clocks by this header.
  app.addHook('onSend', (_request, reply, _payload, done) => {
    reply.header(SYNC_HEADERS.time, context.now());
    done();
  });

  const pullOptions = {
    schema: { querystring: pullQuerySchema },
    compress: {
      threshold: SMALL_PAGE_BYTES,
      // As streams, many pages at once would each hold a compressor of several megabytes.
      syncThreshold: 2 * PAGE_LIMITS.bytes,
      brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 2 } },
    },
  };

  app.get('/sync', pullOptions, async (request, reply) => {
    const { since, limit = PAGE_LIMITS.rows, wait: seconds } = request.query;
    const pull = { since: since ? Date.parse(since) : 0, limit, known: knownCheckpoints(request) };
    const caller = callerOf(request);
    const afterWait =
      seconds !== undefined &&
      (await waitForNews(context, checkSession, {
        caller,
        pull,
        seconds,
        device: deviceOf(request),
        response: reply.raw,
      }));
    const { page, ...standing } = await inTurn(pullPage, context.db, afterWait || caller, pull);
    tellStanding(reply, standing);
    if (afterWait) reply.header(SYNC_HEADERS.waited, 'true');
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
      const { userId, tokenHash } = callerOf(request);
      const sender = { known: knownCheckpoints(request), device: deviceOf(request) };
      const outcome = await pushItems(context, userId, request.body.items, sender);
      if (!outcome) throw await refusalOf(context, tokenHash);
      const { rejected, ...standing } = outcome;
      tellStanding(reply, standing);
      return reply.code(rejected.length > 0 ? 422 : 200).send({ rejected } satisfies PushAnswer);
    },
  );
};
