import { sql } from 'kysely';
import type { Context } from '../../context.ts';

/** Someone who leaves the club no longer waits for a place in any competition, nor does their pair. */
export async function forgetPlansToPlay(
  { db }: Context,
  { id, clubId }: { id: string; clubId: string },
): Promise<void> {
  for (const table of ['absentees', 'entryRequests'] as const) {
    await db
      .deleteFrom(table)
      .where('clubId', '=', clubId)
      .where(sql<boolean>`${id} = any(member_ids)`)
      .execute();
  }
}
