import { Refusal, sideSizeOf } from '@league/contract';
import { nextRound, suitsTurnout, type NightSoFar } from '@league/rules';
import { sql } from 'kysely';
import type { ClubContext, Context } from '../../context.ts';
import { recordSet } from '../../db/expressions.ts';
import { refuseTooFew } from '../entrants/limits.ts';
import { lockLiveNight } from './lock.ts';
import type { NightCompetition } from './tables.ts';

export async function drawRound(ctx: ClubContext, id: string, round: number): Promise<void> {
  const night = await lockLiveNight(ctx, id);
  const soFar = await loadSoFar(ctx, night);
  const next = soFar.earlier.length + 1;
  if (round > next) throw Refusal.ofField('round', `Draw round ${next} first`);
  if (round === next) await storeNextRound(ctx, night, soFar);
}

export async function redrawRound(ctx: ClubContext, id: string, round: number): Promise<void> {
  const { db } = ctx;
  const night = await lockLiveNight(ctx, id);
  const soFar = await loadSoFar(ctx, night);
  const [latest, ...later] = soFar.earlier.slice(round - 1);
  if (!latest || later.length > 0)
    throw Refusal.ofField('round', 'Only the latest round can be drawn again');
  if (suitsTurnout(latest, soFar)) return;

  const isOfRound = sql<boolean>`competition_id = ${id} and round = ${round}`;
  const undone = await db.deleteFrom('matches').where(isOfRound).returning('result').execute();
  if (undone.some(({ result }) => result))
    throw new Refusal('conflict', 'This round has a score, so it stays as it is');
  await db.deleteFrom('nightRests').where(isOfRound).execute();
  await storeNextRound(ctx, night, { ...soFar, earlier: soFar.earlier.slice(0, -1) });
}

async function loadSoFar({ db }: Context, night: NightCompetition): Promise<NightSoFar> {
  const here = sql`select member_ids[1] from entrants where competition_id = ${night.id} and not withdrawn`;
  const stored = await db
    .selectNoFrom([
      sql<string[]>`array(${here} order by seed)`.as('present'),
      sql<string[]>`array(${here} order by rank, seed)`.as('ranked'),
      sql<NightSoFar['earlier']>`to_json(array(
        select json_build_object(
          'matches', json_agg(json_build_object('sideA', side_a, 'sideB', side_b)),
          'resting', array(select member_id from night_rests where competition_id = ${night.id} and round = m.round)
        )
        from matches m where competition_id = ${night.id} group by round order by round
      ))`.as('earlier'),
    ])
    .executeTakeFirstOrThrow();
  return { ...stored, courts: night.courts, sideSize: sideSizeOf(night) };
}

async function storeNextRound(
  { db, now }: Context,
  night: NightCompetition,
  soFar: NightSoFar,
): Promise<void> {
  refuseTooFew(night);
  const { id, clubId, pairing } = night;
  const round = soFar.earlier.length + 1;
  const { matches, resting } = nextRound(pairing, soFar);
  const onCourts = matches.map((match, index) => ({ ...match, court: index + 1 }));
  await sql`
    with rests as (
      insert into night_rests (club_id, competition_id, round, member_id)
      select ${clubId}, ${id}, ${round}, unnest(${resting}::uuid[])
    )
    insert into matches (club_id, competition_id, round, court_number, side_a, side_b, updated_at)
    select ${clubId}, ${id}, ${round}, court, "sideA", "sideB", ${now}
    from ${recordSet(onCourts)} as drawn (court integer, "sideA" uuid[], "sideB" uuid[])
  `.execute(db);
}
