/** Reads only a few large bodies at a time. The rest wait in the network, not in memory. */
import type { ServerResponse } from 'node:http';

import type { FastifyReply, FastifyRequest } from 'fastify';
import pLimit from 'p-limit';

const SMALL_BODY_BYTES = 32 * 1024;
const AT_ONCE = 4;
/** A slow or broken upload then goes on beside the others, instead of holding them up. */
const LONGEST_TURN_MS = 250;

const endOfTurn = (response: ServerResponse) =>
  new Promise<void>((resolve) => {
    if (response.closed) return resolve();
    response.once('close', resolve);
    setTimeout(resolve, LONGEST_TURN_MS).unref();
  });

/** Makes an `onRequest` hook. */
export function paceLargeBodies() {
  const inTurn = pLimit(AT_ONCE);
  return ({ headers }: FastifyRequest, reply: FastifyReply, admit: () => void) => {
    if (Number(headers['content-length']) <= SMALL_BODY_BYTES) return admit();
    void inTurn(() => {
      admit();
      return endOfTurn(reply.raw);
    });
  };
}
