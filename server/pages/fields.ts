/** The parts that the pages' forms are made of. */
import { AUTH_PAGES } from '@/domain/session';

import { html, type Markup } from './html';
import type { FieldName, Problems } from './refusal';
import type { Visit } from './visit';
import { PASSWORD_LENGTH } from '../auth/credentials';

export const PAGE_PATHS = {
  ...AUTH_PAGES,
  create: '/auth/create-account',
  recover: '/auth/forgot-password',
  proceed: '/auth/continue',
} as const;

export type PageName = keyof typeof PAGE_PATHS;

interface Field {
  name: FieldName;
  label: string;
  autocomplete: string;
  hint?: string;
}

export const addressOf = ({ link }: Visit, page: PageName) =>
  `${PAGE_PATHS[page]}?${new URLSearchParams(link)}`;

export function field(
  visit: Visit,
  problems: Problems,
  { name, label, autocomplete, hint }: Field,
) {
  const problem = problems[name];
  const note = problem ?? hint;
  const isPassword = name === 'password' || name === 'newPassword';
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

export const nameField = (visit: Visit, problems: Problems) =>
  field(visit, problems, {
    name: 'name',
    label: visit.t('Email or username'),
    autocomplete: 'username',
  });

/** For a password that is about to be set, or may be. */
export const passwordField = (visit: Visit, problems: Problems, details: Field) =>
  field(visit, problems, {
    ...details,
    hint: visit.t('At least {{min}} characters.', PASSWORD_LENGTH),
  });

export const currentPasswordField = (visit: Visit, problems: Problems) =>
  field(visit, problems, {
    name: 'password',
    label: visit.t('Current password'),
    autocomplete: 'current-password',
  });

export const newPasswordField = (visit: Visit, problems: Problems, name: FieldName) =>
  passwordField(visit, problems, {
    name,
    label: visit.t('New password'),
    autocomplete: 'new-password',
  });

export const form = (visit: Visit, page: PageName, fields: Markup, actions: Markup) =>
  html`<form method="post" action="${addressOf(visit, page)}">
    <input type="hidden" name="_csrf" value="${visit.reply.generateCsrf()}" />
    ${fields}
    <div class="actions">${actions}</div>
  </form>`;
