import { api } from '@league/contract';
import { challenge, confirm, draftCompetition, enter } from '@league/dev/actors/index.ts';
import { fixtureBetween, fixturesOf, play } from '@league/dev/actors/index.ts';
import { enterPoints, putOnWall, startCompetition, startNight } from '@league/dev/actors/index.ts';
import { worldForFile } from '@league/test/support/worldForFile.ts';
import { expect, test } from 'vitest';

const world = await worldForFile();
const club = await world.club(['Al', 'Bo', 'Cy', 'Di']);
const [al, bo, cy, di] = club.players;
const WIN = '11-1 11-1 11-1';

const visit = (path) => fetch(world.url + path);
const htmlAt = async (path) => (await visit(path)).text();
const textAt = async (path) => (await htmlAt(path)).replace(/(<[^>]*>)+/g, ' ');

test('a link is off until it is turned on, and a revoked one never works again', async () => {
  const league = await startCompetition(club, [al, bo]);
  expect(await club.admin.call(api.getWallLink, { id: league.id })).toEqual({ path: null });
  const [{ path }, again] = await Promise.all([putOnWall(club, league), putOnWall(club, league)]);
  expect(again.path).toBe(path);
  expect((await visit(`${path.toUpperCase()}?fbclid=1`)).status).toBe(200);

  await club.admin.call(api.revokeWallLink, { id: league.id });
  expect((await putOnWall(club, league)).path).not.toBe(path);
  expect((await visit(path)).status).toBe(404);
  expect(await htmlAt(path)).toBe(await htmlAt('/wall/unknown'));
});

test('a grid has confirmed scores, and no id, email or unconfirmed score', async () => {
  const league = await startCompetition(club, [al, bo, cy]);
  await play(league, bo, al, `1-11 ${WIN}`);
  await enter(cy, await fixtureBetween(league, cy, al), `1-11 1-11 ${WIN}`);
  const { path } = await putOnWall(club, league);

  expect(await textAt(path)).toContain(
    'Box 1 B A C Pts 1 Bo 3–1 5 2 Al 1–3 2 3 Cy 0 Latest results Bo 3–1 Al Results to',
  );
  expect(await htmlAt(path)).not.toMatch(/[0-9a-f]{8}-[0-9a-f]{4}|@|<img/);
  expect(Object.fromEntries((await visit(path)).headers)).toMatchObject({
    'x-robots-tag': 'noindex, nofollow',
    'referrer-policy': 'no-referrer',
    'cache-control': 'no-store',
  });
});

test('a club night shows its averages, its courts and who rests', async () => {
  const night = await startNight(club, [al, bo, cy], { format: 'singles', pairing: 'mexicano' });
  await enterPoints(al, night.round.matches[0], 9);
  expect(await textAt((await putOnWall(club, night)).path)).toContain(
    'Round 1 Court 1 Al 9–15 Bo Resting Cy Table Played Won Avg 1 Bo 1 1 15.0 2 Al 1 0 9.0 3 Cy 0 0 0.0',
  );
});

test('names stay text', async () => {
  const name = '"></title><img src=x> &amp;';
  const odd = await world.club([name, 'Bo'], { name });
  const { path } = await putOnWall(odd, await startCompetition(odd, odd.players, { name }));
  const html = await htmlAt(path);
  expect(html).not.toMatch(/<img|"">/);
  expect(html).toContain('&lt;img src=x> &amp;amp;');
});

test('a draft names nobody', async () => {
  const text = await textAt((await putOnWall(club, await draftCompetition(club, [al, bo]))).path);
  expect(text).toContain("hasn't started yet");
  expect(text).not.toContain('Al');
});

const PAIRS = [
  [al, bo],
  [cy, di],
];

test.each([
  ['box', 'doublesFixed', /Box 1 (AB CD|CD AB) Pts 1 \w+ &amp; \w+ 3–0 5 2 /],
  ['box', 'doublesRotating', /Box 1 Played Won Pts (1 \w+ 1 1 5 ){2}3 /],
  ['fixtures', 'singles', /Table Played Won Pts 1 \w+ 1 1 5 .* To play (\w+ v \w+ ){5}/],
  ['fixtures', 'doublesRotating', /Table .* To play (\w+ &amp; \w+ v \w+ &amp; \w+ ){2}/],
  ['ladder', 'singles', /Ladder Played Won Pts 1 Cy 1 1 5 2 Al 1 0 1 3 Bo /],
  ['ladder', 'doublesFixed', /Ladder Played Won Pts 1 Cy &amp; Di 1 1 5 2 /],
])('a %s competition of %s is shown', async (type, format, expected) => {
  const entries = format === 'doublesFixed' ? PAIRS : club.players;
  const competition = await startCompetition(club, entries, { type, format });
  const [match = await challenge(competition, cy, al)] = await fixturesOf(al, competition);
  await enter(club.admin, match, WIN);
  expect(await textAt((await putOnWall(club, competition)).path)).toMatch(expected);
});

test('a stream says only that its own competition changed, and ends when revoked', async () => {
  const league = await startCompetition(club, [al, bo]);
  const match = await enter(al, await fixtureBetween(league, al, bo), WIN);
  const stream = await visit(`${(await putOnWall(club, league)).path}/events`);
  await club.admin.call(api.createInvite, { id: club.id, body: {} });
  await play(await startCompetition(club, [cy, di]), cy, di, WIN);
  await confirm(bo, match);
  await club.admin.call(api.revokeWallLink, { id: league.id });

  // The confirmation and the revoking. Word that the link was turned on may come just after it.
  const events = (await stream.text()).match(/^data: .*/gm).join('\n');
  expect(events).toMatch(/^(data: changed\n?){2,3}$/);
});
