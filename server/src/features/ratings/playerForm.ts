import type { Person, RatingTrend, SportForm } from '@league/contract';
import { formOf, ratingOf, type Appearance, type Sport } from '@league/rules';
import { sql } from 'kysely';
import type { ClubContext } from '../../context.ts';
import { isInClub } from '../../db/expressions.ts';
import { prepareInClub } from '../../db/prepare.ts';
import type { Slot } from '../../db/slot.ts';
import { ITS_COMPETITION } from '../matches/present.ts';
import { peopleIn } from '../members/people.ts';
import { presentRating } from './matchRatings.ts';
import type { StepRow } from './tables.ts';

const CHARTED_MATCHES = 50;

interface Played extends Appearance {
  sport: Sport;
  partners: Person[];
  /** Null for a match that isn't rated, and for all while the club hides ratings. */
  step: Pick<StepRow, 'playedOn' | 'levelBefore' | 'level' | 'doubt'> | null;
}

/** By sport, most played first. */
export async function getPlayerForm(ctx: ClubContext, id: string): Promise<SportForm[]> {
  return [...Map.groupBy(await listPlayed(ctx, id), ({ sport }) => sport)]
    .sort(([, one], [, other]) => other.length - one.length)
    .map(([sport, played]) => {
      const form = formOf(played, ctx.member.id);
      const people = played.flatMap(({ partners }) => partners);
      const bestPartners = form.bestPartners.flatMap((record) => {
        const partner = people.find((person) => person.id === record.id);
        return partner ? { ...partner, ...record } : [];
      });
      return { sport, rating: trendOf(played), ...form, bestPartners };
    });
}

function trendOf(played: Played[]): RatingTrend | null {
  const steps = played.flatMap(({ step }) => step ?? []).slice(-CHARTED_MATCHES);
  const [first, latest] = [steps[0], steps.at(-1)];
  if (!first || !latest) return null;
  return {
    ...presentRating(latest),
    since: first.playedOn,
    history: [{ level: first.levelBefore }, ...steps].map(ratingOf),
  };
}

const listPlayed = prepareInClub(
  ({ club }, id: Slot<string>) => sql<Played>`
    select c.sport, own.opponent_ids, own.partner_ids[1] as partner_id,
      ${peopleIn('own.partnerIds')} as partners,
      case m.result ->> 'winner' = own.side when true then 'won' when false then 'lost' else 'drawn' end
        as verdict,
      case when s.match_id is not null then json_build_object(
        'playedOn', s.played_on, 'levelBefore', s.level_before, 'level', s.level, 'doubt', s.doubt
      ) end as step
    from matches m
    cross join lateral ${ITS_COMPETITION}
    cross join lateral (
      select 'A', array_remove(m.side_a, ${id}), m.side_b where ${id} = any(m.side_a)
      union all
      select 'B', array_remove(m.side_b, ${id}), m.side_a where ${id} = any(m.side_b)
    ) as own (side, partner_ids, opponent_ids)
    left join rating_steps s on s.match_id = m.id and s.member_id = ${id}
      and (select shows_ratings from clubs where id = ${club.id})
    where m.players @> array[${id}::uuid] and m.status = 'confirmed' and ${isInClub('m', club.id)}
    order by m.played_on, s.entry_order, case when s.match_id is null then m.confirmed_at end, m.id
  `,
);
