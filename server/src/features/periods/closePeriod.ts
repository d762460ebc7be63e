import { randomUUID } from 'node:crypto';
import { fewestEntrants, Refusal, type Competition } from '@league/contract';
import { dayIn, nextBoxes, nextDates, type Day } from '@league/rules';
import { sql } from 'kysely';
import type { ClubContext, Context } from '../../context.ts';
import { lockClub } from '../clubs/queries.ts';
import { lockCompetition } from '../competitions/lock.ts';
import { getCompetition } from '../competitions/queries.ts';
import type { CompetitionRow } from '../competitions/tables.ts';
import { insertEntrants } from '../entrants/addEntrants.ts';
import { countEntrants } from '../entrants/arrange.ts';
import { recordAbsentees } from './absentees.ts';
import { gatherClaims } from './claims.ts';
import { findNextPeriod, refuseUnlessBoxes } from './series.ts';

export async function closePeriod(ctx: ClubContext, id: string): Promise<Competition> {
  // A removal doesn't wait for a period that has finished, and could miss the new draft.
  await lockClub(ctx, ctx.club.id);
  const closing = await lockCompetition(ctx, ctx.club.id, id);
  refuseUnlessBoxes(closing);
  if (closing.status === 'draft') throw new Refusal('conflict', "This period hasn't started yet");
  const today = dayIn(ctx.club.timeZone, ctx.now);
  const nextId =
    (await findNextPeriod(ctx, closing)) ?? (await proposeNextPeriod(ctx, closing, today));
  return getCompetition(ctx, nextId);
}

/**
 * Finishes a period and drafts the next from its tables as they stand. Nothing reads them for this
 * again, so a later correction moves nobody. It needs the lock, and gives the draft's id.
 */
export async function proposeNextPeriod(
  ctx: Context,
  closing: CompetitionRow,
  today: Day,
): Promise<string> {
  const claims = await gatherClaims(ctx, closing);
  await ctx.db
    .updateTable('competitions')
    .set({ status: 'finished', finishedAt: closing.finishedAt ?? ctx.now })
    .where('id', '=', closing.id)
    .execute();
  const draft = await copyAsDraft(ctx, closing, today);

  const boxes = nextBoxes(
    claims.filter(({ absence }) => !absence),
    { boxSize: draft.boxSize ?? claims.length, fewest: fewestEntrants(draft) },
  );
  const placed = boxes.flatMap((placings, index) =>
    placings.map(({ entrant: { memberIds, lastBox = null }, reason }) => {
      const box = index + 1;
      return { id: randomUUID(), memberIds, box, proposal: { box, reason, lastBox } };
    }),
  );
  const absent = claims.flatMap(({ entrant: { memberIds }, box, absence }) =>
    absence ? { memberIds, box, reason: absence } : [],
  );
  const seeded = placed.map((entrant, index) => ({ ...entrant, seed: index + 1 }));
  await insertEntrants(ctx, draft, seeded);
  await countEntrants(ctx, draft.id);
  await recordAbsentees(ctx, draft, absent);
  return draft.id;
}

/** The whole row is copied, so that every setting carries over without being named here. */
async function copyAsDraft(
  ctx: Context,
  closing: CompetitionRow,
  today: Day,
): Promise<CompetitionRow> {
  const { startDate, endDate } = nextDates(closing, today);
  const fresh = {
    id: randomUUID(),
    period: closing.period + 1,
    status: 'draft',
    start_date: startDate,
    end_date: endDate,
    cycle_count: 1,
    boxes_given: true,
    created_at: ctx.now,
    finished_at: null,
  };
  await sql`
    insert into competitions
    select draft.* from competitions c, jsonb_populate_record(c, ${JSON.stringify(fresh)}) as draft
    where c.id = ${closing.id}
  `.execute(ctx.db);
  return lockCompetition(ctx, closing.clubId, fresh.id);
}
