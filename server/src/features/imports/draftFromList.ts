import { isDeepStrictEqual } from 'node:util';
import { BOX_SIZE, Refusal, type ImportedDraft } from '@league/contract';
import { dayIn } from '@league/rules';
import type { ClubContext } from '../../context.ts';
import { createCompetition } from '../competitions/commands.ts';
import { addEntrants } from '../entrants/addEntrants.ts';
import { giveBoxes } from '../entrants/arrange.ts';
import { loadEntrants } from '../entrants/queries.ts';
import type { Layout } from './layOut.ts';
import type { Listed } from './readRow.ts';

/** A draft with the list's very boxes or rungs. Asked for again, it is the same draft. */
export async function draftFromList(
  ctx: ClubContext,
  draft: ImportedDraft,
  layout: Layout | null,
): Promise<string> {
  if (!layout) throw Refusal.ofField('file', 'This list gives no boxes or rungs');
  const { type, format } = layout;
  const places = layout.places.map((place) => memberIdsOf(place.flat()));
  const earlier = await findEarlier(ctx, draft, type === 'box' ? places : [places.flat()]);
  if (earlier) return earlier;

  const startDate = dayIn(ctx.club.timeZone, ctx.now);
  if (draft.endDate && draft.endDate < startDate)
    throw Refusal.ofField('endDate', 'This day has passed');
  const sizes = layout.places.map(({ length }) => length);
  const { id } = await createCompetition(ctx, {
    ...draft,
    type,
    format,
    scoring: 'standard',
    startDate,
    boxSize: Math.max(BOX_SIZE.min, ...sizes),
  });
  await addEntrants(ctx, id, layout.places.flat().map(memberIdsOf));
  if (type === 'box') await giveBoxes(ctx, id, sizes);
  return id;
}

function memberIdsOf(people: Listed[]): string[] {
  return people.flatMap(({ memberId }) => memberId ?? []);
}

async function findEarlier(
  ctx: ClubContext,
  { name, sport }: ImportedDraft,
  boxes: string[][],
): Promise<string | null> {
  const namesake = await ctx.db
    .selectFrom('competitions')
    .select('id')
    .where('clubId', '=', ctx.club.id)
    .where('name', '=', name)
    .where('sport', '=', sport)
    .where('status', '!=', 'finished')
    .executeTakeFirst();
  if (!namesake) return null;

  const byBox = Map.groupBy(await loadEntrants(ctx, namesake.id), ({ box }) => box);
  const stored = [...byBox.values()].map((box) => box.flatMap(({ memberIds }) => memberIds));
  if (isDeepStrictEqual(stored, boxes)) return namesake.id;
  throw Refusal.ofField('name', 'Another competition has this name. Choose a different one');
}
