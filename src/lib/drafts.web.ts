/** Unsaved input in this origin's storage, where the next page finds it, in whichever tab. */

const PREFIX = 'draft ';
/** In characters. A large spreadsheet would leave no room for the session, and can be chosen again. */
const LONGEST_DRAFT = 1_000_000;
const KEPT_FOR_MS = 7 * 24 * 60 * 60_000;

/** What this page has stored is for the next page, and never comes back to this one. */
const ownKeys = new Set<string>();

// The router asks before a page with unsaved input unloads. Nothing is lost by then, and the
// question would stall a tab that gives way in the background.
window.addEventListener('beforeunload', (event) => event.stopImmediatePropagation(), true);

const keysFrom = (keyStart: string) =>
  Object.keys(localStorage)
    .filter((key) => key.startsWith(PREFIX + keyStart))
    .map((key) => key.slice(PREFIX.length));

/** Stored as its time, a space and its JSON, so that its age is known without parsing it. */
const storedAt = (key: string) => parseInt(localStorage.getItem(PREFIX + key) ?? '');

export function readDraft(key: string): unknown {
  const text = ownKeys.has(key) ? null : localStorage.getItem(PREFIX + key);
  return text === null ? undefined : JSON.parse(text.slice(text.indexOf(' ')));
}

/** When the last of these drafts was stored by an earlier page. Null if it left none. */
export function draftsLeftAt(keyStart: string): number | null {
  const left = keysFrom(keyStart).filter((key) => !ownKeys.has(key));
  return left.length > 0 ? Math.max(...left.map(storedAt)) : null;
}

/** Undefined removes it. */
export function storeDraft(key: string, value: unknown) {
  ownKeys.add(key);
  localStorage.removeItem(PREFIX + key);
  if (value === undefined) return;
  const json = JSON.stringify(value);
  try {
    if (json.length <= LONGEST_DRAFT) localStorage.setItem(PREFIX + key, `${Date.now()} ${json}`);
  } catch (error) {
    // Full storage must not stop the typing.
    console.warn(error);
  }
}

export function forgetDrafts(keyStart = '') {
  for (const key of keysFrom(keyStart)) localStorage.removeItem(PREFIX + key);
}

export function forgetExpiredDrafts() {
  for (const key of keysFrom(''))
    if (!(Date.now() - storedAt(key) < KEPT_FOR_MS)) localStorage.removeItem(PREFIX + key);
}
