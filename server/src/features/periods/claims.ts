import type { Absentee } from '@league/contract';
import { claimOfNewcomer, claimsFrom, type Claim } from '@league/rules';
import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import type { CompetitionRow } from '../competitions/tables.ts';

export interface Candidate {
  memberIds: string[];
  /** Only for those who were in the period that is closing. */
  lastBox?: number;
  sitsOutNext?: boolean;
}

export type NextClaim = Claim<Candidate> & { absence: Absentee['reason'] | null };

/** Everyone whom the period after this one has to account for. */
export async function gatherClaims(ctx: Context, closing: CompetitionRow): Promise<NextClaim[]> {
  const claims: Claim<Candidate>[] = [
    ...claimsFrom(await loadTables(ctx, closing), closing.placesMoved),
    ...(await lockReturning(ctx, closing)),
    ...(await lockNewcomers(ctx, closing)),
  ];
  const idle = await findIdle(ctx, closing);
  const unplaced = await findActiveMembers(ctx, closing);

  return claims.flatMap((claim) => {
    const { memberIds, sitsOutNext } = claim.entrant;
    if (memberIds.length !== (closing.format === 'doublesFixed' ? 2 : 1)) return [];
    // An admin may have entered someone who was also waiting. Their first claim stands.
    if (!memberIds.every((id) => unplaced.has(id))) return [];
    for (const id of memberIds) unplaced.delete(id);
    const isIdle = memberIds.every((id) => idle.has(id));
    return { ...claim, absence: sitsOutNext ? 'sittingOut' : isIdle ? 'idle' : null };
  });
}

async function loadTables(
  { db }: Context,
  { id, boxCount }: CompetitionRow,
): Promise<(Candidate & { points: number })[][]> {
  const entrants = await db
    .selectFrom('entrants')
    .select(['memberIds', 'box as lastBox', 'sitsOutNext', 'points'])
    .where('competitionId', '=', id)
    .where('withdrawn', 'is', false)
    .orderBy('rank')
    .orderBy('seed')
    .execute();
  const byBox = Map.groupBy(entrants, ({ lastBox }) => lastBox);
  return Array.from({ length: boxCount }, (_, index) => byBox.get(index + 1) ?? []);
}

// These two lock their rows, so that anyone leaving the club meanwhile finds their new place.
async function lockReturning({ db }: Context, { id }: CompetitionRow): Promise<Claim<Candidate>[]> {
  const sittingOut = await db
    .selectFrom('absentees')
    .select(['memberIds', 'box', 'sitsOutNext'])
    .where('competitionId', '=', id)
    .where('reason', '=', 'sittingOut')
    .orderBy('id')
    .forShare()
    .execute();
  return sittingOut.map(({ box, ...entrant }) => ({ entrant, box, ground: 'returning' }));
}

async function lockNewcomers(
  { db }: Context,
  { seriesId }: CompetitionRow,
): Promise<Claim<Candidate>[]> {
  const approved = await db
    .selectFrom('entryRequests')
    .select('memberIds')
    .where('seriesId', '=', seriesId)
    .where('isApproved', 'is', true)
    .orderBy('askedAt')
    .orderBy('id')
    .forShare()
    .execute();
  return approved.map(claimOfNewcomer);
}

/** Those who had matches in this period and the last, and left or conceded every one. */
async function findIdle({ db }: Context, closing: CompetitionRow): Promise<Set<string>> {
  const { rows } = await sql<{ id: string }>`
    select player.id
    from competitions c
    join matches m on m.competition_id = c.id
    cross join unnest(m.players) as player (id)
    where c.series_id = ${closing.seriesId} and c.period >= ${closing.period - 1}
    group by player.id
    having count(distinct c.id) = 2 and every(
      m.result is null or (
        m.result ->> 'outcome' = 'walkover'
        and (m.result ->> 'concededBy' = 'A') = (player.id = any(m.side_a))
      )
    )
  `.execute(db);
  return new Set(rows.map(({ id }) => id));
}

async function findActiveMembers(
  { db }: Context,
  { clubId }: CompetitionRow,
): Promise<Set<string>> {
  const members = await db
    .selectFrom('memberships')
    .select('id')
    .where('clubId', '=', clubId)
    .where('status', '=', 'active')
    .execute();
  return new Set(members.map(({ id }) => id));
}
