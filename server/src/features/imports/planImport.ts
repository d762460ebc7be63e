import type { ImportPreview } from '@league/contract';
import type { ClubContext } from '../../context.ts';
import type { Throttle } from '../../db/throttles.ts';
import { layOut, type Layout } from './layOut.ts';
import { readList } from './readList.ts';
import type { Listed } from './readRow.ts';
import { markRepeats, recognise } from './recognise.ts';
import { loadRoster } from './roster.ts';

const LISTS: Throttle = { name: 'member-list', tries: 60, perMinutes: 15 };

/** Reading is slow, so it is throttled, and done before a transaction and never inside one. */
export async function receiveList(ctx: ClubContext, file: Buffer): ReturnType<typeof readList> {
  await ctx.throttles.count(LISTS, ctx.userId);
  return readList(file, ctx.club.timeZone);
}

/** Decides each row's fate. The preview and the import both do so here, and so agree. */
export async function planImport(ctx: ClubContext, rows: Listed[]): Promise<Layout | null> {
  const roster = await loadRoster(ctx, rows);
  markRepeats(rows, roster);
  recognise(rows, roster);
  return layOut(rows);
}

export async function previewImport(ctx: ClubContext, file: Buffer): Promise<ImportPreview> {
  const { rows, notes } = await receiveList(ctx, file);
  const layout = await planImport(ctx, rows);
  // A row at fault leaves a gap that mending it will fill.
  const closesUp = layout?.hasGaps && !rows.some(({ fate }) => fate === 'fault');
  const closedUp = new Map(
    closesUp
      ? layout.places.flatMap((place, index) => place.flat().map((row) => [row, index + 1]))
      : [],
  );

  return {
    layout: layout?.type ?? null,
    notes: closesUp ? [...notes, 'The numbering has gaps, so those below move up.'] : notes,
    rows: rows.map((row) => {
      const { line, name, email, fate, remark } = row;
      const place = closedUp.get(row) ?? (layout?.type === 'box' ? row.box : row.rung);
      return { line, name, email, fate, remark, place: fate === 'skip' ? null : place };
    }),
  };
}
