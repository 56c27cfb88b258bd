/** Every refusal of the API as `{message}`, some with a `code`. */
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { z } from 'zod';

export class HttpError extends Error {
  readonly statusCode: number;
  /** For a refusal that clients must tell from others of its status. */
  readonly code: string | undefined;

  constructor(statusCode: number, message: string, code?: string) {
    super(message);
    this.statusCode = statusCode;
    this.code = code;
  }
}

export type RequestError = Error & { statusCode?: number; code?: string };

export const formatCount = (count: number) => count.toLocaleString('en');

export function formatBytes(bytes: number) {
  const megabytes = bytes / 1024 / 1024;
  return Number.isInteger(megabytes) ? `${megabytes} MB` : `${formatCount(bytes)} bytes`;
}

export const describeIssue = ({ issues: [issue] }: z.ZodError) =>
  `${issue?.path.join('.')}: ${issue?.message}`;

/** The status for `error`. The server's own faults are logged on the way. */
export function statusFor(error: RequestError, request: FastifyRequest): number {
  if (error.statusCode && error.statusCode < 500) return error.statusCode;
  request.log.error({ err: error, req: request }, 'request failed');
  return 500;
}

export function answerError(error: RequestError, request: FastifyRequest, reply: FastifyReply) {
  const code = error instanceof HttpError ? error.code : undefined;
  const answer = (status: number, message: string) =>
    void reply.code(status).send({ message, code });
  if (error.code === 'FST_ERR_CTP_INVALID_MEDIA_TYPE') return answer(400, 'The body must be JSON.');
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return answer(413, `The body may be at most ${formatBytes(request.routeOptions.bodyLimit)}.`);
  }
  const status = statusFor(error, request);
  if (status === 401) reply.header('www-authenticate', 'Bearer');
  // A bad batch can have thousands of findings, and the first are enough to act on.
  answer(status, status === 500 ? 'The server failed. Try again.' : error.message.slice(0, 300));
}
