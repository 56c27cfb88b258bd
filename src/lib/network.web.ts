/** The browser's own events. NetInfo misses them where the Network Information API exists. */

export function watchConnection(onChange: (connected: boolean) => void) {
  const listening = new AbortController();
  for (const event of ['online', 'offline'])
    window.addEventListener(event, () => onChange(navigator.onLine), listening);
  return () => listening.abort();
}
