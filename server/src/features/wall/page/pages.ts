import { api, nameSport, pathTo } from '@league/contract';
import { dayIn, nameWeekday } from '@league/rules';
import { h, type ComponentChild } from 'preact';
import { renderToString } from 'preact-render-to-string';
import { FILES_VERSION } from '../files.ts';
import type { Wall } from '../findWall.ts';
import type { WallContent } from '../queries.ts';
import { matchPanels } from './matchPanels.ts';
import { roundPanels } from './roundPanels.ts';
import { standingsPanels } from './standingsPanels.ts';

type Paging = Pick<WallContent, 'page' | 'pageCount'>;

const ONE_PAGE: Paging = { page: 1, pageCount: 1 };

export function wallPage(wall: Wall, content: WallContent, now: Date): string {
  const { page, pageCount, round } = content;
  const standings = standingsPanels(wall, content);
  const panels = round
    ? [...roundPanels(round), ...standings]
    : [...standings, matchPanels(wall, content)];
  // On a busy night, the courts must not turn away while people look for their names.
  const layout = round && panels.length === 3 && standings.length === 2 ? 'thirds' : undefined;
  const linkTo = (other: number, label: string): ComponentChild =>
    h('a', { href: pathTo(api.getWallPage, { code: wall.code, page: String(other) }) }, label);
  return toHtml(wall.competition.name, content, [
    heading(wall),
    h('div', { id: 'panels', class: layout }, panels),
    h('p', { class: 'printed' }, `Results to ${nameWeekday(dayIn(wall.club.timeZone, now))}`),
    pageCount > 1 &&
      h(
        'nav',
        null,
        page > 1 && linkTo(page - 1, 'Previous page'),
        page < pageCount && linkTo(page + 1, 'Next page'),
      ),
  ]);
}

/** Only admins may see who is in a draft. */
export function waitingPage(wall: Wall): string {
  return toHtml(wall.competition.name, ONE_PAGE, [
    heading(wall),
    h('p', { class: 'notice' }, "This competition hasn't started yet"),
  ]);
}

export function blankPage(): string {
  return toHtml('Racket League', null, [
    h('h1', { class: 'notice' }, "This link isn't in use. Ask your club for a new one."),
  ]);
}

function heading({ club, competition, status }: Wall): ComponentChild {
  const { name, sport, endDate } = competition;
  const ending = status === 'finished' ? 'Finished' : endDate && `Ends ${nameWeekday(endDate)}`;
  const details = [club.name, nameSport(sport), ending].filter(Boolean).join(' · ');
  return h('header', null, h('h1', null, name), h('p', null, details));
}

/** The script replaces `main` as things change, and takes one with no page for a link that is off. */
function toHtml(title: string, paging: Paging | null, content: ComponentChild[]): string {
  const state = {
    'data-version': FILES_VERSION,
    'data-page': paging?.page,
    'data-page-count': paging?.pageCount,
  };
  const head = [
    h('meta', { charset: 'utf-8' }),
    h('meta', { name: 'viewport', content: 'width=device-width, initial-scale=1' }),
    h('title', null, title),
    h('link', { rel: 'stylesheet', href: api.getWallStyles.path }),
    h('script', { src: api.getWallScript.path, defer: true }),
  ];
  const controls = [
    h('p', { id: 'connection', role: 'status' }),
    h('p', { id: 'position', class: 'turning' }),
    h('button', { id: 'previous', class: 'turning' }, 'Previous'),
    h('button', { id: 'pause', class: 'turning' }, 'Pause'),
    h('button', { id: 'next', class: 'turning' }, 'Next'),
    h('button', { id: 'print' }, 'Print'),
  ];
  const body = h('body', null, h('main', state, content), h('footer', null, controls));
  return `<!doctype html>${renderToString(h('html', { lang: 'en-GB' }, h('head', null, head), body))}`;
}
