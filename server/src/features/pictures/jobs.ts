import { readdir, stat } from 'node:fs/promises';
import { DAY_MS } from '@league/rules';
import type { Context } from '../../context.ts';
import { anyOf } from '../../db/expressions.ts';
import type { Job } from '../../db/jobQueue.ts';
import { STATUSES_WITH_A_FILE } from '../photos/tables.ts';
import { deleteFiles } from './discardFiles.ts';
import { clubFolder, pathOf, storageKey, unlessMissing } from './files.ts';

/** A file loses its record when its match is deleted, or when a server dies before committing. */
const sweepStrayFiles: Job = {
  name: 'sweep-stray-files',
  cron: '30 3 * * *',
  async run(ctx) {
    // Only the folders of clubs that it knows, so that the wrong database can't empty the disk.
    for (const { id } of await ctx.db.selectFrom('clubs').select('id').execute())
      await deleteFiles.run(ctx, { keys: await findStrayFiles(ctx, id) });
  },
};

async function findStrayFiles(ctx: Context, clubId: string): Promise<string[]> {
  const folder = clubFolder(clubId);
  const names = await readdir(pathOf(ctx, folder)).catch(unlessMissing);
  if (!names) return [];

  const inUse = await listKeysInUse(ctx, clubId);
  const strays: string[] = [];
  for (const key of names.map((name) => `${folder}/${name}`)) {
    if (inUse.has(key)) continue;
    const file = await stat(pathOf(ctx, key)).catch(unlessMissing);
    // A new file's record may be about to commit.
    if (file && ctx.now.getTime() - file.mtimeMs > DAY_MS) strays.push(key);
  }
  return strays;
}

async function listKeysInUse({ db }: Context, clubId: string): Promise<Set<string>> {
  const photos = await db
    .selectFrom('photos')
    .select('storageKey')
    .where('clubId', '=', clubId)
    .where('status', '=', anyOf(STATUSES_WITH_A_FILE))
    .execute();
  const sponsors = await db
    .selectFrom('sponsors')
    .select('logoId')
    .where('clubId', '=', clubId)
    .execute();
  return new Set([
    ...photos.map((photo) => photo.storageKey),
    ...sponsors.map(({ logoId }) => storageKey(clubId, 'logo', logoId)),
  ]);
}

export const pictureJobs = [deleteFiles, sweepStrayFiles];
