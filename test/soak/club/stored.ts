import type { Db } from '@league/server/db/connect.ts';
import type { Tables } from '@league/server/db/tables.ts';
import type { Selectable } from 'kysely';
import type { Played } from '../model/table.ts';

type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;

export interface StoredMatch extends Row<'matches'> {
  /** Oldest first. */
  events: Row<'matchEvents'>[];
}

/** A club's rows at a quiet point. */
export interface Stored {
  memberships: Row<'memberships'>[];
  /** Earlier periods first. */
  competitions: Row<'competitions'>[];
  /** In seeding order. */
  entrants: Row<'entrants'>[];
  absentees: Row<'absentees'>[];
  entryRequests: Row<'entryRequests'>[];
  matches: StoredMatch[];
  /** Oldest first. */
  ladderSteps: Row<'ladderSteps'>[];
}

export async function readStored(db: Db, clubId: string): Promise<Stored> {
  const competitions = db.selectFrom('competitions').where('clubId', '=', clubId);
  const matches = db.selectFrom('matches').where('clubId', '=', clubId);
  const memberships = db.selectFrom('memberships').where('clubId', '=', clubId);
  const entrants = db.selectFrom('entrants').where('clubId', '=', clubId);
  const absentees = db.selectFrom('absentees').where('clubId', '=', clubId);
  const requests = db.selectFrom('entryRequests').where('clubId', '=', clubId);
  const events = db.selectFrom('matchEvents').where('matchId', 'in', matches.select('id'));
  const steps = db
    .selectFrom('ladderSteps')
    .where('competitionId', 'in', competitions.select('id'));

  const eventsOf = Map.groupBy(
    await events.selectAll().orderBy('position').execute(),
    ({ matchId }) => matchId,
  );
  return {
    memberships: await memberships.selectAll().execute(),
    competitions: await competitions.selectAll().orderBy('period').execute(),
    absentees: await absentees.selectAll().execute(),
    entryRequests: await requests.selectAll().execute(),
    entrants: await entrants.selectAll().orderBy('seed').execute(),
    ladderSteps: await steps.selectAll().orderBy('position').execute(),
    matches: (await matches.selectAll().execute()).map((match) => ({
      ...match,
      events: eventsOf.get(match.id) ?? [],
    })),
  };
}

export function confirmedIn(rules: Row<'competitions'>, stored: Stored): (StoredMatch & Played)[] {
  return within(rules, stored.matches).flatMap(({ result, ...match }) =>
    match.status === 'confirmed' && result ? { ...match, result, rules } : [],
  );
}

/** Every period of the league that a competition is one of. */
export function periodsOf({ id }: { id: string }, { competitions }: Stored): Row<'competitions'>[] {
  return competitions.filter(({ seriesId }) => seriesId === byId(competitions, id).seriesId);
}

export function within<Item extends { competitionId: string }>(
  { id }: { id: string },
  items: readonly Item[],
): Item[] {
  return items.filter(({ competitionId }) => competitionId === id);
}

export function byId<Item extends { id: string }>(items: readonly Item[], id: string): Item {
  const item = items.find((each) => each.id === id);
  if (!item) throw new Error(`Nothing here has the id ${id}`);
  return item;
}
