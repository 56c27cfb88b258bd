/** Serves the built web app, with its one page for every route of the app, and the fonts. */
import type { FastifyPluginAsync } from 'fastify';

import type { ServerContext } from '../context';

const NOT_AN_APP_ROUTE = /^(auth|sync|account|health|assets|_expo)(\/|$)|\.[^/]*$/;
const HASHED_NAME = /[.-][0-9a-f]{32}(@[\d.]+x)?\.\w+$/;

export const webAppRoutes: FastifyPluginAsync<ServerContext> = async (app, { webDir, fontDir }) => {
  app.get<{ Params: { file: string } }>('/auth/fonts/:file', (request, reply) =>
    reply.sendFile(request.params.file, fontDir, { maxAge: '30d' }),
  );

  app.get<{ Params: { '*': string } }>('/*', (request, reply) => {
    const path = request.params['*'];
    const file = NOT_AN_APP_ROUTE.test(path) ? path : 'index.html';
    const caching = HASHED_NAME.test(file) ? { maxAge: '1y', immutable: true } : { maxAge: 0 };
    return reply.sendFile(file, webDir, { ...caching, index: false });
  });
};
