/** Fetches a page of the wall and puts it on screen. It never rejects. */
export type ShowPage = (page: number) => Promise<void>;

/**
 * Keeps the page up to date through changes, outages and upgrades, with nobody there to reload it.
 * It is sent as source text to the old browsers in TVs, so it uses nothing from outside its own
 * body, and neither `?.` nor `??`.
 */
export function keepLive(): ShowPage {
  const GATHER_MS = 200;
  const RETRY_MS = 5_000;
  const POLL_MS = 60_000;

  const address = location.pathname.split('/', 3).join('/');
  const connection = document.getElementById('connection') as HTMLElement;
  let shown = document.querySelector('main') as HTMLElement;
  let page = Number(shown.dataset.page) || 1;
  let events: EventSource | undefined;
  let [asked, answered, isStale, isGathering] = [0, 0, false, false];

  async function refresh(): Promise<void> {
    const turn = (asked += 1);
    const fresh = await fetchPage().catch(() => null);
    // A slow answer must not bring back what a later one took away.
    if (turn < answered) return;
    answered = turn;
    isStale = !fresh;
    connection.textContent = fresh ? '' : 'Reconnecting…';
    if (fresh) show(fresh);
  }

  async function fetchPage(): Promise<HTMLElement | null> {
    const text = await (await fetch(`${address}/pages/${page}`)).text();
    // A proxy's error page, or a captive portal's, has no such element.
    return new DOMParser().parseFromString(text, 'text/html').querySelector('main[data-version]');
  }

  function show(fresh: HTMLElement): void {
    if (fresh.isEqualNode(shown)) return;
    if (fresh.dataset.version !== shown.dataset.version) location.reload();
    document.title = fresh.ownerDocument.title;
    shown.replaceWith(fresh);
    shown = fresh;
    dispatchEvent(new Event('wallchange'));
  }

  function refreshSoon(): void {
    if (isGathering) return;
    isGathering = true;
    setTimeout(() => {
      isGathering = false;
      void refresh();
    }, GATHER_MS);
  }

  /** A browser reopens a stream that ends, but gives up on one that is refused. */
  function listen(): void {
    if (!shown.dataset.page || (events && events.readyState !== EventSource.CLOSED)) return;
    events = new EventSource(`${address}/events`);
    for (const type of ['open', 'message', 'error']) events.addEventListener(type, refreshSoon);
  }

  listen();
  setInterval(() => (isStale ? refreshSoon() : listen()), RETRY_MS);
  setInterval(refreshSoon, POLL_MS);

  return (wanted) => {
    page = wanted;
    return refresh();
  };
}
