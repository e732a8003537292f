// Part of the service worker. A new build drops the last one's files, and a page that is still
// open may yet ask for them, so they are set aside first.
async function setAsideCurrentBuild() {
  if (!registration.active) return;
  await caches.delete('previous-build');
  const aside = await caches.open('previous-build');
  const current = await caches.open(`workbox-precache-v2-${registration.scope}`);
  for (const request of await current.keys()) {
    await aside.put(request, await current.match(request));
  }
}

addEventListener('install', (event) => event.waitUntil(setAsideCurrentBuild()));
