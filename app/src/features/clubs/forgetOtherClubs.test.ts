import { api, pathTo } from '@league/contract';
import { QueryClient } from '@tanstack/react-query';
import { expect, test } from 'vitest';
import { forgetOtherClubs } from './forgetOtherClubs';

test("losing a club drops its saved pages, and keeps the other club's and the account", () => {
  const queryClient = new QueryClient();
  const save = (endpoint, input, data) =>
    queryClient.setQueryData([endpoint.path, pathTo(endpoint, input)], data);
  save(api.getAccount, {}, {});
  for (const club of ['kept', 'lost']) {
    save(api.getHome, { id: `${club}-club` }, { competition: { id: `${club}-boxes` } });
    save(api.listHistory, { id: `${club}-boxes` }, { items: [{ id: `${club}-match` }] });
    save(api.getMatch, { id: `${club}-match` }, {});
  }

  forgetOtherClubs(queryClient, ['kept-club']);

  expect(queryClient.getQueriesData({}).map(([key]) => key[1])).toEqual([
    '/me',
    '/clubs/kept-club/home',
    '/competitions/kept-boxes/history',
    '/matches/kept-match',
  ]);
});
