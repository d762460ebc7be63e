import type { Context } from '../../context.ts';
import type { CompetitionRow } from '../competitions/tables.ts';
import { loadEntrants } from '../entrants/queries.ts';
import { publishChange } from '../live/signals.ts';
import { notifyMembers } from '../notifications/notifyMembers.ts';

/** What follows from a later period's going live, whether an admin or the clock started it. */
export async function announcePeriod(ctx: Context, competition: CompetitionRow): Promise<void> {
  const { id, clubId, seriesId, name, period } = competition;
  await ctx.db
    .deleteFrom('entryRequests')
    .where('seriesId', '=', seriesId)
    .where('isApproved', 'is', true)
    .execute();
  // The period before now leads here, so this is news of more than one competition.
  await publishChange(ctx, clubId, { topic: 'competitions' });
  const entrants = await loadEntrants(ctx, id);
  await notifyMembers(
    ctx,
    { memberIds: entrants.flatMap(({ memberIds }) => memberIds) },
    {
      title: name,
      body: `The boxes for period ${period} are out. See who you play.`,
      data: { type: 'competition', id, clubId },
    },
  );
}
