export interface Build {
  /** The hash of index.html, which names the bundle and so changes with every build. */
  integrity: string;
  files: string[];
  /** Patterns of the addresses that the server answers itself. */
  endpoints: string[];
}

// TypeScript's own types for a worker can't be loaded beside the DOM's.
interface WorkerEvent {
  request: Request;
  waitUntil: (work: Promise<unknown>) => void;
  respondWith: (response: Promise<Response>) => void;
}

interface WorkerScope {
  origin: string;
  skipWaiting: () => Promise<void>;
  addEventListener: (type: string, listener: (event: WorkerEvent) => void) => void;
}

/**
 * Keeps one build's files in the browser, and starts the app from them. It is sent as source text,
 * so it can use nothing from outside its own body.
 */
export function serviceWorker(scope: WorkerScope, { integrity, files, endpoints }: Build): void {
  const PAGE = '/index.html';
  const cacheName = `app:${integrity}`;

  async function keepThisBuild(): Promise<void> {
    const cache = await caches.open(cacheName);
    await cache.addAll([new Request(PAGE, { integrity, cache: 'reload' }), ...files]);
    await scope.skipWaiting();
  }

  async function dropOtherBuilds(): Promise<void> {
    for (const name of await caches.keys()) {
      if (name.startsWith('app:') && name !== cacheName) await caches.delete(name);
    }
  }

  function fileFor({ url, method, mode }: Request): string | undefined {
    const { origin, pathname } = new URL(url);
    if (origin !== scope.origin || method !== 'GET') return undefined;
    if (endpoints.some((pattern) => new RegExp(pattern).test(pathname))) return undefined;
    const isScreen = mode === 'navigate' && !pathname.includes('.');
    return isScreen ? PAGE : files.find((file) => file === pathname);
  }

  scope.addEventListener('install', (event) => event.waitUntil(keepThisBuild()));
  scope.addEventListener('activate', (event) => event.waitUntil(dropOtherBuilds()));
  scope.addEventListener('fetch', (event) => {
    const file = fileFor(event.request);
    if (!file) return;
    const kept = caches.match(file, { cacheName, ignoreVary: true });
    event.respondWith(kept.then((response) => response ?? fetch(event.request)));
  });
}
