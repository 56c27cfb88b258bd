/** Unsaved input in this origin's storage, where the next page finds it, in whichever tab. */

const PREFIX = 'draft ';
/** In characters. A large spreadsheet would leave no room for the session, and can be chosen again. */
const LONGEST_DRAFT = 1_000_000;

/** What this page has stored is for the next page, and never comes back to this one. */
const ownKeys = new Set<string>();

// The router asks before a page with unsaved input unloads. Nothing is lost by then, and the
// question would stall a tab that gives way in the background.
window.addEventListener('beforeunload', (event) => event.stopImmediatePropagation(), true);

export function readDraft(key: string): unknown {
  const json = ownKeys.has(key) ? null : localStorage.getItem(PREFIX + key);
  return json === null ? undefined : JSON.parse(json);
}

/** Undefined removes it. */
export function storeDraft(key: string, value: unknown) {
  ownKeys.add(key);
  localStorage.removeItem(PREFIX + key);
  if (value === undefined) return;
  const json = JSON.stringify(value);
  try {
    if (json.length <= LONGEST_DRAFT) localStorage.setItem(PREFIX + key, json);
  } catch (error) {
    // Full storage must not stop the typing.
    console.warn(error);
  }
}

export function forgetDrafts(keyStart = '') {
  for (const key of Object.keys(localStorage))
    if (key.startsWith(PREFIX + keyStart)) localStorage.removeItem(key);
}
