import type { api } from '@league/contract';
import type { Context } from '../../context.ts';
import type { Request } from '../../http/route.ts';
import { findWall } from './findWall.ts';
import { blankPage, waitingPage, wallPage } from './page/pages.ts';
import { loadWallContent } from './queries.ts';

export async function showWall(
  ctx: Context,
  { code, http }: Request<typeof api.getWall>,
  page: number,
): Promise<string> {
  http.set('X-Robots-Tag', 'noindex, nofollow');
  const wall = await findWall(ctx, code);
  if (!wall) {
    http.status = 404;
    return blankPage();
  }
  if (wall.status === 'draft') return waitingPage(wall);
  return wallPage(wall, await loadWallContent(ctx, wall, page), ctx.now);
}
