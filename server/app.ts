/** Puts the server together: the sign-in pages, the API and the web app. */
import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import fastifyStatic from '@fastify/static';
import fastify, { type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';

import { requireSession } from './auth/guard';
import { accountRoutes, sessionExchangeRoute } from './auth/routes';
import type { ServerContext } from './context';
import { answerError, HttpError } from './http/errors';
import { securityHeaders } from './http/headers';
import { loggerOptions } from './http/logging';
import { warnOfUntrustedProxy } from './http/proxyWarning';
import { webAppRoutes } from './http/webApp';
import { pageRoutes } from './pages/routes';
import { relayWakeUps } from './sync/relay';
import { syncRoutes } from './sync/routes';

export async function buildApp(context: ServerContext): Promise<FastifyInstance> {
  const { settings } = context;
  const app = fastify({
    logger: loggerOptions(settings),
    trustProxy: settings.TRUST_PROXY.length > 0 && settings.TRUST_PROXY,
    bodyLimit: 16 * 1024,
    requestTimeout: 120_000,
    frameworkErrors: (_error, request, reply) =>
      answerError(new HttpError(400, 'The address is not valid.'), request, reply),
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler((_request, reply) => reply.code(404).send({ message: 'Not found.' }));

  if (settings.TRUST_PROXY.length === 0) warnOfUntrustedProxy(app);
  if (settings.DATABASE_URL) relayWakeUps(app, context.wakeUps, settings.DATABASE_URL);
  app.addHook('preClose', async () => context.wakeUps.close());

  await app.register(helmet, securityHeaders(settings));
  await app.register(compress);
  await app.register(rateLimit, { global: false });
  await app.register(fastifyStatic, { serve: false, acceptRanges: false, dotfiles: 'ignore' });

  await app.register(webAppRoutes, context);
  await app.register(async (uncached) => {
    uncached.addHook('onRequest', async (_request, reply) => {
      reply.header('cache-control', 'no-store');
    });
    uncached.get('/health', (_request, reply) => reply.code(204).send());
    await uncached.register(pageRoutes, context);
    await uncached.register(sessionExchangeRoute, context);
    await uncached.register(async (signedIn) => {
      requireSession(signedIn, context);
      await signedIn.register(accountRoutes, context);
      await signedIn.register(syncRoutes, context);
    });
  });
  return app;
}
