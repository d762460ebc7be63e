import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../context.ts';
import { anyOf, isInClub } from '../../db/expressions.ts';
import { preparePage } from '../../db/page.ts';
import { prepare, type ClubScope, type Scope } from '../../db/prepare.ts';
import type { Slot } from '../../db/slot.ts';
import { peopleIn } from '../members/people.ts';

export interface Placed {
  id: string;
  memberIds: string[];
  seed: number;
  box: number;
  withdrawn: boolean;
}

function placedEntrants({ db }: Scope, competitionId: Slot<string>) {
  return db
    .selectFrom('entrants')
    .select(['id', 'memberIds', 'seed', 'box', 'withdrawn'])
    .where('competitionId', '=', competitionId)
    .orderBy('box')
    .orderBy('seed');
}

const selectAllEntrants = prepare(placedEntrants);
const selectEntrantsOfBoxes = prepare(
  (scope, competitionId: Slot<string>, boxes: Slot<readonly number[]>) =>
    placedEntrants(scope, competitionId).where('box', '=', anyOf(boxes)),
);

/** Entrants by box and seed, withdrawn ones too: those of `boxes`, or all. */
export function loadEntrants(
  ctx: Context,
  competitionId: string,
  boxes?: readonly number[],
): Promise<Placed[]> {
  return boxes
    ? selectEntrantsOfBoxes(ctx, competitionId, boxes)
    : selectAllEntrants(ctx, competitionId);
}

export function isCurrent({ withdrawn }: Placed): boolean {
  return !withdrawn;
}

/** Whether anyone in an array column of member ids has a place in a competition. */
export function isAnyEntered(
  membersColumn: string,
  competitionColumn: string,
): RawBuilder<boolean> {
  return sql`exists (
    select from entrant_members em join entrants e on e.id = em.entrant_id
    where em.member_id = any(${sql.ref(membersColumn)})
      and em.competition_id = ${sql.ref(competitionColumn)} and not e.withdrawn
  )`;
}

export const listEntrants = preparePage(({ db, club }, competitionId: Slot<string>) =>
  db
    .selectFrom('entrants as e')
    .select(['e.id', 'e.box', 'e.seed', 'e.withdrawn', 'e.proposal'])
    .select(peopleIn('e.memberIds').as('members'))
    .where(isInClub('e', club.id))
    .where('e.competitionId', '=', competitionId)
    .where('e.withdrawn', 'is', false)
    .orderBy('e.box')
    .orderBy('e.seed'),
);

/** The box that was asked for, or else the viewer's own, or else the first. */
export function boxInView(
  { member }: ClubScope,
  competitionId: Slot<string>,
  asked: Slot<number | undefined>,
): RawBuilder<number> {
  return sql`coalesce(${asked}::integer, (
    select mine.box from entrant_members em join entrants mine on mine.id = em.entrant_id
    where em.member_id = ${member.id} and em.competition_id = ${competitionId}
  ), 1)`;
}
