import { api, type Competition } from '@league/contract';
import type { StagedClub } from './clubs.ts';

/** Turns a competition's read-only link on. */
export async function putOnWall(
  { admin }: StagedClub,
  { id }: Pick<Competition, 'id'>,
): Promise<{ path: string; code: string }> {
  const { path } = await admin.call(api.createWallLink, { id });
  if (!path) throw new Error('The link did not turn on');
  return { path, code: path.slice(path.lastIndexOf('/') + 1) };
}
