import type { ShowPage } from './keepLive.ts';

/**
 * On a TV the panels run off to the right. This brings them in a screenful at a time, and then goes
 * on to the next page. It is sent as source text, under the same limits as `keepLive`.
 */
export function turnScreens(showPage: ShowPage): void {
  const TURN_MS = 15_000;

  const byId = (id: string): HTMLElement => document.getElementById(id) as HTMLElement;
  let [screen, screenCount, page, pageCount] = [1, 1, 1, 1];
  let isPaused = false;
  let timer = 0;

  function place(): void {
    const { dataset } = document.querySelector('main') as HTMLElement;
    const panels = document.getElementById('panels');
    page = Number(dataset.page) || 1;
    pageCount = Number(dataset.pageCount) || 1;
    // Widths are rounded, so a sliver is not another screen.
    screenCount = panels ? Math.ceil(panels.scrollWidth / panels.clientWidth - 0.1) : 1;
    screen = Math.min(screen, screenCount);
    if (panels) panels.scrollLeft = (screen - 1) * panels.getBoundingClientRect().width;
    byId('position').textContent =
      (pageCount > 1 ? `Page ${page} · ` : '') + `${screen} of ${screenCount}`;
    document.body.classList.toggle('turns', screenCount * pageCount > 1);
  }

  async function turn(by: 1 | -1): Promise<void> {
    restartTimer();
    if (screen + by >= 1 && screen + by <= screenCount) {
      screen += by;
    } else {
      if (pageCount > 1) await showPage(((page - 1 + by + pageCount) % pageCount) + 1);
      screen = by > 0 ? 1 : Infinity;
    }
    place();
  }

  function restartTimer(): void {
    clearInterval(timer);
    timer = window.setInterval(() => {
      // A phone hides the controls, and is scrolled by hand.
      if (!isPaused && byId('next').offsetParent) void turn(1);
    }, TURN_MS);
  }

  byId('previous').onclick = () => turn(-1);
  byId('next').onclick = () => turn(1);
  byId('print').onclick = () => print();
  byId('pause').onclick = () => {
    isPaused = !isPaused;
    byId('pause').textContent = isPaused ? 'Play' : 'Pause';
  };
  for (const type of ['resize', 'afterprint', 'wallchange']) addEventListener(type, place);
  place();
  restartTimer();
}
