// Keeps the app's own files, never anyone's data, so that it starts without asking the server, and
// offline. The build puts `BUILD`, as `{name, files}`, above this text.
/* global BUILD */

const PAGE = '/';

const kept = (path) =>
  caches.match(path, { cacheName: BUILD.name, ignoreVary: true }).catch(() => null);

async function keepFiles() {
  await (await caches.open(BUILD.name)).addAll([PAGE, ...BUILD.files]);
  await self.skipWaiting();
}

async function dropOtherBuilds() {
  for (const name of await caches.keys()) if (name !== BUILD.name) await caches.delete(name);
}

/** After an upgrade, the tab that was just given the old page is loaded again from the server. */
async function reloadIfOutdated(page, tabId) {
  const current = await fetch(PAGE).catch(() => null);
  if (!current || current.status >= 500 || (await current.text()) === (await page.text())) return;
  await caches.delete(BUILD.name);
  const tab = await self.clients.get(tabId);
  await tab?.navigate(tab.url);
}

async function answerWithPage(event) {
  const page = await kept(PAGE);
  if (!page) return fetch(event.request);
  event.waitUntil(reloadIfOutdated(page.clone(), event.resultingClientId));
  return page;
}

self.addEventListener('install', (event) => event.waitUntil(keepFiles()));
self.addEventListener('activate', (event) => event.waitUntil(dropOtherBuilds()));
self.addEventListener('fetch', (event) => {
  const { pathname } = new URL(event.request.url);
  if (event.request.mode === 'navigate' && (pathname === PAGE || pathname.startsWith('/app/')))
    event.respondWith(answerWithPage(event));
  else if (BUILD.files.includes(pathname))
    event.respondWith(kept(pathname).then((file) => file ?? fetch(event.request)));
});
