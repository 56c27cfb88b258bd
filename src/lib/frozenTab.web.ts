/** A browser freezes tabs in the background. Only the service worker can then make one reload. */
import type { Tab, WorkerRequest } from '@/domain/webApp';

/** The tab that holds the database, while it is out of sight. */
const HIDDEN_HOLDER = 'hidden-holder';

type HiddenTab = Tab & { isFrozen: boolean };

// A private window may have no service workers.
const ask = (request: WorkerRequest) =>
  void navigator.serviceWorker?.ready.then(({ active }) => active?.postMessage(request));

/** The worker knows only the address at which a page began, so the present one is left for it. */
export function allowReloadWhileFrozen() {
  localStorage.removeItem(HIDDEN_HOLDER);
  navigator.serviceWorker?.addEventListener('message', ({ data: id }: MessageEvent<string>) => {
    function noteState(event?: Event) {
      const tab: HiddenTab = { id, address: location.href, isFrozen: event?.type === 'freeze' };
      if (document.hidden || tab.isFrozen) localStorage.setItem(HIDDEN_HOLDER, JSON.stringify(tab));
      else localStorage.removeItem(HIDDEN_HOLDER);
    }
    noteState();
    for (const type of ['visibilitychange', 'freeze', 'resume'])
      document.addEventListener(type, noteState);
  });
  ask({ type: 'identify' });
}

/** Safari tells no page that it is being frozen, so one that `isSilent` is taken to be. */
export function reloadHolderIfFrozen({ isSilent }: { isSilent: boolean }) {
  const tab: HiddenTab | null = JSON.parse(localStorage.getItem(HIDDEN_HOLDER) ?? 'null');
  if (!tab || !(tab.isFrozen || isSilent)) return;
  // A second navigation would cut the first one short.
  localStorage.removeItem(HIDDEN_HOLDER);
  ask({ type: 'reload', tab });
}
