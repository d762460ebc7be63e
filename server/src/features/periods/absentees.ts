import { BOX_SIZE, Refusal, type Absentee } from '@league/contract';
import { sql } from 'kysely';
import type { ClubContext, Context } from '../../context.ts';
import { recordSet } from '../../db/expressions.ts';
import { preparePage } from '../../db/page.ts';
import type { ClubScope } from '../../db/prepare.ts';
import type { Slot } from '../../db/slot.ts';
import { lockCompetition } from '../competitions/lock.ts';
import type { CompetitionRow } from '../competitions/tables.ts';
import { addEntrants } from '../entrants/addEntrants.ts';
import { arrangeDraft } from '../entrants/arrange.ts';
import { lockEntrant, withdrawEntrant } from '../entrants/commands.ts';
import { isAnyEntered, loadEntrants } from '../entrants/queries.ts';
import { peopleIn } from '../members/people.ts';
import { refuseUnlessBoxes } from './series.ts';

type Absence = Pick<Absentee, 'box' | 'reason'> & { memberIds: string[] };

export async function recordAbsentees(
  { db }: Context,
  { id, clubId }: CompetitionRow,
  absent: Absence[],
): Promise<void> {
  await sql`
    insert into absentees (club_id, competition_id, member_ids, box, reason)
    select ${clubId}, ${id}, "memberIds", box, reason
    from ${recordSet(absent)} as absent ("memberIds" uuid[], box integer, reason text)
    on conflict (competition_id, member_ids) do update set box = excluded.box, reason = excluded.reason
  `.execute(db);
}

/** The club's absentees, as `a`, but for any whom an admin has since entered. */
function clubAbsentees({ db, club }: ClubScope) {
  return db
    .selectFrom('absentees as a')
    .where('a.clubId', '=', club.id)
    .where((is) => is.not(isAnyEntered('a.memberIds', 'a.competitionId')));
}

export const listAbsentees = preparePage((scope, competitionId: Slot<string>) =>
  clubAbsentees(scope)
    .select(['a.id', 'a.box', 'a.reason', peopleIn('a.memberIds').as('members')])
    .where('a.competitionId', '=', competitionId)
    .orderBy('a.box')
    .orderBy('a.id'),
);

export async function sitEntrantOut(ctx: ClubContext, id: string): Promise<void> {
  const { competition, entrant } = await lockEntrant(ctx, ctx.club.id, id);
  refuseUnlessDraftBoxes(competition);
  await recordAbsentees(ctx, competition, [{ ...entrant, reason: 'sittingOut' }]);
  await withdrawEntrant(ctx, ctx.club.id, id);
}

export async function restoreAbsentee(ctx: ClubContext, id: string): Promise<void> {
  const absentee = await clubAbsentees(ctx).selectAll().where('a.id', '=', id).executeTakeFirst();
  if (!absentee) return;
  const { competitionId, memberIds } = absentee;
  await addEntrants(ctx, competitionId, [memberIds]);
  const draft = await lockCompetition(ctx, ctx.club.id, competitionId);
  refuseUnlessDraftBoxes(draft);
  if (absentee.box >= draft.boxCount) return;

  if ((await loadEntrants(ctx, competitionId, [absentee.box])).length >= BOX_SIZE.max)
    throw new Refusal('conflict', `Box ${absentee.box} is full: a box holds ${BOX_SIZE.max}`);
  await ctx.db
    .updateTable('entrants')
    .set({ box: absentee.box })
    .where('competitionId', '=', competitionId)
    .where(sql<boolean>`member_ids && ${memberIds}`)
    .execute();
  await arrangeDraft(ctx, draft);
}

function refuseUnlessDraftBoxes(competition: CompetitionRow): void {
  refuseUnlessBoxes(competition);
  if (competition.status !== 'draft')
    throw new Refusal('conflict', 'This period has already started');
}
