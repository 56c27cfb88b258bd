/** The pages that the app opens in a browser: the account's forms, and the privacy page. */
import accepts from '@fastify/accepts';
import cookie from '@fastify/cookie';
import csrfProtection from '@fastify/csrf-protection';
import formbody from '@fastify/formbody';
import type { FastifyPluginAsync, FastifyReply, FastifyRequest } from 'fastify';

import { PRIVACY_PAGE } from '@/domain/serverAddress';

import { findHeldCode } from '../auth/heldCodes';
import type { ServerContext } from '../context';
import { browserOf, pageCookie, recognizeBrowsers } from './browserCookie';
import { PAGE_PATHS, type PageName } from './fields';
import { formHandlers, showRecoveryCode, type Handler } from './forms';
import { sendPage } from './layout';
import { privacyPage } from './privacy';
import { FormRefusal, type Problems } from './refusal';
import { formFooter, formPageAt } from './views';
import { readerOf, visitOf, type Visit } from './visit';
import { statusFor, type RequestError } from '../http/errors';
import { addressOf, limitRequests } from '../http/limits';

function refuseLink(reply: FastifyReply) {
  const reader = readerOf(reply);
  return sendPage(reader, 400, {
    title: reader.t('This link does not work'),
    lead: reader.t('Close this page and start again from the app.'),
  });
}

/** The form that the visitor is on, for showing it or showing it again. */
function showForm(visit: Visit, status = 200, problems: Problems = {}) {
  const page = formPageAt(visit.reply.request.routeOptions.url);
  return sendPage(visit, status, { ...page(visit, problems), footer: formFooter(visit) });
}

/** A browser that has signed in counts with its account, as strangers may share its address. */
function visitorOf(request: FastifyRequest) {
  const [account] = browserOf(request).accounts;
  return account === undefined ? addressOf(request) : `account ${account}`;
}

const formRoutes: FastifyPluginAsync<ServerContext> = async (app, context) => {
  const { settings } = context;
  const csrfCookie = pageCookie('csrf', settings);
  await app.register(formbody);
  await app.register(cookie);
  await app.register(csrfProtection, {
    cookieKey: csrfCookie.name,
    cookieOpts: csrfCookie.options,
  });
  recognizeBrowsers(app, context);
  limitRequests(app, settings.MAX_REQUESTS, visitorOf);

  const withVisit = (handle: Handler) => async (_request: FastifyRequest, reply: FastifyReply) => {
    const visit = visitOf(reply, settings);
    return visit ? handle(visit) : refuseLink(reply);
  };

  function explain(status: number, { t }: Visit) {
    if (status === 403) return t('This page had expired. Check that cookies are on and try again.');
    if (status !== 429) return t('Something went wrong. Try again.');
    return t('The limit is {{max}} requests a minute. Wait a little and try again.', {
      max: settings.MAX_REQUESTS,
    });
  }

  app.setErrorHandler((error: RequestError, request, reply) => {
    const status = statusFor(error, request);
    const problems = (visit: Visit) =>
      error instanceof FormRefusal ? error.problems : { form: explain(status, visit) };
    return withVisit((visit) => showForm(visit, status, problems(visit)))(request, reply);
  });

  /** A restored tab asks for the address that its form was sent to, so every address has this. */
  async function showCodeOrForm(visit: Visit) {
    const held = await findHeldCode(context, visit.ticket);
    return held ? showRecoveryCode(visit, held.recoveryCode) : showForm(visit);
  }

  const forms = formHandlers(app, context);
  for (const page of Object.keys(PAGE_PATHS) as PageName[]) {
    app.get(PAGE_PATHS[page], withVisit(showCodeOrForm));
    app.post(PAGE_PATHS[page], { preHandler: app.csrfProtection }, withVisit(forms[page]));
  }
};

export const pageRoutes: FastifyPluginAsync<ServerContext> = async (app, context) => {
  await app.register(accepts);
  // Outside the forms' scope, so that reading it sets no cookie.
  app.get(PRIVACY_PAGE, (_request, reply) => {
    const reader = readerOf(reply);
    return sendPage(reader, 200, privacyPage(reader.t));
  });
  await app.register(formRoutes, context);
};
