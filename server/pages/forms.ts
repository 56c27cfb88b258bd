/** What happens when each form is sent. A handler answers the request, or throws a `FormRefusal`. */
import type { FastifyInstance } from 'fastify';

import { browserOf, renewBrowserCookie } from './browserCookie';
import { limitGuesses } from './guesses';
import { sendPage } from './layout';
import { FormRefusal, requireValid } from './refusal';
import { recoveryCodePage } from './views';
import type { Visit } from './visit';
import * as accounts from '../auth/accounts';
import { foldName } from '../auth/credentials';
import { issueCode, redeemGrant } from '../auth/grants';
import { findHeldCode } from '../auth/heldCodes';
import { rememberBrowser } from '../auth/knownBrowsers';
import type { ServerContext } from '../context';
import { addressOf, createAllowance } from '../http/limits';

export type Handler = (visit: Visit) => unknown;

export const showRecoveryCode = (visit: Visit, recoveryCode: string) =>
  sendPage(visit, 200, recoveryCodePage(visit, recoveryCode));

const wrongPassword = ({ t }: Visit) =>
  new FormRefusal(400, { form: t('That name and password do not match.') });

export function formHandlers(app: FastifyInstance, context: ServerContext) {
  const { settings } = context;
  const guess = limitGuesses(app, settings.MAX_FAILED_SIGN_INS);
  const newAccounts = createAllowance(app, {
    max: settings.MAX_NEW_ACCOUNTS,
    minutes: 60,
    keyOf: addressOf,
  });

  const guessPassword = (visit: Visit) =>
    guess(visit, () => accounts.checkPassword(context, visit.form));

  async function returnToApp({ link, reply }: Visit, identity: accounts.Identity) {
    await rememberBrowser(context, browserOf(reply.request).secret, identity.user_id);
    renewBrowserCookie(reply, settings);
    const target = new URL(link.redirect_uri);
    target.searchParams.set('code', await issueCode(context, identity, link.code_challenge));
    target.searchParams.set('state', link.state);
    return reply.redirect(target.href, 303);
  }

  /** A reload sends the form again. It gets the code that the first sending made. */
  const unlessCodeIsHeld = (handle: Handler) => async (visit: Visit) => {
    const held = await findHeldCode(context, visit.ticket);
    // Not counted as a guess: this browser could read the code without a password.
    const isRepeat =
      held?.name === foldName(visit.form.name) &&
      (await accounts.checkPassword(context, visit.form));
    return isRepeat ? showRecoveryCode(visit, held.recoveryCode) : handle(visit);
  };

  async function signIn(visit: Visit) {
    const identity = await guessPassword(visit);
    if (identity) return returnToApp(visit, identity);
    if (!visit.signUpsOpen) throw wrongPassword(visit);
    const { t } = visit;
    throw new FormRefusal(400, {
      form: t('That name and password do not match. If you are new, choose “Create account”.'),
    });
  }

  async function create(visit: Visit) {
    const { form, reply, t, ticket } = visit;
    if (!visit.signUpsOpen) throw new FormRefusal(403, {});
    requireValid(visit, 'password');
    if (!(await newAccounts.take(reply))) {
      throw new FormRefusal(429, {
        form: t('The limit is {{max}} new accounts an hour from one address. Try again later.', {
          max: settings.MAX_NEW_ACCOUNTS,
        }),
      });
    }
    const made = await accounts.createAccount(context, form, ticket);
    if ('recoveryCode' in made) return showRecoveryCode(visit, made.recoveryCode);
    await newAccounts.giveBack(reply);
    if (made.refusal === 'nameTaken') {
      throw new FormRefusal(409, { name: t('That name is taken. Sign in, or choose another.') });
    }
    throw new FormRefusal(403, {
      form: t('This server is full: its limit on accounts is {{max}}. Ask its owner to raise it.', {
        max: settings.MAX_ACCOUNTS,
      }),
    });
  }

  async function recover(visit: Visit) {
    const { form, t, ticket } = visit;
    requireValid(visit, 'password');
    const recoveryCode = await guess(visit, () => accounts.recoverAccount(context, form, ticket));
    if (recoveryCode) return showRecoveryCode(visit, recoveryCode);
    throw new FormRefusal(400, { recoveryCode: t('That name and recovery code do not match.') });
  }

  async function changePassword(visit: Visit) {
    requireValid(visit, 'newPassword');
    const proven = await guessPassword(visit);
    const { newPassword } = visit.form;
    const identity = proven && (await accounts.changePassword(context, proven, newPassword));
    if (!identity) throw wrongPassword(visit);
    return returnToApp(visit, identity);
  }

  async function newRecoveryCode(visit: Visit) {
    const proven = await guessPassword(visit);
    const code = proven && (await accounts.replaceRecoveryCode(context, proven, visit.ticket));
    if (!code) throw wrongPassword(visit);
    return showRecoveryCode(visit, code);
  }

  async function proceed(visit: Visit) {
    const { form, link, t } = visit;
    const identity = await redeemGrant(context, 'ticket', form.ticket, link.code_challenge);
    if (identity) return returnToApp(visit, identity);
    throw new FormRefusal(400, { form: t('Your account is ready. Sign in to continue.') });
  }

  return {
    signIn: unlessCodeIsHeld(signIn),
    create: unlessCodeIsHeld(create),
    recover: unlessCodeIsHeld(recover),
    newRecoveryCode: unlessCodeIsHeld(newRecoveryCode),
    changePassword,
    proceed,
  };
}
