/** What happens when each form is sent. */
import type { FastifyInstance } from 'fastify';

import { sendPage } from './layout';
import { forgotPasswordPage, recoveryCodePage, signInPage, type Problems } from './views';
import { formOf, type Visit } from './visit';
import {
  checkPassword,
  createAccount,
  recoverAccount,
  type Identity,
  type NewCredentials,
} from '../auth/accounts';
import {
  foldName,
  isValidName,
  isValidPassword,
  MAX_NAME_LENGTH,
  PASSWORD_LENGTH,
} from '../auth/credentials';
import { issueGrant, redeemGrant } from '../auth/grants';
import { sha256 } from '../auth/secrets';
import type { ServerContext } from '../context';
import { addressOf, createAllowance } from '../http/limits';

function problemsWith({ form, t }: Visit): Problems | null {
  const problems: Problems = {};
  if (!isValidName(form.name)) {
    problems.name = t('Use 1 to {{max}} characters.', { max: MAX_NAME_LENGTH });
  }
  if (!isValidPassword(form.password)) {
    problems.password = t('Use {{min}} to {{max}} characters.', PASSWORD_LENGTH);
  }
  return Object.keys(problems).length > 0 ? problems : null;
}

const refuseSignIn = (visit: Visit, status: number, problems: Problems) =>
  sendPage(visit, status, signInPage(visit, problems));

const refuseRecovery = (visit: Visit, status: number, problems: Problems) =>
  sendPage(visit, status, forgotPasswordPage(visit, problems));

async function returnToApp(context: ServerContext, { link, reply }: Visit, identity: Identity) {
  const target = new URL(link.redirect_uri);
  target.searchParams.set('code', await issueGrant(context, 'code', identity, link.code_challenge));
  target.searchParams.set('state', link.state);
  return reply.redirect(target.href, 303);
}

async function showRecoveryCode(context: ServerContext, visit: Visit, made: NewCredentials) {
  const ticket = await issueGrant(context, 'ticket', made.identity, visit.link.code_challenge);
  return sendPage(visit, 200, recoveryCodePage(visit, made.recoveryCode, ticket));
}

export function formHandlers(app: FastifyInstance, context: ServerContext) {
  const { MAX_FAILED_SIGN_INS, MAX_NEW_ACCOUNTS } = context.settings;
  const guesses = createAllowance(app, {
    max: MAX_FAILED_SIGN_INS,
    minutes: 5,
    keyOf: (request) => sha256(`${addressOf(request)} ${foldName(formOf(request).name)}`),
  });
  const newAccounts = createAllowance(app, {
    max: MAX_NEW_ACCOUNTS,
    minutes: 60,
    keyOf: addressOf,
  });

  const tooManyGuesses = ({ t }: Visit) => ({
    form: t('The limit is {{max}} failed attempts in 5 minutes. Wait a little and try again.', {
      max: MAX_FAILED_SIGN_INS,
    }),
  });

  async function signIn(visit: Visit) {
    const { form, reply, t } = visit;
    if (!(await guesses.take(reply))) return refuseSignIn(visit, 429, tooManyGuesses(visit));
    const identity = await checkPassword(context, form);
    if (!identity) {
      return refuseSignIn(visit, 400, {
        form: visit.signUpsOpen
          ? t('That name and password do not match. If you are new, choose “Create account”.')
          : t('That name and password do not match.'),
      });
    }
    await guesses.giveBack(reply);
    return returnToApp(context, visit, identity);
  }

  async function create(visit: Visit) {
    const { form, reply, t } = visit;
    if (!visit.signUpsOpen) return refuseSignIn(visit, 403, {});
    const problems = problemsWith(visit);
    if (problems) return refuseSignIn(visit, 400, problems);
    if (!(await newAccounts.take(reply))) {
      return refuseSignIn(visit, 429, {
        form: t('The limit is {{max}} new accounts an hour from one address. Try again later.', {
          max: MAX_NEW_ACCOUNTS,
        }),
      });
    }
    const made = await createAccount(context, form);
    if (made) return showRecoveryCode(context, visit, made);
    await newAccounts.giveBack(reply);
    return refuseSignIn(visit, 409, { name: t('That name is taken. Sign in, or choose another.') });
  }

  async function recover(visit: Visit) {
    const { form, reply, t } = visit;
    const problems = problemsWith(visit);
    if (problems) return refuseRecovery(visit, 400, problems);
    if (!(await guesses.take(reply))) return refuseRecovery(visit, 429, tooManyGuesses(visit));
    const made = await recoverAccount(context, form);
    if (!made) {
      return refuseRecovery(visit, 400, {
        recoveryCode: t('That name and recovery code do not match.'),
      });
    }
    await guesses.giveBack(reply);
    return showRecoveryCode(context, visit, made);
  }

  async function proceed(visit: Visit) {
    const { form, link, t } = visit;
    const identity = await redeemGrant(context, 'ticket', form.ticket, link.code_challenge);
    if (identity) return returnToApp(context, visit, identity);
    return refuseSignIn(visit, 400, { form: t('Your account is ready. Sign in to continue.') });
  }

  return { signIn, create, recover, proceed };
}
