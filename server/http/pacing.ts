/** Reads only a few large bodies at a time. The rest wait in the network, not in memory. */
import type { FastifyReply, FastifyRequest } from 'fastify';

import { createTurns } from '../turns';

const SMALL_BODY_BYTES = 32 * 1024;
const AT_ONCE = 4;
/** A slow or broken upload then goes on beside the others, instead of holding them up. */
const LONGEST_TURN_MS = 250;

/** Makes an `onRequest` hook. */
export function paceLargeBodies() {
  const waitForTurn = createTurns(AT_ONCE);
  return async ({ headers }: FastifyRequest, reply: FastifyReply) => {
    if (Number(headers['content-length']) <= SMALL_BODY_BYTES) return;
    const endTurn = await waitForTurn();
    if (reply.raw.closed) return endTurn();
    reply.raw.once('close', endTurn);
    setTimeout(endTurn, LONGEST_TURN_MS).unref();
  };
}
