// Serves the web app's own files with no connection. It never touches a call of the API.
declare const self: ServiceWorkerGlobalScope;
/** Written in by the build: its version, and each file's integrity hash by its path. */
declare const BUILD: { version: string; files: Record<string, string> };

const PREFIX = 'docflow-';
const CACHE = PREFIX + BUILD.version;
const base = new URL('./', self.location.href);
const page = new URL('index.html', base).href;

async function install(): Promise<void> {
  const cache = await caches.open(CACHE);
  // The hashes keep a captive portal's page, or half of a newer build, out of the cache.
  await cache.addAll(
    Object.entries(BUILD.files).map(
      ([path, integrity]) => new Request(new URL(path, base), { integrity, cache: 'no-cache' }),
    ),
  );
  await self.skipWaiting();
}

/** The version before this one stays, for the tabs that still run it and may yet load one of its chunks. */
async function activate(): Promise<void> {
  const older = (await caches.keys()).filter((name) => name.startsWith(PREFIX) && name !== CACHE);
  for (const name of older.slice(0, -1)) await caches.delete(name);
  await self.clients.claim();
}

async function serve(request: Request): Promise<Response> {
  const options = { ignoreSearch: true, ignoreVary: true };
  const own = await caches.open(CACHE);
  const stored =
    (await own.match(request, options)) ??
    (await (request.mode === 'navigate' ? own.match(page, options) : caches.match(request, options)));
  return stored ?? fetch(request);
}

self.addEventListener('install', (event) => event.waitUntil(install()));
self.addEventListener('activate', (event) => event.waitUntil(activate()));
self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (request.method !== 'GET' || origin !== base.origin) return;
  if (pathname.startsWith(base.pathname)) event.respondWith(serve(request));
  else if (request.mode === 'navigate' && (pathname === '/' || `${pathname}/` === base.pathname))
    event.respondWith(Response.redirect(base.href));
});

export {};
