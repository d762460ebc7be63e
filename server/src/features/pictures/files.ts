import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, extname, join } from 'node:path';
import { Refusal, type PictureKind } from '@league/contract';
import type Koa from 'koa';
import type { Context } from '../../context.ts';

export function clubFolder(clubId: string): string {
  return `club/${clubId}`;
}

export function storageKey(clubId: string, kind: PictureKind, fileId: string): string {
  return `${clubFolder(clubId)}/${fileId}.${kind === 'logo' ? 'webp' : 'jpg'}`;
}

export function pathOf({ settings }: Context, key: string): string {
  return join(settings.PHOTO_DIR, key);
}

/** Call it last in the transaction that makes the file's record, so that a failure undoes both. */
export async function storeFile(ctx: Context, key: string, bytes: Buffer): Promise<void> {
  const path = pathOf(ctx, key);
  try {
    await mkdir(dirname(path), { recursive: true });
    await writeFile(path, bytes, { flush: true });
  } catch (error) {
    ctx.log.error({ err: error }, "can't write to PHOTO_DIR");
    // If the disk won't delete the part that it took either, the daily sweep will.
    await rm(path, { force: true }).catch(() => undefined);
    throw new Refusal('unavailable', "The server can't store pictures right now. Try again later");
  }
}

/** The reply for a file that the caller has been found fit to see. */
export async function serveFile(ctx: Context, http: Koa.Context, key: string): Promise<Buffer> {
  const bytes = await readFile(pathOf(ctx, key)).catch(unlessMissing);
  if (!bytes) throw Refusal.notFound();
  http.type = extname(key);
  // No shared cache keeps it, and a browser shows its copy to the same session only.
  http.set('Cache-Control', 'private, max-age=3600');
  http.vary('Authorization');
  return bytes;
}

/** Throws again, unless the fault is only that there is no such file. */
export function unlessMissing(error: unknown): undefined {
  if ((error as NodeJS.ErrnoException).code !== 'ENOENT') throw error;
}
