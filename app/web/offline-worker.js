/* global FILES */
// Keeps the app's own files, so that it opens without a connection as the phone app does.
const CACHE = 'app';

self.addEventListener('install', event => {
  self.skipWaiting();
  event.waitUntil(
    caches
      .delete(CACHE)
      .then(() => caches.open(CACHE))
      .then(cache => cache.addAll(FILES)),
  );
});

self.addEventListener('fetch', event => {
  const {pathname} = new URL(event.request.url);
  if (FILES.includes(pathname)) {
    event.respondWith(fetch(event.request).catch(() => caches.match(pathname)));
  }
});
