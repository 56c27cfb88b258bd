/** The sign-in pages that the app opens in a browser. */
import cookie from '@fastify/cookie';
import csrfProtection from '@fastify/csrf-protection';
import formbody from '@fastify/formbody';
import type { FastifyPluginAsync, FastifyReply, FastifyRequest } from 'fastify';

import type { ServerContext } from '../context';
import { statusFor, type RequestError } from '../http/errors';
import { addressOf, limitRequests } from '../http/limits';
import { servesHttps } from '../settings';
import { formHandlers } from './forms';
import { sendPage } from './layout';
import { forgotPasswordPage, PAGE_PATHS, signInPage } from './views';
import { readerOf, visitOf, type Visit } from './visit';

function refuseLink(reply: FastifyReply) {
  const reader = readerOf(reply);
  return sendPage(reader, 400, {
    title: reader.t('This link does not work'),
    lead: reader.t('Close this page and start again from the app.'),
  });
}

export const pageRoutes: FastifyPluginAsync<ServerContext> = async (app, context) => {
  const { settings } = context;
  const secure = servesHttps(settings);
  await app.register(formbody);
  await app.register(cookie);
  await app.register(csrfProtection, {
    cookieKey: secure ? '__Host-pitchtracker-csrf' : 'pitchtracker-csrf',
    cookieOpts: { path: '/', httpOnly: true, sameSite: 'lax', secure },
  });
  limitRequests(app, settings.MAX_REQUESTS, addressOf);

  const withVisit =
    (handle: (visit: Visit) => unknown) =>
    async (_request: FastifyRequest, reply: FastifyReply) => {
      const visit = visitOf(reply, settings);
      return visit ? handle(visit) : refuseLink(reply);
    };

  /** The form that the visitor is on, for showing it or showing it again. */
  function showForm(visit: Visit, status = 200, problem?: string) {
    const isRecovery = visit.reply.request.routeOptions.url === PAGE_PATHS.recover;
    const page = isRecovery ? forgotPasswordPage : signInPage;
    return sendPage(visit, status, page(visit, { form: problem }));
  }

  function explain(status: number, { t }: Visit) {
    if (status === 403) return t('This page had expired. Check that cookies are on and try again.');
    if (status !== 429) return t('Something went wrong. Try again.');
    return t('The limit is {{max}} requests a minute. Wait a little and try again.', {
      max: settings.MAX_REQUESTS,
    });
  }

  app.setErrorHandler((error: RequestError, request, reply) => {
    const status = statusFor(error, request);
    return withVisit((visit) => showForm(visit, status, explain(status, visit)))(request, reply);
  });

  app.get(PAGE_PATHS.signIn, withVisit(showForm));
  app.get(PAGE_PATHS.recover, withVisit(showForm));
  // Reached when a browser restores the tab after a form was sent.
  app.get(PAGE_PATHS.create, withVisit(showForm));
  app.get(PAGE_PATHS.proceed, withVisit(showForm));

  const forms = formHandlers(app, context);
  const checked = { preHandler: app.csrfProtection };
  app.post(PAGE_PATHS.signIn, checked, withVisit(forms.signIn));
  app.post(PAGE_PATHS.create, checked, withVisit(forms.create));
  app.post(PAGE_PATHS.recover, checked, withVisit(forms.recover));
  app.post(PAGE_PATHS.proceed, checked, withVisit(forms.proceed));
};
