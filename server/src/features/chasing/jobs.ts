import type { Job } from '../../db/jobQueue.ts';
import { clubsToChase } from './clubsToChase.ts';
import { dueReminders } from './due.ts';
import { remind } from './remind.ts';

/** It looks again at what is due, so it is right however late, or however often, it runs. */
const remindPlayer: Job<{ clubId: string; memberId: string }> = {
  name: 'remind-player',
  async run(ctx, { clubId, memberId }) {
    const [club] = await clubsToChase(ctx, clubId);
    if (club) await remind(ctx, club, memberId);
  },
};

/** One job for each player, so that an address that fails holds up nobody else. */
const findPlayersToRemind: Job = {
  name: 'find-players-to-remind',
  cron: '5 * * * *',
  async run(ctx) {
    for (const club of await clubsToChase(ctx)) {
      const players = await dueReminders(ctx, club).select('seat.memberId').distinct().execute();
      for (const { memberId } of players)
        await ctx.jobs.enqueue(ctx.db, remindPlayer, { clubId: club.id, memberId });
    }
  },
};

export const chasingJobs = [findPlayersToRemind, remindPlayer];
