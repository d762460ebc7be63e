import { randomUUID } from 'node:crypto';
import { Refusal, type Proposal } from '@league/contract';
import { sql } from 'kysely';
import type { ClubContext, Context } from '../../context.ts';
import { anyOf, recordSet } from '../../db/expressions.ts';
import { lockCompetition, refuseIfFinished } from '../competitions/lock.ts';
import type { CompetitionRow } from '../competitions/tables.ts';
import { drawFixtures } from '../fixtures/draw.ts';
import type { StoredStatus } from '../members/tables.ts';
import { recomputeStandings } from '../standings/recompute.ts';
import { arrangeDraft, countEntrants } from './arrange.ts';
import { refuseTooMany } from './limits.ts';
import { placeAtBottom, type Newcomer } from './placeAtBottom.ts';
import { isCurrent, loadEntrants, type Placed } from './queries.ts';

export async function addEntrants(
  ctx: ClubContext,
  competitionId: string,
  entries: string[][],
  welcome?: StoredStatus[],
): Promise<void> {
  const names = await holdMembers(ctx, entries.flat(), welcome);
  const competition = await lockCompetition(ctx, ctx.club.id, competitionId);
  refuseIfFinished(competition);
  const existing = await loadEntrants(ctx, competitionId);
  const newcomers = admit(competition, existing, entries, names);
  refuseTooMany(competition, competition.entrantCount + newcomers.length, 'entrants');

  const placed = placeAtBottom(competition, existing, newcomers);
  await insertEntrants(ctx, competition, placed);
  if (competition.status === 'draft') return arrangeDraft(ctx, competition);

  const boxes = [...new Set(placed.map(({ box }) => box))];
  await countEntrants(ctx, competitionId);
  await drawFixtures(ctx, competition, boxes);
  await recomputeStandings(ctx, competition, boxes);
}

/** Names by member id. The lock keeps a removal from slipping in before we commit. */
export async function holdMembers(
  { db, club }: ClubContext,
  ids: string[],
  welcome: StoredStatus[] = ['active'],
): Promise<Map<string, string>> {
  const members = await db
    .selectFrom('memberships')
    .select(['id', 'name'])
    .where('clubId', '=', club.id)
    .where('status', '=', anyOf(welcome))
    .where('id', '=', anyOf(ids))
    .orderBy('id')
    .forShare()
    .execute();
  if (members.length < new Set(ids).size) refuse('Only current members of the club can be entered');
  return new Map(members.map(({ id, name }) => [id, name]));
}

/** Checks the entries. One that is already in is passed over, and one that withdrew comes back. */
function admit(
  { format }: CompetitionRow,
  existing: Placed[],
  entries: string[][],
  names: Map<string, string>,
): Newcomer[] {
  const entrantOf = new Map(
    existing.flatMap((entrant) => entrant.memberIds.map((id) => [id, entrant] as const)),
  );
  const lastSeed = existing.reduce((last, { seed }) => Math.max(last, seed), 0);
  const newcomers: Newcomer[] = [];

  for (const memberIds of entries) {
    if (format === 'doublesFixed' && new Set(memberIds).size !== 2)
      refuse('A pair needs two different players');
    if (format !== 'doublesFixed' && memberIds.length !== 1)
      refuse('Players enter this competition on their own');
    const taken = memberIds.find((id) => entrantOf.has(id));
    const earlier = taken === undefined ? undefined : entrantOf.get(taken);
    if (taken && !memberIds.every((id) => earlier?.memberIds.includes(id))) {
      const reason = earlier?.withdrawn
        ? 'has results here with another partner, and can only come back in that pair'
        : "can't be in two pairs";
      refuse(`${names.get(taken) ?? 'A player'} ${reason}`);
    }
    if (earlier && isCurrent(earlier)) continue;

    const newcomer = {
      id: earlier?.id ?? randomUUID(),
      memberIds,
      seed: lastSeed + newcomers.length + 1,
    };
    newcomers.push(newcomer);
    for (const id of memberIds) entrantOf.set(id, { ...newcomer, box: 1, withdrawn: false });
  }
  return newcomers;
}

export async function insertEntrants(
  { db }: Context,
  { id, clubId }: CompetitionRow,
  placed: (Omit<Placed, 'withdrawn'> & { proposal?: Proposal })[],
): Promise<void> {
  await sql`
    with entered as (
      insert into entrants (id, club_id, competition_id, member_ids, seed, box, proposal)
      select id, ${clubId}, ${id}, "memberIds", seed, box, proposal
      from ${recordSet(placed)} as placed
        (id uuid, "memberIds" uuid[], seed integer, box integer, proposal jsonb)
      on conflict (id) do update set withdrawn = false, seed = excluded.seed
      returning *
    )
    insert into entrant_members (member_id, competition_id, club_id, entrant_id)
    select unnest(member_ids), competition_id, club_id, id from entered
    on conflict do nothing
  `.execute(db);
}

function refuse(message: string): never {
  throw Refusal.ofField('entrants', message);
}
