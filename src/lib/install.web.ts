/** How this browser installs the app. It makes its offer once, early, so this loads at the start. */
import { create } from 'zustand';

import type { InstallWay } from './install';

/** A tab cannot ask whether the app is installed, so the answer is remembered. */
const INSTALLED = 'installed';

const isIos = 'standalone' in navigator && navigator.maxTouchPoints > 0;
const BY_HAND: InstallWay = { findIn: isIos ? 'shareSheet' : 'menu' };

/** Null once it is installed. */
export const useInstallWay = create<InstallWay | null>(() =>
  localStorage.getItem(INSTALLED) ? null : BY_HAND,
);

function noteInstalled() {
  localStorage.setItem(INSTALLED, 'yes');
  useInstallWay.setState(null, true);
}

if (matchMedia('(display-mode: standalone)').matches) noteInstalled();
window.addEventListener('appinstalled', noteInstalled);

window.addEventListener('beforeinstallprompt', (event) => {
  const offer = event as Event & { prompt(): Promise<unknown> };
  function prompt() {
    // An offer works once. After a refusal the browser may make another.
    useInstallWay.setState(BY_HAND, true);
    offer.prompt().catch(console.warn);
  }
  localStorage.removeItem(INSTALLED);
  useInstallWay.setState({ prompt }, true);
});
