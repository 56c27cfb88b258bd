/** Serves one whole build from the cache, and answers shares. All else goes to the network. */
import { clientsClaim } from 'workbox-core';
import { createHandlerBoundToURL, precacheAndRoute, type PrecacheEntry } from 'workbox-precaching';
import { registerRoute } from 'workbox-routing';

import { joinShare, NOT_AN_APP_ROUTE, SHARE_PATH, type WorkerRequest } from '../src/domain/webApp';

declare const self: ServiceWorkerGlobalScope;
/** Every file of the build, filled in by `tsdown.config.mjs`. */
declare const BUILT_FILES: PrecacheEntry[];

type InstallEvent = ExtendableEvent & { addRoutes?: (rule: object) => Promise<void> };

// A waiting pull that passed through this worker would keep it busy, and a new build from starting.
self.addEventListener('install', (event: InstallEvent) => {
  const rule = { condition: { urlPattern: '/sync' }, source: 'network' };
  if (event.addRoutes) event.waitUntil(event.addRoutes(rule));
});

clientsClaim();
precacheAndRoute(BUILT_FILES);

registerRoute(
  ({ request, url }) => request.mode === 'navigate' && !NOT_AN_APP_ROUTE.test(url.pathname),
  createHandlerBoundToURL('/index.html'),
);

/** A private link is a secret. Its address is answered from the cache, so no server sees it. */
async function openQuickLog({ request }: { request: Request }) {
  const text = joinShare(Object.fromEntries(new URLSearchParams(await request.text())));
  return Response.redirect(text ? `/log?text=${encodeURIComponent(text)}` : '/log', 303);
}
registerRoute(SHARE_PATH, openQuickLog, 'POST');

async function answer(request: WorkerRequest, sender: Client) {
  switch (request.type) {
    // Until a page asks, a new build waits, and the old one keeps all of its files.
    case 'activate':
      return self.skipWaiting();
    case 'identify':
      return sender.postMessage(sender.id);
    case 'reload': {
      const tab = await self.clients.get(request.tab.id);
      if (tab instanceof WindowClient) await tab.navigate(request.tab.address);
    }
  }
}

self.addEventListener('message', (event) => {
  if (event.source instanceof Client) event.waitUntil(answer(event.data, event.source));
});
