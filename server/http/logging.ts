/** What the log may hold: no query, header, body or database detail, since any can carry a secret. */
import type { FastifyServerOptions } from 'fastify';

import type { Settings } from '../settings';

export const pathOf = (url: string) => url.replace(/[?#].*/s, '');

export const loggerOptions = ({ LOG_LEVEL }: Settings): FastifyServerOptions['logger'] => ({
  level: LOG_LEVEL,
  serializers: {
    req: ({ method, url, ip }) => ({ method, url: pathOf(url), remoteAddress: ip }),
    err: ({ name, message, code, stack = '' }) => ({ type: name, message, code, stack }),
  },
});
