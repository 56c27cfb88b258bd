/** Installs the service worker, and moves to each new build at a moment when nobody will mind. */
import type { WorkerRequest } from '@/domain/webApp';

import type { UpgradeOptions } from './upgrades';

const ASK_SERVER_EVERY_MS = 60 * 60_000;
const TRY_EVERY_MS = 5000;
const IDLE_AFTER_MS = 60_000;

const FORM_ROUTE = /^\/(log|import|sheet|signed-in)\b/;

const workers = navigator.serviceWorker as ServiceWorkerContainer | undefined;
/** The worker whose build this page runs, noted before the page may have to wait for the database. */
let servedBy = workers?.controller;

function watchIdleness() {
  let lastInput = -Infinity;
  for (const type of ['pointerdown', 'keydown', 'wheel'])
    window.addEventListener(type, () => (lastInput = Date.now()), { capture: true, passive: true });
  return () => document.hidden || Date.now() - lastInput > IDLE_AFTER_MS;
}

const showsForm = () =>
  FORM_ROUTE.test(location.pathname) || document.querySelector('[aria-modal]') !== null;

/** For the tab that holds the database. The others load afresh before they run. */
export function watchForUpgrades({ isBusy, reload }: UpgradeOptions) {
  if (!workers || __DEV__) return;

  // A new worker deletes the old build's files, so no page may go on running that build.
  const leaveOldBuild = () => {
    servedBy ??= workers.controller;
    if (servedBy !== workers.controller) reload();
  };
  leaveOldBuild();
  workers.addEventListener('controllerchange', leaveOldBuild);

  const isIdle = watchIdleness();
  async function upgradeIfQuiet() {
    const waiting = (await workers?.getRegistration())?.waiting;
    if (waiting && isIdle() && !showsForm() && !isBusy())
      waiting.postMessage({ type: 'activate' } satisfies WorkerRequest);
  }

  // Registering again repeats an install that failed. Offline, the next time will do.
  const askServer = () =>
    workers
      .register('/service-worker.js')
      .then((registration) => registration.update())
      .catch(() => {});

  void askServer();
  setInterval(askServer, ASK_SERVER_EVERY_MS);
  // Not at once: while the old worker still serves the start, Chromium may put the change off.
  setInterval(upgradeIfQuiet, TRY_EVERY_MS);
  window.addEventListener('online', askServer);
  document.addEventListener('visibilitychange', () =>
    document.hidden ? upgradeIfQuiet() : askServer(),
  );
}
