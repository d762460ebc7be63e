import type { Invite } from '@league/contract';
import { htmlEscape } from 'escape-goat';
import { renderSVG } from 'uqr';

// Sized from the page's width, since each platform prints at a scale of its own.
const STYLE = `
  @page { size: A4; margin: 0 }
  body { margin: 0; padding: 11vw 8vw 0; color: #14201a; text-align: center;
    font: 3.2vw/1.35 Inter, system-ui, sans-serif; overflow-wrap: anywhere }
  h1 { margin: 1vw 0 2vw; color: #0b6b47; font-size: 7.5vw; line-height: 1.1 }
  h1.long { font-size: 4.2vw }
  p { margin: 0 }
  svg { display: block; width: 56vw; margin: 1vw auto; shape-rendering: crispEdges }
  .code { font-size: 8vw; font-weight: 700; letter-spacing: 0.12em }
  .link { margin-top: 2vw; color: #525f58; font-size: 2.4vw }`;

/** One A4 page for the clubhouse wall. */
export function posterFor(clubName: string, { code, link }: Pick<Invite, 'code' | 'link'>): string {
  const name = htmlEscape(clubName);
  return `<!doctype html>
<html lang="en-GB">
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Join ${name}</title>
  <style>${STYLE}</style>
  <p>Boxes, ladders and fixtures at</p>
  <h1 class="${clubName.length > 24 ? 'long' : ''}">${name}</h1>
  <p>Point your phone's camera here to join.<br>It's free for players.</p>
  ${renderSVG(link, { ecc: 'M', border: 4 })}
  <p>Or enter this code in Racket League</p>
  <p class="code">${htmlEscape(code)}</p>
  <p class="link">${htmlEscape(link)}</p>
</html>`;
}
