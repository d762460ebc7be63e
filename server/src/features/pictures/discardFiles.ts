import { rm } from 'node:fs/promises';
import type { Context } from '../../context.ts';
import type { Job } from '../../db/jobQueue.ts';
import { clubFolder, pathOf } from './files.ts';

export const deleteFiles: Job<{ keys: readonly string[] }> = {
  name: 'delete-files',
  async run(ctx, { keys }) {
    for (const key of keys) await rm(pathOf(ctx, key), { recursive: true, force: true });
  },
};

/** Deletes the files once the transaction commits, and not at all if it doesn't. */
export async function discardFiles(ctx: Context, keys: readonly string[]): Promise<void> {
  if (keys.length > 0) await ctx.jobs.enqueue(ctx.db, deleteFiles, { keys });
}

/** For a club that is being deleted: its photos and logos. Their rows go with the club's. */
export function discardClubFolder(ctx: Context, clubId: string): Promise<void> {
  return discardFiles(ctx, [clubFolder(clubId)]);
}
