/** The three pages: sign in, forgot password, and the recovery code. */
import { AUTH_PAGES } from '@/domain/session';

import { html, type Markup } from './html';
import type { Page } from './layout';
import type { Visit } from './visit';
import { PASSWORD_LENGTH } from '../auth/credentials';

export const PAGE_PATHS = {
  ...AUTH_PAGES,
  create: '/auth/create-account',
  recover: '/auth/forgot-password',
  proceed: '/auth/continue',
} as const;

/** What to say beside each field, and above the whole form. */
export type Problems = Partial<Record<'name' | 'password' | 'recoveryCode' | 'form', string>>;

interface Field {
  name: Exclude<keyof Problems, 'form'>;
  label: string;
  autocomplete: string;
  hint?: string;
}

const addressOf = ({ link }: Visit, page: keyof typeof PAGE_PATHS) =>
  `${PAGE_PATHS[page]}?${new URLSearchParams(link)}`;

function field(visit: Visit, problems: Problems, { name, label, autocomplete, hint }: Field) {
  const problem = problems[name];
  const note = problem ?? hint;
  const isPassword = name === 'password';
  return html`<div class="field">
    <label for="${name}">${label}</label>
    <input
      id="${name}"
      name="${name}"
      type="${isPassword ? 'password' : 'text'}"
      value="${!isPassword && visit.form[name]}"
      autocomplete="${autocomplete}"
      autocapitalize="none"
      autocorrect="off"
      spellcheck="false"
      required
      ${name === 'name' && html`inputmode="email"`}
      ${note && html`aria-describedby="${name}-note"`}
      ${problem && html`aria-invalid="true" autofocus`}
    />
    ${note && html`<p id="${name}-note" class="${problem ? 'problem' : 'hint'}">${note}</p>`}
  </div>`;
}

const nameField = (visit: Visit, problems: Problems) =>
  field(visit, problems, {
    name: 'name',
    label: visit.t('Email or username'),
    autocomplete: 'username',
  });

const passwordField = (visit: Visit, problems: Problems, label: string, autocomplete: string) =>
  field(visit, problems, {
    name: 'password',
    label,
    autocomplete,
    hint: visit.t('At least {{min}} characters.', PASSWORD_LENGTH),
  });

const form = (visit: Visit, page: keyof typeof PAGE_PATHS, fields: Markup, actions: Markup) =>
  html`<form method="post" action="${addressOf(visit, page)}">
    <input type="hidden" name="_csrf" value="${visit.reply.generateCsrf()}" />
    ${fields}
    <div class="actions">${actions}</div>
  </form>`;

export function signInPage(visit: Visit, problems: Problems = {}): Page {
  const { t, signUpsOpen } = visit;
  const createButton = html`<button formaction="${addressOf(visit, 'create')}">
    ${t('Create account')}
  </button>`;
  return {
    title: t('Sign in'),
    lead: signUpsOpen
      ? t('New here? Fill in both fields to create your account.')
      : t('This server is not taking new accounts.'),
    problem: problems.form,
    content: form(
      visit,
      'signIn',
      html`${nameField(visit, problems)}
      ${passwordField(visit, problems, t('Password'), 'current-password')}`,
      html`<button class="main">${t('Sign in')}</button>
        ${signUpsOpen && createButton}
        <a href="${addressOf(visit, 'recover')}">${t('Forgot password')}</a>`,
    ),
  };
}

export function forgotPasswordPage(visit: Visit, problems: Problems = {}): Page {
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
      ${passwordField(visit, problems, t('New password'), 'new-password')}`,
      html`<button class="main">${t('Set new password')}</button>
        <a href="${addressOf(visit, 'signIn')}">${t('Back to sign in')}</a>`,
    ),
  };
}

export function recoveryCodePage(visit: Visit, recoveryCode: string, ticket: string): Page {
  const { t } = visit;
  return {
    title: t('Save your recovery code'),
    lead: t('It is the only way back in if you forget your password, and it is shown only once.'),
    content: form(
      visit,
      'proceed',
      html`<input type="hidden" name="ticket" value="${ticket}" />
        <code id="recovery-code" translate="no">${recoveryCode}</code>`,
      html`<button type="button" id="copy" data-done="${t('Copied')}" aria-live="polite" hidden>
          ${t('Copy code')}
        </button>
        <button class="main">${t('Continue')}</button>`,
    ),
  };
}
