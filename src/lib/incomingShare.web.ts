/** Where shared texts wait in a browser: in this tab's storage, which outlasts a sign-in's redirect. */

const WAITING = 'shared-texts';

/** The text of `/log?text=…`, which is taken out of the address bar and the tab's history. */
export function takeTextFromAddress() {
  const address = new URL(location.href);
  const text = address.searchParams.getAll('text').join(' ');
  if (address.pathname !== '/log' || !address.searchParams.has('text')) return '';
  address.searchParams.delete('text');
  history.replaceState(history.state, '', address.pathname + address.search);
  return text;
}

export function readWaiting(): string | null {
  try {
    return sessionStorage.getItem(WAITING);
  } catch {
    // The browser blocks this site's storage, which the start of the app reports.
    return null;
  }
}

export function keepWaiting(lines: string) {
  if (lines) sessionStorage.setItem(WAITING, lines);
  else sessionStorage.removeItem(WAITING);
}
