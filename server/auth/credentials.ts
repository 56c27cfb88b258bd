/** What counts as a name and as a password. */

export const MAX_NAME_LENGTH = 254;
export const PASSWORD_LENGTH = { min: 8, max: 200 } as const;

const lengthOf = (text: string) => [...text.normalize('NFC')].length;

/**
 * One spelling for every way to type a name; going through upper case folds ß and ς too. Accounts
 * are stored under it, so unlike the rule for label names it cannot change without a migration.
 */
export const foldName = (typed: string) =>
  typed
    .normalize('NFKC')
    .replace(/\s+/g, ' ')
    .replace(/[\p{Cc}\p{Default_Ignorable_Code_Point}]/gu, '')
    .trim()
    .toLowerCase()
    .toUpperCase()
    .toLowerCase()
    .normalize('NFKC');

export function isValidName(typed: string): boolean {
  const length = lengthOf(foldName(typed));
  return length >= 1 && length <= MAX_NAME_LENGTH;
}

export function isValidPassword(password: string): boolean {
  const length = lengthOf(password);
  return length >= PASSWORD_LENGTH.min && length <= PASSWORD_LENGTH.max;
}
