import { hash } from 'node:crypto';
import { api } from '@league/contract';
import { everyPage, fixturesOf, type Actor } from '@league/dev/actors/index.ts';

/** What a club would miss, as its admin sees it. It holds only what no later version may change. */
export async function surveyClub(admin: Actor, id: string): Promise<Record<string, object>> {
  const { call } = admin;
  const page = (cursor?: string) => ({ id, query: { cursor } });
  const members = await everyPage((cursor) => call(api.listMembers, page(cursor)));
  const posts = await everyPage((cursor) => call(api.listAllAnnouncements, page(cursor)));
  const photos = await everyPage((cursor) => call(api.listClubPhotos, page(cursor)));
  const competitions = await everyPage((cursor) => call(api.listCompetitions, page(cursor)));

  return {
    members: await byId(members, ({ name, role }) => `${name}, ${role}`),
    announcements: await byId(posts, ({ title }) => title),
    photos: await byId(photos, async (photo) => {
      const file = await call(api.getPhotoFile, { id: photo.id });
      return hash('sha256', await file.bytes());
    }),
    competitions: await byId(competitions, async (competition) => ({
      name: competition.name,
      ...(await surveyCompetition(admin, competition.id)),
    })),
  };
}

async function surveyCompetition(admin: Actor, id: string): Promise<object> {
  const page = (cursor?: string) => ({ id, query: { cursor } });
  const results = await everyPage((cursor) => admin.call(api.listHistory, page(cursor)));
  const { rows } = await admin.call(api.getTable, { id });
  return {
    fixtures: (await fixturesOf(admin, { id })).length,
    table: rows.map(({ rank, points }) => `${rank}: ${points}`).join(', '),
    results: await byId(results, ({ result }) =>
      result?.games.map(({ a, b }) => `${a}-${b}`).join(' '),
    ),
  };
}

async function byId<Item extends { id: string }>(
  items: Item[],
  describe: (item: Item) => unknown,
): Promise<Record<string, unknown>> {
  const described: Record<string, unknown> = {};
  for (const item of items) described[item.id] = await describe(item);
  return described;
}
