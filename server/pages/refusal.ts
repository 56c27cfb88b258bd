/** Why a form is shown again. */
import type { Visit } from './visit';
import {
  isValidName,
  isValidPassword,
  MAX_NAME_LENGTH,
  PASSWORD_LENGTH,
} from '../auth/credentials';

export type FieldName = 'name' | 'password' | 'newPassword' | 'recoveryCode';

/** What to say beside each field, and above the whole form. */
export type Problems = Partial<Record<FieldName | 'form', string>>;

export class FormRefusal extends Error {
  readonly statusCode: number;
  readonly problems: Problems;

  constructor(statusCode: number, problems: Problems) {
    super('The form was refused.');
    this.statusCode = statusCode;
    this.problems = problems;
  }
}

/** Refuses a name, or a password about to be set, that breaks the rules. */
export function requireValid({ form, t }: Visit, passwordField: 'password' | 'newPassword') {
  const problems: Problems = {};
  if (!isValidName(form.name)) {
    problems.name = t('Use 1 to {{max}} characters.', { max: MAX_NAME_LENGTH });
  }
  if (!isValidPassword(form[passwordField])) {
    problems[passwordField] = t('Use {{min}} to {{max}} characters.', PASSWORD_LENGTH);
  }
  if (Object.keys(problems).length > 0) throw new FormRefusal(400, problems);
}
