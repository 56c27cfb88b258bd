/** The keys and pastes that no field or sheet has a use for. */
import { useOpenSheets } from './openSheets';
import type { Shortcuts } from './shortcuts';

export const HAS_SHORTCUTS = true;

export const PASTE_KEYS = /Mac|iPad/.test(navigator.userAgent) ? '⌘ V' : 'Ctrl V';

const isSpare = ({ target }: Event) =>
  !(target instanceof Element && target.closest('input, textarea')) &&
  useOpenSheets.getState().length === 0;

/** Shift counts only with a letter or a named key, since many keyboards need it for a slash. */
const isModified = ({ key, ctrlKey, metaKey, altKey, shiftKey }: KeyboardEvent) =>
  ctrlKey || metaKey || altKey || (shiftKey && /\p{L}/u.test(key));

export function watchShortcuts({ keys, onPaste }: Shortcuts) {
  function press(event: KeyboardEvent) {
    if (!isSpare(event) || event.repeat || isModified(event)) return;
    const run = keys[event.key.toLowerCase()];
    if (!run) return;
    // The key would be typed into the box that it brings the focus to.
    event.preventDefault();
    run();
  }
  function paste(event: ClipboardEvent) {
    if (isSpare(event)) onPaste(event.clipboardData?.getData('text/plain') ?? '');
  }
  document.addEventListener('keydown', press);
  document.addEventListener('paste', paste);
  return () => {
    document.removeEventListener('keydown', press);
    document.removeEventListener('paste', paste);
  };
}

/** Answers whether a screen in sight has one. */
export function focusSearchBox() {
  const box = document.querySelector<HTMLInputElement>('[enterkeyhint=search]:not([inert] *)');
  box?.focus();
  box?.select();
  return !!box;
}

const LETTERS_ON = 'letterShortcuts';

export function readLettersOn() {
  try {
    return localStorage.getItem(LETTERS_ON) !== 'false';
  } catch {
    // The browser blocks this site's storage, which the start of the app reports.
    return true;
  }
}

export const keepLettersOn = (on: boolean) => localStorage.setItem(LETTERS_ON, String(on));
