import {
  NIGHT_IDLE_HOURS,
  Refusal,
  sideSizeOf,
  type Night,
  type NightRound,
  type Person,
} from '@league/contract';
import { HOUR_MS, later, suitsTurnout, withAverages } from '@league/rules';
import { sql, type RawBuilder } from 'kysely';
import type { ClubContext } from '../../context.ts';
import { found, prepareInClub } from '../../db/prepare.ts';
import { derive, type Slot } from '../../db/slot.ts';
import { getCompetition } from '../competitions/queries.ts';
import { clubMatches, presentMatch } from '../matches/present.ts';
import { getTable } from '../standings/queries.ts';
import type { NightColumns } from './tables.ts';

const NIGHTS_ON_HOME = 3;

/** Of the night aliased `c`. */
export const LATEST_ROUND = sql<number>`(
  select max(round) from matches where competition_id = c.id and court_number is not null
)`;

/** Of the night aliased `c`. */
export function restingIn(round: RawBuilder<number>): RawBuilder<Person[]> {
  return sql`to_json(array(
    select json_build_object('id', p.id, 'name', p.name, 'photoUrl', p.photo_url)
    from night_rests r join memberships p on p.id = r.member_id
    where r.competition_id = c.id and r.round = ${round} order by p.search_name
  ))`;
}

const selectRound = prepareInClub(
  ({ db, club }, id: Slot<string>, asked: Slot<number | undefined>) => {
    const round = sql<number>`coalesce(${asked}::integer, ${LATEST_ROUND})`;
    return db
      .selectFrom('competitions as c')
      .select(['c.pairing', 'c.courts', 'c.pointsTotal'])
      .select([round.as('number'), restingIn(round).as('resting')])
      .where('c.clubId', '=', club.id)
      .where('c.id', '=', id)
      .where('c.pairing', 'is not', null)
      .$narrowType<NightColumns>();
  },
);

const selectCourts = prepareInClub((scope, id: Slot<string>, round: Slot<number>) =>
  clubMatches(scope)
    .where('m.competitionId', '=', id)
    .where('m.round', '=', round)
    .where('m.courtNumber', 'is not', null)
    .orderBy('m.courtNumber'),
);

/** The round that was asked for, or else the latest, with the night's own settings. */
export async function readRound(
  ctx: ClubContext,
  id: string,
  asked?: number,
): Promise<NightColumns & { round: NightRound }> {
  const { number, resting, ...settings } = found(await selectRound(ctx, id, asked));
  const rows = await selectCourts(ctx, id, number);
  if (rows.length === 0) throw Refusal.notFound();
  const matches = rows.map((row) => presentMatch(ctx, row));
  return { ...settings, round: { number, resting, matches } };
}

export async function getNight(ctx: ClubContext, id: string): Promise<Night> {
  const [latest, competition, { rows }] = await Promise.all([
    readRound(ctx, id),
    getCompetition(ctx, id),
    getTable(ctx, id, 1),
  ]);
  const table = withAverages(latest.pointsTotal, rows);
  const night = { ...latest, id, competition, table };
  return { ...night, canRedraw: canRedraw(night) };
}

const selectCurrentNights = prepareInClub(({ db, club, member, now }) => {
  const since = derive(later, now, -NIGHT_IDLE_HOURS * HOUR_MS);
  const isEntered = sql<boolean>`exists (
    select from entrant_members where member_id = ${member.id} and competition_id = c.id
  )`;
  return db
    .selectFrom('competitions as c')
    .select('c.id')
    .where('c.clubId', '=', club.id)
    .where('c.pairing', 'is not', null)
    .where(sql<boolean>`(c.finished_at is null or c.finished_at > ${since})`)
    .$if(member.role !== 'admin', (nights) => nights.where(isEntered))
    .orderBy('c.finishedAt', 'desc')
    .orderBy('c.createdAt', 'desc')
    .limit(sql.lit(NIGHTS_ON_HOME));
});

/** Nights that are on or just over: those that the viewer is in, or all of them for an admin. */
export async function listCurrentNights(ctx: ClubContext): Promise<Night[]> {
  const current = await selectCurrentNights(ctx);
  return Promise.all(current.map(({ id }) => getNight(ctx, id)));
}

function canRedraw({ competition, courts, round, table }: Omit<Night, 'canRedraw'>): boolean {
  if (!competition.canManage || competition.status !== 'live') return false;
  if (round.matches.some(({ result }) => result)) return false;
  const idsOf = (people: Person[]): string[] => people.map(({ id }) => id);
  const present = table.flatMap(({ withdrawn, members }) => (withdrawn ? [] : idsOf(members)));
  const matches = round.matches.map((one) => ({
    sideA: idsOf(one.sideA),
    sideB: idsOf(one.sideB),
  }));
  return !suitsTurnout(
    { matches, resting: idsOf(round.resting) },
    { present, courts, sideSize: sideSizeOf(competition) },
  );
}
