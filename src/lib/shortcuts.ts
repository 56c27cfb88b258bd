/** React Native hears no keys outside a text field, so phones and tablets have no shortcuts. */

export interface Shortcuts {
  /** By the key's name in lower case. */
  keys: Partial<Record<string, () => void>>;
  onPaste: (text: string) => void;
}

export const HAS_SHORTCUTS = false;

export const PASTE_KEYS = '';

export const watchShortcuts = (_shortcuts: Shortcuts) => () => {};

export const focusSearchBox = () => false;

export const readLettersOn = () => false;

export const keepLettersOn = (_on: boolean) => {};
