/** The pages: four forms, and the recovery code. */
import { PRIVACY_PAGE } from '@/domain/serverAddress';

import {
  addressOf,
  currentPasswordField,
  field,
  form,
  nameField,
  newPasswordField,
  PAGE_PATHS,
  passwordField,
} from './fields';
import { html } from './html';
import type { Page } from './layout';
import type { Problems } from './refusal';
import type { Visit } from './visit';

const forgotPasswordLink = (visit: Visit) =>
  html`<a href="${addressOf(visit, 'recover')}">${visit.t('Forgot password')}</a>`;

/** A phone's browser has its own button to close it. An installed web app has not even Back. */
export function formFooter({ t, link }: Visit) {
  const back = new URL(link.redirect_uri);
  back.searchParams.set('error', 'access_denied');
  back.searchParams.set('state', link.state);
  return html`<footer>
    ${back.protocol.startsWith('http') && html`<a href="${back.href}">${t('Cancel')}</a>`}
    <a href="${PRIVACY_PAGE}" target="_blank">${t('Privacy')}</a>
  </footer>`;
}

function signInPage(visit: Visit, problems: Problems): Page {
  const { t, signUpsOpen } = visit;
  const createButton = html`<button formaction="${addressOf(visit, 'create')}">
    ${t('Create account')}
  </button>`;
  const password = passwordField(visit, problems, {
    name: 'password',
    label: t('Password'),
    autocomplete: 'current-password',
  });
  return {
    title: t('Sign in'),
    lead: signUpsOpen
      ? t('New here? Fill in both fields to create your account.')
      : t('This server is not taking new accounts.'),
    problem: problems.form,
    content: form(
      visit,
      'signIn',
      html`${nameField(visit, problems)} ${password}`,
      html`<button class="main">${t('Sign in')}</button> ${signUpsOpen && createButton}
        ${forgotPasswordLink(visit)}`,
    ),
  };
}

function forgotPasswordPage(visit: Visit, problems: Problems): Page {
  const { t } = visit;
  const codeField = field(visit, problems, {
    name: 'recoveryCode',
    label: t('Recovery code'),
    autocomplete: 'off',
  });
  return {
    title: t('Forgot password'),
    lead: t('Enter the recovery code that you saved. All your devices will be signed out.'),
    problem: problems.form,
    content: form(
      visit,
      'recover',
      html`${nameField(visit, problems)} ${codeField}
      ${newPasswordField(visit, problems, 'password')}`,
      html`<button class="main">${t('Set new password')}</button>
        <a href="${addressOf(visit, 'signIn')}">${t('Back to sign in')}</a>`,
    ),
  };
}

function changePasswordPage(visit: Visit, problems: Problems): Page {
  const { t } = visit;
  return {
    title: t('Change password'),
    lead: t('Your other devices will be signed out. Your recovery code stays the same.'),
    problem: problems.form,
    content: form(
      visit,
      'changePassword',
      html`${nameField(visit, problems)} ${currentPasswordField(visit, problems)}
      ${newPasswordField(visit, problems, 'newPassword')}`,
      html`<button class="main">${t('Change password')}</button> ${forgotPasswordLink(visit)}`,
    ),
  };
}

function newRecoveryCodePage(visit: Visit, problems: Problems): Page {
  const { t } = visit;
  return {
    title: t('New recovery code'),
    lead: t('Your old code will stop working. Your devices stay signed in.'),
    problem: problems.form,
    content: form(
      visit,
      'newRecoveryCode',
      html`${nameField(visit, problems)} ${currentPasswordField(visit, problems)}`,
      html`<button class="main">${t('Get new code')}</button> ${forgotPasswordLink(visit)}`,
    ),
  };
}

export function formPageAt(path: string | undefined) {
  if (path === PAGE_PATHS.recover) return forgotPasswordPage;
  if (path === PAGE_PATHS.changePassword) return changePasswordPage;
  if (path === PAGE_PATHS.newRecoveryCode) return newRecoveryCodePage;
  return signInPage;
}

export function recoveryCodePage(visit: Visit, recoveryCode: string): Page {
  const { t } = visit;
  return {
    title: t('Save your recovery code'),
    lead: t(
      'It is the only way back in if you forget your password, and it is not shown again after Continue.',
    ),
    content: form(
      visit,
      'proceed',
      html`<input type="hidden" name="ticket" value="${visit.ticket.secret}" />
        <code id="recovery-code" translate="no">${recoveryCode}</code>`,
      html`<button type="button" id="copy" data-done="${t('Copied')}" aria-live="polite" hidden>
          ${t('Copy code')}
        </button>
        <button class="main">${t('Continue')}</button>`,
    ),
  };
}
