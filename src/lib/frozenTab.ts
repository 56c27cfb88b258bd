/** A browser freezes tabs in the background. Only the service worker can then make one reload. */
import type { Tab, WorkerRequest } from '@/domain/webApp';

const HOLDER = 'holder';

// A private window may have no service workers.
const ask = (request: WorkerRequest) =>
  void navigator.serviceWorker?.ready.then(({ active }) => active?.postMessage(request));

/** The worker knows only the address at which a page began, so the present one is left for it. */
export function allowReloadWhileFrozen() {
  localStorage.removeItem(HOLDER);
  navigator.serviceWorker?.addEventListener('message', ({ data: id }: MessageEvent<string>) => {
    const leaveAddress = () =>
      localStorage.setItem(HOLDER, JSON.stringify({ id, address: location.href } satisfies Tab));
    document.addEventListener('visibilitychange', leaveAddress);
    document.addEventListener('freeze', leaveAddress);
    if (document.hidden) leaveAddress();
  });
  ask({ type: 'identify' });
}

/** Asks once, since a second navigation would cut the first one short. */
export function reloadFrozenTab() {
  const tab = localStorage.getItem(HOLDER);
  localStorage.removeItem(HOLDER);
  if (tab) ask({ type: 'reload', tab: JSON.parse(tab) });
}
