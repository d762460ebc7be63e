import { endpoint } from '../../endpoint.ts';
import { record, words } from '../../fields.ts';

/** `path` is on this server, and null while the link is off. */
const wallLink = record({ path: words().nullable() });

export const getWallLink = endpoint({
  method: 'GET',
  path: '/competitions/:id/wall-link',
  access: 'admin',
  summary: "A competition's read-only link, if it has one",
  reply: wallLink,
  follows: ['competitions'],
});

export const createWallLink = endpoint({
  method: 'PUT',
  path: '/competitions/:id/wall-link',
  access: 'admin',
  summary: 'Turns the read-only link on. One that is already on stays the same',
  reply: wallLink,
});

export const revokeWallLink = endpoint({
  method: 'DELETE',
  path: '/competitions/:id/wall-link',
  access: 'admin',
  summary: 'Ends the read-only link for good, and blanks every screen that shows it',
  reply: wallLink,
  whileInactive: true,
});

// It has no query to check, because social sites add their own to a link that is shared.
export const getWall = endpoint({
  method: 'GET',
  path: '/wall/:code',
  access: 'public',
  summary: "A page of one competition's names and confirmed scores, for a TV, a phone or paper",
  produces: 'text/html',
});

export const getWallPage = endpoint({
  method: 'GET',
  path: '/wall/:code/pages/:page',
  access: 'public',
  summary: 'A further page of a large competition. One that it lacks gives the first',
  produces: 'text/html',
});

export const followWall = endpoint({
  method: 'GET',
  path: '/wall/:code/events',
  access: 'public',
  summary: 'Server-sent events that say only that the page may have changed',
  produces: 'text/event-stream',
});

export const getWallScript = endpoint({
  method: 'GET',
  path: '/wall.js',
  access: 'public',
  summary: "The wall page's script",
  produces: 'text/javascript',
});

export const getWallStyles = endpoint({
  method: 'GET',
  path: '/wall.css',
  access: 'public',
  summary: "The wall page's styles",
  produces: 'text/css',
});

export const getWallTypeface = endpoint({
  method: 'GET',
  path: '/wall.woff2',
  access: 'public',
  summary: "The wall page's typeface",
  produces: 'font/woff2',
});
