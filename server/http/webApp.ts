/** Serves the built web app, with its one page for every route of the app, and the fonts. */
import type { FastifyPluginAsync } from 'fastify';

import { HASHED_NAME, NOT_AN_APP_ROUTE, SHARE_PATH } from '../../src/domain/webApp';
import type { ServerContext } from '../context';

const FOR_GOOD = { maxAge: '1y', immutable: true };
/** Two builds' pages have the same size, and some installs fix every file's date. */
const ALWAYS_AFRESH = { maxAge: 0, etag: false, lastModified: false };

export const webAppRoutes: FastifyPluginAsync<ServerContext> = async (app, { webDir, fontDir }) => {
  app.get<{ Params: { file: string } }>('/auth/fonts/:file', (request, reply) =>
    reply.sendFile(request.params.file, fontDir, { maxAge: '30d' }),
  );

  app.get<{ Params: { '*': string } }>('/*', (request, reply) => {
    const path = request.params['*'];
    const file = NOT_AN_APP_ROUTE.test(`/${path}`) ? path : 'index.html';
    const caching = HASHED_NAME.test(file) ? FOR_GOOD : ALWAYS_AFRESH;
    return reply.sendFile(file, webDir, { ...caching, index: false });
  });

  // A share gets here only while the browser has no service worker. Its text is left unread, since
  // passing it on in an address would put a private link into a proxy's log.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', (_request, _body, done) => done(null));
  app.post(SHARE_PATH, (_request, reply) => reply.redirect('/log', 303));
};
