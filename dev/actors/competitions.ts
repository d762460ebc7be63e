import { randomUUID } from 'node:crypto';
import { api, DEFAULT_TIME_ZONE } from '@league/contract';
import type { Competition, CompetitionSettings, Match, Page, ResultEntry } from '@league/contract';
import { dayIn } from '@league/rules';
import type { Player, StagedClub } from './clubs.ts';
import { games } from './games.ts';
import type { Actor } from './people.ts';

type Entry = Pick<Player, 'id'> | Pick<Player, 'id'>[];
type Identified = Pick<Match, 'id'>;

/** A singles squash box league, unless `settings` says otherwise. A pair is given as an array. */
export async function draftCompetition(
  club: StagedClub,
  entries: Entry[],
  settings?: Partial<CompetitionSettings>,
): Promise<Competition> {
  const draft = await club.admin.call(api.createCompetition, {
    id: club.id,
    body: {
      name: 'Winter Boxes',
      type: 'box',
      sport: 'squash',
      format: 'singles',
      scoring: 'standard',
      startDate: dayIn(DEFAULT_TIME_ZONE, new Date()),
      ...settings,
    },
  });
  if (entries.length > 0) await addEntries(club, draft, entries);
  return draft;
}

export async function addEntries(
  { admin }: StagedClub,
  { id }: Identified,
  entries: Entry[],
): Promise<void> {
  const entrants = entries.map((entry) => [entry].flat().map((player) => player.id));
  await admin.call(api.addEntrants, { id, body: { entrants } });
}

export async function startCompetition(
  club: StagedClub,
  entries: Entry[],
  settings?: Partial<CompetitionSettings>,
): Promise<Competition> {
  const { id } = await draftCompetition(club, entries, settings);
  return club.admin.call(api.generateFixtures, { id });
}

export async function everyPage<Item>(
  read: (cursor?: string) => Promise<Page<Item>>,
): Promise<Item[]> {
  let page = await read();
  const items = [...page.items];
  while (page.next) {
    page = await read(page.next);
    items.push(...page.items);
  }
  return items;
}

/** The fixtures of `box`, or of the viewer's own. */
export function fixturesOf(viewer: Actor, { id }: Identified, box?: number): Promise<Match[]> {
  return everyPage((cursor) => viewer.call(api.listFixtures, { id, query: { box, cursor } }));
}

export async function fixtureBetween(
  competition: Identified,
  player: Player,
  opponent: Pick<Player, 'id'>,
): Promise<Match> {
  const match = (await fixturesOf(player, competition)).find(
    ({ mySide, sideA, sideB }) =>
      mySide && (mySide === 'A' ? sideB : sideA).some(({ id }) => id === opponent.id),
  );
  if (!match) throw new Error(`${player.name} has no such fixture`);
  return match;
}

/** An entry whose score is written with `player`'s figures first, whichever side they are. */
export function entryFor(player: Pick<Player, 'id'>, match: Match, score: string): ResultEntry {
  const isSideB = match.sideB.some(({ id }) => id === player.id);
  return {
    entryId: randomUUID(),
    games: games(score).map(({ a, b }) => (isSideB ? { a: b, b: a } : { a, b })),
  };
}

export function enter(
  player: Player,
  match: Match,
  score: string,
  more?: Partial<ResultEntry>,
): Promise<Match> {
  return player.call(api.enterResult, {
    id: match.id,
    body: { ...entryFor(player, match, score), ...more },
  });
}

export function confirm(player: Actor, { id }: Identified): Promise<Match> {
  return player.call(api.confirmResult, { id, body: {} });
}

/** `player` enters the score, their figures first, and `opponent` confirms it. */
export async function play(
  competition: Identified,
  player: Player,
  opponent: Player,
  score: string,
): Promise<Match> {
  return confirm(
    opponent,
    await enter(player, await fixtureBetween(competition, player, opponent), score),
  );
}
