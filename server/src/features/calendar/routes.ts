import { api } from '@league/contract';
import { route } from '../../http/route.ts';
import { writeFeed } from './feed.ts';
import { createCalendarLink, getCalendarLink, revokeCalendarLink } from './links.ts';

export const calendarRoutes = [
  route(api.getCalendarLink, getCalendarLink),
  route(api.createCalendarLink, createCalendarLink),
  route(api.revokeCalendarLink, revokeCalendarLink),
  route(api.getCalendarFeed, async (ctx, { token, http }) => {
    const feed = await writeFeed(ctx, token);
    http.type = api.getCalendarFeed.produces;
    return feed;
  }),
];
