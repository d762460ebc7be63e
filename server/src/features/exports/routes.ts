import { api, type ExportSubject } from '@league/contract';
import { sql } from 'kysely';
import type { ClubContext } from '../../context.ts';
import type { Throttle } from '../../db/throttles.ts';
import { route } from '../../http/route.ts';
import { membersSheet } from './membersSheet.ts';
import { ownData } from './ownData.ts';
import { resultsSheet } from './resultsSheet.ts';
import type { Sheet } from './sheet.ts';
import { tablesSheet } from './tablesSheet.ts';
import { WRITERS } from './writeSheet.ts';

const EXPORTS: Throttle = { name: 'export', tries: 60, perMinutes: 15 };

const SHEETS: Record<ExportSubject, (ctx: ClubContext) => Promise<Sheet>> = {
  members: membersSheet,
  results: (ctx) => resultsSheet(ctx, sql`c.club_id = ${ctx.club.id}`),
  tables: (ctx) => tablesSheet(ctx, sql`c.club_id = ${ctx.club.id}`),
};

export const exportRoutes = [
  route(api.exportClub, async (ctx, { query: { subject, format }, http }) => {
    await ctx.throttles.count(EXPORTS, ctx.userId);
    const file = await WRITERS[format](await SHEETS[subject](ctx));
    http.attachment(`${subject}.${format}`);
    return file;
  }),

  route(api.exportMyData, async (ctx, { http }) => {
    await ctx.throttles.count(EXPORTS, ctx.userId);
    const file = JSON.stringify(await ownData(ctx), null, 2);
    http.attachment('my-data.json');
    return file;
  }),
];
